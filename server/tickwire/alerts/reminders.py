"""The sweeps that send reminders and switch off those that can no longer be sent."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa

from tickwire.alerts.models import Alert, AlertType, SentReminder
from tickwire.alerts.reminder_messages import create_figure_message, create_lead_message
from tickwire.alerts.reminder_queries import FIGURE_LEAD_MINUTES, select_due_reminders
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.alerts.service import commit_changes
from tickwire.auth.models import User
from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

USERS_PER_TRANSACTION = 500
SENT_REMINDER_RETENTION = timedelta(days=1)

DueReminders = Sequence[sa.Row[*tuple[Any, ...]]]


def lock_users(user_ids: Sequence[uuid.UUID]) -> Sequence[uuid.UUID]:
    """Take the lock of `lock_user`, skipping users whom a request or another sweep holds."""
    statement = sa.select(User.id).where(User.id.in_(user_ids))
    return db.session.scalars(statement.with_for_update(key_share=True, skip_locked=True)).all()


def create_messages(reminders: DueReminders, now: datetime) -> list[Message]:
    event_ids_by_group = defaultdict(set)
    for reminder in reminders:
        is_figure = reminder.lead_minutes == FIGURE_LEAD_MINUTES
        event_ids_by_group[reminder.user_id, reminder.event_time, is_figure].add(reminder.event_id)
    all_events = db.session.scalars(
        sa.select(EconomicEvent)
        .where(EconomicEvent.id.in_({reminder.event_id for reminder in reminders}))
        .order_by(EconomicEvent.impact.desc(), EconomicEvent.title)
        .execution_options(populate_existing=True)
    ).all()
    messages = []
    for (user_id, _, is_figure), event_ids in event_ids_by_group.items():
        events = [event for event in all_events if event.id in event_ids]
        if is_figure:
            messages.append(create_figure_message(user_id, events))
        else:
            messages.append(create_lead_message(user_id, events, now))
    return messages


def record_reminders(reminders: DueReminders, now: datetime) -> None:
    """An event's reminder stays active only while it waits for the figure."""
    key_names = SentReminder.__table__.columns.keys()
    keys = {tuple(getattr(reminder, name) for name in key_names) for reminder in reminders}
    rows = [dict(zip(key_names, key, strict=True)) for key in keys]
    db.session.execute(sa.insert(SentReminder), rows)
    figure_alert_ids = {r.alert_id for r in reminders if r.lead_minutes == FIGURE_LEAD_MINUTES}
    awaits_figure = Alert.sends_figure & Alert.id.not_in(figure_alert_ids)
    db.session.execute(
        sa.update(Alert)
        .where(Alert.id.in_({reminder.alert_id for reminder in reminders}))
        .values(fired_at=now, active=(Alert.type == AlertType.PORTFOLIO) | awaits_figure)
        .execution_options(synchronize_session=False)
    )


def send_reminders_to_users(user_ids: Sequence[uuid.UUID]) -> None:
    locked_user_ids = lock_users(user_ids)
    now = get_utc_now()
    due = select_due_reminders(now)
    statement = due.where(due.selected_columns.user_id.in_(locked_user_ids))
    if reminders := db.session.execute(statement).all():
        record_reminders(reminders, now)
        queue_messages(create_messages(reminders, now), [Channel.PUSH])
    commit_changes({reminder.user_id for reminder in reminders})


def send_due_reminders() -> None:
    """Return at once while another sweep runs, so that long sweeps do not accumulate."""
    lock_key = sa.func.hashtext("alerts:reminders")
    with db.engine.begin() as connection:
        if not connection.scalar(sa.select(sa.func.pg_try_advisory_xact_lock(lock_key))):
            return
        due = select_due_reminders(get_utc_now()).subquery()
        user_ids = connection.scalars(sa.select(due.c.user_id).distinct()).all()
        for start in range(0, len(user_ids), USERS_PER_TRANSACTION):
            send_reminders_to_users(user_ids[start : start + USERS_PER_TRANSACTION])


def deactivate_obsolete_reminders() -> None:
    """Switch off the reminders whose event is cancelled or over."""
    now = get_utc_now()
    last_useful_time = sa.case((Alert.sends_figure, now - FIGURE_TIMEOUT), else_=now)
    obsolete_ids = (
        sa.select(Alert.id)
        .join(Alert.event)
        .where(Alert.active, EconomicEvent.cancelled | (EconomicEvent.time < last_useful_time))
        .with_for_update(of=Alert, skip_locked=True)
    )
    user_ids = db.session.scalars(
        sa.update(Alert)
        .where(Alert.id.in_(obsolete_ids))
        .values(active=False)
        .returning(Alert.user_id)
        .execution_options(synchronize_session=False)
    )
    commit_changes(set(user_ids))


def delete_old_sent_reminders() -> None:
    cutoff = get_utc_now() - SENT_REMINDER_RETENTION
    db.session.execute(sa.delete(SentReminder).where(SentReminder.event_time < cutoff))
    db.session.commit()
