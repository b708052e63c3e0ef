"""Editors' descriptions of calendar series."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_table(
        "series_descriptions",
        sa.Column("base_key", sa.Text(), primary_key=True),
        sa.Column("language", sa.String(32), primary_key=True),
        sa.Column("text", sa.Text(), nullable=False),
    )
