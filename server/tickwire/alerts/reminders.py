"""Queues due reminders and notices, and switches off the reminders of past events.

No outside service is called, so each batch is one transaction under its users' locks.
"""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from operator import attrgetter
from typing import NamedTuple

import sqlalchemy as sa

from tickwire.alerts.event_changes import Notices, apply_event_changes, select_affected_user_ids
from tickwire.alerts.models import FIGURE_LEAD_MINUTES, Alert, AlertType, SentReminder
from tickwire.alerts.reminder_messages import (
    create_figure_message,
    create_lead_message,
    create_notice_message,
)
from tickwire.alerts.reminder_queries import select_due_reminders, select_pending_figures
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.alerts.service import publish_alert_changes, publish_alert_states
from tickwire.auth.service import lock_users
from tickwire.core.bulk import insert_rows, match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.releases import get_lead_order, load_releases
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.positions.service import find_held_currencies

USERS_PER_TRANSACTION = 500
SENT_REMINDER_RETENTION = timedelta(days=1)


class DueReminder(NamedTuple):
    alert_id: uuid.UUID
    user_id: uuid.UUID
    event_id: uuid.UUID
    event_time: datetime
    lead_minutes: int


DueReminders = Sequence[DueReminder]


def load_events(event_ids: set[uuid.UUID]) -> Sequence[EconomicEvent]:
    statement = sa.select(EconomicEvent).where(EconomicEvent.id.in_(event_ids))
    events = db.session.scalars(statement, execution_options={"populate_existing": True})
    return sorted(events, key=get_lead_order)


def list_due_reminders(user_ids: Sequence[uuid.UUID], now: datetime) -> DueReminders:
    """Omit a figure while its user awaits another of that time, unless a release's lead is due."""
    due, pending = (
        statement.where(match_ids(statement.selected_columns.user_id, user_ids))
        for statement in (select_due_reminders(now), select_pending_figures(now))
    )
    # Read first, so that a figure which arrives between the two statements is in at least one.
    held_groups = {(user_id, event_time) for user_id, event_time in db.session.execute(pending)}
    reminders = [DueReminder._make(row) for row in db.session.execute(due)]
    if not held_groups:
        return reminders
    releases = load_releases(load_events({reminder.event_id for reminder in reminders}))
    lead_ids = {release.lead.id for release in releases}
    held_groups -= {
        (reminder.user_id, reminder.event_time)
        for reminder in reminders
        if reminder.event_id in lead_ids
    }
    return [
        reminder
        for reminder in reminders
        if (reminder.user_id, reminder.event_time) not in held_groups
    ]


def group_recipients(reminders: DueReminders) -> dict[frozenset[uuid.UUID], list[uuid.UUID]]:
    """Return the users of `reminders` by the ids of the simultaneous events that they await."""
    event_ids_by_group = defaultdict(set)
    for reminder in reminders:
        event_ids_by_group[reminder.user_id, reminder.event_time].add(reminder.event_id)
    recipients = defaultdict(list)
    for (user_id, _), event_ids in event_ids_by_group.items():
        recipients[frozenset(event_ids)].append(user_id)
    return recipients


def create_lead_messages(reminders: DueReminders, now: datetime) -> list[Message]:
    all_events = load_events({reminder.event_id for reminder in reminders})
    held_currencies = find_held_currencies({reminder.user_id for reminder in reminders})
    messages = []
    for event_ids, user_ids in group_recipients(reminders).items():
        events = [event for event in all_events if event.id in event_ids]
        messages += [
            create_lead_message(user_id, events, now, held_currencies[user_id])
            for user_id in user_ids
        ]
    return messages


def create_figure_messages(reminders: DueReminders) -> list[Message]:
    all_releases = load_releases(load_events({reminder.event_id for reminder in reminders}))
    messages = []
    for event_ids, user_ids in group_recipients(reminders).items():
        releases = [
            release
            for release in all_releases
            if any(event.id in event_ids for event in release.events)
        ]
        message = create_figure_message(user_ids[0], releases)
        messages += [replace(message, user_id=user_id) for user_id in user_ids]
    return messages


