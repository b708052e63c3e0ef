"""When the feed and a worker last did their job. They serve no HTTP, so the api reports it."""

from datetime import datetime
from typing import Literal, cast

from tickwire.background import periodic_task
from tickwire.context import get_redis
from tickwire.database import get_utc_now

HEARTBEATS_KEY = "heartbeats"

ProcessName = Literal["feed", "worker"]


def store_heartbeat(process_name: ProcessName) -> None:
    get_redis().hset(HEARTBEATS_KEY, process_name, get_utc_now().isoformat())


def get_heartbeat(process_name: ProcessName) -> datetime | None:
    encoded_time = cast(bytes | None, get_redis().hget(HEARTBEATS_KEY, process_name))
    return datetime.fromisoformat(encoded_time.decode()) if encoded_time else None


@periodic_task(seconds=2)
def store_worker_heartbeat() -> None:
    """Shows that beat, the broker and a worker all function."""
    store_heartbeat("worker")
