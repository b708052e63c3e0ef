"""Staff decisions. The caller checks the member's role, and that the case is not their own."""

import uuid
from decimal import Decimal
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.accounts.balances import get_active_live_account
from tickwire.accounts.models import AccountStatus
from tickwire.accounts.records import lock_record
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import (
    GatewayRefusedError,
    GatewayUnavailableError,
    NotFoundError,
    RefusalError,
)
from tickwire.funds import messages
from tickwire.funds.holds import check_payout_allowed
from tickwire.funds.incidents import select_reversed_ids
from tickwire.funds.models import (
    IncidentKind,
    PaymentIncident,
    Reason,
    Stage,
    Transaction,
    TransactionKind,
)
from tickwire.funds.payment_reconciliation import reread_funding_payments
from tickwire.funds.payout_plan import get_verified_name
from tickwire.funds.transitions import apply_transition, create_conflict_error, require_stage
from tickwire.realtime.bus import publish_user_change

MAX_NOTE_LENGTH = 500
MAX_CONFIRMED_AMOUNT = Decimal(1_000_000)


def clean_text(name: str, text: str) -> str:
    text = text.strip()
    if not 0 < len(text) <= MAX_NOTE_LENGTH or "\x00" in text:
        raise RefusalError("invalid_input", f"{name} must be 1 to {MAX_NOTE_LENGTH} characters.")
    return text


@atomic()
def get_transaction(transaction_id: uuid.UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id, populate_existing=True)
    if transaction is None:
        raise NotFoundError("Transaction", transaction_id)
    return transaction


def lock_transaction(transaction_id: uuid.UUID) -> Transaction:
    return lock_record(get_transaction(transaction_id))


def verify_funding(transaction_id: uuid.UUID) -> None:
    """Read the withdrawal's card payments again. Call it before an approval or a claim.

    It calls the provider and commits what it finds, so it runs outside the decision's `atomic`.
    """
    try:
        reread_funding_payments(get_transaction(transaction_id))
    except (GatewayRefusedError, GatewayUnavailableError) as error:
        raise RefusalError(
            "funding_unverified",
            "The payment provider did not confirm the client's card payments. Try again later.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error


def prepare_payouts(withdrawal: Transaction) -> None:
    """Refuse while payouts are held; otherwise address the bank payout to the verified name."""
    check_payout_allowed(withdrawal.user_id)
    if withdrawal.bank_payout:
        withdrawal.bank_payout.account_holder = get_verified_name(withdrawal.user_id)


@atomic()
def approve_withdrawal(transaction_id: uuid.UUID, staff_email: str) -> None:
    withdrawal = lock_transaction(transaction_id)
    require_stage(withdrawal, Stage.AWAITING_REVIEW)
    prepare_payouts(withdrawal)
    apply_transition(withdrawal, Stage.DEBITING, staff_email=staff_email)


@atomic()
def reject_transaction(transaction_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Reject a withdrawal under review or an unconfirmed bank deposit. The client reads `note`."""
    note = clean_text("note", note)
    transaction = lock_transaction(transaction_id)
    require_stage(transaction, Stage.AWAITING_REVIEW, Stage.AWAITING_TRANSFER)
    apply_transition(
        transaction, Stage.FAILED, reason=Reason.REJECTED, note=note, staff_email=staff_email
    )


def start_crediting(deposit: Transaction, amount: Decimal, staff_email: str) -> None:
    get_active_live_account(deposit.user_id, deposit.account_id)
    deposit.amount = amount
    apply_transition(deposit, Stage.CREDITING, staff_email=staff_email)


@atomic()
def confirm_bank_deposit(transaction_id: uuid.UUID, staff_email: str, amount: Decimal) -> None:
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
    publish_user_change(incident.transaction.user_id, "transactions")
    return incident


@atomic()
def credit_incident(incident_id: uuid.UUID, staff_email: str) -> None:
    """Credit `incident.amount` to the client's account, if `incident.is_creditable`."""
    incident = resolve_incident(incident_id, staff_email)
    transaction = incident.transaction
    is_reversed = sa.literal(transaction.id).in_(select_reversed_ids())
    if (
        incident.amount is None
        or not incident.is_creditable
        or db.session.scalar(sa.select(is_reversed))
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


def is_closable(incident: PaymentIncident) -> bool:
    """Return False for money owed from a withdrawal while its account can still be credited."""
    transaction = incident.transaction
    is_deposit = transaction.kind == TransactionKind.DEPOSIT
    return is_deposit or transaction.account.status == AccountStatus.CLOSED


@atomic()
def close_incident(incident_id: uuid.UUID, staff_email: str, note: str) -> None:
    """Close an incident without a credit. `note` is for staff only.

    This clears a reversed payment, dismisses a bad signature, or records that staff have sent
    the money to the client.
    """
    note = clean_text("note", note)
    incident = resolve_incident(incident_id, staff_email)
    incident.note = note
    transaction = incident.transaction
    if not is_closable(incident):
        raise create_conflict_error(transaction)
    match incident.kind:
        case IncidentKind.CREDIT_REFUSED if transaction.kind == TransactionKind.WITHDRAWAL:
            apply_transition(transaction, Stage.COMPLETED, staff_email=staff_email)
        case IncidentKind.MISMATCH | IncidentKind.CREDIT_REFUSED:
            apply_transition(
                transaction, Stage.FAILED, reason=Reason.RETURNED_TO_SENDER, staff_email=staff_email
            )
        case IncidentKind.LATE_PAYMENT:
            messages.notify_late_payment_returned(transaction)
        case IncidentKind.CHARGEBACK:
            messages.notify_chargeback_cleared(transaction)
