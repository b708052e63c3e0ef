import uuid

from tickwire.auth.guard import PrivateBlueprint, get_current_user
from tickwire.positions import exposure, service
from tickwire.positions.schemas import ExposureQuerySchema, ExposureSchema, PositionPageSchema

blueprint = PrivateBlueprint("positions", __name__)


@blueprint.get("/accounts/<uuid:account_id>/positions")
@blueprint.response(200, PositionPageSchema)
def list_positions(account_id: uuid.UUID) -> service.PositionPage:
    """List the open positions of the last reading, oldest first, and start refreshing them."""
    return service.get_position_page(get_current_user().id, account_id)


@blueprint.get("/accounts/<uuid:account_id>/exposure")
@blueprint.arguments(ExposureQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ExposureSchema)
def get_exposure(account_id: uuid.UUID, event_id: uuid.UUID) -> exposure.Exposure:
    """Replay up to 12 past releases of the event's series against the open positions."""
    return exposure.get_exposure(get_current_user().id, account_id, event_id)
