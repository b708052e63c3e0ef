from marshmallow import fields, validate

from tickwire.accounts.schemas import AccountSchema
from tickwire.core.api.schemas import ApiSchema, MoneyField, TimeField


class PositionSchema(ApiSchema):
    id = fields.String(required=True)
    symbol = fields.String(
        required=True, metadata={"description": "The catalogue's, or else the platform's."}
    )
    platform_symbol = fields.String(required=True)
    is_in_catalogue = fields.Boolean(required=True)
    side = fields.String(required=True, validate=validate.OneOf(["buy", "sell"]))
    lots = fields.Decimal(required=True, as_string=True, metadata={"type": "string"})
    open_price = fields.Float(required=True)
    opened_at = TimeField(required=True)
    stop_loss = fields.Float(required=True, allow_none=True)
    take_profit = fields.Float(required=True, allow_none=True)
    swap = MoneyField(required=True)
    profit = MoneyField(required=True)


class PositionPageSchema(ApiSchema):
    items = fields.List(fields.Nested(PositionSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    account = fields.Nested(
        AccountSchema, required=True, metadata={"description": "From the same reading."}
    )
    is_reported = fields.Boolean(
        required=True, metadata={"description": "False until the bridge reports positions."}
    )


class ExposureQuerySchema(ApiSchema):
    event_id = fields.UUID(required=True)


class ExposureResultSchema(ApiSchema):
    amount = MoneyField(required=True)
    equity_pct = fields.Float(required=True, allow_none=True)


class ExposureStopSchema(ApiSchema):
    position = fields.Nested(PositionSchema, required=True)
    distance_pips = fields.Float(required=True)
    reached_count = fields.Integer(required=True)


class ExposureSchema(ApiSchema):
    currency = fields.String(required=True)
    window_minutes = fields.Integer(required=True)
    sample_size = fields.Integer(required=True)
    typical = fields.Nested(
        ExposureResultSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The median of the absolute results."},
    )
    worst = fields.Nested(ExposureResultSchema, required=True, allow_none=True)
    positions = fields.List(fields.Nested(PositionSchema), required=True)
    omitted_positions = fields.List(
        fields.Nested(PositionSchema),
        required=True,
        metadata={"description": "Not replayed, for lack of a quote or of history."},
    )
    stops = fields.List(
        fields.Nested(ExposureStopSchema),
        required=True,
        metadata={"description": "The most often reached first."},
    )
