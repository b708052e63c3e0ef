"""Reads an RSS or Atom document into plain-text items."""

import re
from dataclasses import dataclass
from datetime import datetime, tzinfo
from io import BytesIO
from typing import Any
from xml.sax import SAXParseException

import feedparser

from tickwire.core.errors import ImportFileError
from tickwire.core.languages import Language
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.news.dates import parse_date
from tickwire.news.models import MAX_BODY_LENGTH, MAX_HEADLINE_LENGTH
from tickwire.news.text import (
    build_summary,
    clean_line,
    clean_paragraphs,
    convert_html_to_text,
    truncate_text,
)

MAX_ITEM_COUNT = 5000
WEB_URL = re.compile(r"https?://\S{1,2000}", re.IGNORECASE)
ROOT_END_TAG = re.compile(rb"</(rss|feed|rdf:RDF)\s*>", re.IGNORECASE)


@dataclass(frozen=True)
class FeedItem:
    guid: str | None
    url: str | None
    headline: str
    summary: str
    body: str
    published_at: datetime | None
    # The text of the item's date, if it has one and `published_at` is None.
    unreadable_date: str | None
    language: Language | None
    tags: tuple[str, ...]


def read_text(detail: Any) -> str:
    if not detail:
        return ""
    is_markup = "html" in detail["type"]
    return convert_html_to_text(detail["value"]) if is_markup else clean_paragraphs(detail["value"])


def read_language(entry: Any, feed: Any) -> Language | None:
    """Return the stated language, such as Spanish for "es-MX", if the app has it."""
    title_language = entry.get("title_detail", {}).get("language")
    language_tag = entry.get("language") or title_language or feed.get("language") or ""
    code = re.split("[-_]", language_tag.strip().lower())[0]
    return next((language for language in Language if language == code), None)


def read_item(entry: Any, feed: Any, time_zone: tzinfo | None) -> FeedItem:
    dates = [clean_line(entry[key]) for key in ("published", "updated") if key in entry]
    published_at = next(filter(None, (parse_date(date, time_zone) for date in dates)), None)
    description = read_text(entry.get("summary_detail"))
    body = max([description, *map(read_text, entry.get("content", []))], key=len)
    headline = clean_line(read_text(entry.get("title_detail")) or body)
    if clean_line(body) == headline and len(headline) <= MAX_HEADLINE_LENGTH:
        description = body = ""
    url = clean_line(entry.get("link", "")).replace(" ", "%20")
    return FeedItem(
        guid=clean_line(entry.get("id", "")) or None,
        url=url if WEB_URL.fullmatch(url) else None,
        headline=truncate_text(headline, MAX_HEADLINE_LENGTH),
        summary=build_summary(description or body),
        body=truncate_text(body, MAX_BODY_LENGTH),
        published_at=published_at,
        unreadable_date=None if published_at else next(filter(None, dates), None),
        language=read_language(entry, feed),
        tags=tuple(tag["term"] for tag in entry.get("tags", []) if tag["term"]),
    )


def parse_document(content: bytes) -> Any:
    if len(content) > MAX_BYTES:
        raise ImportFileError(f"the document is larger than the limit of {MAX_BYTES} bytes")
    if b"<!ENTITY" in content:
        raise ImportFileError("the document declares XML entities, which are not supported")
    try:
        # Given bytes instead of a stream, feedparser would try them as a file name.
        return feedparser.parse(BytesIO(content), sanitize_html=False, resolve_relative_uris=False)
    except (ValueError, OverflowError) as error:
        raise ImportFileError(f"the document has an invalid character ({error})") from error


def parse_feed(content: bytes, time_zone: tzinfo | None = None) -> list[FeedItem]:
    """Return the items that have any text. A complete document may have XML errors."""
    document = parse_document(content)
    if not document.get("version"):
        raise ImportFileError("the document is not an RSS or Atom feed", 1)
    error = document.get("bozo_exception")
    if isinstance(error, SAXParseException) and not ROOT_END_TAG.search(content):
        cause = f"the document is truncated ({error.getMessage()})"
        raise ImportFileError(cause, len(content.splitlines()))
    if len(document.entries) > MAX_ITEM_COUNT:
        raise ImportFileError(f"the feed has more than the limit of {MAX_ITEM_COUNT} items")
    items = [read_item(entry, document.feed, time_zone) for entry in document.entries]
    return [item for item in items if item.headline]
