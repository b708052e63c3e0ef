"""The api's configuration: `gunicorn --config python:tickwire.gunicorn_config`.

The master process imports this module. psycopg cooperates with gevent only if it is imported
after a worker has patched the standard library, so the server's modules are imported late.
"""

import gc
import logging
import os
import resource
import shutil
import tempfile
from typing import Any

from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.workers.base import Worker

from tickwire.operations.logs import configure_logging

METRICS_DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"
STOP_POLL_SECONDS = 0.25
# At the defaults, a crowd of new connections causes many full collections, which pause quotes.
GC_THRESHOLDS = (10_000, 10, 100)


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging()
        self.error_log.handlers.clear()
        self.error_log.propagate = True


wsgi_app = "tickwire.production:app"
worker_class = "gevent"
# Each WebSocket holds one connection for as long as the app is open.
worker_connections = 10_000
backlog = 4096
keepalive = 5
# Longer than a request that waits for a gateway.
graceful_timeout = 20
control_socket_disable = True
logger_class = JsonLogger


def on_starting(arbiter: Arbiter) -> None:
    if arbiter.cfg.preload_app:
        raise RuntimeError("--preload is not supported: database calls would block gevent.")
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))
    os.environ[METRICS_DIRECTORY_VARIABLE] = tempfile.mkdtemp(prefix="tickwire-metrics-")


def post_worker_init(worker: Worker) -> None:
    import gevent

    from tickwire.operations.request_queue import RequestQueue

    def disconnect_clients_when_stopping() -> None:
        """Drop the WebSockets of a stopping worker, which would otherwise wait for them."""
        while True:
            gevent.sleep(STOP_POLL_SECONDS)
            if not worker.alive:
                worker.wsgi.extensions["client_sockets"].abort_all()

    def log_greenlet_error(_context: object, *exc_info: Any) -> None:
        logging.getLogger(__name__).error("A greenlet failed.", exc_info=exc_info)

    # gevent would print the exception's text and the greenlet's arguments.
    gevent.get_hub().print_exception = log_greenlet_error
    gevent.spawn(disconnect_clients_when_stopping)
    worker.wsgi.wsgi_app = RequestQueue(worker.wsgi.wsgi_app)
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def child_exit(arbiter: Arbiter, worker: Worker) -> None:
    # prometheus_client reads METRICS_DIRECTORY_VARIABLE when it is imported.
    from prometheus_client.multiprocess import mark_process_dead

    mark_process_dead(worker.pid)


def on_exit(arbiter: Arbiter) -> None:
    shutil.rmtree(os.environ[METRICS_DIRECTORY_VARIABLE], ignore_errors=True)
