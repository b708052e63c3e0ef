"""Finds the terms of a vocabulary in a text, and the currency that each one refers to."""

from typing import NamedTuple

from tickwire.news.cldr import METALS
from tickwire.news.vocabulary import TermKind, Vocabulary

NAME_KINDS = (TermKind.NAME, TermKind.AMBIGUOUS_NAME)
MARKET_KINDS = (*NAME_KINDS, TermKind.PAIR, TermKind.CENTRAL_BANK, TermKind.RELEASE)
REGION_KINDS = (TermKind.REGION, TermKind.CENTRAL_BANK, TermKind.RELEASE)
SENTENCE_ENDS = (". ", "? ")
MAX_AMOUNT_LENGTH = 40
MAX_REGION_DISTANCE = 90
# The length of a preposition, as in "récession dans la zone euro".
MAX_ADJACENT_DISTANCE = 9
MAX_FIGURE_DISTANCE_BEFORE = 16
MAX_FIGURE_DISTANCE_AFTER = 60


class Mention(NamedTuple):
    start: int
    end: int
    kind: TermKind
    value: str


def match_terms(text: str, vocabulary: Vocabulary) -> list[Mention]:
    """Return the matches in text order. Of two that overlap, the longer one is kept."""
    matches = [
        Mention(*term.span(), group.kind, group.value)
        for term_start in vocabulary.term_start.finditer(text)
        for group in vocabulary.term_groups
        if (term := group.pattern.match(text, term_start.start()))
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


def is_sentence_start(mention: Mention, text: str) -> bool:
    return mention.start == 0 or text.endswith(SENTENCE_ENDS, 0, mention.start)


def find_mentions(text: str, vocabulary: Vocabulary) -> list[Mention]:
    """Return the terms of `text` without exclusions, amounts and unconfirmed ambiguous names.

    An ambiguous name is confirmed by opening a sentence, by a market word or by another currency,
    unless the text has a non-market word.
    """
    mentions = [
        mention
        for mention in match_terms(text, vocabulary)
        if mention.kind != TermKind.EXCLUSION and not is_amount(mention, text, vocabulary)
    ]
    if vocabulary.non_market_word.search(text):
        return [mention for mention in mentions if mention.kind != TermKind.AMBIGUOUS_NAME]
    currencies = {mention.value for mention in mentions if mention.kind in MARKET_KINDS}
    if len(currencies) > 1 or vocabulary.market_word.search(text):
        return mentions
    return [
        mention
        for mention in mentions
        if mention.kind != TermKind.AMBIGUOUS_NAME or is_sentence_start(mention, text)
    ]


def get_distance(first: Mention, second: Mention) -> int:
    return max(first.start - second.end, second.start - first.end)


def has_figure(indicator: Mention, text: str, vocabulary: Vocabulary) -> bool:
    return any(
        indicator.start - MAX_FIGURE_DISTANCE_BEFORE <= match.end()
        and match.start() <= indicator.end + MAX_FIGURE_DISTANCE_AFTER
        for match in vocabulary.figure_word.finditer(text)
    )


def find_region(
    indicator: Mention, mentions: list[Mention], home_currency: str | None
) -> Mention | None:
    """Return the home country if it opens the text, as in a ranking, else the nearest region."""
    first = mentions[0]
    if first.start == 0 and first.kind == TermKind.REGION and first.value == home_currency:
        return first
    regions = [mention for mention in mentions if mention.kind in REGION_KINDS]
    return min(regions, key=lambda region: get_distance(region, indicator), default=None)


def find_indicator_currency(
    indicator: Mention, mentions: list[Mention], text: str, vocabulary: Vocabulary
) -> str | None:
    """Return the currency of the named region, else of an implied one, else the home currency.

    Domestic news often names an indicator in passing, so the home currency requires a figure word
    or an adjacent region.
    """
    region = find_region(indicator, mentions, vocabulary.home_currency)
    if region is None:
        if any(mention.kind in MARKET_KINDS for mention in mentions):
            return None
        for currency, pattern in vocabulary.implied_regions.items():
            if pattern.search(text):
                return currency
    elif (distance := get_distance(region, indicator)) > MAX_REGION_DISTANCE:
        return None
    elif region.value != vocabulary.home_currency or distance <= MAX_ADJACENT_DISTANCE:
        return region.value
    return vocabulary.home_currency if has_figure(indicator, text, vocabulary) else None


def find_release_currency(release: Mention, mentions: list[Mention]) -> str:
    """Return the currency of a region directly before, as in "Canada housing starts".

    In Thai, the region follows without a space.
    """
    return next(
        (
            mention.value
            for mention in mentions
            if mention.kind == TermKind.REGION
            and (mention.end + 1 == release.start or mention.start == release.end)
        ),
        release.value,
    )


def get_mention_currency(
    mention: Mention, mentions: list[Mention], text: str, vocabulary: Vocabulary
) -> str | None:
    if mention.kind == TermKind.INDICATOR:
        return find_indicator_currency(mention, mentions, text, vocabulary)
    if mention.kind == TermKind.RELEASE:
        return find_release_currency(mention, mentions)
    return mention.value if mention.kind in MARKET_KINDS else None
