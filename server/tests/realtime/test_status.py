from datetime import UTC, datetime

import time_machine

from tickwire.market.quote_cache import mark_feed_alive


def test_weekend_status_without_a_price_feed(guest):
    with time_machine.travel(datetime(2026, 3, 7, 12, tzinfo=UTC), tick=False):
        status = guest.get("/status").json

    assert status == {
        "serverTime": "2026-03-07T12:00:00Z",
        "feedAlive": False,
        "tradingWeek": False,
        "simulated": False,
        "unavailableSymbols": [],
    }


def test_status_event_on_connect_matches_the_route(connect, guest):
    mark_feed_alive(simulated=True)

    event = connect().receive("status")

    assert (event["feedAlive"], event["simulated"]) == (True, True)
    assert event == guest.get("/status").json | {"serverTime": event["serverTime"]}


def test_status_event_repeats(connect):
    socket = connect()

    assert socket.receive("status")["serverTime"] != socket.receive("status")["serverTime"]
