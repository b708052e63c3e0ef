import json
import subprocess
from pathlib import Path
from socket import SO_RCVBUF, SOL_SOCKET
from unittest.mock import Mock

import pytest

from tests.realtime.support import DISCONNECTION_ERRORS
from tickwire.realtime.bus import RoomEvent, publish_events
from tickwire.realtime.fan_out import FanOut, encode_frame

SMALL_RECEIVE_BUFFER = [(SOL_SOCKET, SO_RCVBUF, 4096)]
PADDING = "x" * 100_000


def test_client_gets_one_write_per_batch():
    fan_out, client = FanOut(), Mock()
    fan_out.join_rooms(client, {"a", "b"})

    fan_out.deliver_events([RoomEvent(room, "quote", room) for room in "abc"])

    client.sendall.assert_called_once_with(encode_frame("quote", "a") + encode_frame("quote", "b"))


def test_removed_client_gets_no_write():
    fan_out, client = FanOut(), Mock()
    fan_out.join_rooms(client, {"a"})
    fan_out.remove_client(client)

    fan_out.deliver_events([RoomEvent("a", "quote", 1)])

    client.sendall.assert_not_called()


def test_compression_is_declined(connect):
    socket = connect(header=["Sec-WebSocket-Extensions: permessage-deflate"])

    assert "sec-websocket-extensions" not in socket.websocket.getheaders()


def test_slow_client_gets_intact_events_and_acknowledgements(connect):
    socket = connect(sockopt=SMALL_RECEIVE_BUFFER)
    socket.join("seminars")
    # One batch that is larger than the kernel's send buffer, so the write is partial.
    publish_events([RoomEvent("seminars", "changed", [index, PADDING]) for index in range(9)])
    first_payload = socket.receive("changed")

    acknowledgement = socket.join("calendar")

    payloads = [first_payload] + [socket.receive("changed") for _ in range(8)]
    assert payloads == [[index, PADDING] for index in range(9)]
    assert acknowledgement == {}


def test_client_that_stops_reading_is_disconnected_and_delays_no_other(connect):
    stalled_socket, socket = connect(sockopt=SMALL_RECEIVE_BUFFER), connect()
    stalled_socket.join("seminars")
    socket.join("seminars")

    for index in range(30):
        publish_events([RoomEvent("seminars", "changed", [index, PADDING])])
        assert socket.receive("changed")[0] == index

    with pytest.raises(DISCONNECTION_ERRORS):
        stalled_socket.receive("unpublished")


def test_socket_io_client_library_decodes_a_batch(app, api_port):
    command = ["node", Path(__file__).with_name("print_events.js"), f"http://127.0.0.1:{api_port}"]
    payloads = [{"headline": "€ 上涨"}, {"body": PADDING}]

    with subprocess.Popen([*command, str(len(payloads))], stdout=subprocess.PIPE) as process:
        assert process.stdout.readline() == b"joined\n"
        publish_events([RoomEvent("seminars", "changed", payload) for payload in payloads])
        lines = process.stdout.readlines()

    assert list(map(json.loads, lines)) == payloads
