"""Selects the candles of the period that the overview describes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.market.candles import CandleRow, list_latest_candles
from tickwire.market.models import LastQuote
from tickwire.market.trading_clock import (
    FRAME_DURATIONS,
    Frame,
    convert_to_server_time,
    get_candle_start,
    is_trading_week,
)

MAX_QUOTE_AGE = timedelta(minutes=1)
# A weekend and a holiday. After a longer gap, the previous close is not the base of a change.
MAX_CLOSURE = timedelta(days=4)


@dataclass(frozen=True)
class Reference:
    """The instant that the figures describe: now, or on a weekend the end of Friday."""

    time: datetime
    is_weekend: bool

    @property
    def trading_date(self) -> date:
        return convert_to_server_time(self.time).date()


def is_receiving_quotes(now: datetime) -> bool:
    quote_time = db.session.scalar(sa.select(sa.func.max(LastQuote.ts)))
    return quote_time is not None and now - quote_time <= MAX_QUOTE_AGE


def get_reference() -> Reference:
    time = get_utc_now()
    if is_trading_week(time) or is_receiving_quotes(time):
        return Reference(time, is_weekend=False)
    while not is_trading_week(time):
        time = get_candle_start(time, Frame.D1) - timedelta(microseconds=1)
    return Reference(time, is_weekend=True)


def load_histories(
    symbols: Sequence[str], frame: Frame, time: datetime, count: int
) -> dict[str, list[CandleRow]]:
    """Return each symbol's candles up to the one that contains `time`, oldest first.

    Of the newest `count` candles, those after `time` are dropped. A symbol without a candle that
    contains `time` is omitted.
    """
    start = get_candle_start(time, frame)
    histories = defaultdict(list)
    for candle in list_latest_candles(symbols, [frame], count):
        if candle.t <= start:
            histories[candle.symbol].append(candle)
    return {symbol: candles for symbol, candles in histories.items() if candles[-1].t == start}


def get_base_price(candles: Sequence[CandleRow]) -> float:
    """Return the close before the last of `candles`, or its own open after a gap."""
    candle = candles[-1]
    max_interval = FRAME_DURATIONS[candle.frame] + MAX_CLOSURE
    if len(candles) > 1 and candle.t - candles[-2].t <= max_interval:
        return candles[-2].c
    return candle.o
