"""The base schema and the field types that all resources share."""

from datetime import UTC, datetime
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema
from pydantic.alias_generators import to_camel

MIN_TIME = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2200, 1, 1, tzinfo=UTC)
IDEMPOTENCY_KEY_LENGTH = validate.Length(min=8, max=100)


def contains_nul(value: object) -> bool:
    if isinstance(value, list):
        return any(contains_nul(item) for item in value)
    return isinstance(value, str) and "\x00" in value


class ApiSchema(Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)

    @validates_schema
    def reject_nul(self, data: dict[str, Any], **kwargs: Any) -> None:
        """Refuse text that contains NUL, which PostgreSQL cannot store or compare."""
        for field_name, value in data.items():
            if contains_nul(value):
                raise ValidationError("Must not contain the NUL character.", field_name)


class TimeField(fields.AwareDateTime):
    """ISO 8601 with an offset; always written in UTC with `Z`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(self._validate_range)

    @staticmethod
    def _validate_range(value: datetime) -> None:
        if not MIN_TIME <= value < MAX_TIME:
            raise ValidationError(f"Must be between {MIN_TIME.year} and {MAX_TIME.year}.")

    def _serialize(self, value: datetime | None, *args: Any, **kwargs: Any) -> str | None:
        return value.astimezone(UTC).isoformat().replace("+00:00", "Z") if value else None


class MoneyField(fields.Decimal):
    """A decimal string with at most two decimal places. Input is refused, never rounded."""

    PATTERN = r"^-?[0-9]{1,15}(\.[0-9]{1,2})?$"

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(places=2, as_string=True, **kwargs)
        self.metadata = {**self.metadata, "pattern": self.PATTERN}

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        error = "Must be a decimal string with at most two decimal places."
        if not isinstance(value, str):
            raise ValidationError(error)
        validate.Regexp(self.PATTERN, error=error)(value)
        return super()._deserialize(value, *args, **kwargs)


class IdempotencyHeadersSchema(ApiSchema):
    idempotency_key = fields.String(
        required=True, data_key="Idempotency-Key", validate=IDEMPOTENCY_KEY_LENGTH
    )
