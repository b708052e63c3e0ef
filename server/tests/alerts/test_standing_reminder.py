from datetime import datetime, timedelta

import pytest

from tests.alerts.support import (
    create_event,
    list_alerts,
    list_notifications,
    list_titles,
    post_reminder,
    update_event,
)
from tickwire.core.database import get_utc_now


def post_standing_reminder(client, **fields):
    return client.post("/alerts", json={"type": "portfolio", "leadMinutes": 15, **fields})


@pytest.fixture(autouse=True)
def portfolio(client):
    client.post("/portfolios", json={"name": "Asia", "symbols": ["AUD/NZD", "USD/JPY"]})


@pytest.fixture
def simultaneous_events(app):
    payrolls = create_event()
    return payrolls, create_event(time=payrolls.time, title="Unemployment")


def test_second_standing_reminder_is_refused(client):
    post_standing_reminder(client)

    assert post_standing_reminder(client).json["reason"] == "standing_reminder_exists"


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({"currency": "USD"}, 1),
        ({"currency": "JPY"}, 1),
        ({"currency": "GBP"}, 0),
        ({"currency": None}, 0),
        ({"impact": 2}, 0),
        ({"cancelled": True}, 0),
        ({"all_day": True}, 0),
    ],
)
def test_only_high_volatility_events_of_the_portfolios_count(
    client, sweep_at, values, expected_count
):
    post_standing_reminder(client)

    sweep_at(create_event(**values).time, minutes=-14)

    assert len(list_titles()) == expected_count


def test_another_users_portfolio_does_not_count(other_client, sweep_at):
    post_standing_reminder(other_client)

    sweep_at(create_event().time, minutes=-14)

    assert list_titles() == []


def test_standing_reminder_stays_active_for_later_events(client, sweep_at):
    post_standing_reminder(client)
    first_event = create_event()
    second_event = create_event(time=first_event.time + timedelta(days=1), title="CPI")

    for event in (first_event, second_event):
        sweep_at(event.time, minutes=-15)
        sweep_at(event.time, minutes=-14)

    assert list_titles() == ["In 15 min: USD Payrolls", "In 15 min: USD CPI"]
    assert list_alerts(client)[0]["active"] is True


def test_simultaneous_releases_make_one_notification(client, simultaneous_events, sweep_at):
    post_standing_reminder(client)

    sweep_at(simultaneous_events[0].time, minutes=-15)

    (notification,) = list_notifications()
    assert notification.body == "USD Payrolls\nUSD Unemployment"


def test_event_with_its_own_reminder_is_not_sent_twice(client, sweep_at):
    event = create_event()
    post_standing_reminder(client)
    post_reminder(client, event)

    sweep_at(event.time, minutes=-15)

    assert list_titles() == ["In 15 min: USD Payrolls"]


def test_figures_seconds_apart_make_one_notification(client, simultaneous_events, sweep_at):
    payrolls, unemployment = simultaneous_events
    post_standing_reminder(client, leadMinutes=None, sendsFigure=True)

    update_event(payrolls, actual="256K")
    sweep_at(payrolls.time, seconds=2)
    update_event(unemployment, actual="4.1%")
    sweep_at(payrolls.time, seconds=6)

    (notification,) = list_notifications()
    assert notification.body == "USD Payrolls: 256K\nUSD Unemployment: 4.1%"


def test_figure_is_sent_alone_after_the_grouping_delay(client, simultaneous_events, sweep_at):
    payrolls, _ = simultaneous_events
    post_standing_reminder(client, leadMinutes=None, sendsFigure=True)
    update_event(payrolls, actual="256K")

    sweep_at(payrolls.time, seconds=31)

    assert list_titles() == ["USD Payrolls: 256K"]


def test_figure_released_before_activation_is_not_sent(client, sweep_at):
    create_event(time=get_utc_now() - timedelta(minutes=5), actual="256K")
    post_standing_reminder(client, sendsFigure=True)

    sweep_at(get_utc_now())

    assert list_titles() == []


def test_cancellation_after_the_standing_reminder_is_reported(
    client, simultaneous_events, sweep_at
):
    post_standing_reminder(client)
    sweep_at(simultaneous_events[0].time, minutes=-15)
    for event in simultaneous_events:
        update_event(event, cancelled=True)

    sweep_at(simultaneous_events[0].time, minutes=-14)

    assert list_titles()[1:] == ["Cancelled: USD Payrolls, USD Unemployment"]


def test_corrected_time_does_not_repeat_the_figure(client, sweep_at):
    post_standing_reminder(client, leadMinutes=None, sendsFigure=True)
    event = create_event(actual="256K")
    sweep_at(event.time, seconds=2)
    update_event(event, time=event.time + timedelta(minutes=1))

    sweep_at(event.time, seconds=2)

    assert list_titles() == ["USD Payrolls: 256K"]


def test_schedule_groups_simultaneous_events_once(client, simultaneous_events):
    payrolls, _ = simultaneous_events
    post_standing_reminder(client)
    post_reminder(client, payrolls)

    (reminder,) = client.get("/alerts/schedule").json["items"]

    assert datetime.fromisoformat(reminder["fireAt"]) == payrolls.time - timedelta(minutes=15)
    assert [event["title"] for event in reminder["events"]] == ["Payrolls", "Unemployment"]


def test_cnh_pair_matches_cny_events(client, sweep_at):
    client.post("/portfolios", json={"name": "China", "symbols": ["USD/CNH"]})
    post_standing_reminder(client)

    sweep_at(create_event(currency="CNY").time, minutes=-14)

    assert len(list_titles()) == 1
