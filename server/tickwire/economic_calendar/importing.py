"""Merges a calendar file or reply into the stored events, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta, tzinfo
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.corrections import CORRECTABLE_FIELDS, encode_source_value
from tickwire.economic_calendar.matching import (
    DAYS_PER_WEEK,
    Period,
    get_covered_period,
    match_records,
)
from tickwire.economic_calendar.models import FILE_SOURCE, EconomicEvent
from tickwire.economic_calendar.publishing import publish_event_changes
from tickwire.economic_calendar.records import EventRecord, parse_calendar
from tickwire.economic_calendar.times import DateOrder

FIGURE_FIELDS = ["actual", "forecast", "previous"]


@dataclass
class ImportResult:
    record_count: int
    created: list[EconomicEvent] = field(default_factory=list)
    updated: list[EconomicEvent] = field(default_factory=list)
    cancelled: list[EconomicEvent] = field(default_factory=list)


def lock_stored_events(
    records: Sequence[EventRecord], source: str, period: Period
) -> Sequence[EconomicEvent]:
    """Wait for other imports, then lock every event that a record could describe."""
    db.session.execute(sa.select(sa.func.pg_advisory_xact_lock(sa.func.hashtext(__name__))))
    week = timedelta(days=DAYS_PER_WEEK)
    external_ids = [record.external_id for record in records if record.external_id]
    statement = sa.select(EconomicEvent).where(
        EconomicEvent.source_time.between(period.start - week, period.end + week)
        | sa.and_(
            EconomicEvent.source == source,
            EconomicEvent.external_id == sa.any_(sa.literal(external_ids, ARRAY(sa.Text))),
        )
    )
    return db.session.scalars(
        statement.with_for_update(key_share=True), execution_options={"populate_existing": True}
    ).all()


def apply_source_values(event: EconomicEvent, values: dict[str, Any]) -> bool:
    """Set the fields that no editor has corrected, and return whether any changed."""
    is_changed = False
    for name, value in values.items():
        if name in event.source_values:
            event.source_values = event.source_values | {name: encode_source_value(value)}
        elif getattr(event, name) != value:
            setattr(event, name, value)
            is_changed = True
    return is_changed


def update_event(event: EconomicEvent, record: EventRecord, source: str) -> bool:
    """An omitted figure erases nothing. Another source than the event's only adds figures."""
    values = {name: getattr(record, name) for name in CORRECTABLE_FIELDS}
    values = {name: value for name, value in values.items() if value is not None}
    if event.source == source:
        event.external_id = record.external_id or event.external_id
        event.series_key = record.series_key
        event.source_time = record.time
    else:
        missing_fields = [name for name in FIGURE_FIELDS if getattr(event, name) is None]
        values = {name: value for name, value in values.items() if name in missing_fields}
    return apply_source_values(event, values)


def is_dropped(event: EconomicEvent, source: str, period: Period, now: datetime) -> bool:
    """Whether the absence of `event` from a reply means that it was called off."""
    return (
        event.source == source
        and min(event.time, event.source_time) > now
        and event.actual is None
        and period.contains(event.source_time)
    )


def import_records(records: Sequence[EventRecord], source: str) -> ImportResult:
    period = get_covered_period(records)
    events = lock_stored_events(records, source, period)
    now = get_utc_now()
    matches = match_records(records, events, source, now)

    result = ImportResult(len(records))
    for record in records:
        if record in matches:
            if update_event(matches[record], record, source):
                result.updated.append(matches[record])
        elif not record.cancelled:
            result.created.append(EconomicEvent(**vars(record), source=source))
    for event in set(events) - set(matches.values()):
        if is_dropped(event, source, period, now) and apply_source_values(
            event, {"cancelled": True}
        ):
            result.cancelled.append(event)

    db.session.add_all(result.created)
    db.session.flush()
    publish_event_changes(result.created + result.updated + result.cancelled)
    db.session.commit()
    return result


def import_calendar(
    content: bytes,
    source: str = FILE_SOURCE,
    time_zone: tzinfo | None = None,
    date_order: DateOrder | None = None,
) -> ImportResult:
    """Import everything, or raise ImportFileError and change nothing."""
    return import_records(parse_calendar(content, time_zone, date_order), source)
