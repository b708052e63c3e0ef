"""Reads published articles, and reads and saves each user's feed preferences."""

import uuid
from collections.abc import Sequence

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import defer

from tickwire.auth.service import lock_user
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError
from tickwire.market.instruments import get_instrument, list_instruments
from tickwire.news.base_prices import load_base_prices
from tickwire.news.models import Article, FeedPreferences
from tickwire.news.search import IS_PUBLISHED, ArticleFilter, build_conditions
from tickwire.realtime.bus import publish_user_change

SORT_COLUMNS = [Article.published_at, Article.id]


def list_articles(
    article_filter: ArticleFilter, *, limit: int, cursor: str | None
) -> Page[Article]:
    """Return a page of the matching articles, newest first."""
    statement = (
        sa.select(Article)
        .options(defer(Article.body), defer(Article.identity_keys))
        .where(*build_conditions(article_filter))
    )
    page = fetch_page(statement, SORT_COLUMNS, limit=limit, cursor=cursor, descending=True)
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
