"""Adds the language and currencies of articles, then tags and indexes the stored text again."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

from tickwire.core.text_search import tokenize_document
from tickwire.news.retagging import retag_articles

revision = "0020"
down_revision = "0019"


def index_event_titles(connection: sa.Connection) -> None:
    update = sa.text(
        "UPDATE economic_events SET search_vector = array_to_tsvector(CAST(:tokens AS text[])) "
        "WHERE id = :id"
    )
    events = connection.execute(sa.text("SELECT id, title FROM economic_events"))
    if rows := [{"id": event.id, "tokens": tokenize_document(event.title)} for event in events]:
        connection.execute(update, rows)


def upgrade() -> None:
    op.add_column("articles", sa.Column("language", sa.String(32)))
    op.add_column(
        "articles", sa.Column("currencies", ARRAY(sa.Text()), nullable=False, server_default="{}")
    )
    # Building the index after the updates is faster than maintaining it.
    op.drop_index("ix_articles_search_vector")
    retag_articles(op.get_bind())
    for column in ["category", "kind", "source"]:
        op.create_index(None, "articles", [column])
    for column in ["search_vector", "symbols", "currencies"]:
        op.create_index(
            None,
            "articles",
            [column],
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        )
    op.execute("ANALYZE articles")
    index_event_titles(op.get_bind())
