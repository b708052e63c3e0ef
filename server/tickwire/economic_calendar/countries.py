"""Derives an event's country and currency from what its source gives."""

import re
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies, is_currency

from tickwire.core.text_search import fold_text
from tickwire.market.models import EVENT_CURRENCIES

EURO_AREA = "EU"
WORLDWIDE = "WW"
EURO_AREA_TIME_ZONE = ZoneInfo("Europe/Brussels")

COUNTRY_NAMES = {
    code: name
    for code, name in Locale("en").territories.items()
    if code.isalpha() and get_territory_currencies(code)
} | {EURO_AREA: "Euro area", WORLDWIDE: "Worldwide"}

# The names in use that differ from CLDR's.
OTHER_COUNTRY_NAMES = {
    WORLDWIDE: ["All", "World", "Global", "OPEC", "WL", "G7", "G20"],
    EURO_AREA: [
        "Eurozone",
        "European Union",
        "European Monetary Union",
        "Europe",
        "EMU",
        "EA",
        "EZ",
    ],
    "AE": ["UAE", "Dubai"],
    "BA": ["Bosnia", "Bosnia-Herzegovina"],
    "BN": ["Brunei Darussalam"],
    "CD": ["DR Congo", "Democratic Republic of the Congo"],
    "CG": ["Republic of the Congo"],
    "CI": ["Ivory Coast"],
    "CN": ["Mainland China", "People's Republic of China"],
    "CV": ["Cabo Verde", "Cape Verde"],
    "CZ": ["Czech Republic"],
    "GB": ["UK", "Great Britain", "Britain", "England"],
    "GR": ["EL"],
    "HK": ["Hong Kong", "Hong Kong SAR"],
    "KR": ["Korea", "Republic of Korea", "Korea, Republic of"],
    "LA": ["Lao PDR"],
    "MK": ["Macedonia"],
    "MM": ["Myanmar", "Burma"],
    "MO": ["Macao", "Macau"],
    "NL": ["Holland"],
    "PS": ["Palestine", "Palestinian Territory"],
    "RU": ["Russian Federation"],
    "SK": ["Slovak Republic"],
    "SZ": ["Swaziland"],
    "TL": ["East Timor"],
    "TR": ["Turkey"],
    "US": ["United States of America"],
    "VA": ["Vatican"],
}

# Sources that give only a currency name the member of the euro area in the title.
EURO_MEMBER_ADJECTIVES = {
    "AT": "austrian",
    "BE": "belgian",
    "CY": "cypriot",
    "DE": "german",
    "EE": "estonian",
    "ES": "spanish",
    "FI": "finnish",
    "FR": "french",
    "GR": "greek",
    "HR": "croatian",
    "IE": "irish",
    "IT": "italian",
    "LT": "lithuanian",
    "LU": "luxembourg",
    "LV": "latvian",
    "MT": "maltese",
    "NL": "dutch",
    "PT": "portuguese",
    "SI": "slovenian",
    "SK": "slovak",
}
EURO_MEMBERS_BY_WORD = {
    word: code
    for code, adjective in EURO_MEMBER_ADJECTIVES.items()
    for word in (adjective, COUNTRY_NAMES[code].casefold())
}


def normalize_country_name(name: str) -> str:
    """Reduce "St. Kitts & Nevis" and "Saint Kitts and Nevis" to one spelling."""
    words = re.findall(r"\w+", fold_text(name))
    return "".join(
        "st" if word == "saint" else word for word in words if word not in {"the", "and"}
    )


COUNTRY_ALIASES = {
    **{
        alpha_3_code.casefold(): codes[0]
        for alpha_3_code, codes in get_global("territory_aliases").items()
        if re.fullmatch("[A-Z]{3}", alpha_3_code) and len(codes) == 1 and codes[0] in COUNTRY_NAMES
    },
    **{
        normalize_country_name(name): code
        for code, cldr_name in COUNTRY_NAMES.items()
        for name in [code, cldr_name, *OTHER_COUNTRY_NAMES.get(code, [])]
    },
}


def find_euro_member(title: str) -> str | None:
    """Return the member that `title` names, as "German CPI" and "HCOB Spain PMI" do."""
    members = {EURO_MEMBERS_BY_WORD.get(word) for word in re.findall(r"\w+", fold_text(title))}
    members.discard(None)
    return members.pop() if len(members) == 1 else None


def get_country_currency(country: str) -> str | None:
    if country == EURO_AREA:
        return "EUR"
    return next(iter(get_territory_currencies(country)), None)


def get_currency_country(currency: str) -> str | None:
    """Return the country whose code starts the ISO 4217 code `currency`, if any."""
    return currency[:2] if is_currency(currency) and currency[:2] in COUNTRY_NAMES else None


def resolve_country(country_text: str, currency_text: str, title: str) -> tuple[str, str | None]:
    """Return (country, currency). `country_text` is a country's code or name, or a currency."""
    text = country_text or currency_text
    country = COUNTRY_ALIASES.get(normalize_country_name(text)) or get_currency_country(
        text.upper()
    )
    if country is None:
        raise ValueError(f"country {text!r} is not a country code, country name or currency")
    if country == EURO_AREA:
        country = find_euro_member(title) or EURO_AREA
    currency = currency_text.upper()
    if country != WORLDWIDE and get_currency_country(currency):
        return country, EVENT_CURRENCIES.get(currency, currency)
    return country, get_country_currency(country)


@cache
def get_country_time_zone(country: str) -> ZoneInfo | None:
    """Return the first time zone that the IANA database lists for `country`."""
    if country == EURO_AREA:
        return EURO_AREA_TIME_ZONE
    for line in (files("tzdata.zoneinfo") / "zone.tab").read_text("utf-8").splitlines():
        if line.startswith(f"{country}\t"):
            return ZoneInfo(line.split("\t")[2])
    return None
