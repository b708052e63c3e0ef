"""Bearer authentication of API requests."""

from http import HTTPStatus
from typing import cast

from flask import g, request

from tickwire.api.blueprint import Blueprint
from tickwire.auth.models import User, UserSession
from tickwire.auth.service import resume_session
from tickwire.errors import RefusalError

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
        )


class PrivateBlueprint(Blueprint):
    """A blueprint whose every route refuses a guest, and says so in OpenAPI."""

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.before_request(authenticate_request)
        self._prepare_doc_cbks.append(
            lambda operation, *args, **kwargs: {**operation, "security": [{SECURITY_SCHEME: []}]}
        )
