from datetime import UTC, datetime, timedelta

from tickwire.market.candles import CandleRow, list_latest_candles, merge_candles
from tickwire.market.trading_clock import Frame

START = datetime(2026, 3, 9, 12, tzinfo=UTC)
CANDLE = CandleRow("EUR/USD", Frame.H1, START, 1.2, 1.4, 1.1, 1.3)


def test_merge_never_shrinks_a_stored_candle(app):
    merge_candles([CANDLE])

    merge_candles([CANDLE._replace(o=1.25, h=1.26, l=1.24, c=1.25)])

    assert list_latest_candles(["EUR/USD"]) == [CANDLE._replace(c=1.25)]


def test_merge_widens_a_stored_candle(app):
    merge_candles([CANDLE])

    merge_candles([CANDLE._replace(h=2, l=1.0)])

    assert list_latest_candles(["EUR/USD"]) == [CANDLE._replace(h=2, l=1.0)]


def test_latest_candles_are_the_newest_of_each_symbol_and_frame(app):
    newest = [CANDLE, CANDLE._replace(frame=Frame.M1), CANDLE._replace(symbol="USD/JPY")]
    merge_candles([*newest, CANDLE._replace(t=START - timedelta(hours=1))])

    assert set(list_latest_candles(["EUR/USD", "USD/JPY", "GBP/USD"])) == set(newest)
