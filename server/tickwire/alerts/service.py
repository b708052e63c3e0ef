"""Lists, creates, edits and deletes a user's alerts and reminders."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from functools import partial
from http import HTTPStatus
from typing import Any

import sqlalchemy as sa

from tickwire.alerts.models import Alert, AlertType
from tickwire.alerts.rules import check_alert, get_wide_pips, round_price
from tickwire.auth.models import SubmittedResource
from tickwire.auth.service import lock_user
from tickwire.auth.submissions import create_once
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.core.text_search import tokenize_query
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.news.service import validate_symbols
from tickwire.realtime.bus import create_user_change, publish_after_commit, publish_user_patches

MAX_ALERT_COUNT = 50

FIELDS_BY_TYPE = {
    AlertType.PRICE: {"symbol", "condition", "price", "note"},
    AlertType.MOVE: {"symbol", "pips", "window_minutes", "note"},
    AlertType.NEWS: {"symbols", "keyword"},
    AlertType.SPREAD: {"symbol", "event_id"},
    AlertType.EVENT: {"event_id", "lead_minutes", "sends_figure", "repeats"},
    AlertType.PORTFOLIO: {"lead_minutes", "sends_figure"},
}
OPTIONAL_FIELDS = {"lead_minutes", "sends_figure", "repeats", "note", "symbols", "keyword"}
REMINDER_DEFAULTS: dict[str, Any] = {"lead_minutes": None, "sends_figure": False, "repeats": False}


def list_alerts(user_id: uuid.UUID, limit: int, cursor: str | None) -> Page[Alert]:
    statement = sa.select(Alert).where(Alert.user_id == user_id)
    sort_columns = [Alert.created_at, Alert.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)


def publish_alert_changes(user_ids: Collection[uuid.UUID]) -> None:
    """Make the open apps of `user_ids` refetch their alerts after the commit."""
    if user_ids:
        publish_after_commit([create_user_change(user_id, "alerts") for user_id in user_ids])


def publish_alert_states(alert_ids: Collection[uuid.UUID]) -> None:
    """Send open apps the `active` and `firedAt` of `alert_ids` after the commit."""
    statement = sa.select(Alert.user_id, Alert.id, Alert.active, Alert.fired_at).where(
        match_ids(Alert.id, alert_ids)
    )
    items_by_user = defaultdict(list)
    for user_id, alert_id, active, fired_at in db.session.execute(statement):
        items_by_user[user_id].append({"id": alert_id, "active": active, "firedAt": fired_at})
    patches = {user_id: {"items": items} for user_id, items in items_by_user.items()}
    publish_user_patches("alerts", patches)


def lock_alert(user_id: uuid.UUID, alert_id: uuid.UUID) -> Alert:
    """Lock the user against the reminder sweep, and the alert against the price feed."""
    lock_user(user_id)
    alert = db.session.get(Alert, alert_id, with_for_update=True, populate_existing=True)
    if alert is None or alert.user_id != user_id:
        raise NotFoundError("Alert", alert_id)
    return alert


def set_fields(alert: Alert, values: dict[str, Any]) -> None:
    if unexpected_fields := values.keys() - FIELDS_BY_TYPE[alert.type]:
        message = f"An alert of type {alert.type} has no {', '.join(sorted(unexpected_fields))}."
        raise RefusalError("invalid_input", message)
    for name, value in values.items():
        setattr(alert, name, value)
    if "price" in values and alert.symbol is not None:
        alert.price = round_price(alert.symbol, values["price"])
    if "symbols" in values:
        alert.symbols = validate_symbols(values["symbols"])
    if "keyword" in values:
        alert.keyword_tokens = tokenize_query(alert.keyword) if alert.keyword else None
    if alert.type is AlertType.SPREAD and alert.symbol and alert.active:
        alert.wide_pips = get_wide_pips(alert.symbol)


def end_repetition(alert: Alert) -> None:
    """Move a repeating reminder to the next event of its series that has no other reminder."""
    other_event_ids = db.session.scalars(
        sa.select(Alert.event_id)
        .filter_by(user_id=alert.user_id, type=AlertType.EVENT)
        .where(Alert.id != alert.id)
    ).all()
    if events := [event for event in alert.upcoming_events if event.id not in other_event_ids]:
        alert.event_id, alert.event = events[0].id, events[0]


def check_limits(user_id: uuid.UUID, alert_type: AlertType) -> None:
    types = db.session.scalars(sa.select(Alert.type).where(Alert.user_id == user_id)).all()
    if len(types) >= MAX_ALERT_COUNT:
        raise RefusalError(
            "too_many_alerts",
            f"A user has at most {MAX_ALERT_COUNT} alerts.",
            details={"limit": MAX_ALERT_COUNT},
        )
    if alert_type is AlertType.PORTFOLIO and alert_type in types:
        raise RefusalError(
            "standing_reminder_exists",
            "A user has at most one alert of type portfolio.",
            status=HTTPStatus.CONFLICT,
        )


def follow_event(alert: Alert) -> None:
    """Record the event's current time in an active one-time alert, and clear it in any other."""
    alert.suspended, alert.notice_due_at, alert.event_time = False, None, None
    if alert.active and alert.event_id and not alert.repeats:
        alert.event_time = db.session.get_one(EconomicEvent, alert.event_id).time


