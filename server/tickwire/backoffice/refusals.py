"""Shows refusals and errors in words that staff use."""

import logging
from http import HTTPStatus
from typing import NamedTuple

from flask import Blueprint, get_flashed_messages, render_template
from flask_wtf.csrf import CSRFError
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tickwire.core.errors import GatewayUnavailableError, RefusalError

logger = logging.getLogger(__name__)


class RefusalText(NamedTuple):
    template: str
    """Formatted with the refusal's `details`."""
    field_name: str | None = None


TEXTS_BY_REASON = {
    "own_case": RefusalText("This is your own case. A colleague has to decide it."),
    "not_staff": RefusalText(
        "{email} has no access to the back office. Ask an administrator for a role."
    ),
    "already_decided": RefusalText("This case was decided in the meantime. Nothing was changed."),
    "profile_changed": RefusalText(
        "The client changed their profile after you opened this page. Compare it again."
    ),
    "invalid_state": RefusalText("Its status changed in the meantime. Nothing was changed."),
    "time_in_past": RefusalText("Choose a time in the future.", "publish_at"),
    "withdrawals_blocked": RefusalText(
        "This client has a reversed card payment. Close it under Needs attention first."
    ),
    "not_claimed": RefusalText(
        "You do not hold the claim on this transfer, so nothing was recorded. "
        "If you sent the money, tell your colleagues at once."
    ),
    "account_not_active": RefusalText("The trading account is closed. Return the money instead."),
    "wrong_domain": RefusalText("Sign in with your Google Workspace account of {domain}."),
    "invalid_id_token": RefusalText("Google did not confirm the sign-in. Try again."),
    "email_not_verified": RefusalText("Verify this account's email address with Google first."),
}

ERROR_PAGES = {
    HTTPStatus.FORBIDDEN: ("No access", "Your roles do not include this page."),
    HTTPStatus.NOT_FOUND: ("Not found", "This page does not exist, or its record was deleted."),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("Too much text", "Go back and shorten it."),
    HTTPStatus.TOO_MANY_REQUESTS: ("Too many requests", "Wait a minute, then try again."),
    HTTPStatus.INTERNAL_SERVER_ERROR: (
        "Something went wrong",
        "The error was logged. Open the page again to see whether your change was saved.",
    ),
    HTTPStatus.SERVICE_UNAVAILABLE: (
        "Temporarily unavailable",
        "A service that this page needs is not answering. Try again in a moment.",
    ),
}
INVALID_REQUEST_PAGE = ("Request not understood", "Nothing was changed. Go back and try again.")
EXPIRED_FORM_PAGE = ("This form has expired", "Nothing was changed. Reload the page and try again.")


def describe_refusal(error: RefusalError) -> tuple[str, str | None]:
    """Return the text of `error` and the name of the form field that caused it."""
    text = TEXTS_BY_REASON.get(error.reason)
    if text is None:
        return error.message, error.details.get("field")
    return text.template.format_map(error.details), text.field_name


def render_error_page(status: int, page: tuple[str, str] | None = None) -> tuple[str, int]:
    # Discards the confirmation of a change whose commit then failed.
    get_flashed_messages()
    heading, advice = page or ERROR_PAGES.get(HTTPStatus(status), INVALID_REQUEST_PAGE)
    return render_template("backoffice/error.html", heading=heading, advice=advice), status


def render_outage(error: Exception) -> tuple[str, int]:
    logger.warning("A dependency is unavailable: %s", type(error).__name__)
    return render_error_page(HTTPStatus.SERVICE_UNAVAILABLE)


def register_error_pages(blueprint: Blueprint) -> None:
    register = blueprint.register_error_handler
    register(RefusalError, lambda error: render_error_page(error.status))
    register(HTTPException, lambda error: render_error_page(error.code))
    register(CSRFError, lambda error: render_error_page(error.code, EXPIRED_FORM_PAGE))
    for error_type in (GatewayUnavailableError, OperationalError, PoolTimeoutError, RedisError):
        register(error_type, render_outage)
