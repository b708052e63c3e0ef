"""The audit log. An entry joins the caller's transaction, so it commits with the decision."""

import uuid
from collections.abc import Collection
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.auth.models import User
from tickwire.auth.service import lock_user
from tickwire.backoffice.models import AuditAction, AuditEntry, StaffMember
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import RefusalError


def add_entry(
    member: StaffMember | None,
    action: AuditAction,
    summary: str,
    *,
    subject_id: object = None,
    client: User | None = None,
    note: str | None = None,
) -> None:
    """Add an entry by `member`, or by the CLI if None. Only `note` may hold personal data."""
    db.session.add(
        AuditEntry(
            staff_email=member.email if member else None,
            action=action,
            summary=summary,
            subject_id=None if subject_id is None else str(subject_id),
            client_id=client.id if client else None,
            note=note,
        )
    )


def is_own_case(member: StaffMember, client: User) -> bool:
    return member.google_sub == client.google_sub or member.email == client.email


def add_decision(
    member: StaffMember,
    action: AuditAction,
    summary: str,
    *,
    subject_id: object,
    client: User,
    note: str | None = None,
) -> None:
    """Add the entry of a decision on a case of `client`, who must not be `member`."""
    if is_own_case(member, client):
        raise RefusalError(
            "own_case", "A staff member cannot decide their own case.", status=HTTPStatus.FORBIDDEN
        )
    # The entry's foreign key locks the user too; this order cannot deadlock with their deletion.
    lock_user(client.id, allow_deleted=True)
    add_entry(member, action, summary, subject_id=subject_id, client=client, note=note)


def list_entries(
    *,
    actions: Collection[AuditAction] | None = None,
    staff_email: str | None = None,
    client_id: uuid.UUID | None = None,
    cursor: str | None = None,
) -> Page[AuditEntry]:
    """Return the entries that match every given filter, newest first."""
    statement = sa.select(AuditEntry)
    if actions:
        statement = statement.where(AuditEntry.action.in_(actions))
    if staff_email:
        statement = statement.where(AuditEntry.staff_email == staff_email.lower())
    if client_id:
        statement = statement.where(AuditEntry.client_id == client_id)
    return fetch_page(
        statement, [AuditEntry.id], limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
    )
