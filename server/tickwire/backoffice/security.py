"""The session cookie, the CSRF check and the security headers of the console."""

import uuid
from http import HTTPStatus
from typing import cast
from urllib.parse import urljoin

from flask import Flask, Response, abort, g, request, session
from flask_wtf.csrf import CSRFError, validate_csrf
from wtforms import ValidationError

from tickwire.auth.rate_limits import READ_METHODS
from tickwire.backoffice import staff
from tickwire.backoffice.models import StaffMember
from tickwire.backoffice.settings import BackOfficeSettings
from tickwire.core.api.schemas import contains_nul
from tickwire.core.context import get_settings

BASE_PATH = "/backoffice"
SESSION_ID_KEY = "staff_session_id"

PAGE_POLICY = {
    "default-src": "'none'",
    "script-src": "'self'",
    "style-src": "'self'",
    "img-src": "'self'",
    "connect-src": "'self'",
    "frame-src": "'self'",
    "form-action": "'self'",
    "base-uri": "'none'",
    "frame-ancestors": "'none'",
}
FILE_POLICY = {"default-src": "'none'", "frame-ancestors": "'self'"}


def configure_cookie(app: Flask) -> None:
    app.config.update(
        SESSION_COOKIE_NAME="tickwire_staff",
        SESSION_COOKIE_PATH=BASE_PATH,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_HTTPONLY=True,
        SESSION_COOKIE_SECURE=app.extensions["settings"].public_url.scheme == "https",
        # A token is bound to the cookie and expires with the staff session.
        WTF_CSRF_TIME_LIMIT=None,
        WTF_I18N_ENABLED=False,
    )


def get_session_id() -> uuid.UUID | None:
    return cast(uuid.UUID | None, session.get(SESSION_ID_KEY))


def load_member() -> None:
    """Load the member and their roles on every request, so that a revocation applies at once."""
    session_id = get_session_id()
    g.staff_member = staff.resume_session(session_id) if session_id else None


def get_current_member() -> StaffMember:
    return cast(StaffMember, g.staff_member)


def check_request() -> None:
    """Refuse a write without the session's CSRF token, and text that PostgreSQL cannot hold."""
    if request.method not in READ_METHODS:
        try:
            validate_csrf(request.form.get("csrf_token"))
        except ValidationError as error:
            raise CSRFError(error.args[0]) from error
    if contains_nul([*request.args.listvalues(), *request.form.listvalues()]):
        abort(HTTPStatus.BAD_REQUEST)


def build_sign_in_policy() -> dict[str, str]:
    """Allow the sources that Google Identity Services needs, all under its script's path."""
    source = urljoin(str(get_settings(BackOfficeSettings).google_sign_in_script_url), ".")
    return PAGE_POLICY | {
        "script-src": f"'self' {source}",
        "style-src": f"'self' 'unsafe-inline' {source}",
        "connect-src": source,
        "frame-src": source,
    }


def set_policy(response: Response, policy: dict[str, str]) -> Response:
    directives = (f"{name} {sources}" for name, sources in policy.items())
    response.headers["Content-Security-Policy"] = "; ".join(directives)
    return response


def add_security_headers(response: Response) -> Response:
    if "Content-Security-Policy" not in response.headers:
        set_policy(response, PAGE_POLICY)
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "strict-origin-when-cross-origin"
    response.headers["Cross-Origin-Opener-Policy"] = "same-origin-allow-popups"
    response.headers["Cross-Origin-Resource-Policy"] = "same-origin"
    return response
