"""The usual spread of an instrument, and the width from which a spread counts as unusual."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.market.models import Instrument
from tickwire.reactions.measurement import convert_to_pips

USUAL_PERIOD = timedelta(hours=24)
MIN_MINUTE_COUNT = 30
WIDE_FACTOR = 2
# Keeps a raw spread near zero from being flagged whenever it doubles.
MIN_WIDE_EXCESS_PIPS = 1

# The period ends at the newest stored minute, so that a weekend does not empty it.
# The limit cuts no rows; it keeps the planner's estimate from growing with the table.
SELECT_MEDIAN_SPREADS = sa.text("""
    SELECT symbols.symbol, recent.median, recent.minute_count
    FROM unnest(CAST(:symbols AS text[])) AS symbols (symbol),
        LATERAL (
            SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY mean), count(*)
            FROM (
                SELECT mean FROM minute_spreads
                WHERE symbol = symbols.symbol AND t > (
                    SELECT max(t) FROM minute_spreads WHERE symbol = symbols.symbol
                ) - :period
                ORDER BY t DESC LIMIT :period_minutes
            ) AS minutes
        ) AS recent (median, minute_count)
    WHERE recent.minute_count >= :min_minute_count
""")


@dataclass(frozen=True)
class UsualSpread:
    symbol: str
    usual_pips: float
    minute_count: int

    @property
    def wide_pips(self) -> float:
        return round(max(self.usual_pips * WIDE_FACTOR, self.usual_pips + MIN_WIDE_EXCESS_PIPS), 1)


def list_usual_spreads(instruments: Sequence[Instrument]) -> list[UsualSpread]:
    """Return the median spread of each instrument with MIN_MINUTE_COUNT stored minutes or more."""
    instruments_by_symbol = {instrument.symbol: instrument for instrument in instruments}
    parameters = {
        "symbols": list(instruments_by_symbol),
        "period": USUAL_PERIOD,
        "period_minutes": USUAL_PERIOD // timedelta(minutes=1),
        "min_minute_count": MIN_MINUTE_COUNT,
    }
    return [
        UsualSpread(symbol, convert_to_pips(median, instruments_by_symbol[symbol]), minute_count)
        for symbol, median, minute_count in db.session.execute(SELECT_MEDIAN_SPREADS, parameters)
    ]
