import re
from datetime import UTC, datetime

import pytest

from tests.backoffice.support import SEMINAR_FIELDS, get_text, list_staff_actions
from tests.seminars.support import add_seminar, fetch_seminar, post_registration
from tickwire.seminars import editing


@pytest.fixture
def seminar(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)
    post_registration(other_client, seminar)
    return seminar


def test_times_are_typed_in_the_seminars_zone(console, client):
    console.post("/seminars/new", **SEMINAR_FIELDS)

    (seminar,) = client.get("/seminars").json["items"]
    assert seminar["startsAt"] == "2099-01-20T17:00:00Z"


def test_times_are_shown_in_the_seminars_zone(console):
    seminar = add_seminar(starts_at=datetime(2099, 1, 20, 17, tzinfo=UTC), time_zone="Asia/Tokyo")

    assert 'value="2099-01-21T02:00"' in console.get(f"/seminars/{seminar.id}").text


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"city": ""}, "needs a city"),
        ({"online": "y"}, "needs an https joining link"),
        ({"seats": "9" * 30}, "Seats must be from 1"),
        ({"starts_at": "0001-01-01T00:00"}, "Enter a year from 1970"),
        ({"starts_at": "2099-03-29T02:30"}, "The clocks skip this time"),
        ({"starts_at": "tomorrow"}, "Not a valid datetime"),
        ({"time_zone": "../UTC"}, "Not a valid choice"),
    ],
)
def test_refused_form_names_the_cause_and_keeps_the_text(console, changes, expected_message):
    response = console.post("/seminars/new", **SEMINAR_FIELDS | changes)

    assert expected_message in get_text(response)
    assert 'value="Trading the news"' in response.text
    assert list_staff_actions() == []


def test_form_of_an_online_seminar_has_the_box_ticked(console):
    assert console.open_form(f"/seminars/{add_seminar().id}").get_value("online") == "y"


def test_new_time_zone_keeps_the_typed_times(console, client):
    seminar = add_seminar(starts_at=datetime(2099, 1, 20, 17, tzinfo=UTC))

    console.open_form(f"/seminars/{seminar.id}").submit(time_zone="Asia/Tokyo")

    assert fetch_seminar(client, seminar)["startsAt"] == "2099-01-20T08:00:00Z"


def test_edit_reaches_the_app(console, client, seminar):
    console.post(f"/seminars/{seminar.id}", **SEMINAR_FIELDS)

    assert fetch_seminar(client, seminar)["city"] == "Prague"
    assert list_staff_actions() == ["seminar_changed"]


def test_seats_cannot_fall_below_those_taken(console, seminar):
    response = console.post(f"/seminars/{seminar.id}", **SEMINAR_FIELDS | {"seats": "1"})

    assert "Seats Seats cannot be fewer than the 2 already taken." in get_text(response)


def test_page_lists_the_registrants(console, seminar):
    assert "other@example.test" in get_text(console.get(f"/seminars/{seminar.id}"))


def test_repeated_cancellation_is_audited_once(console, seminar):
    console.post(f"/seminars/{seminar.id}/cancel")
    console.post(f"/seminars/{seminar.id}/cancel")

    assert "Cancelled 2 of 10" in get_text(console.get("/seminars/"))
    assert list_staff_actions() == ["seminar_cancelled"]


def test_registrants_continue_on_the_next_page(console, seminar, monkeypatch):
    monkeypatch.setattr(editing, "REGISTRANT_PAGE_SIZE", 1)
    first_page = console.get(f"/seminars/{seminar.id}")
    next_query = re.search(r'href="([^"]+)">Next page', first_page.text)[1]

    next_page = console.get(f"/seminars/{seminar.id}{next_query}")

    assert "other@example.test" not in get_text(first_page)
    assert "other@example.test" in get_text(next_page)
