from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.market.support import list_candles
from tickwire.core.errors import ImportFileError
from tickwire.market.commands import parse_file_time_zone
from tickwire.market.history_file import read_history
from tickwire.market.trading_clock import Frame

PRICES = "1.2,1.4,1.1,1.3"
DUKASCOPY_HEADER = "Gmt time,Open,High,Low,Close,Volume\n"
VALID_ROW = f"2025.03.13,14:00,{PRICES},7\n"


@pytest.fixture
def read_text(tmp_path):
    def read(text, frame, time_zone):
        path = tmp_path / "history.csv"
        path.write_text(text, encoding="utf-8")
        return list(read_history(path, frame, time_zone and parse_file_time_zone(time_zone)))

    return read


@pytest.mark.parametrize(
    ("text", "time_zone"),
    [
        (f"2025.03.13,15:00,{PRICES},7\r\n", "server"),
        (f"2025.03.13 15:00,{PRICES},7,0\n", "SERVER"),
        (
            "<DATE>\t<TIME>\t<OPEN>\t<HIGH>\t<LOW>\t<CLOSE>\t<TICKVOL>\t<VOL>\t<SPREAD>\n"
            "2025.03.13\t15:00:00\t1.2\t1.4\t1.1\t1.3\t7\t0\t1\n",
            "server",
        ),
        (f"{DUKASCOPY_HEADER}13.03.2025 12:00:00.000,{PRICES},7.5\n", None),
        (f"{DUKASCOPY_HEADER}13.03.2025 12:00:00.000,{PRICES},7.5\n", "Asia/Tokyo"),
        (f"Local time,Open,High,Low,Close\n13.03.2025 14:00:00.000 GMT+0200,{PRICES}\n", None),
        ("20250313 080000;1.2;1.4;1.1;1.3;0\n", "America/New_York"),
        ("EURUSD history\n\n13.03.2025;12:00;1,2;1,4;1,1;1,3;1 200\n;;;;;;\n", "UTC"),
        (f"3/13/2025 12:00 PM,{PRICES}\n", "UTC"),
        (f"13/03/2025,12:00,{PRICES}\n", "UTC"),
        (f"13-Mar-2025 12:00,{PRICES}\n", "UTC"),
        ("close,low,high,open,timestamp\n1.3,1.1,1.4,1.2,2025-03-13T12:00:00Z\n", None),
    ],
)
def test_export_formats_give_the_same_candle(read_text, text, time_zone):
    (row,) = read_text(text, Frame.M1, time_zone)

    assert row[1:6] == (datetime(2025, 3, 13, 12, tzinfo=UTC), 1.2, 1.4, 1.1, 1.3)


def test_utf16_daily_export_is_dated_by_trading_day(import_text):
    import_text(f"2025.03.13,{PRICES},7,0\r\n", "D1", encoding="utf-16")

    assert list_candles(Frame.D1)[0].t == datetime(2025, 3, 12, 21, tzinfo=UTC)


@pytest.mark.parametrize("first_row", [f"2025-03,14:00,{PRICES}\n", "2025.03.13,13:00,1.2\n"])
def test_damaged_first_row_is_not_skipped_as_a_title(read_text, first_row):
    with pytest.raises(ImportFileError, match="line 1: "):
        read_text(first_row + VALID_ROW, Frame.H1, "server")


def test_later_row_settles_the_date_order(import_text):
    import_text(f"03/04/2025,{PRICES}\n03/13/2025,{PRICES}\n", "D1")

    assert list_candles(Frame.D1)[0].t == datetime(2025, 3, 3, 22, tzinfo=UTC)


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("2025.03.13,15:00,1.2,x,1.1,1.3", "'x' is not a number"),
        ("2025.03.13,15:00,1.2,1.1,1.4,1.3", "between low and high"),
        ("2025.03.13,15:00,0,0,0,0", "positive prices"),
        ("2025.03.13,15:00,1.2,inf,1.1,1.3", "positive prices"),
        ("2025.03.13,15:00,nan,1.4,1.1,1.3", "positive prices"),
        ("2025.03.13,15:00,1.2", "3 cells, but 6 are needed"),
        (f"2025.02.30,15:00,{PRICES}", "does not exist"),
        (f"2025.03.13,25:00,{PRICES}", "does not exist"),
        (f"03/04/2025,15:00,{PRICES}", "day first or month first"),
        (f"2025.03.13,15:30,{PRICES}", "not the start of a candle of frame H1"),
        (f"2150.03.13,15:00,{PRICES}", "in the future"),
        (f"0001.01.01,00:00,{PRICES}", "year 1 is not between"),
    ],
)
def test_invalid_row_is_named_with_its_cause(read_text, row, expected_cause):
    with pytest.raises(ImportFileError, match=f"line 2: .*{expected_cause}"):
        read_text(VALID_ROW + row, Frame.H1, "server")


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [("Total", "1 cells"), ("2025.03.13,14:00,1.2,1.5,1.1,1.3", "an earlier row has other prices")],
)
def test_failed_import_names_the_file_and_stores_nothing(import_text, row, expected_cause):
    result = import_text(f"2020.01.06,00:00,{PRICES}\n{VALID_ROW}{row}\n", "H1", "server")

    assert result.exit_code == 1
    assert f"history.csv: line 3: {expected_cause}" in result.stderr
    assert list_candles(Frame.H1) == []


@pytest.mark.parametrize(
    ("text", "options", "expected_cause"),
    [
        (VALID_ROW, ["H1"], "pass --time-zone"),
        (VALID_ROW, ["H1", "Mars/Olympus"], "IANA name"),
        (VALID_ROW, ["H1", "server", "AAA/BBB"], "not in the catalogue"),
        (f"{DUKASCOPY_HEADER}13.03.2025 12:00:00.000,{PRICES},1\n", ["H4"], "import H1"),
        (f"2025.03.13,{PRICES}\n", ["W1"], "not a Sunday or a Monday"),
        (DUKASCOPY_HEADER, ["H1"], "has no candles"),
        ("", ["H1"], "expected a header or a row"),
        (
            "".join(f"{year}.03.13,14:00,{PRICES}\n" for year in range(1975, 2025)),
            ["M1", "UTC"],
            "they are not M1 candles",
        ),
    ],
)
def test_unusable_file_or_option_is_refused_with_advice(import_text, text, options, expected_cause):
    result = import_text(text, *options)

    assert result.exit_code != 0
    assert expected_cause in result.stderr


@given(
    position=st.integers(0, len(VALID_ROW)),
    removed_count=st.integers(0, 5),
    insertion=st.text('0129.,:;/-+ "\n\x00eZ', max_size=6) | st.text(max_size=3),
)
def test_damaged_row_is_refused_or_gives_valid_candles(
    read_text, position, removed_count, insertion
):
    text = VALID_ROW[:position] + insertion + VALID_ROW[position + removed_count :]

    with suppress(ImportFileError):
        rows = read_text(text, Frame.M1, "server")
        assert all(0 < row.l <= min(row.o, row.c) <= max(row.o, row.c) <= row.h for row in rows)
