from tickwire.auth.guard import PrivateBlueprint, get_current_session
from tickwire.gateways.push_service import DevicePlatform
from tickwire.notifications import devices
from tickwire.notifications.schemas import DeviceSchema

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
