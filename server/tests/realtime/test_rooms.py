from itertools import islice, product
from string import ascii_uppercase

import pytest

from tests.realtime.support import DISCONNECTION_ERRORS
from tickwire.auth.service import resume_session, revoke_session
from tickwire.market.quote_cache import store_quotes
from tickwire.realtime.bus import RoomEvent, create_user_change, publish_events
from tickwire.realtime.client_socket import MAX_INPUT_BYTES
from tickwire.realtime.server import MAX_MESSAGE_BYTES, MAX_ROOMS_PER_CLIENT

QUOTE = {"symbol": "EUR/USD", "bid": 1.1, "ask": 1.2, "changePct": 0, "ts": "2026-03-09T00:00:00Z"}


def test_client_receives_only_the_events_of_its_rooms_in_order(connect):
    socket = connect()
    socket.join("quotes:EUR/USD")

    publish_events(
        [
            RoomEvent("quotes:EUR/USD", "candle", {"c": 1}),
            RoomEvent("quotes:USD/JPY", "quote", {"bid": 150}),
            RoomEvent("quotes:EUR/USD", "quote", QUOTE),
        ]
    )

    assert socket.receive_published_events() == [("candle", {"c": 1}), ("quote", QUOTE)]


def test_joining_a_quotes_room_sends_its_latest_quote(connect):
    store_quotes([QUOTE])
    socket = connect()

    assert socket.join("quotes:EUR/USD", "quotes:USD/JPY", "news") == {}
    assert socket.receive_published_events() == [("quote", QUOTE)]


def test_joining_twice_duplicates_no_event(connect):
    socket = connect()
    socket.join("seminars")
    socket.join("seminars", "seminars")

    publish_events([RoomEvent("seminars", "changed", {"resource": "€ 上涨"})])

    assert socket.receive_published_events() == [("changed", {"resource": "€ 上涨"})]


def test_leaving_stops_the_events_of_that_room(connect):
    socket = connect()
    socket.join("quotes:USD/JPY", "seminars")
    socket.call("leave", {"rooms": ["quotes:USD/JPY", "quotes:EUR/USD"]})

    publish_events([RoomEvent("quotes:USD/JPY", "quote", 1), RoomEvent("seminars", "changed", 2)])

    assert socket.receive_published_events() == [("changed", 2)]


def test_token_joins_only_its_own_private_room(connect, client, other_client):
    socket = connect(auth={"token": client.token})
    socket.receive("status")

    publish_events([create_user_change(other_client.user.id, "funds")])
    publish_events([create_user_change(client.user.id, "alerts")])

    assert socket.receive_published_events() == [("changed", {"resource": "alerts"})]


def test_revoked_token_connects_as_a_guest(connect, client):
    revoke_session(resume_session(client.token))
    socket = connect(auth={"token": client.token})
    socket.receive("status")

    publish_events([create_user_change(client.user.id, "alerts")])

    assert socket.receive_published_events() == []


@pytest.mark.parametrize("auth", [{"token": "invalid"}, {"token": 1}, {"token": None}, ["token"]])
def test_malformed_auth_connects_as_a_guest(connect, auth):
    assert connect(auth=auth).join("news") == {}


def test_private_room_cannot_be_joined_by_name(connect, client):
    socket = connect()
    change = create_user_change(client.user.id, "alerts")

    acknowledgement = socket.join(change.room)
    publish_events([change])

    assert acknowledgement["reason"] == "invalid_input"
    assert socket.receive_published_events() == []


@pytest.mark.parametrize(
    "arguments", [[], ["news"], [{"rooms": "news"}], [{"rooms": [1]}], [{"rooms": ["news\n"]}]]
)
def test_malformed_join_is_refused(connect, arguments):
    assert connect().call("join", *arguments)["reason"] == "invalid_input"


def test_join_past_the_room_limit_is_refused(connect):
    codes = islice(product(ascii_uppercase, repeat=3), MAX_ROOMS_PER_CLIENT + 1)
    rooms = [f"quotes:{''.join(code)}/USD" for code in codes]
    socket = connect()

    assert socket.join(*rooms[:200]) == {}
    assert socket.join(*rooms[200:])["reason"] == "too_many_rooms"


def test_oversized_message_disconnects(connect):
    with pytest.raises(DISCONNECTION_ERRORS):
        connect().join("x" * MAX_MESSAGE_BYTES)


def test_input_past_the_rate_limit_disconnects(connect):
    socket = connect()

    def send_messages():
        for _ in range(3 * MAX_INPUT_BYTES // 4000):
            socket.join("x" * 4000)

    with pytest.raises(DISCONNECTION_ERRORS):
        send_messages()


def test_any_origin_is_allowed(connect):
    assert connect(origin="https://app.example").join("news") == {}


def test_polling_transport_is_refused(app):
    assert app.test_client().get("/socket.io/?EIO=4&transport=polling").status_code == 400
