"""One GIN index answers the text search and every filter.

A GIN index has no order, so a plain query reads all of its matches to find the newest ones.
Each term is therefore indexed twice: under its article's week and under ALL_WEEKS. A search reads
growing windows of weeks until its page is full, and uses ALL_WEEKS only for terms that are rare.
"""

import hashlib
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import TSQUERY

from tickwire.api.schemas import MIN_TIME
from tickwire.database import db
from tickwire.news.models import Article
from tickwire.news.tokens import tokenize_document, tokenize_query

ALL_WEEKS = "*"
WEEK = timedelta(weeks=1)
WINDOW_WEEK_COUNTS = (1, 4, 20)
MAX_DOCUMENT_TOKENS = 5000
MAX_QUERY_TOKENS = 16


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


def get_week_number(time: datetime) -> int:
    return (time - MIN_TIME) // WEEK


def build_field_terms(field_name: str, values: Sequence[str]) -> list[str]:
    """Hashing keeps arbitrary values out of the tsquery syntax; no token starts with "#"."""
    return [
        "#" + hashlib.blake2b(f"{field_name}={value}".encode(), digest_size=6).hexdigest()
        for value in values
    ]


def build_search_vector(article: Article) -> str:
    if article.published_at is None:
        return ""
    compact_symbols = [symbol.replace("/", "") for symbol in article.symbols]
    texts = [article.headline, *article.symbols, *compact_symbols, article.summary, article.body]
    terms = [
        *tokenize_document(" ".join(texts))[:MAX_DOCUMENT_TOKENS],
        *build_field_terms("category", [article.category]),
        *build_field_terms("kind", [article.kind]),
        *build_field_terms("symbol", article.symbols),
        *build_field_terms("source", [article.source]),
    ]
    scopes = [ALL_WEEKS, get_week_number(article.published_at)]
    return " ".join(f"'{scope}/{term}'" for scope in scopes for term in terms)


def build_query_template(article_filter: ArticleFilter) -> str:
    """Return a tsquery with a `{scope}` placeholder, or "" if the filter accepts everything."""
    tokens = tokenize_query(article_filter.query)[:MAX_QUERY_TOKENS]
    term_groups = [
        build_field_terms("category", article_filter.categories),
        build_field_terms("kind", article_filter.kinds),
        build_field_terms("symbol", article_filter.symbols),
        build_field_terms("source", article_filter.sources),
        build_field_terms("category", article_filter.feed_categories)
        + build_field_terms("symbol", article_filter.feed_symbols),
    ]
    clauses = [f"'{{scope}}/{token}':*" for token in tokens] + [
        " | ".join(f"'{{scope}}/{term}'" for term in terms) for terms in term_groups if terms
    ]
    return " & ".join(f"({clause})" for clause in clauses)


def fetch_newest_ids(
    query: str, conditions: Sequence[sa.ColumnElement[bool]], count: int
) -> Sequence[uuid.UUID]:
    # MATERIALIZED stops the planner from walking the time index in search of a rare term.
    matches = (
        sa.select(Article.id, Article.published_at)
        .where(Article.search_vector.bool_op("@@")(sa.cast(query, TSQUERY)), *conditions)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    ordering = [matches.c.published_at.desc(), matches.c.id.desc()]
    return db.session.scalars(sa.select(matches.c.id).order_by(*ordering).limit(count)).all()


def find_article_ids(
    query_template: str, conditions: Sequence[sa.ColumnElement[bool]], count: int
) -> Sequence[uuid.UUID]:
    """Return the newest `count` articles that match `query_template` and `conditions`."""
    newest_time = db.session.scalar(sa.select(sa.func.max(Article.published_at)).where(*conditions))
    if newest_time is None:
        return []
    week = get_week_number(newest_time)
    ids: list[uuid.UUID] = []
    for week_count in WINDOW_WEEK_COUNTS:
        weeks = range(week, week - week_count, -1)
        query = " | ".join(query_template.format(scope=scope) for scope in weeks)
        ids += fetch_newest_ids(query, conditions, count - len(ids))
        if len(ids) == count:
            return ids
        week -= week_count
    return fetch_newest_ids(query_template.format(scope=ALL_WEEKS), conditions, count)
