"""A stalled dependency gives an answer before the app's timeout, and delays no other client."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import requests

from tests.faults.support import SHARED_DEPLOYMENT, get_id
from tests.stack.trader import Trader
from tickwire.core.database import db

pytestmark = SHARED_DEPLOYMENT

APP_TIMEOUT_SECONDS = 15


def test_stalled_postgresql_gives_503(deployment):
    def get_status(path):
        return requests.get(deployment.url + path, timeout=APP_TIMEOUT_SECONDS).status_code

    with deployment.postgresql.pause(), ThreadPoolExecutor() as executor:
        statuses = list(executor.map(get_status, ["/ready", "/api/news"]))

    assert statuses == [503, 503]


def test_deposit_starts_while_redis_is_stalled(deployment, trader):
    body = {
        "kind": "deposit",
        "method": "card",
        "amount": "50",
        "accountId": str(trader.account_id),
    }
    headers = {"Authorization": f"Bearer {trader.token}", "Idempotency-Key": "stalled-redis"}

    with deployment.redis.pause():
        response = requests.post(
            f"{deployment.url}/api/transactions",
            json=body,
            headers=headers,
            timeout=APP_TIMEOUT_SECONDS,
        )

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
