"""The price levels of one instrument, from which its best bid and ask are taken."""

import math

BID = "0"
OFFER = "1"
MAX_LEVEL_COUNT = 5000


class OrderBookOverflowError(Exception):
    """The venue adds levels and does not delete them."""


def parse_price(text: str) -> float:
    price = float(text)
    if not math.isfinite(price):
        raise ValueError(f"price {text!r} is not finite")
    return price


class OrderBook:
    """Sizes are ignored, since several venues quote a size of zero."""

    def __init__(self, symbol: str) -> None:
        self.symbol = symbol
        # Prices by entry id. All levels without an id share the key None, holding their best.
        self._sides: dict[str, dict[str | None, float]] = {BID: {}, OFFER: {}}

    def get_best_prices(self) -> tuple[float, float] | None:
        """Return the best bid and ask, or None while a side is empty."""
        bids, offers = self._sides[BID], self._sides[OFFER]
        return (max(bids.values()), min(offers.values())) if bids and offers else None

    def replace_levels(self, levels: list[tuple[str, str | None, float]]) -> None:
        """Replace the book with `levels` of side, entry id and price, in any order."""
        self._sides = {BID: {}, OFFER: {}}
        for side, entry_id, price in levels:
            prices = self._sides[side]
            select_best = max if side == BID else min
            prices[entry_id] = select_best(price, prices.get(entry_id, price))

    def set_level(self, side: str, entry_id: str | None, price: float) -> None:
        """A level without `entry_id` is the top of the book and replaces its side."""
        prices = self._sides[side]
        if entry_id is None:
            prices.clear()
        # A snapshot's levels without ids could never be deleted by id.
        prices.pop(None, None)
        prices[entry_id] = price
        if len(prices) > MAX_LEVEL_COUNT:
            raise OrderBookOverflowError(f"{self.symbol} has over {MAX_LEVEL_COUNT} levels")

    def delete_level(self, side: str, entry_id: str | None) -> None:
        if entry_id is None:
            self._sides[side].clear()
        else:
            self._sides[side].pop(entry_id, None)

    def find_side(self, entry_id: str | None) -> str | None:
        if entry_id is None:
            return None
        return next((side for side, prices in self._sides.items() if entry_id in prices), None)
