"""Bulk reads and writes of stored candles."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple, cast

import psycopg
import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.market.trading_clock import Frame


class CandleRow(NamedTuple):
    symbol: str
    frame: Frame
    t: datetime
    o: float
    h: float
    l: float  # noqa: E741
    c: float


MERGE_CANDLES = sa.text("""
    INSERT INTO candles AS stored (symbol, frame, t, o, h, l, c)
    SELECT * FROM unnest(
        CAST(:symbol AS text[]), CAST(:frame AS text[]), CAST(:t AS timestamptz[]),
        CAST(:o AS float8[]), CAST(:h AS float8[]), CAST(:l AS float8[]), CAST(:c AS float8[])
    )
    ON CONFLICT (symbol, frame, t) DO UPDATE
    SET h = greatest(stored.h, excluded.h), l = least(stored.l, excluded.l), c = excluded.c
""")

SELECT_LATEST_CANDLES = sa.text("""
    SELECT latest.*
    FROM unnest(CAST(:symbols AS text[])) AS symbols (symbol),
        unnest(CAST(:frames AS text[])) AS frames (frame),
        LATERAL (
            SELECT symbol, frame, t, o, h, l, c FROM candles
            WHERE symbol = symbols.symbol AND frame = frames.frame
            ORDER BY t DESC LIMIT :count
        ) AS latest
    ORDER BY latest.t
""")

SELECT_CANDLE_VALUES = """
    SELECT t AT TIME ZONE 'UTC', o, h, l, c FROM candles
    WHERE symbol = %(symbol)s AND frame = %(frame)s
        AND t < coalesce(CAST(%(before)s AS timestamptz), 'infinity')
        AND (SELECT active FROM instruments WHERE symbol = %(symbol)s)
    ORDER BY t DESC LIMIT %(count)s
"""


def merge_candles(candles: Sequence[CandleRow]) -> None:
    """Insert or extend `candles` in one statement, without committing.

    A stored candle keeps its open, widens its range and takes the new close.
    `candles` must not repeat a symbol, frame and `t`.
    """
    if candles:
        columns = map(list, zip(*candles, strict=True))
        db.session.execute(MERGE_CANDLES, dict(zip(CandleRow._fields, columns, strict=True)))


def list_latest_candles(
    symbols: Sequence[str], frames: Sequence[Frame] = tuple(Frame), count: int = 1
) -> list[CandleRow]:
    """Return the newest `count` candles of each symbol and frame, oldest first, in one query."""
    parameters = {"symbols": list(symbols), "frames": list(frames), "count": count}
    rows = db.session.execute(SELECT_LATEST_CANDLES, parameters)
    return [CandleRow(symbol, Frame(frame), *values) for symbol, frame, *values in rows]


def fetch_candle_values(
    symbol: str, frame: Frame, before: datetime | None, count: int
) -> list[tuple[datetime, float, float, float, float]]:
    """Return `t` in naive UTC, `o`, `h`, `l` and `c` of an active symbol's candles, newest first.

    This is the hottest query, so it bypasses the session. Binary results skip formatting and
    parsing each number. Autocommit skips BEGIN and ROLLBACK, and psycopg discards its prepared
    statements at each ROLLBACK.
    """
    parameters = {"symbol": symbol, "frame": frame.value, "before": before, "count": count}
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        try:
            with get_driver_connection(connection).cursor(binary=True) as cursor:
                return cursor.execute(SELECT_CANDLE_VALUES, parameters).fetchall()
        except psycopg.OperationalError as error:
            # As SQLAlchemy does when one of its own statements loses the connection.
            connection.invalidate()
            raise sa.exc.OperationalError(SELECT_CANDLE_VALUES, None, error) from error


def get_driver_connection(connection: sa.Connection) -> psycopg.Connection:
    return cast(psycopg.Connection, connection.connection.driver_connection)


def copy_rows(target: str, types: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    """Stream `rows` into `target`, a table and its columns, in the session's transaction."""
    connection = get_driver_connection(db.session.connection())
    with connection.cursor() as cursor, cursor.copy(f"COPY {target} FROM STDIN BINARY") as copy:
        copy.set_types(types)
        for row in rows:
            copy.write_row(row)


def insert_candles(candles: Iterable[CandleRow]) -> None:
    """Insert `candles`, none of which may be stored yet, without committing."""
    types = ["text", "text", "timestamptz", "float8", "float8", "float8", "float8"]
    copy_rows("candles (symbol, frame, t, o, h, l, c)", types, candles)
