"""Reads delimited text as spreadsheets and trading platforms save it, one row at a time.

The separator is the one with which a line near the top becomes the table's first row, so a
title above that row is skipped. Cells are stripped, and empty rows are skipped.
"""

import csv
import json
import re
from collections.abc import Callable, Collection, Iterable, Iterator, Mapping, Sequence
from itertools import chain, islice
from pathlib import Path
from typing import NamedTuple

from tickwire.core.errors import ImportFileError

SEPARATORS = "\t;|,"
MAX_LEADING_LINES = 20
MAX_LINE_LENGTH = 100_000

ColumnNames = Mapping[str, Sequence[str]]
"""Maps each field to the headers that may name it, in `normalize_header`'s spelling."""


class Row(NamedTuple):
    line_number: int
    cells: list[str]


class Record(NamedTuple):
    line_number: int
    values: dict[str, str]
    """The cell of each field that the header names."""


def read_lines(path: Path) -> Iterator[str]:
    """Yield the lines of a UTF-8 file, or of a UTF-16 file, which MetaTrader 5 saves."""
    with path.open("rb") as binary_file:
        encoding = json.detect_encoding(binary_file.read(4))
    with path.open(encoding=encoding, newline="") as file:
        try:
            for line_number, line in enumerate(iter(lambda: file.readline(MAX_LINE_LENGTH), ""), 1):
                if len(line) == MAX_LINE_LENGTH:
                    raise ImportFileError(f"longer than {MAX_LINE_LENGTH} characters", line_number)
                yield line
        except UnicodeError as error:
            raise ImportFileError("the file is not UTF-8 text; save it as CSV in UTF-8") from error


def normalize_header(cell: str) -> str:
    """Reduce `Pip size`, `pipSize` and `<PIP_SIZE>` to `pipsize`."""
    return re.sub(r"[\W_]", "", cell).casefold()


def split_lines(lines: Iterable[str], separator: str, skipped_count: int = 0) -> Iterator[Row]:
    reader = csv.reader(lines, delimiter=separator, skipinitialspace=True)
    try:
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            if any(cells):
                yield Row(skipped_count + reader.line_num, cells)
    except csv.Error as error:
        raise ImportFileError(str(error), skipped_count + reader.line_num) from error


def read_rows(
    lines: Iterable[str], is_first_row: Callable[[list[str]], bool], expected_first_row: str
) -> Iterator[Row]:
    """Yield the rows from the first for which `is_first_row` holds, or raise if none does."""
    lines = iter(lines)
    leading_lines = list(islice(lines, MAX_LEADING_LINES))
    for index, line in enumerate(leading_lines):
        # The comma is tried last, because it may be a decimal mark.
        for separator in SEPARATORS:
            if any(is_first_row(row.cells) for row in split_lines([line], separator, index)):
                return split_lines(chain(leading_lines[index:], lines), separator, index)
    raise ImportFileError(
        f"expected {expected_first_row} in the first {MAX_LEADING_LINES} lines", 1
    )


def find_columns(header: Sequence[str], column_names: ColumnNames) -> dict[str, int]:
    """Map each field that `header` names to its index. A field's earlier names take priority."""
    headers = [normalize_header(cell) for cell in header]
    columns: dict[str, int] = {}
    for field, names in column_names.items():
        for name in names:
            if name in headers:
                columns.setdefault(field, headers.index(name))
    return columns


def check_header(header: Row, columns: Mapping[str, int]) -> None:
    headers = [normalize_header(cell) for cell in header.cells]
    for index in columns.values():
        if headers.count(headers[index]) > 1:
            raise ImportFileError(f"column {header.cells[index]!r} repeats", header.line_number)


def read_records(
    lines: Iterable[str], column_names: ColumnNames, required_fields: Collection[str]
) -> Iterator[Record]:
    """Yield the rows below a header that names all `required_fields`. A missing cell is ""."""
    rows = read_rows(
        lines,
        lambda cells: find_columns(cells, column_names).keys() >= set(required_fields),
        f"a header with the columns {', '.join(required_fields)}",
    )
    header = next(rows)
    columns = find_columns(header.cells, column_names)
    check_header(header, columns)
    column_count = len(header.cells)
    for line_number, cells in rows:
        if any(cells[column_count:]):
            cause = f"{len(cells)} cells, but the header has {column_count} columns"
            raise ImportFileError(cause, line_number)
        if cells != header.cells:
            cells += [""] * (column_count - len(cells))
            yield Record(line_number, {field: cells[index] for field, index in columns.items()})
