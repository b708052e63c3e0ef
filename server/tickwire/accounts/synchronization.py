"""Creates and closes accounts on the platform, and reads their balances and positions."""

from datetime import timedelta

from tickwire.accounts import messages
from tickwire.accounts.balances import store_reading, store_state
from tickwire.accounts.incidents import AccountIncidentKind, open_account_incident
from tickwire.accounts.models import ZERO, AccountStatus, AccountType, TradingAccount
from tickwire.accounts.records import lock_record
from tickwire.auth.models import User
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError
from tickwire.core.tasks import enqueue_after_commit
from tickwire.gateways.container import get_gateways
from tickwire.gateways.trading_platform import (
    ACCOUNT_CLOSED,
    AccountHolder,
    AccountReading,
    AccountRequest,
)
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.steps import find_profile

SWEEP_TASK = "synchronize_accounts"
VIEW_DURATION = timedelta(minutes=5)
VIEWED_REFRESH_INTERVAL = timedelta(seconds=15)
OPEN_POSITION_REFRESH_INTERVAL = timedelta(minutes=5)
IDLE_REFRESH_INTERVAL = timedelta(days=1)


def request_synchronization(account: TradingAccount) -> None:
    account.schedule_attempt(get_utc_now())
    enqueue_after_commit(SWEEP_TASK)


def set_status(account: TradingAccount, status: AccountStatus) -> None:
    account.status = status
    if status == AccountStatus.CLOSED:
        account.equity = account.margin = account.positions = account.read_at = None
    publish_user_change(account.user_id, "accounts")


def schedule_refresh(account: TradingAccount) -> None:
    now = get_utc_now()
    if account.viewed_at is not None and now - account.viewed_at < VIEW_DURATION:
        interval = VIEWED_REFRESH_INTERVAL
    else:
        interval = OPEN_POSITION_REFRESH_INTERVAL if account.positions else IDLE_REFRESH_INTERVAL
    account.schedule_attempt(now + interval)


@atomic()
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


@atomic()
def finish_creation(account: TradingAccount, reading: AccountReading | None) -> None:
    """Activate a pending account with `reading`, or close it if the platform gave none."""
    if lock_record(account).status != AccountStatus.PENDING:
        return
    if reading is None:
        set_status(account, AccountStatus.CLOSED)
        account.schedule_attempt(None)
        messages.notify_not_opened(account)
        return
    activate_account(account, reading)
    if account.type == AccountType.LIVE:
        messages.notify_opened(account)


def create_on_platform(account: TradingAccount) -> None:
    request = build_account_request(account)
    try:
        reading = get_gateways().trading_platform.create_account(account.id, request)
    except GatewayRefusedError:
        reading = None
    finish_creation(account, reading)


@atomic()
def apply_platform_closure(account: TradingAccount) -> None:
    """Close an active account that the platform has closed. Staff get a live one's last balance."""
    if lock_record(account).status != AccountStatus.ACTIVE:
        return
    if account.type == AccountType.LIVE:
        detail = f"Last balance: {account.balance} {account.currency}"
        open_account_incident(account, AccountIncidentKind.CLOSED_ON_PLATFORM, detail)
    account.balance = account.free_margin = ZERO
    set_status(account, AccountStatus.CLOSED)
    account.schedule_attempt(None)
    messages.notify_closed(account)


def refresh_balance(account: TradingAccount) -> None:
    """Store a new reading, or apply the platform's closure. Raise any other refusal."""
    try:
        state = get_gateways().trading_platform.read_account(account.id)
    except GatewayRefusedError as error:
        if error.reason != ACCOUNT_CLOSED:
            raise
        apply_platform_closure(account)
        return
    with atomic():
        if lock_record(account).status == AccountStatus.ACTIVE:
            store_state(account, state)
            # A count of 0 means that another refresh was scheduled during the call.
            if account.attempt_count > 0:
                schedule_refresh(account)


@atomic()
def reopen_account(account: TradingAccount) -> None:
    if lock_record(account).status == AccountStatus.CLOSED:
        set_status(account, AccountStatus.ACTIVE if account.login else AccountStatus.PENDING)
        request_synchronization(account)
        messages.notify_not_closed(account)


def close_on_platform(account: TradingAccount) -> None:
    """Close the account on the platform, or reopen it here if it holds money or positions."""
    try:
        get_gateways().trading_platform.close_account(account.id)
    except GatewayRefusedError:
        reopen_account(account)
        return
    with atomic():
        if lock_record(account).status == AccountStatus.CLOSED:
            account.schedule_attempt(None)


def synchronize_account(account: TradingAccount) -> None:
    if account.status == AccountStatus.PENDING:
        create_on_platform(account)
    elif account.status == AccountStatus.CLOSED:
        close_on_platform(account)
