"""Look-ups in the instrument catalogue."""

import re
from collections.abc import Sequence

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.market.models import Instrument

SYMBOL_PATTERN = "[A-Z]{3}/[A-Z]{3}"


def normalize_symbol(text: str) -> str:
    """Rewrite `eurusd` or `EUR-USD` as `EUR/USD`, or raise ValueError."""
    letters = re.sub(r"[\s/_-]", "", text).upper()
    symbol = f"{letters[:3]}/{letters[3:]}"
    if not re.fullmatch(SYMBOL_PATTERN, symbol) or letters[:3] == letters[3:]:
        raise ValueError(f"symbol {text!r} is not two three-letter codes, such as EUR/USD")
    return symbol


def list_instruments() -> Sequence[Instrument]:
    statement = sa.select(Instrument).where(Instrument.active).order_by(Instrument.position)
    return db.session.scalars(statement).all()


def list_symbols() -> list[str]:
    return [instrument.symbol for instrument in list_instruments()]


def get_instrument(symbol: str) -> Instrument:
    instrument = db.session.get(Instrument, symbol)
    if instrument is None or not instrument.active:
        raise RefusalError(
            "unknown_symbol",
            f"symbol {symbol!r} is not in the catalogue.",
            details={"symbol": symbol},
        )
    return instrument
