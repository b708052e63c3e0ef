"""Celery set-up. Tasks hold no state: each one sweeps rows that PostgreSQL says are due."""

import logging
import ssl
import threading
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import wraps
from typing import Any

import celery
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from tickwire.core.connections import REDIS_TIMEOUTS
from tickwire.core.database import run_after_commit

logger = logging.getLogger(__name__)

# The tasks that call the trading platform take at most 36. If it stalls, the others find threads.
WORKER_THREAD_COUNT = 48
MAX_CONCURRENT_RUNS = 4


@dataclass(frozen=True)
class Task:
    """A worker task, named after `function`. Beat sends it every `interval_seconds`, if set.

    `max_concurrent_runs` applies to each worker. A periodic task's default is MAX_CONCURRENT_RUNS.
    """

    function: Callable[..., None]
    interval_seconds: float | None = None
    max_concurrent_runs: int | None = None


def limit_concurrent_runs(function: Callable[[], None], max_count: int) -> Callable[[], None]:
    """Skip a run while `max_count` are in progress in this process; a later run does its work."""
    semaphore = threading.Semaphore(max_count)

    @wraps(function)
    def run_unless_saturated() -> None:
        if semaphore.acquire(blocking=False):
            try:
                function()
            finally:
                semaphore.release()

    return run_unless_saturated


def enqueue_task(task_name: str, *arguments: object, expires: float | None = None) -> None:
    """Send a task without retrying; its next periodic run covers a lost message."""
    try:
        current_app.extensions["celery"].send_task(
            task_name, arguments, expires=expires, retry=False, ignore_result=True
        )
    except OperationalError:
        logger.warning("The broker is unavailable; task %s was not sent.", task_name)


def enqueue_after_commit(task_name: str) -> None:
    run_after_commit(lambda: enqueue_task(task_name))


def register_task(celery_app: celery.Celery, task: Task) -> None:
    """Register `task`. Unstarted periodic runs expire, so that they do not accumulate."""
    name, function, interval = task.function.__name__, task.function, task.interval_seconds
    if interval or task.max_concurrent_runs:
        function = limit_concurrent_runs(function, task.max_concurrent_runs or MAX_CONCURRENT_RUNS)
    if interval:
        entry = {"task": name, "schedule": interval, "options": {"expires": interval}}
        celery_app.conf.beat_schedule[name] = entry
    celery_app.task(name=name, shared=False)(function)


def create_celery(app: Flask, broker_url: str, tasks: Sequence[Task]) -> celery.Celery:
    class AppContextTask(celery.Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = celery.Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=broker_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # A periodic run covers a lost message. With ack_emulation, kombu exits the worker if the
        # connection drops while a message is unacknowledged.
        broker_transport_options={"max_retries": 0, "ack_emulation": False, **REDIS_TIMEOUTS},
        # By default, kombu accepts any certificate.
        broker_use_ssl=broker_url.startswith("rediss:") and {"ssl_cert_reqs": ssl.CERT_REQUIRED},
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
        worker_pool="threads",
        worker_concurrency=WORKER_THREAD_COUNT,
        beat_schedule={},
        beat_scheduler="celery.beat:Scheduler",
    )
    for task in tasks:
        register_task(celery_app, task)
    return celery_app
