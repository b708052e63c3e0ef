"""What a client does with transactions: create, preview, list and cancel."""

import secrets
import uuid
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any

import sqlalchemy as sa

from tickwire.accounts.balances import get_active_live_account, reserve_amount
from tickwire.accounts.limits import DEPOSIT_LIMITS, WITHDRAWAL_LIMITS, AmountLimits
from tickwire.accounts.records import get_own_record, lock_record
from tickwire.auth.models import SubmittedResource
from tickwire.auth.service import lock_user
from tickwire.auth.submissions import create_once
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, RefusalError
from tickwire.funds import payout_plan
from tickwire.funds.bank_accounts import BankAccount
from tickwire.funds.card_payments import create_checkout, poll_payment
from tickwire.funds.models import OPEN_STATUSES, Method, Stage, Transaction, TransactionKind
from tickwire.funds.transitions import apply_transition, create_conflict_error

MAX_OPEN_TRANSACTION_COUNT = 20
REMAINDER_LIMITS = AmountLimits(Decimal("0.01"))
CHECKOUT_LIFETIME = timedelta(hours=1)
BANK_DEPOSIT_LIFETIME = timedelta(weeks=2)
# No 0, 1, I, L or O, which are confused when a reference is typed.
REFERENCE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


@dataclass(frozen=True)
class TransactionRequest:
    account_id: uuid.UUID
    kind: TransactionKind
    amount: Decimal
    method: Method | None = None
    bank_account: BankAccount | None = None


def generate_transfer_reference() -> str:
    return "TW" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(10))


def check_open_count(user_id: uuid.UUID) -> None:
    statement = sa.select(sa.func.count()).where(
        Transaction.user_id == user_id, Transaction.status.in_(OPEN_STATUSES)
    )
    if db.session.scalars(statement).one() >= MAX_OPEN_TRANSACTION_COUNT:
        raise RefusalError(
            "too_many_open_transactions",
            f"A client can have at most {MAX_OPEN_TRANSACTION_COUNT} open transactions.",
            details={"limit": MAX_OPEN_TRANSACTION_COUNT},
        )


def start_deposit(deposit: Transaction, request: TransactionRequest) -> None:
    account = get_active_live_account(deposit.user_id, request.account_id)
    DEPOSIT_LIMITS.check_amount(request.amount, account.currency)
    deposit.currency = account.currency
    if request.method == Method.CARD:
        deposit.method = Method.CARD
        deposit.expires_at = get_utc_now() + CHECKOUT_LIFETIME
        apply_transition(deposit, Stage.CREATING_CHECKOUT)
    else:
        deposit.method = Method.BANK
        deposit.expires_at = get_utc_now() + BANK_DEPOSIT_LIFETIME
        deposit.transfer_reference = generate_transfer_reference()
        apply_transition(deposit, Stage.AWAITING_TRANSFER)


def start_withdrawal(
    withdrawal: Transaction, request: TransactionRequest, limits: AmountLimits
) -> None:
    plan = payout_plan.plan_withdrawal(
        withdrawal.user_id, request.account_id, request.amount, limits
    )
    if plan.needs_bank_account:
        payout_plan.assign_bank_account(plan.payouts[-1], request.bank_account)
    reserve_amount(plan.account, withdrawal.id, request.amount)
    withdrawal.currency = plan.account.currency
    withdrawal.method = Method.BANK if plan.needs_bank_account else Method.CARD
    withdrawal.payouts = plan.payouts
    apply_transition(withdrawal, Stage.AWAITING_REVIEW)


def add_transaction(
    user_id: uuid.UUID,
    request: TransactionRequest,
    withdrawal_limits: AmountLimits = WITHDRAWAL_LIMITS,
) -> Transaction:
    check_open_count(user_id)
    transaction = Transaction(
        id=uuid.uuid4(),
        user_id=user_id,
        account_id=request.account_id,
        kind=request.kind,
        amount=request.amount,
        requested_amount=request.amount,
    )
    if request.kind == TransactionKind.DEPOSIT:
        start_deposit(transaction, request)
    else:
        start_withdrawal(transaction, request, withdrawal_limits)
    return transaction


@atomic()
def withdraw_remainder(
    user_id: uuid.UUID, account_id: uuid.UUID, bank_account: BankAccount | None = None
) -> Transaction:
    """Request a withdrawal of the account's whole balance, without the usual minimum."""
    lock_user(user_id)
    balance = get_active_live_account(user_id, account_id).balance
    request = TransactionRequest(
        account_id, TransactionKind.WITHDRAWAL, balance, bank_account=bank_account
    )
    return add_transaction(user_id, request, REMAINDER_LIMITS)


@atomic()
def get_transaction(user_id: uuid.UUID, transaction_id: uuid.UUID) -> Transaction:
    return get_own_record(Transaction, user_id, transaction_id)


def create_transaction(
    user_id: uuid.UUID, idempotency_key: str, request: TransactionRequest
) -> Transaction:
    """Create a transaction once, with its checkout. A retry or the sweep resumes a timeout."""
    transaction_id = create_once(
        user_id,
        SubmittedResource.TRANSACTIONS,
        idempotency_key,
        request,
        lambda: add_transaction(user_id, request).id,
    )
    transaction = get_transaction(user_id, transaction_id)
    if transaction.stage == Stage.CREATING_CHECKOUT:
        create_checkout(transaction)
    return transaction


def preview_withdrawal(
    user_id: uuid.UUID, account_id: uuid.UUID, amount: Decimal
) -> dict[str, Any]:
    plan = payout_plan.plan_withdrawal(user_id, account_id, amount)
    return {
        "payouts": plan.payouts,
        "needs_bank_account": plan.needs_bank_account,
        "previous_bank_account": payout_plan.find_previous_bank_payout(user_id),
    }


def list_transactions(
    user_id: uuid.UUID, *, account_id: uuid.UUID | None, limit: int, cursor: str | None
) -> Page[Transaction]:
    statement = sa.select(Transaction).where(Transaction.user_id == user_id)
    if account_id:
        statement = statement.where(Transaction.account_id == account_id)
    sort_columns = [Transaction.created_at, Transaction.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)


def cancel_transaction(user_id: uuid.UUID, transaction_id: uuid.UUID) -> Transaction:
    """Cancel a withdrawal in review or an unpaid deposit. An open checkout is read first."""
    transaction = get_transaction(user_id, transaction_id)
    if transaction.stage == Stage.AWAITING_PAYMENT:
        with suppress(GatewayRefusedError):
            poll_payment(transaction)
    with atomic():
        if lock_record(transaction).is_cancellable:
            apply_transition(transaction, Stage.CANCELLED)
        elif transaction.stage != Stage.CANCELLED:
            raise create_conflict_error(transaction)
    return transaction
