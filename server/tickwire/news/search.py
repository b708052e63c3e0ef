"""The search vector of an article, and the SQL conditions of a filter."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import TSQUERY

from tickwire.core.text_search import tokenize_document, tokenize_query
from tickwire.news.models import Article, ArticleStatus

MAX_DOCUMENT_TOKENS = 5000
MAX_QUERY_TOKENS = 16
IS_PUBLISHED = Article.status == ArticleStatus.PUBLISHED

Condition = sa.ColumnElement[bool]


@dataclass(frozen=True)
class ArticleFilter:
    """All fields must match, each by any of its values; the two `feed_` fields count as one."""

    query: str = ""
    categories: Sequence[str] = ()
    kinds: Sequence[str] = ()
    symbols: Sequence[str] = ()
    sources: Sequence[str] = ()
    feed_categories: Sequence[str] = ()
    feed_symbols: Sequence[str] = ()
    start_time: datetime | None = None
    # Exclusive.
    end_time: datetime | None = None


def build_search_vector(article: Article) -> str:
    compact_symbols = [symbol.replace("/", "") for symbol in article.symbols]
    texts = [article.source, *article.symbols, *compact_symbols]
    texts += [article.headline, article.summary, article.body]
    tokens = tokenize_document(" ".join(texts))[:MAX_DOCUMENT_TOKENS]
    return " ".join(f"'{token}'" for token in tokens)


def build_text_condition(query: str) -> Condition:
    """Match every token of `query` as a prefix. A query without tokens matches nothing."""
    tokens = tokenize_query(query)[:MAX_QUERY_TOKENS]
    tsquery = sa.cast(" & ".join(f"'{token}':*" for token in tokens), TSQUERY)
    return Article.search_vector.bool_op("@@")(tsquery) if tokens else sa.false()


def build_instrument_condition(symbols: Sequence[str]) -> Condition:
    """Match the articles that name one of `symbols` or are about one of their currencies."""
    currencies = sorted({currency for symbol in symbols for currency in symbol.split("/")})
    return sa.or_(Article.symbols.overlap(list(symbols)), Article.currencies.overlap(currencies))


def build_conditions(article_filter: ArticleFilter) -> list[Condition]:
    conditions = [IS_PUBLISHED]
    if article_filter.query.strip():
        conditions.append(build_text_condition(article_filter.query))
    for column, values in [
        (Article.category, article_filter.categories),
        (Article.kind, article_filter.kinds),
        (Article.source, article_filter.sources),
    ]:
        if values:
            conditions.append(column.in_(values))
    if article_filter.symbols:
        conditions.append(Article.symbols.overlap(list(article_filter.symbols)))
    feed_conditions: list[Condition] = []
    if article_filter.feed_categories:
        feed_conditions.append(Article.category.in_(article_filter.feed_categories))
    if article_filter.feed_symbols:
        feed_conditions.append(build_instrument_condition(article_filter.feed_symbols))
    if feed_conditions:
        conditions.append(sa.or_(*feed_conditions))
    if article_filter.start_time:
        conditions.append(Article.published_at >= article_filter.start_time)
    if article_filter.end_time:
        conditions.append(Article.published_at < article_filter.end_time)
    return conditions
