"""Turns the bytes of a JSON or CSV calendar into rows of text, keyed by field."""

import io
import json
from typing import Any, NamedTuple

import orjson

from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import find_columns, read_records, read_rows
from tickwire.gateways.source_client import MAX_BYTES

COLUMN_NAMES = {
    "id": ["id", "calendarid"],
    "date": ["date", "datetime", "timestamp", "time"],
    "time": ["time"],
    "country": ["country", "countrycode", "currency"],
    "currency": ["currency"],
    "title": ["title", "event", "eventname", "name"],
    "category": ["category"],
    "impact": ["impact", "importance", "volatility"],
    "actual": ["actual"],
    "forecast": ["forecast", "consensus"],
    "previous": ["previous", "prior"],
    "all_day": ["allday", "datespan"],
    "cancelled": ["cancelled", "canceled"],
}
REQUIRED_FIELDS = ["date", "country", "title", "impact"]
EMPTY_VALUES = dict.fromkeys(COLUMN_NAMES, "")
LIST_KEYS = ["items", "events", "data"]


class CalendarRow(NamedTuple):
    location: str
    """Such as "line 7" in a CSV file and "event 7" in a JSON file."""
    values: dict[str, str]


def read_json_row(location: str, item: Any) -> CalendarRow:
    if not isinstance(item, dict):
        raise ImportFileError(f"{location}: expected an object")
    columns = find_columns(list(item), COLUMN_NAMES)
    if missing_fields := [field for field in REQUIRED_FIELDS if field not in columns]:
        raise ImportFileError(f"{location}: missing {', '.join(missing_fields)}")
    cells = list(item.values())
    values = dict(EMPTY_VALUES)
    for field, index in columns.items():
        if isinstance(cells[index], dict | list):
            raise ImportFileError(f"{location}: {field} must be text or a number")
        values[field] = "" if cells[index] is None else str(cells[index])
    return CalendarRow(location, values)


def read_json_rows(text: str) -> list[CalendarRow]:
    try:
        document = orjson.loads(text)
    except orjson.JSONDecodeError as error:
        cause = f"the JSON is truncated or invalid at column {error.colno} ({error.msg})"
        raise ImportFileError(cause, error.lineno) from error
    if isinstance(document, dict):
        document = next((document[key] for key in LIST_KEYS if key in document), None)
    if not isinstance(document, list):
        raise ImportFileError(f"expected a list of events, alone or under {', '.join(LIST_KEYS)}")
    return [read_json_row(f"event {number}", item) for number, item in enumerate(document, 1)]


def check_last_row(lines: list[str]) -> None:
    """CSV has no end marker; a last row with neither all cells nor a line break was cut off."""
    if lines[-1].endswith(("\n", "\r")):
        return
    rows = list(
        read_rows(lines, lambda cells: "impact" in find_columns(cells, COLUMN_NAMES), "a header")
    )
    cell_count, column_count = len(rows[-1].cells), len(rows[0].cells)
    if cell_count < column_count:
        cause = f"the file is truncated: the last row has {cell_count} of {column_count} cells"
        raise ImportFileError(cause, rows[-1].line_number)


def read_csv_rows(text: str) -> list[CalendarRow]:
    lines = io.StringIO(text, newline="").readlines()
    records = list(read_records(lines, COLUMN_NAMES, REQUIRED_FIELDS))
    check_last_row(lines)
    return [CalendarRow(f"line {number}", EMPTY_VALUES | values) for number, values in records]


def read_calendar_rows(content: bytes) -> list[CalendarRow]:
    if len(content) > MAX_BYTES:
        raise ImportFileError(f"the file is larger than the limit of {MAX_BYTES} bytes")
    try:
        text = content.decode(json.detect_encoding(content))
    except UnicodeError as error:
        raise ImportFileError("the file is not UTF-8 text; save it in UTF-8") from error
    first_character = text.lstrip()[:1]
    if not first_character:
        raise ImportFileError("the file is empty")
    if first_character == "<":
        raise ImportFileError("the file is an HTML or XML page, not a JSON or CSV calendar")
    return read_json_rows(text) if first_character in "[{" else read_csv_rows(text)
