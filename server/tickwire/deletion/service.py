"""A client's request to delete their data.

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
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, RefusalError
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
    """Return the accounts not yet closed on the platform. Live ones, which it may refuse, lead."""
    is_unclosed = TradingAccount.status != AccountStatus.CLOSED
    statement = (
        sa.select(TradingAccount)
        .where(TradingAccount.user_id == user_id)
        .where(is_unclosed | TradingAccount.next_attempt_at.is_not(None))
        .order_by(TradingAccount.type != AccountType.LIVE, TradingAccount.created_at)
    )
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def refresh_live_balances(user_id: uuid.UUID) -> None:
    """A stored balance can be a day old. A refused reading leaves the decision to the closure."""
    accounts = list_unclosed_accounts(user_id)
    db.session.commit()
    for account in accounts:
        if (account.type, account.status) == (AccountType.LIVE, AccountStatus.ACTIVE):
            with suppress(GatewayRefusedError):
                refresh_balance(account)


def close_account(account: TradingAccount) -> None:
    """The caller holds the user's lock, which this releases before it calls the platform."""
    mark_closed(account)
    db.session.commit()
    close_on_platform(account)
    if account.status != AccountStatus.CLOSED:
        raise RefusalError(
            "account_not_empty",
            f"The trading platform refused to close account {account.id}.",
            status=HTTPStatus.CONFLICT,
            details={"login": account.login},
        )


def delete_user_data(user: User) -> None:
    """After a failure nothing is erased, and a repeated call closes the remaining accounts."""
    refresh_live_balances(user.id)
    lock_and_check_blockers(user.id)
    while accounts := list_unclosed_accounts(user.id):
        close_account(accounts[0])
        lock_and_check_blockers(user.id)

    erase_app_data(user.id)
    if requires_retention(user.id):
        user.google_sub = None
        user.deleted_at = get_utc_now()
    else:
        erase_records(user.id)
    # The user's other open apps refetch these, and so learn that their sessions are revoked.
    publish_user_change(user.id, "accounts", "alerts", "portfolios")
    db.session.commit()
