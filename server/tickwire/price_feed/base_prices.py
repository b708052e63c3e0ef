"""Publishes the bids from which apps measure a move since the minute that has just started."""

from collections.abc import Iterable
from datetime import datetime

from tickwire.market.base_prices import MAX_CLOSE_AGE
from tickwire.price_feed.live_instrument import LiveInstrument
from tickwire.reactions.measurement import get_minute_start
from tickwire.realtime.bus import CALENDAR_ROOM, RoomEvent


class BasePricePublisher:
    def __init__(self, now: datetime) -> None:
        self._minute_start = get_minute_start(now)

    def pop_events(self, instruments: Iterable[LiveInstrument], now: datetime) -> list[RoomEvent]:
        """Return `basePrices` once a minute, with the items of GET /base-prices."""
        start = get_minute_start(now)
        if start <= self._minute_start:
            return []
        self._minute_start = start
        items = [
            {"symbol": instrument.symbol, "price": tick.bid}
            for instrument in instruments
            if (tick := instrument.find_tick_before(start)) and tick.time >= start - MAX_CLOSE_AGE
        ]
        payload = {"time": start, "items": items}
        return [RoomEvent(CALENDAR_ROOM, "basePrices", payload)] if items else []
