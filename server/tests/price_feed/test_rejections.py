import math
from datetime import timedelta

import pytest

from tests.price_feed.support import (
    create_tick,
    flush_ticks,
    get_cached_quote,
    get_rejection_counts,
    list_candles,
    start_feed,
)
from tickwire.core.database import get_utc_now
from tickwire.gateways.quote_source import Rejection, RejectionCause, Tick, TickBatch


@pytest.mark.parametrize(
    ("tick", "cause"),
    [
        (create_tick("12:30:02", math.nan), "malformed"),
        (create_tick("12:30:02", 1.5, math.inf), "malformed"),
        (create_tick("12:30:02", 0), "non_positive"),
        (create_tick("12:30:02", 1.5, -1), "non_positive"),
        (create_tick("12:30:02", 1.5, 1.4), "crossed"),
        (create_tick("12:30:00.999", 1.5), "out_of_order"),
        (create_tick("9999-01-01 00:00:00", 1.5), "future"),
        (create_tick("12:30:02", 1.5, symbol="ABC/DEF"), "unknown_symbol"),
    ],
)
def test_invalid_tick_is_counted_and_the_next_one_is_applied(feed, tick, cause):
    flush_ticks(feed, create_tick("12:30:01", 1.01), tick, create_tick("12:30:03", 1.02))

    assert get_rejection_counts() == {cause: 1}
    assert [candle[1:] for candle in list_candles("M1")] == [(1.01, 1.02, 1.01, 1.02)]


@pytest.mark.parametrize(
    "tick",
    [
        create_tick("12:30:02", 0.96),
        create_tick("12:30:02", 1.02, 1.02),
        create_tick("12:30:01", 1.02),
    ],
    ids=["move under 5%", "zero spread", "repeated time"],
)
def test_unusual_tick_is_accepted(feed, tick):
    flush_ticks(feed, create_tick("12:30:01", 1.01), tick)

    assert get_cached_quote()["bid"] == tick.bid


def test_tick_slightly_ahead_of_the_clock_does_not_block_the_next_one(feed):
    flush_ticks(feed, Tick("EUR/USD", get_utc_now() + timedelta(seconds=50), 1.01, 1.01))
    flush_ticks(feed, Tick("EUR/USD", get_utc_now(), 1.02, 1.02))

    assert get_rejection_counts() == {}


def test_order_is_checked_across_a_restart(feed):
    flush_ticks(feed, create_tick("12:30:30", 1.01))

    flush_ticks(start_feed(), create_tick("12:30:29", 1.02))

    assert get_rejection_counts() == {"out_of_order": 1}


def test_rejections_of_the_source_are_counted_once(feed):
    feed.process_batch(TickBatch(rejections=[Rejection(RejectionCause.MALFORMED, "garbled")]))

    feed.publish_changes()
    feed.publish_changes()

    assert get_rejection_counts() == {"malformed": 1}


def test_repeated_rejections_are_logged_once(feed, caplog):
    flush_ticks(feed, *[create_tick("12:30:00", 1.5, 1.4)] * 1000)

    assert get_rejection_counts() == {"crossed": 1000}
    assert caplog.text.count("Rejected a tick as crossed") == 1
