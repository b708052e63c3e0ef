"""Decides which stored event each record of a reply describes."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.records import EventRecord

WEEK_TIME_ZONE = ZoneInfo("America/New_York")
DAYS_PER_WEEK = 7

Matches = dict[EventRecord, EconomicEvent]


class Period(NamedTuple):
    start: datetime
    end: datetime

    def contains(self, moment: datetime) -> bool:
        return self.start <= moment < self.end


def get_covered_period(records: Sequence[EventRecord]) -> Period:
    """Return the whole days from the first record to the last, in the source's time zone."""
    first_time = min(record.time for record in records)
    last_time = max(record.time for record in records)
    return Period(
        datetime.combine(first_time, time(0), first_time.tzinfo),
        datetime.combine(last_time + timedelta(days=1), time(0), last_time.tzinfo),
    )


def get_week_start(moment: datetime) -> date:
    """A week runs from Sunday to Saturday in New York, as weekly feeds do."""
    day = moment.astimezone(WEEK_TIME_ZONE).date()
    return day - timedelta(days=day.isoweekday() % DAYS_PER_WEEK)


def match_by_identity(
    records: Sequence[EventRecord], events: Sequence[EconomicEvent], source: str
) -> Matches:
    """Match by the source's id, or else by series and time, which also finds another source's."""
    own_events = [event for event in events if event.source == source]
    other_events = [event for event in events if event.source != source]
    by_id = {event.external_id: event for event in own_events if event.external_id}
    matches = {
        record: by_id[record.external_id] for record in records if record.external_id in by_id
    }
    matched_events = set(matches.values())
    by_time = {
        (event.series_key, event.source_time): event
        for event in other_events + own_events
        if event not in matched_events
    }
    for record in records:
        key = (record.series_key, record.time)
        if record not in matches and key in by_time:
            matches[record] = by_time.pop(key)
    return matches


def can_move(event: EconomicEvent, record: EventRecord, period: Period, now: datetime) -> bool:
    """Whether `record` may be `event` at a new time, and not the next release of its series."""
    if event.external_id and record.external_id:
        return False
    source_actual = event.source_values.get("actual", event.actual)
    if source_actual is not None:
        return source_actual == record.actual and period.contains(event.source_time)
    if event.source_time > now or period.contains(event.source_time):
        return True
    # The event is past and outside the reply, so a rolling feed would omit it anyway.
    return event.previous is not None and event.previous == record.previous


def match_records(
    records: Sequence[EventRecord], events: Sequence[EconomicEvent], source: str, now: datetime
) -> Matches:
    """Return the stored event of each record that has one. No event is matched twice."""
    matches = match_by_identity(records, events, source)
    matched_events = set(matches.values())
    period = get_covered_period(records)

    candidates = defaultdict(list)
    for event in events:
        if event.source == source and event not in matched_events:
            candidates[event.series_key, get_week_start(event.source_time)].append(event)
    moves = [
        (record, event)
        for record in records
        if record not in matches
        for event in candidates[record.series_key, get_week_start(record.time)]
        if can_move(event, record, period, now)
    ]
    for record, event in sorted(moves, key=lambda move: abs(move[0].time - move[1].source_time)):
        if record not in matches and event not in matched_events:
            matches[record] = event
            matched_events.add(event)
    return matches
