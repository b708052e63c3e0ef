"""Schedules the reconciliation of live accounts and of recent card payments."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_table(
        "account_reconciliations",
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("trading_accounts.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), index=True),
    )
    op.execute(
        "UPDATE transactions SET attempt_count = 0, next_attempt_at = now() "
        "WHERE provider_ref IS NOT NULL "
        "AND stage IN ('on_hold', 'completed', 'failed', 'cancelled') "
        "AND created_at > now() - interval '180 days'"
    )
