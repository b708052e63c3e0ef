"""One GIN index answers the text search and every filter.

A GIN index has no order, so a plain query reads all of its matches to find the newest ones.
Each term is therefore indexed twice: under its article's week and under ALL_WEEKS. A search reads
growing windows of weeks until its page is full, and uses ALL_WEEKS only for terms that are rare.
"""

import hashlib
import uuid
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import TSQUERY

from tickwire.core.api.schemas import MIN_TIME
from tickwire.core.database import db
from tickwire.core.text_search import tokenize_document, tokenize_query
from tickwire.news.models import Article

ALL_WEEKS = "*"
WEEK = timedelta(weeks=1)
WINDOW_WEEK_COUNTS = (1, 4, 20)
MAX_DOCUMENT_TOKENS = 5000
MAX_QUERY_TOKENS = 16
# About this many index entries cost as much to read as one row.
INDEX_ENTRIES_PER_ROW_READ = 30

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
    texts = [article.source, *article.symbols, *compact_symbols]
    texts += [article.headline, article.summary, article.body]
    terms = [
        *tokenize_document(" ".join(texts))[:MAX_DOCUMENT_TOKENS],
        *build_field_terms("category", [article.category]),
        *build_field_terms("kind", [article.kind]),
        *build_field_terms("symbol", article.symbols),
        *build_field_terms("source", [article.source]),
    ]
    scopes = [ALL_WEEKS, get_week_number(article.published_at)]
    return " ".join(f"'{scope}/{term}'" for scope in scopes for term in terms)


def build_clauses(article_filter: ArticleFilter) -> list[str]:
    """Return the tsquery clauses that must all match, each with a `{scope}` placeholder."""
    tokens = tokenize_query(article_filter.query)[:MAX_QUERY_TOKENS]
    term_groups = [
        build_field_terms("category", article_filter.categories),
        build_field_terms("kind", article_filter.kinds),
        build_field_terms("symbol", article_filter.symbols),
        build_field_terms("source", article_filter.sources),
        build_field_terms("category", article_filter.feed_categories)
        + build_field_terms("symbol", article_filter.feed_symbols),
    ]
    return [f"'{{scope}}/{token}':*" for token in tokens] + [
        " | ".join(f"'{{scope}}/{term}'" for term in terms) for terms in term_groups if terms
    ]


def build_tsquery(clauses: Sequence[str], scopes: Iterable[int | str]) -> sa.Cast[Any]:
    template = " & ".join(f"({clause})" for clause in clauses)
    return sa.cast(" | ".join(template.format(scope=scope) for scope in scopes), TSQUERY)


def build_index_condition(clauses: Sequence[str], scopes: Iterable[int | str]) -> Condition:
    return Article.search_vector.bool_op("@@")(build_tsquery(clauses, scopes))


def build_all_weeks_condition(clauses: Sequence[str], sample_week: int) -> Condition:
    """Look up the rarest clauses in the index, and check the common ones on the rows found.

    A prefix look-up reads every entry of the prefix, however rare the other clauses are.
    """
    if len(clauses) == 1:
        return build_index_condition(clauses, [ALL_WEEKS])
    count_queries = [
        sa.select(sa.func.count()).where(build_index_condition([clause], [sample_week]))
        for clause in clauses
    ]
    counts = db.session.execute(sa.select(*(q.scalar_subquery() for q in count_queries))).one()
    max_count = (min(counts) + 1) * INDEX_ENTRIES_PER_ROW_READ
    rare_clauses = [
        clause for clause, count in zip(clauses, counts, strict=True) if count <= max_count
    ]
    return sa.and_(
        build_index_condition(rare_clauses, [ALL_WEEKS]),
        # The function behind the @@ operator; called by name, it cannot use the index.
        sa.func.ts_match_vq(Article.search_vector, build_tsquery(clauses, [ALL_WEEKS])),
    )


def fetch_newest_ids(
    search_condition: Condition, conditions: Sequence[Condition], count: int
) -> Sequence[uuid.UUID]:
    # `conditions` stay out of the materialized WHERE, or the planner would read the time index.
    matches = (
        sa.select(Article.id, Article.published_at, sa.and_(*conditions).label("is_eligible"))
        .where(search_condition)
        .cte("matches")
        .prefix_with("MATERIALIZED")
    )
    statement = (
        sa.select(matches.c.id)
        .where(matches.c.is_eligible)
        .order_by(matches.c.published_at.desc(), matches.c.id.desc())
        .limit(count)
    )
    return db.session.scalars(statement).all()


def find_article_ids(
    clauses: Sequence[str], conditions: Sequence[Condition], count: int
) -> Sequence[uuid.UUID]:
    """Return the newest `count` articles that match `clauses` and `conditions`."""
    time_range = sa.select(sa.func.min(Article.published_at), sa.func.max(Article.published_at))
    oldest_time, newest_time = db.session.execute(time_range.where(*conditions)).one()
    if oldest_time is None or newest_time is None:
        return []
    week = get_week_number(newest_time)
    ids: list[uuid.UUID] = []
    for week_count in WINDOW_WEEK_COUNTS:
        in_window = build_index_condition(clauses, range(week, week - week_count, -1))
        ids += fetch_newest_ids(in_window, conditions, count - len(ids))
        week -= week_count
        if len(ids) == count or week < get_week_number(oldest_time):
            return ids
    return fetch_newest_ids(build_all_weeks_condition(clauses, week), conditions, count)
