"""Delivers batches of events to the clients of this process.

Flask-SocketIO's `emit` queues, frames and writes each event separately for each client, which
dominates the CPU at four flushes a second. Here the libraries' encoders frame each event once,
and each client gets one socket write per batch. The bytes on the wire are the same.
"""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

import engineio.packet
import socketio.packet
from wsproto.frame_protocol import FrameProtocol

from tickwire.realtime.bus import RoomEvent
from tickwire.realtime.client_socket import ClientSocket

# A server's frames are neither masked nor, here, compressed, so they suit every client.
frame_encoder = FrameProtocol(client=False, extensions=[])


def encode_frame(event_name: str, payload: Any) -> bytes:
    event = socketio.packet.Packet(socketio.packet.EVENT, [event_name, payload], binary=False)
    message = engineio.packet.Packet(engineio.packet.MESSAGE, event.encode())
    return bytes(frame_encoder.send_data(message.encode()))


class FanOut:
    """Tracks room membership. No method yields, so it cannot change during a delivery."""

    def __init__(self) -> None:
        self._clients_by_room: dict[str, set[ClientSocket]] = {}
        self._rooms_by_client: dict[ClientSocket, set[str]] = {}

    def get_rooms(self, client: ClientSocket) -> set[str]:
        return self._rooms_by_client.get(client, set())

    def join_rooms(self, client: ClientSocket, rooms: set[str]) -> None:
        self._rooms_by_client.setdefault(client, set()).update(rooms)
        for room in rooms:
            self._clients_by_room.setdefault(room, set()).add(client)

    def leave_rooms(self, client: ClientSocket, rooms: set[str]) -> None:
        for room in rooms & self.get_rooms(client):
            self._rooms_by_client[client].remove(room)
            self._clients_by_room[room].remove(client)
            if not self._clients_by_room[room]:
                del self._clients_by_room[room]

    def remove_client(self, client: ClientSocket) -> None:
        self.leave_rooms(client, self.get_rooms(client))
        self._rooms_by_client.pop(client, None)

    def deliver_events(self, events: Iterable[RoomEvent]) -> None:
        """Write `events` to the members of their rooms, keeping the order within each room."""
        frames_by_room: defaultdict[str, bytes] = defaultdict(bytes)
        for room, event_name, payload in events:
            if room in self._clients_by_room:
                frames_by_room[room] += encode_frame(event_name, payload)

        frames_by_client: defaultdict[ClientSocket, list[bytes]] = defaultdict(list)
        for room, frames in frames_by_room.items():
            for client in self._clients_by_room[room]:
                frames_by_client[client].append(frames)

        for client, client_frames in frames_by_client.items():
            client.sendall(b"".join(client_frames))
