"""Whatever an importer is given, it stores a result or raises ImportFileError."""

from contextlib import suppress

import orjson
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.economic_calendar.support import build_item as build_event
from tests.news.feeds import build_feed, build_item
from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import read_lines
from tickwire.economic_calendar.importing import import_calendar
from tickwire.economic_calendar.reading import COLUMN_NAMES
from tickwire.market.catalogue_import import import_catalogue
from tickwire.market.history_file import read_history
from tickwire.market.trading_clock import Frame
from tickwire.news.importer import import_feed
from tickwire.news.settings import NewsSource

EXAMPLE_COUNT = 100
CATALOGUE = ["symbol,group,pipSize,contractSize,digits", "EUR/USD,major,0.0001,100000,5"]
CALENDAR = ["date,country,title,impact,actual", "2030-03-06T13:30:00Z,US,Payrolls,High,200K"]
HISTORY = ["time,open,high,low,close,volume", "2024-03-05T10:00:00Z,1.1,1.2,1.0,1.15,7"]
FEED_ELEMENTS = ["title", "description", "link", "guid", "pubDate", "category"]

BOUNDARY_VALUES = [
    *["", "\x00", "NaN", "sNaN", "inf", "-1", "1e999999999", "9" * 40, "x" * 5000, "\u0663"],
    *["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2030-02-30", "24:00"],
    *["Fri, 31 Dec 9999 23:59:59 -1200", "http://[", "&#0;", "&#xD800;", "<p", '"'],
]
values = st.sampled_from(BOUNDARY_VALUES) | st.text(max_size=12)
json_values = values | st.none() | st.booleans() | st.floats() | st.integers(-(2**63), 2**63)


@st.composite
def generate_table(draw, lines):
    """A valid table with at most one cell replaced."""
    header, row = lines
    cells = row.split(",")
    index = draw(st.integers(0, len(cells) - 1))
    cells[index] = draw(values | st.just(cells[index]))
    return f"{header}\n{','.join(cells)}\n".encode()


@st.composite
def generate_damage(draw, contents):
    """One of `contents` with a few bytes replaced."""
    content = draw(contents)
    index = draw(st.integers(0, len(content)))
    return (
        content[:index] + draw(st.binary(max_size=4)) + content[index + draw(st.integers(0, 8)) :]
    )


feeds = st.dictionaries(st.sampled_from(FEED_ELEMENTS), values, max_size=2).map(
    lambda elements: build_feed(build_item(**{"title": "Euro rises"} | elements))
)
json_calendars = st.dictionaries(st.sampled_from(list(COLUMN_NAMES)), json_values, max_size=2).map(
    lambda fields: orjson.dumps([build_event(**fields)])
)

IMPORTERS = {
    "candles": (generate_table(HISTORY), lambda path: list(read_history(path, Frame.M1, None))),
    "instruments": (generate_table(CATALOGUE), lambda path: import_catalogue(read_lines(path))),
    "news": (feeds, lambda path: import_feed(path.read_bytes(), NewsSource(source="Wire"))),
    "csv_calendar": (generate_table(CALENDAR), lambda path: import_calendar(path.read_bytes())),
    "json_calendar": (json_calendars, lambda path: import_calendar(path.read_bytes())),
}


@pytest.mark.parametrize("importer_name", IMPORTERS)
def test_any_file_gives_a_result_or_an_import_error(app, tmp_path, importer_name):
    contents, import_file = IMPORTERS[importer_name]
    path = tmp_path / "input"
    results = []

    @settings(max_examples=EXAMPLE_COUNT)
    @given(contents | generate_damage(contents) | st.binary(max_size=60))
    def check_content(content):
        path.write_bytes(content)
        with suppress(ImportFileError):
            results.append(import_file(path))

    check_content()

    assert results, "No generated file was valid, so only the refusals were exercised."
