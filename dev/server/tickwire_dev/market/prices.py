"""Plausible prices for the simulated history and the random walk.

Both move the USD value of each currency or metal and divide two values to get a price,
so cross rates agree with each other.
"""

import math
from typing import NamedTuple

from tickwire.market.models import Instrument, InstrumentGroup

TRADING_SECONDS_PER_YEAR = 260 * 24 * 3600


class Asset(NamedTuple):
    """A currency or a metal."""

    usd_value: float
    annual_volatility: float


ASSETS = {
    "USD": Asset(1, 0),
    "EUR": Asset(1.165, 0.07),
    "GBP": Asset(1.335, 0.075),
    "JPY": Asset(1 / 152.4, 0.09),
    "CHF": Asset(1 / 0.802, 0.07),
    "AUD": Asset(0.658, 0.09),
    "CAD": Asset(1 / 1.389, 0.055),
    "NZD": Asset(0.581, 0.09),
    "CNH": Asset(1 / 7.11, 0.035),
    "HKD": Asset(1 / 7.79, 0.004),
    "SGD": Asset(1 / 1.296, 0.045),
    "THB": Asset(1 / 32.6, 0.07),
    "MXN": Asset(1 / 18.45, 0.11),
    "ZAR": Asset(1 / 17.35, 0.13),
    "TRY": Asset(1 / 42.1, 0.08),
    "PLN": Asset(1 / 3.65, 0.09),
    "CZK": Asset(1 / 20.9, 0.085),
    "HUF": Asset(1 / 334.5, 0.1),
    "SEK": Asset(1 / 9.43, 0.1),
    "NOK": Asset(1 / 10.06, 0.1),
    "DKK": Asset(1 / 6.41, 0.07),
    "ILS": Asset(1 / 3.28, 0.08),
    "XAU": Asset(4025, 0.17),
    "XAG": Asset(48.6, 0.27),
    "XPT": Asset(1585, 0.26),
    "XPD": Asset(1430, 0.32),
}
UNLISTED_ASSET = Asset(0.1, 0.1)

SPREAD_FRACTIONS = {
    InstrumentGroup.MAJOR: 0.00008,
    InstrumentGroup.MINOR: 0.00015,
    InstrumentGroup.EXOTIC: 0.0004,
    InstrumentGroup.METAL: 0.0002,
}


def split_symbol(symbol: str) -> tuple[str, str]:
    """Return the base and the quote code; the catalogue holds only `AAA/BBB` symbols."""
    base, quote = symbol.split("/")
    return base, quote


def get_asset(code: str) -> Asset:
    return ASSETS.get(code, UNLISTED_ASSET)


def get_volatility(code: str, seconds: float) -> float:
    """Return the standard deviation of the log return of the USD value over `seconds`."""
    return get_asset(code).annual_volatility * math.sqrt(seconds / TRADING_SECONDS_PER_YEAR)


def get_reference_price(symbol: str) -> float:
    base, quote = split_symbol(symbol)
    return get_asset(base).usd_value / get_asset(quote).usd_value


def get_usual_spread(instrument: Instrument) -> float:
    """Return ask less bid in price units: at least one unit of the last digit."""
    spread = get_reference_price(instrument.symbol) * SPREAD_FRACTIONS[instrument.group]
    return max(round(spread, instrument.digits), 10.0**-instrument.digits)
