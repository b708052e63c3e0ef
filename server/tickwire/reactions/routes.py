import uuid
from datetime import datetime

from flask import Response

from tickwire.core.api.blueprint import Blueprint
from tickwire.core.api.json import encode_json
from tickwire.core.api.pagination import Page
from tickwire.market.instruments import list_instruments
from tickwire.market.response_cache import ResponseCache
from tickwire.market.trading_clock import Frame
from tickwire.reactions import schemas
from tickwire.reactions.markers import Marker, list_markers
from tickwire.reactions.measurement import BasePrice, list_base_prices
from tickwire.reactions.service import ReactionHistory, get_reaction_history
from tickwire.reactions.spreads import list_usual_spreads

blueprint = Blueprint("reactions", __name__)

# Every app asks for the same page, which reads a day of minutes for each instrument.
spread_page_cache = ResponseCache(lifetime_seconds=60, max_entry_count=2)


def build_spread_page() -> bytes:
    page = Page(list_usual_spreads(list_instruments()))
    return encode_json(schemas.UsualSpreadPageSchema().dump(page))


@blueprint.get("/events/<uuid:event_id>/reactions")
@blueprint.arguments(schemas.ReactionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReactionHistorySchema)
def get_reactions(event_id: uuid.UUID, symbol: str) -> ReactionHistory:
    """List what the last 12 releases of the event's series did to the bid, newest first.

    The event itself is included once it is past. A release without M1 candles is omitted.
    """
    return get_reaction_history(event_id, symbol)


@blueprint.get("/spreads")
@blueprint.response(200, schemas.UsualSpreadPageSchema)
def get_usual_spreads() -> Response:
    """List the usual spread of each instrument that has enough stored minutes."""
    body = spread_page_cache.get_body("spreads", build_spread_page)
    return Response(body, mimetype="application/json")


@blueprint.get("/base-prices")
@blueprint.arguments(schemas.BasePriceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.BasePricePageSchema)
def get_base_prices(symbols: list[str], instant: datetime) -> Page[BasePrice]:
    """List the bid from which a move since `at` is measured. A symbol without one is omitted."""
    return Page(list_base_prices(symbols, instant))


@blueprint.get("/markers")
@blueprint.arguments(schemas.MarkerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.MarkerPageSchema)
def get_markers(
    symbol: str, frame: Frame, start_time: datetime, end_time: datetime
) -> Page[Marker]:
    """Count the instrument's events and headlines in each candle that has any, oldest first."""
    return Page(list_markers(symbol, frame, start_time, end_time))
