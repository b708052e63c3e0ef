"""The feed process: one thread that stands by, or reads ticks and flushes on a schedule."""

import logging
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager
from threading import Event

from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from tickwire.core.database import db
from tickwire.gateways.quote_source import QuoteSource
from tickwire.price_feed.alert_thread import AlertThread
from tickwire.price_feed.lock import FeedLock
from tickwire.price_feed.service import Feed
from tickwire.price_feed.throttled_log import ThrottledLog

logger = logging.getLogger(__name__)

FLUSH_SECONDS = 0.25
SAVE_SECONDS = 1
RELOAD_SECONDS = 10
STANDBY_POLL_SECONDS = 1
# After a database outage the feed that was active holds unsaved candles, so it gets priority.
STANDBY_DELAY_AFTER_OUTAGE_SECONDS = 10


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


class FeedProcess:
    def __init__(self, source: QuoteSource, stop_event: Event) -> None:
        self._source = source
        self._stop_event = stop_event
        self._lock = FeedLock()
        self._log = ThrottledLog(logger)
        self._flush_timer = IntervalTimer(FLUSH_SECONDS)
        self._save_timer = IntervalTimer(SAVE_SECONDS)
        self._reload_timer = IntervalTimer(RELOAD_SECONDS)

    def run(self) -> None:
        """Alternate between standing by and being active until `stop_event` is set."""
        logger.info("This feed stands by until it gets the lock.")
        try:
            while feed := self._stand_by():
                logger.info("This feed is active, with %d symbols.", len(feed.provider_symbols))
                try:
                    self._run_active(feed)
                except LockLostError:
                    logger.warning("Another feed took the lock; this one stands by.")
        finally:
            self._lock.release()

    def _stand_by(self) -> Feed | None:
        """Wait for the lock and return the restored feed, or None if stopped first."""
        while not self._stop_event.is_set():
            try:
                if self._lock.try_acquire():
                    feed = Feed(simulated=self._source.simulated)
                    feed.reload_state()
                    return feed
                self._stop_event.wait(STANDBY_POLL_SECONDS)
            except SQLAlchemyError as error:
                logger.warning("PostgreSQL failed while standing by: %s", error)
                db.session.close()
                self._lock.release()
                self._wait_for_database()
                self._stop_event.wait(STANDBY_DELAY_AFTER_OUTAGE_SECONDS)
        return None

    def _wait_for_database(self) -> None:
        while not self._stop_event.wait(STANDBY_POLL_SECONDS):
            with self._tolerate_outage(), db.engine.connect():
                return

    def _run_active(self, feed: Feed) -> None:
        with closing(AlertThread(feed.alert_monitor)) as alerts:
            with self._tolerate_outage():
                alerts.synchronize_now()
            try:
                while not self._stop_event.is_set():
                    self._read_source(feed, alerts)
                with self._tolerate_outage():
                    self._flush(feed, save=True)
            finally:
                # This needs no lock: an alert that the next feed fires too is committed once.
                with self._tolerate_outage():
                    alerts.commit_all_firings()

    def _read_source(self, feed: Feed, alerts: AlertThread) -> None:
        """Return when the process must stop or the catalogue has changed."""
        provider_symbols = feed.provider_symbols
        with closing(self._source.stream_ticks(provider_symbols)) as batches:
            for batch in batches:
                feed.process_batch(batch)
                if self._flush_timer.consume_if_due():
                    with self._tolerate_outage():
                        self._flush(feed, save=self._save_timer.consume_if_due())
                        alerts.start_synchronization()
                if self._stop_event.is_set() or feed.provider_symbols != provider_symbols:
                    return

    def _flush(self, feed: Feed, *, save: bool) -> None:
        """Nothing is written, to Redis either, unless the lock is confirmed first."""
        if not self._lock.try_acquire():
            raise LockLostError
        with self._tolerate_outage():
            feed.publish_changes()
        if save:
            feed.save_state()
        if self._reload_timer.consume_if_due():
            feed.reload_state()

    @contextmanager
    def _tolerate_outage(self) -> Iterator[None]:
        try:
            yield
        except SQLAlchemyError as error:
            self._log.log_warning("postgresql", "PostgreSQL failed; retrying: %s", error)
        except RedisError as error:
            self._log.log_warning("redis", "Redis failed; retrying: %s", error)
        finally:
            db.session.close()
