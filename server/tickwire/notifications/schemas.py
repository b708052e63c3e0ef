from marshmallow import fields, validate

from tickwire.core.api.schemas import ApiSchema
from tickwire.gateways.push_service import DevicePlatform


class DeviceSchema(ApiSchema):
    token = fields.String(required=True, validate=validate.Regexp(r"^[!-~]{1,1024}$"))
    platform = fields.Enum(DevicePlatform, by_value=True, required=True)
