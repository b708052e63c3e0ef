"""Splits text into search tokens. A query token matches the indexed tokens that start with it.

PostgreSQL's own parser cannot segment Chinese or Thai, and depends on the database's locale.
"""

import re
import unicodedata

MAX_WORD_LENGTH = 30
NGRAM_LENGTH = 4
# Thai, Japanese kana and Han characters, which are written without spaces between words.
UNSPACED_SCRIPTS = r"\u0e01-\u0e4e\u3041-\u30ff\u3400-\u9fff"
# An unspaced run, or a word. A period such as "m/m" is one word.
RUN_PATTERN = re.compile(rf"([{UNSPACED_SCRIPTS}]+)|([mqy]/[mqy]\b|[^\W_{UNSPACED_SCRIPTS}]+)")
# Latin accents, Arabic vowel signs and the Arabic elongation stroke.
DIACRITICS = re.compile(r"[\u0300-\u036f\u064b-\u065f\u0670\u0640]")
LETTER_FOLDING = str.maketrans(
    {"ł": "l", "đ": "d", "ø": "o", "ı": "i", "æ": "ae", "œ": "oe", "ة": "ه", "ى": "ي"}
)
# The definite article, alone or after a one-letter conjunction or preposition.
ARABIC_ARTICLE = re.compile("^[وف]?(?:[بك]?ال|لل)(?=..)")
HYPHENATED_WORD = re.compile(r"\b[^\W\d_]+(?:[-\u2010][^\W\d_]+)+")
# A document that matches a pattern is also indexed under each of its spellings.
SPELLINGS_BY_PATTERN = {
    re.compile(r"\b(?:non\W?farm|nfps?\b)"): "non farm nonfarm nfp",
    re.compile(r"\bm/m\b|\bmom(?:$|\)| \(| (?:prel|flash|final|adv))"): "m/m mom",
    re.compile(r"\b(?:q/q|qoq)\b"): "q/q qoq",
    re.compile(r"\b(?:y/y|yoy)\b"): "y/y yoy",
}


def remove_diacritics(text: str) -> str:
    letters = DIACRITICS.sub("", unicodedata.normalize("NFKD", text))
    return unicodedata.normalize("NFC", letters).translate(LETTER_FOLDING)


def fold_text(text: str) -> str:
    return remove_diacritics(unicodedata.normalize("NFKD", text).casefold())


def list_other_spellings(folded_text: str) -> list[str]:
    """Return each hyphenated word without its hyphens, and the matching SPELLINGS_BY_PATTERN."""
    joined_words = [re.sub(r"\W", "", word) for word in HYPHENATED_WORD.findall(folded_text)]
    return joined_words + [
        words for pattern, words in SPELLINGS_BY_PATTERN.items() if pattern.search(folded_text)
    ]


def slice_ngrams(run: str, count: int) -> list[str]:
    return [run[start : start + NGRAM_LENGTH] for start in range(count)]


def tokenize_document(text: str) -> list[str]:
    """Return the distinct tokens of `text`; an unspaced run gives one at each character."""
    folded_text = fold_text(text)
    spellings = " ".join([folded_text, *list_other_spellings(folded_text)])
    tokens = []
    for unspaced_run, word in RUN_PATTERN.findall(spellings):
        if word:
            tokens += [word, ARABIC_ARTICLE.sub("", word)]
        else:
            tokens += slice_ngrams(unspaced_run, len(unspaced_run))
    return list(dict.fromkeys(token[:MAX_WORD_LENGTH] for token in tokens))


def tokenize_query(text: str) -> list[str]:
    """Return the tokens that a document must all match. Punctuation alone gives none."""
    tokens = []
    for unspaced_run, word in RUN_PATTERN.findall(fold_text(text)):
        if word:
            tokens.append(ARABIC_ARTICLE.sub("", word))
        else:
            tokens += slice_ngrams(unspaced_run, max(len(unspaced_run) - NGRAM_LENGTH + 1, 1))
    return list(dict.fromkeys(token[:MAX_WORD_LENGTH] for token in tokens))
