"""Decisions by staff. Each commits once, at its end; after a `RefusalError`, roll back.

The caller checks the staff member's role, and that the case is not their own.
"""

import uuid
from decimal import Decimal
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.accounts.balances import get_active_live_account
from tickwire.accounts.records import lock_record
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.funds import messages
from tickwire.funds.incidents import check_withdrawal_allowed, select_charged_back_ids
from tickwire.funds.models import (
    IncidentKind,
    PaymentIncident,
    Payout,
    PayoutStatus,
    Reason,
    Stage,
    Transaction,
    TransactionKind,
)
from tickwire.funds.settlement import record_payout
from tickwire.funds.transitions import apply_transition, create_conflict_error, require_stage

MAX_NOTE_LENGTH = 500
MAX_CONFIRMED_AMOUNT = Decimal(1_000_000)


def clean_text(name: str, text: str) -> str:
    text = text.strip()
    if not 0 < len(text) <= MAX_NOTE_LENGTH or "\x00" in text:
        raise RefusalError("invalid_input", f"{name} must be 1 to {MAX_NOTE_LENGTH} characters.")
    return text


def lock_transaction(transaction_id: uuid.UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None:
        raise NotFoundError("Transaction", transaction_id)
    return lock_record(transaction)


def approve_withdrawal(transaction_id: uuid.UUID, staff_email: str) -> Transaction:
    withdrawal = lock_transaction(transaction_id)
    check_withdrawal_allowed(withdrawal.user_id)
    apply_transition(withdrawal, Stage.DEBITING, staff_email=staff_email)
    db.session.commit()
    return withdrawal


def reject_transaction(transaction_id: uuid.UUID, staff_email: str, note: str) -> Transaction:
    """Reject a withdrawal under review or an unconfirmed bank deposit. The client reads `note`."""
    note = clean_text("note", note)
    transaction = lock_transaction(transaction_id)
    require_stage(transaction, Stage.AWAITING_REVIEW, Stage.AWAITING_TRANSFER)
    apply_transition(
        transaction, Stage.FAILED, reason=Reason.REJECTED, note=note, staff_email=staff_email
    )
    db.session.commit()
    return transaction


def get_due_bank_payout(withdrawal: Transaction) -> Payout:
    require_stage(withdrawal, Stage.PAYING_OUT)
    payout = withdrawal.bank_payout
    if payout is None or payout.status != PayoutStatus.PENDING:
        raise create_conflict_error(withdrawal)
    return payout


def claim_bank_transfer(transaction_id: uuid.UUID, staff_email: str) -> Transaction:
    """Money leaves the bank before it is recorded here, so only one person may send a payout."""
    withdrawal = lock_transaction(transaction_id)
    payout = get_due_bank_payout(withdrawal)
    check_withdrawal_allowed(withdrawal.user_id)
    if payout.claimed_by:
        raise RefusalError(
            "already_claimed",
            f"This transfer is already claimed by {payout.claimed_by}.",
            status=HTTPStatus.CONFLICT,
        )
    payout.claimed_by = staff_email
    db.session.commit()
    return withdrawal


def release_bank_transfer(transaction_id: uuid.UUID, staff_email: str, note: str) -> Transaction:
    """Anyone may release a claim, as its holder may be absent. The caller audits `note`."""
    clean_text("note", note)
    withdrawal = lock_transaction(transaction_id)
    payout = get_due_bank_payout(withdrawal)
    if payout.claimed_by is None:
        raise create_conflict_error(withdrawal)
    payout.claimed_by = None
    db.session.commit()
    return withdrawal


def get_claimed_bank_payout(withdrawal: Transaction, staff_email: str) -> Payout:
    payout = get_due_bank_payout(withdrawal)
    if payout.claimed_by != staff_email:
        raise RefusalError(
            "not_claimed",
            f"This transfer is not claimed by {staff_email}.",
            status=HTTPStatus.CONFLICT,
        )
    return payout


def record_bank_transfer(
    transaction_id: uuid.UUID, staff_email: str, reference: str
) -> Transaction:
    """Record that the withdrawal's bank payout was sent, under the bank's `reference`."""
    reference = clean_text("reference", reference)
    withdrawal = lock_transaction(transaction_id)
    payout = get_claimed_bank_payout(withdrawal, staff_email)
    payout.reference = reference
    record_payout(withdrawal, payout, PayoutStatus.PAID, staff_email)
    db.session.commit()
    return withdrawal


def fail_bank_transfer(transaction_id: uuid.UUID, staff_email: str, note: str) -> Transaction:
    """Record that the bank definitely did not pay, which credits the payout back."""
    note = clean_text("note", note)
    withdrawal = lock_transaction(transaction_id)
    payout = get_claimed_bank_payout(withdrawal, staff_email)
    withdrawal.note = note
    record_payout(withdrawal, payout, PayoutStatus.FAILED, staff_email)
    db.session.commit()
    return withdrawal


def start_crediting(deposit: Transaction, amount: Decimal, staff_email: str) -> None:
    get_active_live_account(deposit.user_id, deposit.account_id)
    deposit.amount = amount
    apply_transition(deposit, Stage.CREDITING, staff_email=staff_email)


def confirm_bank_deposit(
    transaction_id: uuid.UUID, staff_email: str, amount: Decimal
) -> Transaction:
    """Credit the `amount` that arrived, also after the deposit expired or was cancelled."""
    if not (amount.is_finite() and 0 < amount <= MAX_CONFIRMED_AMOUNT) or amount % Decimal("0.01"):
        raise RefusalError(
            "invalid_input",
            f"amount must be 0.01 to {MAX_CONFIRMED_AMOUNT}, with at most two decimal places.",
        )
    deposit = lock_transaction(transaction_id)
    if deposit.transfer_reference is None or deposit.received_at is not None:
        raise create_conflict_error(deposit)
    deposit.received_at = get_utc_now()
    start_crediting(deposit, amount, staff_email)
    db.session.commit()
    return deposit


def resolve_incident(incident_id: uuid.UUID, staff_email: str) -> PaymentIncident:
    incident = db.session.get(PaymentIncident, incident_id)
    if incident is None:
        raise NotFoundError("PaymentIncident", incident_id)
    lock_transaction(incident.transaction_id)
    db.session.refresh(incident)
    if incident.resolved_at:
        raise RefusalError(
            "invalid_state", "This incident is already resolved.", status=HTTPStatus.CONFLICT
        )
    incident.resolved_at = get_utc_now()
    incident.staff_email = staff_email
    return incident


def credit_incident(incident_id: uuid.UUID, staff_email: str) -> PaymentIncident:
    """Credit `incident.amount` to the client's account, if `incident.is_creditable`."""
    incident = resolve_incident(incident_id, staff_email)
    transaction = incident.transaction
    is_charged_back = sa.literal(transaction.id).in_(select_charged_back_ids())
    if (
        incident.amount is None
        or not incident.is_creditable
        or db.session.scalar(sa.select(is_charged_back))
    ):
        raise RefusalError(
            "not_creditable",
            "This payment is unverified, was charged back, or is not in the account's currency.",
        )
    if transaction.kind == TransactionKind.DEPOSIT:
        start_crediting(transaction, incident.amount, staff_email)
    else:
        apply_transition(
            transaction, Stage.CREDITING_BACK, reason=Reason.PAYOUT_FAILED, staff_email=staff_email
        )
    db.session.commit()
    return incident


def close_incident(incident_id: uuid.UUID, staff_email: str, note: str) -> PaymentIncident:
    """Close an incident without a credit. `note` is for staff only.

    This clears a chargeback, dismisses a bad signature, or records that staff have returned the
    payment to its sender. Money owed from a withdrawal can only be credited.
    """
    note = clean_text("note", note)
    incident = resolve_incident(incident_id, staff_email)
    incident.note = note
    transaction = incident.transaction
    match incident.kind:
        case IncidentKind.MISMATCH | IncidentKind.CREDIT_REFUSED:
            apply_transition(
                transaction, Stage.FAILED, reason=Reason.RETURNED_TO_SENDER, staff_email=staff_email
            )
        case IncidentKind.LATE_PAYMENT:
            messages.notify_late_payment_returned(transaction)
        case IncidentKind.CHARGEBACK:
            messages.notify_chargeback_cleared(transaction)
    db.session.commit()
    return incident
