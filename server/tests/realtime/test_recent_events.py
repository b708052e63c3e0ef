import pytest
import requests

from tests.economic_calendar.support import build_item, import_items
from tests.realtime.support import TIMEOUT_SECONDS, run_api
from tickwire.core.api.response_cache import ResponseCache
from tickwire.realtime import recent_events, relay
from tickwire.realtime.bus import RoomEvent
from tickwire.realtime.fan_out import encode_frame
from tickwire.realtime.recent_events import MAX_RETAINED_BYTES, RecentEvents

ARTICLE = RoomEvent("news", "news", {"id": "a"})


def create_release_change(actual, event_id="payrolls"):
    return RoomEvent("calendar", "calendar", {"items": [{"id": event_id, "actual": actual}]})


def replay_events(events, rooms=("calendar", "news")):
    recent = RecentEvents()
    for event in events:
        recent.add_event(event)
    return recent.get_frames(set(rooms))


def encode_events(*events):
    return b"".join(encode_frame(event.name, event.payload) for event in events)


def test_only_the_joined_rooms_are_replayed():
    assert replay_events([create_release_change("1K"), ARTICLE], ["news"]) == encode_events(ARTICLE)


def test_each_release_is_replayed_in_its_last_state():
    latest_changes = [create_release_change("5%", "inflation"), create_release_change("1K")]

    frames = replay_events([create_release_change(None), *latest_changes])

    assert frames == encode_events(*latest_changes)


def test_retracted_article_is_not_replayed():
    retraction = RoomEvent("news", "newsRetracted", {"id": "a"})

    assert replay_events([ARTICLE, retraction]) == encode_events(retraction)


def test_expired_event_is_not_replayed(monkeypatch):
    monkeypatch.setattr(recent_events, "RETENTION_SECONDS", 0)

    assert replay_events([ARTICLE]) == b""


def test_oldest_events_are_dropped_past_the_size_limit():
    body = "x" * (MAX_RETAINED_BYTES // 3)
    articles = [RoomEvent("news", "news", {"id": name, "body": body}) for name in "abc"]

    assert replay_events(articles) == encode_events(*articles[1:])


@pytest.mark.parametrize(
    ("event", "expected_body"),
    [(ARTICLE, b"new"), (RoomEvent("quotes:EUR/USD", "quote", {}), b"old")],
)
def test_only_a_content_change_drops_the_shared_replies(monkeypatch, event, expected_body):
    monkeypatch.setattr(relay, "shared_replies", ResponseCache(3600, 10))
    relay.shared_replies.get_body("key", lambda: b"old")

    relay.record_content_changes([event], RecentEvents())

    assert relay.shared_replies.get_body("key", lambda: b"new") == expected_body


def test_figure_reaches_a_client_that_fetched_before_it_and_joins_after(environment, connect):
    import_items(build_item())
    with run_api(environment) as port:
        url = f"http://127.0.0.1:{port}/api/events"
        early_socket = connect(port)
        early_socket.join("calendar")
        requests.get(url, timeout=TIMEOUT_SECONDS)
        import_items(build_item(actual="256K"))
        early_socket.receive("calendar")

        page = requests.get(url, timeout=TIMEOUT_SECONDS).json()
        late_socket = connect(port)
        late_socket.join("calendar")

        assert page["items"][0]["actual"] == "256K"
        assert late_socket.receive("calendar")["items"] == page["items"]
