"""The state of a stand-in: JSON records in a SQLite file, which survives restarts."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import TypeVar

from tickwire.gateways.json_client import Payload

Record = TypeVar("Record", bound=Payload)


class Records:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def find_record(self, record_type: type[Record], key: object) -> Record | None:
        row = self._connection.execute(
            "SELECT value FROM records WHERE type = ? AND key = ?", (record_type.__name__, str(key))
        ).fetchone()
        return record_type.model_validate_json(row[0]) if row else None

    def count_records(self, record_type: type[Payload]) -> int:
        query = "SELECT count(*) FROM records WHERE type = ?"
        return int(self._connection.execute(query, (record_type.__name__,)).fetchone()[0])

    def save_record(self, key: object, record: Payload) -> None:
        self._connection.execute(
            "REPLACE INTO records VALUES (?, ?, ?)",
            (type(record).__name__, str(key), record.model_dump_json()),
        )


@contextmanager
def open_records(path: Path) -> Iterator[Records]:
    """Yield the records in an exclusive transaction, committed unless the block raises."""
    with closing(sqlite3.connect(path, timeout=30)) as connection, connection:
        connection.execute("PRAGMA synchronous = OFF")
        connection.execute("BEGIN IMMEDIATE")
        connection.execute(
            "CREATE TABLE IF NOT EXISTS records (type, key, value, PRIMARY KEY (type, key))"
        )
        yield Records(connection)
