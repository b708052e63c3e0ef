"""Look-ups in the instrument catalogue."""

from collections.abc import Sequence

import sqlalchemy as sa

from tickwire.database import db
from tickwire.errors import RefusalError
from tickwire.market.models import Instrument

SYMBOL_PATTERN = "[A-Z]{3}/[A-Z]{3}"


def list_instruments() -> Sequence[Instrument]:
    statement = sa.select(Instrument).where(Instrument.active).order_by(Instrument.position)
    return db.session.scalars(statement).all()


def get_instrument(symbol: str) -> Instrument:
    instrument = db.session.get(Instrument, symbol)
    if instrument is None or not instrument.active:
        raise RefusalError(
            "unknown_symbol",
            f"symbol {symbol!r} is not in the catalogue.",
            details={"symbol": symbol},
        )
    return instrument
