from datetime import datetime

from flask import Response

from tickwire.core.api.pagination import Page
from tickwire.core.api.shared_replies import SharedBlueprint
from tickwire.market import schemas, service
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument
from tickwire.market.quote_cache import Quote
from tickwire.market.trading_clock import Frame

blueprint = SharedBlueprint("market", __name__)


@blueprint.get("/instruments")
@blueprint.response(200, schemas.InstrumentPageSchema)
def get_instruments() -> Page[Instrument]:
    """List the whole catalogue, in display order."""
    return Page(list_instruments())


@blueprint.get("/quotes")
@blueprint.arguments(schemas.QuoteQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, schemas.QuotePageSchema)
def get_quotes(symbols: list[str]) -> Page[Quote]:
    """List the latest quote of each given symbol, or of all. A symbol without one is omitted."""
    return Page(service.list_quotes(set(symbols)))


@blueprint.get("/candles")
@blueprint.arguments(schemas.CandleQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, schemas.CandlePageSchema)
def get_candles(
    symbol: str, frame: Frame, before: datetime | None, cursor: datetime | None, limit: int
) -> Response:
    """List the newest bid candles that start before `before`, oldest first.

    `nextCursor` is the `before` of the next older page.
    """
    body = service.build_candle_page(symbol, frame, cursor or before, limit)
    return Response(body, mimetype="application/json")


@blueprint.get("/sparklines")
@blueprint.response(200, schemas.SparklinePageSchema)
def get_sparklines() -> Response:
    """List the last 24 H1 closes of every instrument, oldest first."""
    return Response(service.build_sparkline_page(), mimetype="application/json")
