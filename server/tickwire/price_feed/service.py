"""What the active feed does with ticks. `process.py` decides when."""

from datetime import datetime, timedelta

from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.core.database import db, get_utc_now
from tickwire.core.heartbeats import store_heartbeat
from tickwire.gateways.quote_source import Rejection, RejectionCause, Tick, TickBatch
from tickwire.market.instruments import list_instruments
from tickwire.market.quote_cache import mark_feed_alive, store_quotes
from tickwire.price_feed.live_instrument import LiveInstrument
from tickwire.price_feed.rejections import RejectionCounter
from tickwire.price_feed.storage import restore_instruments, save_instruments
from tickwire.realtime.bus import publish_events

MAX_CLOCK_SKEW = timedelta(minutes=1)


class Feed:
    def __init__(self, *, simulated: bool) -> None:
        self.provider_symbols: dict[str, str] = {}
        self.alert_monitor = PriceAlertMonitor()
        self._simulated = simulated
        self._instruments: dict[str, LiveInstrument] = {}
        self._rejections = RejectionCounter()
        self._is_source_connected = False

    def process_batch(self, batch: TickBatch) -> None:
        """Apply a batch in memory, so that no outage of PostgreSQL or Redis can lose a tick."""
        self._is_source_connected = batch.connected
        for rejection in batch.rejections:
            self._rejections.add_rejection(rejection)
        now = get_utc_now()
        for tick in batch.ticks:
            if cause := self._process_tick(tick, now):
                detail = f"{tick.symbol} at {tick.time}, bid {tick.bid}, ask {tick.ask}"
                self._rejections.add_rejection(Rejection(cause, detail))

    def publish_changes(self) -> None:
        """Store every quote, which also refills an emptied Redis, then publish what changed."""
        instruments = self._instruments.values()
        events = [event for instrument in instruments for event in instrument.pop_events()]
        store_quotes([quote for instrument in instruments if (quote := instrument.get_quote())])
        if self._is_source_connected:
            mark_feed_alive(simulated=self._simulated)
            store_heartbeat("feed")
        if events:
            publish_events(events)
        self._rejections.store_counts()

    def save_state(self) -> None:
        save_instruments(self._instruments.values())

    def reload_state(self) -> None:
        """Follow the stored catalogue and candles, which an import may have changed."""
        self.save_state()
        provider_symbols = {row.symbol: row.provider_symbol for row in list_instruments()}
        instruments = {
            symbol: self._instruments.get(symbol) or LiveInstrument(symbol)
            for symbol in provider_symbols
        }
        restore_instruments(instruments.values())
        db.session.close()
        self._instruments = instruments
        self.provider_symbols = provider_symbols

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
        if not instrument.is_closing_price_repeat(tick):
            instrument.apply_tick(tick)
            self.alert_monitor.check_tick(tick)
        return None
