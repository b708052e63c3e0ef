"""Checks every tick against the active price alerts, in the feed process."""

import logging
import threading
import uuid
from collections.abc import Collection

import psycopg
import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from tickwire.alerts.change_listener import ChangeListener
from tickwire.alerts.firing import Firing, commit_firings
from tickwire.alerts.level_index import Level, LevelIndex
from tickwire.alerts.models import Alert, AlertType
from tickwire.core.database import db
from tickwire.gateways.quote_source import Tick

logger = logging.getLogger(__name__)

# Bounds the duration of one `synchronize_alerts` call after a large price jump.
MAX_FIRINGS_PER_COMMIT = 1000


def load_levels(alert_ids: Collection[uuid.UUID] | None = None) -> list[Level]:
    """Return the active levels among `alert_ids`, or all of them."""
    statement = sa.select(
        Alert.id, Alert.revision, Alert.symbol, Alert.condition, Alert.price.cast(sa.Double)
    ).where(Alert.type == AlertType.PRICE, Alert.active)
    if alert_ids is not None:
        id_array = sa.literal(list(alert_ids), ARRAY(sa.Uuid))
        statement = statement.where(Alert.id == sa.any_(id_array))
    with db.engine.connect() as connection:
        return [Level._make(row) for row in connection.execute(statement)]


class PriceAlertMonitor:
    """Fires price alerts. `check_tick` and `synchronize_alerts` may run on different threads.

    The first `synchronize_alerts` loads the index, so call it before the first tick.
    """

    def __init__(self) -> None:
        self._index = LevelIndex()
        self._firings: list[Firing] = []
        self._lock = threading.Lock()
        self._listener: ChangeListener | None = None

    @property
    def level_count(self) -> int:
        return len(self._index)

    def check_tick(self, tick: Tick) -> None:
        """Record the alerts that `tick` fires, without any I/O."""
        if self._index.has_reached_level(tick.symbol, tick.bid):
            with self._lock:
                levels = self._index.pop_reached_levels(tick.symbol, tick.bid)
                self._firings.extend(Firing(level, tick) for level in levels)

    def synchronize_alerts(self) -> None:
        """Commit fired alerts and apply users' changes. The next call retries a failure."""
        try:
            self._commit_firings()
            self._apply_changes()
        except (sa.exc.OperationalError, sa.exc.TimeoutError, psycopg.OperationalError):
            logger.warning("PostgreSQL is unavailable; %d firings are queued.", len(self._firings))
            self.close()

    def commit_all_firings(self) -> None:
        """Commit every batch that is left, before the feed stops or stands by."""
        while self._firings:
            self._commit_firings()

    def close(self) -> None:
        """Release the listening connection. The next `synchronize_alerts` reloads the index."""
        if self._listener is not None:
            self._listener.close()
            self._listener = None

    def _commit_firings(self) -> None:
        if firings := self._firings[:MAX_FIRINGS_PER_COMMIT]:
            commit_firings(firings)
            with self._lock:
                del self._firings[: len(firings)]

    def _apply_changes(self) -> None:
        if self._listener is None:
            # Listening starts before the load, so that no change falls between the two.
            self._listener = ChangeListener()
            index = LevelIndex(load_levels())
            with self._lock:
                self._index = index
        elif alert_ids := self._listener.read_changed_ids():
            levels = load_levels(alert_ids)
            with self._lock:
                for alert_id in alert_ids:
                    self._index.discard_alert(alert_id)
                for level in levels:
                    self._index.add_level(level)
