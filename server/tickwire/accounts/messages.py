"""Pushes and mails about trading accounts and their money."""

import uuid
from dataclasses import astuple
from decimal import Decimal

import sqlalchemy as sa
from flask_babel import LazyString, format_currency, lazy_gettext

from tickwire.accounts.models import TradingAccount
from tickwire.auth.models import User
from tickwire.broker.contacts import get_support_contacts
from tickwire.core.database import db
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

ACCOUNT_LINK = "/account"
HELP_LINK = "/help"


def format_money(amount: Decimal, currency: str) -> LazyString:
    """Format `amount` lazily, so that it uses the recipient's language."""
    return LazyString(format_currency, amount, currency, format="#,##0.00 ¤¤")


def append_support_contacts(body: LazyString) -> LazyString:
    contacts = [contact for contact in astuple(get_support_contacts()) if contact]
    return LazyString(lambda: "\n".join([str(body), *contacts]))


def notify_client(user_id: uuid.UUID, title: LazyString, body: LazyString, link: str) -> None:
    """Queue a push and a mail, unless the user is deleted and only their records remain."""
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
    notify_client(account.user_id, title, append_support_contacts(body), HELP_LINK)


def notify_not_closed(account: TradingAccount) -> None:
    title = lazy_gettext("Your account is still open")
    body = lazy_gettext(
        "Account %(login)s was not closed. Close its positions and withdraw its balance first.",
        login=account.login,
    )
    notify_client(account.user_id, title, body, ACCOUNT_LINK)


def notify_closed(account: TradingAccount) -> None:
    title = lazy_gettext("Your account is closed")
    body = lazy_gettext(
        "Account %(login)s has been closed. If you did not ask for it, contact support.",
        login=account.login,
    )
    notify_client(account.user_id, title, append_support_contacts(body), HELP_LINK)


def notify_password_reset(account: TradingAccount) -> None:
    title = lazy_gettext("New trading password")
    body = lazy_gettext(
        "Account %(login)s has a new trading password. If you did not ask for it, contact support.",
        login=account.login,
    )
    notify_client(account.user_id, title, append_support_contacts(body), HELP_LINK)
