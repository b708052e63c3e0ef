import uuid
from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey, get_utc_now
from tickwire.gateways.push_service import DevicePlatform


class Channel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class Notification(Model):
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
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class Device(Model):
    """A push token. It belongs to a session, so sign-out and expiry unregister it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("user_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
