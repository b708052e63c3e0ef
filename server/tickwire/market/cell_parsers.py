"""Parses the numbers, dates and times in the cells of imported files. Errors are ValueError."""

import re
from datetime import UTC, datetime, timedelta, tzinfo
from functools import lru_cache

from dateutil import parser as dateutil_parser

DATE_PATTERN = re.compile(
    r"""
    \d{8}
    | \d{4}[-./]\d\d?[-./]\d\d?
    | \d\d?[-./]\d\d?[-./]\d{4}
    | \d\d?[- ][a-z]{3,9}[- ]\d{4}
    | [a-z]{3,9}[ ]\d\d?,?[ ]\d{4}
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Dates with dots are always day first.
AMBIGUOUS_DATE_PATTERN = re.compile(r"(\d\d?)[-/](\d\d?)[-/]\d{4}")
TIME_PATTERN = re.compile(
    r"""
    (?P<hour>\d\d?) :? (?P<minute>\d\d) (:? (?P<second>\d\d) ([.,]0+)? )?
    \s* (?P<meridiem>[ap]m)?
    \s* (?P<utc>z|utc|gmt)? (?P<offset>[+-]\d\d:?\d\d)?
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Seconds or milliseconds. Eight digits that start with 19 or 20 are a date.
UNIX_TIME_PATTERN = re.compile(r"(?!(?:19|20)\d{6}$)(?P<seconds>\d{8,10})|(?P<milliseconds>\d{13})")
MONTH_COUNT = 12


def normalize_number(text: str) -> str:
    """Rewrite `1 234,5`, `1.234,5` and `1,234.5` as `1234.5`. A lone comma is a decimal mark."""
    text = re.sub(r"[\s'\u2019]", "", text)
    if text.rfind(",") > text.rfind("."):
        return text.replace(".", "").replace(",", ".")
    return text.replace(",", "")


def parse_number(text: str) -> float:
    try:
        return float(text)
    except ValueError:
        pass
    try:
        return float(normalize_number(text))
    except ValueError:
        raise ValueError(f"{text!r} is not a number") from None


def detect_day_first(text: str) -> bool | None:
    """Return whether the date that starts `text` can only be day first, or only month first."""
    match = AMBIGUOUS_DATE_PATTERN.match(text)
    if match and max(int(match[1]), int(match[2])) > MONTH_COUNT:
        return int(match[1]) > MONTH_COUNT
    return None


@lru_cache(maxsize=64)
def parse_date(text: str, is_day_first: bool | None) -> datetime:
    """Return midnight of a date that matches DATE_PATTERN."""
    numbers = [int(number) for number in re.findall(r"\d+", text)]
    is_ambiguous = AMBIGUOUS_DATE_PATTERN.match(text) is not None
    if is_ambiguous and is_day_first is None and numbers[0] != numbers[1]:
        raise ValueError(f"date {text!r} may be day first or month first; write it as YYYY-MM-DD")
    try:
        if len(numbers) != 3:
            return datetime.fromisoformat(text) if text.isdigit() else dateutil_parser.parse(text)
        first, second, third = numbers
        if text[:4].isdigit():
            return datetime(first, second, third)
        if is_ambiguous and not is_day_first:
            return datetime(third, first, second)
        return datetime(third, second, first)
    except ValueError:
        raise ValueError(f"date {text!r} does not exist") from None


@lru_cache(maxsize=4096)
def parse_time_of_day(text: str) -> tuple[timedelta, tzinfo | None]:
    """Return the time since midnight, and the zone if `text` states one."""
    match = TIME_PATTERN.fullmatch(text)
    if not match:
        raise ValueError(f"time {text!r} is not HH:MM or HH:MM:SS")
    hour, minute, second = (int(match[name] or 0) for name in ("hour", "minute", "second"))
    if match["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if match["meridiem"].lower() == "pm" else 0)
    if hour > 23 or minute > 59 or second > 59:
        raise ValueError(f"time {text!r} does not exist")
    offset = match["offset"] or (match["utc"] and "Z")
    zone = datetime.strptime(offset, "%z").tzinfo if offset else None
    return timedelta(hours=hour, minutes=minute, seconds=second), zone


def parse_timestamp(text: str, is_day_first: bool | None) -> tuple[datetime, tzinfo | None]:
    """Return the naive time of a date, date and time, or Unix time, and any stated zone."""
    if match := UNIX_TIME_PATTERN.fullmatch(text):
        seconds = int(match["seconds"] or 0) + int(match["milliseconds"] or 0) / 1000
        return datetime.fromtimestamp(seconds, UTC).replace(tzinfo=None), UTC
    match = DATE_PATTERN.match(text)
    if not match:
        raise ValueError(f"{text!r} does not start with a date such as 2026.03.09")
    time_text = text[match.end() :].lstrip("T ,") or "00:00"
    time_of_day, zone = parse_time_of_day(time_text)
    return parse_date(match[0], is_day_first) + time_of_day, zone
