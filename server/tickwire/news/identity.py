"""Recognizes a feed item that is already stored.

Two items are the same when any two of guid, link, headline and time agree. One attribute is not
enough: sources omit, regenerate and reuse guids, share links, and correct and repeat headlines.
"""

import hashlib
from collections import Counter, defaultdict
from collections.abc import Sequence
from itertools import combinations

from tickwire.core.api.json import encode_json
from tickwire.news.models import Article
from tickwire.news.parsing import FeedItem


def remove_repeated_items(items: Sequence[FeedItem]) -> list[FeedItem]:
    first_items: dict[object, FeedItem] = {}
    for item in items:
        first_items.setdefault((item.url, item.headline, item.published_at), item)
    return list(first_items.values())


def hash_values(*values: object) -> int:
    digest = hashlib.blake2b(encode_json(values), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


def build_item_keys(source: str, item: FeedItem, guid: str | None, url: str | None) -> list[int]:
    attributes = {
        "guid": guid or url,
        "url": url or guid,
        "headline": item.headline,
        "time": item.published_at or item.body or "undated",
    }
    known_attributes = [(name, value) for name, value in attributes.items() if value]
    return [hash_values(source, pair) for pair in combinations(known_attributes, 2)]


def build_identity_keys(source: str, items: Sequence[FeedItem]) -> list[list[int]]:
    """Return, for each item, a hash of each pair of its attributes.

    A guid or link that several `items` share identifies none of them and is left out.
    """
    guid_counts = Counter(item.guid for item in items)
    url_counts = Counter(item.url for item in items)
    return [
        build_item_keys(
            source,
            item,
            guid=item.guid if guid_counts[item.guid] == 1 else None,
            url=item.url if url_counts[item.url] == 1 else None,
        )
        for item in items
    ]


def match_articles(
    keys_by_item: Sequence[list[int]], articles: Sequence[Article]
) -> dict[int, Article]:
    """Map item indexes to stored articles one to one, the pairs that share most keys first."""
    articles_by_key = defaultdict(list)
    for article in articles:
        for key in article.identity_keys:
            articles_by_key[key].append(article)
    shared_key_counts = Counter(
        (item_index, article)
        for item_index, keys in enumerate(keys_by_item)
        for key in keys
        for article in articles_by_key[key]
    )
    matches: dict[int, Article] = {}
    matched_articles = set()
    for (item_index, article), _ in shared_key_counts.most_common():
        if item_index not in matches and article not in matched_articles:
            matches[item_index] = article
            matched_articles.add(article)
    return matches
