from marshmallow import fields, validate

from tickwire.core.api.pagination import MAX_PAGE_SIZE, create_page_schema
from tickwire.core.api.schemas import ApiSchema, TimeField
from tickwire.market.models import InstrumentGroup
from tickwire.market.trading_clock import Frame

DEFAULT_CANDLE_COUNT = 500


class InstrumentSchema(ApiSchema):
    symbol = fields.String(required=True)
    platform_symbol = fields.String(
        required=True, metadata={"description": "Its name in MetaTrader."}
    )
    group = fields.Enum(InstrumentGroup, by_value=fields.String, required=True)
    pip_size = fields.Decimal(required=True, as_string=True, metadata={"type": "string"})
    contract_size = fields.Integer(required=True)
    digits = fields.Integer(required=True)
    event_currencies = fields.List(fields.String(), required=True)


class QuoteSchema(ApiSchema):
    """Dumps the cached quotes, which are already in their wire format."""

    symbol = fields.String(required=True)
    bid = fields.Float(required=True)
    ask = fields.Float(required=True)
    change_pct = fields.Float(required=True, attribute="changePct")
    ts = fields.String(required=True, metadata={"format": "date-time"})


class QuoteQuerySchema(ApiSchema):
    symbols = fields.List(fields.String(), data_key="symbol", load_default=list)


class CandleSchema(ApiSchema):
    symbol = fields.String(required=True)
    frame = fields.Enum(Frame, required=True)
    t = TimeField(required=True)
    o = fields.Float(required=True)
    h = fields.Float(required=True)
    l = fields.Float(required=True)  # noqa: E741
    c = fields.Float(required=True)


class CandleQuerySchema(ApiSchema):
    symbol = fields.String(required=True)
    frame = fields.Enum(Frame, required=True)
    before = TimeField(load_default=None)
    cursor = TimeField(load_default=None, metadata={"description": "Overrides `before`."})
    limit = fields.Integer(
        load_default=DEFAULT_CANDLE_COUNT, validate=validate.Range(min=1, max=MAX_PAGE_SIZE)
    )


class SparklineSchema(ApiSchema):
    symbol = fields.String(required=True)
    closes = fields.List(fields.Float(), required=True)


InstrumentPageSchema = create_page_schema(InstrumentSchema)
QuotePageSchema = create_page_schema(QuoteSchema)
CandlePageSchema = create_page_schema(CandleSchema)
SparklinePageSchema = create_page_schema(SparklineSchema)
