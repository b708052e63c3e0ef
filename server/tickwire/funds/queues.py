"""The staff queues, as statements in oldest-first order that the caller counts or pages."""

import uuid
from collections.abc import Collection

import sqlalchemy as sa
from sqlalchemy.orm import aliased

from tickwire.core.database import db
from tickwire.funds.bank_accounts import remove_formatting
from tickwire.funds.incidents import select_blocked_user_ids
from tickwire.funds.models import (
    OPEN_STATUSES,
    Method,
    PaymentIncident,
    Payout,
    PayoutStatus,
    Stage,
    Transaction,
    TransactionKind,
)


def select_at_stage(stage: Stage) -> sa.Select[Transaction]:
    statement = sa.select(Transaction).where(Transaction.stage == stage)
    return statement.order_by(Transaction.created_at, Transaction.id)


def select_withdrawals() -> sa.Select[Transaction]:
    """Select the withdrawals to approve or reject."""
    return select_at_stage(Stage.AWAITING_REVIEW)


def select_bank_transfers() -> sa.Select[Transaction]:
    """Select the due bank payouts' withdrawals. A reversed payment withholds unclaimed ones."""
    is_due = (Payout.method == Method.BANK) & (Payout.status == PayoutStatus.PENDING)
    is_allowed = Payout.claimed_by.is_not(None) | Transaction.user_id.not_in(
        select_blocked_user_ids()
    )
    return select_at_stage(Stage.PAYING_OUT).where(Transaction.payouts.any(is_due & is_allowed))


def select_recorded_transfers(text: str) -> sa.Select[Transaction]:
    """Select the withdrawals whose recorded transfer has this bank reference or client's email."""
    text = text.lower()
    is_recorded = (Payout.method == Method.BANK) & Payout.reference.is_not(None)
    recorded_ids = sa.select(Payout.transaction_id).where(is_recorded)
    client_transaction_ids = sa.select(Transaction.id).where(Transaction.user.has(email=text))
    matching_ids = sa.union_all(
        recorded_ids.where(sa.func.lower(Payout.reference) == text),
        recorded_ids.where(Payout.transaction_id.in_(client_transaction_ids)),
    )
    return sa.select(Transaction).where(Transaction.id.in_(matching_ids))


def select_bank_deposits() -> sa.Select[Transaction]:
    """Select the bank deposits whose money has not been confirmed."""
    return select_at_stage(Stage.AWAITING_TRANSFER)


def select_by_transfer_reference(reference: str) -> sa.Select[Transaction]:
    """Select the bank deposit with this reference, also an expired or cancelled one."""
    return sa.select(Transaction).filter_by(transfer_reference=remove_formatting(reference))


def select_incidents() -> sa.Select[PaymentIncident]:
    """Select the open incidents."""
    statement = sa.select(PaymentIncident).where(PaymentIncident.resolved_at.is_(None))
    return statement.order_by(PaymentIncident.created_at, PaymentIncident.id)


def find_possible_duplicates(transaction_ids: Collection[uuid.UUID]) -> set[uuid.UUID]:
    """Return the ids of the open withdrawals whose client has another of the same amount."""
    other = aliased(Transaction)
    statement = sa.select(Transaction.id).where(
        Transaction.id.in_(transaction_ids),
        Transaction.kind == TransactionKind.WITHDRAWAL,
        Transaction.status.in_(OPEN_STATUSES),
        other.id != Transaction.id,
        other.user_id == Transaction.user_id,
        other.kind == Transaction.kind,
        other.status.in_(OPEN_STATUSES),
        other.requested_amount == Transaction.requested_amount,
        other.currency == Transaction.currency,
    )
    return set(db.session.scalars(statement))
