"""A stalled dependency gives an answer before the app's timeout, and delays no other client."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import requests

from tests.faults.commit_holds import CommitPhase
from tests.faults.support import SHARED_DEPLOYMENT, get_id
from tests.funds.support import LIVE_TERMS, make_rows_due, post_with_key
from tests.stack.deployment import wait_for
from tests.stack.trader import Trader, start_in_background
from tickwire.core.database import db

pytestmark = SHARED_DEPLOYMENT

APP_TIMEOUT_SECONDS = 15


def post_card_deposit(trader):
    body = {
        "kind": "deposit",
        "method": "card",
        "amount": "50",
        "accountId": str(trader.account_id),
    }
    headers = {"Authorization": f"Bearer {trader.token}", "Idempotency-Key": "stalled-deposit"}
    url = f"{trader.url}/api/transactions"
    return requests.post(url, json=body, headers=headers, timeout=APP_TIMEOUT_SECONDS)


def hold_user_locks(holds, traders):
    """Stop a deposit request of each trader inside its transaction."""
    for trader in traders:
        is_held = holds.add_hold(CommitPhase.BEFORE_COMMIT, trader, "creating_checkout")
        start_in_background(trader.request_deposit)
        wait_for(is_held)


def test_stalled_postgresql_gives_503(deployment, trader):
    # The health check before this test has cached the reply to /quotes without a query.
    paths = ("/ready", "/api/quotes?symbols=EUR/USD", "/api/news")

    with deployment.postgresql.pause(), ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(requests.get, deployment.url + path, timeout=APP_TIMEOUT_SECONDS)
            for path in paths
        ]
        futures.append(executor.submit(post_card_deposit, trader))

    assert [future.result().status_code for future in futures] == [503] * 4


def test_deposit_starts_while_redis_is_stalled(deployment, trader):
    with deployment.redis.pause():
        response = post_card_deposit(trader)

    assert response.status_code == 201


def test_locked_user_delays_no_other_client(deployment, trader):
    locked_trader = Trader(deployment)
    locked_deposit_id = get_id(locked_trader.request_deposit())
    db.session.close()

    with psycopg.connect(deployment.postgresql.url) as connection:
        connection.execute("SELECT FROM users WHERE id = %s FOR UPDATE", [locked_trader.user.id])
        refusal = locked_trader.post(f"/transactions/{locked_deposit_id}/cancel")
        trader.complete_deposit()

    assert refusal.status_code == 503
    assert trader.get_ledger() == (150, 150, ["completed"])


def test_api_that_stalls_with_user_locks_stops_no_other_client(deployment, holds, trader):
    locked_traders = [Trader(deployment) for _ in range(2)]
    with deployment.run_second_api() as api:
        for locked_trader in locked_traders:
            locked_trader.url = api.url
        hold_user_locks(holds, locked_traders)
        with api.pause():
            holds.release_holds()
            make_rows_due()

            account_id = get_id(post_with_key(trader, "/accounts", LIVE_TERMS))
            trader.complete_deposit()
            wait_for(lambda: trader.get(f"/accounts/{account_id}").json["status"] == "active")

    assert trader.get_ledger() == (150, 150, ["completed"])
