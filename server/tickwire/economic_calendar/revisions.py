"""Finds the events whose "previous" differs from the actual stored for the release before."""

import uuid
from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.surprise import Comparison, compare_figures

# A longer interval means that a release in between is not stored.
MAX_INTERVAL = timedelta(days=100)
MAX_INTERVAL_GROWTH = 1.5

SELECT_EARLIER_RELEASES = sa.text("""
    SELECT event.id, array_agg(earlier.time ORDER BY earlier.time DESC),
        (array_agg(earlier.actual ORDER BY earlier.time DESC))[1]
    FROM economic_events AS event,
        LATERAL (
            SELECT time, actual FROM economic_events
            WHERE series_key = event.series_key AND time < event.time AND NOT cancelled
            ORDER BY time DESC LIMIT 2
        ) AS earlier
    WHERE event.id = ANY(CAST(:event_ids AS uuid[]))
    GROUP BY event.id
""")


def is_consecutive(time: datetime, earlier_times: Sequence[datetime]) -> bool:
    """Whether the interval from `earlier_times[0]` to `time` is usual for the series."""
    interval = time - earlier_times[0]
    if len(earlier_times) == 1:
        return interval <= MAX_INTERVAL
    return interval <= (earlier_times[0] - earlier_times[1]) * MAX_INTERVAL_GROWTH


def find_revised_figures(events: Collection[EconomicEvent]) -> dict[uuid.UUID, str]:
    """Return the figure as first reported, for each of `events` whose `previous` revises it."""
    events_by_id = {event.id: event for event in events if event.previous}
    rows = db.session.execute(SELECT_EARLIER_RELEASES, {"event_ids": list(events_by_id)})
    return {
        event_id: actual
        for event_id, earlier_times, actual in rows
        if actual != events_by_id[event_id].previous
        and is_consecutive(events_by_id[event_id].time, earlier_times)
        and compare_figures(events_by_id[event_id].previous, actual)
        in (Comparison.ABOVE, Comparison.BELOW)
    }
