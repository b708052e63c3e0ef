"""Polls the configured calendar feeds, more often while a figure is due."""

from datetime import timedelta

import sqlalchemy as sa

from tickwire.core.context import get_settings
from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.importing import import_calendar
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.settings import CalendarSettings, CalendarSource
from tickwire.sources.models import SourceKind
from tickwire.sources.service import is_source_due, poll_source

FAST_POLLING_LEAD = timedelta(seconds=30)
FAST_POLLING_DURATION = timedelta(minutes=10)


def is_release_due() -> bool:
    """Whether an event around now still lacks its figure. Any source may be first to give it."""
    now = get_utc_now()
    due_events = sa.exists().where(
        EconomicEvent.time.between(now - FAST_POLLING_DURATION, now + FAST_POLLING_LEAD),
        EconomicEvent.actual.is_(None),
        EconomicEvent.forecast.is_not(None) | EconomicEvent.previous.is_not(None),
        ~EconomicEvent.all_day,
        ~EconomicEvent.cancelled,
    )
    return bool(db.session.scalar(sa.select(due_events)))


def get_poll_interval(source: CalendarSource) -> timedelta:
    seconds = 0 if is_release_due() else source.interval_seconds
    return timedelta(seconds=max(seconds, source.min_interval_seconds))


def list_due_sources() -> list[CalendarSource]:
    return [
        source
        for source in get_settings(CalendarSettings).calendar_sources
        if is_source_due(SourceKind.CALENDAR, source.name, get_poll_interval(source))
    ]


def poll_calendar_source(source: CalendarSource) -> None:
    poll_source(
        SourceKind.CALENDAR,
        source.name,
        str(source.url),
        min_interval=get_poll_interval(source),
        headers=source.headers,
        import_content=lambda content: import_calendar(
            content, source.name, source.time_zone, source.date_order
        ),
    )
