"""Measures what a price did after given instants, from stored M1 candles and spreads."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from typing import Any, NamedTuple

import sqlalchemy as sa

from tickwire.core.database import db, get_utc_now
from tickwire.market.base_prices import find_base_prices
from tickwire.market.models import Instrument
from tickwire.market.trading_clock import Frame, get_candle_start

WINDOW_MINUTES = (5, 15, 60)
MAX_BASE_AGE = timedelta(minutes=5)
# One minute can pass without a tick; more in a row are a gap in the history.
MAX_MISSING_MINUTES = 1
SPREAD_LEAD = timedelta(minutes=1)
SPREAD_WINDOW = timedelta(minutes=5)

# Every subquery is a range of a primary key, so the length of the history does not matter.
# The limits cut no rows. Without them the planner's estimate grows with the table, and it spends
# longer on JIT compilation than on the query.
SELECT_WINDOWS = sa.text("""
    SELECT start, base.c AS base_price, following.*, spreads.*, (
        SELECT max(peak) FROM (
            SELECT peak FROM minute_spreads
            WHERE symbol = :symbol AND t >= start - :spread_lead AND t < start + :spread_window
            ORDER BY t LIMIT :window_minutes
        ) AS spreads
    ) AS peak_spread
    FROM unnest(CAST(:starts AS timestamptz[])) AS starts (start),
        LATERAL (
            SELECT c FROM candles
            WHERE symbol = :symbol AND frame = 'M1' AND t < start AND t >= start - :max_base_age
            ORDER BY t DESC LIMIT 1
        ) AS base,
        LATERAL (
            SELECT array_agg(minute), array_agg(h), array_agg(l), array_agg(c)
            FROM (
                SELECT CAST(date_part('epoch', t - start) / 60 AS int) AS minute, h, l, c
                FROM candles
                WHERE symbol = :symbol AND frame = 'M1' AND t >= start AND t < start + :window
                ORDER BY t LIMIT :window_minutes
            ) AS minutes
        ) AS following (minutes, highs, lows, closes),
        LATERAL (
            SELECT array_agg(mean) FROM (
                SELECT t, mean, row_number() OVER (ORDER BY t) - 1 AS minute FROM minute_spreads
                WHERE symbol = :symbol AND t >= start AND t < start + :window
                ORDER BY t LIMIT :window_minutes
            ) AS minutes
            WHERE t = start + minute * interval '1 minute'
        ) AS spreads (mean_spreads)
    WHERE following.minutes IS NOT NULL
""")


@dataclass(frozen=True)
class Measurement:
    """Pips by window length in minutes; None for a window that is still open or lacks candles."""

    move_pips: dict[int, float | None]
    range_pips: dict[int, float | None]
    high_pips: dict[int, float | None]
    low_pips: dict[int, float | None]
    peak_spread_pips: float | None
    mean_spread_pips: list[float]
    """Of each minute from the start, up to the first that is not stored."""


class BasePrice(NamedTuple):
    symbol: str
    price: float


def convert_to_pips(price_difference: float, instrument: Instrument) -> float:
    # Adding 0.0 turns -0.0 into 0.0.
    return round(price_difference / float(instrument.pip_size), 1) + 0.0


def get_minute_start(instant: datetime) -> datetime:
    return get_candle_start(instant, Frame.M1)


def count_window_candles(minute_offsets: Sequence[int], minutes: int) -> int:
    """Return the number of candles in the first `minutes`, or 0 if they have a gap."""
    candle_count = bisect_left(minute_offsets, minutes)
    has_gap = candle_count < minutes and any(
        later - earlier - 1 > MAX_MISSING_MINUTES
        for earlier, later in pairwise([-1, *minute_offsets[:candle_count], minutes])
    )
    return 0 if has_gap else candle_count


def build_measurement(row: sa.Row[Any], instrument: Instrument, now: datetime) -> Measurement:
    moves: dict[int, float | None] = dict.fromkeys(WINDOW_MINUTES)
    ranges, high_pips, low_pips = moves.copy(), moves.copy(), moves.copy()
    for minutes in WINDOW_MINUTES:
        count = count_window_candles(row.minutes, minutes)
        if count and row.start + timedelta(minutes=minutes) <= now:
            high, low = max(row.highs[:count]), min(row.lows[:count])
            moves[minutes] = convert_to_pips(row.closes[count - 1] - row.base_price, instrument)
            ranges[minutes] = convert_to_pips(high - low, instrument)
            high_pips[minutes] = convert_to_pips(high - row.base_price, instrument)
            low_pips[minutes] = convert_to_pips(low - row.base_price, instrument)
    peak_pips = None if row.peak_spread is None else convert_to_pips(row.peak_spread, instrument)
    mean_spread_pips = [convert_to_pips(mean, instrument) for mean in row.mean_spreads or []]
    return Measurement(moves, ranges, high_pips, low_pips, peak_pips, mean_spread_pips)


def measure_windows(
    instrument: Instrument, starts: Sequence[datetime], max_minutes: int = max(WINDOW_MINUTES)
) -> dict[datetime, Measurement]:
    """Measure from each whole minute of `starts` in one query, omitting those without candles.

    A window longer than `max_minutes` is not measured.
    """
    parameters = {
        "symbol": instrument.symbol,
        "starts": list(starts),
        "window": timedelta(minutes=max_minutes),
        "window_minutes": max_minutes,
        "max_base_age": MAX_BASE_AGE,
        "spread_lead": SPREAD_LEAD,
        "spread_window": SPREAD_WINDOW,
    }
    now = get_utc_now()
    measurements = {}
    for row in db.session.execute(SELECT_WINDOWS, parameters):
        measurement = build_measurement(row, instrument, now)
        is_open = now < row.start + timedelta(minutes=min(WINDOW_MINUTES))
        if is_open or any(move is not None for move in measurement.move_pips.values()):
            measurements[row.start] = measurement
    return measurements


def list_base_prices(symbols: Sequence[str], instant: datetime) -> list[BasePrice]:
    """Return each symbol's last M1 close before the minute of `instant`; on a weekend, Friday's."""
    prices = find_base_prices([(symbol, instant) for symbol in symbols])
    return [BasePrice(symbol, price) for (symbol, _), price in prices.items()]
