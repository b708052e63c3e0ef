from marshmallow import fields

from tickwire.core.api.schemas import ApiSchema
from tickwire.deletion.blockers import Blocker
from tickwire.funds.schemas import BankAccountSchema


class ClosureRequestSchema(ApiSchema):
    bank_account = fields.Nested(
        BankAccountSchema,
        load_default=None,
        metadata={"description": "Required if the closure's preview needs a bank account."},
    )


class DeletionPreviewSchema(ApiSchema):
    blockers = fields.List(fields.Enum(Blocker, by_value=True), required=True)
    retains_records = fields.Boolean(
        required=True, metadata={"description": "True for a client who has held a live account."}
    )
    retention_years = fields.Integer(required=True)
