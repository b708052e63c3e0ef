"""Helpers that tests of several features share."""

import socket
import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partialmethod

import orjson
import sqlalchemy as sa
from flask import current_app

from tickwire.auth.models import User
from tickwire.core.api.shared_replies import shared_replies
from tickwire.core.context import get_redis
from tickwire.core.database import db
from tickwire.realtime.bus import RoomEvent, get_channel_name


class ApiClient:
    """Calls paths under /api. Each request has its own database session, as in production.

    Each also comes after the shared replies have expired, so that it sees the test's last write.
    """

    def __init__(self, app, user=None, token=None):
        self.app = app
        self.user = user
        self.token = token

    def request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        shared_replies.clear()
        with self.app.app_context():
            return self.app.test_client().open(
                f"/api{path}", method=method, headers=authorization | (headers or {}), **options
            )

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def run_concurrently(app, functions):
    """Start all `functions` at once, each on its own connection, and return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_task(function):
    """Run a task as a worker does: in its own session, and with the timeouts of a task."""
    current_app.extensions["celery"].tasks[function.__name__].apply(throw=True)


@contextmanager
def hold_user_lock(user_id):
    """Hold the lock of `lock_user` on another connection, as a stalled api process does."""
    with db.engine.connect() as connection:
        connection.execute(sa.select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
        yield


def wait_until(get_value, timeout_seconds=20):
    """Poll `get_value` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"Condition not met within {timeout_seconds} s"
        time.sleep(0.05)
    return value


@contextmanager
def capture_room_events():
    """Yield a list that holds, after the block, the socket events published inside it."""
    redis = get_redis()
    channel = get_channel_name(redis, "events")
    events = []
    with redis.pubsub() as subscription:
        subscription.subscribe(channel)
        subscription.get_message(timeout=5)
        yield events
        redis.publish(channel, "null")
        while (batch := orjson.loads(subscription.get_message(timeout=5)["data"])) is not None:
            events.extend(RoomEvent(*event) for event in batch)
