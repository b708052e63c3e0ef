import uuid
from collections.abc import Sequence
from datetime import datetime

from flask import Response

from tickwire.core.api.pagination import Page
from tickwire.core.api.shared_replies import SharedBlueprint
from tickwire.market.instruments import list_symbols
from tickwire.market.trading_clock import Frame
from tickwire.reactions import schemas, shared_bodies
from tickwire.reactions.markers import Marker, list_markers
from tickwire.reactions.measurement import BasePrice, list_base_prices

blueprint = SharedBlueprint("reactions", __name__)


def create_response(body: bytes) -> Response:
    return Response(body, mimetype="application/json")


@blueprint.get("/events/<uuid:event_id>/reactions")
@blueprint.arguments(schemas.ReactionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ReactionHistorySchema)
def get_reactions(event_id: uuid.UUID, symbol: str) -> Response:
    """List what the last 12 releases of the event's series did to the bid, newest first.

    The event itself is included once it is past. A release without M1 candles is omitted.
    """
    return create_response(shared_bodies.get_reactions_body(event_id, symbol))


@blueprint.get("/events/<uuid:event_id>/pairs")
@blueprint.response(200, schemas.PairSummaryPageSchema)
def get_pair_summaries(event_id: uuid.UUID) -> Response:
    """Summarise the series' reactions for each instrument of the event's currency that has any."""
    return create_response(shared_bodies.get_pairs_body(event_id))


@blueprint.get("/typical-moves")
@blueprint.arguments(schemas.TypicalMoveQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.TypicalMovePageSchema)
def get_typical_moves(symbol: str | None, event_ids: Sequence[uuid.UUID] = ()) -> Response:
    """List the typical move of up to 50 events. An event without reactions is omitted.

    Without `symbol`, each is measured on the catalogue's first instrument of its currency.
    """
    return create_response(shared_bodies.get_typical_moves_body(event_ids, symbol))


@blueprint.get("/spreads")
@blueprint.response(200, schemas.UsualSpreadPageSchema)
def get_usual_spreads() -> Response:
    """List the usual spread of each instrument that has enough stored minutes."""
    return create_response(shared_bodies.get_spreads_body())


@blueprint.get("/base-prices")
@blueprint.arguments(schemas.BasePriceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.BasePricePageSchema)
def get_base_prices(symbols: list[str], instant: datetime) -> Page[BasePrice]:
    """List the bid from which a move since `at` is measured, for each given symbol or for all.

    A symbol without one is omitted.
    """
    return Page(list_base_prices(symbols or list_symbols(), instant))


@blueprint.get("/markers")
@blueprint.arguments(schemas.MarkerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.MarkerPageSchema)
def get_markers(
    symbol: str, frame: Frame, start_time: datetime, end_time: datetime
) -> Page[Marker]:
    """Count the instrument's events and headlines in each candle that has any, oldest first."""
    return Page(list_markers(symbol, frame, start_time, end_time))
