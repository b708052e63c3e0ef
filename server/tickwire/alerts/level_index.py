"""Indexes the active price levels in memory. A tick that fires nothing costs two comparisons."""

import math
import uuid
from collections import defaultdict
from collections.abc import Iterable
from operator import attrgetter
from typing import NamedTuple

from sortedcontainers import SortedKeyList

from tickwire.alerts.models import Condition


class Level(NamedTuple):
    alert_id: uuid.UUID
    revision: int
    symbol: str
    condition: Condition
    price: float


class SymbolLevels:
    """The levels of one symbol. No bid strictly between the two bounds reaches any of them."""

    def __init__(self) -> None:
        self._levels = {
            condition: SortedKeyList(key=attrgetter("price", "alert_id.int"))
            for condition in Condition
        }
        self.lower_bound = -math.inf
        self.upper_bound = math.inf

    def add_level(self, level: Level) -> None:
        self._levels[level.condition].add(level)
        self._update_bounds()

    def remove_level(self, level: Level) -> None:
        self._levels[level.condition].remove(level)
        self._update_bounds()

    def find_reached_levels(self, bid: float) -> list[Level]:
        return [
            *self._levels[Condition.ABOVE].irange_key(max_key=(bid, math.inf)),
            *self._levels[Condition.BELOW].irange_key(min_key=(bid, -math.inf)),
        ]

    def _update_bounds(self) -> None:
        above, below = self._levels[Condition.ABOVE], self._levels[Condition.BELOW]
        self.upper_bound = above[0].price if above else math.inf
        self.lower_bound = below[-1].price if below else -math.inf


class LevelIndex:
    def __init__(self, levels: Iterable[Level] = ()) -> None:
        self._levels_by_symbol: defaultdict[str, SymbolLevels] = defaultdict(SymbolLevels)
        self._levels_by_alert_id: dict[uuid.UUID, Level] = {}
        for level in levels:
            self.add_level(level)

    def __len__(self) -> int:
        return len(self._levels_by_alert_id)

    def add_level(self, level: Level) -> None:
        self._levels_by_alert_id[level.alert_id] = level
        self._levels_by_symbol[level.symbol].add_level(level)

    def discard_alert(self, alert_id: uuid.UUID) -> None:
        if level := self._levels_by_alert_id.pop(alert_id, None):
            self._levels_by_symbol[level.symbol].remove_level(level)

    def has_reached_level(self, symbol: str, bid: float) -> bool:
        levels = self._levels_by_symbol.get(symbol)
        return levels is not None and not levels.lower_bound < bid < levels.upper_bound

    def pop_reached_levels(self, symbol: str, bid: float) -> list[Level]:
        levels = self._levels_by_symbol[symbol].find_reached_levels(bid)
        for level in levels:
            self.discard_alert(level.alert_id)
        return levels
