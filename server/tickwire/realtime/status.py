"""What a client needs to tell stale prices from a closed market."""

from datetime import datetime
from typing import Any, TypedDict, cast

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
    unavailableSymbols: list[str]


def get_feed_state() -> dict[str, Any]:
    """Return what `mark_feed_alive` stored, or nothing while the price feed or Redis is down."""
    try:
        encoded_state = cast(bytes | None, get_redis().get(FEED_ALIVE_KEY))
    except RedisError:
        return {}
    return orjson.loads(encoded_state) if encoded_state else {}


def get_status() -> Status:
    feed_state = get_feed_state()
    now = get_utc_now()
    return Status(
        serverTime=now,
        feedAlive=bool(feed_state),
        tradingWeek=is_trading_week(now),
        simulated=feed_state.get("simulated", False),
        unavailableSymbols=feed_state.get("unavailableSymbols", []),
    )
