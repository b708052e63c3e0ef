"""Reads quotes and candles for the API.

Candles are the hottest read, so their JSON skips the ORM and the schemas,
and requests for the same chart share one query.
"""

from collections.abc import Collection
from datetime import datetime
from functools import partial

import orjson
import sqlalchemy as sa

from tickwire.api.json import encode_json
from tickwire.database import db
from tickwire.market.candles import list_latest_candles
from tickwire.market.instruments import get_instrument, list_symbols
from tickwire.market.quote_cache import Quote, get_quotes
from tickwire.market.response_cache import ResponseCache
from tickwire.market.trading_clock import Frame

SPARKLINE_LENGTH = 24

response_cache = ResponseCache(lifetime_seconds=1, max_entry_count=256)

SELECT_CANDLE_PAGE = sa.text("""
    SELECT
        string_agg(CAST(row_to_json(item) AS text), ',' ORDER BY page.t) AS encoded_items,
        min(page.t) AS oldest_time,
        min(page.t) > (
            SELECT min(t) FROM candles WHERE symbol = :symbol AND frame = :frame
        ) AS has_older_candles
    FROM (
        SELECT * FROM candles
        WHERE symbol = :symbol AND frame = :frame
            AND t < coalesce(CAST(:before AS timestamptz), 'infinity')
        ORDER BY t DESC LIMIT :limit
    ) AS page,
    LATERAL (
        SELECT symbol, frame, to_char(t, 'YYYY-MM-DD"T"HH24\\:MI\\:SS"Z"') AS t, o, h, l, c
    ) AS item
""")


def list_quotes(symbols: Collection[str]) -> list[Quote]:
    """Return the quotes of `symbols`, or of all instruments if it is empty, in catalogue order."""
    return get_quotes([symbol for symbol in list_symbols() if not symbols or symbol in symbols])


def build_candle_page(symbol: str, frame: Frame, before: datetime | None, limit: int) -> bytes:
    get_instrument(symbol)
    parameters = {"symbol": symbol, "frame": frame, "before": before, "limit": limit}
    page = db.session.execute(SELECT_CANDLE_PAGE, parameters).one()
    return encode_json(
        {
            "items": orjson.Fragment(f"[{page.encoded_items or ''}]"),
            "nextCursor": page.oldest_time if page.has_older_candles else None,
        }
    )


def get_candle_page(symbol: str, frame: Frame, before: datetime | None, limit: int) -> bytes:
    """Return the JSON page of the newest `limit` candles that start before `before`."""
    arguments = (symbol, frame, before, limit)
    return response_cache.get_body(arguments, partial(build_candle_page, *arguments))


def build_sparkline_page() -> bytes:
    closes: dict[str, list[float]] = {symbol: [] for symbol in list_symbols()}
    for candle in list_latest_candles(list(closes), [Frame.H1], SPARKLINE_LENGTH):
        closes[candle.symbol].append(candle.c)
    items = [{"symbol": symbol, "closes": values} for symbol, values in closes.items()]
    return encode_json({"items": items, "nextCursor": None})


def get_sparkline_page() -> bytes:
    return response_cache.get_body("sparklines", build_sparkline_page)
