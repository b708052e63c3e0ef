"""The reminders that a phone without a push token schedules locally."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby

import sqlalchemy as sa
from flask_babel import force_locale

from tickwire.alerts.models import Alert
from tickwire.alerts.reminder_messages import create_lead_message
from tickwire.alerts.reminder_queries import (
    filter_event_reminders,
    filter_series_reminders,
    filter_standing_reminders,
    select_reminders,
)
from tickwire.auth.models import User
from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent

# iOS keeps at most 64 local notifications for an app.
MAX_SCHEDULE_LENGTH = 60


@dataclass
class ScheduledReminder:
    fire_at: datetime
    lead_minutes: int
    events: list[EconomicEvent]
    title: str
    body: str


def create_scheduled_reminder(
    user: User, lead_minutes: int, events: list[EconomicEvent], now: datetime
) -> ScheduledReminder:
    fire_at = events[0].time - timedelta(minutes=lead_minutes)
    message = create_lead_message(user.id, events, max(fire_at, now))
    with force_locale(user.language):
        title, body = str(message.title), str(message.body)
    return ScheduledReminder(fire_at, lead_minutes, events, title, body)


def list_schedule(user: User) -> list[ScheduledReminder]:
    """Return the user's next lead reminders, with simultaneous events grouped.

    A sent reminder stays until its event, because the phone's own timer may fire later.
    """
    now = get_utc_now()
    leads = select_reminders(Alert.lead_minutes).where(
        Alert.user_id == user.id, Alert.lead_minutes.is_not(None), EconomicEvent.time > now
    )
    reminders = sa.union_all(
        filter_event_reminders(leads).where(Alert.event_time.is_not(None)),
        filter_series_reminders(leads).where(Alert.active),
        filter_standing_reminders(leads).where(Alert.active),
    ).subquery()
    statement = (
        sa.select(EconomicEvent, reminders.c.lead_minutes)
        .join(reminders, reminders.c.event_id == EconomicEvent.id)
        .order_by(
            EconomicEvent.time,
            reminders.c.lead_minutes.desc(),
            EconomicEvent.impact.desc(),
            EconomicEvent.title,
        )
        .limit(MAX_SCHEDULE_LENGTH)
    )
    rows = db.session.execute(statement).unique()
    return [
        create_scheduled_reminder(user, lead_minutes, [event for event, _ in group], now)
        for (_, lead_minutes), group in groupby(rows, key=lambda row: (row[0].time, row[1]))
    ]
