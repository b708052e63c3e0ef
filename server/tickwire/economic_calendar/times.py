"""Parses the dates and times of calendar files."""

import enum
import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo

from dateutil import parser

from tickwire.core.api.schemas import MAX_TIME, MIN_TIME

YEAR_LAST_DATE = re.compile(r"([0-9]{1,2})[-/.]([0-9]{1,2})[-/.][0-9]{2,4}\b")
NO_TIME_OF_DAY = re.compile(r"all[ -]?day|tentative|day [0-9]+|tb[ad]|", re.IGNORECASE)
# dateutil reads "GMT+3" as POSIX does, three hours behind UTC.
OFFSET_PREFIX = re.compile(r"(GMT|UTC)(?=[+-])")
# A part that the text omits differs between the results for these two defaults.
DEFAULTS = (datetime(2000, 1, 1, 0), datetime(2004, 3, 3, 3))
MONTH_COUNT = 12
UNIX_TIME = re.compile(r"([0-9]{10})([0-9]{3})?")


class DateOrder(enum.StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


def infer_date_order(date_texts: Iterable[str]) -> DateOrder | None:
    """Return the order of the first date, such as 12-21-2026, that has only one reading."""
    for text in date_texts:
        if match := YEAR_LAST_DATE.match(text):
            if int(match[1]) > MONTH_COUNT:
                return DateOrder.DAY_FIRST
            if int(match[2]) > MONTH_COUNT:
                return DateOrder.MONTH_FIRST
    return None


def is_day_first(text: str, date_order: DateOrder | None) -> bool:
    match = YEAR_LAST_DATE.match(text)
    if not match or int(match[1]) == int(match[2]):
        return False
    if date_order is None:
        raise ValueError(
            f"date {text!r} may be day-first or month-first; pass --date-order, "
            "or set the source's date_order"
        )
    if infer_date_order([text]) not in (None, date_order):
        raise ValueError(f"date {text!r} is not {date_order}")
    return date_order is DateOrder.DAY_FIRST


def require_offset(name: str | None, offset_seconds: int | None) -> int | None:
    """Refuse a zone abbreviation such as "CST", which dateutil would otherwise ignore."""
    if name and offset_seconds is None:
        raise ValueError(name)
    return offset_seconds


def parse_date_or_time(text: str, date_order: DateOrder | None) -> date | datetime:
    """Return a date if `text` has no time of day."""
    day_first = is_day_first(text, date_order)
    try:
        first, second = (
            parser.parse(
                OFFSET_PREFIX.sub("", text),
                default=default,
                dayfirst=day_first,
                tzinfos=require_offset,
            )
            for default in DEFAULTS
        )
        first.utcoffset()  # Raises for an offset of 24 hours or more.
    except (ValueError, ArithmeticError) as error:
        raise ValueError(f"date {text!r} is not a date such as 2026-03-06T13:30:00Z") from error
    if first.date() != second.date() or not MIN_TIME.year < first.year < MAX_TIME.year - 1:
        raise ValueError(f"date {text!r} needs a day, a month and a year after {MIN_TIME.year}")
    return first if first.hour == second.hour else first.date()


def format_server_timestamp(date_text: str) -> str:
    """Write MetaTrader's timestamp without an offset: it counts seconds in the server's zone."""
    if match := UNIX_TIME.fullmatch(date_text):
        return datetime.fromtimestamp(int(match[1]), UTC).replace(tzinfo=None).isoformat()
    return date_text


def parse_event_time(
    date_text: str, time_text: str, date_order: DateOrder | None, time_zone: tzinfo | None
) -> date | datetime:
    """Return an aware datetime, or a date for an event without a time of day."""
    if match := UNIX_TIME.fullmatch(date_text):
        return parse_date_or_time(datetime.fromtimestamp(int(match[1]), UTC).isoformat(), None)
    has_time_column = time_text != date_text and not NO_TIME_OF_DAY.fullmatch(time_text)
    text = f"{date_text} {time_text}" if has_time_column else date_text
    parsed = parse_date_or_time(text, date_order)
    if not isinstance(parsed, datetime) or parsed.tzinfo:
        return parsed
    if time_zone is None:
        raise ValueError(
            f"time {text!r} has no UTC offset; pass --time-zone, or set the source's time_zone"
        )
    # A fixed offset, because a ZoneInfo time in the repeated hour of autumn equals no UTC time.
    return parsed.replace(tzinfo=timezone(time_zone.utcoffset(parsed) or timedelta(0)))


def get_all_day_time(day: date) -> datetime:
    """Return noon UTC, which falls on `day` in nearly every time zone."""
    return datetime.combine(day, time(12), UTC)
