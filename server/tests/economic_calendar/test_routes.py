import uuid

import pytest
from marshmallow import Schema

from tests.economic_calendar.support import build_item, import_event, import_items
from tickwire.economic_calendar.corrections import correct_event
from tickwire.economic_calendar.details import load_details
from tickwire.economic_calendar.schemas import EventSchema


@pytest.fixture
def events(app):
    return import_items(
        build_item(4, title="German Factory Orders", country="EUR", impact="Medium"),
        build_item(5, title="Crude Oil Inventories", impact="Low"),
        build_item(6, title="Non-Farm Payrolls"),
        build_item(title="CPI y/y", country="GBP", date="2030-03-07T23:30:00Z"),
    ).created


def list_titles(guest, query=""):
    return [item["title"] for item in guest.get(f"/events?{query}").json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_indexes"),
    [
        ("", [0, 1, 2, 3]),
        ("impact=3&country=US", [2]),
        ("country=de&country=GB", [0, 3]),
        ("impact=1,2", [0, 1]),
        ("currency=EUR", [0]),
        ("category=energy,inflation", [1, 3]),
        ("q=PAYROLL non", [2]),
        ("q=inventóries", [1]),
        ("q=nonfarm", [2]),
        ("q=NFP", [2]),
        ("q=cpi YoY", [3]),
        ("q=%25", []),
        ("q=%20", [0, 1, 2, 3]),
        ("q='cpi:*|!\\", [3]),
        ("from=2030-03-05T13:30:00Z&to=2030-03-06T13:30:00Z", [1]),
    ],
)
def test_filters_events(guest, events, query, expected_indexes):
    assert list_titles(guest, query) == [events[index].title for index in expected_indexes]


def test_friday_in_tokyo_finds_an_event_on_thursday_night_in_utc(guest, events):
    query = "from=2030-03-08T00:00:00%2B09:00&to=2030-03-09T00:00:00%2B09:00"

    assert list_titles(guest, query) == ["CPI y/y"]


def test_search_for_month_on_month_finds_only_that_term(guest):
    import_items(
        *[build_item(title=title) for title in ["CPI m/m", "GDP (MoM)", "Manufacturing PMI"]]
    )

    assert sorted(list_titles(guest, "q=m/m")) == ["CPI m/m", "GDP (MoM)"]


def test_cursor_continues_the_list(guest, events):
    cursor = guest.get("/events?limit=3").json["nextCursor"]

    assert list_titles(guest, f"cursor={cursor}") == ["CPI y/y"]


@pytest.mark.parametrize(
    "query",
    [
        "impact=4",
        "country=USA",
        "category=weather",
        "q=%00",
        "from=2030-03-05",
        "from=2030-03-05T00:00:00Z&to=2030-03-04T00:00:00Z",
    ],
)
def test_refuses_invalid_filter(guest, query):
    assert guest.get(f"/events?{query}").status_code == 422


def test_event_carries_currency_and_surprise(guest):
    event = import_event(actual="256K", forecast="170K", previous="212K")

    assert guest.get(f"/events/{event.id}").json == {
        "id": str(event.id),
        "time": "2030-03-06T13:30:00Z",
        "allDay": False,
        "country": "US",
        "currency": "USD",
        "title": "Payrolls",
        "category": "employment",
        "impact": 3,
        "actual": "256K",
        "forecast": "170K",
        "previous": "212K",
        "surprise": {"comparison": "above", "outcome": "better"},
        "cancelled": False,
        "release": {
            "key": "USD:1899034200",
            "index": 0,
            "size": 1,
            "impact": 3,
            "verdict": "better",
        },
        "revisedFrom": None,
    }


def test_cancelled_event_is_unlisted_but_readable(guest):
    event = correct_event(import_event().id, cancelled=True)

    assert list_titles(guest) == []
    assert guest.get(f"/events/{event.id}").json["cancelled"]


def test_unknown_event_is_not_found(guest):
    assert guest.get(f"/events/{uuid.uuid4()}").status_code == 404


def test_lists_each_country_once(guest, events):
    items = guest.get("/events/countries").json["items"]

    assert [item["code"] for item in items] == ["DE", "GB", "US"]


def test_event_dump_equals_that_of_the_declared_fields(app):
    result = import_items(
        build_item(1, actual="150K"),
        build_item(8, actual="210K", forecast="180K", previous="160K"),
        build_item(8, title="CPI", actual="2.1%", forecast="2.1%"),
        build_item(title="Summit", country="All", date="2030-03-09"),
    )
    details, schema = load_details(result.created), EventSchema(many=True)

    assert schema.dump(details) == Schema.dump(schema, details)
