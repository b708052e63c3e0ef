"""Adds to articles the prices from which the app measures the move since publication."""

from collections.abc import Sequence

from tickwire.market.base_prices import find_base_prices
from tickwire.news.models import Article


def load_base_prices(articles: Sequence[Article]) -> None:
    """Set `base_prices` of all `articles` with one query."""
    keys_by_article = {
        article: [(symbol, article.published_at) for symbol in article.symbols]
        for article in articles
        if article.published_at
    }
    prices = find_base_prices([key for keys in keys_by_article.values() for key in keys])
    for article, keys in keys_by_article.items():
        article.base_prices = {key[0]: prices[key] for key in keys if key in prices}
