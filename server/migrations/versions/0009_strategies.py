"""Strategies and follows."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "strategies",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("external_id", sa.Text(), nullable=False, unique=True),
        sa.Column("manager_alias", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("risk", sa.Integer(), nullable=False),
        sa.Column("min_invest", sa.Numeric(18, 2), nullable=False),
        sa.Column("external_follower_count", sa.Integer(), nullable=False),
        sa.Column("return_pct", sa.Double(), nullable=False),
        sa.Column("max_drawdown_pct", sa.Double(), nullable=False),
        sa.Column("curve", JSONB(), nullable=False),
        sa.Column("sparkline", ARRAY(sa.Double()), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("risk BETWEEN 1 AND 10", name="risk_range"),
    )
    op.create_table(
        "follows",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("strategy_id", sa.Uuid(), sa.ForeignKey("strategies.id"), nullable=False),
        sa.Column(
            "account_id",
            sa.Uuid(),
            sa.ForeignKey("trading_accounts.id"),
            nullable=False,
            index=True,
        ),
        sa.Column("amount", sa.Numeric(18, 2), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("copy_state", sa.String(32), nullable=False),
        sa.Column("reason", sa.String(32)),
        sa.Column("stopped_at", sa.DateTime(timezone=True)),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "idempotency_key"),
        sa.CheckConstraint("amount > 0", name="amount_positive"),
        sa.CheckConstraint(
            "(status = 'active') = (copy_state IN ('starting', 'copying'))",
            name="status_matches_copy_state",
        ),
        sa.Index(
            None,
            "strategy_id",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )
