"""When the feed and a worker last did their job. They serve no HTTP, so the api reports it."""

from datetime import datetime
from typing import Literal, cast

from tickwire.core.context import get_redis
from tickwire.core.database import get_utc_now

HEARTBEATS_KEY = "heartbeats"

ProcessName = Literal["feed", "worker"]


def store_heartbeat(process_name: ProcessName) -> None:
    get_redis().hset(HEARTBEATS_KEY, process_name, get_utc_now().isoformat())


def get_heartbeat(process_name: ProcessName) -> datetime | None:
    encoded_time = cast(bytes | None, get_redis().hget(HEARTBEATS_KEY, process_name))
    return datetime.fromisoformat(encoded_time.decode()) if encoded_time else None
