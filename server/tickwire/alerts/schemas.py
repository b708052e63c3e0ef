from decimal import Decimal
from typing import Any

from marshmallow import fields, validate

from tickwire.alerts.models import LEAD_MINUTES, AlertType, Condition
from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import IDEMPOTENCY_KEY_LENGTH, ApiSchema, TimeField

MAX_PRICE = 1_000_000_000


class PriceField(fields.Float):
    """Loads a JSON number as the Decimal of its digits."""

    def _deserialize(self, *args: Any, **kwargs: Any) -> Any:
        return Decimal(str(super()._deserialize(*args, **kwargs)))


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
    price = PriceField(validate=validate.Range(min=0, max=MAX_PRICE, min_inclusive=False))
    lead_minutes = fields.Integer(
        strict=True, allow_none=True, validate=validate.OneOf(LEAD_MINUTES)
    )
    sends_figure = fields.Boolean()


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
