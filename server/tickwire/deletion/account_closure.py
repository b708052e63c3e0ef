"""Closes a trading account, after paying out a balance that is too small to withdraw."""

import uuid
from typing import Any

import sqlalchemy as sa

from tickwire.accounts import messages, synchronization
from tickwire.accounts.balances import get_active_live_account
from tickwire.accounts.limits import WITHDRAWAL_LIMITS
from tickwire.accounts.models import AccountStatus, TradingAccount
from tickwire.accounts.records import get_own_record, lock_record
from tickwire.auth.service import lock_user, lock_users
from tickwire.core.database import atomic, db
from tickwire.core.errors import RefusalError
from tickwire.deletion.blockers import Blocker, get_blockers
from tickwire.funds import payout_plan
from tickwire.funds.bank_accounts import BankAccount
from tickwire.funds.models import OPEN_STATUSES, Transaction, TransactionStatus
from tickwire.funds.service import REMAINDER_LIMITS, withdraw_remainder
from tickwire.realtime.bus import publish_user_change


def check_closable(account: TradingAccount, *, allow_remainder: bool = False) -> None:
    blockers = get_blockers(account.user_id, account.id)
    if allow_remainder and 0 < account.balance < WITHDRAWAL_LIMITS.minimum:
        blockers = [blocker for blocker in blockers if blocker != Blocker.LIVE_BALANCE]
    if blockers:
        raise RefusalError(
            "account_in_use",
            f"Account {account.id} cannot be closed: {', '.join(blockers)}.",
            details={"blockers": blockers},
        )


def mark_closed(account: TradingAccount) -> None:
    """Close the account here and schedule its closure on the platform. Requires `lock_user`."""
    if account.status != AccountStatus.CLOSED:
        synchronization.set_status(account, AccountStatus.CLOSED)
        synchronization.request_synchronization(account)


@atomic()
def close_account(user_id: uuid.UUID, account_id: uuid.UUID) -> None:
    lock_user(user_id)
    account = get_own_record(TradingAccount, user_id, account_id)
    check_closable(account)
    mark_closed(account)


def preview_remainder(user_id: uuid.UUID, account_id: uuid.UUID) -> dict[str, Any]:
    account = get_active_live_account(user_id, account_id)
    check_closable(account, allow_remainder=True)
    plan = payout_plan.plan_withdrawal(user_id, account_id, account.balance, REMAINDER_LIMITS)
    return {
        "payouts": plan.payouts,
        "needs_bank_account": plan.needs_bank_account,
        "previous_bank_account": payout_plan.find_previous_bank_payout(user_id),
    }


@atomic()
def close_with_remainder(
    user_id: uuid.UUID, account_id: uuid.UUID, bank_account: BankAccount | None
) -> TradingAccount:
    """Request the remainder's withdrawal, unless the account is already closing or closed."""
    lock_user(user_id)
    account = get_own_record(TradingAccount, user_id, account_id)
    finish_closure(account)
    if account.closing_withdrawal_id is None and account.status != AccountStatus.CLOSED:
        check_closable(account, allow_remainder=True)
        account.closing_withdrawal_id = withdraw_remainder(user_id, account_id, bank_account).id
    return account


@atomic()
def finish_closure(account: TradingAccount) -> None:
    """Close the account if its closing withdrawal completed; keep it open if that failed."""
    withdrawal_id = lock_record(account).closing_withdrawal_id
    status = db.session.scalar(sa.select(Transaction.status).where(Transaction.id == withdrawal_id))
    if status is None or status in OPEN_STATUSES:
        return
    account.closing_withdrawal_id = None
    publish_user_change(account.user_id, "accounts")
    if status != TransactionStatus.COMPLETED or account.status == AccountStatus.CLOSED:
        return
    if get_blockers(account.user_id, account.id):
        messages.notify_not_closed(account)
    else:
        mark_closed(account)
        messages.notify_closed(account)


def finish_closures() -> None:
    statement = (
        sa.select(TradingAccount)
        .join(Transaction, Transaction.id == TradingAccount.closing_withdrawal_id)
        .where(Transaction.status.not_in(OPEN_STATUSES))
    )
    for account in db.session.scalars(statement).all():
        with atomic():
            if lock_users([account.user_id]):
                finish_closure(account)
