"""Receives the ids of created, edited and deleted alerts on a symbol from PostgreSQL.

A trigger on `alerts` sends them with NOTIFY when the change commits, so cascading deletes are
reported too and nothing depends on Redis.
"""

import uuid

import psycopg

from tickwire.core.database import db

CHANNEL = "price_alert_changes"


class ChangeListener:
    """Holds one connection outside the pool. Changes are lost once a method has raised."""

    def __init__(self) -> None:
        pooled_connection = db.engine.raw_connection()
        assert isinstance(pooled_connection.driver_connection, psycopg.Connection)
        self._connection = pooled_connection.driver_connection
        pooled_connection.detach()
        self._connection.autocommit = True
        self._connection.execute(f"LISTEN {CHANNEL}")

    def read_changed_ids(self) -> set[uuid.UUID]:
        # The round trip detects a broken connection, which would otherwise look idle.
        self._connection.execute("SELECT 1")
        return {uuid.UUID(change.payload) for change in self._connection.notifies(timeout=0)}

    def close(self) -> None:
        self._connection.close()
