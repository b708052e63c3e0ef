"""Carries socket events from any process to every api instance, over Redis pub/sub."""

import logging
import uuid
from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

from redis import Redis, RedisError

from tickwire.core.api.json import encode_json
from tickwire.core.context import get_redis
from tickwire.core.database import run_after_commit

logger = logging.getLogger(__name__)

NEWS_ROOM = "news"
CALENDAR_ROOM = "calendar"
SEMINARS_ROOM = "seminars"
QUOTES_ROOM_PREFIX = "quotes:"


class RoomEvent(NamedTuple):
    room: str
    name: str
    payload: Any


def get_quotes_room(symbol: str) -> str:
    return QUOTES_ROOM_PREFIX + symbol


def get_user_room(user_id: uuid.UUID) -> str:
    return f"user:{user_id}"


def get_channel_name(redis: Redis, topic: str) -> str:
    """Return a name with the database number, since Redis shares channels among databases."""
    return f"tickwire:{redis.get_connection_kwargs().get('db', 0)}:{topic}"


def publish_events(events: Sequence[RoomEvent]) -> None:
    """Publish one batch. Delivery is best effort: the app refetches after a gap."""
    redis = get_redis()
    try:
        redis.publish(get_channel_name(redis, "events"), encode_json(list(map(list, events))))
    except RedisError:
        logger.warning("Redis is unavailable; %d socket events were dropped.", len(events))


def publish_after_commit(events: Sequence[RoomEvent]) -> None:
    run_after_commit(lambda: publish_events(events))


def create_user_change(user_id: uuid.UUID, resource: str) -> RoomEvent:
    """Return the event that makes the user's open apps refetch `resource`, such as "alerts"."""
    return RoomEvent(get_user_room(user_id), "changed", {"resource": resource})


def publish_user_patches(resource: str, patches: Mapping[uuid.UUID, object]) -> None:
    """Send each user the fields of `resource` that changed, so that a crowd does not refetch it.

    A socket outlives a revoked session, so a patch holds no money or identity data.
    """
    events = [
        RoomEvent(get_user_room(user_id), "changed", {"resource": resource, "patch": patch})
        for user_id, patch in patches.items()
    ]
    if events:
        publish_after_commit(events)


def publish_user_change(user_id: uuid.UUID, *resources: str) -> None:
    publish_after_commit([create_user_change(user_id, resource) for resource in resources])
