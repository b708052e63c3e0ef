"""Sends the events of the `news` room."""

from collections.abc import Iterable

from tickwire.news.base_prices import load_base_prices
from tickwire.news.models import Article, ArticleStatus
from tickwire.news.schemas import NewsItemSchema
from tickwire.realtime.bus import NEWS_ROOM, RoomEvent, publish_after_commit

MAX_EVENTS_PER_COMMIT = 100


def announce_articles(articles: Iterable[Article]) -> None:
    """After the commit, send the new or changed `articles` that are published, oldest first.

    Beyond the newest MAX_EVENTS_PER_COMMIT, `newsTruncated` tells the apps to fetch the rest.
    """
    published = [article for article in articles if article.status == ArticleStatus.PUBLISHED]
    published.sort(key=lambda article: (article.published_at, article.id))
    newest = published[-MAX_EVENTS_PER_COMMIT:]
    load_base_prices(newest)
    payloads = NewsItemSchema(many=True).dump(newest)
    events = [RoomEvent(NEWS_ROOM, "news", payload) for payload in payloads]
    if len(published) > MAX_EVENTS_PER_COMMIT:
        events.append(RoomEvent(NEWS_ROOM, "newsTruncated", {}))
    if events:
        publish_after_commit(events)


def announce_retraction(article: Article) -> None:
    publish_after_commit([RoomEvent(NEWS_ROOM, "newsRetracted", {"id": article.id})])
