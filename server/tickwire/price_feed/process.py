"""The price feed process, which alternates between standing by and being active."""

import logging
from contextlib import suppress
from threading import Event

from sqlalchemy.exc import SQLAlchemyError

from tickwire.core.database import db
from tickwire.gateways.quote_source import QuoteSource
from tickwire.price_feed.active_feed import ActiveFeed, LockLostError
from tickwire.price_feed.lock import FeedLock
from tickwire.price_feed.service import PriceFeed

logger = logging.getLogger(__name__)

STANDBY_POLL_SECONDS = 1
# After a database outage the feed that was active holds unsaved candles, so it gets priority.
STANDBY_DELAY_AFTER_OUTAGE_SECONDS = 10


class FeedProcess:
    def __init__(self, source: QuoteSource, stop_event: Event) -> None:
        self._source = source
        self._stop_event = stop_event
        self._lock = FeedLock()

    def run(self) -> None:
        """Alternate between standing by and being active until `stop_event` is set."""
        logger.info("This feed stands by until it gets the lock.")
        try:
            while feed := self._stand_by():
                logger.info("This feed is active, with %d symbols.", len(feed.provider_symbols))
                try:
                    ActiveFeed(feed, self._lock).run(self._source, self._stop_event)
                except LockLostError:
                    logger.warning("Another feed took the lock; this one stands by.")
        finally:
            self._lock.release()

    def _stand_by(self) -> PriceFeed | None:
        """Wait for the lock and return the restored feed, or None if stopped first."""
        while not self._stop_event.is_set():
            try:
                if self._lock.try_acquire():
                    feed = PriceFeed(simulated=self._source.simulated)
                    feed.load_state()
                    return feed
                self._stop_event.wait(STANDBY_POLL_SECONDS)
            except SQLAlchemyError as error:
                logger.warning("PostgreSQL failed while standing by: %s", error)
                self._lock.release()
                self._wait_for_database()
                self._stop_event.wait(STANDBY_DELAY_AFTER_OUTAGE_SECONDS)
        return None

    def _wait_for_database(self) -> None:
        while not self._stop_event.wait(STANDBY_POLL_SECONDS):
            with suppress(SQLAlchemyError), db.engine.connect():
                return
