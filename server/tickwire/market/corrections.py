"""Corrects a stored candle, and with it the candles of larger frames that contain it."""

from datetime import datetime, timedelta
from http import HTTPStatus
from typing import NamedTuple

import sqlalchemy as sa

from tickwire.core.database import atomic, db
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.market.models import Candle, LastQuote
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start

FRAMES = list(Frame)
# A change from summer time lengthens a candle by an hour.
MAX_CLOCK_CHANGE = timedelta(hours=1)


class Prices(NamedTuple):
    o: float
    h: float
    l: float  # noqa: E741
    c: float


def get_prices(candle: Candle) -> Prices:
    return Prices(candle.o, candle.h, candle.l, candle.c)


def find_candle(symbol: str, frame: Frame, t: datetime, *, lock: bool = False) -> Candle | None:
    return db.session.get(Candle, (symbol, frame, t), with_for_update=lock, populate_existing=True)


def get_candle(symbol: str, frame: Frame, t: datetime, *, lock: bool = False) -> Candle:
    candle = find_candle(symbol, frame, t, lock=lock)
    if candle is None:
        raise NotFoundError("Candle", f"{symbol} {frame} {t.isoformat()}")
    return candle


def list_parts(candle: Candle) -> list[Candle]:
    """Return the stored candles of the next smaller frame within `candle`, oldest first."""
    if candle.frame is Frame.M1:
        return []
    statement = sa.select(Candle).where(
        Candle.symbol == candle.symbol,
        Candle.frame == FRAMES[FRAMES.index(candle.frame) - 1],
        Candle.t >= candle.t,
        Candle.t < candle.t + FRAME_DURATIONS[candle.frame] + MAX_CLOCK_CHANGE,
    )
    parts = db.session.scalars(
        statement.order_by(Candle.t).execution_options(populate_existing=True)
    )
    return [part for part in parts if get_candle_start(part.t, candle.frame) == candle.t]


def check_prices(candle: Candle, prices: Prices) -> None:
    if not 0 < prices.l <= min(prices.o, prices.c) <= max(prices.o, prices.c) <= prices.h:
        raise RefusalError(
            "invalid_prices", "The open and the close must lie between the low and the high."
        )
    for part in list_parts(candle):
        if part.h > prices.h or part.l < prices.l:
            raise RefusalError(
                "part_out_of_range",
                f"The {part.frame} candle of {part.t:%Y-%m-%d %H:%M} UTC is outside this range. "
                "Correct that one, and this one follows.",
            )


def check_minute_is_saved(candle: Candle, quote: LastQuote | None) -> None:
    """Refuse the M1 candle that the feed is still building."""
    if quote is None or quote.high is None or candle.frame is not Frame.M1:
        return
    if get_candle_start(quote.ts, Frame.M1) == candle.t:
        raise RefusalError(
            "candle_open",
            "This minute has not ended yet. Try again once it has.",
            status=HTTPStatus.CONFLICT,
        )


def derive_parent_prices(parent: Candle, part: Candle, previous: Prices) -> Prices:
    """Replace only the values that `parent` took from `part`: it may cover unstored parts too."""
    parts = list_parts(parent)
    o = part.o if parts[0] is part and parent.o == previous.o else parent.o
    c = part.c if parts[-1] is part and parent.c == previous.c else parent.c
    highs = [o, c, *(item.h for item in parts), *([parent.h] if parent.h > previous.h else [])]
    lows = [o, c, *(item.l for item in parts), *([parent.l] if parent.l < previous.l else [])]
    return Prices(o, max(highs), min(lows), c)


def set_prices(candle: Candle, prices: Prices) -> Prices:
    """Return the prices that `prices` replaced."""
    previous = get_prices(candle)
    candle.o, candle.h, candle.l, candle.c = prices
    return previous


@atomic()
def correct_candle(symbol: str, frame: Frame, t: datetime, changes: dict[str, float]) -> Prices:
    """Apply `changes`, keyed by the fields of Prices, and return the previous prices."""
    # The feed's save locks this row first too, so it cannot add a tick between the reads below.
    quote = db.session.get(LastQuote, symbol, with_for_update=True, populate_existing=True)
    candle = get_candle(symbol, frame, t, lock=True)
    prices = get_prices(candle)._replace(**changes)
    check_minute_is_saved(candle, quote)
    check_prices(candle, prices)
    original = previous = set_prices(candle, prices)
    for larger_frame in FRAMES[FRAMES.index(frame) + 1 :]:
        parent = find_candle(symbol, larger_frame, get_candle_start(t, larger_frame), lock=True)
        if parent is None:
            break
        previous = set_prices(parent, derive_parent_prices(parent, candle, previous))
        candle = parent
    return original
