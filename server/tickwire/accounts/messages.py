"""Pushes and mails about trading accounts and their money."""

import uuid
from decimal import Decimal

import sqlalchemy as sa
from flask_babel import LazyString, format_currency, lazy_gettext

from tickwire.accounts.models import TradingAccount
from tickwire.auth.models import User
from tickwire.core.database import db
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

ACCOUNT_LINK = "/account"


def format_money(amount: Decimal, currency: str) -> LazyString:
    """Formatted when the message is rendered, and so in the recipient's language."""
    return LazyString(format_currency, amount, currency, format="#,##0.00 ¤¤")


def notify_client(user_id: uuid.UUID, title: LazyString, body: LazyString, link: str) -> None:
    """A retained payment can still change, as by a chargeback. Its deleted user is not told."""
    if db.session.scalar(sa.select(User.deleted_at.is_(None)).where(User.id == user_id)):
        queue_messages([Message(user_id, title, body, link)], [Channel.PUSH, Channel.MAIL])


def notify_opened(account: TradingAccount) -> None:
    title = lazy_gettext("Your live account is ready")
    body = lazy_gettext(
        "Your %(platform)s account %(login)s on the server %(server)s is active.",
        platform=account.platform,
        login=account.login,
        server=account.server,
    )
    notify_client(account.user_id, title, body, ACCOUNT_LINK)


def notify_not_opened(account: TradingAccount) -> None:
    title = lazy_gettext("Your account was not opened")
    body = lazy_gettext(
        "We could not open your %(platform)s account. Please try again or contact support.",
        platform=account.platform,
    )
    notify_client(account.user_id, title, body, ACCOUNT_LINK)


def notify_not_closed(account: TradingAccount) -> None:
    title = lazy_gettext("Your account is still open")
    body = lazy_gettext(
        "Account %(login)s was not closed. Close its positions and withdraw its balance first.",
        login=account.login,
    )
    notify_client(account.user_id, title, body, ACCOUNT_LINK)


def notify_password_reset(account: TradingAccount) -> None:
    title = lazy_gettext("New trading password")
    body = lazy_gettext(
        "Account %(login)s has a new trading password. If you did not ask for it, contact support.",
        login=account.login,
    )
    notify_client(account.user_id, title, body, ACCOUNT_LINK)
