"""One instrument's open candles and last tick, in memory."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from tickwire.gateways.quote_source import RejectionCause, Tick
from tickwire.market.candles import CandleRow
from tickwire.market.quote_cache import Quote
from tickwire.market.trading_clock import Frame, get_candle_start, is_trading_week
from tickwire.price_feed.open_minute import MinuteUpdate, OpenMinute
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


class LiveInstrument:
    def __init__(self, symbol: str, last_tick: Tick | None) -> None:
        self.symbol = symbol
        self.last_tick = last_tick
        self.held_tick: Tick | None = None
        """A jump from `last_tick` that awaits confirmation."""
        self._open_candles: dict[Frame, LiveCandle] = {}
        self._minute: OpenMinute | None = None
        self._ended_updates: list[MinuteUpdate] = []
        self._previous_minute_tick: Tick | None = None
        self._previous_close: float | None = None
        self._earliest_tick_time = last_tick.time if last_tick else DISTANT_PAST
        self._unpublished_candles: dict[tuple[Frame, datetime], LiveCandle] = {}
        self._has_unpublished_tick = False

    def restore_candles(self, rows: Sequence[CandleRow]) -> None:
        """Adopt `rows`, the newest two stored candles of each frame, oldest first.

        They must include every popped update. An import or a correction may have changed them.
        """
        if self._ended_updates:
            return
        for row in {row.frame: row for row in rows}.values():
            self._restore_candle(row)
        daily_rows = [row for row in rows if row.frame is Frame.D1]
        if closes := [row.c for row in daily_rows if row.t < self._open_candles[Frame.D1].t]:
            self._previous_close = closes[-1]

    def find_rejection_cause(self, tick: Tick) -> RejectionCause | None:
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
        """Return whether `tick` repeats Friday's prices, as a weekend subscription's reply does."""
        return (
            (self._minute is None or tick.time >= self._minute.end)
            and self.last_tick is not None
            and (tick.bid, tick.ask) == (self.last_tick.bid, self.last_tick.ask)
            and not is_trading_week(tick.time)
        )

    def hold_tick(self, tick: Tick) -> None:
        self.held_tick = tick
        self._earliest_tick_time = tick.time

    def apply_tick(self, tick: Tick) -> None:
        minute = self._minute
        if minute is None or tick.time >= minute.end:
            minute = self._start_minute(tick)
        minute.add_tick(tick)
        bid = tick.bid
        for candle in self._open_candles.values():
            candle.c = bid
            if not candle.l <= bid <= candle.h:
                candle.h = max(candle.h, bid)
                candle.l = min(candle.l, bid)
                self._mark_unpublished(candle)
        self.last_tick = tick
        self._earliest_tick_time = tick.time
        self._has_unpublished_tick = True

    def get_quote(self) -> Quote | None:
        """Return the last tick, with its change from the previous close or else the day's open."""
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

    def find_tick_before(self, minute_start: datetime) -> Tick | None:
        """Return the last tick before `minute_start`, which must be the current minute's start."""
        ticks = (self.last_tick, self._previous_minute_tick)
        return next((tick for tick in ticks if tick and tick.time < minute_start), None)

    def pop_events(self) -> list[RoomEvent]:
        """Return the changed candles, and then the quote if a tick arrived."""
        room = get_quotes_room(self.symbol)
        events = [
            RoomEvent(room, "candle", candle.get_row()._asdict())
            for candle in self._unpublished_candles.values()
        ]
        if self._has_unpublished_tick:
            events.append(RoomEvent(room, "quote", self.get_quote()))
        self._unpublished_candles.clear()
        self._has_unpublished_tick = False
        return events

    def pop_updates(self, now: datetime | None) -> list[MinuteUpdate]:
        """Return what is unsaved. The open minute is final if it ended by `now`, or without it."""
        updates, self._ended_updates = self._ended_updates, []
        if self._minute:
            updates += self._minute.pop_updates(is_final=now is None or now >= self._minute.end)
        return updates

    def _restore_candle(self, row: CandleRow) -> None:
        live_candle, minute = self._open_candles.get(row.frame), self._minute
        candle = LiveCandle(*row)
        if live_candle is None or live_candle.t < row.t:
            self._open_candles[row.frame] = candle
            self._earliest_tick_time = max(self._earliest_tick_time, row.t)
        elif live_candle.t == row.t:
            if minute and minute.needs_final_update:
                candle.h, candle.l = max(row.h, minute.high), min(row.l, minute.low)
                candle.c = live_candle.c
            if candle != live_candle:
                self._open_candles[row.frame] = candle
                self._mark_unpublished(candle)

    def _start_minute(self, tick: Tick) -> OpenMinute:
        self._previous_minute_tick = self.last_tick
        for frame in Frame:
            start = get_candle_start(tick.time, frame)
            if frame not in self._open_candles or self._open_candles[frame].t != start:
                self._open_candle(frame, start, tick.bid)
        if self._minute:
            self._ended_updates += self._minute.pop_updates(is_final=True)
        self._minute = OpenMinute(self._open_candles[Frame.M1].t, tick)
        return self._minute

    def _open_candle(self, frame: Frame, start: datetime, bid: float) -> None:
        if closed_candle := self._open_candles.get(frame):
            self._mark_unpublished(closed_candle)
            if frame is Frame.D1:
                self._previous_close = closed_candle.c
        candle = self._open_candles[frame] = LiveCandle(self.symbol, frame, start, *[bid] * 4)
        self._mark_unpublished(candle)

    def _mark_unpublished(self, candle: LiveCandle) -> None:
        self._unpublished_candles[candle.frame, candle.t] = candle
