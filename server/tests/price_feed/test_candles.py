from datetime import UTC, datetime

import pytest

from tests.price_feed.support import (
    create_tick,
    flush_ticks,
    get_cached_quote,
    list_candles,
    list_spreads,
    start_feed,
)
from tests.support import capture_room_events
from tickwire.core.context import get_redis
from tickwire.core.database import db
from tickwire.market.candles import CandleRow, merge_candles
from tickwire.market.trading_clock import Frame


def create_time(day, hour, minute=0, month=3):
    return datetime(2026, month, day, hour, minute, tzinfo=UTC)


def capture_flush(feed, *ticks):
    with capture_room_events() as events:
        flush_ticks(feed, *ticks)
    return events


@pytest.mark.parametrize("frame", Frame)
def test_candle_holds_the_bids_of_its_frame(feed, frame):
    flush_ticks(feed, *[create_tick("12:30:01", bid) for bid in (1.01, 1.03, 1.0, 1.02)])

    assert [candle[1:] for candle in list_candles(frame)] == [(1.01, 1.03, 1.0, 1.02)]


@pytest.mark.parametrize(
    ("time", "expected_starts"),
    [
        (
            "2026-03-06 21:59:59",
            [create_time(6, 18), create_time(5, 22), create_time(28, 22, month=2)],
        ),
        ("2026-03-09 12:30:00", [create_time(9, 9), create_time(8, 21), create_time(7, 22)]),
        ("2026-03-09 21:00:00", [create_time(9, 21), create_time(9, 21), create_time(7, 22)]),
    ],
)
def test_large_frames_start_on_the_trading_clock(feed, time, expected_starts):
    flush_ticks(feed, create_tick(time, 1.01))

    assert [list_candles(frame)[0][0] for frame in ("H4", "D1", "W1")] == expected_starts


def test_minutes_without_ticks_stay_gaps(feed):
    flush_ticks(feed, create_tick("12:30:59.999", 1.01), create_tick("12:33:00", 1.02))

    assert list_candles("M1") == [
        (create_time(9, 12, 30), 1.01, 1.01, 1.01, 1.01),
        (create_time(9, 12, 33), 1.02, 1.02, 1.02, 1.02),
    ]


def test_ticks_within_the_range_are_conflated_to_one_quote(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.0), create_tick("12:30:01", 1.03))

    events = capture_flush(feed, create_tick("12:30:02", 1.02), create_tick("12:30:03", 1.01, 1.02))

    expected_quote = {
        "symbol": "EUR/USD",
        "bid": 1.01,
        "ask": 1.02,
        "changePct": 1.0,
        "ts": "2026-03-09T12:30:03.000Z",
    }
    assert events == [("quotes:EUR/USD", "quote", expected_quote)]


def test_new_high_publishes_every_frame_before_the_quote(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.01))

    *candles, quote = capture_flush(
        feed, create_tick("12:30:01", 1.03), create_tick("12:30:02", 1.02)
    )

    assert [
        (event.payload["frame"], event.payload["h"], event.payload["c"]) for event in candles
    ] == [(frame, 1.03, 1.02) for frame in Frame]
    assert quote.name == "quote"


def test_new_minute_publishes_the_closed_candle_and_then_the_open_one(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.0), create_tick("12:30:01", 1.03))

    closed, opened, _ = capture_flush(
        feed, create_tick("12:30:59", 1.02), create_tick("12:31:00", 1.01)
    )

    identity = {"symbol": "EUR/USD", "frame": "M1"}
    prices = {"o": 1.0, "h": 1.03, "l": 1.0, "c": 1.02}
    assert closed.payload == identity | {"t": "2026-03-09T12:30:00Z"} | prices
    assert opened.payload == identity | {"t": "2026-03-09T12:31:00Z"} | dict.fromkeys("ohlc", 1.01)


def test_flush_without_ticks_publishes_nothing(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.01))

    assert capture_flush(feed) == []


def test_change_is_against_the_close_of_the_previous_trading_day(feed):
    flush_ticks(feed, create_tick("20:00:00", 1.24), create_tick("20:59:59", 1.25))
    flush_ticks(feed, create_tick("21:00:00", 1.20))

    assert get_cached_quote()["changePct"] == -4


def test_restart_keeps_the_open_candle(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.01), create_tick("12:30:01", 1.03))

    first_event, *_ = capture_flush(start_feed(), create_tick("12:30:02", 1.0))

    assert [first_event.payload[name] for name in "ohlc"] == [1.01, 1.03, 1.0, 1.0]


@pytest.mark.parametrize("last_time", ["20:59:59", "21:00:00"])
def test_restart_keeps_the_previous_close(feed, last_time):
    flush_ticks(feed, create_tick("2026-03-06 12:00:00", 1.22), create_tick("20:59:58", 1.25))
    flush_ticks(feed, create_tick(last_time, 1.25))

    flush_ticks(start_feed(), create_tick("21:05:00", 1.30))

    assert get_cached_quote()["changePct"] == 4


def test_restart_without_ticks_refills_an_emptied_redis(feed):
    flush_ticks(feed, create_tick("20:59:59", 1.25), create_tick("21:00:00", 1.20))
    expected_quote = get_cached_quote()
    get_redis().flushdb()

    start_feed().publish_changes()

    assert get_cached_quote() == expected_quote


def test_weekend_snapshot_of_the_closing_price_opens_no_candle(feed):
    flush_ticks(feed, create_tick("2026-03-06 21:59:58", 1.01))

    flush_ticks(start_feed(), create_tick("2026-03-07 10:00:00", 1.01))

    assert len(list_candles("D1")) == 1


def test_history_imported_while_running_supplies_the_previous_close(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.30))
    merge_candles([CandleRow("EUR/USD", Frame.D1, create_time(5, 22), *[1.25] * 4)])
    db.session.commit()

    feed.load_state()
    feed.publish_changes()

    assert get_cached_quote()["changePct"] == 4


def test_stored_candle_in_the_future_does_not_block_ticks(app):
    merge_candles([CandleRow("EUR/USD", Frame.M1, datetime(2999, 1, 1, tzinfo=UTC), 1, 1, 1, 1)])
    db.session.commit()

    flush_ticks(start_feed(), create_tick("12:30:00", 1.03))

    assert get_cached_quote()["bid"] == 1.03


def test_each_minute_stores_its_mean_and_peak_spread(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.01, 1.0101))
    feed.load_state()
    flush_ticks(feed, create_tick("12:30:30", 1.01, 1.0107), create_tick("12:31:00", 1.01, 1.0102))

    assert list_spreads() == [
        (create_time(9, 12, 30), 0.0004, 0.0007),
        (create_time(9, 12, 31), 0.0002, 0.0002),
    ]


def test_restart_keeps_the_peak_spread_of_the_minute(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.01, 1.0107))

    flush_ticks(start_feed(), create_tick("12:30:30", 1.01, 1.0101))

    assert [peak for _, _, peak in list_spreads()] == [0.0007]
