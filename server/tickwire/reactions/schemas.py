from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tickwire.core.api.pagination import create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.economic_calendar.schemas import FilterValuesField, SurpriseSchema
from tickwire.market.instruments import SYMBOL_PATTERN
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame
from tickwire.reactions.markers import MAX_CANDLE_COUNT

MAX_BASE_PRICE_SYMBOLS = 30
MAX_TYPICAL_MOVE_EVENTS = 50


def create_window_field(value_field: fields.Field[Any], **options: Any) -> fields.Dict:
    metadata = {"description": 'Keyed by the minutes after the release: "5", "15" and "60".'}
    return fields.Dict(fields.String(), value_field, required=True, metadata=metadata, **options)


def create_pips_field(**options: Any) -> fields.Float:
    return fields.Float(required=True, allow_none=True, **options)


class ReactionQuerySchema(ApiSchema):
    symbol = fields.String(required=True)


class SimultaneousEventSchema(ApiSchema):
    id = fields.UUID(required=True)
    country = fields.String(required=True)
    title = fields.String(required=True)


class ReactionSchema(ApiSchema):
    event_id = fields.UUID(required=True, attribute="event.id")
    time = TimeField(required=True, attribute="event.time")
    actual = fields.String(required=True, allow_none=True, attribute="event.actual")
    forecast = fields.String(required=True, allow_none=True, attribute="event.forecast")
    surprise = fields.Nested(
        SurpriseSchema, required=True, allow_none=True, attribute="event.surprise"
    )
    move_pips = create_window_field(create_pips_field(), attribute="measurement.move_pips")
    range_pips = create_window_field(create_pips_field(), attribute="measurement.range_pips")
    peak_spread_pips = create_pips_field(attribute="measurement.peak_spread_pips")
    simultaneous_events = fields.List(fields.Nested(SimultaneousEventSchema), required=True)


class DirectionCountsSchema(ApiSchema):
    sample_size = fields.Integer(required=True)
    higher_count = fields.Integer(required=True)
    lower_count = fields.Integer(required=True)


class ContinuationSchema(ApiSchema):
    sample_size = fields.Integer(required=True)
    count = fields.Integer(required=True)


class WindowSummarySchema(ApiSchema):
    sample_size = fields.Integer(required=True)
    median_move_pips = create_pips_field(metadata={"description": "Of the absolute moves."})
    median_range_pips = create_pips_field()
    above_forecast = fields.Nested(DirectionCountsSchema, required=True)
    below_forecast = fields.Nested(DirectionCountsSchema, required=True)
    continuation = fields.Nested(ContinuationSchema, required=True, allow_none=True)


class SpreadSummarySchema(ApiSchema):
    sample_size = fields.Integer(required=True)
    usual_pips = create_pips_field()
    median_peak_pips = create_pips_field()
    max_peak_pips = create_pips_field()
    recovery_minutes = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Until the spread is not wide."}
    )
    recovery_sample_size = fields.Integer(required=True)


class ReactionHistorySchema(ApiSchema):
    items = fields.List(fields.Nested(ReactionSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    windows = create_window_field(fields.Nested(WindowSummarySchema))
    spread = fields.Nested(SpreadSummarySchema, required=True)
    simultaneous_events = fields.List(fields.Nested(SimultaneousEventSchema), required=True)


class PairSummarySchema(ApiSchema):
    symbol = fields.String(required=True)
    windows = create_window_field(fields.Nested(WindowSummarySchema))
    spread = fields.Nested(SpreadSummarySchema, required=True)


class TypicalMoveQuerySchema(ApiSchema):
    event_ids = FilterValuesField(fields.UUID(), "eventId", MAX_TYPICAL_MOVE_EVENTS)
    symbol = fields.String(load_default=None, validate=validate.Regexp(f"^{SYMBOL_PATTERN}$"))


class TypicalMoveSchema(ApiSchema):
    event_id = fields.UUID(required=True)
    symbol = fields.String(required=True)
    pips = fields.Float(required=True, metadata={"description": "The median 15-minute move."})
    sample_size = fields.Integer(required=True)


class UsualSpreadSchema(ApiSchema):
    symbol = fields.String(required=True)
    usual_pips = fields.Float(required=True)
    wide_pips = fields.Float(
        required=True, metadata={"description": "A spread of at least this is unusually wide."}
    )
    minute_count = fields.Integer(required=True)


class BasePriceQuerySchema(ApiSchema):
    symbols = fields.List(
        fields.String(),
        data_key="symbol",
        load_default=list,
        validate=validate.Length(max=MAX_BASE_PRICE_SYMBOLS),
    )
    instant = TimeField(data_key="at", required=True)


class BasePriceSchema(ApiSchema):
    symbol = fields.String(required=True)
    price = fields.Float(required=True)


class MarkerQuerySchema(ApiSchema):
    symbol = fields.String(required=True)
    frame = fields.Enum(Frame, required=True)
    start_time = TimeField(data_key="from", required=True, metadata={"description": "Inclusive."})
    end_time = TimeField(data_key="to", required=True, metadata={"description": "Exclusive."})

    @validates_schema
    def check_period(self, data: dict[str, Any], **kwargs: Any) -> None:
        candle_count = (data["end_time"] - data["start_time"]) / FRAME_DURATIONS[data["frame"]]
        if not 0 <= candle_count <= MAX_CANDLE_COUNT:
            raise ValidationError(f"Must be 0 to {MAX_CANDLE_COUNT} candles after `from`.", "to")


class MarkerSchema(ApiSchema):
    t = TimeField(required=True, metadata={"description": "The start of the candle."})
    event_count = fields.Integer(required=True)
    headline_count = fields.Integer(required=True)
    country = fields.String(
        required=True, allow_none=True, metadata={"description": "Of the most volatile event."}
    )
    impact = fields.Integer(required=True, allow_none=True)


PairSummaryPageSchema = create_page_schema(PairSummarySchema)
TypicalMovePageSchema = create_page_schema(TypicalMoveSchema)
UsualSpreadPageSchema = create_page_schema(UsualSpreadSchema)
BasePricePageSchema = create_page_schema(BasePriceSchema)
MarkerPageSchema = create_page_schema(MarkerSchema)
