import csv
from contextlib import closing
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
import sqlalchemy as sa

from tests.alerts.support import (
    list_alerts,
    list_notifications,
    list_titles,
    patch_alert,
    post_price_alert,
)
from tests.support import capture_room_events
from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.auth.models import User
from tickwire.core.database import db
from tickwire.gateways.quote_source import Tick

TICK_TIME = datetime(2026, 3, 6, 13, 30, tzinfo=UTC)
OUTAGE = sa.exc.OperationalError("INSERT", None, ConnectionError())


def check_bids(monitor, *bids):
    for bid in bids:
        monitor.check_tick(Tick("EUR/USD", TICK_TIME, bid, bid + 0.0002))


def replay_bids(monitor, *bids):
    monitor.synchronize_alerts()
    check_bids(monitor, *bids)
    monitor.synchronize_alerts()


def test_fired_alert_is_inactive_with_the_ticks_time(client, monitor):
    post_price_alert(client, "above", 1.1)

    replay_bids(monitor, 1.1)

    (alert,) = list_alerts(client)
    assert (alert["active"], alert["firedAt"]) == (False, "2026-03-06T13:30:00Z")


def test_notification_names_the_level_and_opens_the_chart(client, monitor):
    post_price_alert(client, "below", 1.1)

    replay_bids(monitor, 1.0998)

    (notification,) = list_notifications()
    assert notification.title == "EUR/USD fell below 1.10000"
    assert notification.body == "The bid reached 1.09980."
    assert notification.link == "/chart/EURUSD"


@pytest.mark.parametrize(
    "bids",
    [(1.09, 1.1001, 1.09), (1.05, 1.15), (1.11, 1.09, 1.11)],
    ids=["spike", "gap", "two crossings"],
)
def test_alert_fires_once(client, monitor, bids):
    post_price_alert(client, "above", 1.1)

    replay_bids(monitor, *bids)

    assert len(list_titles()) == 1


def test_ask_past_the_level_does_not_fire(client, monitor):
    post_price_alert(client, "above", 1.1)

    replay_bids(monitor, 1.0999)

    assert list_titles() == []


def test_firing_sends_the_user_what_a_refetch_would_change(client, monitor):
    post_price_alert(client)

    with capture_room_events() as events:
        replay_bids(monitor, 1.2)

    [alert] = client.get("/alerts").json["items"]
    item = {"id": alert["id"], "active": False, "firedAt": alert["firedAt"]}
    patches = {"alerts": {"items": [item]}, "notifications": {"unreadCount": 1}}
    assert events == [
        (f"user:{client.user.id}", "changed", {"resource": resource, "patch": patch})
        for resource, patch in patches.items()
    ]


def test_new_monitor_rebuilds_the_index(client):
    post_price_alert(client)

    with closing(PriceAlertMonitor()) as monitor:
        replay_bids(monitor, 1.2)

    assert len(list_titles()) == 1


def test_changes_are_followed_without_a_reload(client, monitor, caplog):
    post_price_alert(client)

    monitor.synchronize_alerts()

    assert (monitor.level_count, caplog.messages) == (1, [])


def test_edit_that_the_index_has_not_seen_prevents_the_old_level(client, monitor):
    alert = post_price_alert(client, "above", 1.1).json
    monitor.synchronize_alerts()
    patch_alert(client, alert, price=1.2)

    check_bids(monitor, 1.15)
    replay_bids(monitor, 1.2)

    assert list_titles() == ["EUR/USD rose above 1.20000"]


def test_alert_switched_on_again_fires_again(client, monitor):
    alert = post_price_alert(client).json
    replay_bids(monitor, 1.2)
    patch_alert(client, alert, active=True)

    replay_bids(monitor, 1.2)

    assert len(list_titles()) == 2


@pytest.mark.parametrize("change", ["switch off", "delete", "delete user"])
def test_index_drops_an_alert_that_is_no_longer_active(client, monitor, change):
    alert = post_price_alert(client).json
    monitor.synchronize_alerts()

    if change == "switch off":
        patch_alert(client, alert, active=False)
    elif change == "delete":
        client.delete(f"/alerts/{alert['id']}")
    else:
        db.session.execute(sa.delete(User))
        db.session.commit()
    monitor.synchronize_alerts()

    assert monitor.level_count == 0


def test_two_monitors_fire_an_alert_once(client, monitor):
    post_price_alert(client)
    monitor.synchronize_alerts()

    with closing(PriceAlertMonitor()) as second_monitor:
        replay_bids(second_monitor, 1.2)
    check_bids(monitor, 1.2)
    monitor.synchronize_alerts()

    assert len(list_titles()) == 1


def test_failed_commit_changes_nothing_and_is_retried(client, monitor):
    post_price_alert(client)

    with patch("tickwire.alerts.firing.queue_messages", side_effect=OUTAGE):
        replay_bids(monitor, 1.2, 1.0)
    assert list_alerts(client)[0]["active"] is True
    monitor.synchronize_alerts()

    assert len(list_titles()) == 1


def test_change_during_a_lost_connection_is_recovered(client, monitor):
    monitor.synchronize_alerts()
    terminated = db.session.scalars(
        sa.text("""
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND query = 'SELECT 1' AND state = 'idle'
        """)
    ).all()
    post_price_alert(client)

    monitor.synchronize_alerts()
    replay_bids(monitor, 1.2)

    assert (terminated, len(list_titles())) == ([True], 1)


def test_large_jump_is_committed_whole_by_one_call(client, monitor, monkeypatch):
    monkeypatch.setattr("tickwire.alerts.monitor.MAX_FIRINGS_PER_COMMIT", 2)
    for _ in range(3):
        post_price_alert(client)

    replay_bids(monitor, 1.2)

    assert len(list_titles()) == 3


def test_brexit_night_fires_an_alert_below_99_once(client, monitor, sample_directory):
    post_price_alert(client, "below", 99.0, "USD/JPY")

    with (sample_directory / "ticks/USDJPY_2016-06-24.csv").open() as file:
        for index, row in enumerate(csv.DictReader(file)):
            if index % 100 == 0:
                monitor.synchronize_alerts()
            time = datetime.fromisoformat(row["time"])
            monitor.check_tick(Tick("USD/JPY", time, float(row["bid"]), float(row["ask"])))
    monitor.synchronize_alerts()

    assert list_titles() == ["USD/JPY fell below 99.000"]
    assert list_alerts(client)[0]["firedAt"] == "2016-06-24T02:43:48.375000Z"
