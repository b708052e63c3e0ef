"""The background loops of an api process: the bus relay and the status broadcast."""

import logging
import time
from collections.abc import Callable
from itertools import islice

import gevent
import orjson
from flask import Flask
from gevent.event import Event
from redis import RedisError
from redis.client import PubSub

from tickwire.core.api.shared_replies import shared_replies
from tickwire.core.context import get_redis
from tickwire.realtime.bus import CALENDAR_ROOM, NEWS_ROOM, RoomEvent, get_channel_name
from tickwire.realtime.fan_out import FanOut
from tickwire.realtime.recent_events import RecentEvents
from tickwire.realtime.status import get_status

logger = logging.getLogger(__name__)

STATUS_ROOM = "status"
STATUS_INTERVAL_SECONDS = 5
SILENCE_TIMEOUT_SECONDS = 5
RETRY_DELAY_SECONDS = 1
MAX_MERGED_BATCHES = 20
MAX_PAUSE_SECONDS = 0.1


def receive_events(subscription: PubSub) -> list[RoomEvent]:
    """Wait for a batch, and merge it with those queued behind it.

    Raises RedisError if the connection is lost, even if TCP has not noticed.
    """
    message = subscription.get_message(timeout=SILENCE_TIMEOUT_SECONDS)
    if message is None:
        subscription.ping()
        message = subscription.get_message(timeout=SILENCE_TIMEOUT_SECONDS)
    if message is None:
        raise RedisError(f"No reply to PING within {SILENCE_TIMEOUT_SECONDS} s.")
    messages = [message, *islice(iter(subscription.get_message, None), MAX_MERGED_BATCHES - 1)]
    batches = [
        orjson.loads(message["data"]) for message in messages if message["type"] == "message"
    ]
    return [RoomEvent(*event) for batch in batches for event in batch]


def record_content_changes(events: list[RoomEvent], recent_events: RecentEvents) -> None:
    """Drop the shared replies that a news or calendar event outdates, and keep it for replay."""
    for event in events:
        if event.room in (CALENDAR_ROOM, NEWS_ROOM):
            shared_replies.clear()
            recent_events.add_event(event)


class Relay:
    def __init__(self, app: Flask, fan_out: FanOut, recent_events: RecentEvents) -> None:
        self._app = app
        self._fan_out = fan_out
        self._recent_events = recent_events
        self._is_started = False
        self._has_subscribed = Event()

    def start_once(self) -> None:
        """Start the loops at the first call, so that a process without clients runs none."""
        if not self._is_started:
            self._is_started = True
            gevent.spawn(self._repeat_forever, self._relay_bus, RETRY_DELAY_SECONDS)
            gevent.spawn(self._repeat_forever, self._broadcast_status, STATUS_INTERVAL_SECONDS)
        # In a reconnect storm, gevent's `wait` on a newly set event can block indefinitely.
        if not self._has_subscribed.is_set():
            self._has_subscribed.wait(RETRY_DELAY_SECONDS)

    def _repeat_forever(self, function: Callable[[], None], delay_seconds: float) -> None:
        with self._app.app_context():
            while True:
                try:
                    function()
                except RedisError as error:
                    logger.warning("The relay lost Redis and will resubscribe: %s", error)
                except Exception:
                    logger.exception("%s failed and will run again.", function.__name__)
                gevent.sleep(delay_seconds)

    def _relay_bus(self) -> None:
        redis = get_redis()
        with redis.pubsub() as subscription:
            subscription.subscribe(get_channel_name(redis, "events"))
            while True:
                events = receive_events(subscription)
                self._has_subscribed.set()
                started_at = time.monotonic()
                record_content_changes(events, self._recent_events)
                self._fan_out.deliver_events(events)
                # A handshake or request needs many event loop iterations. Without a pause,
                # an overloaded process would run a whole delivery between consecutive ones.
                gevent.sleep(min(time.monotonic() - started_at, MAX_PAUSE_SECONDS))

    def _broadcast_status(self) -> None:
        self._fan_out.deliver_events([RoomEvent(STATUS_ROOM, "status", get_status())])
