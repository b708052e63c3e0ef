from datetime import timedelta
from functools import partial

import pytest
import sqlalchemy as sa

from tests.alerts.support import (
    create_event,
    list_alerts,
    list_notifications,
    list_titles,
    patch_alert,
    post_price_alert,
    post_reminder,
    update_event,
)
from tests.support import run_concurrently
from tickwire.alerts.models import SentReminder
from tickwire.alerts.reminders import delete_old_sent_reminders, send_due_reminders
from tickwire.core.database import db, get_utc_now


@pytest.fixture
def event(app):
    return create_event()


def test_reminder_embeds_its_event(client, event):
    assert post_reminder(client, event).json["event"]["title"] == "Payrolls"


@pytest.mark.parametrize("lead_minutes", [0, 10, 5.5, None])
def test_other_lead_times_are_refused(client, event, lead_minutes):
    assert post_reminder(client, event, leadMinutes=lead_minutes).json["reason"] == "invalid_input"


@pytest.mark.parametrize(
    ("values", "reason"),
    [({"cancelled": True}, "event_cancelled"), ({"all_day": True}, "event_has_no_time")],
)
def test_cancelled_or_all_day_event_is_refused(client, values, reason):
    assert post_reminder(client, create_event(**values)).json["reason"] == reason


def test_passed_lead_time_is_refused(client):
    event = create_event(time=get_utc_now() + timedelta(minutes=10))

    assert post_reminder(client, event).json["reason"] == "reminder_time_passed"


def test_reminders_share_the_limit_with_price_alerts(client, event, monkeypatch):
    monkeypatch.setattr("tickwire.alerts.service.MAX_ALERT_COUNT", 1)
    post_price_alert(client)

    assert post_reminder(client, event).json["reason"] == "too_many_alerts"


@pytest.mark.parametrize("lead_minutes", [5, 15, 60])
def test_reminder_is_sent_at_its_lead_time(client, event, sweep_at, lead_minutes):
    post_reminder(client, event, leadMinutes=lead_minutes)

    sweep_at(event.time, minutes=-lead_minutes, seconds=-1)
    assert list_titles() == []
    sweep_at(event.time, minutes=-lead_minutes, seconds=1)

    (notification,) = list_notifications()
    assert notification.title == f"In {lead_minutes} min: USD Payrolls"
    assert notification.body == "Forecast 200K, previous 180K."
    assert notification.link == f"/event/{event.id}"


def test_reminder_three_weeks_ahead_is_sent_once(client, sweep_at):
    event = create_event(time=get_utc_now() + timedelta(weeks=3))
    post_reminder(client, event)

    for minutes in (-10_000, -60, -14, -13, 1):
        sweep_at(event.time, minutes=minutes)

    assert len(list_titles()) == 1


def test_concurrent_sweeps_send_once(app, client, event, time_machine):
    post_reminder(client, event)
    time_machine.move_to(event.time - timedelta(minutes=14))

    run_concurrently(app, [send_due_reminders] * 4)

    assert len(list_titles()) == 1


def test_sent_reminder_is_inactive_with_its_time(client, event, sweep_at):
    post_reminder(client, event)

    sweep_at(event.time, minutes=-14)

    (alert,) = list_alerts(client)
    assert alert["active"] is False
    assert alert["firedAt"] is not None


def test_concurrent_requests_leave_one_reminder_for_an_event(app, client, event):
    responses = run_concurrently(app, [partial(post_reminder, client, event)] * 4)

    assert [response.json["id"] for response in responses] == [list_alerts(client)[0]["id"]] * 4


def test_second_reminder_of_an_event_replaces_the_first(client, event):
    patch_alert(client, post_reminder(client, event, sendsFigure=True).json, active=False)

    post_reminder(client, event, leadMinutes=60)

    (alert,) = list_alerts(client)
    assert (alert["leadMinutes"], alert["sendsFigure"], alert["active"]) == (60, False, True)


def test_reminder_switched_on_after_its_lead_time_sends_only_the_figure(client, event, sweep_at):
    alert = post_reminder(client, event, leadMinutes=5, sendsFigure=True).json
    sweep_at(event.time, minutes=-5)
    patch_alert(client, alert, active=False)
    patch_alert(client, alert, active=True)
    sweep_at(event.time, minutes=-2)
    update_event(event, actual="256K")

    sweep_at(event.time, seconds=2)

    assert list_titles() == ["In 5 min: USD Payrolls", "USD Payrolls: 256K"]


def test_reminder_missed_in_an_outage_is_not_sent_after_the_event(client, event, sweep_at):
    post_reminder(client, event)

    sweep_at(event.time, minutes=1)

    assert (list_titles(), list_alerts(client)[0]["active"]) == ([], False)


def test_switched_off_reminder_is_not_sent(client, event, sweep_at):
    patch_alert(client, post_reminder(client, event).json, active=False)

    sweep_at(event.time, minutes=-14)

    assert list_titles() == []


def test_sent_reminder_can_be_set_to_a_shorter_lead(client, event, sweep_at):
    alert = post_reminder(client, event).json
    sweep_at(event.time, minutes=-15)
    patch_alert(client, alert, leadMinutes=5)

    sweep_at(event.time, minutes=-5)

    assert list_titles() == ["In 15 min: USD Payrolls", "In 5 min: USD Payrolls"]


def test_figure_follows_the_reminder_once(client, event, sweep_at):
    post_reminder(client, event, sendsFigure=True)
    sweep_at(event.time, minutes=-15)
    sweep_at(event.time, seconds=2)
    update_event(event, actual="256K")

    sweep_at(event.time, seconds=4)
    sweep_at(event.time, seconds=6)

    assert list_titles() == ["In 15 min: USD Payrolls", "USD Payrolls: 256K"]
    assert list_alerts(client)[0]["active"] is False


def test_figure_alone_can_be_requested_just_before_the_release(client, sweep_at):
    event = create_event(time=get_utc_now() + timedelta(minutes=2))
    post_reminder(client, event, leadMinutes=None, sendsFigure=True)
    sweep_at(event.time, minutes=-1)
    update_event(event, actual="-0.4%")

    sweep_at(event.time, seconds=1)

    assert list_titles() == ["USD Payrolls: -0.4%"]


def test_figure_that_is_already_out_is_refused(client):
    event = create_event(time=get_utc_now(), actual="256K")

    response = post_reminder(client, event, leadMinutes=None, sendsFigure=True)

    assert response.json["reason"] == "event_released"


def test_reminder_is_deactivated_after_the_figure_timeout(client, event, sweep_at):
    post_reminder(client, event, sendsFigure=True)

    sweep_at(event.time, minutes=61)

    assert list_alerts(client)[0]["active"] is False


def test_records_of_old_reminders_are_deleted(client, event, sweep_at, time_machine):
    post_reminder(client, event)
    sweep_at(event.time, minutes=-14)
    time_machine.move_to(event.time + timedelta(days=2))

    delete_old_sent_reminders()

    assert db.session.scalars(sa.select(SentReminder)).all() == []
