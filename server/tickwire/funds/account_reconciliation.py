"""Compares each live account with the trading platform once a day."""

import uuid
from datetime import timedelta
from typing import Self

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.accounts.incidents import AccountIncidentKind, open_account_incident
from tickwire.accounts.models import WAS_LIVE, AccountStatus, TradingAccount
from tickwire.accounts.records import lock_record
from tickwire.accounts.synchronization import apply_platform_closure
from tickwire.auth.models import User
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError
from tickwire.core.sweeps import SweptModel
from tickwire.gateways.container import get_gateways
from tickwire.gateways.trading_platform import ACCOUNT_CLOSED, AccountReading

RECONCILIATION_INTERVAL = timedelta(days=1)

Difference = tuple[AccountIncidentKind, str]


class AccountReconciliation(SweptModel):
    """When a live account is next compared; never, once it is closed on both sides."""

    __tablename__ = "account_reconciliations"

    account_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("trading_accounts.id", ondelete="CASCADE"), primary_key=True
    )

    account: Mapped[TradingAccount] = relationship(lazy="joined", innerjoin=True)

    @classmethod
    def select_unlocked(cls) -> sa.Select[Self]:
        statement = sa.select(cls).join(cls.account).join(User, User.id == TradingAccount.user_id)
        return statement.with_for_update(of=(User, cls), key_share=True, skip_locked=True)


@atomic()
def schedule_new_accounts() -> None:
    is_scheduled = sa.exists().where(AccountReconciliation.account_id == TradingAccount.id)
    rows = sa.select(TradingAccount.id, sa.literal(get_utc_now())).where(WAS_LIVE, ~is_scheduled)
    statement = insert(AccountReconciliation).from_select(["account_id", "next_attempt_at"], rows)
    db.session.execute(statement.on_conflict_do_nothing())


def compare_reading(account: TradingAccount, reading: AccountReading) -> Difference | None:
    """Compare with `reading`. Trades move the balance, so a later version is no difference."""
    reported = f"The platform reports {reading.balance} {account.currency}"
    if account.status == AccountStatus.CLOSED:
        return AccountIncidentKind.OPEN_ON_PLATFORM, f"{reported}."
    if reading.version < account.balance_version or (
        reading.version == account.balance_version and reading.balance != account.balance
    ):
        return AccountIncidentKind.BALANCE_DIFFERS, (
            f"{reported} at version {reading.version}; "
            f"Tickwire has {account.balance} at version {account.balance_version}."
        )
    return None


def find_difference(account: TradingAccount) -> Difference | None:
    """Read the account. A closure by the platform is applied, and opens its own incident."""
    try:
        reading = get_gateways().trading_platform.read_account(account.id)
    except GatewayRefusedError as error:
        if error.reason != ACCOUNT_CLOSED:
            return AccountIncidentKind.CALL_REFUSED, error.reason
        apply_platform_closure(account)
        return None
    return compare_reading(account, reading)


def reconcile_account(reconciliation: AccountReconciliation) -> None:
    """Open an incident for a difference. An account that is being closed is left for a retry."""
    account = reconciliation.account
    status = account.status
    if status == AccountStatus.CLOSED and account.next_attempt_at:
        return
    difference = find_difference(account)
    with atomic():
        if lock_record(account).status != status:
            return
        if difference:
            open_account_incident(account, *difference)
        is_final = status == AccountStatus.CLOSED and difference is None
        due_at = None if is_final else get_utc_now() + RECONCILIATION_INTERVAL
        reconciliation.schedule_attempt(due_at)
