from marshmallow import fields

from tickwire.core.api.schemas import ApiSchema
from tickwire.deletion.blockers import Blocker


class DeletionPreviewSchema(ApiSchema):
    blockers = fields.List(fields.Enum(Blocker, by_value=True), required=True)
    retains_records = fields.Boolean(
        required=True, metadata={"description": "True for a client who has held a live account."}
    )
    retention_years = fields.Integer(required=True)
