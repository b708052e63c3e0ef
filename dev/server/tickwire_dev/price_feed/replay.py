"""Replays a tick file through the FIX acceptor and the real FIX client."""

from collections.abc import Generator, Iterator, Mapping, Sequence
from contextlib import closing
from datetime import UTC, datetime
from functools import partial
from pathlib import Path

from pydantic import FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict

from tickwire.core.database import get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import Record, read_lines, read_records
from tickwire.gateways.fix.quote_source import FixQuoteSource
from tickwire.gateways.fix.settings import FixSettings
from tickwire.gateways.quote_source import Tick, TickBatch
from tickwire_dev.price_feed.fix_acceptor import FixAcceptor
from tickwire_dev.price_feed.random_walk import advance_random_walk, load_random_walk

PRICE_DIGITS = 8
TICK_COLUMNS = {"time": ["time"], "bid": ["bid"], "ask": ["ask"]}


class ReplayOptions(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_TICK_", env_ignore_empty=True)

    file: FilePath | None = None
    symbol: str = "EUR/USD"
    exact_prices: bool = False
    """By default a constant is added, so that the first bid continues the stored history."""


def parse_tick(symbol: str, record: Record) -> Tick:
    """Parse `record`, reading a time without an offset as UTC."""
    try:
        time = datetime.fromisoformat(record.values["time"])
        bid, ask = float(record.values["bid"]), float(record.values["ask"])
    except ValueError as error:
        raise ImportFileError(str(error), record.line_number) from error
    return Tick(symbol, time.replace(tzinfo=time.tzinfo or UTC).astimezone(UTC), bid, ask)


def read_tick_file(path: Path, symbol: str) -> list[Tick]:
    """Return the ticks of a CSV file, or exit with the line and the cause."""
    try:
        records = read_records(read_lines(path), TICK_COLUMNS, required_fields=TICK_COLUMNS)
        ticks = [parse_tick(symbol, record) for record in records]
    except ImportFileError as error:
        raise SystemExit(f"{path}: {error}") from None
    if not ticks:
        raise SystemExit(f"{path} holds no ticks.")
    return ticks


def shift_ticks(ticks: Sequence[Tick], price_offset: float) -> Iterator[Tick]:
    """Yield `ticks` as if the first one happened now."""
    time_offset = get_utc_now() - ticks[0].time
    for symbol, time, bid, ask in ticks:
        prices = (round(price + price_offset, PRICE_DIGITS) for price in (bid, ask))
        yield Tick(symbol, time + time_offset, *prices)


class ReplayQuoteSource:
    """Streams `symbol` from the file, and the others from a random walk that follows it."""

    simulated = True

    def __init__(self, settings: FixSettings, path: Path, symbol: str, exact_prices: bool) -> None:
        self._settings = settings
        self._path = path
        self._symbol = symbol
        self._exact_prices = exact_prices

    def stream_ticks(self, provider_symbols: Mapping[str, str]) -> Generator[TickBatch, None, None]:
        symbol = self._symbol
        if symbol not in provider_symbols:
            raise SystemExit(f"DEV_TICK_SYMBOL {symbol!r} is not in the catalogue.")
        walk = load_random_walk()
        ticks = read_tick_file(self._path, symbol)
        price_offset = 0 if self._exact_prices else walk.get_bid(symbol) - ticks[0].bid
        with FixAcceptor({symbol: partial(shift_ticks, ticks, price_offset)}) as acceptor:
            overrides = {"fix_port": acceptor.port, "fix_tick_time": "entry"}
            client = FixQuoteSource(self._settings.model_copy(update=overrides))
            with closing(client.stream_ticks({symbol: symbol})) as batches:
                for batch in batches:
                    if batch.ticks and batch.ticks[-1].bid > 0:
                        walk.set_bid(symbol, batch.ticks[-1].bid)
                    others = [tick for tick in advance_random_walk(walk) if tick.symbol != symbol]
                    yield batch._replace(ticks=[*batch.ticks, *others])
