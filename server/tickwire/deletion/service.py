"""Deletes a client's data.

Nothing is erased until the platform has confirmed that every account is closed. It refuses to
close an account that holds money, and the client must then still be able to sign in and withdraw.
"""

import uuid
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.accounts.models import AccountStatus, AccountType, TradingAccount
from tickwire.accounts.settings import AccountSettings
from tickwire.accounts.synchronization import close_on_platform, refresh_balance
from tickwire.auth.models import User
from tickwire.auth.service import lock_user
from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError, RefusalError
from tickwire.deletion.account_closure import mark_closed
from tickwire.deletion.blockers import Blocker, get_blockers
from tickwire.deletion.erasure import erase_app_data, erase_records
from tickwire.deletion.retention import requires_retention
from tickwire.realtime.bus import publish_user_change


@dataclass(frozen=True)
class DeletionPreview:
    blockers: list[Blocker]
    retains_records: bool
    retention_years: int


def preview_deletion(user_id: uuid.UUID) -> DeletionPreview:
    return DeletionPreview(
        get_blockers(user_id),
        requires_retention(user_id),
        get_settings(AccountSettings).record_retention_years,
    )


def lock_and_check_blockers(user_id: uuid.UUID) -> None:
    lock_user(user_id)
    if blockers := get_blockers(user_id):
        raise RefusalError(
            "deletion_blocked",
            f"The user's data cannot be deleted: {', '.join(blockers)}.",
            status=HTTPStatus.CONFLICT,
            details={"blockers": blockers},
        )


def list_unclosed_accounts(user_id: uuid.UUID) -> Sequence[TradingAccount]:
    """Return the accounts not yet closed on the platform. Live ones, which can fail, first."""
    is_unclosed = TradingAccount.status != AccountStatus.CLOSED
    statement = (
        sa.select(TradingAccount)
        .where(TradingAccount.user_id == user_id)
        .where(is_unclosed | TradingAccount.next_attempt_at.is_not(None))
        .order_by(TradingAccount.type != AccountType.LIVE, TradingAccount.created_at)
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def create_not_empty_error(account: TradingAccount) -> RefusalError:
    return RefusalError(
        "account_not_empty",
        f"Account {account.id} holds money or open positions on the trading platform.",
        status=HTTPStatus.CONFLICT,
        details={"login": account.login},
    )


def check_all_accounts(user_id: uuid.UUID, accounts: Sequence[TradingAccount]) -> None:
    """Read each live account afresh, and refuse if the platform would not close one of them."""
    live_accounts = [
        account
        for account in accounts
        if (account.type, account.status) == (AccountType.LIVE, AccountStatus.ACTIVE)
    ]
    for account in live_accounts:
        # After a refused reading, the platform's reply to the closure decides.
        with suppress(GatewayRefusedError):
            refresh_balance(account)
    with atomic():
        lock_and_check_blockers(user_id)
    for account in live_accounts:
        if account.free_margin < account.balance:
            raise create_not_empty_error(account)


@atomic()
def mark_next_closed_or_erase(user: User) -> TradingAccount | None:
    """Return the next account to close on the platform. If none is left, erase the user's data."""
    lock_and_check_blockers(user.id)
    if accounts := list_unclosed_accounts(user.id):
        mark_closed(accounts[0])
        return accounts[0]
    erase_app_data(user.id)
    if requires_retention(user.id):
        user.google_sub = None
        user.deleted_at = get_utc_now()
    else:
        erase_records(user.id)
    # The user's open apps refetch these, and so learn that the user is deleted.
    publish_user_change(user.id, "accounts", "alerts", "notifications", "portfolios")
    return None


def close_accounts_and_erase(user: User) -> None:
    try:
        while account := mark_next_closed_or_erase(user):
            close_on_platform(account)
            if account.status != AccountStatus.CLOSED:
                raise create_not_empty_error(account)
    except GatewayUnavailableError as error:
        raise RefusalError(
            "unavailable",
            "The trading platform did not answer. Retry later.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error


def delete_user_data(user: User) -> None:
    """Close every account and erase the data. A refusal's `closedLogins` lists those closed."""
    with atomic():
        accounts = list_unclosed_accounts(user.id)
    check_all_accounts(user.id, accounts)
    try:
        close_accounts_and_erase(user)
    except RefusalError as error:
        if error.reason != "unauthenticated":
            error.details["closedLogins"] = [
                account.login
                for account in accounts
                if account.login and account.status == AccountStatus.CLOSED
            ]
        raise
