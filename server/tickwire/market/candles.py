"""Bulk reads and writes of stored candles."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple, cast

import psycopg
import sqlalchemy as sa
from psycopg.adapt import Loader
from psycopg.pq import Format

from tickwire.core.database import db
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame


class CandleRow(NamedTuple):
    symbol: str
    frame: Frame
    t: datetime
    o: float
    h: float
    l: float  # noqa: E741
    c: float


CandleValues = tuple[datetime, float, float, float, float]

INSERT_CANDLES = """
    INSERT INTO candles AS stored (symbol, frame, t, o, h, l, c)
    SELECT * FROM unnest(
        CAST(:symbol AS text[]), CAST(:frame AS text[]), CAST(:t AS timestamptz[]),
        CAST(:o AS float8[]), CAST(:h AS float8[]), CAST(:l AS float8[]), CAST(:c AS float8[])
    )
    ON CONFLICT (symbol, frame, t)
"""
INSERT_MISSING_CANDLES = sa.text(INSERT_CANDLES + "DO NOTHING")
MERGE_CANDLES = sa.text(
    INSERT_CANDLES + "DO UPDATE "
    "SET h = greatest(stored.h, excluded.h), l = least(stored.l, excluded.l), c = excluded.c"
)

SELECT_LATEST_CANDLES = sa.text("""
    SELECT symbols.symbol, frame, t, o, greatest(h, high), least(l, low), coalesce(bid, c)
    FROM unnest(CAST(:symbols AS text[])) AS symbols (symbol)
    CROSS JOIN unnest(CAST(:frames AS text[]), CAST(:durations AS interval[]))
        AS frames (frame, duration)
    CROSS JOIN LATERAL (
        SELECT t, o, h, l, c FROM candles
        WHERE symbol = symbols.symbol AND frame = frames.frame
        ORDER BY t DESC LIMIT :count
    ) AS latest
    LEFT JOIN last_quotes ON last_quotes.symbol = symbols.symbol
        AND high IS NOT NULL AND ts >= t AND ts < t + duration
    ORDER BY t
""")

SELECT_CANDLE_VALUES = """
    SELECT t, o, h, l, c FROM candles
    WHERE symbol = %(symbol)s AND frame = %(frame)s
        AND t < coalesce(CAST(%(before)s AS timestamptz), 'infinity')
        AND (SELECT active FROM instruments WHERE symbol = %(symbol)s)
    ORDER BY t DESC LIMIT %(count)s
"""
# A binary timestamptz is a timestamp in UTC, so neither side needs to convert its zone.
NAIVE_UTC_LOADER = cast(
    type[Loader],
    psycopg.adapters.get_loader(psycopg.adapters.types["timestamp"].oid, Format.BINARY),
)


def execute_by_column(
    statement: sa.TextClause, names: Sequence[str], rows: Sequence[Sequence[object]]
) -> None:
    """Execute `statement` once, with each column of `rows` as an array parameter of `names`."""
    if rows:
        columns = map(list, zip(*rows, strict=True))
        db.session.execute(statement, dict(zip(names, columns, strict=True)))


def merge_candles(candles: Sequence[CandleRow]) -> None:
    """Insert or extend `candles`, which must not repeat a symbol, frame and `t`.

    A stored candle keeps its open, widens its range and takes the new close.
    """
    execute_by_column(MERGE_CANDLES, CandleRow._fields, candles)


def insert_missing_candles(candles: Sequence[CandleRow]) -> None:
    execute_by_column(INSERT_MISSING_CANDLES, CandleRow._fields, candles)


def list_latest_candles(
    symbols: Sequence[str], frames: Sequence[Frame] = tuple(Frame), count: int = 1
) -> list[CandleRow]:
    """Return the newest `count` candles of each symbol and frame, oldest first, in one query.

    Unlike the table, they include the open minute, which `last_quotes` holds.
    """
    parameters = {
        "symbols": list(symbols),
        "frames": list(frames),
        "durations": [FRAME_DURATIONS[frame] for frame in frames],
        "count": count,
    }
    rows = db.session.execute(SELECT_LATEST_CANDLES, parameters)
    return [CandleRow(symbol, Frame(frame), *values) for symbol, frame, *values in rows]


def fetch_candle_values(
    symbol: str, frame: Frame, before: datetime | None, count: int
) -> list[CandleValues]:
    """Return `t` in naive UTC, `o`, `h`, `l` and `c` of an active symbol's candles, newest first.

    This is the most frequent query, so it uses the driver's binary cursor, in autocommit mode.
    Through SQLAlchemy Core, with rows or with JSON built by PostgreSQL, a request takes at least
    30% more CPU.
    """
    parameters = {"symbol": symbol, "frame": frame.value, "before": before, "count": count}
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        try:
            with get_driver_connection(connection).cursor(binary=True) as cursor:
                cursor.adapters.register_loader("timestamptz", NAIVE_UTC_LOADER)
                return cursor.execute(SELECT_CANDLE_VALUES, parameters).fetchall()
        except psycopg.OperationalError:
            # As SQLAlchemy does when one of its own statements loses the connection.
            connection.invalidate()
            raise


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
    """Insert `candles`, none of which may be stored yet."""
    types = ["text", "text", "timestamptz", "float8", "float8", "float8", "float8"]
    copy_rows("candles (symbol, frame, t, o, h, l, c)", types, candles)
