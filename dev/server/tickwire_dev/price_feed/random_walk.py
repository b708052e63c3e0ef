"""Simulated ticks, on any day of the week."""

import math
import random
import time
from collections.abc import Collection, Generator, Mapping
from contextlib import suppress
from typing import NamedTuple

from redis import RedisError

from tickwire.core.context import get_redis
from tickwire.core.database import atomic, get_utc_now
from tickwire.gateways.quote_source import Tick, TickBatch
from tickwire.market.candles import list_latest_candles
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument
from tickwire_dev.market.prices import get_asset, get_usual_spread, get_volatility, split_symbol
from tickwire_dev.market.shocks import SPREAD_DECAY_SECONDS, Shock, list_due_shocks
from tickwire_dev.price_feed.market_moves import MarketMove, pop_moves

STEP_SECONDS = 0.05
TICKS_PER_SECOND = 2.5
SPREAD_VARIATION = (0.8, 1.2)


class SpreadWidening(NamedTuple):
    factor: float
    seconds: float
    ends_at: float


class RandomWalk:
    """Moves the value of each currency. A price is the ratio of two, so cross rates agree."""

    def __init__(self, instruments: Collection[Instrument], closes: Mapping[str, float]) -> None:
        self._instruments = {instrument.symbol: instrument for instrument in instruments}
        codes = {code for symbol in self._instruments for code in split_symbol(symbol)}
        self._values = {code: get_asset(code).usd_value for code in codes}
        self._widenings: dict[str, SpreadWidening] = {}
        self._due_symbols = set(self._instruments)
        self._stepped_at = time.monotonic()
        # USD pairs come last, so that they decide the value of each currency that has one.
        for symbol in sorted(closes, key=lambda symbol: "USD" in symbol):
            self.set_bid(symbol, closes[symbol])

    def get_bid(self, symbol: str) -> float:
        base, quote = split_symbol(symbol)
        return round(self._values[base] / self._values[quote], self._instruments[symbol].digits)

    def set_bid(self, symbol: str, bid: float, currency: str | None = None) -> str:
        """Change the value of `currency`, with the default of MarketMove, and return its code."""
        base, quote = split_symbol(symbol)
        if currency == quote or (currency is None and base == "USD"):
            self._values[quote] = self._values[base] / bid
            return quote
        self._values[base] = self._values[quote] * bid
        return base

    def apply_move(self, move: MarketMove) -> None:
        """Apply `move`, unless its symbol is unknown or the new bid is not positive."""
        if move.symbol not in self._instruments:
            return
        bid = self.get_bid(move.symbol) + move.pips * float(self._instruments[move.symbol].pip_size)
        if bid <= 0:
            return
        currency = self.set_bid(move.symbol, bid, move.currency)
        self._mark_pairs_moved(currency, move.spread_factor, move.spread_seconds)

    def apply_shock(self, shock: Shock) -> None:
        if shock.currency in self._values:
            self._values[shock.currency] *= math.exp(shock.log_return)
            self._mark_pairs_moved(shock.currency, shock.spread_factor, SPREAD_DECAY_SECONDS)

    def generate_ticks(self) -> list[Tick]:
        """Advance by the time since the previous call."""
        now = time.monotonic()
        seconds, self._stepped_at = now - self._stepped_at, now
        for code in self._values:
            self._values[code] *= math.exp(random.gauss(0, get_volatility(code, seconds)))
        due_symbols, self._due_symbols = self._due_symbols, set()
        return [
            self._create_tick(instrument, now)
            for symbol, instrument in self._instruments.items()
            if symbol in due_symbols or random.random() < seconds * TICKS_PER_SECOND
        ]

    def _mark_pairs_moved(self, currency: str, spread_factor: float, spread_seconds: float) -> None:
        """Make every pair of `currency` tick at once, and widen its spread."""
        symbols = [symbol for symbol in self._instruments if currency in split_symbol(symbol)]
        self._due_symbols.update(symbols)
        if spread_seconds > 0:
            ends_at = time.monotonic() + spread_seconds
            widening = SpreadWidening(spread_factor, spread_seconds, ends_at)
            self._widenings |= dict.fromkeys(symbols, widening)

    def _create_tick(self, instrument: Instrument, now: float) -> Tick:
        spread = get_usual_spread(instrument) * random.uniform(*SPREAD_VARIATION)
        widening = self._widenings.get(instrument.symbol)
        if widening and now < widening.ends_at:
            spread *= 1 + (widening.factor - 1) * (widening.ends_at - now) / widening.seconds
        bid = self.get_bid(instrument.symbol)
        return Tick(instrument.symbol, get_utc_now(), bid, round(bid + spread, instrument.digits))


def load_random_walk() -> RandomWalk:
    """Continue the catalogue's instruments from their last stored closes."""
    with atomic():
        instruments = list_instruments()
        candles = list_latest_candles([instrument.symbol for instrument in instruments])
    return RandomWalk(instruments, {candle.symbol: candle.c for candle in candles})


def advance_random_walk(walk: RandomWalk) -> list[Tick]:
    with suppress(RedisError):
        for move in pop_moves(get_redis()):
            walk.apply_move(move)
    return walk.generate_ticks()


class RandomWalkQuoteSource:
    simulated = True

    def stream_ticks(self, provider_symbols: Mapping[str, str]) -> Generator[TickBatch, None, None]:
        walk = load_random_walk()
        checked_at = get_utc_now()
        while True:
            now = get_utc_now()
            for shock in list_due_shocks(checked_at, now):
                walk.apply_shock(shock)
            checked_at = now
            yield TickBatch(advance_random_walk(walk))
            time.sleep(STEP_SECONDS)
