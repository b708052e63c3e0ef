"""Builds small RSS documents and reads the result through the API."""

from xml.sax.saxutils import escape

from tickwire.news.importer import import_feed
from tickwire.news.settings import NewsSource

PUBLICATION_DATE = "Mon, 02 Mar 2026 09:00:00 GMT"


def build_item(title, **elements):
    elements = {"title": title, "pubDate": PUBLICATION_DATE} | elements
    children = [f"<{name}>{escape(text)}</{name}>" for name, text in elements.items() if text]
    return f"<item>{''.join(children)}</item>"


def build_feed(*items):
    lines = ['<?xml version="1.0"?>', '<rss version="2.0"><channel>', *items, "</channel></rss>"]
    return "\n".join(lines).encode()


def import_items(*items, source="Wire", **options):
    return import_feed(build_feed(*items), NewsSource(source=source, **options))


def list_articles(client, **parameters):
    response = client.get("/news", query_string=parameters)
    assert response.status_code == 200, response.json
    return response.json["items"]


def list_headlines(client, **parameters):
    return [article["headline"] for article in list_articles(client, **parameters)]
