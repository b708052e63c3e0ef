"""Stores the items of a feed. Polling and `news import` both use it."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import array

from tickwire.core.database import atomic, db, get_utc_now
from tickwire.market.instruments import list_symbols
from tickwire.news.events import announce_articles
from tickwire.news.identity import (
    build_identity_keys,
    hash_values,
    match_articles,
    remove_repeated_items,
)
from tickwire.news.models import MAX_BREAKING_AGE, Article, ArticleKind, ArticleStatus, Category
from tickwire.news.parsing import FeedItem, parse_feed
from tickwire.news.search import build_search_vector
from tickwire.news.settings import NewsSource
from tickwire.news.tagging import tag_article

# A poll with more new items than this is a bulk import, such as a source's backlog.
MAX_BREAKING_COUNT = 20


class ImportResult(NamedTuple):
    created: int
    updated: int
    unchanged: int
    # One for each item whose date is unreadable.
    warnings: list[str]


def lock_source(source: str) -> None:
    """Serialize the imports of one source until the transaction ends."""
    lock_key = sa.cast(hash_values("news import", source), sa.BigInteger)
    db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(lock_key)))


def lock_candidates(keys_by_item: Sequence[list[int]]) -> Sequence[Article]:
    keys = [key for item_keys in keys_by_item for key in item_keys]
    # A join probes the index once for each key. With `&&` and one long array, the planner
    # expects most rows to match and scans the table.
    key = sa.func.unnest(sa.cast(keys, Article.identity_keys.type)).column_valued()
    statement = (
        sa.select(Article)
        .where(Article.identity_keys.contains(array([key])))
        .with_for_update(of=Article)
    )
    articles = db.session.scalars(statement, execution_options={"populate_existing": True})
    return articles.unique().all()


def choose_time(article: Article, item: FeedItem) -> datetime:
    """Return the item's time, or the time of its first import if it is undated or in the future."""
    now = get_utc_now()
    if item.published_at and item.published_at <= now:
        return item.published_at
    return article.published_at or now


def apply_item(
    article: Article, item: FeedItem, news_source: NewsSource, catalogue: Sequence[str]
) -> bool:
    """Copy `item` to `article`, and return whether anything that readers see has changed."""
    article.language = news_source.language or item.language
    tags = tag_article(
        item.headline,
        item.summary,
        item.body,
        catalogue=catalogue,
        language=article.language,
        source=news_source.source,
        source_tags=item.tags,
    )
    is_company_news = news_source.kind == ArticleKind.COMPANY
    values = {
        "headline": item.headline,
        "summary": item.summary,
        "body": item.body,
        "url": item.url,
        "published_at": choose_time(article, item),
        "kind": news_source.kind,
        "category": Category.BROKER if is_company_news else tags.category or news_source.category,
        "symbols": tags.symbols,
        "currencies": tags.currencies,
    }
    if all(getattr(article, name) == value for name, value in values.items()):
        return False
    for name, value in values.items():
        setattr(article, name, value)
    article.search_vector = build_search_vector(article)
    return True


def list_date_warnings(items: Sequence[FeedItem]) -> list[str]:
    return [
        f"the date {item.unreadable_date!r:.60} of {item.headline!r:.60} is unreadable; "
        "the time of its first import is used"
        for item in items
        if item.unreadable_date
    ]


def is_breaking(item: FeedItem, has_known_items: bool) -> bool:
    """Return whether a new item is recent. An undated one is if the feed was read before."""
    if item.published_at is None:
        return has_known_items
    return item.published_at > get_utc_now() - MAX_BREAKING_AGE


@atomic()
def import_feed(content: bytes, news_source: NewsSource, *, is_poll: bool = False) -> ImportResult:
    """Import all items of `content`. A retracted article stays retracted.

    Only a poll's new and recent items fire news alerts.
    """
    items = remove_repeated_items(parse_feed(content, news_source.time_zone))
    keys_by_item = build_identity_keys(news_source.source, items)
    catalogue = list_symbols()
    lock_source(news_source.source)
    matches = match_articles(keys_by_item, lock_candidates(keys_by_item))
    created_count = len(items) - len(matches)
    is_live = is_poll and created_count <= MAX_BREAKING_COUNT
    changed_articles = []
    for index, item in enumerate(items):
        article = matches.get(index) or Article(
            source=news_source.source, status=ArticleStatus.PUBLISHED
        )
        if is_live and index not in matches and is_breaking(item, bool(matches)):
            article.breaking_at = get_utc_now()
        article.identity_keys = keys_by_item[index]
        if apply_item(article, item, news_source, catalogue):
            changed_articles.append(article)
    db.session.add_all(changed_articles)
    db.session.flush()
    announce_articles(changed_articles)
    return ImportResult(
        created=created_count,
        updated=len(changed_articles) - created_count,
        unchanged=len(items) - len(changed_articles),
        warnings=list_date_warnings(items),
    )
