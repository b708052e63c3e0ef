from datetime import UTC, datetime, timedelta

import pytest

from tickwire.core.database import db
from tickwire.market.candles import CandleRow, get_driver_connection, insert_candles
from tickwire.market.instruments import get_instrument
from tickwire.market.quote_cache import store_quotes
from tickwire.market.trading_clock import Frame

START = datetime(2026, 3, 9, tzinfo=UTC)


def create_quote(symbol):
    return {
        "symbol": symbol,
        "bid": 1.1,
        "ask": 1.2,
        "changePct": 1,
        "ts": "2026-03-09T00:00:00Z",
    }


def store_hours(count):
    """The close of each H1 candle is its hour index."""
    insert_candles(
        CandleRow("EUR/USD", Frame.H1, START + timedelta(hours=index), 1.08501, 99, 0.5, index)
        for index in range(count)
    )
    db.session.commit()


def request_candles(guest, **query):
    return guest.get("/candles", query_string={"symbol": "EUR/USD", "frame": "H1", **query})


def get_closes(page):
    return [item["c"] for item in page["items"]]


def test_instruments_are_listed_in_catalogue_order(guest):
    page = guest.get("/instruments").json

    assert (len(page["items"]), page["nextCursor"]) == (60, None)
    assert page["items"][0] == {
        "symbol": "EUR/USD",
        "group": "major",
        "pipSize": "0.0001",
        "contractSize": 100_000,
        "eventCurrencies": ["EUR", "USD"],
        "platformSymbol": "EURUSD",
        "digits": 5,
    }


@pytest.mark.parametrize(
    ("query", "expected_symbols"),
    [
        ("", ["EUR/USD", "GBP/USD", "XAU/USD"]),
        ("symbol=XAU/USD&symbol=EUR/USD", ["EUR/USD", "XAU/USD"]),
        ("symbol=AAA/BBB&symbol=USD/JPY", []),
    ],
)
def test_quotes_are_filtered_by_symbol(guest, query, expected_symbols):
    store_quotes([create_quote(symbol) for symbol in ["XAU/USD", "GBP/USD", "EUR/USD"]])

    assert guest.get(f"/quotes?{query}").json["items"] == list(map(create_quote, expected_symbols))


def test_quotes_omit_an_inactive_instrument(guest):
    store_quotes([create_quote("EUR/USD")])
    get_instrument("EUR/USD").active = False
    db.session.commit()

    assert guest.get("/quotes").json["items"] == []


def test_candle_has_the_specified_fields(guest):
    store_hours(1)

    prices = {"o": 1.08501, "h": 99, "l": 0.5, "c": 0}
    assert request_candles(guest).json == {
        "items": [{"symbol": "EUR/USD", "frame": "H1", "t": "2026-03-09T00:00:00Z", **prices}],
        "nextCursor": None,
    }


@pytest.mark.parametrize("parameter", ["before", "cursor"])
def test_candle_pages_run_backwards_and_each_is_oldest_first(guest, parameter):
    store_hours(6)

    newer_page = request_candles(guest, limit=3).json
    older_page = request_candles(guest, limit=3, **{parameter: newer_page["nextCursor"]}).json

    assert (get_closes(older_page), get_closes(newer_page)) == ([0, 1, 2], [3, 4, 5])
    assert older_page["nextCursor"] is None


def test_frame_without_history_is_an_empty_page(guest):
    store_hours(1)

    assert request_candles(guest, frame="M1").json == {"items": [], "nextCursor": None}


@pytest.mark.parametrize(
    ("query", "expected_reason"),
    [
        ({"symbol": "AAA/BBB"}, "unknown_symbol"),
        ({"symbol": "\x00"}, "invalid_input"),
        ({"frame": "H2"}, "invalid_input"),
        ({"limit": 1001}, "invalid_input"),
        ({"before": "yesterday"}, "invalid_input"),
    ],
)
def test_invalid_candle_query_is_refused(guest, query, expected_reason):
    response = request_candles(guest, **query)

    assert (response.status_code, response.json["reason"]) == (422, expected_reason)


def test_candles_of_an_inactive_instrument_are_refused(guest):
    store_hours(1)
    get_instrument("EUR/USD").active = False
    db.session.commit()

    assert request_candles(guest).json["reason"] == "unknown_symbol"


def test_connection_lost_during_the_candle_query_is_an_outage(guest, monkeypatch):
    statement = "SELECT pg_terminate_backend(pg_backend_pid())"
    monkeypatch.setattr("tickwire.market.candles.SELECT_CANDLE_VALUES", statement)

    assert request_candles(guest).status_code == 503


def test_candle_query_leaves_pooled_connections_transactional(guest):
    store_hours(1)
    db.engine.dispose()

    request_candles(guest)

    assert not get_driver_connection(db.session.connection()).autocommit


def test_sparklines_hold_the_last_24_hourly_closes(guest):
    store_hours(30)

    assert guest.get("/sparklines").json["items"][:2] == [
        {"symbol": "EUR/USD", "closes": list(range(6, 30))},
        {"symbol": "GBP/USD", "closes": []},
    ]
