"""The sweep's work at each stage. A gateway timeout propagates and leaves the stage unchanged."""

from collections.abc import Callable
from decimal import Decimal
from functools import partial

from tickwire.accounts.balances import store_reading
from tickwire.accounts.models import ZERO
from tickwire.accounts.records import lock_record
from tickwire.accounts.synchronization import request_synchronization
from tickwire.core.database import atomic
from tickwire.core.errors import GatewayRefusedError
from tickwire.funds.card_payments import create_checkout, poll_payment
from tickwire.funds.holds import find_payout_hold
from tickwire.funds.incidents import open_incident
from tickwire.funds.models import (
    IncidentKind,
    Method,
    Payout,
    PayoutStatus,
    Reason,
    Stage,
    Transaction,
)
from tickwire.funds.payment_reconciliation import reread_funding_payments
from tickwire.funds.transitions import apply_transition
from tickwire.gateways.container import get_gateways
from tickwire.gateways.payment_provider import RefundRequest
from tickwire.gateways.trading_platform import (
    INSUFFICIENT_FUNDS,
    MAX_COMMENT_LENGTH,
    BalanceOperation,
)
from tickwire.realtime.bus import publish_user_change

OPERATION_NAMES_BY_STAGE = {
    Stage.CREDITING: "Deposit",
    Stage.DEBITING: "Withdrawal",
    Stage.CREDITING_BACK: "Reversal",
}


def sum_payouts(withdrawal: Transaction, status: PayoutStatus) -> Decimal:
    return sum((payout.amount for payout in withdrawal.payouts if payout.status == status), ZERO)


def build_deal_comment(transaction: Transaction) -> str:
    """Return a comment that is unique to the stage's operation and fits a MetaTrader deal."""
    name = OPERATION_NAMES_BY_STAGE[transaction.stage]
    return f"{name} {transaction.operation_id.hex}"[:MAX_COMMENT_LENGTH]


def post_operation(
    transaction: Transaction,
    amount: Decimal,
    on_posted: Callable[[Transaction], None],
) -> None:
    """Change the platform's balance by `amount`, once, and commit the outcome."""
    operation_id = transaction.operation_id
    operation = BalanceOperation(amount=amount, comment=build_deal_comment(transaction))
    platform = get_gateways().trading_platform
    try:
        reading = platform.post_operation(transaction.account_id, operation_id, operation)
    except GatewayRefusedError as error:
        with atomic():
            if lock_record(transaction).operation_id == operation_id:
                handle_refused_operation(transaction, amount, error.reason)
    else:
        with atomic():
            if lock_record(transaction).operation_id == operation_id:
                store_reading(transaction.account, reading)
                on_posted(transaction)


def handle_refused_operation(transaction: Transaction, amount: Decimal, refusal: str) -> None:
    """Fail a refused debit; hold a refused credit, which the broker still owes, for staff."""
    if transaction.stage == Stage.DEBITING:
        has_insufficient_funds = refusal == INSUFFICIENT_FUNDS
        reason = Reason.INSUFFICIENT_FUNDS if has_insufficient_funds else Reason.PLATFORM_REFUSED
        apply_transition(transaction, Stage.FAILED, reason=reason)
        request_synchronization(transaction.account)
    else:
        open_incident(transaction, IncidentKind.CREDIT_REFUSED, amount, transaction.currency)
        apply_transition(transaction, Stage.ON_HOLD, reason=Reason.PLATFORM_REFUSED)


def credit_deposit(deposit: Transaction) -> None:
    post_operation(deposit, deposit.amount, partial(apply_transition, stage=Stage.COMPLETED))


def debit_withdrawal(withdrawal: Transaction) -> None:
    post_operation(
        withdrawal, -withdrawal.amount, partial(apply_transition, stage=Stage.PAYING_OUT)
    )


def credit_back(withdrawal: Transaction) -> None:
    """Credit the unpaid part of `amount`, which excludes what was credited back earlier."""
    unpaid_amount = withdrawal.amount - sum_payouts(withdrawal, PayoutStatus.PAID)
    post_operation(withdrawal, unpaid_amount, end_failed_withdrawal)


