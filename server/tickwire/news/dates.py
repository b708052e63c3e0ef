"""Reads the dates of feeds. feedparser takes a zone name that RFC 822 lacks for UTC."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from functools import cache

from babel.dates import get_month_names
from dateutil import parser

from tickwire.core.api.schemas import MAX_TIME, MIN_TIME
from tickwire.core.languages import Language
from tickwire.core.text_search import fold_text

ZONE_NAMES_BY_OFFSET_HOURS = {
    -10: "HST",
    -9: "AKST",
    -8: "PST AKDT",
    -7: "MST PDT",
    -6: "CST MDT",
    -5: "EST CDT COT PET",
    -4: "EDT AST CLT",
    -3: "ADT ART BRT CLST",
    0: "UT UTC GMT Z WET",
    1: "CET MET MEZ BST WEST WAT",
    2: "CEST MEST MESZ EET SAST CAT",
    3: "EEST MSK TRT IDT EAT",
    4: "GST",
    5: "PKT",
    5.5: "IST",
    7: "ICT WIB",
    8: "HKT SGT MYT PHT AWST WITA",
    9: "JST KST WIT",
    9.5: "ACST",
    10: "AEST",
    10.5: "ACDT",
    11: "AEDT",
    12: "NZST",
    13: "NZDT",
}
ZONES_BY_NAME = {
    name: timezone(timedelta(hours=hours))
    for hours, names in ZONE_NAMES_BY_OFFSET_HOURS.items()
    for name in names.split()
}
# Each also names a zone on another continent, such as China Standard Time.
AMBIGUOUS_ZONE_NAMES = {"AST", "BST", "CST", "GST", "IST", "PST"}
MAX_DATE_LENGTH = 100
# A date is complete if it is the same with either of these as the default.
DEFAULT_DATES = (datetime(2000, 1, 1), datetime(2004, 3, 3))
DAY_OR_MONTH_FIRST = re.compile(r"(\d\d?)([./-])(\d\d?)\2\d")
REWRITES = (
    # A weekday, which may be in any language.
    (re.compile(r"^[^\d,،]+[,،]\s*"), ""),
    # dateutil reverses the sign of "GMT+8", as POSIX does.
    (re.compile(r"(?:GMT|UTC?) ?(?=[+-]\d)"), " "),
    (re.compile(r"(?<=[+-]\d{4}) .*| de(?= )"), ""),
    (re.compile(r"(\d+) ?[年년] ?(\d+) ?[月월] ?(\d+) ?[日일]"), r"\1-\2-\3 "),
)


@cache
def load_english_months() -> dict[str, str]:
    """Return the English month of each month name in the app's languages."""
    english_names = get_month_names("abbreviated", locale="en")
    return {
        fold_text(name).rstrip("."): english_names[month]
        for language in reversed(Language)
        for width in ("abbreviated", "wide")
        for month, name in get_month_names(width, locale=language).items()
    }


def normalize_date(text: str) -> str:
    for pattern, replacement in REWRITES:
        text = pattern.sub(replacement, text)
    months = load_english_months()
    return " ".join(months.get(fold_text(word).rstrip("."), word) for word in text.split())


def is_day_first(text: str) -> bool:
    """Return True for "03.04.2026". Raise ValueError for "03/04/2026", which has two readings."""
    match = DAY_OR_MONTH_FIRST.match(text)
    if match is None:
        return False
    first, separator, second = int(match[1]), match[2], int(match[3])
    if separator != "." and first != second and max(first, second) <= 12:
        raise ValueError(f"the order of day and month in {text!r} is ambiguous")
    return True


def find_zone(name: str | None, offset: int | None, source_zone: tzinfo | None) -> tzinfo:
    if offset is not None:
        return timezone(timedelta(seconds=offset))
    if name is None:
        return source_zone or UTC
    if source_zone and name not in ZONES_BY_NAME:
        return source_zone
    if source_zone and name in AMBIGUOUS_ZONE_NAMES:
        own_names = [source_zone.tzname(datetime(2026, month, 1)) or "" for month in (1, 7)]
        # The IANA database has only numeric names, such as "+03", for many zones.
        if name in own_names or not own_names[0].isalpha():
            return source_zone
    if name not in ZONES_BY_NAME:
        raise ValueError(f"the time zone {name!r} is unknown")
    return ZONES_BY_NAME[name]


def parse_date(text: str, source_zone: tzinfo | None = None) -> datetime | None:
    """Return the time in UTC, or None if `text` is unreadable, incomplete or a placeholder.

    `source_zone` applies to a date with no zone, an unknown zone or an ambiguous zone name.
    """
    if len(text) > MAX_DATE_LENGTH:
        return None
    text = normalize_date(text)
    try:
        first, second = (
            parser.parse(
                text,
                default=default,
                dayfirst=is_day_first(text),
                tzinfos=lambda name, offset: find_zone(name, offset, source_zone),
            ).astimezone(UTC)
            for default in DEFAULT_DATES
        )
    except (ValueError, ArithmeticError):
        return None
    return first if first == second and MIN_TIME.year < first.year < MAX_TIME.year else None
