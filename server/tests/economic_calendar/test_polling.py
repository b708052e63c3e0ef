import threading
from datetime import timedelta

import pytest
import requests
from werkzeug import Response
from werkzeug.serving import make_server

from tests.economic_calendar.support import NOW, build_item, import_event, list_stored_events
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

SOURCE = CalendarSource(name="feed", url="http://127.0.0.1/", min_interval_seconds=7)


@pytest.fixture
def serve_reply():
    servers = []

    def serve(content):
        server = make_server("127.0.0.1", 0, Response(content))
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        servers.append(server)
        return CalendarSource(name="feed", url=f"http://127.0.0.1:{server.port}/")

    yield serve
    for server in servers:
        server.shutdown()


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
    import_event(**build_item(date=NOW + timedelta(seconds=seconds_ahead), **values))

    assert get_poll_interval(SOURCE) == timedelta(seconds=expected_seconds)


def test_source_is_not_due_again_within_its_interval():
    [source] = list_due_sources()

    tasks.poll_calendar_source(source.name)

    assert list_due_sources() == []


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
def test_broken_reply_is_recorded_and_changes_nothing(serve_reply, content, cause):
    import_event()

    poll_calendar_source(serve_reply(content))

    assert cause in list_source_statuses()[0].last_error
    assert [event.cancelled for event in list_stored_events()] == [False]
