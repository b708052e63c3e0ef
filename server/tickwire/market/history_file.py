"""Reads the candle exports of MetaTrader, Dukascopy, HistData, TradingView and Investing.com."""

import math
import re
from collections.abc import Iterator
from datetime import UTC, datetime, tzinfo
from itertools import chain, islice
from pathlib import Path
from typing import NamedTuple

from tickwire.core.database import get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import SEPARATORS, Row, find_columns, read_lines, read_rows, split_lines
from tickwire.market.cell_parsers import (
    AMBIGUOUS_DATE_PATTERN,
    detect_day_first,
    parse_number,
    parse_timestamp,
)
from tickwire.market.history_times import FileTimeZone, convert_to_candle_start
from tickwire.market.trading_clock import Frame

PRICE_FIELDS = ["open", "high", "low", "close"]
COLUMN_NAMES = {
    "date": ["date", "day"],
    "time": ["time", "datetime", "timestamp", "localtime", "timeeet"],
    "utc_time": ["gmttime", "utctime", "timegmt", "timeutc", "utc"],
    "volume": ["tickvol", "tickvolume", "volume", "vol"],
    **{field: [field, field[0]] for field in PRICE_FIELDS},
    "price": ["price"],
}
TIMESTAMP_FIELDS = ["date", "time", "utc_time"]
TIME_CELL_PATTERN = re.compile(r"\d\d?:\d\d")
MIN_NUMERIC_CELLS = 3
MIN_HEADER_CELLS = 5
MIN_PRICE = 1e-8
MAX_PRICE = 1e9
# Exceeded when a spreadsheet has dropped the decimal mark of one cell.
MAX_HIGH_LOW_RATIO = 100
# Investing.com's open or close can be slightly outside its low and high.
INVESTING_RANGE_TOLERANCE = 1.01


class HistoryRow(NamedTuple):
    line_number: int
    t: datetime
    o: float
    h: float
    l: float  # noqa: E741
    c: float
    volume: float | None


class Layout(NamedTuple):
    """The column indexes of a file, and the zone that its header states."""

    timestamp_indexes: list[int]
    price_indexes: list[int]
    volume_index: int | None
    stated_zone: tzinfo | None = None
    range_tolerance: float = 1


def is_data_row(cells: list[str]) -> bool:
    """Return whether `cells` are mostly numbers, so that a damaged row is not taken for a title."""
    return sum(cell[:1].isdigit() for cell in cells) >= MIN_NUMERIC_CELLS


def find_layout(cells: list[str]) -> Layout | None:
    """Return the layout if `cells` are a header, or the first row of a file without one."""
    if is_data_row(cells):
        start = 2 if TIME_CELL_PATTERN.match(cells[1]) else 1
        end = start + len(PRICE_FIELDS)
        return Layout(list(range(start)), list(range(start, end)), end)
    columns = find_columns(cells, COLUMN_NAMES)
    timestamp_indexes = [columns[field] for field in TIMESTAMP_FIELDS if field in columns][:2]
    is_investing_export = "price" in columns and "close" not in columns
    if is_investing_export:
        columns["close"] = columns["price"]
        columns.pop("volume", None)  # Abbreviated, as in 70.1K, and mostly empty.
    if not timestamp_indexes or not columns.keys() >= set(PRICE_FIELDS):
        return None
    return Layout(
        timestamp_indexes,
        [columns[field] for field in PRICE_FIELDS],
        columns.get("volume"),
        UTC if "utc_time" in columns else None,
        INVESTING_RANGE_TOLERANCE if is_investing_export else 1,
    )


def check_no_header(path: Path, first_line_number: int) -> None:
    """Refuse a header above the first row: the default column order may not be the file's."""
    for index, line in enumerate(islice(read_lines(path), first_line_number - 1)):
        rows = chain.from_iterable(split_lines([line], separator) for separator in SEPARATORS)
        if any(sum(map(bool, row.cells)) >= MIN_HEADER_CELLS for row in rows):
            raise ImportFileError(
                f"header {line.strip()[:100]!r} does not name the columns date or time, open, "
                "high, low and close; rename them",
                index + 1,
            )


def read_table(path: Path) -> tuple[Layout, Iterator[Row]]:
    rows = read_rows(
        read_lines(path),
        lambda cells: find_layout(cells) is not None,
        "a header or a row with date, time, open, high, low and close",
    )
    first_row = next(rows)
    layout = find_layout(first_row.cells)
    assert layout is not None
    if is_data_row(first_row.cells):
        check_no_header(path, first_row.line_number)
        return layout, chain([first_row], rows)
    return layout, (row for row in rows if row.cells != first_row.cells)


def detect_date_order(path: Path) -> bool | None:
    """Return whether dates such as 01/02/2019 are day first, if any row of the file shows it."""
    layout, rows = read_table(path)
    for row in rows:
        text = "".join(row.cells[layout.timestamp_indexes[0] :][:1])
        if not AMBIGUOUS_DATE_PATTERN.match(text):
            break
        if (is_day_first := detect_day_first(text)) is not None:
            return is_day_first
    return None


def parse_prices(cells: list[str], layout: Layout) -> tuple[float, float, float, float]:
    open_price, high, low, close = [parse_number(cells[index]) for index in layout.price_indexes]
    min_price, max_price = low / layout.range_tolerance, high * layout.range_tolerance
    if not (
        0 < low <= high and min_price <= open_price <= max_price and min_price <= close <= max_price
    ):
        raise ValueError(
            f"open {open_price}, high {high}, low {low} and close {close} are not "
            "positive prices with open and close between low and high"
        )
    if low < MIN_PRICE or high > MAX_PRICE or high > low * MAX_HIGH_LOW_RATIO:
        raise ValueError(
            f"low {low} and high {high} are not positive prices from {MIN_PRICE:g} to "
            f"{MAX_PRICE:g} within a factor of {MAX_HIGH_LOW_RATIO}"
        )
    return open_price, max(high, open_price, close), min(low, open_price, close), close


def parse_volume(cells: list[str], layout: Layout) -> float | None:
    index = layout.volume_index
    if index is None or index >= len(cells) or not cells[index]:
        return None
    volume = parse_number(cells[index])
    return None if math.isnan(volume) else volume


def read_history(path: Path, frame: Frame, zone: FileTimeZone | None) -> Iterator[HistoryRow]:
    """Yield the rows in file order. A zone that the file states overrides `zone`."""
    is_day_first = detect_date_order(path)
    layout, rows = read_table(path)
    min_cell_count = max(layout.timestamp_indexes + layout.price_indexes) + 1
    now = get_utc_now()
    for line_number, cells in rows:
        try:
            if len(cells) < min_cell_count:
                raise ValueError(f"{len(cells)} cells, but {min_cell_count} are needed")
            timestamp = " ".join([cells[index] for index in layout.timestamp_indexes])
            local_time, row_zone = parse_timestamp(timestamp, is_day_first)
            t = convert_to_candle_start(local_time, row_zone or layout.stated_zone or zone, frame)
            if t > now:
                raise ValueError(f"{timestamp} is in the future; check --time-zone")
            prices, volume = parse_prices(cells, layout), parse_volume(cells, layout)
        except ValueError as error:
            raise ImportFileError(str(error), line_number) from error
        yield HistoryRow(line_number, t, *prices, volume)
