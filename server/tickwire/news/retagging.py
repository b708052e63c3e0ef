"""Tags and indexes the stored articles again, for a migration or for `news retag`."""

from collections.abc import Sequence
from typing import Any

import sqlalchemy as sa

from tickwire.core.context import get_settings
from tickwire.market.models import Instrument
from tickwire.news.models import Article, ArticleKind, Category
from tickwire.news.search import build_search_vector
from tickwire.news.settings import NewsSettings, NewsSource
from tickwire.news.tagging import Tags, list_symbol_currencies, tag_article

BATCH_SIZE = 500
# The columns are named, because a migration runs before the columns of later ones exist.
INPUT_COLUMNS = (
    *(Article.id, Article.editorial, Article.source, Article.language, Article.kind),
    *(Article.category, Article.headline, Article.summary, Article.body, Article.symbols),
)


def choose_category(article: Article, tags: Tags, news_source: NewsSource | None) -> Category:
    """Keep a category that may come from the item's own tags, which are not stored."""
    if article.kind == ArticleKind.COMPANY:
        return article.category
    if tags.category is None and article.symbols and not tags.symbols:
        # The term that gave both the symbols and the category is now an exclusion.
        return news_source.category if news_source else Category.GENERAL
    return tags.category or article.category


def build_tag_values(article: Article, catalogue: Sequence[str]) -> dict[str, Any]:
    """Return the new column values. An editor's instruments and category are kept."""
    if article.editorial:
        article.currencies = list_symbol_currencies(article.symbols)
    else:
        news_source = get_settings(NewsSettings).find_news_source(article.source)
        language = (news_source.language if news_source else None) or article.language
        tags = tag_article(
            article.headline,
            article.summary,
            article.body,
            catalogue=catalogue,
            language=language,
            source=article.source,
        )
        article.category = choose_category(article, tags, news_source)
        article.symbols, article.currencies = tags.symbols, tags.currencies
    return {
        "article_id": article.id,
        "category": article.category,
        "symbols": article.symbols,
        "currencies": article.currencies,
        "search_vector": build_search_vector(article),
    }


def retag_articles(connection: sa.Connection) -> int:
    """Update every article in the transaction of `connection`, and return their number."""
    catalogue = connection.scalars(sa.select(Instrument.symbol).where(Instrument.active)).all()
    update = sa.update(Article).where(Article.id == sa.bindparam("article_id"))
    first_batch = sa.select(*INPUT_COLUMNS).order_by(Article.id).limit(BATCH_SIZE).with_for_update()
    batch, article_count = first_batch, 0
    while rows := connection.execute(batch).mappings().all():
        connection.execute(update, [build_tag_values(Article(**row), catalogue) for row in rows])
        article_count += len(rows)
        batch = first_batch.where(Article.id > rows[-1]["id"])
    return article_count
