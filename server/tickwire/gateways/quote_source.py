"""The source of ticks."""

from collections.abc import Iterator, Mapping
from datetime import datetime
from typing import NamedTuple, Protocol


class Tick(NamedTuple):
    symbol: str
    time: datetime
    bid: float
    ask: float


class QuoteSource(Protocol):
    def stream_ticks(self, provider_symbols: Mapping[str, str]) -> Iterator[list[Tick]]:
        """Yield batches of ticks; `provider_symbols` maps each symbol to the provider's."""
        ...
