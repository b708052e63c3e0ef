from datetime import timedelta

import pytest

from tests.alerts.support import (
    create_event,
    list_alerts,
    list_titles,
    patch_alert,
    post_reminder,
    update_event,
)
from tests.economic_calendar.support import NOW, build_item, import_event, import_items
from tests.support import capture_room_events

REMINDER = "In 5 min: USD Payrolls"
CANCELLED = "Cancelled: USD Payrolls"
RESCHEDULED = "Rescheduled: USD Payrolls"


@pytest.fixture
def event(client):
    event = create_event()
    post_reminder(client, event, leadMinutes=5)
    return event


def move_event(event, **offset):
    update_event(event, time=event.time + timedelta(**offset))


def test_event_that_moves_before_its_reminder_sends_one_notification(event, sweep_at):
    move_event(event, days=3)

    sweep_at(event.time, days=-3, minutes=-5)
    assert list_titles() == []
    sweep_at(event.time, minutes=-5)

    assert list_titles() == [REMINDER]


def test_move_is_published_to_the_users_room(client, event, sweep_at):
    move_event(event, days=3)

    with capture_room_events() as events:
        sweep_at(event.time, days=-3, minutes=-100)
        sweep_at(event.time, days=-3, minutes=-99)

    assert events == [(f"user:{client.user.id}", "changed", {"resource": "alerts"})]


@pytest.mark.parametrize("minutes_after_event", [-3, 30])
def test_postponement_after_the_reminder_is_reported_and_reminded_again(
    event, sweep_at, minutes_after_event
):
    sweep_at(event.time, minutes=-5)
    move_event(event, days=1)

    sweep_at(event.time, days=-1, minutes=minutes_after_event)
    sweep_at(event.time, minutes=-5)

    assert list_titles() == [REMINDER, RESCHEDULED, REMINDER]


def test_reminder_that_is_due_again_replaces_the_notice(event, sweep_at):
    sweep_at(event.time, minutes=-5)
    move_event(event, minutes=1)

    sweep_at(event.time, minutes=-4)

    assert list_titles() == [REMINDER, "In 4 min: USD Payrolls"]


def test_event_that_moves_into_the_past_is_reported(event, sweep_at):
    move_event(event, minutes=-60)

    sweep_at(event.time, minutes=1)
    sweep_at(event.time, minutes=2)

    assert list_titles() == ["Earlier than scheduled: USD Payrolls"]


@pytest.mark.parametrize("minutes", [-1, 1])
def test_time_corrected_after_the_release_sends_nothing(event, sweep_at, minutes):
    sweep_at(event.time, minutes=-5)
    move_event(event, minutes=minutes)

    sweep_at(event.time, minutes=10)

    assert list_titles() == [REMINDER]


def test_cancellation_switches_the_reminder_off(client, event, sweep_at):
    update_event(event, cancelled=True)

    sweep_at(event.time, minutes=-100)

    assert list_alerts(client)[0]["active"] is False


@pytest.mark.parametrize(
    ("change", "expected_title"),
    [({"cancelled": True}, CANCELLED), ({"all_day": True}, RESCHEDULED)],
)
def test_event_that_loses_its_time_is_reported_once(event, sweep_at, change, expected_title):
    update_event(event, **change)

    for minutes in (-100, -79, -78, -5):
        sweep_at(event.time, minutes=minutes)

    assert list_titles() == [expected_title]


def test_cancellation_is_reported_no_later_than_the_reminder_was_due(event, sweep_at):
    update_event(event, cancelled=True)

    sweep_at(event.time, minutes=-7)
    sweep_at(event.time, minutes=-5)

    assert list_titles() == [CANCELLED]


def test_cancellation_after_the_reminder_is_reported_once(event, sweep_at):
    sweep_at(event.time, minutes=-5)
    update_event(event, cancelled=True)

    sweep_at(event.time, minutes=-4)
    sweep_at(event.time, minutes=-3)

    assert list_titles() == [REMINDER, CANCELLED]


def test_event_omitted_from_one_reply_sends_only_its_reminder(event, sweep_at):
    update_event(event, cancelled=True)
    sweep_at(event.time, minutes=-100)
    update_event(event, cancelled=False)

    for minutes in (-85, -70, -5):
        sweep_at(event.time, minutes=minutes)

    assert list_titles() == [REMINDER]


def test_return_after_a_reported_cancellation_is_reported(event, sweep_at):
    update_event(event, cancelled=True)
    sweep_at(event.time, minutes=-100)
    sweep_at(event.time, minutes=-79)
    update_event(event, cancelled=False)

    sweep_at(event.time, minutes=-60)
    sweep_at(event.time, minutes=-5)

    assert list_titles() == [CANCELLED, "Reminder on again: USD Payrolls", REMINDER]


def test_event_that_returns_with_its_figure_sends_the_figure(client, event, sweep_at):
    post_reminder(client, event, leadMinutes=None, sendsFigure=True)
    update_event(event, cancelled=True)
    sweep_at(event.time, seconds=-10)
    update_event(event, cancelled=False, actual="256K")

    sweep_at(event.time, seconds=5)

    assert list_titles() == ["USD Payrolls: 256K"]


def test_reminder_that_the_user_switched_off_ignores_its_event(client, event, sweep_at):
    patch_alert(client, list_alerts(client)[0], active=False)
    update_event(event, cancelled=True)
    sweep_at(event.time, minutes=-5)
    update_event(event, cancelled=False, time=event.time + timedelta(days=1))

    sweep_at(event.time, minutes=-5)

    assert list_titles() == []


def test_reminder_follows_an_imported_event_without_an_id_from_friday_to_monday(
    create_client, sweep_at, time_machine
):
    time_machine.move_to(NOW)
    event = import_event(day=8)
    post_reminder(create_client("client@example.test"), event, leadMinutes=5)

    import_items(build_item(day=11))
    sweep_at(event.time, days=-3, minutes=-5)
    sweep_at(event.time, minutes=-5)

    assert (event.time.day, list_titles()) == (11, [REMINDER])
