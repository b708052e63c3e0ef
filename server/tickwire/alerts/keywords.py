"""A keyword matches a headline that has all of its words: "gold" does not match "Goldman"."""

import re

from tickwire.core.text_search import UNSPACED_SCRIPTS, tokenize_document

# These scripts, and Korean with its attached particles, mark no end of a word.
OPEN_ENDED_TOKEN = re.compile(rf"[{UNSPACED_SCRIPTS}\uac00-\ud7a3]")


def list_headline_tokens(headline: str) -> list[str]:
    """Return every query token that matches `headline`, including an English plural's singular."""
    tokens = set()
    for token in tokenize_document(headline):
        tokens |= {token, token.removesuffix("s")}
        if OPEN_ENDED_TOKEN.match(token):
            tokens |= {token[:length] for length in range(1, len(token))}
    return sorted(tokens)
