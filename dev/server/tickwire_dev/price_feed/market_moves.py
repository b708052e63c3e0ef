"""How another dev process makes the random walk jump and widens its spreads.

    request_move(redis, MarketMove("EUR/USD", -40, "USD", spread_factor=8, spread_seconds=30))

lowers EUR/USD by 40 pips by raising the dollar, so every USD pair moves with it, and widens the
spreads of those pairs 8 times, falling back to the usual over 30 seconds.
"""

from typing import NamedTuple, cast

import orjson
from redis import Redis

MOVES_KEY = "dev:market_moves"
MOVES_TTL_SECONDS = 30
MAX_MOVES_PER_STEP = 100


class MarketMove(NamedTuple):
    symbol: str
    pips: float
    currency: str | None = None
    """Which of the two in `symbol` moves. By default the base, or the quote if the base is USD."""
    spread_factor: float = 1
    spread_seconds: float = 0


def request_move(redis: Redis, move: MarketMove) -> None:
    pipeline = redis.pipeline()
    pipeline.rpush(MOVES_KEY, orjson.dumps(list(move)))
    pipeline.expire(MOVES_KEY, MOVES_TTL_SECONDS)
    pipeline.execute()


def pop_moves(redis: Redis) -> list[MarketMove]:
    encoded_moves = cast(list[bytes] | None, redis.lpop(MOVES_KEY, MAX_MOVES_PER_STEP))
    return [MarketMove(*orjson.loads(encoded)) for encoded in encoded_moves or []]
