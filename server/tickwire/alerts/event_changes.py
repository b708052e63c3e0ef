"""Applies an event's move, cancellation or return to its reminders, and selects the notices."""

import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta

import sqlalchemy as sa

from tickwire.alerts.models import FIGURE_LEAD_MINUTES, Alert, AlertType, SentReminder
from tickwire.alerts.reminder_messages import NoticeKind
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.core.bulk import match_ids
from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent

# Longer than the default polling interval, so that one incomplete reply causes no notice.
CANCELLATION_NOTICE_DELAY = timedelta(minutes=20)
# How long after its last known time an event can still be rescheduled with its reminders.
MAX_POSTPONEMENT_DELAY = timedelta(days=30)

HAS_NO_TIME = EconomicEvent.cancelled | EconomicEvent.all_day

# Keyed by (user_id, event_id).
Notices = dict[tuple[uuid.UUID, uuid.UUID], NoticeKind]


def select_outdated_alerts(now: datetime) -> sa.Select[Alert]:
    return (
        sa.select(Alert)
        .join(Alert.event)
        .where(
            Alert.type == AlertType.EVENT,
            Alert.event_time > now - MAX_POSTPONEMENT_DELAY,
            (Alert.event_time != EconomicEvent.time)
            | (Alert.suspended != HAS_NO_TIME)
            | (Alert.notice_due_at <= now),
        )
    )


def select_outdated_sent_reminders(now: datetime) -> sa.Select[SentReminder, EconomicEvent]:
    """Select the sent reminders that announced a time which no longer holds."""
    is_ahead = ~HAS_NO_TIME & (EconomicEvent.time > now) & EconomicEvent.actual.is_(None)
    return (
        sa.select(SentReminder, EconomicEvent)
        .join(EconomicEvent, EconomicEvent.id == SentReminder.event_id)
        .where(
            SentReminder.lead_minutes != FIGURE_LEAD_MINUTES,
            (SentReminder.event_time != EconomicEvent.time) | HAS_NO_TIME,
            (SentReminder.event_time > now) | is_ahead,
        )
    )


def select_affected_user_ids(now: datetime) -> list[sa.Select[uuid.UUID]]:
    return [
        select_outdated_alerts(now).with_only_columns(Alert.user_id),
        select_outdated_sent_reminders(now).with_only_columns(SentReminder.user_id),
    ]


def classify_change(event: EconomicEvent, now: datetime) -> NoticeKind:
    if event.cancelled:
        return NoticeKind.CANCELLED
    if event.all_day:
        return NoticeKind.UNSCHEDULED
    return NoticeKind.RESCHEDULED if event.time > now else NoticeKind.RELEASED_EARLY


def suspend_alert(alert: Alert, event: EconomicEvent, now: datetime) -> NoticeKind | None:
    """Switch `alert` off. Its notice waits for the event's return, until the reminder was due."""
    assert alert.event_time is not None
    if not alert.suspended and (alert.active or alert.event_time > now):
        fire_time = alert.event_time - timedelta(minutes=alert.lead_minutes or 0)
        alert.notice_due_at = min(now + CANCELLATION_NOTICE_DELAY, fire_time)
    alert.active, alert.suspended = False, True
    if alert.notice_due_at is None or alert.notice_due_at > now:
        return None
    alert.notice_due_at = None
    return classify_change(event, now)


def reschedule_alert(alert: Alert, event: EconomicEvent, now: datetime) -> NoticeKind | None:
    """Switch `alert` on if its event's new time, or the figure that it awaits, is ahead."""
    assert alert.event_time is not None
    is_cancellation_known = alert.suspended and alert.notice_due_at is None
    if alert.suspended and alert.sends_figure and event.time > now - FIGURE_TIMEOUT:
        alert.active = True
    alert.suspended, alert.notice_due_at = False, None
    if event.time > now and event.actual is None:
        alert.active, alert.fired_at = True, None
        return NoticeKind.RESTORED if is_cancellation_known else None
    return NoticeKind.RELEASED_EARLY if event.time <= now < alert.event_time else None


def apply_event_changes(
    user_ids: Sequence[uuid.UUID], now: datetime
) -> tuple[Notices, set[uuid.UUID]]:
    """Return the notices to send, and the users whose alerts changed. `user_ids` are locked."""
    notices: Notices = {}
    options = {"populate_existing": True}
    alerts = db.session.scalars(
        select_outdated_alerts(now).where(match_ids(Alert.user_id, user_ids)),
        execution_options=options,
    ).all()
    for alert in alerts:
        event = alert.event
        assert event is not None
        update_alert = suspend_alert if event.cancelled or event.all_day else reschedule_alert
        if kind := update_alert(alert, event, now):
            notices[alert.user_id, event.id] = kind
        alert.event_time = event.time
    statement = select_outdated_sent_reminders(now).where(match_ids(SentReminder.user_id, user_ids))
    for sent_reminder, sent_event in db.session.execute(statement, execution_options=options).all():
        notices[sent_reminder.user_id, sent_event.id] = classify_change(sent_event, now)
        db.session.delete(sent_reminder)
    return notices, {alert.user_id for alert in alerts}
