"""Warnings at a bounded rate, for faults that repeat with every tick or flush."""

import logging
import math
import time

INTERVAL_SECONDS = 10


class ThrottledLog:
    def __init__(self, logger: logging.Logger) -> None:
        self._logger = logger
        self._logged_at: dict[str, float] = {}

    def log_warning(self, topic: str, message: str, *arguments: object) -> None:
        """Log `message` unless `topic` was logged within INTERVAL_SECONDS."""
        now = time.monotonic()
        if now - self._logged_at.get(topic, -math.inf) >= INTERVAL_SECONDS:
            self._logged_at[topic] = now
            self._logger.warning(message, *arguments)
