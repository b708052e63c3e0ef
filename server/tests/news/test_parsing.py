import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.news.feeds import build_feed, build_item
from tickwire.core.errors import ImportFileError
from tickwire.gateways.source_client import MAX_BYTES
from tickwire.news.parsing import MAX_ITEM_COUNT, parse_feed

FEED = build_feed(build_item("Euro rises", description="Café"), build_item("Yen falls"))


def parse_item(title="Headline", **elements):
    (item,) = parse_feed(build_feed(build_item(title, **elements)))
    return item


@pytest.mark.parametrize(
    ("markup", "expected_body"),
    [
        ('<p lang="en">One <b>bold</b>\nline</p><p>Two</p>', "One bold line\n\nTwo"),
        ("One<br/>Two<ul><li>Three</li></ul>", "One\n\nTwo\n\nThree"),
        ("<script>alert(1)</script><style>p{}</style><img src=x onerror=y>Safe", "Safe"),
        ("S&amp;P&nbsp;500 &lt;p&gt; < 5,000", "S&P 500 <p> < 5,000"),
        (
            "<table><tr><td>Bid</td><td>1.08</td></tr><tr><td>Ask</td></tr></table>",
            "Bid 1.08\n\nAsk",
        ),
        ("A&#0;B\u202eC", "ABC"),
    ],
)
def test_markup_becomes_plain_paragraphs(markup, expected_body):
    assert parse_item(description=markup).body.replace("\ufffd", "") == expected_body


def test_headline_keeps_comparison_signs():
    assert parse_item("CPI <2% & GDP >3%").headline == "CPI <2% & GDP >3%"


def test_link_that_is_not_http_is_dropped():
    assert parse_item(link="javascript:alert(1)").url is None


def test_description_that_repeats_the_headline_is_dropped():
    assert parse_item("Rates held", description="Rates held ").summary == ""


def test_item_without_a_title_uses_its_text():
    assert parse_item("", description="Rates held").headline == "Rates held"


@pytest.mark.parametrize("text", ["word " * 10_000, "金" * 40_000], ids=["spaced", "unspaced"])
def test_long_text_is_truncated(text):
    item = parse_item(description=text)

    assert 250 < len(item.summary) <= 300
    assert 29_000 < len(item.body) <= 30_000


def test_unreadable_date_is_kept_as_text():
    item = parse_item(pubDate="yesterday")

    assert (item.published_at, item.unreadable_date) == (None, "yesterday")


def test_missing_date_is_not_unreadable():
    assert parse_item(pubDate="").unreadable_date is None


def test_atom_language_is_read():
    (item,) = parse_feed(
        b'<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="pl"><entry><title>A</title></entry>'
        b"</feed>"
    )

    assert item.language == "pl"


def test_atom_content_is_the_body():
    (item,) = parse_feed(
        b"""<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>a &lt;b&gt; c</title>
        <updated>2026-03-02T09:00:00Z</updated><summary>Short</summary>
        <content type="html">&lt;p&gt;The full text&lt;/p&gt;</content></entry></feed>"""
    )

    assert (item.headline, item.summary, item.body) == ("a <b> c", "Short", "The full text")


@pytest.mark.parametrize(
    "content",
    [
        b"\xef\xbb\xbf" + FEED,
        b"\n\n" + FEED,
        FEED + b"\n<!-- cached -->\nWarning: deprecated",
        FEED.replace(b"<channel>", b"<channel><title>Q&A&nbsp;</title>"),
        FEED.decode().replace("?>", ' encoding="ISO-8859-1"?>').encode("latin-1"),
        FEED.decode().encode("utf-16"),
    ],
    ids=["bom", "leading-lines", "trailing-text", "bare-ampersand", "latin-1", "utf-16"],
)
def test_imperfect_document_gives_the_same_items(content):
    assert parse_feed(content) == parse_feed(FEED)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (FEED[:-40], "line 4: the document is truncated"),
        (b"<!DOCTYPE html><html><body>502 Bad Gateway</body></html>", "not an RSS or Atom feed"),
        (b"", "not an RSS or Atom feed"),
        (FEED + b" " * MAX_BYTES, "larger than the limit"),
        (b'<!DOCTYPE rss [<!ENTITY a "b">]><rss version="2.0"/>', "declares XML entities"),
        (build_feed("<item/>" * (MAX_ITEM_COUNT + 1)), "more than the limit"),
        (build_feed("<item><title>&#xD800;</title></item>"), "invalid character"),
    ],
    ids=["truncated", "html", "empty", "oversized", "entities", "item-count", "surrogate"],
)
def test_invalid_document_names_the_cause(content, expected_cause):
    with pytest.raises(ImportFileError, match=expected_cause):
        parse_feed(content)


@given(st.integers(0, len(FEED) - 1))
def test_document_cut_at_any_byte_is_refused(length):
    with pytest.raises(ImportFileError):
        parse_feed(FEED[:length])
