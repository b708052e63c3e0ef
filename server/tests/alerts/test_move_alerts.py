import uuid
from contextlib import closing
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.alerts.support import (
    list_alerts,
    list_notifications,
    list_titles,
    patch_alert,
    post_move_alert,
    post_price_alert,
    store_bid,
)
from tickwire.alerts.models import WINDOW_MINUTES
from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.alerts.move_index import BidHistory, MoveIndex, MoveTrigger
from tickwire.core.database import db, get_utc_now
from tickwire.gateways.quote_source import Tick
from tickwire.market.models import Candle

START_TIME = get_utc_now()


def replay_ticks(monitor, bids_by_second, start_time=START_TIME):
    monitor.synchronize_alerts()
    for second, bid in bids_by_second.items():
        monitor.check_tick(Tick("EUR/USD", start_time + timedelta(seconds=second), bid, bid))
    monitor.synchronize_alerts()


def store_candle(minutes_ago, high, low):
    time = get_utc_now().replace(second=0, microsecond=0) - timedelta(minutes=minutes_ago)
    db.session.add(Candle(symbol="EUR/USD", frame="M1", t=time, o=low, h=high, l=low, c=low))
    db.session.commit()


@pytest.mark.parametrize(
    ("bids_by_second", "expected_titles"),
    [
        ({0: 1.1, 300: 1.102}, ["EUR/USD rose 20.0 pips within 5 min"]),
        ({0: 1.1, 1: 1.101, 2: 1.0985}, ["EUR/USD fell 25.0 pips within 5 min"]),
        ({0: 1.1, 1: 1.103, 2: 1.1, 3: 1.103}, ["EUR/USD rose 30.0 pips within 5 min"]),
        ({0: 1.1, 1: 1.10199}, []),
        ({0: 1.1, 200: 1.101, 301: 1.102}, []),
    ],
    ids=["exact distance", "fall from the high", "second move", "too short", "too slow"],
)
def test_move_alert_fires_once_at_its_distance(client, monitor, bids_by_second, expected_titles):
    post_move_alert(client)

    replay_ticks(monitor, bids_by_second)

    assert list_titles() == expected_titles


def test_each_window_is_measured_separately(client, monitor):
    for minutes in (1, 5, 15, 60):
        post_move_alert(client, windowMinutes=minutes)

    replay_ticks(monitor, {0: 1.1, 600: 1.102})

    fired_windows = {alert["windowMinutes"] for alert in list_alerts(client) if alert["firedAt"]}
    assert fired_windows == {15, 60}


def test_window_includes_the_ticks_before_the_alert(client, monitor):
    replay_ticks(monitor, {0: 1.1, 1: 1.101})
    post_move_alert(client)

    replay_ticks(monitor, {2: 1.102})

    assert len(list_titles()) == 1


def test_restarted_feed_takes_the_window_from_the_candles(client):
    store_candle(2, high=1.101, low=1.1)
    post_move_alert(client)

    with closing(PriceAlertMonitor()) as monitor:
        replay_ticks(monitor, {0: 1.102}, get_utc_now())

    assert len(list_titles()) == 1


def test_edit_replaces_the_distance(client, monitor):
    alert = post_move_alert(client).json
    monitor.synchronize_alerts()
    patch_alert(client, alert, pips=50)

    replay_ticks(monitor, {0: 1.1, 1: 1.103, 2: 1.105})

    assert list_titles() == ["EUR/USD rose 50.0 pips within 5 min"]


def test_move_that_has_already_happened_is_refused(client):
    store_candle(3, high=1.1025, low=1.1)
    store_bid(1.1)

    refusal = post_move_alert(client).json

    assert (refusal["reason"], refusal["details"]) == ("move_already_reached", {"pips": 25})


def test_move_before_the_window_is_ignored(client):
    store_candle(7, high=1.1025, low=1.1)
    store_bid(1.1)

    assert post_move_alert(client).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [{"pips": 0}, {"windowMinutes": 30}, {"price": 1.1}, {"note": "x" * 101}, {"symbol": "A/B"}],
)
def test_invalid_move_alert_is_refused(client, fields):
    assert 400 <= post_move_alert(client, **fields).status_code < 500


@pytest.mark.parametrize("post_alert", [post_price_alert, post_move_alert])
def test_note_follows_the_push_text_as_one_line(client, monitor, post_alert):
    patch_alert(client, post_alert(client).json, note=" Close 50% \n of {it} ")

    replay_ticks(monitor, {0: 1.09, 1: 1.1})

    assert list_notifications()[0].body == "The bid reached 1.10000.\nClose 50% of {it}"


@given(
    steps=st.lists(st.tuples(st.integers(0, 400), st.integers(-9, 9))),
    alerts=st.lists(st.tuples(st.sampled_from(WINDOW_MINUTES), st.integers(1, 20)), max_size=5),
)
def test_index_fires_at_the_same_tick_as_a_scan(steps, alerts):
    triggers = {MoveTrigger(uuid.uuid4(), 1, "EUR/USD", *alert) for alert in alerts}
    index, history, ticks = MoveIndex(triggers), BidHistory(), []
    time, bid = START_TIME, 1000
    for seconds, change in steps:
        time, bid = time + timedelta(seconds=seconds), bid + change
        ticks.append(Tick("EUR/USD", time, bid, bid))
        history.add_range(time, bid, bid)

        reached = {trigger for trigger, _ in index.pop_reached_triggers(ticks[-1], history)}

        assert reached == {
            trigger
            for trigger in triggers
            for tick in ticks
            if time - tick.time <= timedelta(minutes=trigger.window_minutes)
            and abs(bid - tick.bid) >= trigger.distance
        }
        triggers -= reached
