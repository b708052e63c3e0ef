from contextlib import suppress
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.market.support import INPUT_DIRECTORY, list_candles, list_prices
from tickwire.core.errors import ImportFileError
from tickwire.market.history_file import read_history
from tickwire.market.history_times import parse_file_time_zone
from tickwire.market.trading_clock import Frame, convert_to_server_time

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
        (f"time,open,high,low,close,Volume,Plot,Plot\n1741867200,{PRICES},NaN,,\n", None),
        (f"timestamp,open,high,low,close\n1741867200000,{PRICES}\n", None),
        (f"time,open,high,low,close\n2025-03-13T08:00:00-04:00,{PRICES}\n", None),
        ("20250313 070000;1.2;1.4;1.1;1.3;0\n", "histdata"),
        ("close,low,high,open,timestamp\n1.3,1.1,1.4,1.2,2025-03-13T12:00:00Z\n", None),
    ],
)
def test_export_formats_give_the_same_candle(read_text, text, time_zone):
    (row,) = read_text(text, Frame.M1, time_zone)

    assert row[1:6] == (datetime(2025, 3, 13, 12, tzinfo=UTC), 1.2, 1.4, 1.1, 1.3)


@pytest.mark.parametrize(
    ("local_time", "expected_time"),
    [
        ("20180320 130000", "2018-03-20 17:00"),
        ("20181031 130000", "2018-10-31 17:00"),
        ("20190320 130000", "2019-03-20 18:00"),
        ("20240110 130000", "2024-01-10 18:00"),
        ("20240710 130000", "2024-07-10 17:00"),
        ("20241030 130000", "2024-10-30 18:00"),
    ],
)
def test_histdata_clock_changes_on_european_dates_from_2019(read_text, local_time, expected_time):
    (row,) = read_text(f"{local_time},{PRICES},0\n", Frame.M1, "histdata")

    assert f"{row.t:%Y-%m-%d %H:%M}" == expected_time


def test_tradingview_unix_times_give_trading_days(import_history):
    import_history(INPUT_DIRECTORY / "candles_tradingview_unix_time.csv", "D1")

    days = [convert_to_server_time(candle.t) for candle in list_candles(Frame.D1)]
    assert days == [datetime(2023, 5, 15), datetime(2023, 5, 16)]


@pytest.mark.parametrize(
    ("open_time", "frame", "expected_start"),
    [
        ("2023-05-14T17:00:00-04:00", Frame.W1, datetime(2023, 5, 14)),
        ("2023-05-14T18:00:00-04:00", Frame.D1, datetime(2023, 5, 15)),
    ],
    ids=["week", "metal_day"],
)
def test_candle_may_be_timed_by_its_session_open(read_text, open_time, frame, expected_start):
    (row,) = read_text(f"time,open,high,low,close\n{open_time},{PRICES}\n", frame, None)

    assert convert_to_server_time(row.t) == expected_start


def test_investing_price_column_is_the_close(import_history):
    import_history(INPUT_DIRECTORY / "candles_investing_price_column.csv", "D1")

    assert list_prices(Frame.D1) == [(1.0874, 1.0904, 1.0855, 1.0862)]


def test_investing_open_slightly_below_the_low_widens_the_range(read_text):
    text = (
        'Date,Price,Open,High,Low,Vol.\n"May 16, 2023","2,010.5","1,999.5","2,020.0","2,000.0",-\n'
    )

    (row,) = read_text(text, Frame.D1, None)

    assert row[2:6] == (1999.5, 2020, 1999.5, 2010.5)


@pytest.mark.parametrize(
    "header", ["Datum,Zuletzt,Eröffn.,Hoch,Tief", "Date,Bid,Ask,High,Low", "Tag;A;B;C;D"]
)
def test_unrecognized_header_is_refused(read_text, header):
    with pytest.raises(ImportFileError, match=r"line 2: header .* does not name the columns"):
        read_text(f"EUR/USD\n{header}\n13.03.2025,{PRICES}\n", Frame.D1, None)


def test_utf16_daily_export_is_dated_by_trading_day(import_text):
    import_text(f"2025.03.13,{PRICES},7,0\r\n", "D1", encoding="utf-16")

    assert list_candles(Frame.D1)[0].t == datetime(2025, 3, 12, 21, tzinfo=UTC)


@pytest.mark.parametrize("first_row", [f"2025-03,14:00,{PRICES}\n", "2025.03.13,13:00,1.2\n"])
def test_damaged_first_row_is_not_skipped_as_a_title(read_text, first_row):
    with pytest.raises(ImportFileError, match="line 1: "):
        read_text(first_row + VALID_ROW, Frame.H1, "server")


def test_later_row_determines_the_date_order(import_text):
    import_text(f"03/04/2025,{PRICES}\n03/13/2025,{PRICES}\n", "D1")

    assert list_candles(Frame.D1)[0].t == datetime(2025, 3, 3, 22, tzinfo=UTC)


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("2025.03.13,15:00,1.2,x,1.1,1.3", "'x' is not a number"),
        ("2025.03.13,15:00,1.2,1.1,1.4,1.3", "between low and high"),
        ("2025.03.13,15:00,0,0,0,0", "positive prices"),
        ("2025.03.13,15:00,1.2,inf,1.1,1.3", "positive prices"),
        ("2025.03.13,15:00,1e308,1e308,1e308,1e308", "positive prices from"),
        ("2025.03.13,15:00,1e-300,1e-300,1e-300,1e-300", "positive prices from"),
        ("2025.03.13,15:00,1.2,14000,1.1,1.3", "within a factor of 100"),
        ("2025.03.13,15:00,1.401,1.4,1.1,1.3", "between low and high"),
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
    index=st.integers(0, len(VALID_ROW)),
    removed_count=st.integers(0, 5),
    insertion=st.text('0129.,:;/-+ "\n\x00eZ', max_size=6) | st.text(max_size=3),
)
def test_damaged_row_is_refused_or_gives_valid_candles(read_text, index, removed_count, insertion):
    text = VALID_ROW[:index] + insertion + VALID_ROW[index + removed_count :]

    with suppress(ImportFileError):
        rows = read_text(text, Frame.M1, "server")
        assert all(0 < row.l <= min(row.o, row.c) <= max(row.o, row.c) <= row.h for row in rows)
