"""Test clients that have a funded live account."""

import uuid
from decimal import Decimal

import sqlalchemy as sa

from tickwire.accounts.models import ZERO, AccountType, Currency, Platform, TradingAccount
from tickwire.accounts.synchronization import activate_account, build_account_request
from tickwire.core.database import atomic, db
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.trading_platform.bridge import Bridge
from tickwire_dev.verification.clients import create_verified_user

DEFAULT_BALANCE = Decimal("100.00")


def create_funded_account(
    environment: DevEnvironment, email: str, balance: Decimal = DEFAULT_BALANCE
) -> TradingAccount:
    """Verify the user and give them an active live USD account, unless this was done before.

    The balance is a trading result, so the transaction history starts empty. The bridge is called
    in this process, because seeds run before its server starts.
    """
    user = create_verified_user(email)
    if existing_account := db.session.scalar(
        sa.select(TradingAccount).filter_by(user_id=user.id, type=AccountType.LIVE)
    ):
        return existing_account
    account = TradingAccount(
        id=uuid.uuid4(),
        user_id=user.id,
        type=AccountType.LIVE,
        platform=Platform.MT5,
        currency=Currency.USD,
        leverage=30,
        starting_balance=ZERO,
    )
    bridge = Bridge(environment)
    bridge.create_account(account.id, build_account_request(account))
    reading = bridge.post_trading_result(account.id, balance)
    with atomic():
        db.session.add(account)
        db.session.flush()
        activate_account(account, reading)
    return account
