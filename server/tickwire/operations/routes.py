"""The endpoints for load balancers and Prometheus, which are not part of the app's API."""

from hmac import compare_digest
from http import HTTPStatus
from importlib.metadata import version
from typing import Any

from flask import Blueprint, Response, abort
from prometheus_client import CONTENT_TYPE_LATEST

from tickwire.auth.guard import get_bearer_token
from tickwire.core.context import get_settings
from tickwire.operations.health import check_health
from tickwire.operations.metrics import render_metrics
from tickwire.operations.request_log import record_request, start_request_timer
from tickwire.operations.settings import OperationsSettings

VERSION = version("tickwire")

blueprint = Blueprint("operations", __name__)
blueprint.before_app_request(start_request_timer)
blueprint.after_app_request(record_request)


@blueprint.get("/health")
def get_liveness() -> dict[str, str]:
    return {"status": "ok", "version": VERSION}


@blueprint.get("/ready")
def get_readiness() -> tuple[dict[str, Any], int]:
    health = check_health()
    body = {
        "postgresql": health.postgresql,
        "redis": health.redis,
        "quoteAgeSeconds": health.quote_age_seconds,
        "feedAgeSeconds": health.feed_age_seconds,
        "workerAgeSeconds": health.worker_age_seconds,
        "sources": [
            {"kind": source.kind, "name": source.name, "ageSeconds": source.age_seconds}
            for source in health.sources
        ],
    }
    return body, HTTPStatus.OK if health.is_ready else HTTPStatus.SERVICE_UNAVAILABLE


@blueprint.get("/metrics")
def get_metrics() -> Response:
    token = get_settings(OperationsSettings).metrics_token
    if not (
        token and compare_digest(get_bearer_token().encode(), token.get_secret_value().encode())
    ):
        abort(HTTPStatus.NOT_FOUND)
    return Response(render_metrics(), content_type=CONTENT_TYPE_LATEST)
