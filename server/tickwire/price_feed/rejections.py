"""Counts and logs the ticks that the feed rejects."""

import logging
from collections import Counter

from tickwire.core.context import get_redis
from tickwire.gateways.quote_source import Rejection, RejectionCause
from tickwire.price_feed.throttled_log import ThrottledLog

REJECTED_TICKS_KEY = "feed:rejected_ticks"


class RejectionCounter:
    def __init__(self) -> None:
        self._unstored_counts: Counter[RejectionCause] = Counter()
        self._log = ThrottledLog(logging.getLogger(__name__))

    def add_rejection(self, rejection: Rejection) -> None:
        cause, detail = rejection
        self._unstored_counts[cause] += 1
        self._log.log_warning(cause, "Rejected a tick as %s: %.300r", cause, detail)

    def store_counts(self) -> None:
        """Add the counts to the Redis hash. A count that is not stored is kept for a retry."""
        for cause, count in list(self._unstored_counts.items()):
            get_redis().hincrby(REJECTED_TICKS_KEY, cause, count)
            del self._unstored_counts[cause]
