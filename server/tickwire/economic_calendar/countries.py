"""Derives an event's country and currency from what its source gives."""

from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale
from babel.numbers import get_territory_currencies, is_currency

EURO_AREA = "EU"
WORLDWIDE = "WW"

COUNTRY_NAMES = {
    code: name
    for code, name in Locale("en").territories.items()
    if code.isalpha() and get_territory_currencies(code)
} | {EURO_AREA: "Euro area", WORLDWIDE: "Worldwide"}

COUNTRY_ALIASES = {
    **{code.casefold(): code for code in COUNTRY_NAMES},
    **{name.casefold(): code for code, name in COUNTRY_NAMES.items()},
    **dict.fromkeys(["all", "world", "global", "opec"], WORLDWIDE),
    **dict.fromkeys(["eurozone", "euro zone", "european union", "emu", "ea", "ez"], EURO_AREA),
    "uk": "GB",
    "usa": "US",
    "czech republic": "CZ",
    "hong kong": "HK",
    "turkey": "TR",
}

# Sources that give only a currency name the member of the euro area in the title.
EURO_AREA_ADJECTIVES = {
    "austrian": "AT",
    "belgian": "BE",
    "dutch": "NL",
    "finnish": "FI",
    "french": "FR",
    "german": "DE",
    "greek": "GR",
    "irish": "IE",
    "italian": "IT",
    "portuguese": "PT",
    "spanish": "ES",
}


def get_country_currency(country: str) -> str | None:
    if country == EURO_AREA:
        return "EUR"
    return next(iter(get_territory_currencies(country)), None)


def get_currency_country(currency: str) -> str | None:
    """An ISO 4217 code starts with its country's code."""
    return currency[:2] if is_currency(currency) and currency[:2] in COUNTRY_NAMES else None


def resolve_country(country_text: str, currency_text: str, title: str) -> tuple[str, str | None]:
    """Return (country, currency). `country_text` is a country's code or name, or a currency."""
    text = country_text or currency_text
    country = COUNTRY_ALIASES.get(text.casefold()) or get_currency_country(text.upper())
    if country is None:
        raise ValueError(f"country {text!r} is not a country code, country name or currency")
    if country == EURO_AREA:
        country = EURO_AREA_ADJECTIVES.get(title.split()[0].casefold(), EURO_AREA)
    if country != WORLDWIDE and get_currency_country(currency_text.upper()):
        return country, currency_text.upper()
    return country, get_country_currency(country)


@cache
def get_country_time_zone(country: str) -> ZoneInfo | None:
    """Return the first time zone that the IANA database lists for `country`."""
    for line in (files("tzdata.zoneinfo") / "zone.tab").read_text("utf-8").splitlines():
        if line.startswith(f"{country}\t"):
            return ZoneInfo(line.split("\t")[2])
    return None
