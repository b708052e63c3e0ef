import uuid
from datetime import datetime

import pytest

from tests.news.feeds import build_feed, build_item, import_items, list_articles, list_headlines
from tests.support import capture_room_events, run_concurrently
from tickwire.core.database import get_utc_now
from tickwire.news.events import MAX_EVENTS_PER_COMMIT
from tickwire.news.importer import import_feed
from tickwire.news.publishing import retract_article
from tickwire.news.settings import NewsSource

LATER_DATE = "Mon, 02 Mar 2026 09:30:00 GMT"
ORIGINAL = {"title": "Euro rises", "guid": "1", "link": "https://wire.example/1"}


def test_item_is_stored_with_its_tags(guest):
    import_items(build_item(**ORIGINAL, description="<p>One</p><p>Two</p>"), kind="analysis")
    (summary,) = list_articles(guest)

    assert guest.get(f"/news/{summary['id']}").json == {
        "id": summary["id"],
        "headline": "Euro rises",
        "summary": "One Two",
        "body": "One\n\nTwo",
        "category": "forex",
        "kind": "analysis",
        "symbols": ["EUR/USD"],
        "currencies": ["EUR"],
        "publishedAt": "2026-03-02T09:00:00Z",
        "basePrices": {},
        "source": "Wire",
        "authorRole": None,
        "url": "https://wire.example/1",
    }


def test_default_category_applies_without_a_keyword(guest):
    import_items(build_item("Annual report"), category="central_banks")

    assert list_articles(guest)[0]["category"] == "central_banks"


@pytest.mark.parametrize(
    ("original", "changes"),
    [
        (ORIGINAL, {"guid": "regenerated"}),
        (ORIGINAL, {"guid": "regenerated", "link": "https://wire.example/1?session=2"}),
        (ORIGINAL, {"title": "Euro falls", "link": "https://wire.example/euro-falls"}),
        (ORIGINAL, {"title": "Euro falls", "pubDate": LATER_DATE}),
        (ORIGINAL | {"guid": ""}, {"title": "Euro falls", "pubDate": LATER_DATE}),
        ({"title": "Euro rises"}, {"description": "Corrected"}),
        ({"title": "Euro rises", "pubDate": ""}, {}),
    ],
)
def test_corrected_item_keeps_its_id(guest, original, changes):
    import_items(build_item(**original))
    (before,) = list_articles(guest)

    import_items(build_item(**original | changes))

    (after,) = list_articles(guest)
    assert (after["id"], after["headline"]) == (before["id"], (original | changes)["title"])


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Yen falls", "link": "https://wire.example/2", "pubDate": LATER_DATE},
        {"title": "Yen falls", "guid": "2", "pubDate": LATER_DATE},
        {"guid": "2", "link": "https://wire.example/2", "pubDate": LATER_DATE},
    ],
    ids=["reused-guid", "reused-link", "recurring-headline"],
)
def test_item_that_shares_one_attribute_is_new(app, changes):
    import_items(build_item(**ORIGINAL))

    assert import_items(build_item(**ORIGINAL | changes)).created == 1


def test_items_that_all_link_to_one_page_remain_distinct(guest):
    items = [build_item(title, link="https://wire.example/") for title in "ABC"]
    import_items(*items[:2])
    import_items(*items[1:])

    assert sorted(list_headlines(guest)) == ["A", "B", "C"]


def test_item_listed_twice_is_stored_once(app):
    assert import_items(build_item(**ORIGINAL), build_item(**ORIGINAL)) == (1, 0, 0, [])


def test_concurrent_imports_create_no_duplicates(app, guest):
    run_concurrently(app, [lambda: import_items(build_item(**ORIGINAL))] * 4)

    assert list_headlines(guest) == ["Euro rises"]


def test_correction_updates_the_search_index(guest):
    import_items(build_item(**ORIGINAL))
    import_items(build_item(**ORIGINAL | {"title": "Euro falls"}))

    assert list_headlines(guest, q="falls") == ["Euro falls"]
    assert list_headlines(guest, q="rises") == []


def test_future_item_gets_the_time_of_its_first_import(guest):
    item = build_item("Euro rises", pubDate="Mon, 02 Mar 2099 09:00:00 GMT")
    import_items(item)

    assert import_items(item).unchanged == 1
    assert datetime.fromisoformat(list_articles(guest)[0]["publishedAt"]) <= get_utc_now()


def test_only_new_and_changed_items_reach_the_news_room(app):
    import_items(build_item("Unchanged"), build_item(**ORIGINAL))

    with capture_room_events() as events:
        import_items(
            build_item("New", pubDate=LATER_DATE),
            build_item("Unchanged"),
            build_item(**ORIGINAL | {"title": "Corrected"}),
        )

    assert [(event.room, event.name, event.payload["headline"]) for event in events] == [
        ("news", "news", "Corrected"),
        ("news", "news", "New"),
    ]


def capture_import_event_names(item_count):
    with capture_room_events() as events:
        import_items(*(build_item(f"Story {index}") for index in range(item_count)))
    return [event.name for event in events]


def test_import_of_60_items_sends_each(app):
    assert capture_import_event_names(60) == ["news"] * 60


def test_import_over_the_event_limit_ends_with_a_truncation_event(app):
    event_names = capture_import_event_names(MAX_EVENTS_PER_COMMIT + 1)

    assert event_names == ["news"] * MAX_EVENTS_PER_COMMIT + ["newsTruncated"]


@pytest.mark.parametrize(
    ("stated_language", "configured_language", "expected_symbols"),
    [("fr-FR", None, []), ("en-US", None, ["USD/TRY"]), ("en-US", "fr", []), ("de", None, [])],
)
def test_language_is_the_configured_then_the_stated_then_the_detected_one(
    guest, stated_language, configured_language, expected_symbols
):
    content = build_feed(
        f"<language>{stated_language}</language>", build_item("Le ministre lira les prix record")
    )

    import_feed(content, NewsSource(source="Wire", language=configured_language))

    assert list_articles(guest)[0]["symbols"] == expected_symbols


def test_import_does_not_restore_a_retracted_item(guest):
    import_items(build_item(**ORIGINAL))
    retract_article(uuid.UUID(list_articles(guest)[0]["id"]))

    with capture_room_events() as events:
        import_items(build_item(**ORIGINAL, description="Corrected"))

    assert (list_articles(guest), events) == ([], [])
