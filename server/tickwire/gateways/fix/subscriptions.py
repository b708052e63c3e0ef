"""Decides when each MarketDataRequest of a session is sent, and tracks the rejected ones."""

import logging
import math
from collections import deque
from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from tickwire.gateways.fix.codec import MessageType, Tag
from tickwire.gateways.quote_source import Tick

logger = logging.getLogger(__name__)

MIN_RETRY_SECONDS = 2
MAX_RETRY_SECONDS = 60


@dataclass(slots=True)
class Subscription:
    request_id: str
    symbol: str
    provider_symbol: str
    sequence_number: int | None = None
    """The MsgSeqNum of its latest request."""
    has_ticks: bool = False
    retry_seconds: float = 0


class Subscriptions:
    """Paces and retries requests. `now` is a monotonic time in seconds."""

    def __init__(self, provider_symbols: Mapping[str, str], max_requests_per_second: int) -> None:
        # Some venues accept only a positive MDReqID.
        self._by_symbol = {
            symbol: Subscription(str(number), symbol, provider_symbol)
            for number, (symbol, provider_symbol) in enumerate(provider_symbols.items(), start=1)
        }
        self.by_request_id = {item.request_id: item for item in self._by_symbol.values()}
        self.rejected_symbols: frozenset[str] = frozenset()
        """A symbol stays rejected during its retries, until it has a tick."""
        self._due_times = dict.fromkeys(self._by_symbol, -math.inf)
        self._request_times = deque([-math.inf] * max_requests_per_second, max_requests_per_second)

    def pop_due_request(self, now: float) -> Subscription | None:
        """Return the next subscription to request, or None if none is due or within the rate."""
        if not self._due_times or now - self._request_times[0] < 1:
            return None
        symbol = min(self._due_times, key=self._due_times.__getitem__)
        if self._due_times[symbol] > now:
            return None
        del self._due_times[symbol]
        self._request_times.append(now)
        return self._by_symbol[symbol]

    def confirm_ticks(self, ticks: Iterable[Tick]) -> None:
        """Mark the subscriptions of `ticks` as active, cancelling their retries."""
        for tick in ticks:
            subscription = self._by_symbol[tick.symbol]
            if not subscription.has_ticks:
                subscription.has_ticks, subscription.retry_seconds = True, 0
                self.rejected_symbols -= {tick.symbol}
                self._due_times.pop(tick.symbol, None)

    def handle_reject(self, values: Mapping[str, str], now: float) -> None:
        """Schedule a retry of each request that a message of type 3, j or Y refers to."""
        subscriptions = self._find_rejected_requests(values)
        names = ", ".join(item.provider_symbol for item in subscriptions) or "a message"
        logger.warning("The venue rejected %s: %.500r", names, values)
        for item in subscriptions:
            item.has_ticks = False
            self.rejected_symbols |= {item.symbol}
            if item.symbol not in self._due_times:
                delay = max(2 * item.retry_seconds, MIN_RETRY_SECONDS)
                item.retry_seconds = min(delay, MAX_RETRY_SECONDS)
                self._due_times[item.symbol] = now + item.retry_seconds

    def repeat_requests(self, first_number: int, now: float) -> None:
        """Schedule the unanswered requests that the venue missed, from `first_number` on."""
        for item in self._list_unanswered_requests():
            if (item.sequence_number or 0) >= first_number:
                self._due_times.setdefault(item.symbol, now)

    def _find_rejected_requests(self, values: Mapping[str, str]) -> list[Subscription]:
        request_type = MessageType.MARKET_DATA_REQUEST
        if values.get(Tag.REF_MSG_TYPE, request_type) != request_type:
            return []
        request_id = values.get(Tag.MD_REQ_ID) or values.get(Tag.BUSINESS_REJECT_REF_ID)
        if request_id in self.by_request_id:
            return [self.by_request_id[request_id]]
        if number := int(values.get(Tag.REF_SEQ_NUM, 0)):
            return [item for item in self._by_symbol.values() if item.sequence_number == number]
        # Both references are optional in a BusinessMessageReject.
        return self._list_unanswered_requests() if Tag.REF_MSG_TYPE in values else []

    def _list_unanswered_requests(self) -> list[Subscription]:
        subscriptions = self._by_symbol.values()
        return [item for item in subscriptions if item.sequence_number and not item.has_ticks]
