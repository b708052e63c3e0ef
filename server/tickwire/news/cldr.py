"""Reads the names of currencies and countries from Unicode CLDR, as vocabulary terms."""

import re
from collections import defaultdict

from babel import Locale
from babel.numbers import get_territory_currencies

from tickwire.core.text_search import ARABIC_ARTICLE, fold_text

# The currencies that are tagged. CLDR's names of the metals are ambiguous words.
CURRENCIES = (
    *("USD", "EUR", "GBP", "JPY", "CHF", "AUD", "CAD", "NZD", "CNH", "HKD", "SGD"),
    *("THB", "MXN", "ZAR", "TRY", "PLN", "CZK", "HUF", "SEK", "NOK", "DKK", "ILS"),
)
METALS = ("XAU", "XAG", "XPT", "XPD")
# Stands for any currency or country outside CURRENCIES.
OTHER = "other"
MIN_STEM_LENGTH = 4
# Réunion uses the euro, and its name means "meeting" in French, Italian and Spanish.
SKIPPED_TERRITORY = "RE"


def get_tagged_currency(code: str) -> str:
    code = "CNH" if code == "CNY" else code
    return code if code in CURRENCIES else OTHER


def build_word_term(word: str, inflected: bool) -> str:
    stem = word.rstrip("aeiouy")
    if inflected and len(stem) >= MIN_STEM_LENGTH:
        return re.escape(stem) + r"\w{0,4}"
    return re.escape(ARABIC_ARTICLE.sub("", word))


def build_words(name: str, inflected: bool) -> list[str]:
    return [build_word_term(word, inflected) for word in re.split(r"[\s-]+", fold_text(name))]


def list_currency_terms(language: str, inflected: bool) -> dict[str, list[str]]:
    """Return the names by currency. An `inflected` language also gets both word orders."""
    terms = defaultdict(list)
    for code, name in Locale(language).currencies.items():
        if code in METALS:
            continue
        words = build_words(name, inflected and " " in name)
        terms[get_tagged_currency(code)].append(" ".join(words))
        if inflected:
            terms[get_tagged_currency(code)].append(" ".join(reversed(words)))
    return terms


def get_country_currency(country: str) -> str:
    """Return the euro or the country's own currency: Ecuador's data does not move the dollar."""
    for code in get_territory_currencies(country):
        if code == "EUR" or code.startswith(country):
            return get_tagged_currency(code)
    return OTHER


def list_country_terms(language: str, inflected: bool) -> dict[str, list[str]]:
    """Return the names of the countries by their currency."""
    terms = defaultdict(list)
    for country, name in Locale(language).territories.items():
        if country != SKIPPED_TERRITORY and get_territory_currencies(country):
            terms[get_country_currency(country)].append(" ".join(build_words(name, inflected)))
    return terms
