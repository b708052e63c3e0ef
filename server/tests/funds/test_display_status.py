"""What the client reads about a transaction, and can do with an unpaid checkout."""

import pytest

from tests.funds.support import (
    PROVIDER,
    apply_decision,
    approve_and_settle,
    get_incidents,
    get_refusal,
    run_sweep_after,
    run_sweeps,
    send_bank_transfer,
)
from tickwire.funds import bank_transfers, review


def get_listed_status(trader):
    return trader.get("/transactions").json["items"][0]["displayStatus"]


@pytest.fixture
def late_payment_id(trader):
    """The incident of a charge after the client cancelled the deposit."""
    deposit_id = trader.start_deposit(50)
    trader.cancel_transaction(deposit_id)
    trader.report_payment(deposit_id, "paid")
    return get_incidents()[0].id


def test_transaction_names_its_account(trader):
    account = trader.get_transaction(trader.start_deposit(50))["account"]

    assert account == {"platform": "MT5", "login": trader.get_account()["login"]}


@pytest.mark.parametrize("method", ["card", "bank"])
def test_new_deposit_is_unpaid(trader, method):
    trader.start_deposit(50, method)

    assert get_listed_status(trader) == "unpaid"


def test_abandoned_checkout_is_expired(trader):
    trader.start_deposit(50)

    run_sweep_after(minutes=61)

    assert get_listed_status(trader) == "expired"


def test_new_withdrawal_is_in_review(trader):
    trader.start_withdrawal(50)

    assert get_listed_status(trader) == "in_review"


def test_reversed_deposit_is_charged_back(trader):
    trader.report_payment(trader.complete_card_deposit(50), "charged_back")

    assert get_listed_status(trader) == "charged_back"


def test_late_payment_is_on_hold(trader, late_payment_id):
    assert get_listed_status(trader) == "on_hold"


def test_credited_late_payment_is_completed(trader, late_payment_id):
    apply_decision(review.credit_incident, late_payment_id)
    run_sweeps()

    assert get_listed_status(trader) == "completed"


def test_refunded_late_payment_is_returned(trader, late_payment_id):
    apply_decision(review.close_incident, late_payment_id, "Refunded.")

    assert get_listed_status(trader) == "returned"


def test_withdrawal_that_the_bank_sent_back_is_returned(trader):
    withdrawal_id = trader.start_withdrawal(50)
    approve_and_settle(withdrawal_id)
    send_bank_transfer(withdrawal_id)

    apply_decision(bank_transfers.return_bank_transfer, withdrawal_id, "Unknown payee.")
    run_sweeps()

    assert get_listed_status(trader) == "returned"


def test_unpaid_checkout_can_be_cancelled(trader):
    deposit = trader.cancel_transaction(trader.start_deposit(50)).json

    assert (deposit["displayStatus"], deposit["checkoutUrl"]) == ("cancelled", None)


def test_paid_checkout_is_credited_instead_of_cancelled(trader):
    deposit_id = trader.start_deposit(50)
    trader.change_payment_silently(deposit_id, "paid")

    response = trader.cancel_transaction(deposit_id)
    run_sweeps()

    assert get_refusal(response) == (409, "invalid_state")
    assert trader.get_platform_balance() == 150


def test_checkout_that_cannot_be_read_is_not_cancelled(trader, set_fault):
    deposit_id = trader.start_deposit(50)
    set_fault(PROVIDER)

    response = trader.cancel_transaction(deposit_id)

    assert (response.status_code, get_listed_status(trader)) == (503, "unpaid")
