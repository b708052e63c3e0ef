"""Checks every tick against the active price, move and spread alerts, in the feed process."""

import logging
import math
import threading
import uuid
from collections import defaultdict

import psycopg
import sqlalchemy as sa

from tickwire.alerts.change_listener import ChangeListener
from tickwire.alerts.firing import Firing, commit_firings
from tickwire.alerts.level_index import LevelIndex
from tickwire.alerts.move_index import BidHistory, MoveIndex
from tickwire.alerts.spread_index import SpreadIndex
from tickwire.alerts.triggers import load_bid_histories, load_triggers
from tickwire.gateways.quote_source import Tick

logger = logging.getLogger(__name__)

# After a large price jump, the worker delivers one batch while the next is committed.
MAX_FIRINGS_PER_COMMIT = 1000


class PriceAlertMonitor:
    """Fires alerts. `check_tick` and `synchronize_alerts` may run on different threads.

    The first `synchronize_alerts` loads the indexes, so call it before the first tick.
    """

    def __init__(self) -> None:
        self._levels = LevelIndex()
        self._moves = MoveIndex()
        self._spreads = SpreadIndex()
        self._histories: defaultdict[str, BidHistory] = defaultdict(BidHistory)
        self._firings: list[Firing] = []
        self._lock = threading.Lock()
        self._listener: ChangeListener | None = None

    @property
    def level_count(self) -> int:
        return len(self._levels)

    def check_tick(self, tick: Tick) -> None:
        """Record the alerts that `tick` fires, without any I/O."""
        symbol, time, bid = tick.symbol, tick.time, tick.bid
        with self._lock:
            if self._levels.has_reached_level(symbol, bid):
                for level in self._levels.pop_reached_levels(symbol, bid):
                    self._firings.append(Firing(level.alert_id, level.revision, tick))
            history = self._histories[symbol]
            history.add_range(time, bid, bid)
            for trigger, move in self._moves.pop_reached_triggers(tick, history):
                self._firings.append(Firing(trigger.alert_id, trigger.revision, tick, move))
            for spread in self._spreads.pop_reached_triggers(tick):
                self._firings.append(Firing(spread.alert_id, spread.revision, tick))

    def synchronize_alerts(self) -> None:
        """Commit fired alerts and apply users' changes. The next call retries a failure."""
        try:
            self.commit_all_firings()
            self._apply_changes()
        except (sa.exc.OperationalError, sa.exc.TimeoutError, psycopg.OperationalError):
            logger.warning("PostgreSQL is unavailable; %d firings are queued.", len(self._firings))
            self.close()

    def commit_all_firings(self) -> None:
        """Commit the firings that are queued now, in batches."""
        for _ in range(math.ceil(len(self._firings) / MAX_FIRINGS_PER_COMMIT)):
            firings = self._firings[:MAX_FIRINGS_PER_COMMIT]
            commit_firings(firings)
            with self._lock:
                del self._firings[: len(firings)]

    def close(self) -> None:
        """Release the listening connection. The next `synchronize_alerts` reloads the index."""
        if self._listener is not None:
            self._listener.close()
            self._listener = None

    def _apply_changes(self) -> None:
        if self._listener is None:
            # Listening starts before the load, so that no change falls between the two.
            self._listener = ChangeListener()
            self._reload_indexes()
        elif alert_ids := self._listener.read_changed_ids():
            self._update_indexes(alert_ids)

    def _reload_indexes(self) -> None:
        levels, moves, spreads = load_triggers()
        indexes = LevelIndex(levels), MoveIndex(moves), SpreadIndex(spreads)
        stored_histories = load_bid_histories()
        with self._lock:
            self._levels, self._moves, self._spreads = indexes
            for symbol, history in stored_histories.items():
                self._histories.setdefault(symbol, history)

    def _update_indexes(self, alert_ids: set[uuid.UUID]) -> None:
        levels, moves, spreads = load_triggers(alert_ids)
        with self._lock:
            for alert_id in alert_ids:
                for index in (self._levels, self._moves, self._spreads):
                    index.discard_alert(alert_id)
            for level in levels:
                self._levels.add_level(level)
            for move in moves:
                self._moves.add_trigger(move)
            for spread in spreads:
                self._spreads.add_trigger(spread)
