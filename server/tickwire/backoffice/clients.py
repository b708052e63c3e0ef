"""Read-only look-ups of clients."""

import uuid
from collections.abc import Collection, Sequence

import sqlalchemy as sa

from tickwire.accounts.models import TradingAccount
from tickwire.auth.models import User
from tickwire.core.api.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page
from tickwire.core.database import db
from tickwire.core.errors import NotFoundError
from tickwire.funds.models import Transaction
from tickwire.seminars.models import Registration, Seminar
from tickwire.strategies.models import CopyState, Follow
from tickwire.verification.models import Document, DocumentStatus, Profile


def get_client(user_id: uuid.UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None:
        raise NotFoundError("Client", user_id)
    return user


def get_profiles(user_ids: Collection[uuid.UUID]) -> dict[uuid.UUID, Profile]:
    profiles = db.session.scalars(sa.select(Profile).where(Profile.user_id.in_(user_ids)))
    return {profile.user_id: profile for profile in profiles}


def list_submitted_documents(user_id: uuid.UUID) -> Sequence[Document]:
    statement = (
        sa.select(Document)
        .where(Document.user_id == user_id, Document.status != DocumentStatus.UPLOADED)
        .order_by(Document.submitted_at.desc())
    )
    return db.session.scalars(statement.limit(DEFAULT_PAGE_SIZE)).all()


def list_accounts(user_id: uuid.UUID) -> Sequence[TradingAccount]:
    """List the client's accounts, live ones first."""
    statement = (
        sa.select(TradingAccount)
        .where(TradingAccount.user_id == user_id)
        .order_by(TradingAccount.type.desc(), TradingAccount.created_at.desc())
    )
    return db.session.scalars(statement.limit(DEFAULT_PAGE_SIZE)).all()


def list_follows(user_id: uuid.UUID) -> Sequence[Follow]:
    """List the client's follows, those that still reserve money first."""
    statement = (
        sa.select(Follow)
        .where(Follow.user_id == user_id)
        .order_by(Follow.copy_state == CopyState.STOPPED, Follow.created_at.desc())
    )
    return db.session.scalars(statement.limit(DEFAULT_PAGE_SIZE)).all()


def list_registrations(user_id: uuid.UUID) -> list[tuple[Registration, Seminar]]:
    """List the client's registrations with their seminars, latest start first."""
    statement = (
        sa.select(Registration, Seminar)
        .join(Seminar)
        .where(Registration.user_id == user_id)
        .order_by(Seminar.starts_at.desc())
        .limit(DEFAULT_PAGE_SIZE)
    )
    return [(registration, seminar) for registration, seminar in db.session.execute(statement)]


def get_transaction(transaction_id: uuid.UUID) -> Transaction:
    transaction = db.session.get(Transaction, transaction_id)
    if transaction is None:
        raise NotFoundError("Transaction", transaction_id)
    return transaction


def list_transactions(user_id: uuid.UUID, cursor: str | None) -> Page[Transaction]:
    statement = sa.select(Transaction).where(Transaction.user_id == user_id)
    sort_columns = [Transaction.created_at, Transaction.id]
    return fetch_page(
        statement, sort_columns, limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
    )
