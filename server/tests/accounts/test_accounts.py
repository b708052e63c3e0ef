import uuid

import pytest
import sqlalchemy as sa

from tests.funds.support import (
    PLATFORM,
    get_notifications,
    get_refusal,
    post_with_key,
    run_sweeps,
)
from tests.support import run_concurrently
from tickwire.accounts import limits
from tickwire.accounts.tasks import synchronize_accounts
from tickwire.core.context import get_settings
from tickwire.core.database import db
from tickwire.settings import Settings

LIVE = {"type": "live", "platform": "MT5", "currency": "EUR", "leverage": 30}
DEMO = {**LIVE, "type": "demo", "startingBalance": "10000"}


def open_account(client, body, key=None):
    return post_with_key(client, "/accounts", body, key)


def list_accounts(client):
    return client.get("/accounts").json["items"]


def test_options_are_public_and_hold_the_limits(guest):
    options = guest.get("/account-options").json

    assert options["demoBalanceLimits"] == {"minimum": "1000.00", "maximum": "100000.00"}
    assert options["depositLimits"] == {"minimum": "10.00", "maximum": "50000.00"}
    assert options["leverages"] == get_settings(Settings).leverages


def test_missing_risk_warning_falls_back_to_english(guest, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "risk_warnings", {"en": "Risk.", "fr": "Risque."})

    warnings = guest.get("/account-options").json["riskWarnings"]

    assert (warnings["fr"], warnings["th"]) == ("Risque.", "Risk.")


def test_demo_account_is_active_at_once(client):
    account = open_account(client, DEMO).json

    assert (account["status"], account["availableBalance"]) == ("active", "10000.00")
    assert account["server"] == "Tickwire-MT5-Demo"


@pytest.mark.parametrize(
    ("changes", "reason"),
    [
        ({"startingBalance": "999.99"}, "below_minimum"),
        ({"startingBalance": None}, "below_minimum"),
        ({"startingBalance": "100000.01"}, "above_maximum"),
        ({"leverage": 500}, "leverage_not_offered"),
        ({"currency": "JPY"}, "invalid_input"),
    ],
)
def test_invalid_terms_are_refused(client, changes, reason):
    assert get_refusal(open_account(client, DEMO | changes)) == (422, reason)


def test_live_account_is_blocked_with_the_missing_steps(client):
    refusal = open_account(client, LIVE).json

    assert refusal["reason"] == "verification_required"
    assert refusal["details"] == {"missingSteps": ["profile", "identity", "address"]}


def test_live_account_is_pending_until_the_sweep_activates_it(trader):
    account = open_account(trader, LIVE).json
    synchronize_accounts()

    assert account["status"] == "pending"
    assert trader.get(f"/accounts/{account['id']}").json["status"] == "active"


def test_activation_is_mailed(trader):
    open_account(trader, LIVE)

    synchronize_accounts()

    assert [mail.title for mail in get_notifications("mail")] == ["Your live account is ready"]


def test_account_that_the_platform_refuses_is_closed_and_reported(trader):
    account_id = uuid.UUID(open_account(trader, LIVE).json["id"])
    trader.bridge.close_account(account_id)

    run_sweeps()

    assert trader.get(f"/accounts/{account_id}").json["status"] == "closed"
    assert [push.title for push in get_notifications()] == ["Your account was not opened"]


@pytest.mark.parametrize("kind", ["timeout_before", "timeout_after", "garbage"])
def test_retry_resumes_a_demo_account(client, set_fault, kind):
    set_fault(PLATFORM, kind=kind)

    statuses = [open_account(client, DEMO, "same-key").status_code for _ in range(2)]

    assert statuses == [503, 201]
    assert [account["balance"] for account in list_accounts(client)] == ["10000.00"]


def test_key_cannot_be_reused_with_another_body(client):
    open_account(client, DEMO, "same-key")

    response = open_account(client, DEMO | {"currency": "USD"}, "same-key")

    assert get_refusal(response) == (409, "idempotency_key_reused")


def test_account_limit_holds_under_concurrent_requests(app, client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_OPEN_ACCOUNT_COUNT", 2)

    run_concurrently(app, [lambda: open_account(client, DEMO)] * 5)

    assert len(list_accounts(client)) == 2


def test_new_password_is_not_stored(trader):
    password = trader.post(f"/accounts/{trader.account_id}/password").json["password"]

    rows = [db.session.execute(sa.select(table)).all() for table in db.metadata.tables.values()]
    assert not any(
        password in str(value) for table_rows in rows for row in table_rows for value in row
    )


def test_new_password_is_not_cached(trader):
    response = trader.post(f"/accounts/{trader.account_id}/password")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/password")])
def test_account_of_another_user_is_not_found(trader, client, method, suffix):
    assert client.request(method, f"/accounts/{trader.account_id}{suffix}").status_code == 404
