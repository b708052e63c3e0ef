"""Gives every instrument simulated candles from its last stored one up to now."""

from tickwire.database import db, get_utc_now
from tickwire.market.candles import CandleRow, insert_candles, list_latest_candles, merge_candles
from tickwire.market.instruments import list_instruments
from tickwire.market.trading_clock import FRAME_DURATIONS
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.market.history import SimulatedMarket, list_periods


def find_last_candles(symbols: list[str]) -> dict[str, CandleRow]:
    candles = list_latest_candles(symbols)
    candles.sort(key=lambda candle: (candle.t, -FRAME_DURATIONS[candle.frame]))
    return {candle.symbol: candle for candle in candles}


def seed_data(environment: DevEnvironment) -> None:
    instruments = list_instruments()
    last_candles = find_last_candles([instrument.symbol for instrument in instruments])
    periods = list_periods(get_utc_now())
    if len(last_candles) == len(instruments):
        gap_start = min(candle.t for candle in last_candles.values())
        periods = [period for period in periods if period.start > gap_start]
    if not periods:
        return
    market = SimulatedMarket(periods)
    for instrument in instruments:
        last_candle = last_candles.get(instrument.symbol)
        candles = list(market.generate_candles(instrument, last_candle))
        if last_candle:
            merge_candles([candle for candle in candles if candle.t <= last_candle.t])
            candles = [candle for candle in candles if candle.t > last_candle.t]
        insert_candles(candles)
    db.session.commit()
