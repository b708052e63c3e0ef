"""Writes, schedules and publishes the broker's articles, and retracts any article."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus

import sqlalchemy as sa

from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.news.events import MAX_EVENTS_PER_COMMIT, announce_articles, announce_retraction
from tickwire.news.models import (
    MAX_ARTICLE_SYMBOLS,
    MAX_AUTHOR_ROLE_LENGTH,
    MAX_BODY_LENGTH,
    MAX_HEADLINE_LENGTH,
    MAX_SUMMARY_LENGTH,
    Article,
    ArticleKind,
    ArticleStatus,
    Category,
)
from tickwire.news.search import build_search_vector
from tickwire.news.service import validate_symbols
from tickwire.news.settings import NewsSettings
from tickwire.news.tagging import list_symbol_currencies
from tickwire.news.text import build_summary, clean_line, clean_paragraphs

UNPUBLISHED_STATUSES = (ArticleStatus.DRAFT, ArticleStatus.SCHEDULED, ArticleStatus.RETRACTED)


@dataclass(frozen=True)
class ArticleContent:
    """Plain text. Each line of `body` is a paragraph; an empty `summary` is taken from `body`."""

    kind: ArticleKind
    category: Category
    headline: str
    body: str
    author_role: str
    summary: str = ""
    symbols: Sequence[str] = ()


def check_length(field_name: str, value: Sequence[str], min_length: int, max_length: int) -> None:
    if not min_length <= len(value) <= max_length:
        message = f"{field_name} has length {len(value)}; it must be {min_length} to {max_length}."
        raise RefusalError("invalid_input", message, details={"fields": {field_name: [message]}})


def validate_content(content: ArticleContent) -> dict[str, object]:
    """Return the cleaned column values of `content`, or refuse it."""
    headline, author_role = clean_line(content.headline), clean_line(content.author_role)
    body, summary = clean_paragraphs(content.body), clean_line(content.summary)
    symbols = validate_symbols(content.symbols)
    check_length("headline", headline, 1, MAX_HEADLINE_LENGTH)
    check_length("summary", summary, 0, MAX_SUMMARY_LENGTH)
    check_length("body", body, 1, MAX_BODY_LENGTH)
    check_length("author_role", author_role, 1, MAX_AUTHOR_ROLE_LENGTH)
    check_length("symbols", symbols, 0, MAX_ARTICLE_SYMBOLS)
    return {
        "kind": content.kind,
        "category": content.category,
        "headline": headline,
        "summary": summary or build_summary(body),
        "body": body,
        "author_role": author_role,
        "symbols": symbols,
        "currencies": list_symbol_currencies(symbols),
    }


def lock_article(article_id: uuid.UUID, allowed_statuses: Sequence[ArticleStatus]) -> Article:
    article = db.session.get(Article, article_id, with_for_update=True, populate_existing=True)
    if article is None:
        raise NotFoundError("Article", article_id)
    if article.status not in allowed_statuses:
        raise RefusalError(
            "invalid_state",
            f"The article's status is {article.status}; expected {' or '.join(allowed_statuses)}.",
            status=HTTPStatus.CONFLICT,
        )
    return article


def check_editorial(article: Article) -> None:
    if not article.editorial:
        raise RefusalError("not_editorial", "The next import would undo an edit of a feed's item.")


def index_and_announce_articles(*articles: Article) -> None:
    for article in articles:
        article.search_vector = build_search_vector(article)
    announce_articles(articles)


def preview_article(content: ArticleContent) -> Article:
    """Return an unsaved draft with the text as readers would get it."""
    return Article(
        status=ArticleStatus.DRAFT,
        editorial=True,
        source=get_settings(NewsSettings).news_editorial_source,
        **validate_content(content),
    )


@atomic()
def create_article(content: ArticleContent, article_id: uuid.UUID | None = None) -> Article:
    """Save a draft under `article_id`, by default a new one."""
    article = preview_article(content)
    article.id = article_id or uuid.uuid4()
    db.session.add(article)
    return article


@atomic()
def update_article(article_id: uuid.UUID, content: ArticleContent) -> Article:
    """Change the content and keep the status. Open apps get the correction of a published one."""
    values = validate_content(content)
    article = lock_article(article_id, list(ArticleStatus))
    check_editorial(article)
    for name, value in values.items():
        setattr(article, name, value)
    index_and_announce_articles(article)
    return article


@atomic()
def publish_article(article_id: uuid.UUID) -> Article:
    """Publish an article now, or restore a feed's retracted item at its original time."""
    article = lock_article(article_id, UNPUBLISHED_STATUSES)
    if article.status != ArticleStatus.RETRACTED:
        article.breaking_at = get_utc_now()
    article.status = ArticleStatus.PUBLISHED
    if article.editorial:
        article.published_at = get_utc_now()
    index_and_announce_articles(article)
    return article


@atomic()
def schedule_article(article_id: uuid.UUID, publish_at: datetime) -> Article:
    if publish_at <= get_utc_now():
        raise RefusalError("time_in_past", f"The time {publish_at:%Y-%m-%d %H:%M %Z} has passed.")
    article = lock_article(article_id, UNPUBLISHED_STATUSES)
    check_editorial(article)
    article.status, article.published_at = ArticleStatus.SCHEDULED, publish_at
    return article


@atomic()
def retract_article(article_id: uuid.UUID) -> Article:
    """Remove a published article from the apps, or return a scheduled one to the drafts."""
    article = lock_article(article_id, [ArticleStatus.PUBLISHED, ArticleStatus.SCHEDULED])
    if article.status == ArticleStatus.SCHEDULED:
        article.status, article.published_at = ArticleStatus.DRAFT, None
    else:
        article.status = ArticleStatus.RETRACTED
        announce_retraction(article)
    return article


@atomic()
def delete_draft(article_id: uuid.UUID) -> None:
    db.session.delete(lock_article(article_id, [ArticleStatus.DRAFT]))


@atomic()
def publish_due_articles() -> None:
    statement = (
        sa.select(Article)
        .where(Article.status == ArticleStatus.SCHEDULED, Article.published_at <= get_utc_now())
        .order_by(Article.published_at)
        .limit(MAX_EVENTS_PER_COMMIT)
        .with_for_update(skip_locked=True)
    )
    articles = db.session.scalars(statement, execution_options={"populate_existing": True}).all()
    for article in articles:
        article.status, article.breaking_at = ArticleStatus.PUBLISHED, get_utc_now()
    index_and_announce_articles(*articles)
