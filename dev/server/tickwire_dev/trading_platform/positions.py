"""Opens the stand-in's positions, and values them at the simulated prices."""

import secrets
from collections.abc import Mapping
from decimal import Decimal
from typing import Literal

from pydantic import Field

from tickwire.core.database import get_utc_now
from tickwire.gateways.json_client import Label, Payload
from tickwire.gateways.trading_platform import Position
from tickwire.market.candles import list_latest_candles
from tickwire.market.instruments import list_instruments
from tickwire.market.quote_cache import Quote, get_quotes
from tickwire.positions.rates import find_rate
from tickwire_dev.market.prices import get_asset, get_reference_price, split_symbol

UNLISTED_PRICE = 100.0


class Order(Payload):
    """A `symbol` outside the catalogue opens a position whose profit stays 0."""

    symbol: Label
    side: Literal["buy", "sell"]
    lots: Decimal = Field(gt=0, le=100, decimal_places=2)
    open_price: float | None = Field(default=None, gt=0, lt=1e9)
    stop_loss: float = Field(default=0, ge=0, lt=1e9)
    take_profit: float = Field(default=0, ge=0, lt=1e9)


class Holding(Payload):
    position: Position
    catalogue_symbol: str | None = None
    units: Decimal = Decimal(0)
    margin: Decimal = Decimal("0.00")

    def revalue(self, currency: str, leverage: int, quotes: Mapping[str, Quote]) -> None:
        """Update profit and margin. Without a quote, the profit stays as it was."""
        if self.catalogue_symbol is None:
            return
        base_currency, quote_currency = split_symbol(self.catalogue_symbol)
        if not self.margin:
            self.margin = convert_amount(self.units / leverage, base_currency, currency, quotes)
        if quote := quotes.get(self.catalogue_symbol):
            open_price = self.position.open_price
            is_buy = self.position.side == "buy"
            gain = quote["bid"] - open_price if is_buy else open_price - quote["ask"]
            amount = Decimal(gain) * self.units
            self.position.profit = convert_amount(amount, quote_currency, currency, quotes)


def convert_amount(
    amount: Decimal, source: str, target: str, quotes: Mapping[str, Quote]
) -> Decimal:
    reference_rate = Decimal(get_asset(source).usd_value / get_asset(target).usd_value)
    return round(amount * (find_rate(source, target, quotes) or reference_rate), 2) + 0


def get_market_price(symbol: str, side: str) -> float:
    """Return the live price or, before the feed has started, the last stored one."""
    if quotes := get_quotes([symbol]):
        return quotes[0]["ask"] if side == "buy" else quotes[0]["bid"]
    candles = list_latest_candles([symbol])
    return max(candles, key=lambda candle: candle.t).c if candles else get_reference_price(symbol)


def create_holding(order: Order) -> Holding:
    """Fill `order`. Needs the server's app context, for the catalogue."""
    position = Position(
        **order.model_dump(exclude={"open_price"}),
        id=str(secrets.randbelow(10**9)),
        open_price=order.open_price or UNLISTED_PRICE,
        opened_at=get_utc_now(),
        swap=Decimal("0.00"),
        profit=Decimal("0.00"),
    )
    for instrument in list_instruments():
        if order.symbol in (instrument.symbol, instrument.platform_symbol):
            price = order.open_price or get_market_price(instrument.symbol, order.side)
            position.symbol = instrument.platform_symbol
            position.open_price = round(price, instrument.digits)
            units = order.lots * instrument.contract_size
            return Holding(position=position, catalogue_symbol=instrument.symbol, units=units)
    return Holding(position=position)
