from datetime import timedelta

import pytest

from tests.positions.support import get_exposure, open_position, store_quote
from tests.reactions.support import MINUTE, RELEASE_TIME, WEEK, add_event, add_spreads
from tickwire.core.database import db, get_utc_now
from tickwire.market.candles import CandleRow, insert_candles
from tickwire.market.trading_clock import Frame
from tickwire.positions.exposure import Move, select_sample

# Close, high and low in pips of EUR/USD's 15 minutes after two releases of March 2017.
MOVES = [(28.1, 31.9, -6.5), (41.0, 70.7, -4.0)]


def add_moves(symbol, moves, base_price=1.1, pip_size=0.0001):
    for index, move in enumerate(moves):
        time = RELEASE_TIME + index * WEEK
        close, high, low = (base_price + pips * pip_size for pips in move)
        insert_candles(
            [CandleRow(symbol, Frame.M1, time - MINUTE, *[base_price] * 4)]
            + [
                CandleRow(symbol, Frame.M1, time + offset * MINUTE, close, high, low, close)
                for offset in range(15)
            ]
        )
    db.session.commit()


@pytest.fixture
def trader(create_trader):
    store_quote()
    return create_trader(balance=5005)


@pytest.fixture
def event(app):
    add_moves("EUR/USD", MOVES)
    for index in range(len(MOVES)):
        add_event(RELEASE_TIME + index * WEEK)
    return add_event(get_utc_now() + timedelta(days=1))


def test_sell_has_the_typical_and_the_worst_result(trader, event):
    open_position(trader, "sell", "0.50")

    exposure = get_exposure(trader, event)

    assert exposure["sampleSize"] == 2
    assert exposure["typical"] == {"amount": "172.75", "equityPct": 3.46}
    assert exposure["worst"] == {"amount": "-205.00", "equityPct": -4.1}


def test_opposite_positions_cancel(trader, event):
    open_position(trader, "buy", "1")
    open_position(trader, "sell", "1")

    exposure = get_exposure(trader, event)

    assert (exposure["typical"]["amount"], exposure["worst"]["amount"]) == ("0.00", "0.00")


def test_hedge_in_another_pair_offsets_in_the_account_currency(trader, event):
    store_quote("USD/JPY", 100, 100)
    add_moves("USD/JPY", [(-28.1, 0, -30), (-40, 0, -50)], base_price=100, pip_size=0.01)
    open_position(trader, "sell", "1")
    open_position(trader, "sell", "1", "USD/JPY")

    assert get_exposure(trader, event)["worst"]["amount"] == "-10.00"


@pytest.mark.parametrize(
    ("side", "stop_loss", "first_peak_spread", "expected"),
    [("buy", 1.0995, 1, (5, 1)), ("sell", 1.1041, 1, (40, 1)), ("sell", 1.1041, 11, (40, 2))],
)
def test_stop_within_reach(trader, event, side, stop_loss, first_peak_spread, expected):
    add_spreads(RELEASE_TIME, [first_peak_spread])
    open_position(trader, side, stop_loss=stop_loss)

    (stop,) = get_exposure(trader, event)["stops"]

    assert (stop["distancePips"], stop["reachedCount"]) == expected


@pytest.mark.parametrize("symbol", ["US500", "GBP/USD", "AUD/USD"])
def test_position_without_instrument_history_or_quote_is_omitted(trader, event, symbol):
    store_quote("GBP/USD")
    open_position(trader)
    open_position(trader, symbol=symbol)

    exposure = get_exposure(trader, event)

    assert [position["symbol"] for position in exposure["omittedPositions"]] == [symbol]


def test_series_without_history_has_no_result(trader):
    open_position(trader)

    exposure = get_exposure(trader, add_event(get_utc_now() + timedelta(days=1)))

    assert (exposure["sampleSize"], exposure["typical"]) == (0, None)


def test_sample_has_the_shared_releases_and_omits_a_short_history():
    def create_history(count):
        return {str(index): Move(index, 0, 0, None) for index in range(count)}

    sample = select_sample({"A": create_history(8), "B": create_history(4), "C": create_history(1)})

    closes = {symbol: [move.close for move in moves] for symbol, moves in sample.items()}
    assert closes == {"A": [0, 1, 2, 3], "B": [0, 1, 2, 3]}
