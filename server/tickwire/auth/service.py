"""Sign-in, sessions and the user's own record."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.auth.models import User, UserSession
from tickwire.auth.tokens import TokenClaims, decode_token, encode_token
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, RefusalError
from tickwire.core.languages import Language
from tickwire.gateways.container import get_gateways
from tickwire.gateways.identity_verifier import Identity

SESSION_IDLE_TIMEOUT = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)


def verify_identity(id_token: str) -> Identity:
    try:
        return get_gateways().identity_verifier.verify_id_token(id_token)
    except GatewayRefusedError as error:
        raise RefusalError(
            error.reason, "idToken was not accepted.", status=HTTPStatus.UNAUTHORIZED
        ) from error


def upsert_user(identity: Identity) -> User:
    statement = (
        insert(User)
        .values(google_sub=identity.subject, email=identity.email)
        .on_conflict_do_update(index_elements=[User.google_sub], set_={"email": identity.email})
        .returning(User)
    )
    return db.session.scalars(statement, execution_options={"populate_existing": True}).one()


@atomic()
def create_session(user: User) -> str:
    """Store a new session of `user` and return its token."""
    session = UserSession(user=user, expires_at=get_utc_now() + SESSION_IDLE_TIMEOUT)
    db.session.add(session)
    db.session.flush()
    return encode_token(TokenClaims(user.id, session.id))


def sign_in(id_token: str) -> tuple[str, User]:
    identity = verify_identity(id_token)
    with atomic():
        user = upsert_user(identity)
        return create_session(user), user


def renew_session(session: UserSession) -> bool:
    """Extend the expiry of `session`, or return False if it has expired."""
    now = get_utc_now()
    if session.expires_at <= now:
        return False
    if session.expires_at < now + SESSION_IDLE_TIMEOUT - SESSION_RENEWAL_INTERVAL:
        with atomic():
            session.expires_at = now + SESSION_IDLE_TIMEOUT
    return True


def resume_session(token: str) -> UserSession | None:
    """Return the valid session that `token` names, and extend its expiry."""
    claims = decode_token(token)
    session = db.session.get(UserSession, claims.session_id) if claims else None
    return session if session and renew_session(session) else None


@atomic()
def resume_sessions(session_ids: Sequence[uuid.UUID]) -> set[uuid.UUID]:
    """Return those of `session_ids` that are valid, and extend their expiry."""
    sessions = db.session.scalars(
        sa.select(UserSession).where(match_ids(UserSession.id, session_ids))
    )
    return {session.id for session in sessions if renew_session(session)}


def is_token_user_deleted(token: str) -> bool:
    """Return whether this server issued `token` to a user who has since been deleted."""
    claims = decode_token(token)
    if claims is None:
        return False
    user = db.session.get(User, claims.user_id)
    return user is None or user.deleted_at is not None


@atomic()
def revoke_session(session: UserSession) -> None:
    db.session.execute(sa.delete(UserSession).where(UserSession.id == session.id))


@atomic()
def delete_expired_sessions() -> None:
    db.session.execute(sa.delete(UserSession).where(UserSession.expires_at <= get_utc_now()))


@atomic()
def update_user(
    user: User, *, language: Language | None = None, tutorial_done: bool | None = None
) -> User:
    if language is not None:
        user.language = language
    if tutorial_done is not None:
        user.tutorial_done = tutorial_done
    return user


def lock_user(user_id: uuid.UUID, *, allow_deleted: bool = False) -> None:
    """Serialize this user's writes until the transaction ends, so that a limit check holds.

    A request that was authenticated just before its user's deletion is refused here. Staff and
    sweeps, which also change retained records, pass `allow_deleted`.
    """
    statement = sa.select(User.deleted_at.is_(None)).where(User.id == user_id)
    is_active = db.session.scalar(statement.with_for_update(key_share=True))
    if not (is_active or allow_deleted):
        raise RefusalError(
            "unauthenticated",
            f"User {user_id} was deleted.",
            status=HTTPStatus.UNAUTHORIZED,
            details={"userDeleted": True},
        )


def lock_users(user_ids: Sequence[uuid.UUID]) -> Sequence[uuid.UUID]:
    """Take the lock of `lock_user` where it is free, and return the ids of those users."""
    statement = sa.select(User.id).where(match_ids(User.id, user_ids))
    return db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)).all()
