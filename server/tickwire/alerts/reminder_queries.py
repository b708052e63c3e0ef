"""Selects the reminders that are due, from each event's current time."""

from datetime import datetime, timedelta
from typing import Any

import sqlalchemy as sa
from sqlalchemy.orm import aliased

from tickwire.alerts.models import FIGURE_LEAD_MINUTES, LEAD_MINUTES, Alert, AlertType, SentReminder
from tickwire.alerts.rules import FIGURE_TIMEOUT
from tickwire.economic_calendar.models import HIGH_IMPACT, EconomicEvent
from tickwire.market.models import EVENT_CURRENCIES
from tickwire.portfolios.models import Portfolio

# How long after its event a figure is held for the other figures of the same time.
FIGURE_GROUPING_DELAY = timedelta(seconds=30)

Statement = sa.Select[*tuple[Any, ...]]

FIRE_TIME = EconomicEvent.time - Alert.lead_minutes * sa.literal(timedelta(minutes=1))


def select_reminders(lead_minutes: sa.SQLColumnExpression[Any]) -> Statement:
    return sa.select(
        Alert.id.label("alert_id"),
        Alert.user_id,
        EconomicEvent.id.label("event_id"),
        EconomicEvent.time.label("event_time"),
        lead_minutes.label("lead_minutes"),
    ).where(~EconomicEvent.cancelled, ~EconomicEvent.all_day)


def filter_event_reminders(statement: Statement) -> Statement:
    return statement.where(Alert.event_id == EconomicEvent.id, ~Alert.repeats)


def filter_series_reminders(statement: Statement) -> Statement:
    first_event = aliased(EconomicEvent)
    return statement.where(
        Alert.repeats,
        Alert.event_id == first_event.id,
        EconomicEvent.series_key == first_event.series_key,
        EconomicEvent.time >= Alert.activated_at,
    )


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


def select_lead_reminders(now: datetime) -> list[Statement]:
    statement = select_reminders(Alert.lead_minutes).where(
        Alert.active,
        EconomicEvent.time > now,
        EconomicEvent.time <= now + timedelta(minutes=max(LEAD_MINUTES)),
        now >= FIRE_TIME,
    )
    return [
        filter_event_reminders(statement).where(Alert.fired_at.is_(None)),
        filter_series_reminders(statement),
        filter_standing_reminders(statement),
    ]


def match_pending_figures(event: type[EconomicEvent], now: datetime) -> sa.ColumnElement[bool]:
    return sa.and_(
        event.time > now - FIGURE_GROUPING_DELAY,
        event.time <= now,
        event.actual.is_(None),
        sa.func.coalesce(event.forecast, event.previous).is_not(None),
        ~event.cancelled,
    )


def select_pending_figures(now: datetime) -> Statement:
    """Select user_id and event_time of the reminders whose figure is imminent."""
    statement = select_reminders(sa.literal(FIGURE_LEAD_MINUTES)).where(
        Alert.active, Alert.sends_figure, match_pending_figures(EconomicEvent, now)
    )
    pending = sa.union_all(
        filter_event_reminders(statement),
        filter_series_reminders(statement),
        filter_standing_reminders(statement),
    ).subquery()
    return sa.select(pending.c.user_id, pending.c.event_time)


def select_figure_reminders(now: datetime) -> list[Statement]:
    statement = select_reminders(sa.literal(FIGURE_LEAD_MINUTES)).where(
        Alert.active,
        Alert.sends_figure,
        EconomicEvent.actual.is_not(None),
        EconomicEvent.time.between(now - FIGURE_TIMEOUT, now),
    )
    other_event = aliased(EconomicEvent)
    other_figure_is_pending = sa.exists().where(
        other_event.time == EconomicEvent.time,
        other_event.impact == HIGH_IMPACT,
        match_pending_figures(other_event, now),
    )
    return [
        filter_event_reminders(statement),
        filter_series_reminders(statement),
        filter_standing_reminders(statement).where(~other_figure_is_pending),
    ]


def select_due_reminders(now: datetime) -> Statement:
    """Select alert_id, user_id, event_id, event_time and lead_minutes of unsent reminders."""
    due = sa.union_all(*select_lead_reminders(now), *select_figure_reminders(now)).subquery()
    is_sent = sa.exists().where(
        SentReminder.user_id == due.c.user_id,
        SentReminder.event_id == due.c.event_id,
        SentReminder.lead_minutes == due.c.lead_minutes,
        # A correction of the event's time does not repeat its figure.
        (SentReminder.event_time == due.c.event_time) | (due.c.lead_minutes == FIGURE_LEAD_MINUTES),
    )
    return sa.select(due).where(~is_sent)
