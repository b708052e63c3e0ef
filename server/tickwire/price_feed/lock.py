"""The PostgreSQL advisory lock that makes one feed the active one."""

import math
import time

import sqlalchemy as sa
from sqlalchemy.exc import SQLAlchemyError

from tickwire.core.database import db

LOCK_KEY = int.from_bytes(b"feed")
# PostgreSQL ends the session of a feed that is frozen or whose host is gone, freeing the lock.
IDLE_SESSION_TIMEOUT = "15s"
CONFIRMATION_LIFETIME_SECONDS = 5


class FeedLock:
    """A session-level lock, on a connection that is used for nothing else."""

    def __init__(self) -> None:
        self._connection: sa.Connection | None = None
        self._is_held = False
        self._checked_at = -math.inf

    @property
    def is_confirmed(self) -> bool:
        """Whether the last `try_acquire` succeeded, and too recently for the session to expire."""
        return self._is_held and time.monotonic() - self._checked_at < CONFIRMATION_LIFETIME_SECONDS

    def try_acquire(self) -> bool:
        """Take the lock, or confirm that it is still held. False means another feed holds it.

        Raises SQLAlchemyError if the connection fails; the next call reconnects.
        """
        started_at = time.monotonic()
        try:
            connection = self._connection or self._connect()
            attempt = sa.true() if self._is_held else sa.func.pg_try_advisory_lock(LOCK_KEY)
            self._is_held = bool(connection.scalar(sa.select(attempt)))
        except SQLAlchemyError:
            self.release()
            raise
        self._checked_at = started_at
        return self._is_held

    def release(self) -> None:
        if self._connection is not None:
            # Returning the connection to the pool would keep the session, and so the lock.
            self._connection.invalidate()
            self._connection.close()
        self._connection = None
        self._is_held = False

    def _connect(self) -> sa.Connection:
        self._connection = db.engine.connect().execution_options(isolation_level="AUTOCOMMIT")
        set_timeout = sa.func.set_config("idle_session_timeout", IDLE_SESSION_TIMEOUT, False)
        self._connection.execute(sa.select(set_timeout))
        return self._connection
