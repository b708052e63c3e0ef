"""Builds the reaction history of an event's series for one instrument."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime

import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.releases import get_lead_order, list_events_at
from tickwire.economic_calendar.service import EventFilter, select_events
from tickwire.market.instruments import get_instrument
from tickwire.market.models import Instrument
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
    """Return the events of other series in each minute of `starts`, most important first."""
    others = [other for other in list_events_at(starts) if other.series_key != event.series_key]
    events_by_start: defaultdict[datetime, list[EconomicEvent]] = defaultdict(list)
    for other in sorted(others, key=get_lead_order):
        events = events_by_start[get_minute_start(other.time)]
        is_repeat = any(listed.series_key == other.series_key for listed in events)
        if not is_repeat and len(events) < MAX_SIMULTANEOUS_COUNT:
            events.append(other)
    return events_by_start


def list_reactions(
    releases: Mapping[datetime, EconomicEvent],
    instrument: Instrument,
    max_minutes: int = max(WINDOW_MINUTES),
) -> list[Reaction]:
    """Return the reactions to the newest REACTION_COUNT of `releases` that have candles."""
    candidates = list(releases)
    measurements = measure_windows(instrument, candidates[:REACTION_COUNT], max_minutes)
    if len(measurements) < REACTION_COUNT < len(candidates):
        measurements |= measure_windows(instrument, candidates[REACTION_COUNT:], max_minutes)
    starts = sorted(measurements, reverse=True)[:REACTION_COUNT]
    return [Reaction(releases[start], measurements[start]) for start in starts]


def get_reaction_history(event: EconomicEvent, symbol: str) -> ReactionHistory:
    instrument = get_instrument(symbol)
    releases = find_past_releases(event)
    event_start = get_minute_start(event.time)
    simultaneous_events = find_simultaneous_events(event, {event_start, *releases})
    reactions = [
        replace(
            reaction, simultaneous_events=simultaneous_events[get_minute_start(reaction.event.time)]
        )
        for reaction in list_reactions(releases, instrument)
    ]
    return ReactionHistory(
        items=reactions,
        windows={minutes: summarize_window(reactions, minutes) for minutes in WINDOW_MINUTES},
        spread=summarize_spreads(reactions, next(iter(list_usual_spreads([instrument])), None)),
        simultaneous_events=[] if event.all_day else simultaneous_events[event_start],
    )
