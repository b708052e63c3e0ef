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


@pytest.fixture
def event(app):
    return create_event(series_key="US:payrolls")


def create_next_event(event, **values):
    defaults = {"series_key": event.series_key, "time": event.time + timedelta(days=28)}
    return create_event(**defaults | values)


def test_reminder_covers_a_release_that_is_listed_later(client, event, sweep_at):
    post_reminder(client, event, repeats=True)
    sweep_at(event.time, minutes=-15)
    sweep_at(event.time, days=1)
    next_event = create_next_event(event)

    sweep_at(next_event.time, minutes=-15)
    sweep_at(next_event.time, minutes=-14)

    assert list_titles() == ["In 15 min: USD Payrolls"] * 2


def test_other_series_is_not_covered(client, event, sweep_at):
    post_reminder(client, event, repeats=True)
    other_event = create_next_event(event, series_key="US:adp")

    sweep_at(other_event.time, minutes=-15)

    assert list_titles() == []


def test_cancelled_release_does_not_end_the_series(client, event, sweep_at):
    post_reminder(client, event, repeats=True)
    update_event(event, cancelled=True)
    sweep_at(event.time, minutes=-15)

    sweep_at(create_next_event(event).time, minutes=-15)

    assert list_titles() == ["In 15 min: USD Payrolls"]


def test_alert_and_schedule_list_the_upcoming_releases(client, event):
    expected_ids = [str(event.id), str(create_next_event(event).id)]

    alert = post_reminder(client, event, repeats=True).json

    schedule = client.get("/alerts/schedule").json["items"]
    assert [event["id"] for event in alert["upcomingEvents"]] == expected_ids
    assert [entry["events"][0]["id"] for entry in schedule] == expected_ids


def test_ending_the_repetition_keeps_the_next_release(client, event, sweep_at):
    alert = post_reminder(client, event, repeats=True).json
    next_event = create_next_event(event)
    sweep_at(event.time, days=1)

    patch_alert(client, alert, repeats=False)

    (alert,) = list_alerts(client)
    assert (alert["eventId"], alert["active"]) == (str(next_event.id), True)
