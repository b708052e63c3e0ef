import html
import re
from datetime import UTC, datetime

import pytest

from tests.backoffice.support import get_text, list_staff_actions, list_staff_entries
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent

FIELDS = {
    "title": "Retail sales",
    "time": "2026-03-06T13:30",
    "country": "US",
    "category": "other",
    "impact": "3",
    "forecast": "0.3%",
}


@pytest.fixture
def event(app):
    time = datetime(2026, 3, 6, 13, 30, 15, tzinfo=UTC)
    event = EconomicEvent(time=time, country="US", title="Retail sales", impact=3, forecast="0.3%")
    db.session.add(event)
    db.session.commit()
    return event


@pytest.fixture
def submit_form(console, event):
    """Opens the event's form, and returns a function that submits it with some fields changed."""
    page = console.get(f"/events/{event.id}").text
    hidden_fields = re.findall(r'name="(initial_\w+)" value="([^"]*)"', page)
    fields = FIELDS | {name: html.unescape(value) for name, value in hidden_fields}
    return lambda **changes: console.post(f"/events/{event.id}", **fields | changes)


def test_actual_reaches_the_app_and_is_audited(guest, event, submit_form):
    submit_form(actual="0.7%")

    assert guest.get(f"/events/{event.id}").json["actual"] == "0.7%"
    assert [entry.note for entry in list_staff_entries()] == ["Actual: 0.7%"]


def test_field_that_was_imported_meanwhile_is_not_overwritten(event, submit_form):
    event.actual = "0.7%"
    db.session.commit()

    submit_form(impact="2")

    db.session.refresh(event)
    assert (event.actual, list(event.source_values)) == ("0.7%", ["impact"])


def test_unchanged_form_is_no_correction(submit_form):
    assert submit_form().status_code == 303
    assert list_staff_actions() == []


def test_cancelled_event_stays_in_the_list(console, submit_form):
    submit_form(cancelled="y")

    assert "High Cancelled" in get_text(console.get("/events/", date="2026-03-06", q="retail"))


def test_page_shows_the_source_value_of_a_corrected_field(console, event, submit_form):
    submit_form(forecast="0.4%")

    assert "Forecast 0.3% Restore" in get_text(console.get(f"/events/{event.id}"))


def test_restore_discards_the_corrections(console, guest, event, submit_form):
    submit_form(forecast="0.4%")

    console.post(f"/events/{event.id}/restore")

    assert guest.get(f"/events/{event.id}").json["forecast"] == "0.3%"
