from marshmallow import fields, validate

from tickwire.auth.models import SubmittedResource
from tickwire.core.api.schemas import IDEMPOTENCY_KEY_LENGTH, ApiSchema, TimeField
from tickwire.core.languages import Language


class UserSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    language = fields.Enum(Language, by_value=True, required=True)
    tutorial_done = fields.Boolean(required=True)
    created_at = TimeField(required=True)


class UserUpdateSchema(ApiSchema):
    language = fields.Enum(Language, by_value=True)
    tutorial_done = fields.Boolean()


class SignInRequestSchema(ApiSchema):
    id_token = fields.String(required=True, validate=validate.Length(min=1, max=8192))


class SignInSchema(ApiSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)


class SubmissionKeySchema(ApiSchema):
    resource = fields.Enum(SubmittedResource, by_value=True, required=True)
    idempotency_key = fields.String(required=True, validate=IDEMPOTENCY_KEY_LENGTH)


class SubmissionSchema(ApiSchema):
    record_id = fields.UUID(required=True, allow_none=True)
