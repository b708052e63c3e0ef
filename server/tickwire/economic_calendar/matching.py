"""Decides which stored event each record of a reply describes."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.records import FIGURE_FIELDS, EventRecord
from tickwire.economic_calendar.series import get_base_key, get_ordinal

WEEK_TIME_ZONE = ZoneInfo("America/New_York")
WEEK = timedelta(weeks=1)
# Holidays shift a weekly release by up to two days, so its next one may be five days later.
WEEKLY_TOLERANCE = timedelta(days=2, hours=12)
MAX_MOVE = timedelta(days=5, hours=12)
MAX_WEEKLY_SERIES_MOVE = WEEK - WEEKLY_TOLERANCE

Matches = dict[EventRecord, EconomicEvent]


class Period(NamedTuple):
    start: datetime
    end: datetime

    def contains(self, event_time: datetime) -> bool:
        return self.start <= event_time < self.end


def get_covered_period(records: Sequence[EventRecord]) -> Period:
    """Return the whole days from the first record to the last, in the source's time zone."""
    first_time = min(record.time for record in records)
    last_time = max(record.time for record in records)
    return Period(
        datetime.combine(first_time, time(0), first_time.tzinfo),
        datetime.combine(last_time + timedelta(days=1), time(0), last_time.tzinfo),
    )


def get_week_start(event_time: datetime) -> date:
    """Return the Sunday, in New York, on which the week of `event_time` starts."""
    day = event_time.astimezone(WEEK_TIME_ZONE).date()
    return day - timedelta(days=day.isoweekday() % WEEK.days)


def get_source_value(event: EconomicEvent, name: str) -> Any:
    """Return the field as the source gave it, whatever an editor changed."""
    return event.source_values.get(name, getattr(event, name))


def get_source_time(event: EconomicEvent) -> datetime:
    return event.source_time


def have_conflict(event: EconomicEvent, record: EventRecord, name: str) -> bool:
    values = (get_source_value(event, name), getattr(record, name))
    return None not in values and values[0] != values[1]


def count_differences(event: EconomicEvent, record: EventRecord) -> int:
    names = ["impact", *FIGURE_FIELDS]
    return sum(get_source_value(event, name) != getattr(record, name) for name in names)


def add_matches(matches: Matches, pairs: Iterable[tuple[EventRecord, EconomicEvent]]) -> None:
    """Add each of `pairs`, in order, whose record and event are both still unmatched."""
    matched_events = set(matches.values())
    for record, event in pairs:
        if record not in matches and event not in matched_events:
            matches[record] = event
            matched_events.add(event)


def is_id_reused(event: EconomicEvent, record: EventRecord) -> bool:
    """Whether the source gave the id of a released event to a later release of its series."""
    return (
        get_source_value(event, "actual") not in (None, record.actual)
        and abs(record.time - event.source_time) > WEEKLY_TOLERANCE
    )


def match_by_id(records: Sequence[EventRecord], own_events: Sequence[EconomicEvent]) -> Matches:
    events_by_id = {event.external_id: event for event in own_events if event.external_id}
    return {
        record: event
        for record in records
        if (event := events_by_id.get(record.external_id or "")) and not is_id_reused(event, record)
    }


def list_simultaneous_pairs(
    records: Sequence[EventRecord], events: Sequence[EconomicEvent], source: str
) -> list[tuple[EventRecord, EconomicEvent]]:
    """Pair by title and time: the source's own events first, and then the most similar."""
    events_by_time = defaultdict(list)
    for event in sorted(events, key=get_ordinal):
        events_by_time[get_base_key(event), event.source_time].append(event)
    pairs = [
        (record, event)
        for record in records
        for event in events_by_time[record.series_key, record.time]
    ]
    return sorted(
        pairs, key=lambda pair: (pair[1].source != source, count_differences(pair[1], pair[0]))
    )


class MoveFinder:
    """Pairs unmatched records with the source's events that may have moved to their time."""

    def __init__(
        self,
        records: Sequence[EventRecord],
        own_events: Sequence[EconomicEvent],
        matches: Matches,
        now: datetime,
    ) -> None:
        self.now = now
        self.period = get_covered_period(records)
        self.records = [record for record in records if record not in matches]
        self.events_by_title = defaultdict(list)
        for event in sorted(own_events, key=get_source_time):
            self.events_by_title[get_base_key(event)].append(event)
        self.matched_events = set(matches.values())
        # Such a reply is a later week, and says nothing about the events before it.
        new_titles = {record.series_key for record in self.records}
        self.skips_future_events = any(
            now < event.source_time < self.period.start
            and not (event.is_unlisted or event.cancelled or event in self.matched_events)
            and get_base_key(event) not in new_titles
            for event in own_events
        )

    def list_events_near(
        self, base_key: str, center: datetime, max_distance: timedelta
    ) -> list[EconomicEvent]:
        events, center = self.events_by_title[base_key], center.astimezone(UTC)
        start = bisect_left(events, center - max_distance, key=get_source_time)
        return events[start : bisect_right(events, center + max_distance, key=get_source_time)]

    def has_vanished(self, event: EconomicEvent) -> bool:
        """Whether the source stopped listing `event` before its time."""
        if event.is_unlisted:
            return True
        is_skipped = self.skips_future_events and event.source_time < self.period.start
        return event.source_time > self.now and not is_skipped

    def is_weekly(self, event: EconomicEvent) -> bool:
        week_earlier = event.source_time - WEEK
        return bool(self.list_events_near(get_base_key(event), week_earlier, WEEKLY_TOLERANCE))

    def can_move_within_week(self, event: EconomicEvent, record: EventRecord) -> bool:
        is_covered = self.period.contains(event.source_time)
        if (actual := get_source_value(event, "actual")) is not None:
            return actual == record.actual and is_covered
        if event.source_time > self.now or event.is_unlisted or is_covered:
            return True
        # The event is past and outside the reply, so a rolling source would omit it anyway.
        return event.previous is not None and event.previous == record.previous

    def can_move_across_weeks(self, event: EconomicEvent, record: EventRecord) -> bool:
        max_move = MAX_WEEKLY_SERIES_MOVE if self.is_weekly(event) else MAX_MOVE
        return (
            abs(record.time - event.source_time) < max_move
            and self.has_vanished(event)
            and get_source_value(event, "actual") is None
            and not have_conflict(event, record, "previous")
        )

    def can_move(self, event: EconomicEvent, record: EventRecord) -> bool:
        if event in self.matched_events or (event.external_id and record.external_id):
            return False
        if get_week_start(event.source_time) == get_week_start(record.time):
            return self.can_move_within_week(event, record)
        return self.can_move_across_weeks(event, record)

    def list_pairs(self) -> list[tuple[EventRecord, EconomicEvent]]:
        """Return the possible moves, shortest first."""
        pairs = [
            (record, event)
            for record in self.records
            for event in self.list_events_near(record.series_key, record.time, WEEK)
            if self.can_move(event, record)
        ]
        return sorted(
            pairs,
            key=lambda pair: (
                abs(pair[0].time - pair[1].source_time),
                count_differences(pair[1], pair[0]),
            ),
        )


def match_records(
    records: Sequence[EventRecord], events: Sequence[EconomicEvent], source: str
) -> Matches:
    """Match by the source's id, or else by title and time, which also finds another source's."""
    matches = match_by_id(records, [event for event in events if event.source == source])
    add_matches(matches, list_simultaneous_pairs(records, events, source))
    return matches
