from typing import Any

from tickwire.auth import service, submissions
from tickwire.auth.guard import PrivateBlueprint, get_current_session, get_current_user
from tickwire.auth.models import Submission, SubmittedResource, User
from tickwire.auth.rate_limits import limit_sign_in
from tickwire.auth.schemas import (
    SignInRequestSchema,
    SignInSchema,
    SubmissionKeySchema,
    SubmissionSchema,
    UserSchema,
    UserUpdateSchema,
)
from tickwire.core.api.blueprint import Blueprint

public_blueprint = Blueprint("sign_in", __name__)
private_blueprint = PrivateBlueprint("user", __name__)


@public_blueprint.post("/auth/google")
@limit_sign_in
@public_blueprint.arguments(SignInRequestSchema, as_kwargs=True)
@public_blueprint.response(200, SignInSchema)
def sign_in(id_token: str) -> dict[str, Any]:
    """Exchange a Google ID token for a session token."""
    token, user = service.sign_in(id_token)
    return {"token": token, "user": user}


@private_blueprint.delete("/auth/session")
@private_blueprint.response(204)
def sign_out() -> None:
    """Revoke this session and unregister its device."""
    service.revoke_session(get_current_session())


@private_blueprint.get("/me")
@private_blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the signed-in user."""
    return get_current_user()


@private_blueprint.patch("/me")
@private_blueprint.arguments(UserUpdateSchema, as_kwargs=True)
@private_blueprint.response(200, UserSchema)
def update_user(**changes: Any) -> User:
    """Change the language or the tutorial flag."""
    return service.update_user(get_current_user(), **changes)


@private_blueprint.post("/submissions/resolve")
@private_blueprint.arguments(SubmissionKeySchema, as_kwargs=True)
@private_blueprint.response(200, SubmissionSchema)
def resolve_submission(resource: SubmittedResource, idempotency_key: str) -> Submission:
    """Get the id of the record that a POST with this key created, or void the key."""
    return submissions.resolve_submission(get_current_user().id, resource, idempotency_key)
