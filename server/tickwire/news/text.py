"""Reduces the markup of feeds and the input of editors to plain paragraphs."""

import html
import re
from collections.abc import Iterable

import nh3

from tickwire.news.models import MAX_SUMMARY_LENGTH, PARAGRAPH_SEPARATOR

BLOCK_TAGS = {"p", "br", "div", "li", "tr", "blockquote", "pre", "h1", "h2", "h3", "h4", "h5", "h6"}
CELL_TAGS = {"td", "th"}
DROPPED_TAGS = {"script", "style", "iframe", "noscript", "object", "svg", "template", "figcaption"}
# Control characters other than white space, and the overrides that reverse displayed text.
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x9f\u202d\u202e\ufeff]")


def clean_line(text: str) -> str:
    return " ".join(INVISIBLE_CHARACTERS.sub("", text).split())


def join_paragraphs(paragraphs: Iterable[str]) -> str:
    return PARAGRAPH_SEPARATOR.join(filter(None, map(clean_line, paragraphs)))


def clean_paragraphs(text: str) -> str:
    """Make each non-empty line of `text` a paragraph."""
    return join_paragraphs(text.splitlines())


def convert_html_to_text(markup: str) -> str:
    # The cleaned markup holds only these tags, without attributes, and escapes every other "<".
    cleaned = nh3.clean(
        markup,
        tags=BLOCK_TAGS | CELL_TAGS,
        clean_content_tags=DROPPED_TAGS,
        attributes={"*": set()},
    )
    blocks = re.split(r"</?\w+>|\n\s*\n", re.sub(r"</?t[dh]>", " ", cleaned))
    return join_paragraphs(map(html.unescape, blocks))


def truncate_text(text: str, max_length: int) -> str:
    """Cut at a space when one is near the limit; Chinese and Thai text may have none."""
    if len(text) <= max_length:
        return text
    return re.sub(r"\s+\S{0,30}$", "", text[: max_length - 1]) + "…"


def build_summary(text: str) -> str:
    return truncate_text(clean_line(text), MAX_SUMMARY_LENGTH)
