"""Real exports: each frame that an import builds equals the publisher's file of that frame."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.market.support import list_candles
from tickwire.market.history_file import read_history
from tickwire.market.trading_clock import Frame, is_trading_week


@pytest.fixture
def history_directory(sample_directory):
    return sample_directory / "history"


def read_published_candles(path, frame):
    return [row[1:6] for row in read_history(path, frame, "server")]


def list_built_candles(frame):
    return [candle[2:] for candle in list_candles(frame)]


def test_mt4_m15_aggregates_to_the_larger_files(import_history, history_directory):
    import_history(history_directory / "mt4_EURUSD_M15.csv", "M15", "server")

    for frame in [Frame.H1, Frame.H4, Frame.D1, Frame.W1]:
        published = read_published_candles(history_directory / f"mt4_EURUSD_{frame}.csv", frame)
        assert list_built_candles(frame)[1:-1] == published[1:-1]


def test_mt5_h4_aggregates_to_the_daily_file(import_history, history_directory):
    import_history(history_directory / "mt5_EURUSD_H4.csv", "H4", "server")

    published = read_published_candles(history_directory / "mt5_EURUSD_D1.csv", Frame.D1)
    assert len(set(list_built_candles(Frame.D1)) & set(published)) == 2504


def test_mt5_daily_file_is_imported_whole(import_history, history_directory):
    import_history(history_directory / "mt5_EURUSD_D1.csv", "D1")

    assert len(list_candles(Frame.D1)) == 12_619


def test_dukascopy_m1_aggregates_to_the_hourly_file(import_history, history_directory):
    import_history(history_directory / "dukascopy_EURUSD_M1_BID_2019-02-04.csv", "M1")

    path = history_directory / "dukascopy_EURUSD_H1_BID_2019-02.csv"
    assert (
        len(set(list_built_candles(Frame.H1)) & set(read_published_candles(path, Frame.H1))) == 24
    )


def test_dukascopy_weekend_filler_is_not_imported(import_history, history_directory):
    import_history(history_directory / "dukascopy_EURUSD_H1_BID_2019-02.csv", "H1")

    assert [is_trading_week(candle.t) for candle in list_candles(Frame.H1)] == [True] * 480


@pytest.mark.parametrize("time_zone", ["histdata", "America/New_York"])
def test_histdata_of_2017_is_new_york_time(import_history, history_directory, time_zone):
    import_history(history_directory / "histdata_EURUSD_M1_201703.csv", "M1", time_zone)

    closes_by_end = {candle.t + timedelta(minutes=1): candle.c for candle in list_candles(Frame.M1)}
    assert closes_by_end[datetime(2017, 3, 10, 13, 30, tzinfo=UTC)] == 1.06042
    assert closes_by_end[datetime(2017, 3, 15, 18, tzinfo=UTC)] == 1.06249
