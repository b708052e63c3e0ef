"""Imports a history file in bounded memory, inside one `atomic` block.

The whole file is first validated into a temporary table, which also sorts it.
It is then merged with the stored candles a few trading weeks at a time.
"""

from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.core.errors import ImportFileError
from tickwire.market.aggregation import list_frames_from, merge_unfinished_candle, rebuild_frames
from tickwire.market.candles import CandleRow, copy_rows, insert_candles
from tickwire.market.history_checks import (
    check_stored_prices,
    check_week_boundaries,
    check_weekend_candles,
)
from tickwire.market.history_file import HistoryRow
from tickwire.market.history_times import DATED_FRAMES
from tickwire.market.models import Candle, Instrument
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start, is_trading_week

MAX_ROWS_PER_BATCH = 7 * 24 * 60
MIN_ROWS_TO_CHECK_FRAME = 50
# The frames whose candles depend on where the file's days start.
DAY_ALIGNED_FRAMES = (Frame.H4, Frame.D1)

CREATE_STAGING_TABLE = sa.text("""
    CREATE TEMPORARY TABLE staged_candles (
        line_number int8, t timestamptz, o float8, h float8, l float8, c float8, volume float8
    ) ON COMMIT DROP
""")
STAGING_TYPES = ["int8", "timestamptz", *["float8"] * 5]
INDEX_STAGING_TABLE = sa.text("CREATE INDEX ON staged_candles (t)")
SUMMARIZE_STAGED_ROWS = sa.text("""
    SELECT count(*) AS row_count, min(t) AS first_time, max(t) AS last_time,
        min(nullif(gap, '0')) AS min_gap, coalesce(bool_or(volume > 0), false) AS has_volume
    FROM (SELECT t, volume, t - lag(t) OVER (ORDER BY t) AS gap FROM staged_candles) AS staged
""")
SELECT_STAGED_ROWS = sa.text("""
    SELECT * FROM staged_candles WHERE t >= :start AND t < :end ORDER BY t, line_number
""")
SELECT_NEXT_STAGED_TIME = sa.text("SELECT min(t) FROM staged_candles WHERE t >= :start")
DELETE_CANDLES = sa.text("""
    DELETE FROM candles
    WHERE symbol = :symbol AND frame = :frame AND t = ANY(CAST(:times AS timestamptz[]))
""")


@dataclass
class ImportCounts:
    row_count: int
    filler_count: int = 0
    weekend_count: int = 0
    added: Counter[Frame] = field(default_factory=Counter)
    changed: Counter[Frame] = field(default_factory=Counter)


