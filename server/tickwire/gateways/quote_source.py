"""The source of ticks."""

from collections.abc import Generator, Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple, Protocol


class Tick(NamedTuple):
    symbol: str
    time: datetime
    bid: float
    ask: float


class RejectionCause(StrEnum):
    MALFORMED = "malformed"
    UNKNOWN_SYMBOL = "unknown_symbol"
    NON_POSITIVE = "non_positive"
    CROSSED = "crossed"
    OUT_OF_ORDER = "out_of_order"
    FUTURE = "future"
    SPIKE = "spike"


class Rejection(NamedTuple):
    cause: RejectionCause
    detail: str


class TickBatch(NamedTuple):
    """What a source received since its previous batch."""

    ticks: Sequence[Tick] = ()
    rejections: Sequence[Rejection] = ()
    connected: bool = True
    unavailable_symbols: frozenset[str] = frozenset()
    """The symbols whose subscription the provider currently rejects."""


class QuoteSource(Protocol):
    simulated: bool
    """Whether the app must label the prices as simulated."""

    def stream_ticks(self, provider_symbols: Mapping[str, str]) -> Generator[TickBatch, None, None]:
        """Yield batches until closed; `provider_symbols` maps each symbol to the provider's.

        The feed flushes between batches, so an idle or disconnected source yields empty ones,
        many times a second. The source reconnects automatically.
        """
        ...
