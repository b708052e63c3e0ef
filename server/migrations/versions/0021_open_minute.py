"""The range and spread of the last quote's minute, until the feed writes them to their tables."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    for name in ("mean_spread", "peak_spread", "high", "low"):
        op.add_column("last_quotes", sa.Column(name, sa.Double()))
