from datetime import timedelta

import pytest

from tests.alerts.support import (
    create_event,
    list_alerts,
    list_notifications,
    list_titles,
    post_reminder,
    update_event,
)
from tickwire.alerts.spread_alerts import update_spread_alerts
from tickwire.core.database import db, get_utc_now
from tickwire.gateways.quote_source import Tick
from tickwire.market.models import MinuteSpread


def store_spread(time, pips):
    db.session.add(MinuteSpread(symbol="EUR/USD", t=time, mean=pips / 1e4, peak=pips / 1e4))
    db.session.commit()


@pytest.fixture
def event(app):
    """A release in the current minute, with a usual spread of 0.9 pips, which is wide from 1.9."""
    time = get_utc_now().replace(second=0, microsecond=0)
    for minutes in range(1, 31):
        store_spread(time - timedelta(minutes=minutes), 0.9)
    return create_event(time=time)


def post_spread_alert(client, event, symbol="EUR/USD"):
    body = {"type": "spread", "eventId": str(event.id), "symbol": symbol}
    return client.post("/alerts", json=body)


def replay_spreads(monitor, release_time, pips_by_second):
    monitor.synchronize_alerts()
    for second, pips in pips_by_second.items():
        time = release_time + timedelta(seconds=second)
        monitor.check_tick(Tick("EUR/USD", time, 1.1, 1.1 + pips / 1e4))
    monitor.synchronize_alerts()


@pytest.mark.parametrize(
    ("pips_by_second", "expected_count"),
    [
        ({0: 1.9, 5: 1.8, 15: 1.8}, 1),
        ({0: 4, 5: 1, 15: 1, 20: 4, 25: 1, 40: 1}, 1),
        ({0: 4, 5: 1, 14: 1}, 0),
        ({0: 4, 5: 1, 10: 4, 11: 1, 20: 1}, 0),
        ({0: 1, 60: 1}, 0),
        ({-60: 4, -50: 1, -30: 1, 1: 1}, 0),
        ({0: 4, 3595: 1, 3605: 1}, 0),
    ],
    ids=["normal", "twice", "9 s", "interrupted", "never wide", "before release", "expired"],
)
def test_alert_needs_ten_normal_seconds_after_a_wide_spread(
    client, monitor, event, pips_by_second, expected_count
):
    post_spread_alert(client, event)

    replay_spreads(monitor, event.time, pips_by_second)

    assert len(list_titles()) == expected_count


def test_widening_before_the_alert_was_set_counts(client, monitor, event):
    store_spread(event.time, 4)
    post_spread_alert(client, event)

    replay_spreads(monitor, event.time, {70: 1.2, 80: 1.2})

    (push,) = list_notifications()
    assert push.title == "EUR/USD spread is back to normal"
    assert (push.body, push.link) == ("The spread is 1.2 pips.", f"/event/{event.id}")


def test_repeated_request_keeps_one_alert_beside_the_reminder(client, event):
    post_reminder(client, event, leadMinutes=None, sendsFigure=True)

    for _ in range(2):
        post_spread_alert(client, event)

    assert [alert["type"] for alert in list_alerts(client)] == ["spread", "event"]


def test_alert_follows_a_postponed_release(client, monitor, event):
    post_spread_alert(client, event)
    monitor.synchronize_alerts()
    update_event(event, time=event.time + timedelta(hours=2))

    update_spread_alerts()
    replay_spreads(monitor, event.time, {0: 4, 5: 1, 15: 1})

    assert len(list_titles()) == 1


@pytest.mark.parametrize(("minutes", "is_active"), [(59, True), (60, False)])
def test_alert_expires_an_hour_after_the_release(client, event, time_machine, minutes, is_active):
    post_spread_alert(client, event)
    time_machine.move_to(event.time + timedelta(minutes=minutes))

    update_spread_alerts()

    assert list_alerts(client)[0]["active"] is is_active


def test_old_release_is_refused(client, event):
    update_event(event, time=event.time - timedelta(hours=1))

    assert post_spread_alert(client, event).json["reason"] == "spread_alert_expired"


def test_symbol_without_stored_spreads_is_refused(client, event):
    assert post_spread_alert(client, event, "USD/JPY").json["reason"] == "no_usual_spread"
