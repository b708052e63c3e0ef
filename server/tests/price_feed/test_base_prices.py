import pytest
import time_machine

from tests.price_feed.support import create_tick, flush_ticks, start_feed
from tests.support import capture_room_events


@pytest.fixture
def clock(app):
    with time_machine.travel("2026-03-09 12:29:59Z", tick=False) as traveller:
        yield traveller


def capture_base_prices(feed, *ticks):
    with capture_room_events() as events:
        flush_ticks(feed, *ticks)
    return [payload for _, name, payload in events if name == "basePrices"]


@pytest.mark.parametrize("new_ticks", [[], [create_tick("12:30:00.1", 1.102)]])
def test_new_minute_publishes_the_stored_base_prices_once(guest, clock, new_ticks):
    feed = start_feed()
    flush_ticks(feed, create_tick("12:29:30", 1.099), create_tick("12:29:58", 1.1))
    clock.shift(1.25)

    [payload] = capture_base_prices(feed, *new_ticks)

    stored_page = guest.get("/base-prices?symbol=EUR/USD&at=2026-03-09T12:30:00Z").json
    assert payload == {"time": "2026-03-09T12:30:00Z", "items": stored_page["items"]}
    assert capture_base_prices(feed) == []


def test_old_price_is_no_base_price(clock):
    feed = start_feed()
    flush_ticks(feed, create_tick("11:50:00", 1.1))
    clock.shift(2)

    assert capture_base_prices(feed) == []
