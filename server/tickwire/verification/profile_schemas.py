import unicodedata
from typing import Any

import phonenumbers
from marshmallow import EXCLUDE, ValidationError, fields, validate

from tickwire.core.api.schemas import ApiSchema

# Persian and Indic names are spelled with the zero-width non-joiner and joiner.
JOINERS = "\u200c\u200d"
APOSTROPHES = "'`\u00b4\u2018\u2019\u2032\u05f3\u05f4"
# Chinese, Japanese and Tibetan separate the parts of a name with a dot.
NAME_SEPARATORS = "\u00b7\u2022\u2027\u30fb\uff0e\uff65\u0f0b"
NAME_PUNCTUATION = " .,/@" + APOSTROPHES + NAME_SEPARATORS + JOINERS
DASH_CATEGORY = "Pd"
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
    categories = {
        unicodedata.category(character) for character in name if character not in NAME_PUNCTUATION
    }
    major_categories = {category[0] for category in categories - {DASH_CATEGORY}}
    if name and major_categories not in ({"L"}, {"L", "M"}):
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
    replace_identity = fields.Boolean(
        load_default=False,
        metadata={
            "description": "Permits a change of a locked name or date of birth, after which the "
            "client sends a new proof of identity."
        },
    )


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
