"""The polling state of feeds."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def create_source_statuses() -> None:
    op.create_table(
        "source_statuses",
        sa.Column("kind", sa.String(32), primary_key=True),
        sa.Column("name", sa.Text(), primary_key=True),
        sa.Column("url_digest", sa.Text()),
        sa.Column("etag", sa.Text()),
        sa.Column("last_modified", sa.Text()),
        sa.Column("claimed_until", sa.DateTime(timezone=True)),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True)),
        sa.Column("last_error_at", sa.DateTime(timezone=True)),
        sa.Column("last_error", sa.Text()),
    )


def upgrade() -> None:
    create_source_statuses()
