"""What the feed keeps in Redis: the latest quote of each symbol, and its own status."""

from collections.abc import Sequence
from typing import TypedDict, cast

import orjson

from tickwire.core.api.json import encode_json
from tickwire.core.context import get_redis

QUOTES_KEY = "quotes"
FEED_ALIVE_KEY = "feed:alive"
FEED_ALIVE_TTL_SECONDS = 10


class Quote(TypedDict):
    """A quote in its wire format; `ts` is ISO 8601."""

    symbol: str
    bid: float
    ask: float
    changePct: float
    ts: str


def store_quotes(quotes: Sequence[Quote]) -> None:
    if quotes:
        get_redis().hset(
            QUOTES_KEY, mapping={quote["symbol"]: encode_json(quote) for quote in quotes}
        )


def get_quotes(symbols: Sequence[str]) -> list[Quote]:
    """Return the quotes of those `symbols` that have one."""
    if not symbols:
        return []
    encoded_quotes = cast(list[bytes | None], get_redis().hmget(QUOTES_KEY, list(symbols)))
    return [orjson.loads(encoded) for encoded in encoded_quotes if encoded]


def mark_feed_alive(*, simulated: bool, unavailable_symbols: Sequence[str] = ()) -> None:
    status = encode_json({"simulated": simulated, "unavailableSymbols": unavailable_symbols})
    get_redis().set(FEED_ALIVE_KEY, status, ex=FEED_ALIVE_TTL_SECONDS)
