"""The money queues and the decisions that each offers."""

from typing import Any, ClassVar

import sqlalchemy as sa
from flask import request
from wtforms import StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length

from tickwire.backoffice.formatting import format_money
from tickwire.backoffice.forms import AmountField, ConsoleForm
from tickwire.backoffice.models import AuditAction, Role
from tickwire.backoffice.security import get_current_member
from tickwire.backoffice.views.money_queue import Decision, MoneyQueueView
from tickwire.funds import queues, review
from tickwire.funds.models import (
    IncidentKind,
    Method,
    PaymentIncident,
    Payout,
    PayoutStatus,
    Stage,
    Transaction,
    TransactionKind,
)

NOTE_VALIDATORS = [DataRequired(), Length(max=review.MAX_NOTE_LENGTH)]

INCIDENT_ADVICE = {
    IncidentKind.MISMATCH: "The provider reported another amount or currency than was requested. "
    "Credit what was paid, or refund it at the provider and then close the case.",
    IncidentKind.BAD_SIGNATURE: "A status update for this deposit had an invalid signature and "
    "was ignored. Check the signing secret with the provider, then close the case.",
    IncidentKind.LATE_PAYMENT: "The client paid after the deposit had ended. "
    "Credit the payment, or refund it at the provider and then close the case.",
    IncidentKind.CHARGEBACK: "The card's issuer took this payment back. "
    "The client cannot withdraw until you close the case.",
    IncidentKind.CREDIT_REFUSED: "The trading platform refused to credit this money. "
    "Fix the account on the platform, then credit it again.",
}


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


def is_transfer_due(withdrawal: Transaction) -> bool:
    payout = withdrawal.bank_payout
    is_pending = payout is not None and payout.status == PayoutStatus.PENDING
    return is_pending and withdrawal.stage == Stage.PAYING_OUT


def get_claimant(withdrawal: Transaction) -> str | None:
    payout = withdrawal.bank_payout
    return payout.claimed_by if payout and is_transfer_due(withdrawal) else None


def is_claimed_by_current_member(withdrawal: Transaction) -> bool:
    return get_claimant(withdrawal) == get_current_member().email


class WithdrawalQueueView(MoneyQueueView):
    slug = "withdrawals"
    title = "Withdrawals"
    icon = "withdrawal"
    description = "Requests that wait for approval, oldest first."
    empty_text = "A request appears here when a client withdraws."
    roles = (Role.REVIEWER, Role.FINANCE)
    scope = Transaction.kind == TransactionKind.WITHDRAWAL
    decisions: ClassVar = {
        "approve": Decision(
            label="Approve",
            consequence="The trading account will be debited, and then the money paid out.",
            action=AuditAction.WITHDRAWAL_APPROVED,
            apply=review.approve_withdrawal,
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

    def select_cases(self) -> sa.Select[Any]:
        return queues.select_withdrawals()


class TransferQueueView(MoneyQueueView):
    slug = "transfers"
    title = "Bank transfers"
    icon = "bank"
    description = "Approved and debited withdrawals to send from the bank, oldest first."
    empty_text = "A transfer appears here once its withdrawal is approved and debited."
    roles = (Role.FINANCE,)
    scope = Transaction.payouts.any(Payout.method == Method.BANK)
    decisions: ClassVar = {
        "claim": Decision(
            label="Claim this transfer",
            consequence="Only you will see the bank details, until you record or release it.",
            action=AuditAction.TRANSFER_CLAIMED,
            apply=review.claim_bank_transfer,
            is_offered=lambda case: is_transfer_due(case) and not get_claimant(case),
            is_primary=True,
            returns_to_case=True,
        ),
        "record": Decision(
            label="Record as sent",
            consequence="The client will be told that the money was sent.",
            action=AuditAction.TRANSFER_RECORDED,
            apply=review.record_bank_transfer,
            is_offered=is_claimed_by_current_member,
            form_class=ReferenceForm,
            is_primary=True,
        ),
        "fail": Decision(
            label="Record as failed",
            consequence="The amount will be credited back to the trading account. "
            "Confirm only if the bank definitely did not pay.",
            action=AuditAction.TRANSFER_FAILED,
            apply=review.fail_bank_transfer,
            is_offered=is_claimed_by_current_member,
            form_class=ReasonForm,
        ),
        "release": Decision(
            label="Release the claim",
            consequence="A colleague can then claim this transfer and send it. "
            "Confirm only if the bank shows that it was not sent.",
            action=AuditAction.TRANSFER_RELEASED,
            apply=review.release_bank_transfer,
            is_offered=lambda case: get_claimant(case) is not None,
            form_class=ReleaseForm,
        ),
    }

    def select_cases(self) -> sa.Select[Any]:
        return queues.select_bank_transfers()

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """The rest of the withdrawal goes back to cards."""
        return format_money(case.bank_payout.amount, case.currency)


class DepositQueueView(MoneyQueueView):
    slug = "deposits"
    title = "Bank deposits"
    icon = "deposit"
    description = "Announced transfers to match with the bank statement, oldest first."
    empty_text = "A deposit appears here when a client announces a bank transfer."
    roles = (Role.FINANCE,)
    scope = Transaction.transfer_reference.is_not(None)
    list_template = "deposits"
    decisions: ClassVar = {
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

    def select_cases(self) -> sa.Select[Any]:
        return queues.select_bank_deposits()

    def select_listed_cases(self) -> sa.Select[Any]:
        reference = request.args.get("q", "").strip()
        return queues.select_by_transfer_reference(reference) if reference else self.select_cases()


class IncidentQueueView(MoneyQueueView):
    slug = "payments"
    title = "Needs attention"
    icon = "alert"
    description = "Payments that could not be settled automatically, oldest first."
    empty_text = "Mismatches, late payments and chargebacks appear here."
    roles = (Role.FINANCE,)
    model = PaymentIncident
    advice_by_kind = INCIDENT_ADVICE
    decisions: ClassVar = {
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
            consequence="No money will move. Closing a chargeback allows withdrawals again.",
            action=AuditAction.PAYMENT_CLOSED,
            apply=review.close_incident,
            is_offered=lambda incident: (
                incident.transaction.kind == TransactionKind.DEPOSIT and not incident.resolved_at
            ),
            form_class=InternalNoteForm,
        ),
    }

    def select_cases(self) -> sa.Select[Any]:
        return queues.select_incidents()

    def get_transaction(self, case: PaymentIncident) -> Transaction:
        return case.transaction

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """An unverified status update has no amount of its own."""
        return super().describe_amount(case.transaction if case.amount is None else case)
