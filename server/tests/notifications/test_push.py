import threading
from contextlib import contextmanager
from datetime import timedelta

import pytest
from flask import Flask
from pydantic import SecretStr
from werkzeug import Response
from werkzeug.serving import make_server

from tests.notifications.support import (
    list_outbox,
    list_pushes,
    list_tokens,
    queue_notifications,
    register_device,
    send_push,
)
from tests.support import run_concurrently
from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.gateways.container import get_gateways
from tickwire.gateways.push_service import GorushPushService, PushOutcome, classify_error
from tickwire.notifications.delivery import deliver_pushes
from tickwire.notifications.models import Channel
from tickwire.settings import Settings
from tickwire_dev.notifications.stand_in import create_relay_blueprint


@contextmanager
def use_push_settings(**changes):
    settings = get_settings(Settings).model_copy(update=changes)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(get_gateways(), "push_service", GorushPushService(settings))
        yield


@contextmanager
def serve_relay(wsgi_app, **settings):
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
    url = f"http://127.0.0.1:{server.server_port}/push-relay"
    with use_push_settings(push_relay_url=url, **settings):
        yield
    server.shutdown()


def create_relay(**configuration):
    relay = Flask(__name__)
    relay.register_blueprint(create_relay_blueprint(**configuration))
    return relay


def retry_pushes(time_machine):
    time_machine.move_to(list_outbox()[0].next_attempt_at)
    deliver_pushes()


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


@pytest.mark.parametrize("error", ["ExpiredProviderToken", "InvalidProviderToken", "BadTopic"])
def test_error_in_the_relays_credentials_is_retried(error):
    assert classify_error(error) is PushOutcome.TEMPORARY_ERROR


def test_failing_device_does_not_repeat_the_push_on_a_healthy_one(
    client, create_client, time_machine
):
    register_device(client, "busy")
    token = register_device(create_client(client.user.email))
    send_push(client)

    retry_pushes(time_machine)
    retry_pushes(time_machine)

    assert (len(list_pushes(token)), list_outbox()[0].attempt_count) == (1, 3)


@pytest.mark.parametrize(
    ("prefix", "platform"), [("foreign", "android"), ("foreign", "ios"), ("sandbox", "ios")]
)
def test_permanent_error_drops_the_push_and_keeps_the_token(client, prefix, platform):
    token = register_device(client, prefix, platform)

    send_push(client)

    assert (list_pushes(token), list_outbox(), list_tokens()) == ([], [], [token])


def test_development_environment_reaches_a_sandbox_token(client):
    token = register_device(client, "sandbox", "ios")

    with use_push_settings(apns_environment="development"):
        send_push(client)

    assert len(list_pushes(token)) == 1


def test_push_of_a_disabled_platform_is_kept_for_that_platform_only(client, create_client):
    register_device(client, platform="ios")
    android_token = register_device(create_client(client.user.email))

    with serve_relay(create_relay(ios_enabled=False)):
        send_push(client)

    assert [row.completed_tokens for row in list_outbox()] == [[android_token]]


@pytest.mark.parametrize(("token", "expected_count"), [(SecretStr("secret"), 0), (None, 1)])
def test_protected_relay_needs_its_bearer_token(client, token, expected_count):
    register_device(client)

    with serve_relay(create_relay(auth_token="secret"), push_relay_token=token):
        send_push(client)

    assert len(list_outbox()) == expected_count


def test_ios_push_carries_its_expiry(client):
    token = register_device(client, platform="ios")
    expires_at = get_utc_now() + timedelta(minutes=15)

    send_push(client, expires_at=expires_at)

    assert list_pushes(token)[0]["expiration"] == int(expires_at.timestamp())


def test_android_push_carries_its_remaining_lifetime(client, time_machine):
    token = register_device(client)
    time_machine.move_to(get_utc_now(), tick=False)

    send_push(client, expires_at=get_utc_now() + timedelta(minutes=15))

    assert list_pushes(token)[0]["android"]["ttl"] == "900s"


def test_push_is_delivered_when_the_relay_recovers(client, time_machine):
    token = register_device(client)
    with serve_relay(Response(status=503)):
        send_push(client)

    retry_pushes(time_machine)

    assert len(list_pushes(token)) == 1


@pytest.mark.parametrize(("status", "body"), [(500, "{}"), (200, "<html>"), (200, "{}")])
def test_invalid_reply_keeps_the_push_for_a_retry(client, status, body):
    register_device(client)

    with serve_relay(Response(body, status)):
        send_push(client)

    assert [row.attempt_count for row in list_outbox()] == [1]


def test_expired_push_is_dropped(client):
    token = register_device(client)

    send_push(client, expires_at=get_utc_now())

    assert (list_pushes(token), list_outbox()) == ([], [])
