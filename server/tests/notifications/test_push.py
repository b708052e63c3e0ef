import threading
import uuid
from contextlib import contextmanager
from datetime import timedelta
from functools import partial

import pytest
import requests
import sqlalchemy as sa
from werkzeug import Response
from werkzeug.serving import make_server

from tests.notifications.support import list_outbox, queue_notifications
from tests.support import find_free_port, run_concurrently
from tickwire.core.context import get_settings
from tickwire.core.database import db, get_utc_now
from tickwire.gateways.container import get_gateways
from tickwire.gateways.push_service import GorushPushService, PushOutcome, classify_error
from tickwire.notifications.delivery import (
    TRANSPORTS,
    acquire_delivery_slot,
    deliver_notifications,
)
from tickwire.notifications.models import Channel, Device
from tickwire.settings import Settings

deliver_pushes = partial(deliver_notifications, Channel.PUSH)


def register_device(client, prefix="live", platform="android"):
    token = f"{prefix}-{uuid.uuid4()}"
    client.post("/devices", json={"token": token, "platform": platform})
    return token


def list_pushes(token):
    url = f"{get_settings(Settings).push_relay_url}/pushes"
    return requests.get(url, {"token": token}, timeout=5).json()["items"]


def send_push(client, **values):
    queue_notifications(client, Channel.PUSH, **values)
    deliver_pushes()


@contextmanager
def use_relay_at(port):
    settings = get_settings(Settings).model_copy(
        update={"push_relay_url": f"http://127.0.0.1:{port}"}
    )
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(get_gateways(), "push_service", GorushPushService(settings))
        yield


@contextmanager
def serve_relay(wsgi_app):
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    with use_relay_at(server.server_port):
        yield
    server.shutdown()


def test_android_push_has_the_id_as_collapse_key(client):
    token = register_device(client)
    queue_notifications(client, Channel.PUSH)
    notification_id = str(list_outbox()[0].id)

    deliver_pushes()

    (push,) = list_pushes(token)
    assert push["data"] == {"id": notification_id, "link": "/chart/EURUSD"}
    assert push["android"]["notification"]["tag"] == notification_id


def test_ios_push_has_the_topic_and_the_id_as_collapse_key(client):
    token = register_device(client, platform="ios")

    send_push(client)

    (push,) = list_pushes(token)
    assert (push["platform"], push["topic"]) == (1, get_settings(Settings).ios_bundle_id)
    assert push["collapse_id"] == push["data"]["body"]["id"]


def test_concurrent_workers_send_each_push_once_to_each_device(app, client, create_client):
    tokens = [register_device(client), register_device(create_client(client.user.email))]
    queue_notifications(client, Channel.PUSH, count=250)

    run_concurrently(app, [deliver_pushes] * 6)

    assert [len(list_pushes(token)) for token in tokens] == [250, 250]
    assert list_outbox() == []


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

    assert db.session.scalars(sa.select(Device.token)).all() == [token]


def test_only_the_dead_token_is_removed(client, create_client):
    register_device(client, "dead")
    token = register_device(create_client(client.user.email))

    send_push(client)

    assert db.session.scalars(sa.select(Device.token)).all() == [token]
    assert list_outbox() == []


@pytest.mark.parametrize(
    ("error", "outcome"),
    [
        ("BadDeviceToken", PushOutcome.DEAD_TOKEN),
        ("Requested entity was not found.", PushOutcome.DEAD_TOKEN),
        ("ExpiredProviderToken", PushOutcome.FAILED),
        ("DeviceTokenNotForTopic", PushOutcome.FAILED),
    ],
)
def test_misconfigured_relay_is_not_taken_for_a_dead_token(error, outcome):
    assert classify_error(error) is outcome


def test_retry_delay_doubles(client, time_machine):
    register_device(client, "busy")
    queue_notifications(client, Channel.PUSH)
    delays = []

    for _ in range(3):
        time_machine.move_to(list_outbox()[0].next_attempt_at, tick=False)
        deliver_pushes()
        delays.append(round((list_outbox()[0].next_attempt_at - get_utc_now()).total_seconds()))

    assert delays == [2, 4, 8]


def test_push_is_delivered_when_the_relay_is_back(client, time_machine):
    token = register_device(client)
    with use_relay_at(find_free_port()):
        send_push(client)

    time_machine.move_to(get_utc_now() + timedelta(seconds=3))
    deliver_pushes()

    assert len(list_pushes(token)) == 1


@pytest.mark.parametrize(("status", "body"), [(500, "{}"), (200, "<html>"), (200, "{}")])
def test_invalid_reply_keeps_the_push_for_a_retry(client, status, body):
    register_device(client)

    with serve_relay(Response(body, status)):
        send_push(client)

    assert [item.attempt_count for item in list_outbox()] == [1]


def test_expired_push_is_dropped(client):
    token = register_device(client)

    send_push(client, expires_at=get_utc_now())

    assert (list_pushes(token), list_outbox()) == ([], [])


def test_busy_push_slots_leave_mail_unaffected(app, client):
    queue_notifications(client, Channel.PUSH)
    queue_notifications(client, Channel.MAIL)
    barrier = threading.Barrier(TRANSPORTS[Channel.PUSH].concurrency + 1, timeout=20)

    def hold_slot():
        acquire_delivery_slot(Channel.PUSH)
        barrier.wait()
        barrier.wait()

    def deliver_both_channels():
        barrier.wait()
        deliver_pushes()
        deliver_notifications(Channel.MAIL)
        barrier.wait()

    run_concurrently(app, [*[hold_slot] * (barrier.parties - 1), deliver_both_channels])

    assert [item.channel for item in list_outbox()] == [Channel.PUSH]
