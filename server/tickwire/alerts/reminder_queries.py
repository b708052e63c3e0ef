"""Which reminders are due, and when. Each query joins the event, so it follows a move."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import groupby
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import aliased

from tickwire.alerts.models import LEAD_MINUTES, Alert, AlertType, SentReminder
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.core.database import db, get_utc_now
from tickwire.economic_calendar.models import HIGH_IMPACT, EconomicEvent
from tickwire.market.models import EVENT_CURRENCIES
from tickwire.portfolios.models import Portfolio

FIGURE_LEAD_MINUTES = 0
# How long the standing reminder holds a figure for the other figures of the same minute.
FIGURE_GROUPING_DELAY = timedelta(seconds=30)
# iOS keeps at most 64 local notifications for an app.
MAX_SCHEDULE_LENGTH = 60

Statement = sa.Select[*tuple[Any, ...]]

FIRE_TIME = EconomicEvent.time - Alert.lead_minutes * sa.literal(timedelta(minutes=1))


@dataclass
class ScheduledReminder:
    fire_at: datetime
    lead_minutes: int
    events: list[EconomicEvent]


def select_reminders(lead_minutes: sa.SQLColumnExpression[Any]) -> Statement:
    return sa.select(
        Alert.id.label("alert_id"),
        Alert.user_id,
        EconomicEvent.id.label("event_id"),
        EconomicEvent.time.label("event_time"),
        lead_minutes.label("lead_minutes"),
    ).where(Alert.active, ~EconomicEvent.cancelled, ~EconomicEvent.all_day)


def filter_event_reminders(statement: Statement) -> Statement:
    return statement.where(Alert.event_id == EconomicEvent.id)


def filter_standing_reminders(statement: Statement) -> Statement:
    currencies = sa.func.string_to_array(sa.func.array_to_string(Portfolio.symbols, "/"), "/")
    for quoted_code, event_code in EVENT_CURRENCIES.items():
        currencies = sa.func.array_replace(currencies, quoted_code, event_code)
    return statement.where(
        Alert.type == AlertType.PORTFOLIO,
        EconomicEvent.impact == HIGH_IMPACT,
        EconomicEvent.time >= Alert.activated_at,
        sa.exists().where(
            Portfolio.user_id == Alert.user_id, EconomicEvent.currency == sa.any_(currencies)
        ),
    )


def select_lead_reminders(*conditions: sa.ColumnElement[bool]) -> list[Statement]:
    statement = select_reminders(Alert.lead_minutes).where(*conditions)
    return [
        filter_event_reminders(statement).where(Alert.fired_at.is_(None)),
        filter_standing_reminders(statement),
    ]


def select_figure_reminders(now: datetime) -> list[Statement]:
    statement = select_reminders(sa.literal(FIGURE_LEAD_MINUTES)).where(
        Alert.sends_figure,
        EconomicEvent.actual.is_not(None),
        EconomicEvent.time.between(now - FIGURE_TIMEOUT, now),
    )
    other_event = aliased(EconomicEvent)
    other_figure_is_pending = sa.exists().where(
        other_event.time == EconomicEvent.time,
        other_event.time > now - FIGURE_GROUPING_DELAY,
        other_event.impact == HIGH_IMPACT,
        other_event.actual.is_(None),
        sa.func.coalesce(other_event.forecast, other_event.previous).is_not(None),
        ~other_event.cancelled,
    )
    return [
        filter_event_reminders(statement),
        filter_standing_reminders(statement).where(~other_figure_is_pending),
    ]


def select_due_reminders(now: datetime) -> Statement:
    """Select alert_id, user_id, event_id, event_time and lead_minutes of unsent reminders."""
    lead_reminders = select_lead_reminders(
        EconomicEvent.time > now,
        EconomicEvent.time <= now + timedelta(minutes=max(LEAD_MINUTES)),
        now >= FIRE_TIME,
    )
    due = sa.union_all(*lead_reminders, *select_figure_reminders(now)).subquery()
    key_columns = SentReminder.__table__.primary_key
    is_sent = sa.exists().where(*(column == due.c[column.name] for column in key_columns))
    return sa.select(due).where(~is_sent)


def list_schedule(user_id: uuid.UUID) -> list[ScheduledReminder]:
    """Return the user's next lead reminders, with simultaneous events grouped."""
    now = get_utc_now()
    reminders = sa.union_all(
        *select_lead_reminders(Alert.user_id == user_id, EconomicEvent.time > now, now < FIRE_TIME)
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
        ScheduledReminder(time - timedelta(minutes=lead), lead, [row[0] for row in group])
        for (time, lead), group in groupby(rows, key=lambda row: (row[0].time, row[1]))
    ]
