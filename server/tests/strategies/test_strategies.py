import uuid
from datetime import date, timedelta
from decimal import Decimal

import pytest
import sqlalchemy as sa

from tests.funds.support import (
    PLATFORM,
    get_notifications,
    get_refusal,
    make_rows_due,
    post_with_key,
    run_sweeps,
)
from tests.support import run_concurrently
from tickwire.core.database import db
from tickwire.core.errors import GatewayUnavailableError
from tickwire.deletion.blockers import get_blockers
from tickwire.gateways.trading_platform import DailyReturn
from tickwire.strategies.catalogue import store_listings
from tickwire.strategies.models import Follow, Strategy
from tickwire.strategies.performance import compute_performance
from tickwire.strategies.tasks import FOLLOW_SWEEP, import_strategies


@pytest.fixture
def strategy_id(app):
    """A strategy whose minimum investment is 50."""
    import_strategies()
    return db.session.scalar(sa.select(Strategy.id).filter_by(external_id="tokyo-range"))


def create_days(*returns_pct):
    return [
        DailyReturn(date=date(2026, 1, 1) + timedelta(days=index), return_pct=return_pct)
        for index, return_pct in enumerate(returns_pct)
    ]


def list_strategies(client, **query):
    return client.get("/strategies", query_string=query).json


def get_follow(client):
    return client.get("/follows").json["items"][0]


def test_returns_compound_and_drawdown_is_measured_from_the_peak():
    performance = compute_performance(create_days(10, -10, -10, 50)[::-1])

    assert (performance.return_pct, performance.max_drawdown_pct) == (33.65, 19.0)
    assert performance.sparkline == [0, 10, -1, -10.9, 33.65]


def test_strategy_without_history_has_no_return():
    performance = compute_performance([])

    assert (performance.return_pct, performance.max_drawdown_pct, performance.curve) == (0, 0, [])


def test_list_has_the_first_date_and_the_drawdown(client, strategy_id):
    detail = client.get(f"/strategies/{strategy_id}").json

    (item,) = [
        strategy for strategy in list_strategies(client)["items"] if strategy["id"] == detail["id"]
    ]

    assert item["firstDate"] == detail["curve"][0]["date"]
    assert item["maxDrawdownPct"] > 0


def test_curve_and_sparkline_end_at_the_return(client, strategy_id):
    strategy = client.get(f"/strategies/{strategy_id}").json

    assert strategy["curve"][-1]["returnPct"] == strategy["sparkline"][-1] == strategy["returnPct"]
    assert len(strategy["sparkline"]) == 40


@pytest.mark.parametrize(
    ("sort", "field_name", "descending"),
    [("return", "returnPct", True), ("risk", "risk", False), ("followers", "followers", True)],
)
def test_pages_are_sorted_with_own_follows_first(trader, strategy_id, sort, field_name, descending):
    trader.post_follow(strategy_id, 50)

    first_page = list_strategies(trader, sort=sort, limit=3)
    second_page = list_strategies(trader, sort=sort, cursor=first_page["nextCursor"])

    followed, *others = first_page["items"] + second_page["items"]
    values = [strategy[field_name] for strategy in others]
    assert (followed["id"], followed["isFollowed"]) == (str(strategy_id), True)
    assert (values, len(values)) == (sorted(values, reverse=descending), 7)


def test_repeated_import_keeps_the_ids(client, strategy_id):
    before = list_strategies(client)

    import_strategies()

    assert list_strategies(client) == before


def test_malformed_reply_keeps_the_catalogue(client, strategy_id, set_fault):
    set_fault(PLATFORM, kind="garbage")

    with pytest.raises(GatewayUnavailableError):
        import_strategies()

    assert len(list_strategies(client)["items"]) == 8


def test_unlisted_strategy_is_shown_only_to_its_followers(trader, create_trader, strategy_id):
    trader.post_follow(strategy_id, 50)
    other_trader = create_trader(balance=100, email="other@example.test")

    store_listings([])

    assert [item["id"] for item in list_strategies(trader)["items"]] == [str(strategy_id)]
    assert list_strategies(other_trader)["items"] == []
    assert get_refusal(other_trader.post_follow(strategy_id, 50)) == (422, "strategy_closed")


@pytest.mark.parametrize("kind", ["timeout_before", "timeout_after"])
def test_follow_reserves_the_amount_and_starts_copying(trader, strategy_id, set_fault, kind):
    set_fault(PLATFORM, kind=kind, path="/copies/")
    follow_id = uuid.UUID(trader.post_follow(strategy_id, 60).json["id"])

    run_sweeps()
    run_sweeps()

    assert get_follow(trader)["copyState"] == "copying"
    assert trader.bridge.is_copying(follow_id)
    assert trader.get_account()["availableBalance"] == "40.00"


@pytest.mark.parametrize(
    ("amount", "reason"), [("49.99", "below_minimum"), ("100.01", "exceeds_balance")]
)
def test_amount_outside_the_limits_is_refused(trader, strategy_id, amount, reason):
    assert get_refusal(trader.post_follow(strategy_id, amount)) == (422, reason)


