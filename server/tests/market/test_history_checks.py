from datetime import UTC, datetime

import pytest

from tests.market.support import INPUT_DIRECTORY, list_candles
from tickwire.market.trading_clock import Frame

HISTDATA_FILE = INPUT_DIRECTORY / "candles_histdata_march_gap_week.csv"


def build_rows(*timestamps):
    return "".join(f"2025.{timestamp},1.2,1.4,1.1,1.3,7\n" for timestamp in timestamps)


def test_histdata_march_week_is_stored_an_hour_after_new_york_time(import_history):
    import_history(HISTDATA_FILE, "M1", "histdata")

    assert list_candles(Frame.M1)[1].t == datetime(2024, 3, 20, 18, tzinfo=UTC)


def test_histdata_march_week_is_refused_as_new_york_time(import_history):
    result = import_history(HISTDATA_FILE, "M1", "America/New_York")

    assert "line 4: the week opens and closes 1 h early" in result.stderr
    assert list_candles(Frame.M1) == []


@pytest.mark.parametrize(
    ("timestamps", "symbol", "expected_shift"),
    [
        (["01.11 01:00", "01.13 02:00"], "EUR/USD", "2 h late"),
        (["01.10 22:00", "01.13 00:00"], "XAU/USD", "1 h early"),
    ],
)
def test_shifted_weekend_is_refused(import_text, timestamps, symbol, expected_shift):
    assert expected_shift in import_text(build_rows(*timestamps), "H1", "server", symbol).stderr


@pytest.mark.parametrize(
    ("timestamps", "symbol"),
    [
        (["01.10 23:00", "01.12 23:00"], "EUR/USD"),
        (["01.10 22:00", "01.13 00:00"], "EUR/USD"),
        (["01.10 19:00", "01.13 04:00"], "EUR/USD"),
        (["01.10 23:00", "01.13 01:00"], "XAU/USD"),
    ],
    ids=["early_open", "early_close", "short_week", "metal"],
)
def test_weekend_of_another_length_is_accepted(import_text, timestamps, symbol):
    assert import_text(build_rows(*timestamps), "H1", "server", symbol).exit_code == 0


def test_single_shifted_week_between_two_clock_changes_is_refused(import_text):
    shifted_week = ["10.26 23:00", "10.28 09:00", "10.29 15:00", "10.30 21:00", "10.31 22:00"]

    result = import_text(build_rows("10.24 23:00", *shifted_week, "11.03 00:00"), "H1", "server")

    assert "opens and closes 1 h early" in result.stderr


def test_daily_candles_of_utc_days_are_refused(import_history):
    result = import_history(INPUT_DIRECTORY / "candles_utc_broker_sunday_d1.csv", "D1")

    assert "not trading days" in result.stderr
    assert "import H1 or a smaller frame" in result.stderr


def test_h4_candles_of_utc_days_are_refused(import_text):
    result = import_text(build_rows("01.10 20:00", "01.12 20:00", "01.13 00:00"), "H4", "server")

    assert "not trading days" in result.stderr


def test_stray_weekend_row_is_skipped_and_counted(import_text):
    result = import_text(build_rows("01.10", "01.12", "01.13", "01.20"), "D1")

    assert "1 weekend rows skipped" in result.stdout
    assert len(list_candles(Frame.D1)) == 3


def test_daily_weekend_filler_does_not_refuse_the_file(import_text):
    import_text(build_rows("01.10", "01.13") + "2025.01.11,1.3,1.3,1.3,1.3,0\n", "D1")

    assert len(list_candles(Frame.D1)) == 2
