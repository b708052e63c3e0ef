"""Each instrument's range of the day, against its usual range."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from statistics import fmean

from tickwire.market.candles import CandleRow
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument
from tickwire.market.trading_clock import Frame, is_trading_week
from tickwire.overview.periods import get_base_price, load_histories

USUAL_DAY_COUNT = 14
# Includes the candles that ticks on a weekend may have opened.
CANDLE_COUNT = 24


@dataclass(frozen=True)
class DayRange:
    symbol: str
    t: datetime
    high: float
    low: float
    change_pct: float
    range_pips: float
    usual_pips: float | None


def compute_day_range(instrument: Instrument, candles: Sequence[CandleRow]) -> DayRange:
    """Describe the last of `candles`, which are D1 and oldest first."""
    *earlier_candles, day = candles
    pip_size = float(instrument.pip_size)
    ranges = [candle.h - candle.l for candle in earlier_candles if is_trading_week(candle.t)]
    has_usual_range = len(ranges) >= USUAL_DAY_COUNT
    usual_pips = round(fmean(ranges[-USUAL_DAY_COUNT:]) / pip_size, 1) if has_usual_range else None
    return DayRange(
        symbol=instrument.symbol,
        t=day.t,
        high=day.h,
        low=day.l,
        change_pct=round((day.c / get_base_price(candles) - 1) * 100, 4) or 0.0,
        range_pips=round((day.h - day.l) / pip_size, 1),
        usual_pips=usual_pips,
    )


def list_day_ranges(time: datetime) -> list[DayRange]:
    """Return the ranges of the trading day that contains `time`, in catalogue order."""
    instruments = list_instruments()
    symbols = [instrument.symbol for instrument in instruments]
    histories = load_histories(symbols, Frame.D1, time, CANDLE_COUNT)
    return [
        compute_day_range(instrument, histories[instrument.symbol])
        for instrument in instruments
        if instrument.symbol in histories
    ]
