"""The last news and calendar events, which a client gets when it joins their room.

Its HTTP replies may predate them: they are cached, and may arrive before its socket connects.
"""

import time
from collections.abc import Hashable
from typing import NamedTuple

from tickwire.realtime.bus import RoomEvent
from tickwire.realtime.fan_out import encode_frame

# Longer than a handshake's wait in the request queue, plus the age of a cached reply.
RETENTION_SECONDS = 25
# A quarter of the backlog at which a client is disconnected.
MAX_RETAINED_BYTES = 256 * 1024


class RecentEvent(NamedTuple):
    room: str
    frame: bytes
    expires_at: float


def get_subject(event: RoomEvent) -> Hashable:
    """Return what `event` is about. It supersedes an earlier event with the same subject."""
    if event.name == "calendar":
        return frozenset(item["id"] for item in event.payload["items"])
    return event.payload.get("id") or event.name


class RecentEvents:
    def __init__(self) -> None:
        self._events: dict[Hashable, RecentEvent] = {}

    def add_event(self, event: RoomEvent) -> None:
        subject, frame = get_subject(event), encode_frame(event.name, event.payload)
        self._events.pop(subject, None)
        self._events[subject] = RecentEvent(event.room, frame, time.monotonic() + RETENTION_SECONDS)
        while sum(len(retained.frame) for retained in self._events.values()) > MAX_RETAINED_BYTES:
            del self._events[next(iter(self._events))]

    def get_frames(self, rooms: set[str]) -> bytes:
        """Return the frames of `rooms`, oldest first."""
        now = time.monotonic()
        self._events = {key: event for key, event in self._events.items() if event.expires_at > now}
        return b"".join(event.frame for event in self._events.values() if event.room in rooms)
