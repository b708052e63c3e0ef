"""Opening and listing trading accounts, and resetting their passwords."""

import uuid
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from typing import Any

import sqlalchemy as sa

from tickwire.accounts import limits, messages, synchronization
from tickwire.accounts.balances import get_active_account
from tickwire.accounts.models import (
    WAS_LIVE,
    ZERO,
    AccountStatus,
    AccountType,
    Currency,
    Platform,
    TradingAccount,
)
from tickwire.accounts.records import get_own_record
from tickwire.accounts.settings import AccountSettings
from tickwire.auth.models import SubmittedResource
from tickwire.auth.submissions import create_once
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, RefusalError
from tickwire.core.languages import Language
from tickwire.core.sweeps import RETRY_DELAYS
from tickwire.gateways.container import get_gateways
from tickwire.gateways.trading_platform import ACCOUNT_CLOSED
from tickwire.realtime.bus import publish_user_change
from tickwire.verification.steps import get_missing_steps

VIEW_RECORD_INTERVAL = timedelta(minutes=1)


@dataclass(frozen=True)
class AccountTerms:
    type: AccountType
    platform: Platform
    currency: Currency
    leverage: int
    starting_balance: Decimal | None = None


def get_account_options() -> dict[str, Any]:
    settings = get_settings(AccountSettings)
    warnings = settings.risk_warnings
    return {
        "platforms": list(Platform),
        "currencies": list(Currency),
        "leverages": sorted(set(settings.leverages)),
        "demo_balance_limits": limits.DEMO_BALANCE_LIMITS,
        "deposit_limits": limits.DEPOSIT_LIMITS,
        "withdrawal_limits": limits.WITHDRAWAL_LIMITS,
        "risk_warnings": {
            language.value: warnings.get(language, warnings[Language.ENGLISH])
            for language in Language
        },
    }


@atomic()
def list_accounts(user_id: uuid.UUID, *, limit: int, cursor: str | None) -> Page[TradingAccount]:
    """List the open accounts, and the closed live ones, to which transactions refer."""
    statement = sa.select(TradingAccount).where(
        TradingAccount.user_id == user_id,
        (TradingAccount.status != AccountStatus.CLOSED) | WAS_LIVE,
    )
    sort_columns = [TradingAccount.created_at, TradingAccount.id]
    page = fetch_page(statement, sort_columns, limit=limit, cursor=cursor)
    record_view(user_id)
    return page


def record_view(user_id: uuid.UUID) -> None:
    """Switch the user's active accounts from the idle to the viewed refresh interval.

    Takes no user lock, skips locked accounts, and writes each at most once a minute.
    """
    now = get_utc_now()
    is_idle = (TradingAccount.attempt_count == 0) & (
        TradingAccount.next_attempt_at > now + synchronization.VIEWED_REFRESH_INTERVAL
    )
    statement = (
        sa.select(TradingAccount, is_idle)
        .filter_by(user_id=user_id, status=AccountStatus.ACTIVE)
        .where(
            is_idle
            | (TradingAccount.viewed_at < now - VIEW_RECORD_INTERVAL)
            | TradingAccount.viewed_at.is_(None)
        )
        .with_for_update(key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    for account, needs_refresh in db.session.execute(statement).all():
        account.viewed_at = now
        if needs_refresh:
            account.schedule_attempt(now)


def check_terms(user_id: uuid.UUID, terms: AccountTerms) -> None:
    if terms.type == AccountType.DEMO:
        limits.DEMO_BALANCE_LIMITS.check_amount(terms.starting_balance or ZERO, terms.currency)
    elif missing_steps := get_missing_steps(user_id):
        raise RefusalError(
            "verification_required",
            f"A live account needs these steps first: {', '.join(missing_steps)}.",
            details={"missingSteps": missing_steps},
        )
    elif terms.starting_balance:
        raise RefusalError("invalid_input", "A live account takes no startingBalance.")
    leverages = get_settings(AccountSettings).leverages
    if terms.leverage not in leverages:
        raise RefusalError(
            "leverage_not_offered",
            f"leverage must be one of {leverages}.",
            details={"leverages": leverages},
        )


def check_account_count(user_id: uuid.UUID) -> None:
    statement = sa.select(sa.func.count()).where(
        TradingAccount.user_id == user_id, TradingAccount.status != AccountStatus.CLOSED
    )
    if db.session.scalars(statement).one() >= limits.MAX_OPEN_ACCOUNT_COUNT:
        raise RefusalError(
            "too_many_accounts",
            f"A client can have at most {limits.MAX_OPEN_ACCOUNT_COUNT} open accounts.",
            details={"limit": limits.MAX_OPEN_ACCOUNT_COUNT},
        )


def add_account(user_id: uuid.UUID, terms: AccountTerms) -> TradingAccount:
    check_terms(user_id, terms)
    check_account_count(user_id)
    account = TradingAccount(
        id=uuid.uuid4(),
        user_id=user_id,
        type=terms.type,
        platform=terms.platform,
        currency=terms.currency,
        leverage=terms.leverage,
        starting_balance=terms.starting_balance or ZERO,
    )
    if terms.type == AccountType.LIVE:
        synchronization.request_synchronization(account)
    else:
        account.schedule_attempt(get_utc_now() + RETRY_DELAYS[0])
    db.session.add(account)
    publish_user_change(user_id, "accounts")
    return account


def open_account(user_id: uuid.UUID, idempotency_key: str, terms: AccountTerms) -> TradingAccount:
    """Store the account. Create a demo on the platform now; the sweep creates a live one."""
    account_id = create_once(
        user_id,
        SubmittedResource.ACCOUNTS,
        idempotency_key,
        terms,
        lambda: add_account(user_id, terms).id,
    )
    with atomic():
        account = get_own_record(TradingAccount, user_id, account_id)
    if account.type == AccountType.DEMO and account.status == AccountStatus.PENDING:
        synchronization.create_on_platform(account)
    if account.status == AccountStatus.CLOSED and account.login is None:
        raise RefusalError("platform_refused", "The trading platform did not create the account.")
    return account


def reset_password(user_id: uuid.UUID, account_id: uuid.UUID) -> str:
    with atomic():
        account = get_active_account(user_id, account_id)
    try:
        password = get_gateways().trading_platform.reset_password(account_id)
    except GatewayRefusedError as error:
        if error.reason == ACCOUNT_CLOSED:
            synchronization.apply_platform_closure(account)
        raise RefusalError(
            "platform_refused", f"The trading platform refused the reset: {error.reason}."
        ) from error
    with atomic():
        messages.notify_password_reset(account)
    return password
