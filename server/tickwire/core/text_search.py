"""Splits text into search tokens. A query token matches the indexed tokens that start with it.

PostgreSQL's own parser cannot segment Chinese or Thai, and depends on the database's locale.
"""

import re
import unicodedata

MAX_WORD_LENGTH = 30
NGRAM_LENGTH = 4
# Thai, Japanese kana and Han characters, which are written without spaces between words.
UNSPACED_SCRIPTS = r"\u0e01-\u0e4e\u3041-\u30ff\u3400-\u9fff"
RUN_PATTERN = re.compile(rf"([{UNSPACED_SCRIPTS}]+)|([^\W_{UNSPACED_SCRIPTS}]+)")
# Latin accents, Arabic vowel signs and the Arabic elongation stroke.
DIACRITICS = re.compile(r"[\u0300-\u036f\u064b-\u065f\u0670\u0640]")
LETTER_FOLDING = str.maketrans(
    {"ł": "l", "đ": "d", "ø": "o", "ı": "i", "æ": "ae", "œ": "oe", "ة": "ه", "ى": "ي"}
)
# The definite article, alone or after a one-letter conjunction or preposition.
ARABIC_ARTICLE = re.compile("^[وف]?(?:[بك]?ال|لل)(?=..)")


def fold_text(text: str) -> str:
    letters = DIACRITICS.sub("", unicodedata.normalize("NFKD", text).casefold())
    return unicodedata.normalize("NFC", letters).translate(LETTER_FOLDING)


def slice_ngrams(run: str, count: int) -> list[str]:
    return [run[start : start + NGRAM_LENGTH] for start in range(count)]


def tokenize_document(text: str) -> list[str]:
    """An unspaced run gives a token at each character, so that any substring is found."""
    tokens = []
    for unspaced_run, word in RUN_PATTERN.findall(fold_text(text)):
        if word:
            tokens += [word, ARABIC_ARTICLE.sub("", word)]
        else:
            tokens += slice_ngrams(unspaced_run, len(unspaced_run))
    return list(dict.fromkeys(token[:MAX_WORD_LENGTH] for token in tokens))


def tokenize_query(text: str) -> list[str]:
    tokens = []
    for unspaced_run, word in RUN_PATTERN.findall(fold_text(text)):
        if word:
            tokens.append(ARABIC_ARTICLE.sub("", word))
        else:
            tokens += slice_ngrams(unspaced_run, max(len(unspaced_run) - NGRAM_LENGTH + 1, 1))
    return list(dict.fromkeys(token[:MAX_WORD_LENGTH] for token in tokens))
