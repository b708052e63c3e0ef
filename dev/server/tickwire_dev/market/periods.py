"""Divides the simulated history into periods: coarse long ago, and minutes around releases."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime, timedelta
from itertools import islice, pairwise
from operator import attrgetter
from typing import NamedTuple

from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start, is_trading_week
from tickwire_dev.market.shocks import Shock

# How many of the latest trading days have all candles of each frame. W1 follows D1.
DAY_COUNTS = {Frame.M1: 3, Frame.M5: 5, Frame.M15: 10, Frame.H1: 65, Frame.H4: 130, Frame.D1: 520}
SMALLER_FRAMES = {larger: smaller for smaller, larger in pairwise(Frame)}
WINDOW_BEFORE_RELEASE = timedelta(minutes=20)
WINDOW_AFTER_RELEASE = timedelta(minutes=60)


class Period(NamedTuple):
    """A candle of the smallest frame that any instrument has at its time."""

    start: datetime
    frame: Frame
    currencies_by_frame: Mapping[Frame, frozenset[str]]
    """For a frame that exists here only for a release, the currencies whose pairs have it."""


def iterate_days(now: datetime) -> Iterator[tuple[datetime, datetime]]:
    """Yield the start and end of each trading day, newest first. A weekend in progress counts."""
    end, is_latest_days = now, True
    while True:
        start = get_candle_start(end - timedelta(microseconds=1), Frame.D1)
        is_latest_days = is_latest_days and not is_trading_week(start)
        if is_latest_days or is_trading_week(start):
            yield start, end
        end = start


def find_released_currencies(
    shocks: Sequence[Shock], start: datetime, end: datetime
) -> frozenset[str]:
    """Return the currencies of the `shocks`, sorted by time, whose windows overlap the period."""
    first_index = bisect_right(shocks, start - WINDOW_AFTER_RELEASE, key=attrgetter("time"))
    end_index = bisect_left(shocks, end + WINDOW_BEFORE_RELEASE, key=attrgetter("time"))
    return frozenset(shock.currency for shock in shocks[first_index:end_index])


def split_period(period: Period, shocks: Sequence[Shock]) -> Iterator[Period]:
    """Replace a period near a release with all its parts, down to M1."""
    duration = FRAME_DURATIONS[period.frame]
    frame = SMALLER_FRAMES.get(period.frame)
    currencies = find_released_currencies(shocks, period.start, period.start + duration)
    if not frame or not currencies:
        yield period
        return
    currencies_by_frame = {**period.currencies_by_frame, frame: currencies}
    for index in range(duration // FRAME_DURATIONS[frame]):
        start = period.start + index * FRAME_DURATIONS[frame]
        yield from split_period(Period(start, frame, currencies_by_frame), shocks)


def list_periods(now: datetime, shocks: Sequence[Shock]) -> list[Period]:
    periods: list[Period] = []
    for day_index, (start, end) in enumerate(islice(iterate_days(now), DAY_COUNTS[Frame.D1])):
        frame = next(frame for frame, day_count in DAY_COUNTS.items() if day_index < day_count)
        duration = FRAME_DURATIONS[frame]
        for index in range(math.ceil((end - start) / duration)):
            periods += split_period(Period(start + index * duration, frame, {}), shocks)
    return sorted(periods, key=attrgetter("start"))
