import pytest

from tickwire.news.tagging import find_category, find_symbols


@pytest.mark.parametrize(
    ("text", "expected_symbols"),
    [
        ("EUR/USD tests support", ["EUR/USD"]),
        ("eurusd and GBP-JPY", ["EUR/USD", "GBP/JPY"]),
        ("今日EUR/USD上涨", ["EUR/USD"]),
        ("EUR/JPY slips", ["EUR/JPY"]),
        ("Gold rises as the yen falls", ["XAU/USD", "USD/JPY"]),
        ("ECB’s minutes", ["EUR/USD"]),
        ("Australian dollar gains on the US dollar", ["AUD/USD"]),
        ("Fed holds rates", ["EUR/USD", "USD/JPY"]),
        ("Goldman is fed up with Europe, and will try again", []),
        ("HUF/ILS is not in the catalogue", []),
    ],
)
def test_mentions_become_symbols(default_catalogue, text, expected_symbols):
    catalogue = [instrument["symbol"] for instrument in default_catalogue]

    assert find_symbols(text, catalogue) == expected_symbols


@pytest.mark.parametrize(
    ("headline", "tags", "expected_category"),
    [
        ("Gold slips as the Fed holds", [], "metals"),
        ("XAU/USD outlook", [], "metals"),
        ("Fed holds as gold slips", [], "central_banks"),
        ("GBPUSD outlook", [], "forex"),
        ("Euro area inflation slows", [], "economy"),
        ("Minutes of the meeting", ["Monetary Policy"], "central_banks"),
        ("Summer concert", ["Press"], None),
    ],
)
def test_first_keyword_decides_the_category(headline, tags, expected_category):
    assert find_category(headline, tags) == expected_category
