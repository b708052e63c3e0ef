import uuid
from decimal import Decimal

import pytest

from tests.funds.support import PLATFORM, get_refusal, post_with_key, run_sweeps
from tests.populated_client import DEMO_TERMS, read_user_rows
from tests.seminars.support import add_seminar, fetch_seminar, post_registration
from tests.support import run_concurrently
from tests.verification.support import submit_file
from tickwire.auth.service import lock_user
from tickwire.core.errors import GatewayRefusedError, GatewayUnavailableError, RefusalError
from tickwire.verification.storage import delete_due_files, read_file
from tickwire_dev.trading_platform.bridge import Bridge


@pytest.fixture
def empty_trader(create_trader):
    return create_trader(balance=0)


def list_account_statuses(client):
    return [account["status"] for account in client.get("/accounts").json["items"]]


def test_preview_of_a_client_without_a_live_account_retains_nothing(client):
    preview = client.get("/me/deletion-preview").json

    assert preview == {"blockers": [], "retainsRecords": False, "retentionYears": 5}


def test_preview_names_the_blockers_and_the_configured_period(app, trader, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "record_retention_years", 7)

    preview = trader.get("/me/deletion-preview").json

    assert preview == {"blockers": ["live_balance"], "retainsRecords": True, "retentionYears": 7}


def test_refusal_names_every_blocker(trader):
    trader.start_withdrawal(20)

    response = trader.delete("/me")

    assert get_refusal(response) == (409, "deletion_blocked")
    assert response.json["details"] == {"blockers": ["live_balance", "open_transaction"]}


def test_client_without_a_live_account_leaves_no_row(client):
    submit_file(client)
    post_with_key(client, "/accounts", DEMO_TERMS)

    assert client.delete("/me").status_code == 204
    assert read_user_rows() == {}


def test_stored_file_is_deleted(client):
    document_id = submit_file(client)

    client.delete("/me")
    delete_due_files()

    with pytest.raises(GatewayUnavailableError):
        read_file(document_id)


def test_seat_is_freed(client, other_client):
    seminar = add_seminar()
    post_registration(client, seminar)

    client.delete("/me")

    assert fetch_seminar(other_client, seminar)["taken"] == 0


def test_sessions_on_other_phones_are_revoked(empty_trader, create_client):
    other_phone = create_client(empty_trader.user.email)

    empty_trader.delete("/me")

    assert other_phone.get("/me").status_code == 401


def test_account_is_closed_on_the_platform(empty_trader):
    empty_trader.delete("/me")

    with pytest.raises(GatewayRefusedError, match="account_closed"):
        empty_trader.get_platform_balance()


def test_signing_in_again_starts_empty(empty_trader, create_client):
    empty_trader.delete("/me")

    client = create_client(empty_trader.user.email)

    assert client.get("/profile").json["complete"] is False
    assert client.get("/accounts").json["items"] == client.get("/documents").json["items"] == []


def test_balance_newer_than_the_stored_one_blocks_the_deletion(empty_trader):
    empty_trader.bridge.post_trading_result(empty_trader.account_id, Decimal(5))

    response = empty_trader.delete("/me")

    assert response.json["details"] == {"blockers": ["live_balance"]}
    assert empty_trader.get_account()["availableBalance"] == "5.00"


def test_open_position_keeps_the_client_and_all_accounts(empty_trader):
    post_with_key(empty_trader, "/accounts", DEMO_TERMS)
    empty_trader.bridge.set_free_margin(empty_trader.account_id, Decimal(-5))

    response = empty_trader.delete("/me")

    assert get_refusal(response) == (409, "account_not_empty")
    assert list_account_statuses(empty_trader) == ["active", "active"]


def open_second_live_account(trader):
    terms = DEMO_TERMS | {"type": "live", "startingBalance": None}
    account_id = uuid.UUID(post_with_key(trader, "/accounts", terms).json["id"])
    run_sweeps()
    return account_id


def test_position_in_a_later_account_closes_no_account(empty_trader):
    empty_trader.bridge.set_free_margin(open_second_live_account(empty_trader), Decimal(-5))

    empty_trader.delete("/me")

    assert list_account_statuses(empty_trader) == ["active", "active"]


def test_refusal_names_the_accounts_that_closed(empty_trader, monkeypatch):
    second_id = open_second_live_account(empty_trader)
    close_account = Bridge.close_account

    def open_position_and_close(bridge, account_id):
        bridge.set_free_margin(second_id, Decimal(-5))
        close_account(bridge, account_id)

    monkeypatch.setattr(Bridge, "close_account", open_position_and_close)

    details = empty_trader.delete("/me").json["details"]

    assert details["closedLogins"] == [empty_trader.get_account()["login"]]


def test_outage_names_the_accounts_that_closed(client, set_fault):
    first, second, _ = (post_with_key(client, "/accounts", DEMO_TERMS).json for _ in range(3))
    set_fault(PLATFORM, count=1, path=second["id"])

    details = client.delete("/me").json["details"]

    assert details["closedLogins"] == [first["login"], second["login"]]


def test_account_closed_on_the_platform_does_not_block_the_deletion(trader):
    trader.bridge.force_closure(trader.account_id)

    assert trader.delete("/me").status_code == 204


def test_demo_balance_is_no_blocker(client):
    post_with_key(client, "/accounts", DEMO_TERMS)

    assert client.get("/me/deletion-preview").json["blockers"] == []


def test_repeated_request_reports_the_deletion(client):
    client.delete("/me")

    assert client.delete("/me").json["details"] == {"userDeleted": True}


def test_platform_outage_erases_nothing_and_a_retry_completes(client, set_fault):
    post_with_key(client, "/accounts", DEMO_TERMS)
    set_fault(PLATFORM, count=1)

    assert client.delete("/me").status_code == 503
    assert client.delete("/me").status_code == 204


def test_concurrent_deposit_and_deletion_do_not_both_succeed(app, empty_trader):
    responses = run_concurrently(
        app,
        [
            lambda: empty_trader.post_transaction("deposit", 50, method="bank"),
            lambda: empty_trader.delete("/me"),
        ],
    )

    statuses = tuple(response.status_code for response in responses)
    assert statuses in {(201, 409), (422, 204), (401, 204)}


def test_request_authenticated_before_the_deletion_cannot_write(empty_trader):
    empty_trader.delete("/me")

    with pytest.raises(RefusalError, match="was deleted"):
        lock_user(empty_trader.user.id)
