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
    """Holds prices without sizes, since several venues quote a size of zero."""

    def __init__(self, symbol: str) -> None:
        self.symbol = symbol
        # Prices by entry id. All levels without an id share the key None, holding their best.
        self._sides: dict[str, dict[str | None, float]] = {BID: {}, OFFER: {}}
        # By side, the price without an id that a New replaced and whose Delete may still follow.
        self._replaced_prices: dict[str, float | None] = {}

    def get_best_prices(self) -> tuple[float, float] | None:
        """Return the best bid and ask, or None while a side is empty."""
        bids, offers = self._sides[BID], self._sides[OFFER]
        return (max(bids.values()), min(offers.values())) if bids and offers else None

    def replace_levels(self, levels: list[tuple[str, str | None, float]]) -> None:
        """Replace the book with `levels` of side, entry id and price, in any order."""
        self._sides = {BID: {}, OFFER: {}}
        self._replaced_prices.clear()
        for side, entry_id, price in levels:
            prices = self._sides[side]
            best = prices.get(entry_id)
            if best is None or (price > best if side == BID else price < best):
                prices[entry_id] = price

    def set_level(self, side: str, entry_id: str, price: float) -> None:
        prices = self._sides[side]
        # A snapshot's levels without ids could never be deleted by id.
        prices.pop(None, None)
        prices[entry_id] = price
        if len(prices) > MAX_LEVEL_COUNT:
            raise OrderBookOverflowError(f"{self.symbol} has over {MAX_LEVEL_COUNT} levels")

    def delete_level(self, side: str, entry_id: str) -> None:
        self._sides[side].pop(entry_id, None)

    def clear_side(self, side: str) -> None:
        self._sides[side].clear()

    def set_top_price(self, side: str, price: float, *, is_new: bool) -> None:
        """Replace `side` with one level that has no id."""
        self._replaced_prices[side] = self._sides[side].get(None) if is_new else None
        self._sides[side] = {None: price}

    def delete_top_price(self, side: str, price: float | None) -> None:
        """Clear `side`, unless the Delete refers to a level that a New has already replaced."""
        replaced_price = self._replaced_prices.pop(side, None)
        if replaced_price is not None and price in (None, replaced_price):
            return
        if price is None or price in self._sides[side].values():
            self.clear_side(side)

    def find_side(self, entry_id: str | None) -> str | None:
        if entry_id is None:
            return None
        return next((side for side, prices in self._sides.items() if entry_id in prices), None)
