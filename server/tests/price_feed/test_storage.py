"""Saves during a minute, which write only `last_quotes`. A new feed stands for a crash."""

import pytest
import sqlalchemy as sa

from tests.price_feed.support import (
    create_tick,
    flush_ticks,
    get_cached_quote,
    list_candles,
    list_spreads,
    save_open_minute,
    start_feed,
)
from tests.support import capture_room_events
from tickwire.core.database import atomic, db
from tickwire.gateways.quote_source import TickBatch
from tickwire.market.candles import CandleRow, merge_candles
from tickwire.market.trading_clock import Frame
from tickwire.price_feed.storage import save_updates

EXPECTED_PRICES = (1.01, 1.03, 1.0, 1.02)


@pytest.fixture(autouse=True)
def save_four_seconds(feed):
    for second, bid in enumerate(EXPECTED_PRICES):
        save_open_minute(feed, create_tick(f"20:59:0{second}", bid, bid + (second + 1) / 10_000))


def list_stored_prices():
    return {list_candles(frame)[0][1:] for frame in Frame}


def list_row_versions():
    return db.session.scalars(sa.text("SELECT xmin::text || ctid || xmax FROM candles")).all()


def test_tick_within_the_minute_writes_no_candle(feed):
    versions = list_row_versions()

    save_open_minute(feed, create_tick("20:59:10", 1.04))

    assert list_row_versions() == versions


@pytest.mark.parametrize("frame", Frame)
def test_api_serves_the_open_candle_as_of_the_last_save(guest, frame):
    page = guest.get("/candles", query_string={"symbol": "EUR/USD", "frame": frame}).json

    assert tuple(page["items"][0][name] for name in "ohlc") == EXPECTED_PRICES


def test_sparkline_ends_with_the_last_saved_bid(guest):
    assert guest.get("/sparklines").json["items"][0]["closes"] == [1.02]


def test_end_of_the_minute_stores_its_candles_without_another_tick(feed):
    save_updates(feed.collect_updates(create_tick("21:00:00", 1).time))

    assert list_stored_prices() == {EXPECTED_PRICES}


def test_crash_loses_no_saved_price():
    start_feed().save_state()

    assert list_stored_prices() == {EXPECTED_PRICES}


def test_crash_loses_no_saved_spread():
    start_feed().save_state()

    assert [spread[1:] for spread in list_spreads()] == [(0.00025, 0.0004)]


def test_crash_keeps_the_close_of_the_day():
    flush_ticks(start_feed(), create_tick("21:00:00", 1.0302))

    assert get_cached_quote()["changePct"] == 1


def test_history_imported_after_a_crash_keeps_its_close():
    week_start, later_time = list_candles("W1")[0][0], create_tick("22:00:00", 1).time
    with atomic():
        merge_candles([CandleRow("EUR/USD", Frame.W1, week_start, *[1.025] * 4)])
        merge_candles([CandleRow("EUR/USD", Frame.H1, later_time, *[1.025] * 4)])

    start_feed().save_state()

    assert list_candles("W1")[0][-1] == 1.025


def test_failed_save_is_included_in_the_next(feed):
    feed.process_batch(TickBatch([create_tick("20:59:10", 1.04)]))
    feed.collect_updates(create_tick("20:59:11", 1).time)

    flush_ticks(feed, create_tick("20:59:12", 1.02))

    assert list_stored_prices() == {(1.01, 1.04, 1.0, 1.02)}


def test_reload_keeps_a_high_that_is_not_saved_yet(feed):
    feed.process_batch(TickBatch([create_tick("20:59:10", 1.04), create_tick("20:59:11", 1.02)]))

    feed.load_state()

    with capture_room_events() as events:
        feed.publish_changes()
    assert {event.payload["h"] for event in events if event.name == "candle"} == {1.04}
