import uuid
from datetime import datetime, timedelta
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey
from tickwire.core.languages import Language

MAX_HEADLINE_LENGTH = 300
MAX_SUMMARY_LENGTH = 300
MAX_BODY_LENGTH = 30_000
MAX_AUTHOR_ROLE_LENGTH = 60
MAX_SOURCE_LENGTH = 60
MAX_ARTICLE_SYMBOLS = 6
# An article that arrives later than this after its publication is not breaking news.
MAX_BREAKING_AGE = timedelta(minutes=15)
PARAGRAPH_SEPARATOR = "\n\n"


class ArticleKind(StrEnum):
    NEWS = "news"
    ANALYSIS = "analysis"
    COMPANY = "company"


class Category(StrEnum):
    FOREX = "forex"
    CENTRAL_BANKS = "central_banks"
    METALS = "metals"
    ECONOMY = "economy"
    ENERGY = "energy"
    STOCKS = "stocks"
    BROKER = "broker"
    GENERAL = "general"


class ArticleStatus(StrEnum):
    DRAFT = "draft"
    SCHEDULED = "scheduled"
    PUBLISHED = "published"
    RETRACTED = "retracted"


class Article(Model):
    """An item of a feed, or an article of the broker's own editors. All text is plain text."""

    __tablename__ = "articles"
    __allow_unmapped__ = True
    __table_args__ = (
        sa.CheckConstraint("(status = 'draft') = (published_at IS NULL)", name="published_at"),
        sa.Index(
            "ix_articles_published",
            "published_at",
            "id",
            postgresql_where=sa.text("status = 'published'"),
        ),
        sa.Index(
            "ix_articles_scheduled",
            "published_at",
            postgresql_where=sa.text("status = 'scheduled'"),
        ),
        sa.Index(
            "ix_articles_retracted",
            "published_at",
            "id",
            postgresql_where=sa.text("status = 'retracted'"),
        ),
        sa.Index("ix_articles_editorial", "created_at", postgresql_where=sa.text("editorial")),
        sa.Index(None, "breaking_at", postgresql_where=sa.text("breaking_at IS NOT NULL")),
        *(sa.Index(None, column) for column in ("category", "kind", "source")),
        # Without fastupdate there is no pending list, which every read would have to scan.
        *(
            sa.Index(None, column, postgresql_using="gin", postgresql_with={"fastupdate": "off"})
            for column in ("search_vector", "identity_keys", "symbols", "currencies")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    status: Mapped[ArticleStatus]
    editorial: Mapped[bool] = mapped_column(default=False)
    source: Mapped[str]
    kind: Mapped[ArticleKind]
    category: Mapped[Category]
    headline: Mapped[str]
    summary: Mapped[str]
    body: Mapped[str]
    author_role: Mapped[str | None]
    url: Mapped[str | None]
    # The language that the source configures or states. Without one, tagging detects it.
    language: Mapped[Language | None]
    symbols: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    # The article belongs to "My feed" and the chart of every instrument with one of these.
    currencies: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), default=list)
    # For a scheduled article, the time at which it is due.
    published_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    # When a live article first arrived. Cleared once the news alerts have been matched with it.
    breaking_at: Mapped[datetime | None]
    identity_keys: Mapped[list[int]] = mapped_column(ARRAY(sa.BigInteger), default=list)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, default="", deferred=True)
    # Not stored: `load_base_prices` sets it.
    base_prices: dict[str, float] | None = None

    @property
    def paragraphs(self) -> list[str]:
        return self.body.split(PARAGRAPH_SEPARATOR) if self.body else []


class FeedPreferences(Model):
    __tablename__ = "feed_preferences"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    categories: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
    symbols: Mapped[list[str]] = mapped_column(ARRAY(sa.Text))
