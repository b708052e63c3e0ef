"""Balance readings and reservations. Each change requires `lock_user`."""

import uuid
from datetime import timedelta
from decimal import Decimal

from tickwire.accounts.models import ZERO, AccountStatus, AccountType, Reservation, TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.core.database import get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.gateways.trading_platform import AccountReading, AccountState
from tickwire.realtime.bus import publish_user_change, publish_user_patches

# The app shows a reading of this age as old.
OLD_READING_AGE = timedelta(minutes=1)


def get_active_account(user_id: uuid.UUID, account_id: uuid.UUID) -> TradingAccount:
    account = get_own_record(TradingAccount, user_id, account_id)
    if account.status != AccountStatus.ACTIVE:
        raise RefusalError("account_not_active", f"Account {account_id} is {account.status}.")
    return account


def get_active_live_account(user_id: uuid.UUID, account_id: uuid.UUID) -> TradingAccount:
    account = get_active_account(user_id, account_id)
    if account.type != AccountType.LIVE:
        raise RefusalError("account_not_live", f"Account {account_id} is a demo account.")
    return account


def store_reading(account: TradingAccount, reading: AccountReading) -> None:
    """Store `reading` unless a newer one is stored, as replies can arrive out of order."""
    if reading.version <= account.balance_version:
        return
    account.login = reading.login
    account.server = reading.server
    if account.equity is not None:
        account.equity += reading.balance - account.balance
    account.balance = reading.balance
    account.free_margin = reading.free_margin
    account.balance_version = reading.version
    publish_user_change(account.user_id, "accounts")


def store_state(account: TradingAccount, state: AccountState) -> None:
    """Store `state` unless a newer one is stored. Positions may change within one version."""
    if state.version < account.balance_version:
        return
    now = get_utc_now()
    values = (state.equity, state.margin, state.model_dump(mode="json")["positions"])
    was_old = account.read_at is None or now - account.read_at >= OLD_READING_AGE
    if state.version > account.balance_version:
        store_reading(account, state)
    elif values != (account.equity, account.margin, account.positions):
        publish_user_change(account.user_id, "accounts")
    elif was_old:
        patch = {"items": [{"id": account.id, "readAt": now}]}
        publish_user_patches("accounts", {account.user_id: patch})
    account.equity, account.margin, account.positions = values
    account.read_at = now


def check_available_balance(
    account: TradingAccount, amount: Decimal, excluded_amount: Decimal = ZERO
) -> None:
    available = max(account.available_balance - excluded_amount, ZERO)
    if amount > available:
        raise RefusalError(
            "exceeds_balance",
            f"The amount {amount} exceeds balance: {available} {account.currency} is available.",
            details={"available": available, "currency": account.currency},
        )


def reserve_amount(account: TradingAccount, reservation_id: uuid.UUID, amount: Decimal) -> None:
    check_available_balance(account, amount)
    account.reservations.append(Reservation(id=reservation_id, amount=amount))
    publish_user_change(account.user_id, "accounts")


def release_amount(account: TradingAccount, reservation_id: uuid.UUID) -> None:
    account.reservations = [
        reservation for reservation in account.reservations if reservation.id != reservation_id
    ]
    publish_user_change(account.user_id, "accounts")
