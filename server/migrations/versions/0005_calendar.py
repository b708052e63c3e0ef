"""The economic calendar."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "economic_events",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text()),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("impact", sa.SmallInteger(), nullable=False),
        sa.Column("actual", sa.Text()),
        sa.Column("forecast", sa.Text()),
        sa.Column("previous", sa.Text()),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("series_key", sa.Text(), nullable=False),
        sa.Column("search_vector", TSVECTOR(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text()),
        sa.Column("source_time", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("source_values", JSONB(), nullable=False),
        sa.CheckConstraint("impact BETWEEN 1 AND 3", name="impact_range"),
        sa.UniqueConstraint("source", "external_id"),
        sa.Index(None, "time", "id"),
        sa.Index(None, "series_key", "time"),
        sa.Index(None, "country", "time", "id"),
        sa.Index(None, "currency", "time", "id"),
        sa.Index(None, "category", "time", "id"),
        sa.Index(None, "impact", "time", "id"),
        sa.Index(None, "country", "impact", "time"),
        sa.Index(None, "country", "category", "time"),
        sa.Index(None, "category", "impact", "time"),
        sa.Index(None, "search_vector", postgresql_using="gin"),
    )
