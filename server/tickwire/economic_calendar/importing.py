"""Merges a calendar file or reply into the stored events, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, tzinfo
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY

from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.corrections import CORRECTABLE_FIELDS, encode_source_value
from tickwire.economic_calendar.countries import EURO_AREA
from tickwire.economic_calendar.matching import (
    WEEK,
    Matches,
    MoveFinder,
    Period,
    add_matches,
    get_covered_period,
    match_records,
)
from tickwire.economic_calendar.models import FILE_SOURCE, EconomicEvent
from tickwire.economic_calendar.publishing import publish_event_changes
from tickwire.economic_calendar.records import FIGURE_FIELDS, EventRecord, RowError, parse_calendar
from tickwire.economic_calendar.series import assign_series_keys, build_series_key, get_base_key
from tickwire.economic_calendar.times import DateOrder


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
    external_ids = [record.external_id for record in records if record.external_id]
    statement = sa.select(EconomicEvent).where(
        EconomicEvent.source_time.between(period.start - 2 * WEEK, period.end + WEEK)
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
    """Apply the record's values except empty ones; from another source, only missing figures."""
    values = {name: getattr(record, name) for name in CORRECTABLE_FIELDS}
    values = {name: value for name, value in values.items() if value is not None}
    if event.source == source:
        event.external_id = record.external_id or event.external_id
        if get_base_key(event) != record.series_key:
            event.series_key = record.series_key
        event.is_unlisted = False
        event.source_time = record.time
    else:
        missing_fields = [name for name in FIGURE_FIELDS if getattr(event, name) is None]
        values = {name: value for name, value in values.items() if name in missing_fields}
    return apply_source_values(event, values)


def exclude_unreadable(
    events: Sequence[EconomicEvent], row_errors: Sequence[RowError]
) -> list[EconomicEvent]:
    """Return the events that no unreadable row could describe."""
    titles = {error.title for error in row_errors}
    if "" in titles:
        return []
    countries = {event.series_key[:2] for event in events}
    keys = {build_series_key(country, title) for country in countries for title in titles}
    return [event for event in events if get_base_key(event) not in keys]


def release_reused_ids(
    records: Sequence[EventRecord], own_events: Sequence[EconomicEvent], matches: Matches
) -> None:
    """Clear each stored id that the reply gives to another event, since ids are unique."""
    owners = {record.external_id: matches.get(record) for record in records if record.external_id}
    for event in own_events:
        if event.external_id in owners and owners[event.external_id] is not event:
            event.external_id = None
    db.session.flush()


def cancel_omitted_events(
    events: Sequence[EconomicEvent], period: Period, now: datetime
) -> list[EconomicEvent]:
    """Cancel and return the future events in `period`. Later ones are only marked as unlisted."""
    cancelled_events = []
    for event in events:
        is_future = min(event.time, event.source_time) > now and event.actual is None
        if is_future and event.source_time >= period.start:
            event.is_unlisted = True
            if event.source_time < period.end and apply_source_values(event, {"cancelled": True}):
                cancelled_events.append(event)
    return cancelled_events


def update_series(
    changed_events: Sequence[EconomicEvent], own_events: Sequence[EconomicEvent], source: str
) -> None:
    """Assign the series keys of each title that has one of `changed_events`."""
    base_keys = {get_base_key(event) for event in changed_events}
    history: Sequence[EconomicEvent] = []
    if euro_area_keys := [key for key in base_keys if key.startswith(f"{EURO_AREA}:")]:
        history = db.session.scalars(
            sa.select(EconomicEvent).where(
                EconomicEvent.country == EURO_AREA,
                EconomicEvent.source == source,
                sa.func.substring(EconomicEvent.series_key, "^[^@#]*").in_(euro_area_keys),
            )
        ).all()
    events = dict.fromkeys([*own_events, *changed_events, *history])
    assign_series_keys([event for event in events if get_base_key(event) in base_keys])


@atomic()
def import_records(
    records: Sequence[EventRecord], source: str, row_errors: Sequence[RowError] = ()
) -> ImportResult:
    """Merge `records`. An event that one of `row_errors` may describe is not moved or cancelled."""
    period = get_covered_period(records)
    events = lock_stored_events(records, source, period)
    own_events = [event for event in events if event.source == source]
    readable_events = exclude_unreadable(own_events, row_errors)
    now = get_utc_now()
    matches = match_records(records, events, source)
    add_matches(matches, MoveFinder(records, readable_events, matches, now).list_pairs())
    release_reused_ids(records, own_events, matches)

    result = ImportResult(len(records))
    for record in records:
        if record in matches:
            if update_event(matches[record], record, source):
                result.updated.append(matches[record])
        elif not record.cancelled:
            result.created.append(EconomicEvent(**vars(record), source=source))
    matched_events = set(matches.values())
    omitted_events = [event for event in readable_events if event not in matched_events]
    result.cancelled = cancel_omitted_events(omitted_events, period, now)

    db.session.add_all(result.created)
    db.session.flush()
    own_changes = [event for event in result.updated + result.created if event.source == source]
    update_series(own_changes, own_events, source)
    publish_event_changes(result.created + result.updated + result.cancelled)
    return result


def import_calendar(
    content: bytes,
    source: str = FILE_SOURCE,
    time_zone: tzinfo | None = None,
    date_order: DateOrder | None = None,
) -> ImportResult:
    """Import everything, or raise ImportFileError and change nothing."""
    return import_records(parse_calendar(content, time_zone, date_order), source)
