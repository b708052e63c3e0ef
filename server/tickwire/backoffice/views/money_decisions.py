"""The decisions that the money queues offer, and their forms."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from wtforms import StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice.forms import AmountField, ConsoleForm
from tickwire.backoffice.models import AuditAction
from tickwire.backoffice.security import get_current_member
from tickwire.funds import bank_transfers, review
from tickwire.funds.bank_transfers import is_transfer_due
from tickwire.funds.models import Stage, Transaction

NOTE_VALIDATORS = [DataRequired(), Length(max=review.MAX_NOTE_LENGTH)]


class ReasonForm(ConsoleForm):
    note = TextAreaField(
        "Reason", NOTE_VALIDATORS, description="The client reads this as you write it."
    )


class InternalNoteForm(ConsoleForm):
    note = TextAreaField("What was done", NOTE_VALIDATORS, description="Only staff see this.")


class ReleaseForm(ConsoleForm):
    note = TextAreaField(
        "Reason for releasing", NOTE_VALIDATORS, description="Only staff see this."
    )


class ReferenceForm(ConsoleForm):
    reference = StringField("Bank's reference", NOTE_VALIDATORS)


class ArrivalForm(ConsoleForm):
    amount = AmountField(
        "Amount that arrived",
        [InputRequired()],
        description="As on the bank statement, in the account's currency.",
    )


@dataclass(frozen=True, kw_only=True)
class Decision:
    label: str
    consequence: str
    """Shown at the confirmation step."""
    action: AuditAction
    apply: Callable[..., object]
    """The funds service, called with the case's id, the staff email and the form's values."""
    is_offered: Callable[[Any], bool]
    """Whether a case's page shows this decision. The service decides whether it is legal."""
    form_class: type[ConsoleForm] = ConsoleForm
    verifies_funding: bool = False
    """Whether the withdrawal's card payments are read again first."""
    is_primary: bool = False
    returns_to_case: bool = False
    """Whether the case's page follows the decision, instead of the queue."""


def get_claimant(withdrawal: Transaction) -> str | None:
    payout = withdrawal.bank_payout
    return payout.claimed_by if payout and is_transfer_due(withdrawal) else None


def is_claimed_by_current_member(withdrawal: Transaction) -> bool:
    return get_claimant(withdrawal) == get_current_member().email


WITHDRAWAL_DECISIONS = {
    "approve": Decision(
        label="Approve",
        consequence="The trading account will be debited, and then the money paid out.",
        action=AuditAction.WITHDRAWAL_APPROVED,
        apply=review.approve_withdrawal,
        verifies_funding=True,
        is_offered=lambda withdrawal: withdrawal.stage == Stage.AWAITING_REVIEW,
        is_primary=True,
    ),
    "reject": Decision(
        label="Reject",
        consequence="Nothing will be paid, and the client can use the amount again.",
        action=AuditAction.WITHDRAWAL_REJECTED,
        apply=review.reject_transaction,
        is_offered=lambda withdrawal: withdrawal.stage == Stage.AWAITING_REVIEW,
        form_class=ReasonForm,
    ),
}

TRANSFER_DECISIONS = {
    "claim": Decision(
        label="Claim this transfer",
        consequence="Only you will see the bank details, until you record or release it.",
        action=AuditAction.TRANSFER_CLAIMED,
        apply=bank_transfers.claim_bank_transfer,
        verifies_funding=True,
        is_offered=lambda case: is_transfer_due(case) and not get_claimant(case),
        is_primary=True,
        returns_to_case=True,
    ),
    "record": Decision(
        label="Record as sent",
        consequence="The client will be told that the money was sent.",
        action=AuditAction.TRANSFER_RECORDED,
        apply=bank_transfers.record_bank_transfer,
        is_offered=is_claimed_by_current_member,
        form_class=ReferenceForm,
        is_primary=True,
    ),
    "fail": Decision(
        label="Record as failed",
        consequence="The amount will be credited back to the trading account. "
        "Confirm only if the bank definitely did not pay.",
        action=AuditAction.TRANSFER_FAILED,
        apply=bank_transfers.fail_bank_transfer,
        is_offered=is_claimed_by_current_member,
        form_class=ReasonForm,
    ),
    "release": Decision(
        label="Release the claim",
        consequence="A colleague can then claim this transfer and send it. "
        "Confirm only if the bank shows that it was not sent.",
        action=AuditAction.TRANSFER_RELEASED,
        apply=bank_transfers.release_bank_transfer,
        is_offered=lambda case: get_claimant(case) is not None,
        form_class=ReleaseForm,
    ),
    "return": Decision(
        label="Record as returned",
        consequence="The whole transfer will be credited back to the trading account. "
        "Confirm only if the bank statement shows its return.",
        action=AuditAction.TRANSFER_RETURNED,
        apply=bank_transfers.return_bank_transfer,
        is_offered=bank_transfers.is_transfer_returnable,
        form_class=ReasonForm,
    ),
}

DEPOSIT_DECISIONS = {
    "confirm": Decision(
        label="Credit",
        consequence="This amount will be credited to the trading account.",
        action=AuditAction.DEPOSIT_CONFIRMED,
        apply=review.confirm_bank_deposit,
        is_offered=lambda deposit: deposit.received_at is None,
        form_class=ArrivalForm,
        is_primary=True,
    ),
    "reject": Decision(
        label="Reject",
        consequence="Nothing will be credited. Return any money that arrived to its sender.",
        action=AuditAction.DEPOSIT_REJECTED,
        apply=review.reject_transaction,
        is_offered=lambda deposit: deposit.stage == Stage.AWAITING_TRANSFER,
        form_class=ReasonForm,
    ),
}

INCIDENT_DECISIONS = {
    "credit": Decision(
        label="Credit",
        consequence="This amount will be credited to the trading account.",
        action=AuditAction.PAYMENT_CREDITED,
        apply=review.credit_incident,
        is_offered=lambda incident: incident.is_creditable and not incident.resolved_at,
        is_primary=True,
    ),
    "close": Decision(
        label="Close without credit",
        consequence="No money will move. Closing a reversed payment allows withdrawals again.",
        action=AuditAction.PAYMENT_CLOSED,
        apply=review.close_incident,
        is_offered=lambda incident: review.is_closable(incident) and not incident.resolved_at,
        form_class=InternalNoteForm,
    ),
}
