from tests.reactions.support import BASE_PRICE, MINUTE, RELEASE_TIME, add_candles
from tickwire.core.database import db
from tickwire.news import events
from tickwire.news.models import Article, ArticleKind, Category


def add_article(published_at, symbols=("EUR/USD", "USD/JPY")):
    texts = dict.fromkeys(["source", "headline", "summary", "body"], "Text")
    values = {"status": "published", "kind": ArticleKind.NEWS, "category": Category.FOREX}
    article = Article(published_at=published_at, symbols=list(symbols), **texts, **values)
    db.session.add(article)
    db.session.commit()
    return article


def test_each_listed_article_has_the_prices_at_its_own_time(guest):
    add_candles(RELEASE_TIME, 100, range(-1, 10))
    for minutes in (0, 5, 120):
        add_article(RELEASE_TIME + minutes * MINUTE)

    prices = [item["basePrices"] for item in guest.get("/news").json["items"]]

    assert prices == [{}, {"EUR/USD": 1.11}, {"EUR/USD": BASE_PRICE}]


def test_opened_article_has_its_base_prices(guest):
    add_candles(RELEASE_TIME, 10)
    article = add_article(RELEASE_TIME)

    assert guest.get(f"/news/{article.id}").json["basePrices"] == {"EUR/USD": BASE_PRICE}


def test_announced_article_has_its_base_prices(guest, monkeypatch):
    room_events = []
    monkeypatch.setattr(events, "publish_after_commit", room_events.extend)
    add_candles(RELEASE_TIME, 10)

    events.announce_articles([add_article(RELEASE_TIME)])

    assert room_events[0].payload["basePrices"] == {"EUR/USD": BASE_PRICE}
