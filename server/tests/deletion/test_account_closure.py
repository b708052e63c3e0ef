import uuid
from decimal import Decimal

import pytest

from tests.funds.support import (
    IBAN,
    apply_decision,
    approve_and_settle,
    get_notifications,
    get_refusal,
    post_with_key,
    run_sweeps,
)
from tests.populated_client import DEMO_TERMS
from tests.support import hold_user_lock, run_concurrently, run_task
from tickwire.core.errors import GatewayRefusedError
from tickwire.deletion.account_closure import finish_closures
from tickwire.funds import bank_transfers
from tickwire_dev.trading_platform.bridge import Bridge


@pytest.fixture
def remainder_trader(create_trader):
    return create_trader(balance="4.20")


def post_closure(trader, body=None):
    body = {"bankAccount": {"iban": IBAN}} if body is None else body
    return trader.post(f"/accounts/{trader.account_id}/closure", json=body)


def start_closure(trader, body=None):
    return uuid.UUID(post_closure(trader, body).json["closingWithdrawalId"])


def pay_out(withdrawal_id):
    approve_and_settle(withdrawal_id)
    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)
    assert apply_decision(bank_transfers.record_bank_transfer, withdrawal_id, "REF-1") is None
    finish_closures()
    run_sweeps()


def get_closure_state(trader):
    account = trader.get_account()
    return account["status"], account["closingWithdrawalId"]


def test_closed_demo_account_is_closed_on_the_platform(client, environment):
    account_id = uuid.UUID(post_with_key(client, "/accounts", DEMO_TERMS).json["id"])

    client.delete(f"/accounts/{account_id}")
    run_sweeps()

    with pytest.raises(GatewayRefusedError, match="account_closed"):
        Bridge(environment).read_account(account_id)


def test_closed_demo_account_is_not_listed(client):
    account_id = post_with_key(client, "/accounts", DEMO_TERMS).json["id"]

    client.delete(f"/accounts/{account_id}")

    assert client.get("/accounts").json["items"] == []


def test_refusal_lists_the_blockers(trader):
    trader.start_deposit(50, "bank")

    refusal = trader.delete(f"/accounts/{trader.account_id}").json

    assert refusal["details"] == {"blockers": ["live_balance", "open_transaction"]}


def test_account_reopens_when_the_platform_still_holds_money(create_trader):
    trader = create_trader(balance=0)
    trader.bridge.post_trading_result(trader.account_id, Decimal(5))

    trader.delete(f"/accounts/{trader.account_id}")
    run_sweeps()

    account = trader.get_account()
    assert (account["status"], account["balance"]) == ("active", "5.00")


def test_preview_plans_the_whole_remainder(remainder_trader):
    preview = remainder_trader.get(f"/accounts/{remainder_trader.account_id}/closure-preview").json

    assert [(item["method"], item["amount"]) for item in preview["payouts"]] == [("bank", "4.20")]


def test_remainder_waits_for_review(remainder_trader):
    withdrawal = remainder_trader.get_transaction(start_closure(remainder_trader))

    assert (withdrawal["amount"], withdrawal["stage"]) == ("4.20", "awaiting_review")


def test_remainder_needs_a_bank_account_without_a_card_deposit(remainder_trader):
    assert get_refusal(post_closure(remainder_trader, {})) == (422, "bank_account_required")


def test_remainder_of_a_card_deposit_is_refunded_and_the_account_closes(create_trader):
    trader = create_trader(balance=0)
    trader.complete_card_deposit(10)
    trader.bridge.post_trading_result(trader.account_id, Decimal(-3))
    run_sweeps()

    approve_and_settle(start_closure(trader, {}))
    run_sweeps()
    finish_closures()

    assert get_closure_state(trader) == ("closed", None)


def test_account_stays_active_until_the_transfer_is_recorded(remainder_trader):
    withdrawal_id = start_closure(remainder_trader)

    approve_and_settle(withdrawal_id)
    finish_closures()

    assert get_closure_state(remainder_trader) == ("active", str(withdrawal_id))


def test_account_closes_on_the_platform_after_the_payout(remainder_trader):
    pay_out(start_closure(remainder_trader))

    with pytest.raises(GatewayRefusedError, match="account_closed"):
        remainder_trader.get_platform_balance()


def test_data_can_be_deleted_after_the_payout(remainder_trader):
    pay_out(start_closure(remainder_trader))

    assert remainder_trader.delete("/me").status_code == 204


def test_concurrent_requests_create_one_withdrawal(app, remainder_trader):
    withdrawal_ids = run_concurrently(app, [lambda: start_closure(remainder_trader)] * 2)

    assert len(set(withdrawal_ids)) == 1


def test_cancelled_withdrawal_keeps_the_account_open(remainder_trader):
    remainder_trader.cancel_transaction(start_closure(remainder_trader))

    finish_closures()

    assert get_closure_state(remainder_trader) == ("active", None)


def test_locked_user_delays_no_other_closure(create_trader):
    traders = [create_trader("4.20", f"{name}@example.test") for name in ("locked", "other")]
    for trader in traders:
        trader.cancel_transaction(start_closure(trader))

    with hold_user_lock(traders[0].user.id):
        run_task(finish_closures)

    assert [bool(trader.get_account()["closingWithdrawalId"]) for trader in traders] == [
        True,
        False,
    ]


def test_request_after_a_cancellation_creates_a_new_withdrawal(remainder_trader):
    first_id = start_closure(remainder_trader)
    remainder_trader.cancel_transaction(first_id)

    assert start_closure(remainder_trader) != first_id


def test_deposit_during_the_review_keeps_the_account_open(remainder_trader):
    withdrawal_id = start_closure(remainder_trader)
    remainder_trader.start_deposit(50, "bank")

    pay_out(withdrawal_id)

    assert get_closure_state(remainder_trader) == ("active", None)
    assert "Your account is still open" in [push.title for push in get_notifications()]


@pytest.mark.parametrize("balance", ["10.00", "-0.01"])
def test_balance_that_is_no_remainder_is_refused(create_trader, balance):
    refusal = post_closure(create_trader(balance=balance)).json

    assert refusal["details"] == {"blockers": ["live_balance"]}
