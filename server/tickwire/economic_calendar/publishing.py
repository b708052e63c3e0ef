"""Sends changed events to open apps through the calendar room."""

from collections.abc import Sequence

from tickwire.economic_calendar.details import load_release_details
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.schemas import EventSchema
from tickwire.realtime.bus import CALENDAR_ROOM, RoomEvent, publish_after_commit

MAX_PUBLISHED_EVENTS = 100


def publish_event_changes(events: Sequence[EconomicEvent]) -> None:
    """Publish the whole release of each event after the commit, since its verdict may change.

    `truncated` tells the app to refetch instead.
    """
    if not events:
        return
    truncated = len(events) > MAX_PUBLISHED_EVENTS
    items = [] if truncated else EventSchema(many=True).dump(load_release_details(events))
    payload = {"items": items, "truncated": truncated}
    publish_after_commit([RoomEvent(CALENDAR_ROOM, "calendar", payload)])
