"""Simulates price history.

Each asset follows one random path, and a candle of any frame is a slice of the ratio of two
paths. So the frames agree with each other, and the cross rates with the USD rates.
"""

import math
import random
from bisect import bisect_right
from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import accumulate, groupby, islice
from typing import NamedTuple

from tickwire.market.candles import CandleRow
from tickwire.market.models import Instrument
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start, is_trading_week
from tickwire_dev.market.prices import get_reference_price, get_volatility, split_symbol

# How many of the latest trading days have candles of each frame. W1 follows D1.
DAY_COUNTS = {Frame.M1: 3, Frame.M5: 5, Frame.M15: 10, Frame.H1: 65, Frame.H4: 130, Frame.D1: 520}
STEPS_PER_PERIOD = 4
BUSY_UTC_HOURS = range(7, 17)


class Period(NamedTuple):
    """A candle of the smallest frame that its day has."""

    start: datetime
    frame: Frame


class CandleSpan(NamedTuple):
    frame: Frame
    t: datetime
    first_step: int
    last_step: int


def iterate_days(now: datetime) -> Iterator[tuple[datetime, datetime]]:
    """Yield the start and end of each trading day, newest first. A weekend in progress counts."""
    end, is_latest_days = now, True
    while True:
        start = get_candle_start(end - timedelta(microseconds=1), Frame.D1)
        is_latest_days = is_latest_days and not is_trading_week(start)
        if is_latest_days or is_trading_week(start):
            yield start, end
        end = start


def list_periods(now: datetime) -> list[Period]:
    periods: list[Period] = []
    for day_index, (start, end) in enumerate(islice(iterate_days(now), DAY_COUNTS[Frame.D1])):
        frame = next(frame for frame, day_count in DAY_COUNTS.items() if day_index < day_count)
        duration = FRAME_DURATIONS[frame]
        period_count = math.ceil((end - start) / duration)
        periods += (Period(start + index * duration, frame) for index in range(period_count))
    return sorted(periods)


def list_spans(periods: list[Period], frame: Frame) -> list[CandleSpan]:
    indexes = [
        index
        for index, period in enumerate(periods)
        if FRAME_DURATIONS[period.frame] <= FRAME_DURATIONS[frame]
    ]
    spans = []
    for t, group in groupby(indexes, lambda index: get_candle_start(periods[index].start, frame)):
        members = list(group)
        first_step, last_step = members[0] * STEPS_PER_PERIOD, (members[-1] + 1) * STEPS_PER_PERIOD
        spans.append(CandleSpan(frame, t, first_step, last_step))
    return spans


def get_step_seconds(period: Period) -> float:
    """Return the market time that one step takes; it runs faster while London trades."""
    activity = 1.6 if period.start.hour in BUSY_UTC_HOURS else 0.6
    weight = 1 if period.frame is Frame.D1 else activity
    return weight * FRAME_DURATIONS[period.frame].total_seconds() / STEPS_PER_PERIOD


class SimulatedMarket:
    def __init__(self, periods: list[Period]) -> None:
        self._periods = periods
        self._spans = [span for frame in Frame for span in list_spans(periods, frame)]
        self._step_seconds = list(map(get_step_seconds, periods))
        self._paths: dict[str, list[float]] = {}

    def generate_candles(
        self, instrument: Instrument, last_candle: CandleRow | None
    ) -> Iterator[CandleRow]:
        """Continue from the close of `last_candle`, or else end at the reference price."""
        symbol = instrument.symbol
        base_path, quote_path = map(self._get_path, split_symbol(symbol))
        ratios = [base / quote for base, quote in zip(base_path, quote_path, strict=True)]
        if last_candle:
            period_index = bisect_right(self._periods, last_candle.t, key=lambda p: p.start)
            start_step = period_index * STEPS_PER_PERIOD
            scale = last_candle.c / ratios[start_step]
        else:
            start_step, scale = 0, get_reference_price(symbol) / ratios[-1]
        points_per_unit = 10**instrument.digits
        prices = [round(ratio * scale * points_per_unit) / points_per_unit for ratio in ratios]
        for frame, t, first_step, last_step in self._spans:
            if last_step > start_step:
                path = prices[max(first_step, start_step) : last_step + 1]
                yield CandleRow(symbol, frame, t, path[0], max(path), min(path), path[-1])

    def _get_path(self, code: str) -> list[float]:
        if code not in self._paths:
            generator = random.Random(f"{code} {self._periods[0].start}")
            volatilities = (get_volatility(code, seconds) for seconds in self._step_seconds)
            returns = (
                generator.gauss(0, volatility)
                for volatility in volatilities
                for _ in range(STEPS_PER_PERIOD)
            )
            self._paths[code] = list(map(math.exp, accumulate(returns, initial=0.0)))
        return self._paths[code]
