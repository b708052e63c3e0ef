import pytest

from tests.price_feed.support import (
    add_alert,
    create_tick,
    flush_ticks,
    get_cached_quote,
    get_rejection_counts,
    list_candles,
    start_feed,
)
from tickwire.core.database import db
from tickwire.market.trading_clock import Frame


def flush_bids(feed, *bids):
    flush_ticks(feed, *(create_tick(f"12:30:{index:02}", bid) for index, bid in enumerate(bids)))


def get_fired_time(feed, alert, *bids):
    feed.alert_monitor.synchronize_alerts()
    flush_bids(feed, *bids)
    feed.alert_monitor.synchronize_alerts()
    db.session.refresh(alert)
    return alert.fired_at


@pytest.mark.parametrize("spike", [10, 0.1, 1.06])
def test_contradicted_tick_changes_no_candle(feed, spike):
    flush_bids(feed, 1, spike, 1.01)

    assert {list_candles(frame)[0][1:] for frame in Frame} == {(1, 1.01, 1, 1.01)}


def test_contradicted_tick_is_counted(feed):
    flush_bids(feed, 1, 10, 1.01)

    assert get_rejection_counts() == {"spike": 1}


def test_contradicted_tick_fires_no_alert(feed, client):
    alert = add_alert(client.user, "EUR/USD", "above", "2")

    assert get_fired_time(feed, alert, 1, 10, 1.01) is None


@pytest.mark.parametrize("tick", [create_tick("12:30:01", 10), create_tick("12:30:01", 1, ask=10)])
def test_unconfirmed_jump_is_not_published(feed, tick):
    flush_ticks(feed, create_tick("12:30:00", 1), tick)

    assert get_cached_quote()["ask"] == 1.0001


@pytest.mark.parametrize(
    ("bids", "expected_low"),
    [([1, 0.8, 0.81], 0.8), ([1, 0.9, 0.8, 0.7, 0.72], 0.7), ([1, 10, 0.8, 0.81], 0.8)],
    ids=["one gap", "successive gaps", "gap after a spike"],
)
def test_confirmed_jump_is_applied_exactly(feed, bids, expected_low):
    flush_bids(feed, *bids)

    assert list_candles("M1")[0][1:] == (1, 1, expected_low, bids[-1])


def test_confirmed_jump_fires_an_alert_at_its_own_time(feed, client):
    alert = add_alert(client.user, "EUR/USD", "below", "0.805")

    assert get_fired_time(feed, alert, 1, 0.8, 0.81) == create_tick("12:30:01", 0.8).time


def test_first_tick_after_a_restart_is_compared_with_the_stored_one(feed):
    flush_bids(feed, 1)

    flush_bids(start_feed(), 10)

    assert get_cached_quote()["bid"] == 1
