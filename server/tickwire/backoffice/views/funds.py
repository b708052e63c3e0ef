"""The money queues."""

from typing import Any

from tickwire.backoffice.formatting import format_money
from tickwire.backoffice.models import Role
from tickwire.backoffice.views import money_decisions
from tickwire.backoffice.views.money_queue import MoneyQueueView, Search
from tickwire.funds import queues
from tickwire.funds.models import (
    IncidentKind,
    Method,
    PaymentIncident,
    Payout,
    Transaction,
    TransactionKind,
)

INCIDENT_ADVICE = {
    IncidentKind.MISMATCH: "The provider reported another amount or currency than was requested. "
    "Credit what was paid, or refund it at the provider and then close the case.",
    IncidentKind.BAD_SIGNATURE: "A status update for this deposit had an invalid signature and "
    "was ignored. Check the signing secret with the provider, then close the case.",
    IncidentKind.LATE_PAYMENT: "The client paid after the deposit had ended. "
    "Credit the payment, or refund it at the provider and then close the case.",
    IncidentKind.CHARGEBACK: "The card's issuer took this payment back. "
    "The client cannot withdraw until you close the case.",
    IncidentKind.PAYMENT_DIFFERS: "This deposit was credited, but the provider no longer reports "
    "it as paid in this amount. The client cannot withdraw until you close the case.",
    IncidentKind.CREDIT_REFUSED: "The trading platform refused to credit this money. "
    "Fix the account on the platform, then credit it again. "
    "If the account is closed, send the money to the client and then close the case.",
}


class WithdrawalQueueView(MoneyQueueView):
    slug = "withdrawals"
    title = "Withdrawals"
    icon = "withdrawal"
    description = "Requests that wait for approval, oldest first."
    empty_text = "A request appears here when a client withdraws."
    roles = (Role.REVIEWER, Role.FINANCE)
    scope = Transaction.kind == TransactionKind.WITHDRAWAL
    queue = queues.select_withdrawals()
    decisions = money_decisions.WITHDRAWAL_DECISIONS


class TransferQueueView(MoneyQueueView):
    slug = "transfers"
    title = "Bank transfers"
    icon = "bank"
    description = "Approved and debited withdrawals to send from the bank, oldest first."
    empty_text = "A transfer appears here once its withdrawal is approved and debited."
    scope = Transaction.payouts.any(Payout.method == Method.BANK)
    queue = queues.select_bank_transfers()
    decisions = money_decisions.TRANSFER_DECISIONS
    search = Search(
        label="Sent transfer: bank's reference or client's email",
        empty_title="No sent transfer matches",
        select_matches=queues.select_recorded_transfers,
    )

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """Return the bank payout's amount, without the part that goes back to cards."""
        return format_money(case.bank_payout.amount, case.currency)


class DepositQueueView(MoneyQueueView):
    slug = "deposits"
    title = "Bank deposits"
    icon = "deposit"
    description = "Announced transfers to match with the bank statement, oldest first."
    empty_text = "A deposit appears here when a client announces a bank transfer."
    scope = Transaction.transfer_reference.is_not(None)
    queue = queues.select_bank_deposits()
    decisions = money_decisions.DEPOSIT_DECISIONS
    search = Search(
        label="Transfer reference, also of an expired deposit",
        empty_title="No deposit has this reference",
        select_matches=queues.select_by_transfer_reference,
    )


class IncidentQueueView(MoneyQueueView):
    slug = "payments"
    title = "Needs attention"
    icon = "alert"
    description = "Payments that could not be settled automatically, oldest first."
    empty_text = "Mismatches, late payments and chargebacks appear here."
    model = PaymentIncident
    queue = queues.select_incidents()
    decisions = money_decisions.INCIDENT_DECISIONS
    advice_by_kind = INCIDENT_ADVICE

    def get_transaction(self, case: PaymentIncident) -> Transaction:
        return case.transaction

    def describe_amount(self, case: Any, values: dict[str, Any] | None = None) -> str:
        """Return the incident's amount or, for a bad signature, the deposit's."""
        return super().describe_amount(case.transaction if case.amount is None else case)
