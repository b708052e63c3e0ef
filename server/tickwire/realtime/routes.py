from tickwire.core.api.blueprint import Blueprint
from tickwire.realtime import status
from tickwire.realtime.schemas import StatusSchema

blueprint = Blueprint("realtime", __name__)


@blueprint.get("/status")
@blueprint.response(200, StatusSchema)
def get_status() -> status.Status:
    """Get the server's clock and the state of the price feed."""
    return status.get_status()