def create_reminder_messages(reminders: DueReminders, now: datetime) -> list[Message]:
    messages = []
    if figures := [
        reminder for reminder in reminders if reminder.lead_minutes == FIGURE_LEAD_MINUTES
    ]:
        messages += create_figure_messages(figures)
    if leads := [
        reminder for reminder in reminders if reminder.lead_minutes != FIGURE_LEAD_MINUTES
    ]:
        messages += create_lead_messages(leads, now)
    return messages


def create_notice_messages(notices: Notices) -> list[Message]:
    event_ids_by_group = defaultdict(set)
    for (user_id, event_id), kind in notices.items():
        event_ids_by_group[user_id, kind].add(event_id)
    events = load_events({event_id for _, event_id in notices})
    return [
        create_notice_message(user_id, [event for event in events if event.id in event_ids], kind)
        for (user_id, kind), event_ids in event_ids_by_group.items()
    ]


def record_reminders(reminders: DueReminders, now: datetime) -> None:
    """Mark `reminders` as sent. A one-time alert stays active only while it awaits the figure."""
    key_names = SentReminder.__table__.columns.keys()
    keys = set(map(attrgetter(*key_names), reminders))
    rows = [dict(zip(key_names, key, strict=True)) for key in keys]
    insert_rows(SentReminder, rows)
    figure_alert_ids = {
        reminder.alert_id for reminder in reminders if reminder.lead_minutes == FIGURE_LEAD_MINUTES
    }
    awaits_figure = Alert.sends_figure & ~match_ids(Alert.id, figure_alert_ids)
    is_recurring = (Alert.type == AlertType.PORTFOLIO) | Alert.repeats
    db.session.execute(
        sa.update(Alert)
        .where(match_ids(Alert.id, {reminder.alert_id for reminder in reminders}))
        .values(fired_at=now, active=is_recurring | awaits_figure)
        .execution_options(synchronize_session=False)
    )


@atomic()
def send_reminders_to_users(user_ids: Sequence[uuid.UUID]) -> None:
    locked_user_ids = lock_users(user_ids)
    now = get_utc_now()
    notices, changed_user_ids = apply_event_changes(locked_user_ids, now)
    db.session.flush()
    if reminders := list_due_reminders(locked_user_ids, now):
        record_reminders(reminders, now)
        queue_messages(create_reminder_messages(reminders, now), [Channel.PUSH])
    # A reminder that is due now states the new time, so it replaces its event's notice.
    for reminder in reminders:
        notices.pop((reminder.user_id, reminder.event_id), None)
    if notices:
        queue_messages(create_notice_messages(notices), [Channel.PUSH])
    publish_alert_states({reminder.alert_id for reminder in reminders})
    publish_alert_changes(changed_user_ids)


def send_due_reminders() -> None:
    now = get_utc_now()
    due = select_due_reminders(now).subquery()
    statement = sa.union(sa.select(due.c.user_id), *select_affected_user_ids(now))
    with atomic():
        user_ids = db.session.scalars(statement).all()
    for start in range(0, len(user_ids), USERS_PER_TRANSACTION):
        send_reminders_to_users(user_ids[start : start + USERS_PER_TRANSACTION])


@atomic()
def deactivate_past_reminders() -> None:
    now = get_utc_now()
    last_useful_time = sa.case((Alert.sends_figure, now - FIGURE_TIMEOUT), else_=now)
    past_alert_ids = (
        sa.select(Alert.id)
        .join(Alert.event)
        .where(Alert.type == AlertType.EVENT, ~Alert.repeats)
        .where(Alert.active, EconomicEvent.time < last_useful_time)
        .with_for_update(of=Alert, skip_locked=True)
    )
    alert_ids = db.session.scalars(
        sa.update(Alert)
        .where(Alert.id.in_(past_alert_ids))
        .values(active=False)
        .returning(Alert.id)
        .execution_options(synchronize_session=False)
    )
    publish_alert_states(alert_ids.all())


@atomic()
def delete_old_sent_reminders() -> None:
    cutoff = get_utc_now() - SENT_REMINDER_RETENTION
    db.session.execute(sa.delete(SentReminder).where(SentReminder.event_time < cutoff))
