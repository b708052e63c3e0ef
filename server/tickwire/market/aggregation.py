"""Combines imported candles with stored ones, and rebuilds the larger frames from them."""

from collections.abc import Iterator, Mapping
from datetime import datetime, timedelta
from itertools import groupby, pairwise

from tickwire.market.candles import CandleRow
from tickwire.market.trading_clock import (
    FRAME_DURATIONS,
    Frame,
    convert_from_server_time,
    convert_to_server_time,
    get_candle_start,
)

SUNDAY_TO_FRIDAY = timedelta(days=6)
# Two brokers' candles of one instrument and period are closer than this.
MAX_PRICE_RATIO = 1.02

Series = Mapping[datetime, CandleRow]
"""The candles of one symbol and frame, by start time."""


def list_frames_from(frame: Frame) -> list[Frame]:
    return [other for other in Frame if FRAME_DURATIONS[other] >= FRAME_DURATIONS[frame]]


def aggregate_series(series: Series, frame: Frame) -> Series:
    aggregates = {}
    for t, part_times in groupby(sorted(series), lambda time: get_candle_start(time, frame)):
        symbols, _, _, opens, highs, lows, closes = zip(*map(series.get, part_times), strict=True)
        aggregates[t] = CandleRow(symbols[0], frame, t, opens[0], max(highs), min(lows), closes[-1])
    return aggregates


def widen_candle(stored: CandleRow, part: CandleRow, *, takes_close: bool) -> CandleRow:
    return stored._replace(
        h=max(stored.h, part.h), l=min(stored.l, part.l), c=part.c if takes_close else stored.c
    )


def merge_unfinished_candle(stored: CandleRow, exported: CandleRow) -> CandleRow:
    """Merge a file's last candle, which may have been open when it was exported."""
    covers_stored_range = exported.h >= stored.h and exported.l <= stored.l
    return widen_candle(stored, exported, takes_close=covers_stored_range)


def is_distant(first: CandleRow, second: CandleRow) -> bool:
    return first.l > second.h * MAX_PRICE_RATIO or second.l > first.h * MAX_PRICE_RATIO


def is_covered_to_its_end(candle: CandleRow, imported: Series, imported_frame: Frame) -> bool:
    """Return whether `imported` has the last part of `candle`. A week ends with its Friday."""
    length = SUNDAY_TO_FRIDAY if candle.frame is Frame.W1 else FRAME_DURATIONS[candle.frame]
    end = convert_from_server_time(convert_to_server_time(candle.t) + length)
    return end - FRAME_DURATIONS[imported_frame] in imported


def rebuild_frames(
    stored: Mapping[Frame, Series], imported: Series, imported_frame: Frame, *, replace: bool
) -> Iterator[CandleRow]:
    """Yield each candle that `imported` adds or changes, in its own frame and the larger ones.

    A stored candle that equals the aggregate of its stored parts is rebuilt from the new parts.
    Any other covers more time than its parts, so it is only widened, unless `replace` is set and
    its prices are distant from the new ones.
    """
    changes = {
        t: candle for t, candle in imported.items() if candle != stored[imported_frame].get(t)
    }
    yield from changes.values()
    for part_frame, frame in pairwise(list_frames_from(imported_frame)):
        if not changes:
            return
        previous_aggregates = aggregate_series(stored[part_frame], frame)
        aggregates = aggregate_series({**stored[part_frame], **changes}, frame)
        replaceable_starts = {get_candle_start(t, frame) for t in changes} if replace else set()
        changes = {}
        for t, candle in aggregates.items():
            stored_candle = stored[frame].get(t)
            if (
                stored_candle
                and stored_candle != previous_aggregates.get(t)
                and not (t in replaceable_starts and is_distant(stored_candle, candle))
            ):
                takes_close = is_covered_to_its_end(candle, imported, imported_frame)
                candle = widen_candle(stored_candle, candle, takes_close=takes_close)
            if candle != stored_candle:
                changes[t] = candle
        yield from changes.values()
