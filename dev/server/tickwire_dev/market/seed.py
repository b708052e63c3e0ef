"""Gives every instrument simulated candles and spreads from its last stored candle up to now."""

from datetime import datetime, timedelta

from tickwire.core.database import atomic, get_utc_now
from tickwire.market.candles import (
    CandleRow,
    copy_rows,
    insert_candles,
    list_latest_candles,
    merge_candles,
)
from tickwire.market.instruments import list_instruments
from tickwire.market.trading_clock import FRAME_DURATIONS
from tickwire_dev.economic_calendar.replies import FREQUENT_LIFETIME
from tickwire_dev.economic_calendar.schedule import list_frequent_releases, list_regular_releases
from tickwire_dev.economic_calendar.seed import SEED_HISTORY
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.market.history import SimulatedMarket
from tickwire_dev.market.periods import list_periods
from tickwire_dev.market.shocks import Shock, list_shocks
from tickwire_dev.market.spreads import generate_spreads

# Enough for a full reaction history; minutes around every weekly release would slow the start.
WEEKLY_DETAIL_PERIOD = timedelta(weeks=13)
SPREAD_TYPES = ["text", "timestamptz", "float8", "float8"]


def find_last_candles(symbols: list[str]) -> dict[str, CandleRow]:
    candles = list_latest_candles(symbols)
    candles.sort(key=lambda candle: (candle.t, -FRAME_DURATIONS[candle.frame]))
    return {candle.symbol: candle for candle in candles}


def list_past_shocks(now: datetime) -> list[Shock]:
    regular_releases = list_regular_releases(now - SEED_HISTORY, now)
    return list_shocks(regular_releases + list_frequent_releases(now - FREQUENT_LIFETIME, now))


@atomic()
def seed_data(environment: DevEnvironment) -> None:
    now = get_utc_now()
    instruments = list_instruments()
    last_candles = find_last_candles([instrument.symbol for instrument in instruments])
    shocks = list_past_shocks(now)
    detailed_shocks = [
        shock for shock in shocks if not shock.is_weekly or shock.time > now - WEEKLY_DETAIL_PERIOD
    ]
    periods = list_periods(now, detailed_shocks)
    if len(last_candles) == len(instruments):
        gap_start = min(candle.t for candle in last_candles.values())
        periods = [period for period in periods if period.start > gap_start]
    if not periods:
        return
    market = SimulatedMarket(periods, shocks)
    for instrument in instruments:
        last_candle = last_candles.get(instrument.symbol)
        candles = list(market.generate_candles(instrument, last_candle))
        spreads = list(generate_spreads(instrument, detailed_shocks, now))
        if last_candle:
            merge_candles([candle for candle in candles if candle.t <= last_candle.t])
            candles = [candle for candle in candles if candle.t > last_candle.t]
            spreads = [spread for spread in spreads if spread.t > last_candle.t]
        insert_candles(candles)
        copy_rows("minute_spreads (symbol, t, mean, peak)", SPREAD_TYPES, spreads)
