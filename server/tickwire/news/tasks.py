from datetime import timedelta

from tickwire.core.context import get_settings
from tickwire.core.tasks import Task, enqueue_task
from tickwire.news import publishing
from tickwire.news.importer import import_feed
from tickwire.news.settings import NewsSettings
from tickwire.sources.models import SourceKind
from tickwire.sources.service import is_source_due, poll_source

DISPATCH_SECONDS = 2


def poll_feed(source: str) -> None:
    if feed := get_settings(NewsSettings).find_news_feed(source):
        poll_source(
            SourceKind.NEWS,
            feed.source,
            str(feed.url),
            min_interval=timedelta(seconds=feed.interval_seconds),
            headers=feed.headers,
            import_content=lambda content: import_feed(content, feed),
        )


def enqueue_due_feeds() -> None:
    """Each feed gets a task of its own, so that a slow one does not delay the others."""
    for feed in get_settings(NewsSettings).news_feeds:
        if is_source_due(SourceKind.NEWS, feed.source, timedelta(seconds=feed.interval_seconds)):
            enqueue_task("poll_feed", feed.source, expires=feed.interval_seconds + DISPATCH_SECONDS)


TASKS = [
    Task(poll_feed),
    Task(enqueue_due_feeds, interval_seconds=DISPATCH_SECONDS),
    Task(publishing.publish_due_articles, interval_seconds=5),
]
