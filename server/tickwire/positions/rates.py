"""Conversion between currencies at mid rates."""

from collections.abc import Mapping
from decimal import Decimal

from tickwire.market.quote_cache import Quote


def get_mid(quote: Quote) -> Decimal:
    return (Decimal(str(quote["bid"])) + Decimal(str(quote["ask"]))) / 2


def find_direct_rate(source: str, target: str, quotes: Mapping[str, Quote]) -> Decimal | None:
    if source == target:
        return Decimal(1)
    if quote := quotes.get(f"{source}/{target}"):
        return get_mid(quote)
    if quote := quotes.get(f"{target}/{source}"):
        return 1 / get_mid(quote)
    return None


def find_rate(source: str, target: str, quotes: Mapping[str, Quote]) -> Decimal | None:
    """Return the value of one `source` in `target`, directly or through USD."""
    if rate := find_direct_rate(source, target, quotes):
        return rate
    to_usd = find_direct_rate(source, "USD", quotes)
    from_usd = find_direct_rate("USD", target, quotes)
    return to_usd * from_usd if to_usd and from_usd else None
