from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.news.feeds import build_item, import_items, list_articles, list_headlines

NEWEST_TIME = datetime(2026, 3, 2, 9, tzinfo=UTC)


def build_aged_item(title, age_days):
    return build_item(title, pubDate=(NEWEST_TIME - timedelta(days=age_days)).isoformat())


@pytest.mark.parametrize(
    ("headline", "query"),
    [
        ("Inflation slows", "INFL"),
        ("Inflation slows", " slow,  infl "),
        ("Société Générale", "societe gene"),
        ("Zloty gains", "Złoty"),
        ("Česká národní banka", "ceska"),
        ("EUR/USD outlook", "eurusd"),
        ("EURUSD outlook", "EUR/USD"),
        ("欧洲央行维持利率不变", "利率"),
        ("欧洲央行维持利率不变", "变"),
        ("欧洲央行维持利率不变", "央行维持利率"),
        ("今日CPI数据", "cpi"),
        ("ราคาทองคำปรับตัวขึ้น", "ทองคำ"),
        ("ارتفاع أسعار الذَّهَب", "ذهب"),
        ("ارتفاع أسعار ذهب", "اسعار الذهب"),
        ("الطلب على النفط والذهب", "الذهب"),
        ("Non-Farm Payrolls beat forecasts", "nonfarm"),
        ("Non-Farm Payrolls beat forecasts", "NFP"),
        ("한국은행이 금리를 동결", "금리"),
    ],
)
def test_query_finds_the_headline(guest, headline, query):
    import_items(build_item(headline), build_item("Unrelated"))

    assert list_headlines(guest, q=query) == [headline]


@pytest.mark.parametrize(
    ("headline", "query"),
    [
        ("Inflation slows", "flation"),
        ("Inflation slows", "%"),
        ("Inflation slows", "inflation rises"),
        ("欧洲央行维持利率不变", "汇率"),
        ("ราคาทองคำปรับตัวขึ้น", "น้ำมัน"),
    ],
)
def test_query_does_not_match_the_headline(guest, headline, query):
    import_items(build_item(headline))

    assert list_headlines(guest, q=query) == []


def test_query_searches_the_body(guest):
    import_items(build_item("Outlook", description="word " * 500 + "stagflation"))

    assert list_headlines(guest, q="stagfl") == ["Outlook"]


def test_query_searches_the_source_name(guest):
    import_items(build_item("Outlook"), source="Bank of Japan")

    assert list_headlines(guest, q="japan") == ["Outlook"]


def test_any_query_text_is_accepted(guest):
    import_items(build_item("Outlook"))

    @given(st.text(st.sampled_from("'\\:*&|!(){}<->#/ aé金") | st.characters(min_codepoint=1)))
    def check_query(text):
        text = text.encode(errors="replace").decode()
        assert guest.get("/news", query_string={"q": text, "source": text}).status_code == 200

    check_query()


@pytest.mark.parametrize("parameters", [{}, {"q": "gold"}, {"symbol": "XAU/USD"}])
@pytest.mark.parametrize("limit", [1, 3, 50])
def test_pages_list_each_match_once_newest_first(guest, parameters, limit):
    ages = [0, 0, 0, 0, 1, 7, 900]
    import_items(*(build_aged_item(f"Gold {index}", age) for index, age in enumerate(ages)))
    articles, cursor = [], ""

    while cursor is not None:
        page = guest.get("/news", query_string=parameters | {"limit": limit, "cursor": cursor}).json
        articles += page["items"]
        cursor = page["nextCursor"]

    times = [datetime.fromisoformat(article["publishedAt"]) for article in articles]
    assert [(NEWEST_TIME - time).days for time in times] == ages
    assert len({article["id"] for article in articles}) == len(ages)


@pytest.mark.parametrize(
    ("parameters", "expected_headlines"),
    [
        ({"category": "metals"}, ["Gold rises"]),
        ({"category": ["metals", "central_banks"]}, ["Gold rises", "ECB holds"]),
        ({"kind": "analysis"}, ["Euro outlook"]),
        ({"source": "Desk's {view}"}, ["Euro outlook"]),
        ({"symbol": ["EUR/USD", "USD/JPY"]}, ["ECB holds", "Yen falls", "Euro outlook"]),
        ({"symbol": "EUR/USD", "category": "forex"}, ["Euro outlook"]),
        ({"feedCategory": "metals", "feedSymbol": "USD/JPY"}, ["Gold rises", "Yen falls"]),
        ({"feedCategory": "metals", "feedSymbol": "USD/JPY", "q": "fall"}, ["Yen falls"]),
        (
            {"from": "2026-02-28T09:00:00Z", "to": "2026-03-02T09:00:00Z"},
            ["ECB holds", "Yen falls"],
        ),
        ({"symbol": "EUR/USD", "to": "2026-03-01T00:00:00Z"}, ["Euro outlook"]),
        ({"symbol": "EUR/USD", "to": "2020-01-01T00:00:00Z"}, []),
    ],
)
def test_filters_select_articles(guest, parameters, expected_headlines):
    headlines = ["Gold rises", "ECB holds", "Yen falls"]
    import_items(*(build_aged_item(headline, age) for age, headline in enumerate(headlines)))
    import_items(build_aged_item("Euro outlook", 3), source="Desk's {view}", kind="analysis")

    assert list_headlines(guest, **parameters) == expected_headlines


@pytest.mark.parametrize(
    ("symbol", "expected_headlines"),
    [
        ("GBP/JPY", ["Sterling climbs", "Yen falls against the dollar"]),
        ("EUR/GBP", ["Sterling climbs", "ECB holds"]),
        ("USD/CHF", ["Fed cuts rates"]),
        ("AUD/NZD", []),
    ],
)
def test_my_feed_has_the_stories_about_either_currency(guest, symbol, expected_headlines):
    headlines = ["Sterling climbs", "Yen falls against the dollar", "ECB holds", "Fed cuts rates"]
    import_items(*(build_aged_item(headline, age) for age, headline in enumerate(headlines)))

    assert list_headlines(guest, feedSymbol=symbol) == expected_headlines


def test_symbol_filter_ignores_other_pairs_of_the_currency(guest):
    import_items(build_item("Sterling climbs"))

    assert list_headlines(guest, symbol="GBP/JPY") == []


def test_list_omits_the_body(guest):
    import_items(build_item("Outlook", description="Text"))

    assert "body" not in list_articles(guest)[0]


@pytest.mark.parametrize(
    "parameters", [{"category": "sport"}, {"q": "a" * 201}, {"q": "\x00"}, {"cursor": "x"}]
)
def test_invalid_parameter_is_refused(guest, parameters):
    assert guest.get("/news", query_string=parameters).json["reason"] == "invalid_input"
