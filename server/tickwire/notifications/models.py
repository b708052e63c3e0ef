import uuid
from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey, get_utc_now
from tickwire.core.sweeps import SweptModel
from tickwire.gateways.push_service import DevicePlatform


class Channel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class Notification(SweptModel):
    """An outbox row, committed with the change that it reports and deleted once delivered."""

    __tablename__ = "notifications"
    __table_args__ = (sa.Index(None, "channel", "next_attempt_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    calendar_attachment: Mapped[str | None]
    # The tokens that accepted or permanently refused this push; a retry skips them.
    completed_tokens: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), server_default="{}")
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_utc_now)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class InboxEntry(Model):
    """The copy of a push that the app lists."""

    __tablename__ = "inbox_entries"
    __table_args__ = (sa.Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str]
    read: Mapped[bool] = mapped_column(server_default=sa.false())
    created_at: Mapped[CreatedAt] = mapped_column(index=True)


class Device(Model):
    """A push token. It belongs to a session, so sign-out and expiry unregister it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
