import uuid

from tickwire.auth.guard import PrivateBlueprint, get_current_session, get_current_user
from tickwire.core.api.pagination import PageQuerySchema
from tickwire.gateways.push_service import DevicePlatform
from tickwire.notifications import devices, inbox
from tickwire.notifications.schemas import DeviceSchema, InboxPageSchema

blueprint = PrivateBlueprint("notifications", __name__)


@blueprint.post("/devices")
@blueprint.arguments(DeviceSchema, as_kwargs=True)
@blueprint.response(204)
def register_device(token: str, platform: DevicePlatform) -> None:
    """Send this user's pushes to an APNs or FCM token, for as long as this session lasts."""
    devices.register_device(get_current_session(), token, platform)


@blueprint.delete("/devices/current")
@blueprint.response(204)
def unregister_device() -> None:
    """Stop the pushes to this session's device."""
    devices.unregister_device(get_current_session())


@blueprint.get("/notifications")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, InboxPageSchema)
def list_notifications(limit: int, cursor: str | None) -> inbox.InboxPage:
    """List the user's notifications of the last 30 days, newest first."""
    return inbox.list_entries(get_current_user().id, limit, cursor)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.response(204)
def mark_notifications_read(notification_id: uuid.UUID) -> None:
    """Mark a notification and all older ones as read."""
    inbox.mark_entries_read(get_current_user().id, notification_id)
