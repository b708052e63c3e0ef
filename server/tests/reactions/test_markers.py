from datetime import timedelta

import pytest

from tests.news.feeds import build_item, import_items
from tests.reactions.support import MINUTE, RELEASE_TIME, add_event
from tickwire.core.database import db
from tickwire.news.models import Article

DAY = timedelta(days=1)


def add_article(symbols=("EUR/USD",), status="published"):
    texts = dict.fromkeys(["source", "headline", "summary", "body"], "Text")
    values = {"kind": "news", "category": "forex", "published_at": RELEASE_TIME}
    db.session.add(Article(status=status, symbols=list(symbols), **texts, **values))
    db.session.commit()


def request_markers(client, frame="H1", symbol="EUR/USD", end_time=RELEASE_TIME + DAY):
    period = {"from": (RELEASE_TIME - DAY).isoformat(), "to": end_time.isoformat()}
    return client.get("/markers", query_string={"symbol": symbol, "frame": frame} | period)


def test_marker_counts_a_candle_and_names_its_most_volatile_event(guest):
    add_event(RELEASE_TIME - MINUTE, country="DE", currency="EUR", impact=2)
    add_event()
    add_article()

    assert request_markers(guest).json["items"] == [
        {
            "t": "2024-03-08T13:00:00Z",
            "eventCount": 2,
            "headlineCount": 1,
            "country": "US",
            "impact": 3,
        }
    ]


@pytest.mark.parametrize(
    "values", [{"currency": "JPY"}, {"impact": 1}, {"cancelled": True}, {"all_day": True}]
)
def test_irrelevant_event_has_no_marker(guest, values):
    add_event(**values)

    assert request_markers(guest).json["items"] == []


@pytest.mark.parametrize("values", [{"symbols": ["USD/JPY"]}, {"status": "retracted"}])
def test_irrelevant_article_has_no_marker(guest, values):
    add_article(**values)

    assert request_markers(guest).json["items"] == []


def test_daily_chart_marks_only_high_volatility_events(guest):
    add_event()
    add_event(impact=2)
    add_article()

    [marker] = request_markers(guest, "D1").json["items"]

    assert (marker["eventCount"], marker["headlineCount"]) == (1, 0)


def test_candle_that_starts_in_the_period_is_counted_whole(guest):
    add_event()

    assert len(request_markers(guest, end_time=RELEASE_TIME - MINUTE).json["items"]) == 1


def test_offshore_yuan_has_the_events_of_china(guest):
    add_event(country="CN", currency="CNY")

    assert request_markers(guest, symbol="USD/CNH").json["items"][0]["country"] == "CN"


def test_period_of_too_many_candles_is_refused(guest):
    assert request_markers(guest, "M1").json["reason"] == "invalid_input"


@pytest.mark.parametrize(("symbol", "expected_counts"), [("GBP/JPY", [1]), ("EUR/USD", [])])
def test_story_about_a_currency_marks_each_pair_with_it(guest, symbol, expected_counts):
    import_items(build_item("Sterling climbs", pubDate=RELEASE_TIME.isoformat()))

    markers = request_markers(guest, symbol=symbol).json["items"]

    assert [marker["headlineCount"] for marker in markers] == expected_counts
