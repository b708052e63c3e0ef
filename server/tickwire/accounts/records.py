"""Ownership and locking of accounts, transactions and follows.

Every change to a client's money first takes `lock_user`, so checks hold until the commit and
locks have one order. No lock is held during a gateway call: a sweep leases the row, calls the
gateway, then locks and checks that the row is still in the state that the call was made for.
If that lock times out, the lease expires and the call is repeated with the same key.
"""

import uuid
from typing import Self, TypeVar

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.auth.models import User
from tickwire.auth.service import lock_user
from tickwire.core.database import CreatedAt, UuidPrimaryKey, db
from tickwire.core.errors import NotFoundError
from tickwire.core.sweeps import SweptModel


class ClientRecord(SweptModel):
    """A row that a client's request creates and a sweep sends to a gateway."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey]
    # No cascade: financial records are deleted only by code that knows the retention rules.
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

    @classmethod
    def select_unlocked(cls) -> sa.Select[Self]:
        """Also skip the rows of a locked user, for whom `lock_record` would wait."""
        statement = sa.select(cls).join(User, User.id == cls.user_id)
        return statement.with_for_update(of=(User, cls), key_share=True, skip_locked=True)


Record = TypeVar("Record", bound=ClientRecord)


def get_own_record(model: type[Record], user_id: uuid.UUID, record_id: uuid.UUID) -> Record:
    record = db.session.get(model, record_id, populate_existing=True)
    if record is None or record.user_id != user_id:
        raise NotFoundError(model.__name__, record_id)
    return record


def lock_record(record: Record) -> Record:
    """Lock the record's owner, then reload the record. Call it before changing the record."""
    lock_user(record.user_id, allow_deleted=True)
    return get_own_record(type(record), record.user_id, record.id)
