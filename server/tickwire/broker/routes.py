from marshmallow import fields

from tickwire.broker.settings import BrokerSettings
from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.schemas import ApiSchema
from tickwire.core.context import get_settings

blueprint = Blueprint("broker", __name__)


class LegalLinksSchema(ApiSchema):
    terms_url = fields.Url(required=True)
    privacy_url = fields.Url(required=True)
    risk_disclosure_url = fields.Url(required=True)


@blueprint.get("/legal-links")
@blueprint.response(200, LegalLinksSchema)
def get_legal_links() -> BrokerSettings:
    """Get the addresses of the broker's legal documents."""
    return get_settings(BrokerSettings)
