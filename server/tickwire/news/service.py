"""Reads published articles, and reads and saves each user's feed preferences."""

import uuid
from collections.abc import Sequence

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased, defer

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError
from tickwire.market.instruments import get_instrument, list_instruments
from tickwire.news.base_prices import load_base_prices
from tickwire.news.models import Article, FeedPreferences
from tickwire.news.search import IS_PUBLISHED, ArticleFilter, Condition, build_conditions, is_rare
from tickwire.realtime.bus import publish_user_change


def fetch_newest_articles(
    conditions: Sequence[Condition], *, are_rare: bool, limit: int, cursor: str | None
) -> Page[Article]:
    article, statement = Article, sa.select(Article).where(*conditions)
    if are_rare:
        # Selects the matches on the GIN indexes. Otherwise PostgreSQL reads articles from the
        # newest on until the page is full, which may be all of them.
        article = aliased(Article, statement.cte().prefix_with("MATERIALIZED"))
        statement = sa.select(article)
    statement = statement.options(defer(article.body), defer(article.identity_keys))
    sort_columns = [article.published_at, article.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)


def list_articles(
    article_filter: ArticleFilter, *, limit: int, cursor: str | None
) -> Page[Article]:
    """Return a page of the matching articles, newest first."""
    conditions, are_rare = build_conditions(article_filter), is_rare(article_filter)
    page = fetch_newest_articles(conditions, are_rare=are_rare, limit=limit, cursor=cursor)
    load_base_prices(page.items)
    return page


def get_published_article(article_id: uuid.UUID) -> Article:
    article = db.session.scalar(sa.select(Article).where(Article.id == article_id, IS_PUBLISHED))
    if article is None:
        raise NotFoundError("Article", article_id)
    load_base_prices([article])
    return article


def validate_symbols(symbols: Sequence[str]) -> list[str]:
    """Return `symbols` without repeats, or refuse the first one that is not in the catalogue."""
    catalogue = {instrument.symbol: instrument for instrument in list_instruments()}
    return [
        (catalogue.get(symbol) or get_instrument(symbol)).symbol
        for symbol in dict.fromkeys(symbols)
    ]


def get_feed_preferences(user_id: uuid.UUID) -> FeedPreferences:
    stored = db.session.get(FeedPreferences, user_id, populate_existing=True)
    return stored or FeedPreferences(user_id=user_id, categories=[], symbols=[])


@atomic()
def save_feed_preferences(
    user_id: uuid.UUID, *, categories: Sequence[str], symbols: Sequence[str]
) -> FeedPreferences:
    values = {"categories": list(dict.fromkeys(categories)), "symbols": validate_symbols(symbols)}
    lock_user(user_id)
    db.session.execute(
        insert(FeedPreferences)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[FeedPreferences.user_id], set_=values)
    )
    publish_user_change(user_id, "feed-preferences")
    return get_feed_preferences(user_id)
