import uuid
from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey
from tickwire.core.languages import Language


class User(Model):
    """A row with `deleted_at` only anchors retained records. It cannot sign in."""

    __tablename__ = "users"
    __table_args__ = (
        sa.CheckConstraint("(google_sub IS NULL) = (deleted_at IS NOT NULL)", name="deleted_at"),
        sa.Index(None, "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    google_sub: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    tutorial_done: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class UserSession(Model):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SubmittedResource(StrEnum):
    ACCOUNTS = "accounts"
    ALERTS = "alerts"
    FOLLOWS = "follows"
    TRANSACTIONS = "transactions"


class Submission(Model):
    """What became of one Idempotency-Key. A row without `record_id` voids its key."""

    __tablename__ = "submissions"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    resource: Mapped[SubmittedResource] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str | None]
    record_id: Mapped[uuid.UUID | None]
