import re

import pytest

from tests.backoffice.support import ARTICLE_FIELDS, get_text, list_staff_actions, list_staff_notes
from tests.news.feeds import build_item, import_items, list_articles, list_headlines
from tests.support import capture_room_events


@pytest.fixture
def path(console):
    """The console's path of a draft."""
    return console.post("/articles/new", **ARTICLE_FIELDS).location.removeprefix("/backoffice")


@pytest.fixture
def story_path(guest):
    """The console's path of a feed's story."""
    import_items(build_item("Euro rises", guid="1"))
    return f"/articles/{list_articles(guest)[0]['id']}"


def test_preview_shows_markup_as_text_and_saves_nothing(console):
    response = console.post("/articles/new", preview="", **ARTICLE_FIELDS)

    assert ">First &lt;b&gt;level&lt;/b&gt;.</p>" in response.text
    assert "No articles yet" in get_text(console.get("/articles/"))


def test_draft_is_not_public(guest, path):
    assert list_headlines(guest) == []


def test_published_article_reaches_open_apps(console, path):
    with capture_room_events() as events:
        console.post(f"{path}/publish")

    assert [event.room for event in events] == ["news"]


def test_entries_state_each_change_of_status(console, path):
    console.post(f"{path}/schedule", publish_at="2099-01-20T07:30")
    console.post(f"{path}/retract")
    console.post(f"{path}/delete")

    assert list_staff_notes() == [
        "New draft",
        "Draft → Scheduled for 20 Jan 2099, 07:30 UTC",
        "Scheduled for 20 Jan 2099, 07:30 UTC → Draft",
        "Draft → Deleted",
    ]


def test_edit_of_a_published_article_reaches_readers(console, guest, path):
    console.post(f"{path}/publish")

    console.post(f"{path}/edit", **ARTICLE_FIELDS | {"headline": "Corrected"})

    assert list_headlines(guest) == ["Corrected"]


def test_editor_keeps_the_saved_instruments(console, path):
    assert 'value="GBP/USD" checked' in console.get(f"{path}/edit").text


def test_editor_leaves_a_derived_summary_empty(console, path):
    assert re.search(r'name="summary"[^>]* value=""', console.get(f"{path}/edit").text)


def test_retracted_article_leaves_the_app(console, guest, path):
    console.post(f"{path}/publish")

    console.post(f"{path}/retract")

    assert list_headlines(guest) == []


def test_scheduled_article_is_listed_with_its_time(console, path):
    console.post(f"{path}/schedule", publish_at="2099-01-20T07:30")

    assert "20 Jan 2099, 07:30 UTC" in get_text(console.get("/articles/", status="scheduled"))


def test_list_omits_the_articles_of_another_status(console, path):
    assert "No published articles" in get_text(console.get("/articles/", status="published"))


def test_time_in_the_past_is_refused_and_kept(console, path):
    response = console.post(f"{path}/schedule", publish_at="2020-01-20T07:30")

    assert "Choose a time in the future." in get_text(response)
    assert 'value="2020-01-20T07:30"' in response.text


def test_published_article_cannot_be_deleted(console, guest, path):
    console.post(f"{path}/publish")

    assert console.post(f"{path}/delete").status_code == 422
    assert list_headlines(guest) == ["Sterling outlook"]


def test_refused_form_keeps_the_body(console):
    symbols = ["EUR/USD", "GBP/USD", "USD/JPY", "USD/CHF", "AUD/USD", "USD/CAD", "NZD/USD"]

    response = console.post("/articles/new", **ARTICLE_FIELDS | {"symbols": symbols})

    assert "Choose at most 6 instruments." in get_text(response)
    assert "Second level.</textarea>" in response.text


@pytest.mark.parametrize(("query", "is_listed"), [("RISES euro", True), ("%", False)])
def test_feed_stories_are_searched_by_headline(console, story_path, query, is_listed):
    assert (story_path in console.get("/articles/feeds", q=query).text) is is_listed


def test_retracted_story_stays_retracted_after_later_polls(console, guest, story_path):
    assert "Retract" in get_text(console.get(story_path))
    console.post(f"{story_path}/retract")

    import_items(build_item("Euro rises", guid="1"))
    import_items(build_item("Euro rises further", guid="1"))

    assert (list_headlines(guest), list_staff_actions()) == ([], ["article_retracted"])


def test_restored_story_keeps_its_time(console, guest, story_path):
    expected_articles = list_articles(guest)
    console.post(f"{story_path}/retract")

    console.post(f"{story_path}/publish")

    assert list_articles(guest) == expected_articles


def test_story_has_no_editor(console, story_path):
    assert console.get(f"{story_path}/edit").status_code == 404
