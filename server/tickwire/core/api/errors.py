"""Renders every failure as `{"reason", "message", "details"}`."""

import logging
from http import HTTPStatus
from itertools import islice
from typing import Any

import psycopg
from flask import Flask
from marshmallow import Schema, fields
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tickwire.core.errors import GatewayUnavailableError, RefusalError

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20
MAX_FIELD_NAME_LENGTH = 100
MAX_MESSAGE_LENGTH = 1000

ErrorResponse = tuple[dict[str, Any], int]

OUTAGE_ERRORS = (
    GatewayUnavailableError,
    OperationalError,
    PoolTimeoutError,
    psycopg.OperationalError,
    RedisError,
)
REASONS_BY_STATUS = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "server_error",
}


class RefusalSchema(Schema):
    reason = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


def trim_messages(messages: Any) -> Any:
    """Bound the field errors, whose number and names the request chooses."""
    if not isinstance(messages, dict):
        return messages
    return {
        str(name)[:MAX_FIELD_NAME_LENGTH]: trim_messages(value)
        for name, value in islice(messages.items(), MAX_FIELD_ERROR_COUNT)
    }


def render_refusal(error: RefusalError) -> ErrorResponse:
    body = {
        "reason": error.reason,
        "message": error.message[:MAX_MESSAGE_LENGTH],
        "details": error.details,
    }
    return body, error.status


def render_http_error(error: HTTPException) -> tuple[dict[str, Any], int, list[tuple[str, str]]]:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    reason = REASONS_BY_STATUS.get(status, "invalid_input")
    body: dict[str, Any] = {"reason": reason, "message": error.description, "details": {}}
    # webargs attaches {location: {field: [message]}} to the errors that it raises.
    if messages_by_location := getattr(error, "data", {}).get("messages"):
        (field_messages,) = messages_by_location.values()
        body["details"] = {"fields": trim_messages(field_messages)}
        body["message"] = f"Invalid fields: {body['details']['fields']}"
    headers = [header for header in error.get_headers() if header[0] != "Content-Type"]
    return body, status, headers


def render_outage(error: Exception) -> ErrorResponse:
    logger.warning("A dependency is unavailable: %s", type(error).__name__)
    message = "A service that this request needs is unavailable. Retry later."
    return render_refusal(
        RefusalError("unavailable", message, status=HTTPStatus.SERVICE_UNAVAILABLE)
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RefusalError, render_refusal)
    app.register_error_handler(HTTPException, render_http_error)
    for error_type in OUTAGE_ERRORS:
        app.register_error_handler(error_type, render_outage)
