import uuid
from datetime import date, datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.auth.models import User
from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey, get_utc_now
from tickwire.core.sweeps import SweptModel


class Profile(Model):
    """A client's personal details. The row exists only once the profile is complete."""

    __tablename__ = "profiles"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    first_name: Mapped[str]
    last_name: Mapped[str]
    """Empty for a client who has a single name."""
    folded_name: Mapped[str] = mapped_column(
        sa.Computed("fold_name(first_name) || ' ' || fold_name(last_name)", persisted=True)
    )
    """For searches. The SQL function `fold_name` removes case, accents, spaces and punctuation."""
    dob: Mapped[date]
    country: Mapped[str] = mapped_column(sa.String(2))
    phone: Mapped[str]
    """In E.164 format."""
    address_line: Mapped[str]
    city: Mapped[str]
    postcode: Mapped[str]
    """Empty where addresses have none."""
    revision: Mapped[int] = mapped_column(default=1)
    """Incremented by each change. A review decision names the revision that it is based on."""

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class DocumentKind(StrEnum):
    IDENTITY = "identity"
    ADDRESS = "address"


PROVED_FIELDS = {
    DocumentKind.IDENTITY: {"first_name", "last_name", "dob"},
    DocumentKind.ADDRESS: {
        "first_name",
        "last_name",
        "country",
        "address_line",
        "city",
        "postcode",
    },
}
"""The fields of `Profile` that each kind of document proves."""


class DocumentStatus(StrEnum):
    UPLOADED = "uploaded"
    UNDER_REVIEW = "under_review"
    APPROVED = "approved"
    REJECTED = "rejected"


class Document(Model):
    """One uploaded file, stored under its `id`. A replacement is a new row with a new `id`."""

    __tablename__ = "documents"
    __table_args__ = (
        sa.Index(
            "uq_documents_current",
            "user_id",
            "kind",
            unique=True,
            postgresql_where="superseded_at IS NULL",
        ),
        sa.Index(
            "ix_documents_review_queue",
            "submitted_at",
            "id",
            postgresql_where="status = 'under_review'",
        ),
        sa.CheckConstraint("(status = 'rejected') = (reason IS NOT NULL)", name="reason"),
        sa.CheckConstraint("(status = 'uploaded') = (submitted_at IS NULL)", name="submitted_at"),
        sa.CheckConstraint(
            "superseded_at IS NULL OR status = 'approved' OR revoked_at IS NOT NULL",
            name="superseded_at",
        ),
        sa.CheckConstraint("revoked_at IS NULL OR status = 'rejected'", name="revoked_at"),
    )

    id: Mapped[UuidPrimaryKey]
    # No cascade: deleting a row without `discard_document` would leave its file in storage.
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id"), index=True)
    kind: Mapped[DocumentKind]
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.UPLOADED)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    reason: Mapped[str | None]
    approved_profile: Mapped[dict[str, str] | None] = mapped_column(JSONB)
    """The name, date of birth and address against which the reviewer approved the file."""
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
    submitted_at: Mapped[datetime | None]
    superseded_at: Mapped[datetime | None]
    """Set when a document that was approved stops being current. It is kept as a record."""
    revoked_at: Mapped[datetime | None]
    """Set when staff turn an approval into a rejection."""

    user: Mapped[User] = relationship()


class FileDeletion(SweptModel):
    """A stored file that no document refers to. A sweep deletes it."""

    __tablename__ = "document_file_deletions"

    document_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
