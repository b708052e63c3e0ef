import uuid
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.database import CreatedAt, Model, UuidPrimaryKey
from tickwire.languages import Language


class User(Model):
    """A row with `deleted_at` only anchors retained records. It cannot sign in."""

    __tablename__ = "users"
    __table_args__ = (
        sa.CheckConstraint("(google_sub IS NULL) = (deleted_at IS NOT NULL)", name="deleted_at"),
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
