"""Staff members' roles and sessions."""

import re
import uuid
from collections.abc import Collection, Sequence
from datetime import timedelta
from http import HTTPStatus

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.auth.service import verify_identity
from tickwire.backoffice import audit
from tickwire.backoffice.models import AuditAction, Role, RoleGrant, StaffMember, StaffSession
from tickwire.backoffice.settings import BackOfficeSettings
from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.gateways.identity_verifier import Identity

EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s]+\.[^@\s]+")
SESSION_MAX_AGE = timedelta(hours=12)
SESSION_RENEWAL_INTERVAL = timedelta(minutes=1)


def normalize_email(email: str) -> str:
    normalized = email.strip().lower()
    if not EMAIL_PATTERN.fullmatch(normalized):
        raise RefusalError("invalid_input", f"{email!r} is not an email address.")
    return normalized


def lock_member(email: str) -> StaffMember | None:
    statement = sa.select(StaffMember).where(StaffMember.email == email).with_for_update()
    return db.session.scalar(statement, execution_options={"populate_existing": True})


def list_members() -> Sequence[StaffMember]:
    statement = sa.select(StaffMember).order_by(StaffMember.email)
    return db.session.scalars(statement, execution_options={"populate_existing": True}).all()


@atomic()
def grant_roles(email: str, roles: Collection[Role]) -> list[Role]:
    """Add `roles`, creating the member if needed, and return all of the member's roles."""
    email = normalize_email(email)
    member = db.session.scalars(
        insert(StaffMember)
        .values(email=email)
        .on_conflict_do_update(index_elements=[StaffMember.email], set_={"email": email})
        .returning(StaffMember),
        execution_options={"populate_existing": True},
    ).one()
    current_roles = set(member.roles)
    for role in sorted(set(roles) - current_roles):
        db.session.add(RoleGrant(staff_member_id=member.id, role=role))
        audit.add_entry(None, AuditAction.ROLE_GRANTED, f"{role}: {email}")
    return sorted(current_roles.union(roles))


@atomic()
def revoke_roles(email: str, roles: Collection[Role]) -> list[Role]:
    """Remove `roles` and return the remaining ones. A member with none left is deleted."""
    email = normalize_email(email)
    member = lock_member(email)
    if member is None:
        raise NotFoundError("Staff member", email)
    remaining_roles = [role for role in member.roles if role not in roles]
    for grant in member.grants:
        if grant.role in roles:
            db.session.delete(grant)
            audit.add_entry(None, AuditAction.ROLE_REVOKED, f"{grant.role}: {email}")
    if not remaining_roles:
        db.session.execute(sa.delete(StaffMember).where(StaffMember.id == member.id))
    return remaining_roles


def sign_in(id_token: str) -> StaffSession:
    identity = verify_identity(id_token)
    check_domain(identity)
    return create_session(identity)


def check_domain(identity: Identity) -> None:
    """Refuse an account outside the configured Workspace. Its address alone proves nothing."""
    domain = get_settings(BackOfficeSettings).staff_google_domain
    if domain and identity.hosted_domain != domain.lower():
        raise RefusalError(
            "wrong_domain",
            f"The ID token's hd claim is not {domain}.",
            status=HTTPStatus.FORBIDDEN,
            details={"domain": domain},
        )


@atomic()
def create_session(identity: Identity) -> StaffSession:
    member = lock_member(identity.email)
    if member is None or member.google_sub not in (None, identity.subject):
        raise RefusalError(
            "not_staff",
            f"The Google account {identity.email} has no staff role.",
            status=HTTPStatus.FORBIDDEN,
            details={"email": identity.email},
        )
    member.google_sub = identity.subject
    now = get_utc_now()
    db.session.execute(
        sa.delete(StaffSession).where(StaffSession.created_at <= now - SESSION_MAX_AGE)
    )
    session = StaffSession(staff_member=member, last_seen_at=now)
    db.session.add(session)
    return session


@atomic()
def resume_session(session_id: uuid.UUID) -> StaffMember | None:
    """Return the member of a session that has not timed out, and record the activity."""
    session = db.session.get(StaffSession, session_id)
    if session is None:
        return None
    now = get_utc_now()
    idle_time = now - session.last_seen_at
    idle_timeout = timedelta(minutes=get_settings(BackOfficeSettings).staff_idle_timeout_minutes)
    if idle_time >= idle_timeout or now - session.created_at >= SESSION_MAX_AGE:
        return None
    if idle_time >= SESSION_RENEWAL_INTERVAL:
        db.session.execute(
            sa.update(StaffSession).where(StaffSession.id == session_id).values(last_seen_at=now)
        )
    return session.staff_member


@atomic()
def revoke_session(session_id: uuid.UUID) -> None:
    db.session.execute(sa.delete(StaffSession).where(StaffSession.id == session_id))
