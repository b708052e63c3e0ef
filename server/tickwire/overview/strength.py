"""Currency strength: the mean log change of a major currency against the other seven."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.market.models import Candle
from tickwire.market.trading_clock import HOUR, Frame, get_candle_start
from tickwire.overview.periods import get_base_price, load_histories

# Every cross follows from these.
DOLLAR_SYMBOLS = ["EUR/USD", "GBP/USD", "AUD/USD", "NZD/USD", "USD/JPY", "USD/CHF", "USD/CAD"]
MAX_BASE_PRICE_AGE = timedelta(minutes=15)
# The period's candle, the one before it, and two that ticks on a weekend may have opened.
CANDLE_COUNT = 4


class Period(StrEnum):
    HOUR = "hour"
    TODAY = "today"
    WEEK = "week"


@dataclass(frozen=True)
class CurrencyStrength:
    currency: str
    change_pct: float


def load_closes_before(time: datetime) -> dict[str, float]:
    statement = sa.select(Candle.symbol, Candle.c).where(
        Candle.symbol.in_(DOLLAR_SYMBOLS),
        Candle.frame == Frame.M1,
        Candle.t >= time - MAX_BASE_PRICE_AGE,
        Candle.t < get_candle_start(time, Frame.M1),
    )
    return {row.symbol: row.c for row in db.session.execute(statement.order_by(Candle.t))}


def load_price_ratios(period: Period, time: datetime) -> dict[str, float]:
    """Return the price at `time` divided by that at the start of `period`, by symbol."""
    frame = Frame.W1 if period is Period.WEEK else Frame.D1
    histories = load_histories(DOLLAR_SYMBOLS, frame, time, CANDLE_COUNT)
    if period is Period.HOUR:
        base_prices = load_closes_before(time - HOUR)
    else:
        base_prices = {symbol: get_base_price(candles) for symbol, candles in histories.items()}
    return {
        symbol: candles[-1].c / base_prices[symbol]
        for symbol, candles in histories.items()
        if symbol in base_prices
    }


def compute_strengths(price_ratios: Mapping[str, float]) -> list[CurrencyStrength]:
    """Rank the currencies of `price_ratios`, whose keys are dollar pairs, strongest first."""
    if not price_ratios:
        return []
    log_changes = {"USD": 0.0}
    for symbol, ratio in price_ratios.items():
        base_currency, quote_currency = symbol.split("/")
        if quote_currency == "USD":
            log_changes[base_currency] = math.log(ratio)
        else:
            log_changes[quote_currency] = -math.log(ratio)
    total, other_count = sum(log_changes.values()), len(log_changes) - 1
    strengths = [
        CurrencyStrength(currency, round(100 * (change - (total - change) / other_count), 4) or 0.0)
        for currency, change in log_changes.items()
    ]
    return sorted(strengths, key=lambda strength: (-strength.change_pct, strength.currency))


def list_strengths(period: Period, time: datetime) -> list[CurrencyStrength]:
    return compute_strengths(load_price_ratios(period, time))
