"""Validates the rows of a calendar file and derives what its source omits."""

from dataclasses import dataclass
from datetime import date, datetime, time, tzinfo

from tickwire.core.errors import ImportFileError
from tickwire.economic_calendar.countries import get_country_time_zone, resolve_country
from tickwire.economic_calendar.models import (
    HIGH_IMPACT,
    LOW_IMPACT,
    MAX_TITLE_LENGTH,
    MAX_VALUE_LENGTH,
    MEDIUM_IMPACT,
    EventCategory,
)
from tickwire.economic_calendar.reading import read_calendar_rows
from tickwire.economic_calendar.times import (
    DateOrder,
    get_all_day_time,
    infer_date_order,
    parse_event_time,
)
from tickwire.economic_calendar.titles import build_series_key, derive_category

IMPACTS = {
    **dict.fromkeys(["1", "low", "0", "none", "holiday", "non-economic", ""], LOW_IMPACT),
    **dict.fromkeys(["2", "medium", "moderate"], MEDIUM_IMPACT),
    **dict.fromkeys(["3", "high"], HIGH_IMPACT),
}
FLAGS = {
    **dict.fromkeys(["true", "yes", "1"], True),
    **dict.fromkeys(["false", "no", "0", ""], False),
}
MISSING_VALUES = {"", "-", "--", "\N{EN DASH}", "\N{EM DASH}", "n/a", "na", "nan", "null"}


@dataclass(frozen=True)
class EventRecord:
    """One event as its source gives it. `time` keeps the source's time zone."""

    external_id: str | None
    series_key: str
    time: datetime
    all_day: bool
    country: str
    currency: str | None
    title: str
    category: EventCategory
    impact: int
    actual: str | None
    forecast: str | None
    previous: str | None
    cancelled: bool


def clean_text(field: str, text: str) -> str:
    if len(text) > MAX_TITLE_LENGTH:
        raise ValueError(f"{field} is longer than {MAX_TITLE_LENGTH} characters")
    if "\x00" in text:
        raise ValueError(f"{field} contains the NUL character")
    return " ".join(text.split())


def parse_figure(field: str, text: str) -> str | None:
    if len(text) > MAX_VALUE_LENGTH:
        raise ValueError(f"{field} is longer than {MAX_VALUE_LENGTH} characters")
    return None if text.casefold() in MISSING_VALUES else text


def parse_flag(field: str, text: str) -> bool:
    if text.casefold() not in FLAGS:
        raise ValueError(f"{field} {text!r} is not true or false")
    return FLAGS[text.casefold()]


def parse_impact(text: str) -> int:
    if text.casefold() not in IMPACTS:
        raise ValueError(f"impact {text!r} is not 1, 2, 3, low, medium, high or holiday")
    return IMPACTS[text.casefold()]


def get_local_date(moment: date | datetime, country: str) -> date:
    """Sources date a holiday by midnight, or by the morning in its country."""
    if not isinstance(moment, datetime):
        return moment
    if moment.time() == time(0):
        return moment.date()
    return moment.astimezone(get_country_time_zone(country) or moment.tzinfo).date()


def build_record(
    raw_values: dict[str, str], date_order: DateOrder | None, time_zone: tzinfo | None
) -> EventRecord:
    values = {field: clean_text(field, text) for field, text in raw_values.items()}
    title = values["title"]
    if not title:
        raise ValueError("title is empty")
    country, currency = resolve_country(values["country"], values["currency"], title)
    is_holiday = values["impact"].casefold() == "holiday"
    category = EventCategory.HOLIDAY if is_holiday else derive_category(values["category"], title)
    moment = parse_event_time(values["date"], values["time"], date_order, time_zone)
    all_day = parse_flag("allDay", values["all_day"]) or category is EventCategory.HOLIDAY
    if all_day or not isinstance(moment, datetime):
        all_day, moment = True, get_all_day_time(get_local_date(moment, country))
    return EventRecord(
        external_id=values["id"] or None,
        series_key=build_series_key(country, title),
        time=moment,
        all_day=all_day,
        country=country,
        currency=currency,
        title=title,
        category=category,
        impact=parse_impact(values["impact"]),
        actual=parse_figure("actual", values["actual"]),
        forecast=parse_figure("forecast", values["forecast"]),
        previous=parse_figure("previous", values["previous"]),
        cancelled=parse_flag("cancelled", values["cancelled"]),
    )


def parse_calendar(
    content: bytes, time_zone: tzinfo | None = None, date_order: DateOrder | None = None
) -> list[EventRecord]:
    """Return at least one record, or raise ImportFileError. A repeated event keeps its last row."""
    rows = read_calendar_rows(content)
    if not rows:
        raise ImportFileError("the file has no events")
    date_order = date_order or infer_date_order(row.values["date"] for row in rows)
    records: dict[object, EventRecord] = {}
    for location, values in rows:
        try:
            record = build_record(values, date_order, time_zone)
        except ValueError as error:
            raise ImportFileError(f"{location}: {error}") from error
        records[record.external_id or (record.series_key, record.time)] = record
    return list(records.values())
