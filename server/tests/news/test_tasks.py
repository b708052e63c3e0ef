import threading
from datetime import timedelta

import pytest
from pydantic import ValidationError
from werkzeug import Response

from tests.news.feeds import build_feed, build_item, import_items, list_articles, list_headlines
from tests.sources.feed_server import serve_replies
from tests.support import run_concurrently
from tickwire.core.context import get_settings
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.news import tasks
from tickwire.news.settings import NewsSettings, PolledNewsSource
from tickwire.settings import Settings
from tickwire.sources.models import SourceKind
from tickwire.sources.service import claim_source, list_source_statuses

FEED = build_feed(build_item("New"), build_item("Newer"))


@pytest.fixture
def configure_sources(app, monkeypatch):
    def configure(**urls_by_source):
        sources = [
            PolledNewsSource(source=source, url=url) for source, url in urls_by_source.items()
        ]
        monkeypatch.setattr(get_settings(Settings), "news_feeds", sources)

    return configure


def test_simulated_sources_give_every_kind(guest):
    for news_source in get_settings(Settings).news_feeds:
        tasks.poll_news_source(news_source.source)

    kinds = {article["kind"] for article in list_articles(guest, limit=200)}
    assert kinds == {"news", "analysis", "company"}


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (FEED[:-40], "truncated"),
        (b"<html><body>Access denied</body></html>", "not an RSS or Atom feed"),
        (FEED + b" " * MAX_BYTES, "larger than the limit"),
    ],
    ids=["truncated", "html", "oversized"],
)
def test_broken_reply_changes_nothing(guest, configure_sources, content, expected_cause):
    import_items(build_item("Stored"))

    with serve_replies(lambda request: Response(content)) as url:
        configure_sources(Wire=url)
        tasks.poll_news_source("Wire")

    assert expected_cause in list_source_statuses()[0].last_error
    assert list_headlines(guest) == ["Stored"]


def test_unreadable_date_is_shown_in_the_source_status(app, configure_sources):
    content = build_feed(build_item("New", pubDate="yesterday"))

    with serve_replies(lambda request: Response(content)) as url:
        configure_sources(Wire=url)
        tasks.poll_news_source("Wire")

    (warning,) = list_source_statuses()[0].row_errors
    assert "the date 'yesterday' of 'New' is unreadable" in warning


def test_stalled_source_does_not_delay_another(app, guest, configure_sources):
    stall_started, stall_ended = threading.Event(), threading.Event()

    def stall_reply(request):
        stall_started.set()
        stall_ended.wait()
        return Response(status=504)

    def poll_during_the_stall():
        stall_started.wait()
        tasks.poll_news_source("Healthy")
        stall_ended.set()

    with serve_replies(stall_reply) as stalled_url, serve_replies(lambda _: Response(FEED)) as url:
        configure_sources(Stalled=stalled_url, Healthy=url)
        run_concurrently(app, [lambda: tasks.poll_news_source("Stalled"), poll_during_the_stall])

    assert len(list_articles(guest)) == 2
    assert "HTTP status 504" in list_source_statuses()[1].last_error


def test_each_due_source_gets_its_own_task(monkeypatch, app):
    first_source, *other_sources = [
        news_source.source for news_source in get_settings(Settings).news_feeds
    ]
    claim_source(SourceKind.NEWS, first_source, timedelta(0))
    sources = []
    monkeypatch.setattr(tasks, "enqueue_task", lambda _, source, expires: sources.append(source))

    tasks.enqueue_due_news_sources()

    assert sources == other_sources


def test_repeated_source_name_is_refused():
    with pytest.raises(ValidationError, match="must be unique"):
        NewsSettings(news_feeds=[{"source": "Wire", "url": "https://wire.example"}] * 2)
