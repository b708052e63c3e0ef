"""Stores the items of a feed. Polling and `news import` both use it."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import array

from tickwire.core.database import db, get_utc_now
from tickwire.market.instruments import list_instruments
from tickwire.news.events import announce_articles
from tickwire.news.identity import (
    build_identity_keys,
    hash_values,
    match_articles,
    remove_repeated_items,
)
from tickwire.news.models import Article, ArticleKind, ArticleStatus, Category
from tickwire.news.parsing import FeedItem, parse_feed
from tickwire.news.search import build_search_vector
from tickwire.news.settings import NewsSource
from tickwire.news.tagging import find_category, find_symbols


class ImportCounts(NamedTuple):
    created: int
    updated: int
    unchanged: int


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


def choose_category(item: FeedItem, source: NewsSource) -> Category:
    if source.kind == ArticleKind.COMPANY:
        return Category.BROKER
    return find_category(item.headline, item.tags) or source.category


def choose_time(article: Article, item: FeedItem) -> datetime:
    """An undated or future item gets the time at which it was first seen."""
    now = get_utc_now()
    if item.published_at and item.published_at <= now:
        return item.published_at
    return article.published_at or now


def apply_item(
    article: Article, item: FeedItem, source: NewsSource, catalogue: Sequence[str]
) -> bool:
    """Copy `item` to `article`, and return whether anything that readers see has changed."""
    values = {
        "headline": item.headline,
        "summary": item.summary,
        "body": item.body,
        "url": item.url,
        "published_at": choose_time(article, item),
        "kind": source.kind,
        "category": choose_category(item, source),
        "symbols": find_symbols(f"{item.headline}\n{item.summary}\n{item.body}", catalogue),
    }
    if all(getattr(article, name) == value for name, value in values.items()):
        return False
    for name, value in values.items():
        setattr(article, name, value)
    article.search_vector = build_search_vector(article)
    return True


def import_feed(content: bytes, source: NewsSource) -> ImportCounts:
    """Import all items of `content` in one transaction. A retracted article stays retracted."""
    items = remove_repeated_items(parse_feed(content))
    keys_by_item = build_identity_keys(source.source, items)
    catalogue = [instrument.symbol for instrument in list_instruments()]
    lock_source(source.source)
    matches = match_articles(keys_by_item, lock_candidates(keys_by_item))
    changed_articles = []
    for index, item in enumerate(items):
        article = matches.get(index) or Article(
            source=source.source, status=ArticleStatus.PUBLISHED
        )
        article.identity_keys = keys_by_item[index]
        if apply_item(article, item, source, catalogue):
            changed_articles.append(article)
    db.session.add_all(changed_articles)
    db.session.flush()
    announce_articles(changed_articles)
    db.session.commit()
    created_count = len(items) - len(matches)
    return ImportCounts(
        created=created_count,
        updated=len(changed_articles) - created_count,
        unchanged=len(items) - len(changed_articles),
    )
