"""Tracks each symbol's recent highs and lows, and indexes the move alerts by their distance."""

import math
import uuid
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from operator import attrgetter
from typing import NamedTuple

from sortedcontainers import SortedKeyList

from tickwire.alerts.models import WINDOW_MINUTES
from tickwire.gateways.quote_source import Tick

MAX_WINDOW = timedelta(minutes=max(WINDOW_MINUTES))
DISCARD_INTERVAL = timedelta(minutes=1)
# Absorbs the rounding error of a difference of two prices.
PRICE_TOLERANCE = 1e-9


class MoveTrigger(NamedTuple):
    alert_id: uuid.UUID
    revision: int
    symbol: str
    window_minutes: int
    # In price units.
    distance: float


def measure_move(bid: float, high: float, low: float) -> float:
    """Return `bid` less the farther of `high` and `low`: negative for a fall."""
    return bid - high if high - bid > bid - low else bid - low


class RollingMaximum:
    """The maximum since any time. Keeps the values that no later one reaches."""

    def __init__(self) -> None:
        self._times: list[datetime] = []
        self._values: list[float] = []

    def add_value(self, time: datetime, value: float) -> None:
        times, values = self._times, self._values
        while values and values[-1] <= value:
            times.pop()
            values.pop()
        times.append(time)
        values.append(value)

    def discard_values(self, end: datetime) -> None:
        """Discard the values before `end`."""
        count = bisect_left(self._times, end)
        del self._times[:count], self._values[:count]

    def get_maximum(self, start: datetime) -> float:
        """`start` must not be after the last added time."""
        return self._values[bisect_left(self._times, start)]


class BidHistory:
    def __init__(self) -> None:
        self._highs = RollingMaximum()
        self._negated_lows = RollingMaximum()
        self._next_discard_at = datetime.min.replace(tzinfo=UTC)

    def add_range(self, time: datetime, high: float, low: float) -> None:
        self._highs.add_value(time, high)
        self._negated_lows.add_value(time, -low)
        if time >= self._next_discard_at:
            self._next_discard_at = time + DISCARD_INTERVAL
            self._highs.discard_values(time - MAX_WINDOW)
            self._negated_lows.discard_values(time - MAX_WINDOW)

    def get_range(self, start: datetime) -> tuple[float, float]:
        """Return the high and the low since `start`, which is at most MAX_WINDOW ago."""
        return self._highs.get_maximum(start), -self._negated_lows.get_maximum(start)


class WindowTriggers:
    """The triggers of one symbol and window. No move below `min_distance` reaches any of them."""

    def __init__(self, minutes: int) -> None:
        self.duration = timedelta(minutes=minutes)
        self.min_distance = math.inf
        self._triggers = SortedKeyList(key=attrgetter("distance", "alert_id.int"))

    def add_trigger(self, trigger: MoveTrigger) -> None:
        self._triggers.add(trigger)
        self._update_min_distance()

    def remove_trigger(self, trigger: MoveTrigger) -> None:
        self._triggers.remove(trigger)
        self._update_min_distance()

    def find_reached_triggers(self, distance: float) -> list[MoveTrigger]:
        return list(self._triggers.irange_key(max_key=(distance + PRICE_TOLERANCE, math.inf)))

    def _update_min_distance(self) -> None:
        triggers = self._triggers
        self.min_distance = triggers[0].distance - PRICE_TOLERANCE if triggers else math.inf


class SymbolTriggers:
    """The triggers of one symbol. No bid strictly between the two bounds reaches any of them.

    An extreme that leaves its window only widens the true bounds, so the stored ones stay safe.
    """

    def __init__(self) -> None:
        self._windows = {minutes: WindowTriggers(minutes) for minutes in WINDOW_MINUTES}
        self._min_distance = math.inf
        self._lower_bound, self._upper_bound = -math.inf, math.inf

    def add_trigger(self, trigger: MoveTrigger) -> None:
        self._windows[trigger.window_minutes].add_trigger(trigger)
        # Empty bounds make the next tick measure every window.
        self._lower_bound = math.inf

    def remove_trigger(self, trigger: MoveTrigger) -> None:
        self._windows[trigger.window_minutes].remove_trigger(trigger)

    def apply_bid(self, bid: float) -> bool:
        """Return whether `bid` is within the bounds, and if so narrow them to it as an extreme."""
        if not self._lower_bound < bid < self._upper_bound:
            return False
        if bid - self._min_distance > self._lower_bound:
            self._lower_bound = bid - self._min_distance
        if bid + self._min_distance < self._upper_bound:
            self._upper_bound = bid + self._min_distance
        return True

    def measure_windows(self, tick: Tick, history: BidHistory) -> list[tuple[MoveTrigger, float]]:
        """Return each reached trigger with its signed move, and compute the bounds anew."""
        reached: list[tuple[MoveTrigger, float]] = []
        self._min_distance = min(window.min_distance for window in self._windows.values())
        self._lower_bound, self._upper_bound = -math.inf, math.inf
        for window in self._windows.values():
            high, low = history.get_range(tick.time - window.duration)
            self._lower_bound = max(self._lower_bound, high - window.min_distance)
            self._upper_bound = min(self._upper_bound, low + window.min_distance)
            move = measure_move(tick.bid, high, low)
            if abs(move) >= window.min_distance:
                reached += [(trigger, move) for trigger in window.find_reached_triggers(abs(move))]
        return reached


class MoveIndex:
    def __init__(self, triggers: Iterable[MoveTrigger] = ()) -> None:
        self._triggers_by_symbol: defaultdict[str, SymbolTriggers] = defaultdict(SymbolTriggers)
        self._triggers_by_alert_id: dict[uuid.UUID, MoveTrigger] = {}
        for trigger in triggers:
            self.add_trigger(trigger)

    def add_trigger(self, trigger: MoveTrigger) -> None:
        self._triggers_by_alert_id[trigger.alert_id] = trigger
        self._triggers_by_symbol[trigger.symbol].add_trigger(trigger)

    def discard_alert(self, alert_id: uuid.UUID) -> None:
        if trigger := self._triggers_by_alert_id.pop(alert_id, None):
            self._triggers_by_symbol[trigger.symbol].remove_trigger(trigger)

    def pop_reached_triggers(
        self, tick: Tick, history: BidHistory
    ) -> list[tuple[MoveTrigger, float]]:
        """Call this for every tick, once `history` holds it."""
        triggers = self._triggers_by_symbol.get(tick.symbol)
        if triggers is None or triggers.apply_bid(tick.bid):
            return []
        reached = triggers.measure_windows(tick, history)
        for trigger, _ in reached:
            self.discard_alert(trigger.alert_id)
        return reached
