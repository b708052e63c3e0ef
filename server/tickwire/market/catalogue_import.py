"""Replaces the instrument catalogue with the rows of a delimited file."""

import re
from collections.abc import Iterable
from contextlib import suppress
from decimal import Decimal, InvalidOperation
from typing import Any, NamedTuple

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.core.api.pagination import MAX_PAGE_SIZE
from tickwire.core.database import atomic, db
from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import normalize_header, read_records
from tickwire.market.cell_parsers import normalize_number
from tickwire.market.instruments import list_symbols, normalize_symbol
from tickwire.market.models import Instrument, InstrumentGroup

COLUMN_NAMES = {
    "symbol": ["symbol", "instrument"],
    "group": ["group"],
    "pip_size": ["pipsize"],
    "contract_size": ["contractsize"],
    "digits": ["digits"],
    "provider_symbol": ["providersymbol"],
    "platform_symbol": ["platformsymbol"],
}
REQUIRED_FIELDS = ["symbol", "group", "pip_size", "contract_size", "digits"]
MAX_INSTRUMENT_COUNT = MAX_PAGE_SIZE
MAX_DIGITS = 8
MAX_CONTRACT_SIZE = 1_000_000_000
MAX_PIP_SIZE = 1000
# A FIX field cannot hold control characters.
EXTERNAL_SYMBOL_PATTERN = re.compile(r"[ -~]{1,64}")
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}([.,]\d{3})+")


class CatalogueCounts(NamedTuple):
    listed_count: int
    added_count: int
    removed_count: int


def parse_group(text: str) -> InstrumentGroup:
    try:
        return InstrumentGroup(normalize_header(text).removeprefix("spot").removesuffix("s"))
    except ValueError:
        raise ValueError(f"group {text!r} is not one of {', '.join(InstrumentGroup)}") from None


def parse_decimal(name: str, text: str, minimum: Decimal, maximum: int) -> Decimal:
    with suppress(InvalidOperation):
        value = Decimal(normalize_number(text))
        if minimum <= value <= maximum:
            return value.normalize()
    raise ValueError(f"{name} {text!r} is not a number from {minimum:f} to {maximum}")


def parse_integer(name: str, text: str, minimum: int, maximum: int) -> int:
    digits = re.sub("[.,]", "", text) if GROUPED_INTEGER_PATTERN.fullmatch(text) else text
    value = parse_decimal(name, digits, Decimal(minimum), maximum)
    if value != int(value):
        raise ValueError(f"{name} {text!r} is not a whole number")
    return int(value)


def parse_external_symbol(name: str, text: str) -> str:
    if not EXTERNAL_SYMBOL_PATTERN.fullmatch(text):
        raise ValueError(f"{name} {text!r} is not 1 to 64 ASCII characters")
    return text


def parse_instrument(values: dict[str, str]) -> dict[str, Any]:
    symbol = normalize_symbol(values["symbol"])
    provider_symbol = values.get("provider_symbol") or symbol
    platform_symbol = values.get("platform_symbol") or symbol.replace("/", "")
    digits = parse_integer("digits", values["digits"], 0, MAX_DIGITS)
    min_pip_size = Decimal(10) ** -digits
    return {
        "symbol": symbol,
        "provider_symbol": parse_external_symbol("provider symbol", provider_symbol),
        "platform_symbol": parse_external_symbol("platform symbol", platform_symbol),
        "group": parse_group(values["group"]),
        "pip_size": parse_decimal("pip size", values["pip_size"], min_pip_size, MAX_PIP_SIZE),
        "contract_size": parse_integer(
            "contract size", values["contract_size"], 1, MAX_CONTRACT_SIZE
        ),
        "digits": digits,
    }


def check_addition(instrument: dict[str, Any], catalogue: list[dict[str, Any]]) -> None:
    if len(catalogue) == MAX_INSTRUMENT_COUNT:
        raise ValueError(f"a catalogue holds at most {MAX_INSTRUMENT_COUNT} instruments")
    for field in ("symbol", "provider_symbol", "platform_symbol"):
        if any(other[field] == instrument[field] for other in catalogue):
            raise ValueError(f"{field} {instrument[field]!r} is in an earlier row too")


def parse_catalogue(lines: Iterable[str]) -> list[dict[str, Any]]:
    catalogue: list[dict[str, Any]] = []
    for line_number, values in read_records(lines, COLUMN_NAMES, REQUIRED_FIELDS):
        try:
            instrument = parse_instrument(values)
            check_addition(instrument, catalogue)
        except ValueError as error:
            raise ImportFileError(str(error), line_number) from error
        catalogue.append({**instrument, "position": len(catalogue), "active": True})
    if not catalogue:
        raise ImportFileError("the file has no instruments")
    return catalogue


@atomic()
def import_catalogue(lines: Iterable[str]) -> CatalogueCounts:
    """Store the instruments of `lines`, and deactivate all others."""
    catalogue = parse_catalogue(lines)
    previous_symbols = set(list_symbols())
    db.session.execute(sa.update(Instrument).values(active=False))
    statement = insert(Instrument).values(catalogue)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Instrument.symbol], set_=dict(statement.excluded.items())
        )
    )
    symbols = {instrument["symbol"] for instrument in catalogue}
    return CatalogueCounts(
        len(symbols), len(symbols - previous_symbols), len(previous_symbols - symbols)
    )
