"""The loop of the feed that holds the lock. Its tick thread never waits for PostgreSQL."""

import logging
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import partial
from threading import Event

from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tickwire.core.database import get_utc_now
from tickwire.gateways.quote_source import QuoteSource
from tickwire.price_feed.background_job import BackgroundJob
from tickwire.price_feed.lock import FeedLock
from tickwire.price_feed.open_minute import MinuteUpdate
from tickwire.price_feed.service import PriceFeed
from tickwire.price_feed.storage import StoredInstrument, load_instruments, save_updates
from tickwire.price_feed.throttled_log import ThrottledLog

FLUSH_SECONDS = 0.25
SAVE_SECONDS = 1
RELOAD_SECONDS = 10


class LockLostError(Exception):
    """Another feed holds the lock."""


class IntervalTimer:
    def __init__(self, seconds: float) -> None:
        self._seconds = seconds
        self._due_at = time.monotonic() + seconds

    def consume_if_due(self) -> bool:
        """Return True once per interval; intervals that were missed are skipped."""
        overdue_seconds = time.monotonic() - self._due_at
        if overdue_seconds < 0:
            return False
        self._due_at += (overdue_seconds // self._seconds + 1) * self._seconds
        return True


def save_and_reload(updates: list[MinuteUpdate], reloads: bool) -> dict[str, StoredInstrument]:
    """Commit `updates`, and return the stored instruments if `reloads`, or else none."""
    save_updates(updates)
    return load_instruments() if reloads else {}


class ActiveFeed:
    def __init__(self, feed: PriceFeed, lock: FeedLock) -> None:
        self._feed = feed
        self._lock = lock
        self._log = ThrottledLog(logging.getLogger(__name__))
        self._lock_job: BackgroundJob[bool] = BackgroundJob("lock")
        self._alert_job: BackgroundJob[None] = BackgroundJob("alerts")
        self._storage_job: BackgroundJob[dict[str, StoredInstrument]] = BackgroundJob("storage")
        self._flush_timer = IntervalTimer(FLUSH_SECONDS)
        self._save_timer = IntervalTimer(SAVE_SECONDS)
        self._reload_timer = IntervalTimer(RELOAD_SECONDS)

    def run(self, source: QuoteSource, stop_event: Event) -> None:
        """Process ticks until `stop_event` is set, then save everything. Raises LockLostError."""
        monitor = self._feed.alert_monitor
        try:
            with closing(self._lock_job), closing(self._alert_job), closing(self._storage_job):
                with self._tolerate_outage():
                    self._alert_job.start_run(monitor.synchronize_alerts)
                    self._alert_job.pop_result(wait=True)
                while not stop_event.is_set():
                    self._read_source(source, stop_event)
            with self._tolerate_outage():
                self._save_before_stopping()
        finally:
            # This needs no lock: an alert that the next feed fires too is committed once.
            with closing(monitor), self._tolerate_outage():
                monitor.commit_all_firings()

    def _read_source(self, source: QuoteSource, stop_event: Event) -> None:
        """Process batches until `stop_event` is set or the catalogue has changed."""
        provider_symbols = self._feed.provider_symbols
        with closing(source.stream_ticks(provider_symbols)) as batches:
            for batch in batches:
                self._feed.process_batch(batch)
                if self._flush_timer.consume_if_due():
                    self._flush_changes()
                if stop_event.is_set() or self._feed.provider_symbols != provider_symbols:
                    return

    def _flush_changes(self) -> None:
        """Publish and start the jobs that are due, unless the lock is unconfirmed."""
        with self._tolerate_outage():
            if self._lock_job.pop_result() is False:
                raise LockLostError
        self._lock_job.start_run(self._lock.try_acquire)
        if not self._lock.is_confirmed:
            return
        for step in (self._feed.publish_changes, self._schedule_alerts, self._schedule_save):
            with self._tolerate_outage():
                step()

    def _schedule_alerts(self) -> None:
        self._alert_job.pop_result()
        self._alert_job.start_run(self._feed.alert_monitor.synchronize_alerts)

    def _schedule_save(self) -> None:
        if (stored_instruments := self._storage_job.pop_result()) is not None:
            self._feed.mark_saved()
            if stored_instruments:
                self._feed.restore_state(stored_instruments)
        if self._storage_job.is_idle and self._save_timer.consume_if_due():
            updates = self._feed.collect_updates(get_utc_now())
            reloads = self._reload_timer.consume_if_due()
            self._storage_job.start_run(partial(save_and_reload, updates, reloads))

    def _save_before_stopping(self) -> None:
        if self._lock.try_acquire():
            with self._tolerate_outage():
                self._feed.publish_changes()
            self._feed.save_state()

    @contextmanager
    def _tolerate_outage(self) -> Iterator[None]:
        try:
            yield
        except SQLAlchemyError as error:
            self._log.log_warning("postgresql", "PostgreSQL failed; retrying: %s", error)
        except RedisError as error:
            self._log.log_warning("redis", "Redis failed; retrying: %s", error)
