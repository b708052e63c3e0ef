"""The push and mail that report each decision and money movement."""

from flask_babel import LazyString, lazy_gettext

from tickwire.accounts.messages import format_money, notify_client
from tickwire.funds.models import Reason, Stage, Transaction, TransactionKind

Text = tuple[LazyString, LazyString]


def describe_deposit_failure(deposit: Transaction, amount: LazyString) -> LazyString:
    match deposit.reason:
        case Reason.CARD_DECLINED:
            return lazy_gettext("Your card payment of %(amount)s was declined.", amount=amount)
        case Reason.EXPIRED:
            return lazy_gettext(
                "Your deposit of %(amount)s expired because no payment arrived.", amount=amount
            )
        case Reason.RETURNED_TO_SENDER:
            return lazy_gettext("We could not accept your payment and have sent it back.")
        case Reason.REJECTED:
            return lazy_gettext(
                "Your deposit of %(amount)s was rejected: %(note)s",
                amount=amount,
                note=deposit.note,
            )
    return lazy_gettext("Your deposit of %(amount)s did not go through.", amount=amount)


def describe_deposit(deposit: Transaction, amount: LazyString) -> Text | None:
    match deposit.stage:
        case Stage.COMPLETED:
            return lazy_gettext("Deposit completed"), lazy_gettext(
                "%(amount)s was added to account %(login)s.",
                amount=amount,
                login=deposit.account.login,
            )
        case Stage.ON_HOLD:
            return lazy_gettext("We are checking your deposit"), lazy_gettext(
                "Your payment arrived. We need to check it before adding it to your account."
            )
        case Stage.FAILED:
            return lazy_gettext("Deposit failed"), describe_deposit_failure(deposit, amount)
    return None


def describe_withdrawal_failure(withdrawal: Transaction, amount: LazyString) -> LazyString:
    match withdrawal.reason:
        case Reason.REJECTED:
            return lazy_gettext(
                "Your withdrawal of %(amount)s was rejected: %(note)s",
                amount=amount,
                note=withdrawal.note,
            )
        case Reason.INSUFFICIENT_FUNDS:
            return lazy_gettext(
                "Your account no longer has %(amount)s available. Nothing was paid out.",
                amount=amount,
            )
        case Reason.PAYOUT_FAILED:
            return lazy_gettext(
                "We could not pay out %(amount)s. The money is back in your account.", amount=amount
            )
    return lazy_gettext(
        "We could not take %(amount)s from your account. Nothing was paid out.", amount=amount
    )


def describe_withdrawal(withdrawal: Transaction, amount: LazyString) -> Text | None:
    match withdrawal.stage:
        case Stage.AWAITING_REVIEW:
            return lazy_gettext("Withdrawal requested"), lazy_gettext(
                "We received your request to withdraw %(amount)s and will review it.", amount=amount
            )
        case Stage.DEBITING:
            return lazy_gettext("Withdrawal approved"), lazy_gettext(
                "Your withdrawal of %(amount)s was approved.", amount=amount
            )
        case Stage.COMPLETED if withdrawal.reason == Reason.PARTLY_PAID:
            return lazy_gettext("Withdrawal partly paid"), lazy_gettext(
                "We paid out %(amount)s. The rest could not be paid and is back in your account.",
                amount=amount,
            )
        case Stage.COMPLETED:
            return lazy_gettext("Withdrawal completed"), lazy_gettext(
                "We paid out %(amount)s. It can take a few days to reach you.", amount=amount
            )
        case Stage.FAILED:
            body = describe_withdrawal_failure(withdrawal, amount)
            return lazy_gettext("Withdrawal failed"), body
    return None


def queue_transaction_notification(transaction: Transaction, text: Text) -> None:
    notify_client(transaction.user_id, *text, f"/transaction/{transaction.id}")


def notify_transition(transaction: Transaction) -> None:
    is_deposit = transaction.kind == TransactionKind.DEPOSIT
    describe_stage = describe_deposit if is_deposit else describe_withdrawal
    if text := describe_stage(transaction, format_money(transaction.amount, transaction.currency)):
        queue_transaction_notification(transaction, text)


def notify_chargeback(deposit: Transaction) -> None:
    body = lazy_gettext(
        "Your bank reversed a card payment of %(amount)s. Withdrawals are paused while we check.",
        amount=format_money(deposit.amount, deposit.currency),
    )
    queue_transaction_notification(deposit, (lazy_gettext("Withdrawals paused"), body))


def notify_chargeback_cleared(deposit: Transaction) -> None:
    body = lazy_gettext("We have finished checking your reversed card payment.")
    queue_transaction_notification(deposit, (lazy_gettext("Payment check finished"), body))


def notify_late_payment_returned(deposit: Transaction) -> None:
    body = lazy_gettext("Your payment arrived after the deposit had ended, so we sent it back.")
    queue_transaction_notification(deposit, (lazy_gettext("Payment returned"), body))
