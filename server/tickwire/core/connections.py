"""The clients of PostgreSQL and Redis. No request or task waits for either without a timeout.

Timeouts are set for each transaction, and no statement is prepared, so that the api and the worker
also run behind PgBouncer in transaction mode.
"""

from dataclasses import dataclass
from typing import Any

import psycopg
import sqlalchemy as sa
from celery import current_task
from flask import Flask, has_request_context
from redis import BlockingConnectionPool, Redis

from tickwire.core.database import db

REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
REDIS_POOL_SIZE = 50
REDIS_POOL_TIMEOUT_SECONDS = 5
POSTGRESQL_OPTIONS = {
    "connect_timeout": 3,
    "prepare_threshold": None,
    # A connection to a host that has vanished, as in a failover, fails after about 30 s.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}
REPLY_GRACE_SECONDS = 2


@dataclass(frozen=True)
class Timeouts:
    lock_seconds: int
    statement_seconds: int
    idle_seconds: int


# A request fails within the app's own timeout of 15 s.
REQUEST_TIMEOUTS = Timeouts(lock_seconds=5, statement_seconds=7, idle_seconds=20)
TASK_TIMEOUTS = Timeouts(lock_seconds=5, statement_seconds=60, idle_seconds=60)


def get_timeouts() -> Timeouts | None:
    """Return the timeouts of the current request or task, or None in a CLI command."""
    if has_request_context():
        return REQUEST_TIMEOUTS
    return TASK_TIMEOUTS if current_task else None


class TimeLimitedConnection(psycopg.Connection[Any]):
    """Also times out when PostgreSQL is stalled and cannot apply statement_timeout itself."""

    def wait(self, *arguments: Any, **options: Any) -> Any:
        if timeouts := get_timeouts():
            options.setdefault("timeout", timeouts.statement_seconds + REPLY_GRACE_SECONDS)
        try:
            return super().wait(*arguments, **options)
        except psycopg.OperationalError:
            # After a timeout the statement is still in progress, so the connection is unusable.
            if self.info.transaction_status == psycopg.pq.TransactionStatus.ACTIVE:
                self.close()
            raise


def open_connection(_dialect: object, _record: object, _args: object, params: Any) -> Any:
    connection = TimeLimitedConnection.connect(**params)
    # PgBouncer refuses the startup parameter `options`, but restores this setting for its client.
    connection.execute("SET TIME ZONE 'UTC'")
    connection.commit()
    return connection


def configure_transaction(connection: sa.Connection) -> None:
    if timeouts := get_timeouts():
        connection.exec_driver_sql(
            f"SET LOCAL lock_timeout = '{timeouts.lock_seconds}s';"
            f"SET LOCAL statement_timeout = '{timeouts.statement_seconds}s';"
            f"SET LOCAL idle_in_transaction_session_timeout = '{timeouts.idle_seconds}s';"
            # Compiling a query can take several times as long as running it.
            "SET LOCAL jit = off"
        )


def init_database(app: Flask, url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = sa.make_url(url).set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        # Overflow connections close on return while requests wait, which stalls a reconnect storm.
        "pool_size": 20,
        "max_overflow": 0,
        "pool_timeout": 10,
        "hide_parameters": True,
        "connect_args": POSTGRESQL_OPTIONS,
    }
    db.init_app(app)
    with app.app_context():
        sa.event.listen(db.engine, "do_connect", open_connection)
        sa.event.listen(db.engine, "begin", configure_transaction)


def create_redis(url: str) -> Redis:
    """Create a client whose callers queue for a connection when the pool is exhausted."""
    pool = BlockingConnectionPool.from_url(
        url, max_connections=REDIS_POOL_SIZE, timeout=REDIS_POOL_TIMEOUT_SECONDS, **REDIS_TIMEOUTS
    )
    return Redis(connection_pool=pool)
