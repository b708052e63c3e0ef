"""Turns the bytes of a JSON, XML or CSV calendar into rows of text, keyed by field."""

import io
import json
import re
from typing import Any, NamedTuple, NoReturn
from xml.etree import ElementTree

import orjson

from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import check_header, find_columns, read_rows
from tickwire.gateways.source_client import MAX_BYTES

COLUMN_NAMES = {
    "id": ["id", "calendarid"],
    "date": ["date", "dateutc", "datetime", "datetimeutc", "start", "timestamp", "time"],
    "time": ["time", "timeutc", "timegmt"],
    "country": ["country", "countrycode", "zone", "currency", "currencycode", "cur"],
    "currency": ["currency", "currencycode", "cur"],
    "title": ["title", "event", "eventname", "name"],
    "category": ["category"],
    # MetaTrader has both, and its "impact" is the direction of the surprise.
    "impact": ["importance", "impact", "volatility", "imp"],
    "actual": ["actual"],
    "forecast": ["forecast", "consensus", "estimate"],
    "previous": ["previous", "prior", "prev"],
    "unit": ["unit"],
    "multiplier": ["potency", "multiplier"],
    "all_day": ["allday", "isallday", "datespan"],
    "cancelled": ["cancelled", "canceled"],
}
REQUIRED_FIELDS = ["date", "country", "title", "impact"]
EMPTY_VALUES = dict.fromkeys(COLUMN_NAMES, "")
LIST_KEYS = ["items", "events", "data", "economicCalendar"]
MONTH_FIRST_DATE = re.compile(r"^([0-9]{2})-([0-9]{2})-([0-9]{4})")
NOT_A_CALENDAR = "the file is an HTML page or other markup, not a calendar of <event> elements"


class CalendarRow(NamedTuple):
    location: str
    """Such as "line 7" in a CSV file and "event 7" in a JSON or XML file."""
    values: dict[str, str] = EMPTY_VALUES
    error: str | None = None
    """Why the row has no values."""


class DoctypeRejectingBuilder(ElementTree.TreeBuilder):
    """Refuses a document type declaration, and with it all entity definitions."""

    def doctype(self, name: str, public_id: str | None, system_id: str | None) -> NoReturn:
        raise ImportFileError(NOT_A_CALENDAR)


def read_item(number: int, item: Any) -> CalendarRow:
    location = f"event {number}"
    if not isinstance(item, dict):
        return CalendarRow(location, error="expected an object")
    columns = find_columns(list(item), COLUMN_NAMES)
    if missing_fields := [field for field in REQUIRED_FIELDS if field not in columns]:
        return CalendarRow(location, error=f"missing {', '.join(missing_fields)}")
    cells = list(item.values())
    values = dict(EMPTY_VALUES)
    for field, index in columns.items():
        if isinstance(cells[index], dict | list):
            return CalendarRow(location, error=f"{field} must be text or a number")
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
    return [read_item(number, item) for number, item in enumerate(document, 1)]


def read_xml_rows(content: bytes) -> list[CalendarRow]:
    parser = ElementTree.XMLParser(target=DoctypeRejectingBuilder())
    try:
        root = ElementTree.fromstring(content.lstrip(), parser)
    except (ElementTree.ParseError, LookupError, ValueError) as error:
        raise ImportFileError(f"the file is HTML, or truncated or invalid XML ({error})") from error
    items = [
        {child.tag.rpartition("}")[2]: (child.text or "").strip() for child in event}
        for event in root.iterfind(".//{*}event")
        if len(event)
    ]
    if not items:
        raise ImportFileError(NOT_A_CALENDAR)
    if root.tag == "weeklyevents":
        # Forex Factory's dates are month-first, also in a week in which no date shows it.
        for item in items:
            item["date"] = MONTH_FIRST_DATE.sub(r"\3-\1-\2", item.get("date", ""))
    return [read_item(number, item) for number, item in enumerate(items, 1)]


def read_csv_rows(text: str) -> list[CalendarRow]:
    header, *rows = read_rows(
        io.StringIO(text, newline=""),
        lambda cells: find_columns(cells, COLUMN_NAMES).keys() >= set(REQUIRED_FIELDS),
        f"a header with the columns {', '.join(REQUIRED_FIELDS)}",
    )
    columns = find_columns(header.cells, COLUMN_NAMES)
    check_header(header, columns)
    column_count = len(header.cells)
    # CSV has no end marker; a last row with neither all cells nor a line break was cut off.
    if rows and len(rows[-1].cells) < column_count and not text.endswith(("\n", "\r")):
        cause = f"the last row has {len(rows[-1].cells)} of {column_count} cells"
        raise ImportFileError(f"the file is truncated: {cause}", rows[-1].line_number)
    calendar_rows = []
    for line_number, cells in rows:
        location = f"line {line_number}"
        if any(cells[column_count:]):
            cause = f"{len(cells)} cells, but the header has {column_count} columns"
            calendar_rows.append(CalendarRow(location, error=cause))
        elif cells != header.cells:
            values = {field: cells[index] for field, index in columns.items() if index < len(cells)}
            calendar_rows.append(CalendarRow(location, EMPTY_VALUES | values))
    return calendar_rows


def read_calendar_rows(content: bytes) -> list[CalendarRow]:
    if len(content) > MAX_BYTES:
        raise ImportFileError(f"the file is larger than the limit of {MAX_BYTES} bytes")
    encoding = json.detect_encoding(content)
    first_character = content.decode(encoding, "replace").lstrip()[:1]
    if not first_character:
        raise ImportFileError("the file is empty")
    if first_character == "<":
        return read_xml_rows(content)
    try:
        text = content.decode(encoding)
    except UnicodeError as error:
        raise ImportFileError("the file is not UTF-8 text; save it in UTF-8") from error
    return read_json_rows(text) if first_character in "[{" else read_csv_rows(text)
