"""The active feed's state in memory. `process.py` schedules its publishing and saving."""

import math
import time
from collections.abc import Mapping
from datetime import datetime, timedelta

from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.core.database import get_utc_now
from tickwire.core.heartbeats import store_heartbeat
from tickwire.gateways.quote_source import Rejection, RejectionCause, Tick, TickBatch
from tickwire.market.quote_cache import mark_feed_alive, store_quotes
from tickwire.market.trading_clock import is_trading_week
from tickwire.price_feed.base_prices import BasePricePublisher
from tickwire.price_feed.live_instrument import LiveInstrument
from tickwire.price_feed.open_minute import MinuteUpdate
from tickwire.price_feed.rejections import RejectionCounter
from tickwire.price_feed.spike_filter import is_confirmed, is_jump
from tickwire.price_feed.storage import StoredInstrument, load_instruments, save_updates
from tickwire.realtime.bus import publish_events

MAX_CLOCK_SKEW = timedelta(minutes=1)
MAX_SILENCE_SECONDS = 30


class PriceFeed:
    def __init__(self, *, simulated: bool) -> None:
        self.provider_symbols: dict[str, str] = {}
        self.alert_monitor = PriceAlertMonitor()
        self._simulated = simulated
        self._instruments: dict[str, LiveInstrument] = {}
        self._unsaved_updates: list[MinuteUpdate] = []
        self._rejections = RejectionCounter()
        self._base_prices = BasePricePublisher(get_utc_now())
        self._is_source_connected = False
        self._unavailable_symbols: frozenset[str] = frozenset()
        self._tick_applied_at = -math.inf

    def process_batch(self, batch: TickBatch) -> None:
        """Apply `batch` in memory, so that no outage of PostgreSQL or Redis can lose a tick."""
        self._is_source_connected = batch.connected
        self._unavailable_symbols = batch.unavailable_symbols
        for rejection in batch.rejections:
            self._rejections.add_rejection(rejection)
        now = get_utc_now()
        for tick in batch.ticks:
            if cause := self._process_tick(tick, now):
                self._reject_tick(tick, cause)

    def publish_changes(self) -> None:
        """Store every quote, which also refills an emptied Redis, then publish what changed."""
        instruments = self._instruments.values()
        events = [event for instrument in instruments for event in instrument.pop_events()]
        events += self._base_prices.pop_events(instruments, get_utc_now())
        store_quotes([quote for instrument in instruments if (quote := instrument.get_quote())])
        if self._is_alive():
            unavailable_symbols = sorted(self._unavailable_symbols)
            mark_feed_alive(simulated=self._simulated, unavailable_symbols=unavailable_symbols)
            store_heartbeat("feed")
        if events:
            publish_events(events)
        self._rejections.store_counts()

    def collect_updates(self, now: datetime | None) -> list[MinuteUpdate]:
        """Return every update since the last `mark_saved`. Without `now`, all are final."""
        for instrument in self._instruments.values():
            self._unsaved_updates += instrument.pop_updates(now)
        return list(self._unsaved_updates)

    def mark_saved(self) -> None:
        """Discard the updates that the last `collect_updates` returned."""
        self._unsaved_updates.clear()

    def save_state(self) -> None:
        """Commit everything on the calling thread, treating each open minute as final."""
        save_updates(self.collect_updates(None))
        self.mark_saved()

    def load_state(self) -> None:
        self.restore_state(load_instruments())

    def restore_state(self, stored_instruments: Mapping[str, StoredInstrument]) -> None:
        """Adopt the catalogue and candles, which were read after the last `mark_saved`."""
        for symbol in self._instruments.keys() - stored_instruments.keys():
            self._unsaved_updates += self._instruments.pop(symbol).pop_updates(None)
        for symbol, (_, candles, last_tick, pending_update) in stored_instruments.items():
            if symbol not in self._instruments:
                self._instruments[symbol] = LiveInstrument(symbol, last_tick)
                self._unsaved_updates += [pending_update] if pending_update else []
            self._instruments[symbol].restore_candles(candles)
        self.provider_symbols = {
            symbol: stored.provider_symbol for symbol, stored in stored_instruments.items()
        }

    def _is_alive(self) -> bool:
        """Return whether the source is connected and, in the trading week, yields usable ticks."""
        has_recent_tick = time.monotonic() - self._tick_applied_at < MAX_SILENCE_SECONDS
        return self._is_source_connected and (has_recent_tick or not is_trading_week(get_utc_now()))

    def _process_tick(self, tick: Tick, now: datetime) -> RejectionCause | None:
        instrument = self._instruments.get(tick.symbol)
        if instrument is None:
            return RejectionCause.UNKNOWN_SYMBOL
        if tick.time > now:
            if tick.time - now > MAX_CLOCK_SKEW:
                return RejectionCause.FUTURE
            # A time ahead of the clock would make the ticks that follow out of order.
            tick = tick._replace(time=now)
        if cause := instrument.find_rejection_cause(tick):
            return cause
        if instrument.held_tick and instrument.last_tick:
            held_tick, instrument.held_tick = instrument.held_tick, None
            if is_confirmed(instrument.last_tick, held_tick, tick):
                self._apply_tick(instrument, held_tick)
            else:
                self._reject_tick(held_tick, RejectionCause.SPIKE)
        if instrument.last_tick and is_jump(instrument.last_tick, tick):
            instrument.hold_tick(tick)
        elif not instrument.is_closing_price_repeat(tick):
            self._apply_tick(instrument, tick)
        return None

    def _apply_tick(self, instrument: LiveInstrument, tick: Tick) -> None:
        instrument.apply_tick(tick)
        self.alert_monitor.check_tick(tick)
        self._tick_applied_at = time.monotonic()

    def _reject_tick(self, tick: Tick, cause: RejectionCause) -> None:
        detail = f"{tick.symbol} at {tick.time}, bid {tick.bid}, ask {tick.ask}"
        self._rejections.add_rejection(Rejection(cause, detail))
