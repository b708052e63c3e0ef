from datetime import timedelta

import pytest

from tests.notifications.support import (
    list_outbox,
    list_pushes,
    list_tokens,
    register_device,
    send_push,
)
from tickwire.core.database import get_utc_now


def test_push_to_a_user_without_a_device_is_dropped(client):
    send_push(client)

    assert list_outbox() == []


@pytest.mark.parametrize("path", ["/auth/session", "/devices/current"])
def test_sign_out_and_switching_off_stop_pushes(client, path):
    token = register_device(client)
    client.delete(path)

    send_push(client)

    assert list_pushes(token) == []


def test_expired_session_gets_no_push(client, time_machine):
    token = register_device(client)
    time_machine.move_to(get_utc_now() + timedelta(days=91))

    send_push(client)

    assert list_pushes(token) == []


def test_token_moves_to_the_second_user_of_a_phone(client, other_client):
    token = register_device(client)
    other_client.post("/devices", json={"token": token, "platform": "android"})

    send_push(client, title="First user")
    send_push(other_client, title="Second user")

    assert [push["title"] for push in list_pushes(token)] == ["Second user"]


def test_new_token_replaces_the_sessions_old_one(client):
    register_device(client)

    token = register_device(client)

    assert list_tokens() == [token]


def test_only_the_dead_token_is_removed(client, create_client):
    register_device(client, "dead")
    token = register_device(create_client(client.user.email))

    send_push(client)

    assert list_tokens() == [token]
    assert list_outbox() == []