class CandleImport:
    def __init__(
        self, instrument: Instrument, frame: Frame, rows: Iterable[HistoryRow], *, replace: bool
    ) -> None:
        """Stage and check `rows`; no candle is written yet."""
        self._symbol = instrument.symbol
        self._replace = replace
        self._frame = frame
        db.session.execute(CREATE_STAGING_TABLE)
        copy_rows("staged_candles", STAGING_TYPES, rows)
        db.session.execute(INDEX_STAGING_TABLE)
        self._summary = db.session.execute(SUMMARIZE_STAGED_ROWS).one()
        self.counts = ImportCounts(self._summary.row_count)
        self._check_summary()
        if frame not in DATED_FRAMES:
            check_week_boundaries(instrument, frame)
        if frame in DAY_ALIGNED_FRAMES:
            check_weekend_candles(frame)

    def store_candles(self, report_progress: Callable[[int], object]) -> None:
        """Write the candles, passing the row count of each batch to `report_progress`."""
        # Imports of one symbol run one after the other.
        db.session.get(Instrument, self._symbol, with_for_update={"key_share": True})
        if not self._replace:
            check_stored_prices(self._symbol, self._frame)
        for start, end in self._iterate_batch_ranges():
            rows = db.session.execute(SELECT_STAGED_ROWS, {"start": start, "end": end}).all()
            imported = self._build_series(map(HistoryRow._make, rows))
            self._merge_batch(imported, self._load_stored_candles(start, end))
            report_progress(len(rows))

    def _check_summary(self) -> None:
        if not self._summary.row_count:
            raise ImportFileError("the file has no candles")
        min_gap = self._summary.min_gap
        has_enough_rows = min_gap and self._summary.row_count >= MIN_ROWS_TO_CHECK_FRAME
        if has_enough_rows and min_gap >= 2 * FRAME_DURATIONS[self._frame]:
            raise ImportFileError(
                f"the rows are at least {min_gap} apart, so they are not {self._frame} candles; "
                "check --frame"
            )

    def _iterate_batch_ranges(self) -> Iterator[tuple[datetime, datetime]]:
        """Yield ranges of whole trading weeks, so that no candle spans two batches."""
        # The extra day absorbs a change to or from summer time.
        length = MAX_ROWS_PER_BATCH * FRAME_DURATIONS[self._frame] + timedelta(days=1)
        first_time = self._summary.first_time
        while first_time:
            start = get_candle_start(first_time, Frame.W1)
            end = get_candle_start(start + length, Frame.W1)
            yield start, end
            first_time = db.session.scalar(SELECT_NEXT_STAGED_TIME, {"start": end})

    def _is_filler(self, row: HistoryRow) -> bool:
        """Return whether `row` fills a period without ticks. HistData's volume is always 0."""
        is_flat_without_volume = row.volume == 0 and row.h == row.l
        return is_flat_without_volume and (self._summary.has_volume or not is_trading_week(row.t))

    def _build_series(self, rows: Iterable[HistoryRow]) -> dict[datetime, CandleRow]:
        series: dict[datetime, CandleRow] = {}
        for row in rows:
            if self._is_filler(row):
                self.counts.filler_count += 1
                continue
            if self._frame in DAY_ALIGNED_FRAMES and not is_trading_week(row.t):
                self.counts.weekend_count += 1
                continue
            candle = CandleRow(self._symbol, self._frame, row.t, row.o, row.h, row.l, row.c)
            if series.setdefault(row.t, candle) != candle:
                cause = f"an earlier row has other prices for {row.t:%Y-%m-%d %H:%M} UTC"
                raise ImportFileError(cause, row.line_number)
        return series

    def _load_stored_candles(
        self, start: datetime, end: datetime
    ) -> dict[Frame, dict[datetime, CandleRow]]:
        stored: dict[Frame, dict[datetime, CandleRow]] = {
            frame: {} for frame in list_frames_from(self._frame)
        }
        statement = sa.select(Candle.__table__).where(
            Candle.symbol == self._symbol,
            Candle.frame.in_(stored),
            Candle.t >= start,
            Candle.t < end,
        )
        for candle in map(CandleRow._make, db.session.execute(statement)):
            stored[candle.frame][candle.t] = candle
        return stored

    def _merge_batch(
        self, imported: dict[datetime, CandleRow], stored: dict[Frame, dict[datetime, CandleRow]]
    ) -> None:
        last_time = self._summary.last_time
        if not self._replace and last_time in imported and last_time in stored[self._frame]:
            imported[last_time] = merge_unfinished_candle(
                stored[self._frame][last_time], imported[last_time]
            )
        candles = list(rebuild_frames(stored, imported, self._frame, replace=self._replace))
        for frame, stored_series in stored.items():
            times = [candle.t for candle in candles if candle.frame is frame]
            changed_times = [t for t in times if t in stored_series]
            self.counts.added[frame] += len(times) - len(changed_times)
            self.counts.changed[frame] += len(changed_times)
            if changed_times:
                # COPY is several times faster than an upsert, but cannot overwrite.
                parameters = {"symbol": self._symbol, "frame": frame, "times": changed_times}
                db.session.execute(DELETE_CANDLES, parameters)
        insert_candles(candles)
