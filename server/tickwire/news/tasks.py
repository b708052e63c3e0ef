from datetime import timedelta

from tickwire.core.context import get_settings
from tickwire.core.tasks import Task, enqueue_task
from tickwire.news import publishing
from tickwire.news.importer import import_feed
from tickwire.news.settings import NewsSettings, NewsSource
from tickwire.sources.models import SourceKind
from tickwire.sources.service import is_source_due, poll_source, record_row_errors

DISPATCH_SECONDS = 2


def import_reply(content: bytes, news_source: NewsSource) -> None:
    warnings = import_feed(content, news_source, is_poll=True).warnings
    record_row_errors(SourceKind.NEWS, news_source.source, warnings)


def poll_news_source(name: str) -> None:
    if news_source := get_settings(NewsSettings).find_news_source(name):
        poll_source(
            SourceKind.NEWS,
            name,
            str(news_source.url),
            min_interval=timedelta(seconds=news_source.interval_seconds),
            headers=news_source.headers,
            import_content=lambda content: import_reply(content, news_source),
        )


def enqueue_due_news_sources() -> None:
    """Enqueue one task for each due source, so that a slow one does not delay the others."""
    for news_source in get_settings(NewsSettings).news_feeds:
        name, interval_seconds = news_source.source, news_source.interval_seconds
        if is_source_due(SourceKind.NEWS, name, timedelta(seconds=interval_seconds)):
            enqueue_task("poll_news_source", name, expires=interval_seconds + DISPATCH_SECONDS)


TASKS = [
    Task(poll_news_source),
    Task(enqueue_due_news_sources, interval_seconds=DISPATCH_SECONDS),
    Task(publishing.publish_due_articles, interval_seconds=5),
]
