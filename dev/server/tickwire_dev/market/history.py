"""Simulates price history.

Each asset follows one random path, and a candle of any frame is a slice of the ratio of two
paths. So the frames agree with each other, and the cross rates with the USD rates.
"""

import math
import random
from array import array
from bisect import bisect_right
from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import accumulate, groupby
from operator import truediv
from typing import NamedTuple

from tickwire.market.candles import CandleRow
from tickwire.market.models import Instrument
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start
from tickwire_dev.market.periods import Period
from tickwire_dev.market.prices import get_reference_price, get_volatility, split_symbol
from tickwire_dev.market.shocks import Shock

STEPS_PER_PERIOD = 3
BUSY_UTC_HOURS = range(7, 17)
# A uniform draw of this width has a standard deviation of 1, and is cheaper than a normal one.
UNIFORM_WIDTH = math.sqrt(12)
VOLATILE_STEP_COUNT = 40 * STEPS_PER_PERIOD


class CandleSpan(NamedTuple):
    frame: Frame
    t: datetime
    first_step: int
    last_step: int
    currencies: frozenset[str] | None
    """Only the pairs of these have the candle; None for all instruments."""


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
        currencies = periods[members[0]].currencies_by_frame.get(frame)
        spans.append(CandleSpan(frame, t, first_step, last_step, currencies))
    return spans


def get_step_seconds(period: Period) -> float:
    """Return the market time that one step takes; it is longer in BUSY_UTC_HOURS."""
    activity = 1.6 if period.start.hour in BUSY_UTC_HOURS else 0.6
    weight = 1 if period.frame is Frame.D1 else activity
    return weight * FRAME_DURATIONS[period.frame].total_seconds() / STEPS_PER_PERIOD


class SimulatedMarket:
    def __init__(self, periods: list[Period], shocks: Sequence[Shock]) -> None:
        self._starts = [period.start for period in periods]
        self._shocks = [shock for shock in shocks if shock.time >= self._starts[0]]
        self._spans = [span for frame in Frame for span in list_spans(periods, frame)]
        self._step_scales = [
            scale
            for period in periods
            for scale in [math.sqrt(get_step_seconds(period))] * STEPS_PER_PERIOD
        ]
        self._paths: dict[str, Sequence[float]] = {}

    def generate_candles(
        self, instrument: Instrument, last_candle: CandleRow | None
    ) -> Iterator[CandleRow]:
        """Continue from the close of `last_candle`, or else end at the reference price."""
        symbol = instrument.symbol
        codes = split_symbol(symbol)
        ratios = list(map(truediv, *map(self._get_path, codes)))
        if last_candle:
            start_step = bisect_right(self._starts, last_candle.t) * STEPS_PER_PERIOD
            scale = last_candle.c / ratios[start_step]
        else:
            start_step, scale = 0, get_reference_price(symbol) / ratios[-1]
        points_per_unit = 10**instrument.digits
        points_per_ratio = scale * points_per_unit
        for frame, t, first_step, last_step, currencies in self._spans:
            if last_step > start_step and (currencies is None or not currencies.isdisjoint(codes)):
                path = ratios[max(first_step, start_step) : last_step + 1]
                yield CandleRow(
                    symbol,
                    frame,
                    t,
                    round(path[0] * points_per_ratio) / points_per_unit,
                    round(max(path) * points_per_ratio) / points_per_unit,
                    round(min(path) * points_per_ratio) / points_per_unit,
                    round(path[-1] * points_per_ratio) / points_per_unit,
                )

    def _get_path(self, code: str) -> Sequence[float]:
        if code not in self._paths:
            generator = random.Random(f"{code} {self._starts[0]}")
            width = get_volatility(code, seconds=1) * UNIFORM_WIDTH
            returns = [(generator.random() - 0.5) * width * scale for scale in self._step_scales]
            for shock in self._shocks:
                if shock.currency == code:
                    self._add_shock(returns, shock, generator)
            self._paths[code] = array("d", map(math.exp, accumulate(returns, initial=0.0)))
        return self._paths[code]

    def _add_shock(self, returns: list[float], shock: Shock, generator: random.Random) -> None:
        """Add the jump of `shock` to `returns`, and the decaying volatility after it."""
        first_step = (bisect_right(self._starts, shock.time) - 1) * STEPS_PER_PERIOD
        for offset in range(min(VOLATILE_STEP_COUNT, len(returns) - first_step)):
            jump = shock.log_return if offset == 0 else 0
            returns[first_step + offset] += generator.gauss(jump, 2 * shock.scale / (8 + offset))
