"""Tracks whether a spread has widened and returned to normal, once for all alerts of a release."""

import uuid
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import NamedTuple

from tickwire.alerts.models import SPREAD_ALERT_LIFETIME
from tickwire.gateways.quote_source import Tick

MIN_NORMAL_DURATION = timedelta(seconds=10)


class SpreadTrigger(NamedTuple):
    alert_id: uuid.UUID
    revision: int
    symbol: str
    release_time: datetime
    wide_pips: float
    pip_size: float
    # Whether a stored spread since the release was wide.
    has_widened: bool


@dataclass
class SpreadWatch:
    """The state that the alerts of one symbol, release and threshold share."""

    release_time: datetime
    wide_pips: float
    pip_size: float
    has_widened: bool = False
    normal_since: datetime | None = None
    triggers: dict[uuid.UUID, SpreadTrigger] = field(default_factory=dict)

    def apply_tick(self, tick: Tick) -> bool:
        """Return whether the alerts fire. A normal spread before the release does not count."""
        if round((tick.ask - tick.bid) / self.pip_size, 1) >= self.wide_pips:
            self.has_widened, self.normal_since = True, None
            return False
        elapsed = tick.time - self.release_time
        if not self.has_widened or not timedelta() <= elapsed <= SPREAD_ALERT_LIFETIME:
            return False
        self.normal_since = self.normal_since or tick.time
        return tick.time - self.normal_since >= MIN_NORMAL_DURATION


class SpreadIndex:
    def __init__(self, triggers: Iterable[SpreadTrigger] = ()) -> None:
        self._watches_by_symbol: dict[str, dict[tuple[datetime, float], SpreadWatch]] = {}
        self._triggers_by_alert_id: dict[uuid.UUID, SpreadTrigger] = {}
        for trigger in triggers:
            self.add_trigger(trigger)

    def add_trigger(self, trigger: SpreadTrigger) -> None:
        self._triggers_by_alert_id[trigger.alert_id] = trigger
        key = (trigger.release_time, trigger.wide_pips)
        watches = self._watches_by_symbol.setdefault(trigger.symbol, {})
        watch = watches.setdefault(key, SpreadWatch(*key, trigger.pip_size))
        watch.has_widened |= trigger.has_widened
        watch.triggers[trigger.alert_id] = trigger

    def discard_alert(self, alert_id: uuid.UUID) -> None:
        if trigger := self._triggers_by_alert_id.pop(alert_id, None):
            watches = self._watches_by_symbol[trigger.symbol]
            key = (trigger.release_time, trigger.wide_pips)
            del watches[key].triggers[alert_id]
            if not watches[key].triggers:
                del watches[key]

    def pop_reached_triggers(self, tick: Tick) -> list[SpreadTrigger]:
        watches = self._watches_by_symbol.get(tick.symbol)
        if not watches:
            return []
        reached = [
            trigger
            for watch in watches.values()
            if watch.apply_tick(tick)
            for trigger in watch.triggers.values()
        ]
        for trigger in reached:
            self.discard_alert(trigger.alert_id)
        return reached
