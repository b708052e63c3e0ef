"""Fails any commit of a staff request that writes without an audit entry."""

from collections.abc import Iterator
from contextlib import contextmanager

import sqlalchemy as sa
from sqlalchemy.orm import Session, SessionTransaction

from tickwire.backoffice.models import AuditEntry
from tickwire.core.database import db

REQUIRED_KEY = "is_audit_entry_required"
ENTRY_KEY = "audit_entry"


class MissingAuditEntryError(RuntimeError):
    """A staff request tried to commit a change without calling `audit.add_entry`."""


def enable_guard() -> None:
    db.session.info[REQUIRED_KEY] = True


def disable_guard(_error: BaseException | None = None) -> None:
    db.session.info[REQUIRED_KEY] = False


@contextmanager
def allow_unaudited_commits() -> Iterator[None]:
    """Exempt changes that no staff member decides, such as a session or a provider's status."""
    was_required = db.session.info.get(REQUIRED_KEY)
    disable_guard()
    try:
        yield
    finally:
        db.session.info[REQUIRED_KEY] = was_required


@sa.event.listens_for(Session, "pending_to_persistent")
def _remember_entry(session: Session, instance: object) -> None:
    if isinstance(instance, AuditEntry):
        session.info[ENTRY_KEY] = instance


@sa.event.listens_for(Session, "after_transaction_end")
def _forget_entry(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(ENTRY_KEY, None)


@sa.event.listens_for(Session, "before_commit")
def _check_entry(session: Session) -> None:
    if not session.info.get(REQUIRED_KEY) or session.in_nested_transaction():
        return
    session.flush()
    entry = session.info.get(ENTRY_KEY)
    if entry is not None and entry in session:
        return
    # PostgreSQL assigns a transaction id at the first write or row lock, by ORM or by raw SQL.
    if session.scalar(sa.select(sa.func.pg_current_xact_id_if_assigned())) is not None:
        raise MissingAuditEntryError("The transaction writes but contains no AuditEntry.")
