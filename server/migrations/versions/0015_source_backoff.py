"""Backoff, skipped rows and the latest actual of each polled source."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0015"
down_revision = "0014"

TABLE = "source_statuses"


def upgrade() -> None:
    op.alter_column(TABLE, "claimed_until", new_column_name="next_attempt_at")
    op.alter_column(TABLE, "last_attempt_at", nullable=True)
    op.create_index(None, TABLE, ["next_attempt_at"])
    op.add_column(TABLE, sa.Column("last_actual_at", sa.DateTime(timezone=True)))
    for name in ["attempt_count", "skipped_row_count"]:
        op.add_column(TABLE, sa.Column(name, sa.Integer(), nullable=False, server_default="0"))
    op.add_column(
        TABLE, sa.Column("row_errors", ARRAY(sa.Text()), nullable=False, server_default="{}")
    )
    op.execute("UPDATE source_statuses SET next_attempt_at = last_attempt_at")
    # Without validators, the next poll reads the whole reply and sets last_actual_at.
    op.execute("UPDATE source_statuses SET url_digest = NULL WHERE kind = 'calendar'")
