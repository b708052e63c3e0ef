import threading
from datetime import UTC, datetime, timedelta
from unittest.mock import patch

import pytest
import time_machine

from tests.seminars.support import (
    IN_PRAGUE,
    add_seminar,
    change_seminar,
    fetch_seminar,
    list_notifications,
    parse_attachment,
    post_registration,
)
from tests.support import capture_room_events, run_concurrently
from tickwire.core.database import atomic, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.core.languages import Language
from tickwire.seminars import messages
from tickwire.seminars.editing import cancel_seminar, list_all_seminars, list_registrants
from tickwire_dev.verification.clients import create_verified_user


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"title": " "}, "title"),
        ({"title": "x" * 151}, "title"),
        ({"description": "\x00"}, "description"),
        ({"seats": 0}, "seats"),
        ({"days_ahead": -1}, "starts_at"),
        ({"ends_at": get_utc_now()}, "ends_at"),
        ({"time_zone": "Mars/Olympus"}, "time_zone"),
        ({"joining_url": None}, "joining_url"),
        ({"joining_url": "javascript:void(0)"}, "joining_url"),
        ({"online": False}, "city"),
    ],
)
def test_invalid_details_name_their_field(app, overrides, expected_field):
    with pytest.raises(RefusalError) as refusal:
        add_seminar(**overrides)

    assert refusal.value.details == {"field": expected_field}


def test_seats_cannot_be_set_below_those_taken(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)
    post_registration(other_client, seminar)

    with pytest.raises(RefusalError, match="2 already taken"):
        change_seminar(seminar, seats=1)


def test_registration_waits_for_an_uncommitted_seat_reduction(app, client, other_client):
    seminar = add_seminar(seats=2)
    post_registration(other_client, seminar)
    is_reduced, has_response = threading.Event(), threading.Event()

    @atomic()
    def reduce_seats():
        change_seminar(seminar, seats=1)
        is_reduced.set()
        has_response.wait(timeout=1)

    def register_client():
        is_reduced.wait(timeout=10)
        response = post_registration(client, seminar)
        has_response.set()
        return response

    _, response = run_concurrently(app, [reduce_seats, register_client])

    assert response.json["reason"] == "seminar_full"


def test_moved_seminar_updates_the_same_calendar_entry(client):
    seminar = add_seminar()
    post_registration(client, seminar)
    starts_at = (seminar.starts_at + timedelta(hours=1)).replace(microsecond=0)

    change_seminar(seminar, starts_at=starts_at)

    original, update = map(parse_attachment, list_notifications())
    assert (update["uid"], update.start) == (original["uid"], starts_at)
    assert update["sequence"] > original["sequence"]


@pytest.mark.parametrize(
    ("changes", "expected_paragraphs"),
    [
        ({"title": "Gold"}, ["New title: Gold (previously Trading the news)"]),
        (
            {"starts_at": datetime(2099, 7, 1, 17, tzinfo=UTC), "language": Language.CZECH},
            [
                "New start: 1 July 2099, 19:00 (GMT+02:00) "
                "(previously 1 July 2099, 18:00 (GMT+02:00))",
                "New language: Czech (previously English)",
            ],
        ),
        ({"venue": "Hall 2"}, ["New location: Hall 2, Prague (previously Hall 1, Prague)"]),
    ],
)
def test_mail_names_what_changed(client, changes, expected_paragraphs):
    starts_at = datetime(2099, 7, 1, 16, tzinfo=UTC)
    seminar = add_seminar(starts_at=starts_at, time_zone="Europe/Prague", **IN_PRAGUE)
    post_registration(client, seminar)

    change_seminar(seminar, **changes)

    assert list_notifications()[-1].body.split("\n\n")[:-1] == expected_paragraphs


def test_each_client_reads_the_change_in_their_language(client, other_client):
    other_client.patch("/me", json={"language": "cs"})
    seminar = add_seminar()
    post_registration(client, seminar)
    post_registration(other_client, seminar)

    change_seminar(seminar, language=Language.POLISH)

    assert {push.body.splitlines()[0] for push in list_notifications("push")} == {
        "New language: Polish (previously English)",
        "Nový jazyk: polština (původně angličtina)",
    }


def test_change_is_not_announced_to_a_client_who_cancelled(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)
    other_client.delete(f"/registrations/{post_registration(other_client, seminar).json['id']}")

    change_seminar(seminar, **IN_PRAGUE)

    assert [push.user_id for push in list_notifications("push")] == [client.user.id]


def test_change_of_an_ended_seminar_is_not_announced(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    with time_machine.travel(seminar.ends_at):
        change_seminar(seminar, title="Gold")

    assert list_notifications("push") == []


def test_more_seats_are_not_announced(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    change_seminar(seminar, seats=50)

    assert fetch_seminar(client, seminar)["seats"] == 50
    assert list_notifications("push") == []


def test_change_makes_open_apps_refetch(app):
    seminar = add_seminar()

    with capture_room_events() as events:
        change_seminar(seminar, seats=50)

    assert events == [("seminars", "changed", {"resource": "seminars"})]


def test_cancellation_cancels_the_calendar_entry(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    cancel_seminar(seminar.id)

    assert parse_attachment(list_notifications()[-1])["status"] == "CANCELLED"


def test_seminar_is_cancelled_once(app):
    seminar = cancel_seminar(add_seminar().id)

    with pytest.raises(RefusalError, match="is cancelled"):
        cancel_seminar(seminar.id)


def test_started_seminar_cannot_be_cancelled(app):
    seminar = add_seminar()

    with time_machine.travel(seminar.starts_at), pytest.raises(RefusalError, match="started"):
        cancel_seminar(seminar.id)


def test_editors_list_includes_cancelled_seminars(app):
    seminar = cancel_seminar(add_seminar().id)

    assert list_all_seminars().items == [seminar]


def test_registrants_are_listed_in_order_with_their_names(client, other_client):
    create_verified_user(client.user.email)
    seminar = add_seminar()
    post_registration(other_client, seminar)
    post_registration(client, seminar)

    registrants = list_registrants(seminar.id).items

    assert [(registrant.email, registrant.full_name) for registrant in registrants] == [
        ("other@example.test", ""),
        ("client@example.test", "Test Client"),
    ]


def test_notice_is_formatted_once_for_all_registrants_of_a_language(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)
    post_registration(other_client, seminar)

    with patch.object(messages, "format_value", wraps=messages.format_value) as format_value:
        cancel_seminar(seminar.id)

    assert format_value.call_count == 1
