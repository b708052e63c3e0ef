import uuid
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from tests.news.feeds import build_item, import_items, list_articles, list_headlines
from tests.support import capture_room_events, run_concurrently
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.news import publishing
from tickwire.news.models import Article, ArticleKind, Category

CONTENT = publishing.ArticleContent(
    kind=ArticleKind.ANALYSIS,
    category=Category.FOREX,
    headline=" Sterling outlook ",
    body="First <b>level</b>.\r\n\r\n\r\nSecond level.",
    author_role="Senior analyst",
    symbols=["GBP/USD"],
)


@pytest.fixture
def article_id(app):
    return publishing.create_article(CONTENT).id


def schedule_in_one_hour(article_id):
    return publishing.schedule_article(article_id, get_utc_now() + timedelta(hours=1)).published_at


def test_preview_has_paragraphs_and_saves_nothing(app):
    preview = publishing.preview_article(CONTENT)

    assert preview.paragraphs == ["First <b>level</b>.", "Second level."]
    assert preview not in db.session


def test_article_is_in_the_feed_of_each_pair_with_its_currency(guest, article_id):
    publishing.publish_article(article_id)

    assert list_headlines(guest, feedSymbol="GBP/JPY") == ["Sterling outlook"]


def test_draft_is_not_public(guest, article_id):
    assert list_articles(guest) == []
    assert guest.get(f"/news/{article_id}").status_code == 404


def test_published_article_reaches_open_apps(guest, article_id):
    with capture_room_events() as events:
        publishing.publish_article(article_id)

    article = guest.get(f"/news/{article_id}").json
    assert events == [("news", "news", article)]
    assert (article["authorRole"], article["symbols"]) == ("Senior analyst", ["GBP/USD"])


def test_correction_is_sent_and_searchable(guest, article_id):
    publishing.publish_article(article_id)

    with capture_room_events() as events:
        publishing.update_article(article_id, replace(CONTENT, headline="Cable outlook"))

    assert [event.payload["headline"] for event in events] == ["Cable outlook"]
    assert list_headlines(guest, q="cable") == ["Cable outlook"]


def test_edit_of_a_draft_is_not_sent(article_id):
    with capture_room_events() as events:
        publishing.update_article(article_id, replace(CONTENT, headline="Embargoed"))

    assert events == []


def test_scheduled_article_is_hidden_until_due(guest, article_id):
    schedule_in_one_hour(article_id)

    publishing.publish_due_articles()

    assert list_articles(guest) == []


def test_due_article_is_published_once_by_concurrent_sweeps(app, guest, article_id):
    with time_machine.travel(schedule_in_one_hour(article_id)), capture_room_events() as events:
        run_concurrently(app, [publishing.publish_due_articles] * 4)

    assert len(events) == 1
    assert list_headlines(guest, q="sterling") == ["Sterling outlook"]


def test_schedule_in_the_past_is_refused(article_id):
    with pytest.raises(RefusalError, match="has passed"):
        publishing.schedule_article(article_id, get_utc_now())


def test_retracted_article_leaves_open_apps(guest, article_id):
    publishing.publish_article(article_id)

    with capture_room_events() as events:
        publishing.retract_article(article_id)

    assert events == [("news", "newsRetracted", {"id": str(article_id)})]
    assert list_articles(guest, q="sterling") == []
    assert guest.get(f"/news/{article_id}").status_code == 404


def test_retracting_a_scheduled_article_makes_it_a_draft(article_id):
    schedule_in_one_hour(article_id)

    assert publishing.retract_article(article_id).status == "draft"


def test_draft_can_be_deleted(article_id):
    publishing.delete_draft(article_id)

    assert db.session.get(Article, article_id) is None


@pytest.mark.parametrize("action", [publishing.delete_draft, publishing.publish_article])
def test_published_article_refuses_draft_actions(article_id, action):
    publishing.publish_article(article_id)

    with pytest.raises(RefusalError, match="status is published"):
        action(article_id)


def test_item_of_a_feed_cannot_be_edited(guest):
    import_items(build_item("Imported"))

    with pytest.raises(RefusalError, match="would undo"):
        publishing.update_article(uuid.UUID(list_articles(guest)[0]["id"]), CONTENT)


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"headline": " \x00"}, "headline has length 0"),
        ({"body": "x" * 30_001}, "body has length 30001"),
        ({"author_role": ""}, "author_role has length 0"),
        ({"symbols": ["ABC/DEF"]}, "not in the catalogue"),
    ],
)
def test_invalid_content_is_refused(app, changes, expected_message):
    with pytest.raises(RefusalError, match=expected_message):
        publishing.create_article(replace(CONTENT, **changes))
