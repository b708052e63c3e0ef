"""Payments that need a decision by staff."""

import uuid
from decimal import Decimal

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.funds.models import REVERSAL_KINDS, IncidentKind, PaymentIncident, Transaction
from tickwire.realtime.bus import publish_user_change


def open_incident(
    transaction: Transaction,
    kind: IncidentKind,
    amount: Decimal | None = None,
    currency: str | None = None,
) -> bool:
    """Add an incident and return True, or return False if it is already known."""
    statement = (
        insert(PaymentIncident)
        .values(transaction_id=transaction.id, kind=kind, amount=amount, currency=currency)
        .on_conflict_do_nothing()
        .returning(PaymentIncident.id)
    )
    is_new = db.session.scalar(statement) is not None
    if is_new:
        publish_user_change(transaction.user_id, "transactions")
    return is_new


def select_reversed_ids() -> sa.Select[uuid.UUID]:
    return sa.select(PaymentIncident.transaction_id).where(PaymentIncident.kind.in_(REVERSAL_KINDS))


def select_blocked_user_ids() -> sa.Select[uuid.UUID]:
    """Select the clients who have a reversed payment that staff have not cleared."""
    deposit = aliased(Transaction)
    open_ids = select_reversed_ids().where(PaymentIncident.resolved_at.is_(None))
    return sa.select(deposit.user_id).where(deposit.id.in_(open_ids))


def is_withdrawal_blocked(user_id: uuid.UUID) -> bool:
    return bool(db.session.scalar(sa.select(sa.literal(user_id).in_(select_blocked_user_ids()))))


def check_withdrawal_allowed(user_id: uuid.UUID) -> None:
    if is_withdrawal_blocked(user_id):
        raise RefusalError(
            "withdrawals_blocked", "Withdrawals are blocked until staff clear a reversed payment."
        )
