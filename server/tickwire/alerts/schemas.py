from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validate, validates

from tickwire.alerts.models import LEAD_MINUTES, WINDOW_MINUTES, AlertType, Condition
from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import IDEMPOTENCY_KEY_LENGTH, ApiSchema, TimeField
from tickwire.core.text_search import tokenize_query

MAX_PRICE = 1_000_000_000
MAX_PIPS = 1_000_000
MAX_NOTE_LENGTH = 100
MAX_KEYWORD_LENGTH = 50
MAX_NEWS_SYMBOLS = 30


class DecimalNumberField(fields.Float):
    """Loads a JSON number as the Decimal of its digits."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        return Decimal(str(super()._deserialize(*args, **kwargs)))


class OptionalLineField(fields.String):
    """Loads text as one line with single spaces, and blank text as None."""

    def __init__(self, max_length: int) -> None:
        super().__init__(allow_none=True, metadata={"maxLength": max_length})
        self._validate_length = validate.Length(max=max_length)

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        line = " ".join(super()._deserialize(*args, **kwargs).split())
        return self._validate_length(line) or None


class AlertEventSchema(ApiSchema):
    id = fields.UUID(required=True)
    time = TimeField(required=True)
    all_day = fields.Boolean(required=True)
    country = fields.String(required=True)
    currency = fields.String(required=True, allow_none=True)
    title = fields.String(required=True)
    impact = fields.Integer(required=True)
    actual = fields.String(required=True, allow_none=True)
    forecast = fields.String(required=True, allow_none=True)
    previous = fields.String(required=True, allow_none=True)
    cancelled = fields.Boolean(required=True)


class AlertSchema(ApiSchema):
    id = fields.UUID(required=True)
    type = fields.Enum(AlertType, by_value=True, required=True)
    symbol = fields.String(required=True, allow_none=True)
    condition = fields.Enum(Condition, by_value=True, required=True, allow_none=True)
    price = fields.Float(required=True, allow_none=True)
    pips = fields.Float(required=True, allow_none=True)
    window_minutes = fields.Integer(required=True, allow_none=True)
    note = fields.String(required=True, allow_none=True)
    symbols = fields.List(fields.String(), required=True)
    keyword = fields.String(required=True, allow_none=True)
    repeats = fields.Boolean(required=True)
    upcoming_events = fields.List(fields.Nested(AlertEventSchema), required=True)
    event_id = fields.UUID(required=True, allow_none=True)
    event = fields.Nested(AlertEventSchema, required=True, allow_none=True)
    lead_minutes = fields.Integer(required=True, allow_none=True)
    sends_figure = fields.Boolean(required=True)
    active = fields.Boolean(required=True)
    fired_at = TimeField(required=True, allow_none=True)
    created_at = TimeField(required=True)


AlertPageSchema = create_page_schema(AlertSchema)


class EditableAlertFieldsSchema(ApiSchema):
    condition = fields.Enum(Condition, by_value=True)
    price = DecimalNumberField(validate=validate.Range(min=0, max=MAX_PRICE, min_inclusive=False))
    lead_minutes = fields.Integer(
        strict=True, allow_none=True, validate=validate.OneOf(LEAD_MINUTES)
    )
    sends_figure = fields.Boolean()
    repeats = fields.Boolean()
    pips = DecimalNumberField(validate=validate.Range(min=1, max=MAX_PIPS))
    window_minutes = fields.Integer(strict=True, validate=validate.OneOf(WINDOW_MINUTES))
    note = OptionalLineField(MAX_NOTE_LENGTH)
    symbols = fields.List(fields.String(), validate=validate.Length(max=MAX_NEWS_SYMBOLS))
    keyword = OptionalLineField(MAX_KEYWORD_LENGTH)

    @validates("keyword")
    def validate_keyword(self, keyword: str | None, **_: Any) -> None:
        if keyword and not tokenize_query(keyword):
            raise ValidationError("keyword must contain a letter or a digit.")


class AlertCreationSchema(EditableAlertFieldsSchema):
    alert_type = fields.Enum(AlertType, by_value=True, required=True, data_key="type")
    symbol = fields.String()
    event_id = fields.UUID()


class AlertCreationHeadersSchema(ApiSchema):
    idempotency_key = fields.String(data_key="Idempotency-Key", validate=IDEMPOTENCY_KEY_LENGTH)


class AlertUpdateSchema(EditableAlertFieldsSchema):
    active = fields.Boolean()


class ScheduledReminderSchema(ApiSchema):
    fire_at = TimeField(required=True)
    lead_minutes = fields.Integer(required=True)
    events = fields.List(fields.Nested(AlertEventSchema), required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)


ScheduledReminderPageSchema = create_page_schema(ScheduledReminderSchema)
