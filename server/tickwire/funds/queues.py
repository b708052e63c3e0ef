"""The staff queues, as statements in oldest-first order that the caller counts or pages."""

import sqlalchemy as sa

from tickwire.funds.bank_accounts import remove_formatting
from tickwire.funds.incidents import select_blocked_user_ids
from tickwire.funds.models import Method, PaymentIncident, Payout, PayoutStatus, Stage, Transaction


def select_at_stage(stage: Stage) -> sa.Select[Transaction]:
    statement = sa.select(Transaction).where(Transaction.stage == stage)
    return statement.order_by(Transaction.created_at, Transaction.id)


def select_withdrawals() -> sa.Select[Transaction]:
    """Withdrawals to approve or reject."""
    return select_at_stage(Stage.AWAITING_REVIEW)


def select_bank_transfers() -> sa.Select[Transaction]:
    """Debited withdrawals whose `bank_payout` is to be sent. A chargeback withholds them."""
    is_due = (Payout.method == Method.BANK) & (Payout.status == PayoutStatus.PENDING)
    return select_at_stage(Stage.PAYING_OUT).where(
        Transaction.payouts.any(is_due), Transaction.user_id.not_in(select_blocked_user_ids())
    )


def select_bank_deposits() -> sa.Select[Transaction]:
    """Bank deposits whose money has not been confirmed."""
    return select_at_stage(Stage.AWAITING_TRANSFER)


def select_by_transfer_reference(reference: str) -> sa.Select[Transaction]:
    """The bank deposit that a statement line names, also one that expired or was cancelled."""
    return sa.select(Transaction).filter_by(transfer_reference=remove_formatting(reference))


def select_incidents() -> sa.Select[PaymentIncident]:
    """Payments that need attention."""
    statement = sa.select(PaymentIncident).where(PaymentIncident.resolved_at.is_(None))
    return statement.order_by(PaymentIncident.created_at, PaymentIncident.id)