def test_only_live_accounts_count_as_followers(trader, client, strategy_id):
    terms = {"type": "demo", "platform": "MT4", "currency": "USD", "leverage": 30}
    demo = post_with_key(client, "/accounts", terms | {"startingBalance": "1000"}).json
    count_before = client.get(f"/strategies/{strategy_id}").json["followers"]

    body = {"strategyId": str(strategy_id), "accountId": demo["id"], "amount": "500"}
    post_with_key(client, "/follows", body)
    trader.post_follow(strategy_id, 50)

    strategy = client.get(f"/strategies/{strategy_id}").json
    assert (strategy["isFollowed"], strategy["followers"]) == (True, count_before + 1)


def test_concurrent_requests_create_one_follow(app, trader, strategy_id):
    responses = run_concurrently(app, [lambda: trader.post_follow(strategy_id, 50)] * 2)

    assert {response.json["reason"] for response in responses} == {None, "already_following"}


def test_retry_returns_the_same_follow(trader, strategy_id):
    first, second = (trader.post_follow(strategy_id, 50, "same-key") for _ in range(2))

    assert first.json["id"] == second.json["id"]


def test_database_allows_one_active_follow(trader, strategy_id):
    trader.delete(f"/follows/{trader.post_follow(strategy_id, 50).json['id']}")
    trader.post_follow(strategy_id, 50)

    with pytest.raises(sa.exc.IntegrityError, match="ix_follows_strategy_id_user_id"):
        db.session.execute(sa.update(Follow).values(status="active", copy_state="copying"))


def test_concurrent_follow_and_withdrawal_cannot_reserve_the_same_money(app, trader, strategy_id):
    responses = run_concurrently(
        app, [lambda: trader.post_follow(strategy_id, 60), lambda: trader.post_withdrawal(60)]
    )

    assert {response.json["reason"] for response in responses} == {None, "exceeds_balance"}
    assert trader.get_account()["availableBalance"] == "40.00"


def test_amount_stays_reserved_until_the_bridge_has_stopped(trader, strategy_id, set_fault):
    follow_id = uuid.UUID(trader.post_follow(strategy_id, 60).json["id"])
    run_sweeps()
    set_fault(PLATFORM, path="/copies/")

    trader.delete(f"/follows/{follow_id}")
    run_sweeps()
    assert trader.get_account()["availableBalance"] == "40.00"
    assert "active_follow" in get_blockers(trader.user.id)
    run_sweeps()

    assert trader.get_account()["availableBalance"] == "100.00"
    assert not trader.bridge.is_copying(follow_id)


def test_stopping_follow_is_listed_even_if_its_strategy_is_unlisted(trader, strategy_id):
    trader.delete(f"/follows/{trader.post_follow(strategy_id, 60).json['id']}")
    store_listings([])

    (strategy,) = list_strategies(trader)["items"]

    assert (strategy["isFollowed"], strategy["isStopping"]) == (False, True)


def test_follow_stops_when_the_platform_closes_its_account(trader, strategy_id):
    trader.post_follow(strategy_id, 60)
    run_sweeps()

    trader.bridge.force_closure(trader.account_id)
    run_sweeps()

    assert get_follow(trader)["copyState"] == "stopped"


@pytest.fixture
def refused_follow(trader, strategy_id):
    trader.post_follow(strategy_id, 60)
    trader.bridge.post_trading_result(trader.account_id, Decimal(-50))
    run_sweeps()
    return get_follow(trader)


def test_refused_follow_is_stopped_with_the_reason(refused_follow):
    assert (refused_follow["status"], refused_follow["reason"]) == ("stopped", "insufficient_funds")


def test_refused_follow_releases_its_amount(trader, refused_follow):
    assert trader.get_account()["reservedAmount"] == "0.00"


def test_refused_follow_notifies_the_client(refused_follow):
    assert "does not have 60.00 USD free" in get_notifications()[0].body


def test_follow_stops_when_the_service_ends_the_copy(trader, strategy_id):
    follow_id = uuid.UUID(trader.post_follow(strategy_id, 60).json["id"])
    run_sweeps()

    trader.bridge.stop_copy(follow_id, "strategy_closed")
    run_sweeps()

    assert get_follow(trader)["reason"] == "strategy_closed"


def test_account_and_follow_of_another_user_are_not_found(trader, create_trader, strategy_id):
    follow_id = trader.post_follow(strategy_id, 50).json["id"]
    other_trader = create_trader(balance=100, email="other@example.test")

    response = other_trader.post_follow(strategy_id, 50, account_id=trader.account_id)

    assert response.status_code == other_trader.delete(f"/follows/{follow_id}").status_code == 404


def test_new_follow_is_swept_before_an_older_check(create_trader, strategy_id):
    create_trader(100, "first@example.test").post_follow(strategy_id, 50)
    run_sweeps()
    make_rows_due()
    create_trader(100, "second@example.test").post_follow(strategy_id, 50)

    assert [follow.copy_state for follow in FOLLOW_SWEEP.lease_rows(2)] == ["starting", "copying"]
