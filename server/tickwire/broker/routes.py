from marshmallow import fields
from pydantic import HttpUrl

from tickwire.broker.contacts import SupportContacts, get_support_contacts
from tickwire.broker.settings import BrokerSettings
from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.schemas import ApiSchema
from tickwire.core.context import get_settings

blueprint = Blueprint("broker", __name__)


class LegalLinksSchema(ApiSchema):
    terms_url = fields.Url(required=True)
    privacy_url = fields.Url(required=True)
    risk_disclosure_url = fields.Url(required=True)


class SupportContactsSchema(ApiSchema):
    email = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    url = fields.Url(required=True, allow_none=True)


@blueprint.get("/legal-links")
@blueprint.response(200, LegalLinksSchema)
def get_legal_links() -> dict[str, HttpUrl]:
    """Get the addresses of the broker's legal documents."""
    settings = get_settings(BrokerSettings)
    return {
        "terms_url": settings.terms_url,
        "privacy_url": settings.privacy_url,
        "risk_disclosure_url": settings.risk_disclosure_url,
    }


@blueprint.get("/support-contacts")
@blueprint.response(200, SupportContactsSchema)
def show_support_contacts() -> SupportContacts:
    """Get the broker's support contacts, of which at least one is set."""
    return get_support_contacts()
