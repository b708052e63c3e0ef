import uuid
from typing import Any

from tickwire.alerts import service
from tickwire.alerts.models import Alert
from tickwire.alerts.schedule import ScheduledReminder, list_schedule
from tickwire.alerts.schemas import (
    AlertCreationHeadersSchema,
    AlertCreationSchema,
    AlertPageSchema,
    AlertSchema,
    AlertUpdateSchema,
    ScheduledReminderPageSchema,
)
from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.core.api.pagination import Page, PageQuerySchema

blueprint = PrivateBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, AlertPageSchema)
def list_alerts(limit: int, cursor: str | None) -> Page[Alert]:
    """List the user's alerts and reminders, newest first."""
    return service.list_alerts(get_current_user().id, limit, cursor)


@blueprint.post("/alerts")
@blueprint.arguments(AlertCreationSchema, as_kwargs=True)
@blueprint.arguments(AlertCreationHeadersSchema, location="headers", as_kwargs=True)
@blueprint.response(201, AlertSchema)
def create_alert(**values: Any) -> Alert:
    """Create an alert. An event's reminder, or its spread alert on that symbol, is replaced."""
    return service.create_alert(get_current_user().id, **values)


@blueprint.get("/alerts/schedule")
@blueprint.response(200, ScheduledReminderPageSchema)
def get_schedule() -> Page[ScheduledReminder]:
    """List the next reminders, which a device without a push token schedules locally."""
    return Page(list_schedule(get_current_user()))


@blueprint.patch("/alerts/<uuid:alert_id>")
@blueprint.arguments(AlertUpdateSchema, as_kwargs=True)
@blueprint.response(200, AlertSchema)
def update_alert(alert_id: uuid.UUID, **changes: Any) -> Alert:
    """Switch or edit an alert. An edit switches it on, unless `active` is false."""
    return service.update_alert(get_current_user().id, alert_id, **changes)


@blueprint.delete("/alerts/<uuid:alert_id>")
@blueprint.response(204)
def delete_alert(alert_id: uuid.UUID) -> None:
    """Delete an alert."""
    service.delete_alert(get_current_user().id, alert_id)
