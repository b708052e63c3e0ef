import pytest
import sqlalchemy as sa

from tests.alerts.support import create_event, list_alerts, patch_alert, post_reminder
from tickwire.auth.models import User
from tickwire.core.database import db


@pytest.fixture
def event(client):
    event = create_event()
    post_reminder(client, event)
    return event


def list_scheduled_titles(client):
    return [reminder["title"] for reminder in client.get("/alerts/schedule").json["items"]]


def test_schedule_has_the_text_of_the_push(client, event):
    (reminder,) = client.get("/alerts/schedule").json["items"]

    assert reminder["title"] == "In 15 min: USD Payrolls"
    assert reminder["body"] == "Forecast 200K, previous 180K."


def test_schedule_is_in_the_users_language(client, event):
    db.session.execute(sa.update(User).values(language="fr"))
    db.session.commit()

    assert list_scheduled_titles(client)[0].startswith("Dans 15")


@pytest.mark.parametrize(
    ("minutes", "expected_titles"), [(-14, ["In 14 min: USD Payrolls"]), (1, [])]
)
def test_sent_reminder_stays_until_its_event(client, event, sweep_at, minutes, expected_titles):
    sweep_at(event.time, minutes=minutes)

    assert list_scheduled_titles(client) == expected_titles


def test_schedule_omits_a_reminder_that_is_switched_off(client, event):
    patch_alert(client, list_alerts(client)[0], active=False)

    assert list_scheduled_titles(client) == []


def test_schedule_omits_other_users_reminders(other_client, event):
    assert list_scheduled_titles(other_client) == []
