"""An editor's corrections, which imports do not overwrite."""

import uuid
from datetime import datetime
from typing import Annotated, Any

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, ValidationError, field_validator
from pydantic_core import to_jsonable_python

from tickwire.core.api.schemas import MAX_TIME, MIN_TIME
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.economic_calendar.countries import COUNTRY_NAMES, get_country_currency
from tickwire.economic_calendar.models import (
    HIGH_IMPACT,
    LOW_IMPACT,
    MAX_TITLE_LENGTH,
    MAX_VALUE_LENGTH,
    EconomicEvent,
    EventCategory,
)
from tickwire.economic_calendar.publishing import publish_event_changes
from tickwire.economic_calendar.times import get_all_day_time

WITHOUT_NUL = r"^[^\x00]*$"

Figure = Annotated[str | None, Field(max_length=MAX_VALUE_LENGTH, pattern=WITHOUT_NUL)]


class EventValues(BaseModel):
    """The fields that a source sets and that an editor may correct."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    time: AwareDatetime = Field(ge=MIN_TIME, lt=MAX_TIME)
    all_day: bool
    country: str
    currency: str | None = Field(pattern="^[A-Z]{3}$")
    title: str = Field(min_length=1, max_length=MAX_TITLE_LENGTH, pattern=WITHOUT_NUL)
    category: EventCategory
    impact: int = Field(ge=LOW_IMPACT, le=HIGH_IMPACT)
    actual: Figure
    forecast: Figure
    previous: Figure
    cancelled: bool

    @field_validator("country")
    @classmethod
    def check_country(cls, country: str) -> str:
        if country.upper() not in COUNTRY_NAMES:
            raise ValueError("must be a two-letter country code, EU or WW")
        return country.upper()

    @field_validator("actual", "forecast", "previous")
    @classmethod
    def replace_empty_figure(cls, figure: str | None) -> str | None:
        return figure or None


CORRECTABLE_FIELDS = list(EventValues.model_fields)


def encode_source_value(value: str | int | datetime | None) -> Any:
    return to_jsonable_python(value)


def lock_event(event_id: uuid.UUID) -> EconomicEvent:
    event = db.session.get(
        EconomicEvent, event_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if event is None:
        raise NotFoundError("Event", event_id)
    return event


def validate_changes(event: EconomicEvent, changes: dict[str, Any]) -> EventValues:
    current_values = {name: getattr(event, name) for name in CORRECTABLE_FIELDS}
    try:
        return EventValues(**current_values | changes)
    except ValidationError as error:
        first_error = error.errors()[0]
        name = first_error["loc"][0]
        raise RefusalError(
            "invalid_input", f"{name}: {first_error['msg']}.", details={"field": name}
        ) from error


@atomic()
def correct_event(event_id: uuid.UUID, **changes: Any) -> EconomicEvent:
    """Set fields of EventValues. Those whose value changes are protected from later imports.

    Pass only the fields that the editor changed: a form's stale value would count as a correction.
    """
    event = lock_event(event_id)
    values = validate_changes(event, changes)
    if values.all_day:
        values.time = get_all_day_time(values.time.date())
    if values.country != event.country and "currency" not in changes:
        values.currency = get_country_currency(values.country)
    for name, value in values:
        if value != getattr(event, name):
            source_value = encode_source_value(getattr(event, name))
            event.source_values = {name: source_value} | event.source_values
            setattr(event, name, value)
    publish_event_changes([event])
    return event


@atomic()
def revert_corrections(event_id: uuid.UUID) -> EconomicEvent:
    """Restore the source's latest values, and let imports set every field again."""
    event = lock_event(event_id)
    for name, value in validate_changes(event, event.source_values):
        setattr(event, name, value)
    event.source_values = {}
    publish_event_changes([event])
    return event
