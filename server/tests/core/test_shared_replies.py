import pytest
import sqlalchemy as sa

from tickwire.core.api import shared_replies
from tickwire.core.api.response_cache import ResponseCache
from tickwire.core.database import atomic, db
from tickwire.market.models import Instrument


@pytest.fixture
def send_request(app, monkeypatch):
    """Sends requests that all fall within one lifetime of the shared replies."""
    monkeypatch.setattr(shared_replies, "shared_replies", ResponseCache(3600, 10))

    def send(path, method="GET", token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        with app.app_context():
            return app.test_client().open(f"/api{path}", method=method, headers=headers)

    return send


@atomic()
def set_instruments_active(active):
    db.session.execute(sa.update(Instrument).values(active=active))


def test_second_client_gets_the_first_one_s_reply(send_request, client):
    first_reply = send_request("/instruments")
    set_instruments_active(False)

    assert send_request("/instruments", token=client.token).json == first_reply.json


def test_another_query_string_has_its_own_reply(send_request):
    send_request("/candles?symbol=EUR/USD&frame=M1")

    assert send_request("/candles?symbol=AAA/BBB&frame=M1").json["reason"] == "unknown_symbol"


def test_proxy_may_keep_a_computed_and_a_cached_reply_for_a_second(send_request):
    headers = [send_request("/events").headers["Cache-Control"] for _ in range(2)]

    assert headers == ["public, max-age=0, s-maxage=1"] * 2


def test_refusal_is_cached_neither_here_nor_by_a_proxy(send_request):
    set_instruments_active(False)
    refusal = send_request("/candles?symbol=EUR/USD&frame=M1")
    set_instruments_active(True)

    assert "Cache-Control" not in refusal.headers
    assert send_request("/candles?symbol=EUR/USD&frame=M1").status_code == 200


def test_cached_reply_answers_no_other_method(send_request):
    send_request("/instruments")

    assert send_request("/instruments", method="DELETE").status_code == 405


def test_private_reply_is_not_shared(send_request, client):
    reply = send_request("/portfolios", token=client.token)

    assert not reply.cache_control.public
    assert send_request("/portfolios").status_code == 401


def test_every_shared_route_is_a_get_without_authentication(app):
    rules = [
        rule
        for rule in app.url_map.iter_rules()
        if isinstance(
            app.blueprints.get(rule.endpoint.partition(".")[0]), shared_replies.SharedBlueprint
        )
    ]

    assert {method for rule in rules for method in rule.methods} == {"GET", "HEAD", "OPTIONS"}
    assert not any(app.before_request_funcs[rule.endpoint.partition(".")[0]] for rule in rules)
