"""Finds the terms of a vocabulary in a text, and the currency that each one refers to."""

import re
from typing import NamedTuple

from tickwire.news.cldr import METALS
from tickwire.news.vocabulary import TermKind, Vocabulary

NAME_KINDS = (TermKind.NAME, TermKind.AMBIGUOUS_NAME)
MARKET_KINDS = (*NAME_KINDS, TermKind.PAIR, TermKind.CENTRAL_BANK, TermKind.RELEASE)
MAX_AMOUNT_LENGTH = 40
MAX_REGION_DISTANCE = 90
# The length of a leading article, such as "Le ".
MAX_OPENING_OFFSET = 3
PERCENTAGE = re.compile(r"\d ?%|\bproc(?:ent|\b)")


class Mention(NamedTuple):
    start: int
    end: int
    kind: TermKind
    value: str


def match_terms(text: str, vocabulary: Vocabulary) -> list[Mention]:
    """Return the matches in text order. Of two that overlap, the longer one is kept."""
    matches = [
        Mention(*match.span(), group.kind, group.value)
        for term_start in vocabulary.term_start.finditer(text)
        for group in vocabulary.term_groups
        if (match := group.pattern.match(text, term_start.start()))
    ]
    kept: list[Mention] = []
    for match in sorted(matches, key=lambda match: (match.start - match.end, match.kind.value)):
        if all(match.end <= other.start or other.end <= match.start for other in kept):
            kept.append(match)
    return sorted(kept, key=lambda match: match.start)


def is_amount(mention: Mention, text: str, vocabulary: Vocabulary) -> bool:
    if mention.kind not in NAME_KINDS or mention.value in METALS:
        return False
    search_start = max(mention.start - MAX_AMOUNT_LENGTH, 0)
    return bool(vocabulary.amount.search(text, search_start, mention.start))


def find_mentions(text: str, vocabulary: Vocabulary) -> list[Mention]:
    """Return the terms of `text` without exclusions, amounts and unconfirmed ambiguous names.

    An ambiguous name is confirmed by opening the text, by a market word or by another currency.
    """
    mentions = [
        mention
        for mention in match_terms(text, vocabulary)
        if mention.kind != TermKind.EXCLUSION and not is_amount(mention, text, vocabulary)
    ]
    currencies = {mention.value for mention in mentions if mention.kind in MARKET_KINDS}
    if len(currencies) > 1 or vocabulary.market_word.search(text):
        return mentions
    return [
        mention
        for mention in mentions
        if mention.kind != TermKind.AMBIGUOUS_NAME or mention.start == 0
    ]


def find_indicator_currency(
    indicator: Mention, mentions: list[Mention], text: str, vocabulary: Vocabulary
) -> str | None:
    """Return the currency of the nearest region. A figure without a region is a domestic one."""
    distances = {
        mention: max(mention.start - indicator.end, indicator.start - mention.end)
        for mention in mentions
        if mention.kind in (TermKind.REGION, TermKind.CENTRAL_BANK, TermKind.RELEASE)
    }
    if distances:
        region = min(distances, key=distances.__getitem__)
        return region.value if distances[region] <= MAX_REGION_DISTANCE else None
    has_name = any(mention.kind in MARKET_KINDS for mention in mentions)
    opens_text = indicator.start <= MAX_OPENING_OFFSET
    has_movement = vocabulary.market_word.search(text, indicator.end)
    is_figure = (opens_text and has_movement) or PERCENTAGE.search(text, indicator.end)
    return vocabulary.home_currency if is_figure and not has_name else None


def get_mention_currency(
    mention: Mention, mentions: list[Mention], text: str, vocabulary: Vocabulary
) -> str | None:
    if mention.kind == TermKind.INDICATOR:
        return find_indicator_currency(mention, mentions, text, vocabulary)
    return mention.value if mention.kind in MARKET_KINDS else None
