"""Lists, creates, edits and deletes a user's price alerts and reminders."""

import uuid
from collections.abc import Collection
from functools import partial
from http import HTTPStatus
from typing import Any

import sqlalchemy as sa

from tickwire.alerts.models import Alert, AlertType
from tickwire.alerts.rules import check_alert, round_price
from tickwire.auth.models import SubmittedResource
from tickwire.auth.service import lock_user
from tickwire.auth.submissions import create_once
from tickwire.core.api.pagination import Page, fetch_page
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.realtime.bus import create_user_change, publish_after_commit

MAX_ALERT_COUNT = 50

FIELDS_BY_TYPE = {
    AlertType.PRICE: {"symbol", "condition", "price"},
    AlertType.EVENT: {"event_id", "lead_minutes", "sends_figure"},
    AlertType.PORTFOLIO: {"lead_minutes", "sends_figure"},
}
OPTIONAL_FIELDS = {"lead_minutes", "sends_figure"}


def list_alerts(user_id: uuid.UUID, limit: int, cursor: str | None) -> Page[Alert]:
    statement = sa.select(Alert).where(Alert.user_id == user_id)
    sort_columns = [Alert.created_at, Alert.id]
    return fetch_page(statement, sort_columns, limit=limit, cursor=cursor, descending=True)


def publish_alert_changes(user_ids: Collection[uuid.UUID]) -> None:
    """Make the open apps of `user_ids` refetch their alerts after the commit."""
    if user_ids:
        publish_after_commit([create_user_change(user_id, "alerts") for user_id in user_ids])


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
    """Record the event's current time in an active reminder, and clear it in an inactive one."""
    alert.suspended, alert.notice_due_at, alert.event_time = False, None, None
    if alert.active and alert.event_id:
        alert.event_time = db.session.get_one(EconomicEvent, alert.event_id).time


def save_new_alert(user_id: uuid.UUID, alert_type: AlertType, values: dict[str, Any]) -> uuid.UUID:
    """Insert the alert and return its id. An event's existing reminder is replaced in place."""
    if missing_fields := FIELDS_BY_TYPE[alert_type] - OPTIONAL_FIELDS - values.keys():
        message = f"An alert of type {alert_type} needs {', '.join(sorted(missing_fields))}."
        raise RefusalError("invalid_input", message)
    lock_user(user_id)
    if alert_type is AlertType.EVENT:
        statement = sa.select(Alert.id).filter_by(user_id=user_id, event_id=values["event_id"])
        if alert_id := db.session.scalar(statement):
            defaults: dict[str, Any] = {"lead_minutes": None, "sends_figure": False}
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
            set_fields(alert, values)
            alert.active = active is not False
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
