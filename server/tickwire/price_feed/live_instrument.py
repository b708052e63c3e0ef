"""One instrument's open candles, spread and last tick, in memory."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from tickwire.gateways.quote_source import RejectionCause, Tick
from tickwire.market.candles import CandleRow
from tickwire.market.quote_cache import Quote
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start, is_trading_week
from tickwire.realtime.bus import RoomEvent, get_quotes_room

DISTANT_PAST = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(slots=True)
class LiveCandle:
    symbol: str
    frame: Frame
    t: datetime
    o: float
    h: float
    l: float  # noqa: E741
    c: float

    def get_row(self) -> CandleRow:
        return CandleRow(self.symbol, self.frame, self.t, self.o, self.h, self.l, self.c)


@dataclass(slots=True)
class LiveSpread:
    symbol: str
    t: datetime
    total: float = 0
    peak: float = 0
    tick_count: int = 0


class LiveInstrument:
    def __init__(self, symbol: str) -> None:
        self.symbol = symbol
        self.last_tick: Tick | None = None
        self.unsaved_candles: list[LiveCandle] = []
        self.unsaved_spreads: list[LiveSpread] = []
        self._open_candles: dict[Frame, LiveCandle] = {}
        self._spread = LiveSpread(symbol, DISTANT_PAST)
        self._previous_close: float | None = None
        self._earliest_tick_time = DISTANT_PAST
        self._minute_end = DISTANT_PAST
        self._unpublished_candles: dict[tuple[Frame, datetime], LiveCandle] = {}
        self._has_unpublished_tick = False

    def restore_state(self, candles: Sequence[CandleRow], last_tick: Tick | None) -> None:
        """Adopt the stored state, which must include every tick applied so far.

        `candles` are the newest two of each frame, oldest first.
        """
        self._open_candles |= {row.frame: LiveCandle(*row) for row in candles}
        self._minute_end = DISTANT_PAST
        self.last_tick = last_tick
        known_times = [row.t for row in candles] + ([last_tick.time] if last_tick else [])
        self._earliest_tick_time = max(known_times, default=DISTANT_PAST)
        daily_closes = [row.c for row in candles if row.frame is Frame.D1]
        if len(daily_closes) > 1:
            self._previous_close = daily_closes[-2]

    def find_rejection_cause(self, tick: Tick) -> RejectionCause | None:
        """The size of a move is never a cause: a spike cannot be told from a real jump."""
        if not (math.isfinite(tick.bid) and math.isfinite(tick.ask)):
            return RejectionCause.MALFORMED
        if tick.bid <= 0 or tick.ask <= 0:
            return RejectionCause.NON_POSITIVE
        if tick.bid > tick.ask:
            return RejectionCause.CROSSED
        if tick.time < self._earliest_tick_time:
            return RejectionCause.OUT_OF_ORDER
        return None

    def is_closing_price_repeat(self, tick: Tick) -> bool:
        """A venue answers a weekend subscription with Friday's prices and the current time."""
        return (
            tick.time >= self._minute_end
            and self.last_tick is not None
            and (tick.bid, tick.ask) == (self.last_tick.bid, self.last_tick.ask)
            and not is_trading_week(tick.time)
        )

    def apply_tick(self, tick: Tick) -> None:
        if tick.time >= self._minute_end:
            self._start_minute(tick)
        bid = tick.bid
        for candle in self._open_candles.values():
            candle.c = bid
            if not candle.l <= bid <= candle.h:
                candle.h = max(candle.h, bid)
                candle.l = min(candle.l, bid)
                self._mark_unpublished(candle)
        spread = tick.ask - bid
        self._spread.total += spread
        self._spread.peak = max(self._spread.peak, spread)
        self._spread.tick_count += 1
        if not self.unsaved_candles:
            self.unsaved_candles.extend(self._open_candles.values())
        if not self.unsaved_spreads:
            self.unsaved_spreads.append(self._spread)
        self.last_tick = tick
        self._earliest_tick_time = tick.time
        self._has_unpublished_tick = True

    def get_quote(self) -> Quote | None:
        """Until a previous day is stored, the change is measured from the day's open."""
        if self.last_tick is None:
            return None
        _, time, bid, ask = self.last_tick
        day = self._open_candles.get(Frame.D1)
        reference_price = self._previous_close or (day.o if day else bid)
        return Quote(
            symbol=self.symbol,
            bid=bid,
            ask=ask,
            changePct=round((bid / reference_price - 1) * 100, 4) or 0.0,
            ts=time.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        )

    def pop_events(self) -> list[RoomEvent]:
        """Return the changed candles, then the quote; nothing if no tick arrived."""
        if not self._has_unpublished_tick:
            return []
        room = get_quotes_room(self.symbol)
        events = [
            RoomEvent(room, "candle", candle.get_row()._asdict())
            for candle in self._unpublished_candles.values()
        ]
        self._unpublished_candles.clear()
        self._has_unpublished_tick = False
        return [*events, RoomEvent(room, "quote", self.get_quote())]

    def mark_saved(self) -> None:
        self.unsaved_candles.clear()
        self.unsaved_spreads.clear()

    def _start_minute(self, tick: Tick) -> None:
        for frame in Frame:
            start = get_candle_start(tick.time, frame)
            if frame not in self._open_candles or self._open_candles[frame].t != start:
                self._open_candle(frame, start, tick.bid)
        minute_start = self._open_candles[Frame.M1].t
        self._minute_end = minute_start + FRAME_DURATIONS[Frame.M1]
        if self._spread.t != minute_start:
            self._spread = LiveSpread(self.symbol, minute_start)
            self.unsaved_spreads.append(self._spread)

    def _open_candle(self, frame: Frame, start: datetime, bid: float) -> None:
        if closed_candle := self._open_candles.get(frame):
            self._mark_unpublished(closed_candle)
            if frame is Frame.D1:
                self._previous_close = closed_candle.c
        candle = self._open_candles[frame] = LiveCandle(self.symbol, frame, start, *[bid] * 4)
        self._mark_unpublished(candle)
        if self.unsaved_candles:
            self.unsaved_candles.append(candle)

    def _mark_unpublished(self, candle: LiveCandle) -> None:
        self._unpublished_candles[candle.frame, candle.t] = candle
