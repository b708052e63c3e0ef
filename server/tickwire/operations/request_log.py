"""Logs and measures each HTTP request by its route, never by its path, query or client."""

import logging
import time
from http import HTTPMethod

from flask import Response, g, request
from prometheus_client import Counter, Histogram

logger = logging.getLogger(__name__)

request_counter = Counter("tickwire_http_requests", "HTTP requests.", ["method", "route", "status"])
duration_histogram = Histogram(
    "tickwire_http_request_duration_seconds",
    "Time until the response is ready.",
    ["method", "route"],
    buckets=[0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15],
)


def start_request_timer() -> None:
    g.request_started_at = time.perf_counter()


def record_request(response: Response) -> Response:
    if request.blueprint == "operations":
        return response
    duration_seconds = time.perf_counter() - g.request_started_at
    # Labels come from fixed sets, so that no client can add a time series.
    method = request.method if request.method in HTTPMethod.__members__ else "other"
    route = request.url_rule.rule if request.url_rule else "unmatched"
    request_counter.labels(method, route, response.status_code).inc()
    duration_histogram.labels(method, route).observe(duration_seconds)
    fields = {
        "method": method,
        "route": route,
        "status": response.status_code,
        "durationMs": round(duration_seconds * 1000, 1),
    }
    logger.info("%s %s %d", method, route, response.status_code, extra={"fields": fields})
    return response
