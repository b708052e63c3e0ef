from datetime import timedelta

from celery import shared_task

from tickwire.background import periodic_task
from tickwire.context import get_settings
from tickwire.news import publishing
from tickwire.news.importer import import_feed
from tickwire.sources.models import SourceKind
from tickwire.sources.service import is_source_due, poll_source

DISPATCH_SECONDS = 2


@shared_task
def poll_feed(source: str) -> None:
    if feed := get_settings().find_news_feed(source):
        poll_source(
            SourceKind.NEWS,
            feed.source,
            str(feed.url),
            min_interval=timedelta(seconds=feed.interval_seconds),
            import_content=lambda content: import_feed(content, feed),
        )


@periodic_task(seconds=DISPATCH_SECONDS)
def enqueue_due_feeds() -> None:
    """Each feed gets a task of its own, so that a slow one does not delay the others."""
    for feed in get_settings().news_feeds:
        if is_source_due(SourceKind.NEWS, feed.source, timedelta(seconds=feed.interval_seconds)):
            poll_feed.apply_async([feed.source], expires=feed.interval_seconds + DISPATCH_SECONDS)


@periodic_task(seconds=5)
def publish_due_articles() -> None:
    publishing.publish_due_articles()
