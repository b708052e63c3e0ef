"""Revoked approvals of documents, and file deletions as swept rows."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"

DELETIONS = "document_file_deletions"


def upgrade() -> None:
    op.add_column("documents", sa.Column("revoked_at", sa.DateTime(timezone=True)))
    op.drop_constraint(op.f("ck_documents_superseded_at"), "documents")
    op.create_check_constraint(
        "superseded_at",
        "documents",
        "superseded_at IS NULL OR status = 'approved' OR revoked_at IS NOT NULL",
    )
    op.create_check_constraint(
        "revoked_at", "documents", "revoked_at IS NULL OR status = 'rejected'"
    )

    op.drop_index(f"ix_{DELETIONS}_due_at", DELETIONS)
    op.alter_column(DELETIONS, "due_at", new_column_name="next_attempt_at", nullable=True)
    op.create_index(f"ix_{DELETIONS}_next_attempt_at", DELETIONS, ["next_attempt_at"])
    op.add_column(
        DELETIONS, sa.Column("attempt_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.alter_column(DELETIONS, "attempt_count", server_default=None)
