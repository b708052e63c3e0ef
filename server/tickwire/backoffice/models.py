import uuid
from datetime import datetime
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.auth.models import User
from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey


class Role(StrEnum):
    REVIEWER = "reviewer"
    FINANCE = "finance"
    EDITOR = "editor"
    AUDITOR = "auditor"


class AuditAction(StrEnum):
    DOCUMENT_VIEWED = "document_viewed"
    DOCUMENT_APPROVED = "document_approved"
    DOCUMENT_REJECTED = "document_rejected"
    DOCUMENT_REVOKED = "document_revoked"
    WITHDRAWAL_APPROVED = "withdrawal_approved"
    WITHDRAWAL_REJECTED = "withdrawal_rejected"
    TRANSFER_CLAIMED = "transfer_claimed"
    TRANSFER_RELEASED = "transfer_released"
    TRANSFER_RECORDED = "transfer_recorded"
    TRANSFER_FAILED = "transfer_failed"
    TRANSFER_RETURNED = "transfer_returned"
    DEPOSIT_CONFIRMED = "deposit_confirmed"
    DEPOSIT_REJECTED = "deposit_rejected"
    PAYMENT_CREDITED = "payment_credited"
    PAYMENT_CLOSED = "payment_closed"
    INCIDENT_RESOLVED = "incident_resolved"
    ARTICLE_SAVED = "article_saved"
    ARTICLE_SCHEDULED = "article_scheduled"
    ARTICLE_PUBLISHED = "article_published"
    ARTICLE_RETRACTED = "article_retracted"
    DRAFT_DELETED = "draft_deleted"
    EVENT_CORRECTED = "event_corrected"
    EVENT_RESTORED = "event_restored"
    EVENT_DESCRIBED = "event_described"
    CANDLE_CORRECTED = "candle_corrected"
    SEMINAR_CREATED = "seminar_created"
    SEMINAR_CHANGED = "seminar_changed"
    SEMINAR_CANCELLED = "seminar_cancelled"
    ROLE_GRANTED = "role_granted"
    ROLE_REVOKED = "role_revoked"


class StaffMember(Model):
    """A Google account with roles. It is no `User`, so deleting app data does not affect it."""

    __tablename__ = "staff_members"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    google_sub: Mapped[str | None]
    """Set at the first sign-in, so that a reassigned address does not inherit the roles."""
    created_at: Mapped[CreatedAt]

    grants: Mapped[list["RoleGrant"]] = relationship(lazy="selectin", viewonly=True)

    @property
    def roles(self) -> list[Role]:
        return sorted(grant.role for grant in self.grants)


class RoleGrant(Model):
    __tablename__ = "role_grants"

    staff_member_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("staff_members.id", ondelete="CASCADE"), primary_key=True
    )
    role: Mapped[Role] = mapped_column(primary_key=True)


class StaffSession(Model):
    """One sign-in in one browser. Deleting the row invalidates its cookie."""

    __tablename__ = "staff_sessions"

    id: Mapped[UuidPrimaryKey]
    staff_member_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("staff_members.id", ondelete="CASCADE"), index=True
    )
    last_seen_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    staff_member: Mapped[StaffMember] = relationship(lazy="joined", innerjoin=True)


class AuditEntry(Model):
    """An append-only record of a staff action. Deleting the client clears `client_id`, `note`."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(sa.BigInteger, sa.Identity(), primary_key=True)
    staff_email: Mapped[str | None] = mapped_column(index=True)
    """None for the CLI."""
    action: Mapped[AuditAction] = mapped_column(index=True)
    subject_id: Mapped[str | None]
    summary: Mapped[str]
    """Outlives the client, so it holds no personal data."""
    client_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    note: Mapped[str | None]
    """What changed, or text that staff typed. It may identify the client."""
    created_at: Mapped[CreatedAt]

    client: Mapped[User | None] = relationship(lazy="joined")
