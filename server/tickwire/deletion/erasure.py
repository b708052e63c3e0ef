"""Erases a deleted user's rows.

Requires `lock_user`, and that every account is closed on the platform.
"""

import uuid

import sqlalchemy as sa

from tickwire.accounts.models import WAS_LIVE, TradingAccount
from tickwire.alerts.models import Alert, SentReminder
from tickwire.auth.models import Submission, User, UserSession
from tickwire.core.database import db
from tickwire.funds.models import Transaction
from tickwire.news.models import FeedPreferences
from tickwire.notifications.models import InboxEntry, Notification
from tickwire.portfolios.models import Portfolio
from tickwire.seminars.service import delete_user_registrations
from tickwire.strategies.models import Follow
from tickwire.verification.documents import discard_document
from tickwire.verification.models import Document, DocumentStatus

# Alerts come first: deleting one waits for its firing, which inserts a notification.
NEVER_RETAINED_MODELS = (
    Alert,
    SentReminder,
    Portfolio,
    FeedPreferences,
    UserSession,
    Notification,
    InboxEntry,
    Submission,
)


def delete_accounts(*conditions: sa.ColumnElement[bool]) -> None:
    account_ids = sa.select(TradingAccount.id).where(*conditions)
    for model in (Follow, Transaction):
        db.session.execute(sa.delete(model).where(model.account_id.in_(account_ids)))
    db.session.execute(sa.delete(TradingAccount).where(*conditions))


def discard_documents(*conditions: sa.ColumnElement[bool]) -> None:
    for document in db.session.scalars(sa.select(Document).where(*conditions)).all():
        discard_document(document)


def erase_app_data(user_id: uuid.UUID) -> None:
    """Erase all but the profile, the approved documents and the live accounts' records."""
    delete_user_registrations(user_id)
    delete_accounts(TradingAccount.user_id == user_id, ~WAS_LIVE)
    discard_documents(
        Document.user_id == user_id,
        Document.status != DocumentStatus.APPROVED,
        Document.revoked_at.is_(None),
    )
    for model in NEVER_RETAINED_MODELS:
        db.session.execute(sa.delete(model).filter_by(user_id=user_id))


def erase_records(user_id: uuid.UUID) -> None:
    """Erase what `erase_app_data` leaves. The profile and audit notes cascade from the user."""
    delete_accounts(TradingAccount.user_id == user_id)
    discard_documents(Document.user_id == user_id)
    db.session.execute(sa.delete(User).where(User.id == user_id))
