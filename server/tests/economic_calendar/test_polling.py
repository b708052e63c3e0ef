from datetime import timedelta

import orjson
import pytest
import requests
from werkzeug import Response

from tests.economic_calendar.support import (
    INPUT_DIRECTORY,
    NOW,
    build_item,
    import_event,
    import_items,
    list_stored_events,
)
from tests.sources.feed_server import serve_replies
from tickwire.core.context import get_settings
from tickwire.economic_calendar import tasks
from tickwire.economic_calendar.polling import (
    get_poll_interval,
    list_due_sources,
    poll_calendar_source,
)
from tickwire.economic_calendar.settings import CalendarSource
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.settings import Settings
from tickwire.sources.service import list_source_statuses

pytestmark = pytest.mark.usefixtures("clock")

WEEK_BOUNDS = [build_item(4, title="Monday PMI"), build_item(8, title="Friday GDP")]


def poll_response(create_response, **settings):
    with serve_replies(create_response) as url:
        source = CalendarSource(name="weekly", url=url, min_interval_seconds=7, **settings)
        poll_calendar_source(source)
    return source


def poll_content(content):
    return poll_response(lambda request: Response(content))


def poll_items(*items):
    return poll_content(orjson.dumps(items))


@pytest.mark.parametrize(
    ("seconds_ahead", "values", "expected_seconds"),
    [
        (20, {"forecast": "170K"}, 7),
        (-120, {"forecast": "170K"}, 7),
        (600, {"forecast": "170K"}, 900),
        (-3600, {"forecast": "170K"}, 900),
        (-5, {"forecast": "170K", "actual": "256K"}, 900),
        (20, {"title": "Governor Speaks"}, 900),
    ],
)
def test_polls_at_the_minimum_interval_only_while_a_figure_is_due(
    seconds_ahead, values, expected_seconds
):
    released_item = build_item(1, title="GDP", actual="0.3%")

    source = poll_items(
        released_item, build_item(date=NOW + timedelta(seconds=seconds_ahead), **values)
    )

    assert get_poll_interval(source) == timedelta(seconds=expected_seconds)


def test_cancelled_release_is_not_due():
    source = poll_items(
        build_item(1, title="GDP", actual="0.3%"), build_item(date=NOW, forecast="170K")
    )

    import_items(build_item(date=NOW, cancelled=True))

    assert get_poll_interval(source) == timedelta(seconds=900)


def test_source_without_actuals_is_never_polled_at_the_minimum_interval():
    source = poll_items(build_item(date=NOW, forecast="170K"))

    assert get_poll_interval(source) == timedelta(seconds=900)


def test_request_has_the_headers_of_the_source():
    def create_response(request):
        return Response(orjson.dumps([build_item(title=request.headers["X-Api-Key"])]))

    poll_response(create_response, headers={"X-Api-Key": "key"})

    assert list_stored_events()[0].title == "key"


def test_source_is_not_due_again_within_its_interval():
    [source] = list_due_sources()

    tasks.poll_calendar_source(source.name)

    assert list_due_sources() == []


def test_source_that_is_due_before_the_next_check_is_polled_at_its_time(clock, monkeypatch):
    monkeypatch.setattr("tickwire.economic_calendar.polling.sleep", clock.shift)
    [source] = list_due_sources()
    tasks.poll_calendar_source(source.name)
    first_attempt_at = list_source_statuses()[0].last_attempt_at
    clock.shift(source.interval_seconds - 0.75)

    assert list_due_sources() == [source]
    tasks.poll_calendar_source(source.name)

    interval = list_source_statuses()[0].last_attempt_at - first_attempt_at
    assert interval == timedelta(seconds=source.interval_seconds)


def test_actual_arrives_from_the_stand_in_at_release_time(environment, clock, guest):
    [source] = get_settings(Settings).calendar_sources
    release = {"secondsAhead": 10, "title": "Polled Payrolls"}
    requests.post(f"{environment.stand_in_url}/calendar/releases", json=release, timeout=5)
    poll_calendar_source(source)
    [scheduled_event] = guest.get("/events?q=Polled").json["items"]

    clock.shift(10)
    poll_calendar_source(source)

    assert scheduled_event["actual"] is None
    assert guest.get(f"/events/{scheduled_event['id']}").json["actual"] == "256K"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"[]", "no events"),
        (b'[{"title": "Pay', "truncated"),
        (b"<html>Request denied</html>", "HTML"),
        pytest.param(b" " * (MAX_BYTES + 1), "larger than the limit", id="oversized"),
    ],
)
def test_broken_reply_is_recorded_and_changes_nothing(content, cause):
    import_event()

    poll_content(content)

    assert cause in list_source_statuses()[0].last_error
    assert [event.cancelled for event in list_stored_events()] == [False]


def test_unreadable_row_is_reported_and_the_others_are_stored():
    poll_content((INPUT_DIRECTORY / "calendar_one_unknown_country.csv").read_bytes())

    [row_error] = list_source_statuses()[0].row_errors
    assert row_error.startswith("line 3: country 'Atlantis'")
    assert [event.country for event in list_stored_events()] == ["CI", "US"]


def test_csv_row_with_extra_cells_is_skipped():
    poll_content(b"date,country,title,impact\n2030-03-06,US,Jobs, Total,3\n2030-03-07,US,CPI,3\n")

    assert [event.title for event in list_stored_events()] == ["CPI"]


@pytest.mark.parametrize(
    "item", [build_item(date="soon"), build_item(country="?"), build_item(title=""), None]
)
def test_unreadable_row_does_not_cancel_its_event(item):
    event = import_event()

    poll_items(*WEEK_BOUNDS, item)

    assert (len(list_stored_events()), event.cancelled) == (3, False)


def test_unreadable_row_does_not_prevent_the_cancellation_of_another_title():
    event = import_event()

    poll_items(*WEEK_BOUNDS, build_item(title="CPI", country="Atlantis"))

    assert event.cancelled


def test_readable_reply_clears_the_row_errors(clock):
    poll_items(*WEEK_BOUNDS, None)
    clock.shift(900)

    poll_items(*WEEK_BOUNDS)

    [status] = list_source_statuses()
    assert (status.skipped_row_count, status.row_errors) == (0, [])