def save_new_alert(user_id: uuid.UUID, alert_type: AlertType, values: dict[str, Any]) -> uuid.UUID:
    """Insert the alert and return its id. An event's existing one is replaced in place."""
    if missing_fields := FIELDS_BY_TYPE[alert_type] - OPTIONAL_FIELDS - values.keys():
        message = f"An alert of type {alert_type} needs {', '.join(sorted(missing_fields))}."
        raise RefusalError("invalid_input", message)
    lock_user(user_id)
    if "event_id" in FIELDS_BY_TYPE[alert_type]:
        statement = sa.select(Alert.id).filter_by(
            user_id=user_id,
            type=alert_type,
            event_id=values["event_id"],
            symbol=values.get("symbol"),
        )
        if alert_id := db.session.scalar(statement):
            defaults = REMINDER_DEFAULTS if alert_type is AlertType.EVENT else {}
            return update_alert(user_id, alert_id, **defaults | values).id
    alert = Alert(user_id=user_id, type=alert_type, active=True)
    set_fields(alert, values)
    check_alert(alert)
    check_limits(user_id, alert_type)
    follow_event(alert)
    db.session.add(alert)
    db.session.flush()
    publish_alert_changes([user_id])
    return alert.id


@atomic()
def create_alert(
    user_id: uuid.UUID, alert_type: AlertType, idempotency_key: str | None = None, **values: Any
) -> Alert:
    """Create an alert; with an `idempotency_key`, at most once."""
    save_alert = partial(save_new_alert, user_id, alert_type, values)
    if idempotency_key is None:
        return lock_alert(user_id, save_alert())
    request = [alert_type, sorted(values.items())]
    alert_id = create_once(user_id, SubmittedResource.ALERTS, idempotency_key, request, save_alert)
    return lock_alert(user_id, alert_id)


@atomic()
def update_alert(
    user_id: uuid.UUID, alert_id: uuid.UUID, active: bool | None = None, **values: Any
) -> Alert:
    """Edit or switch an alert. An edit also switches it on, unless `active` is False."""
    alert = lock_alert(user_id, alert_id)
    if values or active not in (None, alert.active):
        with db.session.no_autoflush:
            if values.get("repeats") is False and "event_id" not in values:
                end_repetition(alert)
            alert.active, alert.held_article_ids = active is not False, None
            set_fields(alert, values)
            check_alert(alert)
        alert.revision += 1
        if alert.active:
            alert.activated_at, alert.fired_at = get_utc_now(), None
    if values or active is not None:
        follow_event(alert)
    publish_alert_changes([user_id])
    return alert


@atomic()
def delete_alert(user_id: uuid.UUID, alert_id: uuid.UUID) -> None:
    db.session.delete(lock_alert(user_id, alert_id))
    publish_alert_changes([user_id])
