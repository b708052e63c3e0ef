"""Simulates the stored spreads: the latest hours, and the minutes around each release."""

import random
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from tickwire.market.models import Instrument
from tickwire.market.trading_clock import Frame, get_candle_start
from tickwire_dev.market.prices import get_usual_spread, split_symbol
from tickwire_dev.market.shocks import SPREAD_DECAY_SECONDS, Shock

RECENT_MINUTE_COUNT = 180
RELEASE_MINUTE_OFFSETS = range(-1, 5)


class SpreadRow(NamedTuple):
    symbol: str
    t: datetime
    mean: float
    peak: float


def generate_spreads(
    instrument: Instrument, shocks: Sequence[Shock], now: datetime
) -> Iterator[SpreadRow]:
    last_minute = get_candle_start(now, Frame.M1)
    factors = {last_minute - timedelta(minutes=age): 1.0 for age in range(RECENT_MINUTE_COUNT)}
    codes = split_symbol(instrument.symbol)
    for shock in (shock for shock in shocks if shock.currency in codes):
        for offset in RELEASE_MINUTE_OFFSETS:
            remainder = max(0, 1 - offset * 60 / SPREAD_DECAY_SECONDS) if offset >= 0 else 0
            factors[shock.time + timedelta(minutes=offset)] = (
                1 + (shock.spread_factor - 1) * remainder
            )
    generator = random.Random(instrument.symbol)
    usual_spread = get_usual_spread(instrument)
    for t, factor in factors.items():
        if t <= last_minute:
            mean = usual_spread * factor * generator.uniform(0.95, 1.05)
            yield SpreadRow(instrument.symbol, t, mean, round(mean * 1.15, instrument.digits))
