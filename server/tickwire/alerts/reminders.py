"""Queues due reminders and notices, and switches off the reminders of past events.

No outside service is called, so each batch is one transaction under its users' locks.
"""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa

from tickwire.alerts.event_changes import Notices, apply_event_changes, select_affected_user_ids
from tickwire.alerts.models import FIGURE_LEAD_MINUTES, Alert, AlertType, SentReminder
from tickwire.alerts.reminder_messages import (
    create_figure_message,
    create_lead_message,
    create_notice_message,
)
from tickwire.alerts.reminder_queries import select_due_reminders
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.alerts.service import publish_alert_changes
from tickwire.auth.service import lock_users
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.releases import get_lead_order, load_releases
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages
from tickwire.positions.service import find_held_currencies

USERS_PER_TRANSACTION = 500
SENT_REMINDER_RETENTION = timedelta(days=1)

DueReminders = Sequence[sa.Row[*tuple[Any, ...]]]


def load_events(event_ids: set[uuid.UUID]) -> Sequence[EconomicEvent]:
    statement = sa.select(EconomicEvent).where(EconomicEvent.id.in_(event_ids))
    events = db.session.scalars(statement, execution_options={"populate_existing": True})
    return sorted(events, key=get_lead_order)


def create_reminder_messages(reminders: DueReminders, now: datetime) -> list[Message]:
    event_ids_by_group = defaultdict(set)
    for reminder in reminders:
        is_figure = reminder.lead_minutes == FIGURE_LEAD_MINUTES
        event_ids_by_group[reminder.user_id, reminder.event_time, is_figure].add(reminder.event_id)
    all_events = load_events({reminder.event_id for reminder in reminders})
    all_releases = load_releases(all_events)
    held_currencies = find_held_currencies({reminder.user_id for reminder in reminders})
    messages = []
    for (user_id, _, is_figure), event_ids in event_ids_by_group.items():
        events = [event for event in all_events if event.id in event_ids]
        if is_figure:
            releases = [each for each in all_releases if not set(events).isdisjoint(each.events)]
            messages.append(create_figure_message(user_id, releases))
        else:
            messages.append(create_lead_message(user_id, events, now, held_currencies[user_id]))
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
    keys = {tuple(getattr(reminder, name) for name in key_names) for reminder in reminders}
    rows = [dict(zip(key_names, key, strict=True)) for key in keys]
    db.session.execute(sa.insert(SentReminder), rows)
    figure_alert_ids = {
        reminder.alert_id for reminder in reminders if reminder.lead_minutes == FIGURE_LEAD_MINUTES
    }
    awaits_figure = Alert.sends_figure & Alert.id.not_in(figure_alert_ids)
    is_recurring = (Alert.type == AlertType.PORTFOLIO) | Alert.repeats
    db.session.execute(
        sa.update(Alert)
        .where(Alert.id.in_({reminder.alert_id for reminder in reminders}))
        .values(fired_at=now, active=is_recurring | awaits_figure)
        .execution_options(synchronize_session=False)
    )


@atomic()
def send_reminders_to_users(user_ids: Sequence[uuid.UUID]) -> None:
    locked_user_ids = lock_users(user_ids)
    now = get_utc_now()
    notices, changed_user_ids = apply_event_changes(locked_user_ids, now)
    db.session.flush()
    due = select_due_reminders(now)
    statement = due.where(due.selected_columns.user_id.in_(locked_user_ids))
    if reminders := db.session.execute(statement).all():
        record_reminders(reminders, now)
        queue_messages(create_reminder_messages(reminders, now), [Channel.PUSH])
    # A reminder that is due now states the new time, so it replaces its event's notice.
    for reminder in reminders:
        notices.pop((reminder.user_id, reminder.event_id), None)
    if notices:
        queue_messages(create_notice_messages(notices), [Channel.PUSH])
    publish_alert_changes(changed_user_ids | {reminder.user_id for reminder in reminders})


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
    user_ids = db.session.scalars(
        sa.update(Alert)
        .where(Alert.id.in_(past_alert_ids))
        .values(active=False)
        .returning(Alert.user_id)
        .execution_options(synchronize_session=False)
    )
    publish_alert_changes(set(user_ids))


@atomic()
def delete_old_sent_reminders() -> None:
    cutoff = get_utc_now() - SENT_REMINDER_RETENTION
    db.session.execute(sa.delete(SentReminder).where(SentReminder.event_time < cutoff))
