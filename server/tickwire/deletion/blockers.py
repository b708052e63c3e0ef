"""The conditions that prevent closing an account or deleting a client's data."""

import uuid
from enum import StrEnum

import sqlalchemy as sa

from tickwire.accounts.models import AccountType, TradingAccount
from tickwire.core.database import db
from tickwire.funds.models import OPEN_STATUSES, IncidentKind, PaymentIncident, Transaction
from tickwire.strategies.models import CopyState, Follow


class Blocker(StrEnum):
    LIVE_BALANCE = "live_balance"
    OPEN_TRANSACTION = "open_transaction"
    ACTIVE_FOLLOW = "active_follow"


def get_blockers(user_id: uuid.UUID, account_id: uuid.UUID | None = None) -> list[Blocker]:
    """Return the blockers of `account_id`, or of all accounts. `lock_user` keeps them valid.

    A transaction whose late payment or chargeback is still with staff counts as open.
    """
    accounts = sa.select(TradingAccount.id).where(TradingAccount.user_id == user_id)
    if account_id:
        accounts = accounts.where(TradingAccount.id == account_id)
    has_open_incident = sa.exists().where(
        PaymentIncident.transaction_id == Transaction.id,
        PaymentIncident.resolved_at.is_(None),
        PaymentIncident.kind != IncidentKind.BAD_SIGNATURE,
    )
    statements = {
        Blocker.LIVE_BALANCE: accounts.where(
            TradingAccount.type == AccountType.LIVE, TradingAccount.balance != 0
        ),
        Blocker.OPEN_TRANSACTION: sa.select(Transaction.id).where(
            Transaction.account_id.in_(accounts),
            Transaction.status.in_(OPEN_STATUSES) | has_open_incident,
        ),
        Blocker.ACTIVE_FOLLOW: sa.select(Follow.id).where(
            Follow.account_id.in_(accounts), Follow.copy_state != CopyState.STOPPED
        ),
    }
    return [
        blocker
        for blocker, statement in statements.items()
        if db.session.scalar(sa.select(statement.exists()))
    ]
