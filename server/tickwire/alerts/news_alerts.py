"""Matches each breaking article once against the news alerts, and pushes the held headlines."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

import sqlalchemy as sa
from flask_babel import lazy_gettext

from tickwire.alerts.keywords import list_headline_tokens
from tickwire.alerts.models import Alert, AlertType
from tickwire.alerts.reminders import USERS_PER_TRANSACTION
from tickwire.alerts.service import publish_alert_states
from tickwire.auth.service import lock_users
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.news.models import MAX_BREAKING_AGE, Article
from tickwire.news.search import IS_PUBLISHED
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

MIN_PUSH_INTERVAL = timedelta(minutes=5)
MAX_HEADLINES_PER_PUSH = 3

IS_ACTIVE_NEWS_ALERT = (Alert.type == AlertType.NEWS) & Alert.active


@atomic()
def match_breaking_articles() -> None:
    """Add each breaking article to the held ones of the alerts that were on at its arrival."""
    claim = (
        sa.select(Article)
        .where(Article.breaking_at.is_not(None))
        .order_by(Article.breaking_at)
        .with_for_update()
    )
    for article in db.session.scalars(claim, execution_options={"populate_existing": True}).all():
        db.session.execute(
            sa.update(Alert)
            .where(
                IS_ACTIVE_NEWS_ALERT,
                Alert.activated_at <= article.breaking_at,
                Alert.symbols.overlap(article.symbols)
                | Alert.keyword_tokens.contained_by(list_headline_tokens(article.headline)),
            )
            .values(held_article_ids=sa.func.array_append(Alert.held_article_ids, article.id))
            .execution_options(synchronize_session=False)
        )
        article.breaking_at = None


def create_news_message(alert: Alert, articles: Sequence[Article]) -> Message:
    """`articles` are newest first, and a tap opens the first."""
    symbols = [
        symbol for symbol in alert.symbols if any(symbol in article.symbols for article in articles)
    ]
    title = lazy_gettext(
        "News: %(subject)s", subject=", ".join(symbols) or alert.keyword or articles[0].source
    )
    body = "\n".join(article.headline for article in articles[:MAX_HEADLINES_PER_PUSH])
    return Message(alert.user_id, title, body, f"/article/{articles[0].id}")


def select_due_alerts() -> sa.Select[Alert]:
    return sa.select(Alert).where(
        IS_ACTIVE_NEWS_ALERT,
        Alert.held_article_ids.is_not(None),
        Alert.fired_at.is_(None) | (Alert.fired_at <= get_utc_now() - MIN_PUSH_INTERVAL),
    )


@atomic()
def push_held_articles(user_ids: Sequence[uuid.UUID]) -> None:
    """Skips an article that was retracted, has aged, or is in another push to the same user."""
    now = get_utc_now()
    statement = select_due_alerts().where(Alert.user_id.in_(lock_users(user_ids)))
    options = {"populate_existing": True}
    alerts = db.session.scalars(
        statement.with_for_update(skip_locked=True), execution_options=options
    ).all()
    all_articles = db.session.scalars(
        sa.select(Article)
        .where(
            Article.id.in_({held for alert in alerts for held in alert.held_article_ids or ()}),
            IS_PUBLISHED,
            Article.published_at > now - MAX_BREAKING_AGE - MIN_PUSH_INTERVAL,
        )
        .order_by(Article.published_at.desc()),
        execution_options=options,
    ).all()
    messages = []
    pushed_keys: set[tuple[uuid.UUID, uuid.UUID]] = set()
    for alert in alerts:
        keys = {(alert.user_id, held) for held in alert.held_article_ids or ()} - pushed_keys
        pushed_keys |= keys
        alert.held_article_ids = None
        if articles := [article for article in all_articles if (alert.user_id, article.id) in keys]:
            alert.fired_at = now
            messages.append(create_news_message(alert, articles))
    queue_messages(messages, [Channel.PUSH])
    publish_alert_states([alert.id for alert in alerts if alert.fired_at == now])


def send_news_alerts() -> None:
    match_breaking_articles()
    with atomic():
        statement = select_due_alerts().with_only_columns(Alert.user_id).distinct()
        user_ids = db.session.scalars(statement).all()
    for start in range(0, len(user_ids), USERS_PER_TRANSACTION):
        push_held_articles(user_ids[start : start + USERS_PER_TRANSACTION])
