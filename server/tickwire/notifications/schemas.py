from marshmallow import fields, validate

from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.gateways.push_service import DevicePlatform


class DeviceSchema(ApiSchema):
    token = fields.String(required=True, validate=validate.Regexp(r"^[!-~]{1,1024}$"))
    platform = fields.Enum(DevicePlatform, by_value=True, required=True)


class InboxEntrySchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    link = fields.String(required=True)
    read = fields.Boolean(required=True)
    created_at = TimeField(required=True)


class InboxPageSchema(ApiSchema):
    items = fields.List(fields.Nested(InboxEntrySchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    unread_count = fields.Integer(required=True)
