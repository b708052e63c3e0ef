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
from tickwire.verification.models import Document, DocumentStatus, Profile

MAX_SEARCH_WORDS = 8


def build_word_condition(word: str) -> sa.ColumnElement[bool]:
    text_columns = [User.email, Profile.first_name, Profile.last_name, Profile.phone]
    return sa.or_(
        *(column.icontains(word, autoescape=True) for column in text_columns),
        sa.cast(User.id, sa.Text) == word.lower(),
        User.id.in_(
            sa.select(TradingAccount.user_id).where(
                TradingAccount.login.contains(word, autoescape=True)
            )
        ),
    )


def search_clients(query: str, cursor: str | None) -> Page[User]:
    """Each word must match the email, name, phone, an account's login or the id. Newest first."""
    conditions = [build_word_condition(word) for word in query.split()[:MAX_SEARCH_WORDS]]
    statement = sa.select(User).outerjoin(Profile).where(*conditions)
    sort_columns = [User.created_at, User.id]
    return fetch_page(
        statement, sort_columns, limit=DEFAULT_PAGE_SIZE, cursor=cursor, descending=True
    )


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
    """Live accounts come first."""
    statement = (
        sa.select(TradingAccount)
        .where(TradingAccount.user_id == user_id)
        .order_by(TradingAccount.type.desc(), TradingAccount.created_at.desc())
    )
    return db.session.scalars(statement.limit(DEFAULT_PAGE_SIZE)).all()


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
