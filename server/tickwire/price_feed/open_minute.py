"""Accumulates one instrument's ticks of one minute into the updates that the feed saves."""

from datetime import datetime
from typing import NamedTuple

from tickwire.gateways.quote_source import Tick
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame

SPREAD_DIGITS = 10


class MinuteUpdate(NamedTuple):
    """The bids and spreads of one minute so far.

    The feed saves nothing else, so it cannot undo the correction of an earlier minute.
    """

    last_tick: Tick
    first_bid: float
    high: float
    low: float
    mean_spread: float
    peak_spread: float
    is_final: bool
    """Whether the minute has ended, or the feed is stopping."""


class OpenMinute:
    def __init__(self, start: datetime, first_tick: Tick) -> None:
        self.end = start + FRAME_DURATIONS[Frame.M1]
        self.high = self.low = self._first_bid = first_tick.bid
        self.needs_final_update = False
        self._has_unsaved_ticks = False
        self._last_tick = first_tick
        self._spread_total = self._peak_spread = 0.0
        self._tick_count = 0

    def add_tick(self, tick: Tick) -> None:
        bid, spread = tick.bid, tick.ask - tick.bid
        if not (self.low <= bid <= self.high and spread <= self._peak_spread):
            self.high, self.low = max(self.high, bid), min(self.low, bid)
            self._peak_spread = max(self._peak_spread, spread)
        self._spread_total += spread
        self._tick_count += 1
        self._last_tick = tick
        self._has_unsaved_ticks = self.needs_final_update = True

    def pop_updates(self, *, is_final: bool) -> list[MinuteUpdate]:
        """Return one update, or none if it would store nothing new."""
        if not (self.needs_final_update if is_final else self._has_unsaved_ticks):
            return []
        self._has_unsaved_ticks, self.needs_final_update = False, not is_final
        prices = self._first_bid, self.high, self.low
        mean_spread = round(self._spread_total / self._tick_count, SPREAD_DIGITS)
        peak_spread = round(self._peak_spread, SPREAD_DIGITS)
        return [MinuteUpdate(self._last_tick, *prices, mean_spread, peak_spread, is_final)]
