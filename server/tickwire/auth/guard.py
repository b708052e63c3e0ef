"""Bearer authentication of API requests."""

from http import HTTPStatus
from typing import Any, cast

from flask import g, request

from tickwire.auth.models import User, UserSession
from tickwire.auth.service import is_token_user_deleted, resume_session
from tickwire.core.api.blueprint import Blueprint
from tickwire.core.errors import RefusalError

SECURITY_SCHEME = "sessionToken"


def get_bearer_token() -> str:
    return (request.authorization and request.authorization.token) or ""


def get_current_session() -> UserSession:
    return cast(UserSession, g.user_session)


def get_current_user() -> User:
    return get_current_session().user


def authenticate_request() -> None:
    if request.method == "OPTIONS":
        return
    g.user_session = resume_session(get_bearer_token())
    if g.user_session is None:
        raise RefusalError(
            "unauthenticated",
            "The bearer token is missing, expired or revoked.",
            status=HTTPStatus.UNAUTHORIZED,
            details={"userDeleted": True} if is_token_user_deleted(get_bearer_token()) else {},
        )


class PrivateBlueprint(Blueprint):
    """A blueprint whose every route refuses a guest, and is documented as such in OpenAPI."""

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.before_request(authenticate_request)

    def decorate_view(self, view: Any) -> Any:
        return self.doc(security=[{SECURITY_SCHEME: []}])(view)
