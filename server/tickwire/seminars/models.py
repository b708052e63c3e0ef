import uuid
from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey
from tickwire.core.languages import Language


class RegistrationStatus(StrEnum):
    REGISTERED = "registered"
    CANCELLED = "cancelled"


class Seminar(Model):
    __tablename__ = "seminars"
    __table_args__ = (
        sa.Index(None, "starts_at", "id"),
        sa.CheckConstraint("taken BETWEEN 0 AND seats", name="taken"),
        sa.CheckConstraint("starts_at < ends_at", name="duration"),
        sa.CheckConstraint(
            "online = (joining_url IS NOT NULL) AND online = (city IS NULL)", name="location"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    description: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    time_zone: Mapped[str]
    """The IANA zone in which mails state the time. The app uses the phone's zone."""
    online: Mapped[bool]
    city: Mapped[str | None]
    venue: Mapped[str | None]
    joining_url: Mapped[str | None]
    language: Mapped[Language]
    seats: Mapped[int]
    taken: Mapped[int] = mapped_column(default=0)
    cancelled: Mapped[bool] = mapped_column(default=False)
    version: Mapped[int] = mapped_column(default=0)
    """Incremented by every change. It orders socket events and calendar attachments."""
    created_at: Mapped[CreatedAt]


class Registration(Model):
    """One row for each user and seminar; registering again reuses it."""

    __tablename__ = "registrations"
    __table_args__ = (sa.UniqueConstraint("user_id", "seminar_id"),)

    id: Mapped[UuidPrimaryKey]
    # No cascade: deleting a row without `delete_user_registrations` would leave its seat taken.
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id"))
    seminar_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("seminars.id"), index=True)
    status: Mapped[RegistrationStatus]
    registered_at: Mapped[datetime]
