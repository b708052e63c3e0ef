"""Serves the simulated RSS feeds. POST /news/<kind>/items adds an item to the next reply."""

from collections import deque
from collections.abc import Iterable
from datetime import datetime
from html import escape
from xml.etree import ElementTree

from flask import Blueprint, Response, request
from werkzeug.wrappers import Response as BaseResponse

from tickwire.core.database import get_utc_now
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.news.stories import DISCLAIMER, SOURCES_BY_KIND, Story

MAX_POSTED_STORIES = 100
FEED_PATH = f"/news/<any({', '.join(SOURCES_BY_KIND)}):kind>"
CONTENT_TAG = "{http://purl.org/rss/1.0/modules/content/}encoded"


def render_feed(kind: str, stories: Iterable[tuple[datetime, Story]]) -> bytes:
    root = ElementTree.Element("rss", version="2.0")
    channel = ElementTree.SubElement(root, "channel")
    ElementTree.SubElement(channel, "title").text = SOURCES_BY_KIND[kind].source
    ElementTree.SubElement(channel, "language").text = "en"
    for time, story in stories:
        item = ElementTree.SubElement(channel, "item")
        paragraphs = [*story.paragraphs, DISCLAIMER]
        for tag, text in {
            "title": story.headline,
            "link": f"https://wire.example/{kind}/{time.timestamp()}",
            "pubDate": time.isoformat(),
            "description": escape(paragraphs[0]),
            CONTENT_TAG: "".join(f"<p>{escape(paragraph)}</p>" for paragraph in paragraphs),
        }.items():
            ElementTree.SubElement(item, tag).text = text
    return bytes(ElementTree.tostring(root, encoding="utf-8", xml_declaration=True))


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("news", __name__)
    posted_stories: dict[str, deque[tuple[datetime, Story]]] = {
        kind: deque(maxlen=MAX_POSTED_STORIES) for kind in SOURCES_BY_KIND
    }

    @blueprint.get(FEED_PATH)
    def get_feed(kind: str) -> BaseResponse:
        stories = [*posted_stories[kind], *SOURCES_BY_KIND[kind].list_stories(get_utc_now())]
        response = Response(render_feed(kind, stories), mimetype="application/rss+xml")
        response.add_etag()
        return response.make_conditional(request)

    @blueprint.post(f"{FEED_PATH}/items")
    def add_item(kind: str) -> tuple[str, int]:
        story = Story(request.json["headline"], request.json.get("paragraphs", []))
        posted_stories[kind].appendleft((get_utc_now(), story))
        return "", 204

    return blueprint
