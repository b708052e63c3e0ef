"""Reads the candle exports of MetaTrader 4, MetaTrader 5, Dukascopy and HistData."""

import math
import re
from collections.abc import Iterator
from datetime import UTC, datetime, time, tzinfo
from functools import lru_cache
from itertools import chain
from pathlib import Path
from typing import Literal, NamedTuple

from tickwire.core.database import get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import Row, find_columns, read_lines, read_rows
from tickwire.market.cell_parsers import (
    AMBIGUOUS_DATE_PATTERN,
    detect_day_first,
    parse_number,
    parse_timestamp,
)
from tickwire.market.trading_clock import (
    HOUR,
    Frame,
    convert_from_server_time,
    get_candle_start,
    round_down,
)

FileTimeZone = tzinfo | Literal["server"]

PRICE_FIELDS = ["open", "high", "low", "close"]
COLUMN_NAMES = {
    "date": ["date", "day"],
    "time": ["time", "datetime", "timestamp", "localtime", "timeeet"],
    "utc_time": ["gmttime", "utctime", "timegmt", "timeutc", "utc"],
    "volume": ["tickvol", "tickvolume", "volume", "vol"],
    **{field: [field, field[0]] for field in PRICE_FIELDS},
}
TIMESTAMP_FIELDS = ["date", "time", "utc_time"]
TIME_CELL_PATTERN = re.compile(r"\d\d?:\d\d")
DATED_FRAMES = (Frame.D1, Frame.W1)
MIN_NUMERIC_CELLS = 3
MIN_YEAR = 1970
MAX_YEAR = 2199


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


def is_data_row(cells: list[str]) -> bool:
    """Tolerates a damaged row, which must be reported rather than skipped as a title."""
    return sum(cell[:1].isdigit() for cell in cells) >= MIN_NUMERIC_CELLS


def find_layout(cells: list[str]) -> Layout | None:
    """Return the layout if `cells` are a header, or the first row of a file without one."""
    if is_data_row(cells):
        start = 2 if TIME_CELL_PATTERN.match(cells[1]) else 1
        end = start + len(PRICE_FIELDS)
        return Layout(list(range(start)), list(range(start, end)), end)
    columns = find_columns(cells, COLUMN_NAMES)
    timestamp_indexes = [columns[field] for field in TIMESTAMP_FIELDS if field in columns][:2]
    if not timestamp_indexes or not columns.keys() >= set(PRICE_FIELDS):
        return None
    return Layout(
        timestamp_indexes,
        [columns[field] for field in PRICE_FIELDS],
        columns.get("volume"),
        UTC if "utc_time" in columns else None,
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
    if not (0 < low <= open_price <= high < math.inf and low <= close <= high):
        raise ValueError(
            f"open {open_price}, high {high}, low {low} and close {close} are not "
            "positive prices with open and close between low and high"
        )
    return open_price, high, low, close


def parse_volume(cells: list[str], layout: Layout) -> float | None:
    index = layout.volume_index
    if index is None or index >= len(cells) or not cells[index]:
        return None
    return parse_number(cells[index])


def convert_trading_date(date: datetime, frame: Frame) -> datetime:
    if frame is Frame.W1 and date.isoweekday() not in (7, 1):
        raise ValueError(f"{date:%Y-%m-%d} is not a Sunday or a Monday; check --frame")
    return get_candle_start(convert_from_server_time(date), frame)


@lru_cache(maxsize=1)
def convert_hour_to_utc(local_hour: datetime, zone: FileTimeZone) -> datetime:
    """Cached, because zone conversion is the slowest step of a row and 60 M1 rows share it."""
    if zone == "server":
        return convert_from_server_time(local_hour)
    return local_hour.replace(tzinfo=zone).astimezone(UTC)


def convert_to_candle_start(
    local_time: datetime, zone: FileTimeZone | None, frame: Frame
) -> datetime:
    if not MIN_YEAR <= local_time.year <= MAX_YEAR:
        raise ValueError(f"year {local_time.year} is not between {MIN_YEAR} and {MAX_YEAR}")
    if frame in DATED_FRAMES and local_time.time() == time.min:
        return convert_trading_date(local_time, frame)
    if zone is None:
        raise ValueError(
            "the file states no time zone; pass --time-zone with an IANA name "
            "(America/New_York for HistData) or `server` (most MetaTrader exports)"
        )
    local_hour = round_down(local_time, HOUR)
    instant = convert_hour_to_utc(local_hour, zone) + (local_time - local_hour)
    if get_candle_start(instant, frame) != instant:
        raise ValueError(describe_misalignment(local_time, frame))
    return instant


def describe_misalignment(local_time: datetime, frame: Frame) -> str:
    cause = f"{local_time} is not the start of a candle of frame {frame} on the trading clock"
    advice = "check --frame and --time-zone"
    if frame is Frame.H4:
        advice += ", or import H1 or a smaller frame, from which H4 is built"
    return f"{cause}, whose day starts at 17:00 in New York; {advice}"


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
