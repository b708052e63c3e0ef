"""Builds the reaction history of an event's series for one instrument, in six queries."""

import uuid
from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.service import EventFilter, get_event, select_events
from tickwire.market.instruments import get_instrument
from tickwire.reactions.measurement import WINDOW_MINUTES, get_minute_start, measure_windows
from tickwire.reactions.spreads import list_usual_spreads
from tickwire.reactions.summaries import (
    Reaction,
    SpreadSummary,
    WindowSummary,
    summarize_spreads,
    summarize_window,
)

REACTION_COUNT = 12
# How far back to look for REACTION_COUNT releases that have candles.
MAX_CANDIDATE_COUNT = 36
MAX_SIMULTANEOUS_COUNT = 10


@dataclass(frozen=True)
class ReactionHistory:
    items: Sequence[Reaction]
    windows: Mapping[int, WindowSummary]
    spread: SpreadSummary
    simultaneous_events: Sequence[EconomicEvent]
    next_cursor: None = None


def select_timed_events() -> sa.Select[EconomicEvent]:
    return select_events(EventFilter()).where(~EconomicEvent.all_day)


def find_past_releases(event: EconomicEvent) -> dict[datetime, EconomicEvent]:
    """Return the series' releases up to `event` by their minute, newest first.

    Two sources may list one release; `event` is preferred, then the copy that has an actual.
    """
    statement = (
        select_timed_events()
        .where(
            EconomicEvent.series_key == event.series_key,
            EconomicEvent.time <= min(event.time, get_utc_now()),
        )
        .order_by(
            EconomicEvent.time.desc(), EconomicEvent.id != event.id, EconomicEvent.actual.is_(None)
        )
        .limit(MAX_CANDIDATE_COUNT)
    )
    releases: dict[datetime, EconomicEvent] = {}
    for release in db.session.scalars(statement):
        releases.setdefault(get_minute_start(release.time), release)
    return releases


def find_simultaneous_events(
    event: EconomicEvent, starts: Collection[datetime]
) -> defaultdict[datetime, list[EconomicEvent]]:
    """Return the events of other series in each minute of `starts`, most volatile first."""
    minute_conditions = [
        (EconomicEvent.time >= start) & (EconomicEvent.time < start + timedelta(minutes=1))
        for start in starts
    ]
    statement = (
        select_timed_events()
        .where(EconomicEvent.series_key != event.series_key, sa.or_(*minute_conditions))
        .order_by(EconomicEvent.impact.desc(), EconomicEvent.title)
    )
    events_by_start: defaultdict[datetime, list[EconomicEvent]] = defaultdict(list)
    for other in db.session.scalars(statement):
        events = events_by_start[get_minute_start(other.time)]
        is_repeat = any(listed.series_key == other.series_key for listed in events)
        if not is_repeat and len(events) < MAX_SIMULTANEOUS_COUNT:
            events.append(other)
    return events_by_start


def get_reaction_history(event_id: uuid.UUID, symbol: str) -> ReactionHistory:
    event = get_event(event_id)
    instrument = get_instrument(symbol)
    releases = find_past_releases(event)
    measurements = measure_windows(instrument, list(releases))
    starts = sorted(measurements, reverse=True)[:REACTION_COUNT]
    event_start = get_minute_start(event.time)
    simultaneous_events = find_simultaneous_events(event, {event_start, *starts})
    reactions = [
        Reaction(releases[start], measurements[start], simultaneous_events[start])
        for start in starts
    ]
    usual_pips = next((spread.usual_pips for spread in list_usual_spreads([instrument])), None)
    return ReactionHistory(
        items=reactions,
        windows={minutes: summarize_window(reactions, minutes) for minutes in WINDOW_MINUTES},
        spread=summarize_spreads(reactions, usual_pips),
        simultaneous_events=[] if event.all_day else simultaneous_events[event_start],
    )
