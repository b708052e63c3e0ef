from functools import partial

import pytest

from tests.alerts.support import list_alerts, patch_alert, post_price_alert, store_bid
from tests.support import run_concurrently


def test_created_alert_is_listed_as_active(client):
    store_bid(1.09)

    post_price_alert(client, "above", 1.0905)

    (alert,) = list_alerts(client)
    assert (alert["price"], alert["active"], alert["firedAt"]) == (1.0905, True, None)


def test_price_is_rounded_to_the_instruments_digits(client):
    assert post_price_alert(client, price=1.1 + 0.0005 + 1e-12).json["price"] == 1.1005


@pytest.mark.parametrize(
    ("condition", "price"), [("above", 1.09), ("above", 1.1), ("below", 1.1), ("below", 1.11)]
)
def test_passed_level_is_refused_on_creation(client, condition, price):
    store_bid(1.1)

    refusal = post_price_alert(client, condition, price).json

    assert (refusal["reason"], refusal["details"]) == ("level_already_passed", {"bid": 1.1})


def test_edit_to_a_passed_level_is_refused_and_changes_nothing(client):
    store_bid(1.09)
    alert = post_price_alert(client, "above", 1.1).json

    assert patch_alert(client, alert, price=1.08).json["reason"] == "level_already_passed"
    assert list_alerts(client) == [alert]


def test_switching_on_past_the_level_is_refused(client):
    alert = post_price_alert(client, "above", 1.1).json
    patch_alert(client, alert, active=False)
    store_bid(1.11)

    assert patch_alert(client, alert, active=True).json["reason"] == "level_already_passed"


def test_edit_switches_the_alert_on(client):
    alert = post_price_alert(client).json
    patch_alert(client, alert, active=False)

    assert patch_alert(client, alert, price=1.2).json["active"] is True


@pytest.mark.parametrize("price", [0, -1, 1e-9, 1e300, "abc", "nan", None, True])
def test_invalid_price_is_refused(client, price):
    assert post_price_alert(client, price=price).json["reason"] == "invalid_input"


def test_unknown_symbol_is_refused(client):
    assert post_price_alert(client, symbol="ABC/XYZ").json["reason"] == "unknown_symbol"


def test_missing_field_is_named(client):
    response = client.post("/alerts", json={"type": "price", "symbol": "EUR/USD", "price": 1})

    assert "needs condition" in response.json["message"]


def test_field_of_another_type_is_refused(client):
    alert = post_price_alert(client).json

    assert patch_alert(client, alert, leadMinutes=5).json["reason"] == "invalid_input"


def test_60_concurrent_creations_leave_50_alerts(app, client):
    responses = run_concurrently(app, [partial(post_price_alert, client)] * 60)

    assert [response.json.get("reason") for response in responses].count("too_many_alerts") == 10
    assert len(client.get("/alerts?limit=100").json["items"]) == 50


def test_retry_with_the_same_key_returns_the_first_alert(client):
    headers = {"Idempotency-Key": "alert-key-1"}
    alert = post_price_alert(client, headers=headers).json
    store_bid(1.2)

    assert [post_price_alert(client, headers=headers).json] == list_alerts(client) == [alert]


def test_deleted_alert_is_not_listed(client):
    client.delete(f"/alerts/{post_price_alert(client).json['id']}")

    assert list_alerts(client) == []


def test_another_users_alert_is_not_found(client, other_client):
    alert = post_price_alert(client).json

    assert patch_alert(other_client, alert, active=False).status_code == 404
