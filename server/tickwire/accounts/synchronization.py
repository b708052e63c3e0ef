"""Carries an account's status to the platform, and its balance back."""

from datetime import timedelta

from tickwire.accounts import messages
from tickwire.accounts.balances import store_reading
from tickwire.accounts.models import AccountStatus, AccountType, TradingAccount
from tickwire.accounts.records import lock_record
from tickwire.auth.models import User
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import GatewayRefusedError
from tickwire.core.tasks import enqueue_after_commit
from tickwire.gateways.container import get_gateways
from tickwire.gateways.trading_platform import AccountHolder, AccountReading, AccountRequest
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.steps import find_profile

SWEEP_TASK = "synchronize_accounts"
VIEW_DURATION = timedelta(minutes=5)
VIEWED_REFRESH_INTERVAL = timedelta(seconds=15)
IDLE_REFRESH_INTERVAL = timedelta(days=1)


def request_synchronization(account: TradingAccount) -> None:
    account.schedule_attempt(get_utc_now())
    enqueue_after_commit(SWEEP_TASK)


def set_status(account: TradingAccount, status: AccountStatus) -> None:
    account.status = status
    publish_user_change(account.user_id, "accounts")


def schedule_refresh(account: TradingAccount) -> None:
    now = get_utc_now()
    is_viewed = account.viewed_at is not None and now - account.viewed_at < VIEW_DURATION
    account.schedule_attempt(
        now + (VIEWED_REFRESH_INTERVAL if is_viewed else IDLE_REFRESH_INTERVAL)
    )


def build_account_request(account: TradingAccount) -> AccountRequest:
    profile = find_profile(account.user_id)
    return AccountRequest(
        type=account.type,
        platform=account.platform,
        currency=account.currency,
        leverage=account.leverage,
        starting_balance=account.starting_balance,
        holder=AccountHolder(
            id=account.user_id,
            email=db.session.get_one(User, account.user_id).email,
            name=profile.full_name if profile else None,
            country=profile.country if profile else None,
        ),
    )


def activate_account(account: TradingAccount, reading: AccountReading) -> None:
    store_reading(account, reading)
    set_status(account, AccountStatus.ACTIVE)
    schedule_refresh(account)


def create_on_platform(account: TradingAccount) -> None:
    request = build_account_request(account)
    db.session.commit()
    try:
        reading = get_gateways().trading_platform.create_account(account.id, request)
    except GatewayRefusedError:
        if lock_record(account).status == AccountStatus.PENDING:
            set_status(account, AccountStatus.CLOSED)
            account.schedule_attempt(None)
            messages.notify_not_opened(account)
    else:
        if lock_record(account).status == AccountStatus.PENDING:
            activate_account(account, reading)
            if account.type == AccountType.LIVE:
                messages.notify_opened(account)
    db.session.commit()


def refresh_balance(account: TradingAccount) -> None:
    reading = get_gateways().trading_platform.read_account(account.id)
    if lock_record(account).status == AccountStatus.ACTIVE:
        store_reading(account, reading)
        schedule_refresh(account)
    db.session.commit()


def close_on_platform(account: TradingAccount) -> None:
    """The platform refuses when it holds money that the last reading did not show."""
    try:
        get_gateways().trading_platform.close_account(account.id)
    except GatewayRefusedError:
        if lock_record(account).status == AccountStatus.CLOSED:
            set_status(account, AccountStatus.ACTIVE if account.login else AccountStatus.PENDING)
            request_synchronization(account)
            messages.notify_not_closed(account)
    else:
        if lock_record(account).status == AccountStatus.CLOSED:
            account.schedule_attempt(None)
    db.session.commit()


HANDLERS_BY_STATUS = {
    AccountStatus.PENDING: create_on_platform,
    AccountStatus.ACTIVE: refresh_balance,
    AccountStatus.CLOSED: close_on_platform,
}


def synchronize_account(account: TradingAccount) -> None:
    HANDLERS_BY_STATUS[account.status](account)
