"""Closing a trading account."""

import uuid

from tickwire.accounts import synchronization
from tickwire.accounts.models import AccountStatus, TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.auth.service import lock_user
from tickwire.core.database import db
from tickwire.core.errors import RefusalError
from tickwire.deletion.blockers import get_blockers


def mark_closed(account: TradingAccount) -> None:
    """The caller holds the user's lock, has checked `get_blockers`, and commits."""
    if account.status != AccountStatus.CLOSED:
        synchronization.set_status(account, AccountStatus.CLOSED)
        synchronization.request_synchronization(account)


def close_account(user_id: uuid.UUID, account_id: uuid.UUID) -> None:
    lock_user(user_id)
    account = get_own_record(TradingAccount, user_id, account_id)
    if blockers := get_blockers(user_id, account_id):
        raise RefusalError(
            "account_in_use",
            f"Account {account_id} cannot be closed: {', '.join(blockers)}.",
            details={"blockers": blockers},
        )
    mark_closed(account)
    db.session.commit()
