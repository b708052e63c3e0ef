"""The events of the `news` room."""

from collections.abc import Iterable

from tickwire.news.models import Article, ArticleStatus
from tickwire.news.schemas import NewsItemSchema
from tickwire.realtime.bus import NEWS_ROOM, RoomEvent, publish_after_commit

# The first import of a large archive must not flood the open apps.
MAX_EVENTS_PER_COMMIT = 50


def announce_articles(articles: Iterable[Article]) -> None:
    """After the commit, send the new or changed `articles` that are public, oldest first."""
    published = [article for article in articles if article.status == ArticleStatus.PUBLISHED]
    published.sort(key=lambda article: (article.published_at, article.id))
    payloads = NewsItemSchema(many=True).dump(published[-MAX_EVENTS_PER_COMMIT:])
    if payloads:
        publish_after_commit([RoomEvent(NEWS_ROOM, "news", payload) for payload in payloads])


def announce_retraction(article: Article) -> None:
    publish_after_commit([RoomEvent(NEWS_ROOM, "newsRetracted", {"id": article.id})])
