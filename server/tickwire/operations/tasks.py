from tickwire.core.heartbeats import store_heartbeat
from tickwire.core.tasks import Task


def store_worker_heartbeat() -> None:
    """Record that beat, the broker and a worker all function."""
    store_heartbeat("worker")


TASKS = [Task(store_worker_heartbeat, interval_seconds=2)]
