from datetime import timedelta
from email.utils import format_datetime

import pytest
import sqlalchemy as sa

from tests.alerts.support import list_alerts, list_notifications, patch_alert
from tickwire.alerts.keywords import list_headline_tokens
from tickwire.alerts.news_alerts import send_news_alerts
from tickwire.core.database import db, get_utc_now
from tickwire.core.text_search import tokenize_query
from tickwire.news import publishing
from tickwire.news.importer import import_feed
from tickwire.news.models import Article
from tickwire.news.settings import NewsSource
from tickwire.news.tasks import import_reply
from tickwire.sources.models import SourceKind, SourceStatus

SOURCE = NewsSource(source="Wire")


@pytest.fixture
def client(client):
    db.session.add(SourceStatus(kind=SourceKind.NEWS, name=SOURCE.source))
    db.session.commit()
    return client


def post_news_alert(client, **fields):
    return client.post("/alerts", json={"type": "news", **fields})


def render_feed(headlines_by_id, age=timedelta()):
    date = format_datetime(get_utc_now() - age)
    items = "".join(
        f"<item><guid>{guid}</guid><title>{title}</title><pubDate>{date}</pubDate></item>"
        for guid, title in headlines_by_id.items()
    )
    return f'<rss version="2.0"><channel><title>Wire</title>{items}</channel></rss>'.encode()


def poll_headlines(age=timedelta(), **headlines_by_id):
    import_reply(render_feed(headlines_by_id, age), SOURCE)
    send_news_alerts()


def list_bodies():
    return [notification.body for notification in list_notifications()]


def test_headline_about_a_chosen_instrument_is_pushed(client, other_client):
    post_news_alert(client, symbols=["EUR/USD", "USD/CAD"])
    post_news_alert(other_client, symbols=["GBP/JPY"])

    poll_headlines(first="EUR/USD climbs")

    (push,) = list_notifications()
    assert (push.user_id, push.title) == (client.user.id, "News: EUR/USD")
    assert push.link == f"/article/{db.session.scalar(sa.select(Article.id))}"
    assert list_alerts(client)[0]["active"] is True


@pytest.mark.parametrize(
    ("keyword", "headline", "is_match"),
    [
        ("gold", "Goldman lifts its target", False),
        ("Tariff", "New tariffs on steel", True),
        ("rate cut", "No cut in the key rate", True),
        ("rate cut", "The key rate stays", False),
        ("nfp", "Non-Farm Payrolls beat", True),
        ("加息", "美联储加息25个基点", True),
        ("연준", "연준이 금리를 올렸다", True),
    ],
)
def test_keyword_matches_whole_words(keyword, headline, is_match):
    assert (set(tokenize_query(keyword)) <= set(list_headline_tokens(headline))) is is_match


def test_headlines_within_five_minutes_wait_for_one_push(client, time_machine):
    post_news_alert(client, keyword="oil")
    poll_headlines(first="Oil rises")
    for guid, headline in [("second", "Oil falls"), ("third", "Oil rallies")]:
        time_machine.move_to(get_utc_now() + timedelta(minutes=2))
        poll_headlines(**{guid: headline})
    early_bodies = list_bodies()

    time_machine.shift(timedelta(minutes=1))
    send_news_alerts()

    assert (early_bodies, list_bodies()[1:]) == (["Oil rises"], ["Oil rallies\nOil falls"])


def test_two_alerts_of_one_user_share_a_push(client):
    post_news_alert(client, keyword="climbs")
    post_news_alert(client, symbols=["EUR/USD"])

    poll_headlines(first="EUR/USD climbs")

    assert list_bodies() == ["EUR/USD climbs"]


def test_old_story_does_not_fire(client):
    post_news_alert(client, keyword="oil")

    poll_headlines(age=timedelta(minutes=16), first="Oil rises")

    assert list_bodies() == []


def test_corrected_story_does_not_fire(client):
    post_news_alert(client, keyword="oil")
    poll_headlines(first="Oli rises on supply cuts")

    poll_headlines(first="Oil rises on supply cuts")

    assert list_bodies() == []


def test_file_import_does_not_fire(client):
    post_news_alert(client, keyword="oil")

    import_feed(render_feed({"first": "Oil rises"}), SOURCE)
    send_news_alerts()

    assert list_bodies() == []


def test_backlog_of_a_source_does_not_fire(client):
    post_news_alert(client, keyword="oil")

    poll_headlines(**{f"story{index}": f"Oil story {index}" for index in range(21)})

    assert list_bodies() == []


def test_alert_that_is_off_does_not_fire(client):
    patch_alert(client, post_news_alert(client, keyword="oil").json, active=False)

    poll_headlines(first="Oil rises")

    assert list_bodies() == []


def test_editorial_article_fires_only_on_its_first_publication(client, time_machine):
    post_news_alert(client, keyword="oil")
    content = publishing.ArticleContent("news", "energy", "Oil outlook", "Text", "Analyst")
    article_id = publishing.create_article(content).id

    for _ in range(2):
        publishing.publish_article(article_id)
        send_news_alerts()
        publishing.retract_article(article_id)
        time_machine.move_to(get_utc_now() + timedelta(minutes=6))

    assert list_bodies() == ["Oil outlook"]


def test_story_retracted_before_its_push_is_not_sent(client):
    post_news_alert(client, keyword="oil")
    import_reply(render_feed({"first": "Oil rises"}), SOURCE)
    publishing.retract_article(db.session.scalar(sa.select(Article.id)))

    send_news_alerts()

    assert list_bodies() == []


@pytest.mark.parametrize("fields", [{}, {"keyword": " "}, {"keyword": "%"}, {"symbols": ["A/B"]}])
def test_alert_that_could_match_nothing_is_refused(client, fields):
    assert 400 <= post_news_alert(client, **fields).status_code < 500
