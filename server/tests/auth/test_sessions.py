from datetime import timedelta

import time_machine

from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.settings import Settings


def get_status_after(client, days):
    with time_machine.travel(get_utc_now() + timedelta(days=days)):
        return client.get("/me").status_code


def test_sign_out_revokes_the_token(client):
    client.delete("/auth/session")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, create_client):
    second_device = create_client(client.user.email)

    client.delete("/auth/session")

    assert second_device.get("/me").status_code == 200


def test_idle_session_expires(client):
    assert get_status_after(client, days=91) == 401


def test_use_extends_the_session(client):
    assert [get_status_after(client, days) for days in (80, 160, 240)] == [200, 200, 200]


def test_language_is_saved(client):
    client.patch("/me", json={"language": "th"})

    assert client.get("/me").json["language"] == "th"


def test_writes_are_rate_limited_for_each_user(client, other_client, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "write_rate_limit", "1 per hour")

    statuses = [
        caller.patch("/me", json={}).status_code for caller in (client, client, other_client)
    ]

    assert statuses == [200, 429, 200]


def test_reads_are_not_counted_as_writes(client, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "write_rate_limit", "1 per hour")

    assert [client.get("/me").status_code for _ in range(2)] == [200, 200]


def test_repeated_deletion_reports_that_the_user_is_deleted(client):
    client.delete("/me")

    response = client.delete("/me")

    assert (response.status_code, response.json["details"]) == (401, {"userDeleted": True})
