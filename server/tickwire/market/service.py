"""Reads quotes and candles for the API.

Candles are the most frequent read, so their JSON skips the ORM and the schemas.
"""

from collections.abc import Collection
from datetime import UTC, datetime

import orjson

from tickwire.core.api.json import encode_json
from tickwire.core.database import get_utc_now
from tickwire.market.candles import CandleValues, fetch_candle_values, list_latest_candles
from tickwire.market.instruments import get_instrument, list_symbols
from tickwire.market.quote_cache import Quote, get_quotes
from tickwire.market.trading_clock import Frame

SPARKLINE_LENGTH = 24


def list_quotes(symbols: Collection[str]) -> list[Quote]:
    """Return the quotes of `symbols`, or of all instruments if it is empty, in catalogue order."""
    return get_quotes([symbol for symbol in list_symbols() if not symbols or symbol in symbols])


def add_open_minute(symbol: str, frame: Frame, values: CandleValues) -> CandleValues:
    """Return `values` with the open minute's bids, if they are those of the newest candle."""
    for candle in list_latest_candles([symbol], [frame]):
        if candle.t.astimezone(UTC).replace(tzinfo=None) == values[0]:
            return values[0], candle.o, candle.h, candle.l, candle.c
    return values


def build_candle_page(symbol: str, frame: Frame, before: datetime | None, limit: int) -> bytes:
    """Return the JSON page of the newest `limit` candles that start before `before`."""
    rows = fetch_candle_values(symbol, frame, before, limit + 1)
    if not rows:
        # Refuses a symbol that is not in the catalogue.
        get_instrument(symbol)
    elif before is None or before > get_utc_now():
        rows[0] = add_open_minute(symbol, frame, rows[0])
    frame_name = frame.value
    items = [
        {"symbol": symbol, "frame": frame_name, "t": t, "o": o, "h": high, "l": low, "c": c}
        for t, o, high, low, c in reversed(rows[:limit])
    ]
    page = {"items": items, "nextCursor": items[0]["t"] if len(rows) > limit else None}
    return orjson.dumps(page, option=orjson.OPT_NAIVE_UTC | orjson.OPT_UTC_Z)


def build_sparkline_page() -> bytes:
    closes: dict[str, list[float]] = {symbol: [] for symbol in list_symbols()}
    for candle in list_latest_candles(list(closes), [Frame.H1], SPARKLINE_LENGTH):
        closes[candle.symbol].append(candle.c)
    items = [{"symbol": symbol, "closes": values} for symbol, values in closes.items()]
    return encode_json({"items": items, "nextCursor": None})
