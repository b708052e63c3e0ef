"""The latest quote of each symbol, which the feed keeps in Redis."""

from collections.abc import Sequence
from typing import TypedDict, cast

import orjson

from tickwire.api.json import encode_json
from tickwire.context import get_redis

QUOTES_KEY = "quotes"


class Quote(TypedDict):
    """A quote in its wire format; `ts` is ISO 8601."""

    symbol: str
    bid: float
    ask: float
    changePct: float
    ts: str


def store_quotes(quotes: Sequence[Quote]) -> None:
    get_redis().hset(QUOTES_KEY, mapping={quote["symbol"]: encode_json(quote) for quote in quotes})


def get_quotes(symbols: Sequence[str]) -> list[Quote]:
    """Return the quotes of those `symbols` that have one."""
    if not symbols:
        return []
    encoded_quotes = cast(list[bytes | None], get_redis().hmget(QUOTES_KEY, list(symbols)))
    return [orjson.loads(encoded) for encoded in encoded_quotes if encoded]
