"""Jinja filters of the console. Times are in UTC."""

from datetime import UTC, date, datetime
from decimal import Decimal

from babel import Locale
from babel.dates import format_timedelta

from tickwire.database import get_utc_now

ENGLISH = Locale("en")


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_time(value: datetime) -> str:
    utc_value = value.astimezone(UTC)
    return f"{format_date(utc_value)}, {utc_value:%H:%M} UTC"


def format_age(value: datetime) -> str:
    return format_timedelta(get_utc_now() - value, threshold=1, locale=ENGLISH)


def format_money(amount: Decimal, currency: str) -> str:
    return f"{amount:,.2f} {currency}"


def format_label(value: str) -> str:
    """Turn an enum value such as `under_review` into `Under review`."""
    return value.replace("_", " ").capitalize()


def format_country(code: str) -> str:
    return str(ENGLISH.territories.get(code, code))


def format_language(code: str) -> str:
    return str(ENGLISH.languages.get(code, code))


FILTERS = {
    "date": format_date,
    "time": format_time,
    "age": format_age,
    "money": format_money,
    "label": format_label,
    "country": format_country,
    "language": format_language,
}
