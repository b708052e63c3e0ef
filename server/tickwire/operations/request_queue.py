"""Starts requests and handshakes one at a time, whenever the api's event loop is idle.

gevent would otherwise start every request of a crowd before the next quote delivery, and then
interleave them until they time out waiting for a database connection. A request that waits for
I/O leaves the loop idle, so a stalled one delays no other.
"""

from collections.abc import Iterable
from http import HTTPStatus
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from gevent.lock import Semaphore
from prometheus_client import Histogram
from werkzeug import Response

from tickwire.core.api.json import encode_json

# The app abandons a request after 15 s, and a handshake after 20.
MAX_WAIT_SECONDS = 20
# These have their own queue, since a delayed probe would take a busy instance out of service.
PROBE_PATHS = {"/health", "/ready", "/metrics"}
OVERLOAD_BODY = encode_json(
    {"reason": "unavailable", "message": "The server is overloaded. Retry later.", "details": {}}
)

wait_histogram = Histogram(
    "tickwire_http_queue_wait_seconds",
    "Time until the process starts a request.",
    buckets=[0.1, 1, 5, MAX_WAIT_SECONDS],
)


def wait_for_idle_loop(queue_head: Semaphore) -> bool:
    """Return False if earlier requests still hold `queue_head` after MAX_WAIT_SECONDS."""
    with wait_histogram.time():
        if not queue_head.acquire(timeout=MAX_WAIT_SECONDS):
            return False
        try:
            gevent.idle()
        finally:
            queue_head.release()
    return True


class RequestQueue:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        self._request_head = Semaphore()
        self._probe_head = Semaphore()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        is_probe = environ["PATH_INFO"] in PROBE_PATHS
        if wait_for_idle_loop(self._probe_head if is_probe else self._request_head):
            return self._wsgi_app(environ, start_response)
        status = HTTPStatus.SERVICE_UNAVAILABLE
        return Response(OVERLOAD_BODY, status, mimetype="application/json")(environ, start_response)
