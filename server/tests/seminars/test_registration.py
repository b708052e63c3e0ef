import uuid
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import partial

import time_machine

from tests.seminars.support import (
    IN_PRAGUE,
    JOINING_URL,
    add_seminar,
    fetch_seminar,
    list_notifications,
    parse_attachment,
    post_registration,
)
from tests.support import capture_room_events, run_concurrently
from tickwire.core.database import atomic
from tickwire.seminars.editing import cancel_seminar
from tickwire.seminars.service import delete_user_registrations

SUMMER_AFTERNOON = datetime(2099, 7, 1, 16, 0, tzinfo=UTC)


def test_registering_takes_a_seat(client):
    seminar = add_seminar()

    registration = post_registration(client, seminar).json

    item = fetch_seminar(client, seminar)
    assert (item["taken"], item["registrationId"]) == (1, registration["id"])
    assert client.get("/registrations").json["items"] == [registration]


def test_simultaneous_repeats_take_one_seat_and_send_one_mail(app, client):
    seminar = add_seminar()

    responses = run_concurrently(app, [partial(post_registration, client, seminar)] * 5)

    assert len({response.json["id"] for response in responses}) == 1
    assert fetch_seminar(client, seminar)["taken"] == 1
    assert len(list_notifications()) == 1


def test_one_of_twenty_simultaneous_registrations_gets_the_last_seat(app, create_client):
    seminar = add_seminar(seats=1)
    clients = [create_client(f"client-{index}@example.test") for index in range(20)]
    calls = [partial(post_registration, client, seminar) for client in clients]

    responses = run_concurrently(app, calls)

    refusals = [response.json["reason"] for response in responses if response.status_code != 201]
    assert refusals == ["seminar_full"] * 19
    assert fetch_seminar(clients[0], seminar)["taken"] == 1


def test_cancelling_frees_the_seat(client, other_client):
    seminar = add_seminar(seats=1)
    registration_id = post_registration(client, seminar).json["id"]

    assert client.delete(f"/registrations/{registration_id}").json["status"] == "cancelled"

    assert fetch_seminar(client, seminar)["joiningUrl"] is None
    assert post_registration(other_client, seminar).status_code == 201


def test_simultaneous_cancellations_free_one_seat(app, client, other_client):
    seminar = add_seminar()
    post_registration(other_client, seminar)
    path = f"/registrations/{post_registration(client, seminar).json['id']}"

    run_concurrently(app, [partial(client.delete, path)] * 5)

    assert fetch_seminar(client, seminar)["taken"] == 1


def test_client_can_register_again_after_cancelling(client):
    seminar = add_seminar()
    client.delete(f"/registrations/{post_registration(client, seminar).json['id']}")

    assert post_registration(client, seminar).json["status"] == "registered"
    assert fetch_seminar(client, seminar)["taken"] == 1


def test_another_users_registration_is_not_found(client, other_client):
    registration_id = post_registration(client, add_seminar()).json["id"]

    assert other_client.delete(f"/registrations/{registration_id}").status_code == 404


def test_another_users_registration_is_not_listed(client, other_client):
    post_registration(client, add_seminar())

    assert other_client.get("/registrations").json["items"] == []


def test_unknown_seminar_is_not_found(client):
    assert client.post("/registrations", json={"seminarId": str(uuid.uuid4())}).status_code == 404


def test_started_seminar_refuses_cancellation(client):
    seminar = add_seminar()
    path = f"/registrations/{post_registration(client, seminar).json['id']}"

    with time_machine.travel(seminar.starts_at):
        assert client.delete(path).json["reason"] == "seminar_started"


def test_started_seminar_refuses_registration(client):
    seminar = add_seminar()

    with time_machine.travel(seminar.starts_at + timedelta(seconds=1)):
        assert post_registration(client, seminar).json["reason"] == "seminar_started"


def test_cancelled_seminar_refuses_registration(client):
    seminar = cancel_seminar(add_seminar().id)

    assert post_registration(client, seminar).json["reason"] == "seminar_cancelled"


def test_seat_change_reaches_the_seminars_room(client):
    seminar = add_seminar(seats=1)

    with capture_room_events() as events:
        post_registration(client, seminar)

    payload = {"id": str(seminar.id), "seats": 1, "taken": 1, "version": 1}
    assert ("seminars", "seats", payload) in events


def test_confirmation_has_the_joining_link_and_a_calendar_entry(client):
    post_registration(
        client, add_seminar(title="Gold; silver, and more", starts_at=SUMMER_AFTERNOON)
    )

    (mail,) = list_notifications()
    event = parse_attachment(mail)
    assert JOINING_URL in mail.body
    assert (event["summary"], event.start) == ("Gold; silver, and more", SUMMER_AFTERNOON)


def test_confirmation_states_the_address_and_the_local_time(client):
    seminar = add_seminar(starts_at=SUMMER_AFTERNOON, time_zone="Europe/Prague", **IN_PRAGUE)

    post_registration(client, seminar)

    assert list_notifications()[0].body == (
        "The seminar starts on 1 July 2099, 18:00 (GMT+02:00). The address is Hall 1, Prague."
    )


def test_confirmation_writes_the_date_in_the_clients_language(client):
    client.patch("/me", json={"language": "fr"})

    post_registration(client, add_seminar(starts_at=SUMMER_AFTERNOON))

    assert "1 juillet 2099" in list_notifications()[0].body


def test_deleting_a_users_registrations_frees_only_their_seats(client, other_client):
    seminars = [add_seminar(), add_seminar()]
    for seminar in seminars:
        post_registration(client, seminar)
    post_registration(other_client, seminars[0])

    delete_user_registrations(client.user.id)

    assert [fetch_seminar(client, seminar)["taken"] for seminar in seminars] == [1, 0]
    assert client.get("/registrations").json["items"] == []


def test_deleting_a_users_registrations_keeps_a_past_seminars_count(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    with time_machine.travel(seminar.ends_at):
        delete_user_registrations(client.user.id)

    assert fetch_seminar(client, seminar)["taken"] == 1


def test_deletion_of_registrations_joins_the_callers_transaction(client):
    seminar = add_seminar()
    post_registration(client, seminar)

    with suppress(RuntimeError), atomic():
        delete_user_registrations(client.user.id)
        raise RuntimeError

    assert fetch_seminar(client, seminar)["taken"] == 1
