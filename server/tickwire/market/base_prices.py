"""Finds the bid from which a move since an instant is measured."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.market.trading_clock import Frame, get_candle_start, is_trading_week

# An older close does not stand for the price at an instant: the history has a gap there.
MAX_CLOSE_AGE = timedelta(minutes=30)
WEEKEND_LENGTH = timedelta(days=2)

SELECT_CLOSES = sa.text("""
    SELECT (
        SELECT c FROM candles
        WHERE symbol = ranges.symbol AND frame = 'M1' AND t < end_time AND t >= start_time
        ORDER BY t DESC LIMIT 1
    )
    FROM unnest(
        CAST(:symbols AS text[]),
        CAST(:start_times AS timestamptz[]),
        CAST(:end_times AS timestamptz[])
    ) WITH ORDINALITY AS ranges (symbol, start_time, end_time, ordinal)
    ORDER BY ordinal
""")

PriceKey = tuple[str, datetime]


def get_max_close_age(time: datetime) -> timedelta:
    return MAX_CLOSE_AGE if is_trading_week(time) else MAX_CLOSE_AGE + WEEKEND_LENGTH


def find_base_prices(keys: Sequence[PriceKey]) -> dict[PriceKey, float]:
    """Map each (symbol, instant) to the last M1 close before its minute; on a weekend, Friday's.

    A key without such a close is omitted.
    """
    if not keys:
        return {}
    end_times = [get_candle_start(instant, Frame.M1) for _, instant in keys]
    parameters = {
        "symbols": [symbol for symbol, _ in keys],
        "start_times": [time - get_max_close_age(time) for time in end_times],
        "end_times": end_times,
    }
    closes = db.session.scalars(SELECT_CLOSES, parameters)
    return {key: close for key, close in zip(keys, closes, strict=True) if close is not None}
