from marshmallow import fields, validate

from tickwire.core.api.pagination import PageQuerySchema, create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.core.languages import Language
from tickwire.seminars.models import RegistrationStatus


class SeminarSchema(ApiSchema):
    """`registrationId` and `joiningUrl` are null unless the user holds a seat."""

    id = fields.UUID(required=True, attribute="seminar.id")
    title = fields.String(required=True, attribute="seminar.title")
    description = fields.String(required=True, attribute="seminar.description")
    starts_at = TimeField(required=True, attribute="seminar.starts_at")
    ends_at = TimeField(required=True, attribute="seminar.ends_at")
    online = fields.Boolean(required=True, attribute="seminar.online")
    city = fields.String(required=True, allow_none=True, attribute="seminar.city")
    venue = fields.String(required=True, allow_none=True, attribute="seminar.venue")
    language = fields.Enum(Language, by_value=True, required=True, attribute="seminar.language")
    seats = fields.Integer(required=True, attribute="seminar.seats")
    taken = fields.Integer(required=True, attribute="seminar.taken")
    cancelled = fields.Boolean(required=True, attribute="seminar.cancelled")
    version = fields.Integer(required=True, attribute="seminar.version")
    registration_id = fields.UUID(required=True, allow_none=True)
    joining_url = fields.String(required=True, allow_none=True)


class SeminarQuerySchema(PageQuerySchema):
    online = fields.Boolean()
    language = fields.List(fields.Enum(Language, by_value=True))
    city = fields.List(
        fields.String(validate=validate.Length(max=100)), validate=validate.Length(max=100)
    )
    registered = fields.Boolean()


class SeminarFilterOptionsSchema(ApiSchema):
    languages = fields.List(fields.Enum(Language, by_value=True), required=True)
    cities = fields.List(fields.String(), required=True)


class RegistrationRequestSchema(ApiSchema):
    seminar_id = fields.UUID(required=True)


class RegistrationSchema(RegistrationRequestSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(RegistrationStatus, by_value=True, required=True)
    registered_at = TimeField(required=True)


SeminarPageSchema = create_page_schema(SeminarSchema)
RegistrationPageSchema = create_page_schema(RegistrationSchema)
