"""Polls the configured calendar sources, more often while a figure is due."""

from datetime import timedelta
from time import sleep

import sqlalchemy as sa

from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.importing import import_records
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.records import parse_readable_rows
from tickwire.economic_calendar.settings import CalendarSettings, CalendarSource
from tickwire.sources.models import SourceKind, SourceStatus
from tickwire.sources.service import (
    build_key_condition,
    get_remaining_interval,
    is_source_due,
    poll_source,
    record_row_errors,
)

CHECK_INTERVAL = timedelta(seconds=1)
FAST_POLLING_LEAD = timedelta(seconds=30)
FAST_POLLING_DURATION = timedelta(minutes=10)
MAX_ACTUAL_AGE = timedelta(days=30)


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


def has_recent_actual(source: CalendarSource) -> bool:
    """Whether a reply of `source` held an actual within MAX_ACTUAL_AGE."""
    statuses = sa.exists().where(
        build_key_condition(SourceKind.CALENDAR, source.name),
        SourceStatus.last_actual_at > get_utc_now() - MAX_ACTUAL_AGE,
    )
    return bool(db.session.scalar(sa.select(statuses)))


@atomic()
def get_poll_interval(source: CalendarSource) -> timedelta:
    seconds = 0 if has_recent_actual(source) and is_release_due() else source.interval_seconds
    return timedelta(seconds=max(seconds, source.min_interval_seconds))


def list_due_sources() -> list[CalendarSource]:
    """Return the sources that are due before the next check."""
    return [
        source
        for source in get_settings(CalendarSettings).calendar_sources
        if is_source_due(
            SourceKind.CALENDAR, source.name, get_poll_interval(source) - CHECK_INTERVAL
        )
    ]


def wait_until_due(source: CalendarSource) -> None:
    """Wait if `source` is due before the next check, which would double an interval of 1 s."""
    delay = get_remaining_interval(SourceKind.CALENDAR, source.name, get_poll_interval(source))
    if delay <= CHECK_INTERVAL:
        sleep(delay.total_seconds())


@atomic()
def import_reply(source: CalendarSource, content: bytes) -> None:
    """Import the readable rows, and record the others in the source's status."""
    records, row_errors = parse_readable_rows(content, source.time_zone, source.date_order)
    import_records(records, source.name, row_errors)
    record_row_errors(SourceKind.CALENDAR, source.name, [error.message for error in row_errors])
    if any(record.actual for record in records):
        status = db.session.get_one(SourceStatus, (SourceKind.CALENDAR, source.name))
        status.last_actual_at = get_utc_now()


def poll_calendar_source(source: CalendarSource) -> None:
    poll_source(
        SourceKind.CALENDAR,
        source.name,
        str(source.url),
        min_interval=get_poll_interval(source),
        headers=source.headers,
        import_content=lambda content: import_reply(source, content),
    )
