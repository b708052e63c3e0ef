"""The withdrawal of a remainder, after which its account is closed."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("trading_accounts", sa.Column("closing_withdrawal_id", sa.Uuid(), index=True))
