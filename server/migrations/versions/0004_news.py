"""The polling state of feeds, articles and feed preferences."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR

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


def create_articles() -> None:
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("editorial", sa.Boolean(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("author_role", sa.Text()),
        sa.Column("url", sa.Text()),
        sa.Column("symbols", ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("identity_keys", ARRAY(sa.BigInteger()), nullable=False),
        sa.Column("search_vector", TSVECTOR(), nullable=False),
        sa.CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="published_at"),
    )
    for name, columns, condition in [
        ("published", ["published_at", "id"], "status = 'published'"),
        ("scheduled", ["published_at"], "status = 'scheduled'"),
        ("editorial", ["created_at"], "editorial"),
    ]:
        op.create_index(
            f"ix_articles_{name}", "articles", columns, postgresql_where=sa.text(condition)
        )
    for column in ["search_vector", "identity_keys"]:
        op.create_index(
            f"ix_articles_{column}",
            "articles",
            [column],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )


def create_feed_preferences() -> None:
    op.create_table(
        "feed_preferences",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("categories", ARRAY(sa.Text()), nullable=False),
        sa.Column("symbols", ARRAY(sa.Text()), nullable=False),
    )


def upgrade() -> None:
    create_source_statuses()
    create_articles()
    create_feed_preferences()
