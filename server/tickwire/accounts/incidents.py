"""Cases for staff about an account: refused gateway calls and differences from the platform."""

import uuid
from datetime import datetime
from enum import StrEnum
from http import HTTPStatus

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import ClientRecord, lock_record
from tickwire.auth.models import User
from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey, atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError


class AccountIncidentKind(StrEnum):
    CALL_REFUSED = "call_refused"
    CLOSED_ON_PLATFORM = "closed_on_platform"
    OPEN_ON_PLATFORM = "open_on_platform"
    BALANCE_DIFFERS = "balance_differs"


class AccountIncident(Model):
    """`record_table` and `record_id` name the account, or its transaction or follow."""

    __tablename__ = "account_incidents"
    __table_args__ = (
        sa.Index(
            None, "record_id", "kind", unique=True, postgresql_where=sa.text("resolved_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("trading_accounts.id", ondelete="CASCADE"), index=True
    )
    record_table: Mapped[str]
    record_id: Mapped[uuid.UUID]
    kind: Mapped[AccountIncidentKind]
    detail: Mapped[str]
    resolved_at: Mapped[datetime | None]
    staff_email: Mapped[str | None]
    note: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    account: Mapped[TradingAccount] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship(secondary="trading_accounts", viewonly=True)


def open_account_incident(record: ClientRecord, kind: AccountIncidentKind, detail: str) -> None:
    """Add an incident, unless `record` already has an open one of this kind."""
    statement = insert(AccountIncident).values(
        account_id=getattr(record, "account_id", record.id),
        record_table=record.__tablename__,
        record_id=record.id,
        kind=kind,
        detail=detail,
    )
    db.session.execute(statement.on_conflict_do_nothing())


@atomic()
def suspend_record(record: ClientRecord, refusal: str) -> None:
    """Stop retrying `record` and open an incident, unless it was rescheduled during the call.

    A suspended record has a positive `attempt_count` and no `next_attempt_at`.
    """
    if lock_record(record).attempt_count > 0:
        record.next_attempt_at = None
        open_account_incident(record, AccountIncidentKind.CALL_REFUSED, refusal)


def resume_record(incident: AccountIncident) -> None:
    table = Model.metadata.tables[incident.record_table]
    is_suspended = (table.c.attempt_count > 0) & table.c.next_attempt_at.is_(None)
    statement = sa.update(table).where(table.c.id == incident.record_id, is_suspended)
    db.session.execute(statement.values(attempt_count=0, next_attempt_at=get_utc_now()))


@atomic()
def resolve_account_incident(incident_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Close an incident. A refused call is retried; a differing balance is read again."""
    incident = db.session.get(AccountIncident, incident_id)
    if incident is None:
        raise NotFoundError("AccountIncident", incident_id)
    account = lock_record(incident.account)
    db.session.refresh(incident)
    if incident.resolved_at:
        raise RefusalError(
            "invalid_state", "This incident is already resolved.", status=HTTPStatus.CONFLICT
        )
    incident.resolved_at = get_utc_now()
    incident.staff_email = staff_email
    incident.note = note
    if incident.kind == AccountIncidentKind.CALL_REFUSED:
        resume_record(incident)
    elif incident.kind == AccountIncidentKind.BALANCE_DIFFERS and account.next_attempt_at:
        account.balance_version = 0
        account.schedule_attempt(get_utc_now())


def select_account_incidents() -> sa.Select[AccountIncident]:
    """Select the open incidents, oldest first."""
    statement = sa.select(AccountIncident).where(AccountIncident.resolved_at.is_(None))
    return statement.order_by(AccountIncident.created_at, AccountIncident.id)
