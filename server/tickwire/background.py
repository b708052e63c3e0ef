"""Celery set-up. Tasks hold no state: each one sweeps rows that PostgreSQL says are due."""

import logging
import threading
from collections.abc import Callable
from functools import wraps
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from tickwire.database import run_after_commit

logger = logging.getLogger(__name__)

# Four tasks call the trading platform. If all of them stall, the others still find threads.
WORKER_THREAD_COUNT = 24
MAX_CONCURRENT_RUNS = 4

beat_schedule: dict[str, dict[str, Any]] = {}


def limit_concurrent_runs(function: Callable[[], None]) -> Callable[[], None]:
    """Skip a run while MAX_CONCURRENT_RUNS are in progress in this process; beat sends another."""
    semaphore = threading.Semaphore(MAX_CONCURRENT_RUNS)

    @wraps(function)
    def run_unless_saturated() -> None:
        if semaphore.acquire(blocking=False):
            try:
                function()
            finally:
                semaphore.release()

    return run_unless_saturated


def periodic_task(*, seconds: float) -> Callable[[Callable[[], None]], Any]:
    """Register a task that beat sends every `seconds`. Unstarted runs expire, not accumulate."""

    def register_task(function: Callable[[], None]) -> Any:
        name = f"{function.__module__}.{function.__name__}"
        beat_schedule[name] = {"task": name, "schedule": seconds, "options": {"expires": seconds}}
        return shared_task(name=name)(limit_concurrent_runs(function))

    return register_task


def enqueue_after_commit(task_name: str, *arguments: object) -> None:
    """Start a task without waiting for its next periodic run, which covers a lost message."""
    celery = current_app.extensions["celery"]

    def send_task() -> None:
        try:
            celery.send_task(task_name, arguments, retry=False, ignore_result=True)
        except OperationalError:
            logger.warning("The broker is unavailable; task %s was not sent.", task_name)

    run_after_commit(send_task)


def create_celery(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={
            "max_retries": 0,
            "socket_connect_timeout": 2,
            "socket_timeout": 5,
        },
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        beat_schedule=beat_schedule,
        beat_scheduler="celery.beat:Scheduler",
    )
    celery.set_default()
    return celery
