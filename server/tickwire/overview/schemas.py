from marshmallow import fields, validate

from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.overview.strength import Period
from tickwire.overview.trading_sessions import LOCAL_HOURS


class StrengthQuerySchema(ApiSchema):
    period = fields.Enum(Period, by_value=fields.String, load_default=Period.TODAY)


class CurrencyStrengthSchema(ApiSchema):
    currency = fields.String(required=True)
    change_pct = fields.Float(required=True)


class DayRangeSchema(ApiSchema):
    symbol = fields.String(required=True)
    t = TimeField(required=True, metadata={"description": "The start of the trading day."})
    high = fields.Float(required=True)
    low = fields.Float(required=True)
    change_pct = fields.Float(required=True)
    range_pips = fields.Float(required=True)
    usual_pips = fields.Float(
        required=True,
        allow_none=True,
        metadata={"description": "The mean range of the 14 trading days before."},
    )


class TradingDayPageSchema(ApiSchema):
    next_cursor = fields.String(required=True, allow_none=True)
    trading_date = fields.Date(required=True)
    is_weekend = fields.Boolean(
        required=True, metadata={"description": "Whether the figures are Friday's last."}
    )


class CurrencyStrengthPageSchema(TradingDayPageSchema):
    items = fields.List(fields.Nested(CurrencyStrengthSchema), required=True)


class DayRangePageSchema(TradingDayPageSchema):
    items = fields.List(fields.Nested(DayRangeSchema), required=True)


class RateChangeSchema(ApiSchema):
    points = fields.Float(required=True, metadata={"description": "Percentage points."})
    time = TimeField(required=True)


class PolicyRateSchema(ApiSchema):
    currency = fields.String(required=True)
    rate = fields.Float(required=True, allow_none=True)
    last_change = fields.Nested(RateChangeSchema, required=True, allow_none=True)
    next_meeting = TimeField(required=True, allow_none=True)
    event_id = fields.UUID(
        required=True, metadata={"description": "The next decision, or else the last one."}
    )


class TradingSessionSchema(ApiSchema):
    centre = fields.String(required=True, validate=validate.OneOf(list(LOCAL_HOURS)))
    opens_at = TimeField(required=True)
    closes_at = TimeField(required=True)


PolicyRatePageSchema = create_page_schema(PolicyRateSchema)
TradingSessionPageSchema = create_page_schema(TradingSessionSchema)
