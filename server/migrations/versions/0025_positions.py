"""Equity, margin and open positions of an account, and each instrument's name in MetaTrader."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("trading_accounts", sa.Column("equity", sa.Numeric(18, 2)))
    op.add_column("trading_accounts", sa.Column("margin", sa.Numeric(18, 2)))
    op.add_column("trading_accounts", sa.Column("positions", JSONB()))
    op.add_column("trading_accounts", sa.Column("read_at", sa.DateTime(timezone=True)))
    op.add_column("instruments", sa.Column("platform_symbol", sa.Text()))
    op.execute("UPDATE instruments SET platform_symbol = replace(symbol, '/', '')")
    op.alter_column("instruments", "platform_symbol", nullable=False)
