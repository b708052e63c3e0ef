"""Jinja filters of the console."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_timedelta

from tickwire.core.database import get_utc_now
from tickwire.deletion.retention import get_retention_end
from tickwire.economic_calendar.countries import COUNTRY_NAMES

ENGLISH = Locale("en")

STATUSES_BY_TONE = {
    "positive": "active approved completed confirmed credited healthy open paid published recorded"
    " copying registered verified",
    "accent": "corrected created full live pending processing review running scheduled"
    " starting stopping",
    "negative": "chargeback differs failed failing refused rejected retracted revoked",
}
TONES_BY_STATUS = {
    status: tone for tone, statuses in STATUSES_BY_TONE.items() for status in statuses.split()
}


def get_tone(status: str) -> str:
    """Return the colour class of a status or an audit action, by its last word."""
    return TONES_BY_STATUS.get(status.rpartition("_")[2], "neutral")


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime, time_zone: str = "UTC") -> str:
    local_time = value.astimezone(ZoneInfo(time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M %Z}"


def format_age(value: datetime) -> str:
    return format_timedelta(get_utc_now() - value, threshold=1, locale=ENGLISH)


def format_money(amount: Decimal, currency: str) -> str:
    return f"{amount:,.2f} {currency}"


def format_label(value: str) -> str:
    """Turn an enum value such as `under_review` into `Under review`."""
    return value.replace("_", " ").capitalize()


def format_country(code: str) -> str:
    return str(COUNTRY_NAMES.get(code, code))


def format_language(code: str) -> str:
    return str(ENGLISH.languages.get(code, code))


FILTERS = {
    "tone": get_tone,
    "date": format_date,
    "time": format_time,
    "age": format_age,
    "money": format_money,
    "label": format_label,
    "country": format_country,
    "language": format_language,
    "retention_end": get_retention_end,
}
