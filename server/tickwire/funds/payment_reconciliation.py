"""Reads card payments again after their checkout, because a callback can be lost."""

from datetime import timedelta

import sqlalchemy as sa

from tickwire.accounts.records import lock_record
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.funds.card_payments import apply_payment
from tickwire.funds.incidents import open_incident, select_reversed_ids
from tickwire.funds.models import IncidentKind, Payout, PayoutStatus, Stage, Transaction
from tickwire.funds.payout_plan import IS_COMPLETED_CARD_DEPOSIT, select_payout_total
from tickwire.funds.transitions import MIN_RECONCILIATION_INTERVAL, RECONCILED_STAGES
from tickwire.gateways.container import get_gateways
from tickwire.gateways.payment_provider import PaymentStatus

RECONCILIATION_PERIOD = timedelta(days=180)
MAX_RECONCILIATION_INTERVAL = timedelta(weeks=1)


def reread_payment(deposit: Transaction) -> None:
    """Apply the payment's current status, and open an incident if it contradicts a credit."""
    was_credited = deposit.stage in (Stage.CREDITING, Stage.COMPLETED)
    expected = (PaymentStatus.PAID, deposit.amount, deposit.currency)
    payment = get_gateways().payment_provider.read_payment(deposit.id)
    differs = (payment.status, payment.amount, payment.currency) != expected
    with atomic():
        apply_payment(deposit, payment)
        if was_credited and differs and payment.status != PaymentStatus.CHARGED_BACK:
            open_incident(deposit, IncidentKind.PAYMENT_DIFFERS, deposit.amount, deposit.currency)


def reread_funding_payments(withdrawal: Transaction) -> None:
    """Read the payments that `withdrawal` refunds, and its account's other unrefunded ones."""
    refunded_ids = [payout.deposit_id for payout in withdrawal.payouts if payout.deposit_id]
    is_recent = Transaction.created_at > get_utc_now() - RECONCILIATION_PERIOD
    is_unrefunded = Transaction.amount > select_payout_total(Payout.status == PayoutStatus.PAID)
    statement = sa.select(Transaction).where(
        Transaction.account_id == withdrawal.account_id,
        IS_COMPLETED_CARD_DEPOSIT,
        Transaction.id.not_in(select_reversed_ids()),
        Transaction.id.in_(refunded_ids) | (is_recent & is_unrefunded),
    )
    with atomic():
        deposits = db.session.scalars(statement.execution_options(populate_existing=True)).all()
    for deposit in deposits:
        reread_payment(deposit)


def reconcile_payment(deposit: Transaction) -> None:
    """Read a recent payment, and schedule the next read after an interval equal to its age."""
    now = get_utc_now()
    age = now - deposit.created_at
    due_at = None
    if age < RECONCILIATION_PERIOD:
        reread_payment(deposit)
        due_at = now + min(max(age, MIN_RECONCILIATION_INTERVAL), MAX_RECONCILIATION_INTERVAL)
    with atomic():
        if lock_record(deposit).stage in RECONCILED_STAGES:
            deposit.schedule_attempt(due_at)
