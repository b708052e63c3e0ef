from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, field_validator

from tickwire.economic_calendar.times import DateOrder
from tickwire.gateways.source_client import RequestHeaders


class CalendarSource(BaseModel):
    model_config = ConfigDict(extra="forbid")

    name: str = Field(min_length=1, max_length=100)
    url: HttpUrl
    headers: RequestHeaders = {}
    time_zone: ZoneInfo | None = None
    date_order: DateOrder | None = None
    interval_seconds: float = Field(default=900, gt=0)
    min_interval_seconds: float = Field(default=5, gt=0)


class CalendarSettings(BaseModel):
    calendar_sources: list[CalendarSource] = Field(
        description="The calendar sources, as a JSON list of objects with name and url and, "
        "optionally, headers, time_zone, date_order, interval_seconds and min_interval_seconds."
    )

    @field_validator("calendar_sources")
    @classmethod
    def check_calendar_source_names(cls, sources: list[CalendarSource]) -> list[CalendarSource]:
        if len({source.name for source in sources}) < len(sources):
            raise ValueError("each source needs a different name")
        return sources
