"""What a client needs to tell stale prices from a closed market."""

from datetime import datetime
from typing import TypedDict, cast

import orjson
from redis import RedisError

from tickwire.core.context import get_redis
from tickwire.core.database import get_utc_now
from tickwire.market.quote_cache import FEED_ALIVE_KEY
from tickwire.market.trading_clock import is_trading_week


class Status(TypedDict):
    """The status in its wire format."""

    serverTime: datetime
    feedAlive: bool
    tradingWeek: bool
    simulated: bool


def get_feed_state() -> dict[str, bool] | None:
    """Return None while the feed is down, or Redis, which carries its quotes."""
    try:
        encoded_state = cast(bytes | None, get_redis().get(FEED_ALIVE_KEY))
    except RedisError:
        return None
    return orjson.loads(encoded_state) if encoded_state else None


def get_status() -> Status:
    feed_state = get_feed_state()
    now = get_utc_now()
    return Status(
        serverTime=now,
        feedAlive=feed_state is not None,
        tradingWeek=is_trading_week(now),
        simulated=feed_state is not None and feed_state["simulated"],
    )
