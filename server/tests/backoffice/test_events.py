from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from tests.backoffice.support import get_text, list_staff_notes
from tickwire.backoffice import audit
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent


@pytest.fixture
def event(app):
    time = datetime(2026, 3, 6, 13, 30, 15, tzinfo=UTC)
    event = EconomicEvent(time=time, country="US", title="Retail sales", impact=3, forecast="0.3%")
    db.session.add(event)
    db.session.commit()
    return event


@pytest.fixture
def submit_form(console, event):
    """Open the event's form, and return a function that submits it with some fields changed."""
    return console.open_form(f"/events/{event.id}").submit


def test_actual_reaches_the_app(guest, event, submit_form):
    submit_form(actual="0.7%")

    assert guest.get(f"/events/{event.id}").json["actual"] == "0.7%"


def test_entry_states_the_old_and_new_values(submit_form):
    submit_form(actual="0.7%", impact="2")

    assert list_staff_notes() == ["Actual: empty → 0.7%\nVolatility: High → Medium"]


def test_field_that_was_imported_meanwhile_is_not_overwritten(event, submit_form):
    event.actual = "0.7%"
    db.session.commit()

    submit_form(impact="2")

    db.session.refresh(event)
    assert (event.actual, list(event.source_values)) == ("0.7%", ["impact"])


def test_correction_is_rolled_back_if_its_entry_fails(guest, event, submit_form, monkeypatch):
    monkeypatch.setattr(audit, "add_entry", Mock(side_effect=RuntimeError))

    assert submit_form(actual="0.7%").status_code == 500

    assert guest.get(f"/events/{event.id}").json["actual"] is None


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


def test_entry_of_a_restore_states_the_restored_values(console, event, submit_form):
    submit_form(forecast="0.4%")

    console.post(f"/events/{event.id}/restore")

    assert list_staff_notes()[-1] == "Forecast: 0.4% → 0.3%"


@pytest.mark.parametrize("day", ["2026-03-05", "2026-03-07"])
def test_list_omits_the_events_of_other_days(console, event, day):
    assert "No events found" in get_text(console.get("/events/", date=day))


def get_description(guest, event, language):
    return guest.get(f"/events/{event.id}/description?language={language}").json["text"]


def test_description_replaces_the_standard_text_in_its_language_only(guest, console, event):
    console.open_form(f"/events/{event.id}/description?language=fr").submit(text="Les ventes.")

    assert get_description(guest, event, "fr") == "Les ventes."
    assert get_description(guest, event, "it").startswith("La variazione delle vendite")
    assert list_staff_notes() == ["French: standard → Les ventes."]


def test_empty_description_restores_the_standard_text(guest, console, event):
    form = console.open_form(f"/events/{event.id}/description")
    form.submit(text="Shop sales.")

    form.submit(text="")

    assert get_description(guest, event, "en").startswith("The change in what shops sold.")
