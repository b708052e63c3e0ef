"""Staff decisions about the bank payout of a debited withdrawal."""

import uuid
from http import HTTPStatus

from tickwire.core.database import atomic
from tickwire.core.errors import RefusalError
from tickwire.funds.models import Payout, PayoutStatus, Stage, Transaction
from tickwire.funds.review import clean_text, lock_transaction, prepare_payouts
from tickwire.funds.settlement import record_payout
from tickwire.funds.transitions import create_conflict_error


def is_transfer_due(withdrawal: Transaction) -> bool:
    payout = withdrawal.bank_payout
    is_pending = payout is not None and payout.status == PayoutStatus.PENDING
    return is_pending and withdrawal.stage == Stage.PAYING_OUT


def is_transfer_returnable(withdrawal: Transaction) -> bool:
    """Return False during a credit-back, whose amount must not change under its operation id."""
    payout = withdrawal.bank_payout
    is_paid = payout is not None and payout.status == PayoutStatus.PAID
    return is_paid and withdrawal.stage in (Stage.PAYING_OUT, Stage.COMPLETED)


def get_due_bank_payout(withdrawal: Transaction) -> Payout:
    if withdrawal.bank_payout is None or not is_transfer_due(withdrawal):
        raise create_conflict_error(withdrawal)
    return withdrawal.bank_payout


def get_claimed_bank_payout(withdrawal: Transaction, staff_email: str) -> Payout:
    payout = get_due_bank_payout(withdrawal)
    if payout.claimed_by != staff_email:
        raise RefusalError(
            "not_claimed",
            f"This transfer is not claimed by {staff_email}.",
            status=HTTPStatus.CONFLICT,
        )
    return payout


@atomic()
def claim_bank_transfer(transaction_id: uuid.UUID, staff_email: str) -> None:
    """Assign the transfer to one member, as money leaves the bank before it is recorded here."""
    withdrawal = lock_transaction(transaction_id)
    payout = get_due_bank_payout(withdrawal)
    if payout.claimed_by:
        raise RefusalError(
            "already_claimed",
            f"This transfer is already claimed by {payout.claimed_by}.",
            status=HTTPStatus.CONFLICT,
        )
    prepare_payouts(withdrawal)
    payout.claimed_by = staff_email


@atomic()
def release_bank_transfer(transaction_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Remove any member's claim. `note` is stored only in the audit log."""
    clean_text("note", note)
    withdrawal = lock_transaction(transaction_id)
    payout = get_due_bank_payout(withdrawal)
    if payout.claimed_by is None:
        raise create_conflict_error(withdrawal)
    payout.claimed_by = None


@atomic()
def record_bank_transfer(transaction_id: uuid.UUID, staff_email: str, reference: str) -> None:
    """Record that the bank payout was sent, under the bank's `reference`."""
    withdrawal = lock_transaction(transaction_id)
    payout = get_claimed_bank_payout(withdrawal, staff_email)
    payout.reference = clean_text("reference", reference)
    record_payout(withdrawal, payout, PayoutStatus.PAID, staff_email)


@atomic()
def fail_bank_transfer(transaction_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Record that the bank definitely did not pay, which credits the payout back."""
    withdrawal = lock_transaction(transaction_id)
    payout = get_claimed_bank_payout(withdrawal, staff_email)
    withdrawal.note = clean_text("note", note)
    record_payout(withdrawal, payout, PayoutStatus.FAILED, staff_email)


@atomic()
def return_bank_transfer(transaction_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Record that a transfer came back after it was recorded as sent, and credit it back."""
    withdrawal = lock_transaction(transaction_id)
    if withdrawal.bank_payout is None or not is_transfer_returnable(withdrawal):
        raise create_conflict_error(withdrawal)
    withdrawal.note = clean_text("note", note)
    record_payout(withdrawal, withdrawal.bank_payout, PayoutStatus.RETURNED, staff_email)