def end_failed_withdrawal(withdrawal: Transaction) -> None:
    if paid_amount := sum_payouts(withdrawal, PayoutStatus.PAID):
        withdrawal.amount = paid_amount
        apply_transition(
            withdrawal, Stage.COMPLETED, reason=Reason.PARTLY_PAID, note=withdrawal.note
        )
    else:
        apply_transition(
            withdrawal, Stage.FAILED, reason=Reason.PAYOUT_FAILED, note=withdrawal.note
        )


def record_payout(
    withdrawal: Transaction, payout: Payout, status: PayoutStatus, staff_email: str | None = None
) -> None:
    """Store a payout's outcome, and advance the withdrawal once no payout is pending."""
    payout.status = status
    payout.staff_email = staff_email
    publish_user_change(withdrawal.user_id, "transactions")
    if sum_payouts(withdrawal, PayoutStatus.PENDING):
        return
    if sum_payouts(withdrawal, PayoutStatus.PAID) < withdrawal.amount:
        apply_transition(
            withdrawal,
            Stage.CREDITING_BACK,
            reason=Reason.PAYOUT_FAILED,
            note=withdrawal.note,
            staff_email=staff_email,
        )
    else:
        apply_transition(withdrawal, Stage.COMPLETED, staff_email=staff_email)


def refund_card(withdrawal: Transaction, payout: Payout) -> None:
    request = RefundRequest(payment_id=payout.deposit_id, amount=payout.amount)
    try:
        refund = get_gateways().payment_provider.create_refund(payout.id, request)
        status, reference = PayoutStatus(refund.status), refund.reference
    except GatewayRefusedError:
        status, reference = PayoutStatus.FAILED, None
    if status == PayoutStatus.FAILED:
        # If a chargeback is the cause, it must block withdrawals before the credit-back.
        reread_funding_payments(withdrawal)
    with atomic():
        lock_record(withdrawal)
        if payout.status == PayoutStatus.PENDING and status != PayoutStatus.PENDING:
            payout.reference = reference
            record_payout(withdrawal, payout, status)


def get_pending_refunds(withdrawal: Transaction) -> list[Payout]:
    return [
        payout
        for payout in withdrawal.payouts
        if payout.method == Method.CARD and payout.status == PayoutStatus.PENDING
    ]


@atomic()
def is_held(withdrawal: Transaction) -> bool:
    return find_payout_hold(withdrawal.user_id) is not None


def refund_cards(withdrawal: Transaction) -> None:
    """Send the card refunds, unless payouts are held. Staff send the bank transfer."""
    if get_pending_refunds(withdrawal):
        if is_held(withdrawal):
            return
        reread_funding_payments(withdrawal)
    for payout in get_pending_refunds(withdrawal):
        if is_held(withdrawal):
            return
        refund_card(withdrawal, payout)
    with atomic():
        lock_record(withdrawal)
        if withdrawal.stage == Stage.PAYING_OUT and not get_pending_refunds(withdrawal):
            withdrawal.schedule_attempt(None)


@atomic()
def expire_bank_deposit(deposit: Transaction) -> None:
    if lock_record(deposit).stage == Stage.AWAITING_TRANSFER and deposit.is_overdue:
        apply_transition(deposit, Stage.FAILED, reason=Reason.EXPIRED)


HANDLERS_BY_STAGE = {
    Stage.CREATING_CHECKOUT: create_checkout,
    Stage.AWAITING_PAYMENT: poll_payment,
    Stage.AWAITING_TRANSFER: expire_bank_deposit,
    Stage.CREDITING: credit_deposit,
    Stage.DEBITING: debit_withdrawal,
    Stage.PAYING_OUT: refund_cards,
    Stage.CREDITING_BACK: credit_back,
}


def settle_transaction(transaction: Transaction) -> None:
    HANDLERS_BY_STAGE[transaction.stage](transaction)
