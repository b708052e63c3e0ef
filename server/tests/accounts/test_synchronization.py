import threading
from decimal import Decimal
from functools import partial

import pytest
import sqlalchemy as sa

from tests.funds.support import (
    LIVE_TERMS,
    get_notifications,
    make_rows_due,
    post_with_key,
    run_sweeps,
)
from tests.populated_client import DEMO_TERMS
from tests.support import capture_room_events, run_concurrently, run_task
from tickwire.accounts import tasks
from tickwire.accounts.balances import store_reading
from tickwire.accounts.incidents import select_account_incidents
from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.accounts.synchronization import request_synchronization
from tickwire.auth.models import User
from tickwire.core.database import atomic, db
from tickwire.core.tasks import MAX_CONCURRENT_RUNS
from tickwire.gateways.trading_platform import HttpTradingPlatform
from tickwire_dev.trading_platform.bridge import Bridge


@pytest.fixture
def closed_trader(trader):
    trader.bridge.force_closure(trader.account_id)
    run_sweeps()
    return trader


def test_listing_starts_a_refresh(trader):
    trader.bridge.post_trading_result(trader.account_id, Decimal("-12.34"))

    trader.get("/accounts")
    tasks.refresh_balances()

    assert trader.get_account()["balance"] == "87.66"


def test_changed_balance_is_published(trader):
    trader.bridge.post_trading_result(trader.account_id, Decimal(1))

    with capture_room_events() as events:
        run_sweeps()

    assert [event.payload for event in events] == [{"resource": "accounts"}]


@pytest.mark.parametrize("model", [User, TradingAccount])
def test_listing_does_not_wait_for_a_locked_row(trader, model):
    with db.engine.connect() as connection:
        connection.execute(sa.select(model.id).with_for_update(key_share=True))

        response = trader.get("/accounts")

    assert response.status_code == 200


def test_task_that_creates_accounts_makes_no_refresh(trader):
    make_rows_due()
    account_id = post_with_key(trader, "/accounts", LIVE_TERMS).json["id"]

    tasks.synchronize_accounts()

    assert trader.get(f"/accounts/{account_id}").json["status"] == "active"
    assert trader.get_account()["readAt"] is None


@pytest.mark.parametrize(("due_count", "expected_run_count"), [(0, 0), (1, 1), (3, 2)])
def test_each_due_account_gets_a_run_up_to_the_limit(
    client, monkeypatch, due_count, expected_run_count
):
    task_names = []
    monkeypatch.setattr(tasks, "enqueue_task", lambda name, **_: task_names.append(name))
    monkeypatch.setattr(tasks, "MAX_CONCURRENT_REFRESHES", 2)
    for _ in range(due_count):
        post_with_key(client, "/accounts", DEMO_TERMS)
    make_rows_due()

    tasks.enqueue_balance_refreshes()

    assert task_names == ["refresh_balances"] * expected_run_count


def test_concurrent_runs_read_each_account_once_and_at_the_same_time(
    app, create_client, environment, monkeypatch
):
    clients = [create_client(f"{index}@example.test") for index in range(MAX_CONCURRENT_RUNS + 1)]
    account_ids = [post_with_key(client, "/accounts", DEMO_TERMS).json["id"] for client in clients]
    barrier, read_ids = threading.Barrier(len(clients), timeout=20), []

    def read_account(_platform, account_id):
        read_ids.append(str(account_id))
        barrier.wait()
        return Bridge(environment).read_account(account_id)

    monkeypatch.setattr(HttpTradingPlatform, "read_account", read_account)
    make_rows_due()

    run_concurrently(app, [partial(run_task, tasks.refresh_balances)] * len(clients))

    assert sorted(read_ids) == sorted(account_ids)


def test_refresh_requested_during_a_read_is_not_lost(app, trader, monkeypatch):
    def read_account(_platform, account_id):
        state = trader.bridge.read_account(account_id)
        if state.balance == 100:
            trader.bridge.post_trading_result(account_id, Decimal(-60))
            with app.app_context(), atomic():
                request_synchronization(get_own_record(TradingAccount, trader.user.id, account_id))
        return state

    monkeypatch.setattr(HttpTradingPlatform, "read_account", read_account)

    run_sweeps()

    assert trader.get_account()["balance"] == "40.00"


def test_older_reading_does_not_overwrite_a_newer_one(trader):
    older_reading = trader.bridge.post_trading_result(trader.account_id, Decimal(1))
    newer_reading = trader.bridge.post_trading_result(trader.account_id, Decimal(1))
    account = get_own_record(TradingAccount, trader.user.id, trader.account_id)

    store_reading(account, newer_reading)
    store_reading(account, older_reading)

    assert account.balance == 102


def test_stand_in_state_persists_across_instances(trader, environment):
    assert Bridge(environment).read_account(trader.account_id).balance == 100


def test_account_closed_on_the_platform_is_closed(closed_trader):
    account = closed_trader.get_account()

    assert (account["status"], account["balance"]) == ("closed", "0.00")


def test_platform_closure_is_mailed_once_with_the_support_contacts(closed_trader):
    run_sweeps()

    (mail,) = get_notifications("mail")
    assert "support@broker.example" in mail.body


def test_platform_closure_gives_staff_the_last_balance(closed_trader):
    (incident,) = db.session.scalars(select_account_incidents())

    assert (incident.kind, incident.detail) == ("closed_on_platform", "Last balance: 100.00 USD")


def test_password_reset_detects_a_platform_closure(trader):
    trader.bridge.force_closure(trader.account_id)

    trader.post(f"/accounts/{trader.account_id}/password")

    assert trader.get_account()["status"] == "closed"
