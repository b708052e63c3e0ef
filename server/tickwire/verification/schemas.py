import unicodedata
from typing import Any

import phonenumbers
from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, ValidationError, fields, validate

from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.verification.models import DocumentKind, DocumentStatus


class DocumentSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = fields.Enum(DocumentKind, by_value=True, required=True)
    status = fields.Enum(DocumentStatus, by_value=True, required=True)
    file_uri = fields.Function(
        lambda document: f"/api/documents/{document.id}/file",
        required=True,
        metadata={"type": "string"},
    )
    file_name = fields.String(required=True)
    mime = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
    reason = fields.String(required=True, allow_none=True)
    updated_at = TimeField(required=True)


DocumentPageSchema = create_page_schema(DocumentSchema)


class UploadFormSchema(ApiSchema):
    class Meta:
        unknown = EXCLUDE

    kind = fields.Enum(DocumentKind, by_value=True, required=True)


class UploadFileSchema(ApiSchema):
    file = Upload(required=True)


# Persian and Indic names are spelled with the zero-width non-joiner and joiner.
JOINERS = "\u200c\u200d"
NAME_PUNCTUATION = " .,-/@'\u2018\u2019\u00b7\u30fb" + JOINERS
COUNTRIES_WITHOUT_NUMBERING_PLAN = {"AQ", "BV", "GS", "HM", "PN", "TF", "UM"}
COUNTRIES = sorted(phonenumbers.SUPPORTED_REGIONS | COUNTRIES_WITHOUT_NUMBERING_PLAN)


class LineField(fields.String):
    """One line of text: NFC, single spaces, no control characters or direction marks."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = unicodedata.normalize("NFC", super()._deserialize(*args, **kwargs))
        visible_text = "".join(
            character
            for character in text
            if character.isspace()
            or character in JOINERS
            or unicodedata.category(character) not in ("Cc", "Cf")
        )
        return " ".join(visible_text.split())


class CountryField(fields.String):
    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(*args, **kwargs).strip().upper()


def validate_name(name: str) -> None:
    """Accept letters and combining marks of any script, and the punctuation of names."""
    categories = {unicodedata.category(each)[0] for each in name if each not in NAME_PUNCTUATION}
    if name and categories not in ({"L"}, {"L", "M"}):
        raise ValidationError("Must consist of letters, without digits or symbols.")


class ProfileUpdateSchema(ApiSchema):
    class Meta:
        unknown = EXCLUDE

    first_name = LineField(required=True, validate=[validate.Length(1, 100), validate_name])
    last_name = LineField(load_default="", validate=[validate.Length(max=100), validate_name])
    dob = fields.Date(required=True)
    country = CountryField(
        required=True,
        validate=validate.OneOf(COUNTRIES, error="Must be an ISO 3166-1 alpha-2 code."),
    )
    phone = LineField(required=True, validate=validate.Length(1, 40))
    address_line = LineField(required=True, validate=validate.Length(1, 200))
    city = LineField(required=True, validate=validate.Length(1, 100))
    postcode = LineField(load_default="", validate=validate.Length(max=20))


class ProfileSchema(ApiSchema):
    """Until the profile is first saved, its text fields are empty and `dob` is null."""

    first_name = fields.String(required=True)
    last_name = fields.String(required=True)
    dob = fields.Date(required=True, allow_none=True)
    country = fields.String(required=True)
    phone = fields.String(required=True)
    address_line = fields.String(required=True)
    city = fields.String(required=True)
    postcode = fields.String(required=True)
    complete = fields.Boolean(required=True)
    identity_locked = fields.Boolean(required=True)
