"""A release is the events of one currency at one minute. It has one lead and one verdict."""

import enum
from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from tickwire.core.database import db
from tickwire.economic_calendar.indicators import get_indicator_rank
from tickwire.economic_calendar.models import EconomicEvent

MINUTE = timedelta(minutes=1)


class Verdict(enum.StrEnum):
    BETTER = "better"
    WORSE = "worse"
    MIXED = "mixed"
    IN_LINE = "in_line"
    # For figures without a welcome direction, such as inflation.
    ABOVE = "above"
    BELOW = "below"


@dataclass(frozen=True)
class Release:
    key: str
    events: Sequence[EconomicEvent]
    """The lead first."""

    @property
    def lead(self) -> EconomicEvent:
        return self.events[0]

    @cached_property
    def verdict(self) -> Verdict | None:
        """Judge the figures that have the lead's impact, once the lead can be judged."""
        if self.lead.surprise is None:
            return None
        surprises = [
            surprise
            for event in self.events
            if event.impact == self.lead.impact and (surprise := event.surprise)
        ]
        outcomes = {Verdict(surprise.outcome) for surprise in surprises if surprise.outcome}
        comparisons = {Verdict(surprise.comparison) for surprise in surprises}
        verdicts = outcomes or comparisons - {Verdict.IN_LINE} or comparisons
        return verdicts.pop() if len(verdicts) == 1 else Verdict.MIXED


def get_release_minute(event: EconomicEvent) -> datetime:
    return event.time.replace(second=0, microsecond=0)


def get_release_key(event: EconomicEvent) -> str:
    """An all-day or cancelled event, or one without a currency, is a release of its own."""
    if event.all_day or event.cancelled or not event.currency:
        return str(event.id)
    return f"{event.currency}:{get_release_minute(event).timestamp():.0f}"


def get_lead_order(event: EconomicEvent) -> tuple[int, bool, int, bool, str, str]:
    """Order by impact, having figures, the indicator's rank, having a forecast, then title."""
    has_figures = any((event.actual, event.forecast, event.previous))
    rank = get_indicator_rank(event.title)
    return -event.impact, not has_figures, rank, not event.forecast, event.title, str(event.id)


def group_releases(events: Iterable[EconomicEvent]) -> list[Release]:
    """Group `events`. The release with the most important lead comes first."""
    events_by_key = defaultdict(list)
    for event in sorted(set(events), key=get_lead_order):
        events_by_key[get_release_key(event)].append(event)
    return [Release(key, members) for key, members in events_by_key.items()]


def select_events_at(minutes: Collection[datetime]) -> sa.Select[EconomicEvent]:
    """Select the timed events of every currency in `minutes` that are not cancelled."""
    array = sa.literal(list(minutes), ARRAY(sa.DateTime(timezone=True)))
    start = sa.func.unnest(array).table_valued("start").render_derived()
    is_in_minute = (EconomicEvent.time >= start.c.start) & (
        EconomicEvent.time < start.c.start + MINUTE
    )
    statement = sa.select(EconomicEvent).join(start, is_in_minute)
    return statement.where(~EconomicEvent.cancelled, ~EconomicEvent.all_day)


def list_events_at(minutes: Collection[datetime]) -> Sequence[EconomicEvent]:
    return db.session.scalars(select_events_at(minutes)).all()


def load_releases(events: Collection[EconomicEvent]) -> list[Release]:
    """Return the whole release of each of `events`, in one query."""
    keys = {get_release_key(event) for event in events}
    loaded_ids = sa.literal([event.id for event in events], ARRAY(sa.Uuid))
    other_events = select_events_at({get_release_minute(event) for event in events}).where(
        EconomicEvent.id.not_in(sa.select(sa.func.unnest(loaded_ids)))
    )
    releases = group_releases([*events, *db.session.scalars(other_events)])
    return [release for release in releases if release.key in keys]
