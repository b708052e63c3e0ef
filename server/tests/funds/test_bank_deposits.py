import uuid
from decimal import Decimal

import pytest

from tests.funds.support import (
    apply_decision,
    fetch_all,
    run_sweep_after,
    run_sweeps,
)
from tickwire.core.context import get_settings
from tickwire.funds import queues, review
from tickwire.settings import Settings


def test_bank_deposit_gives_the_details_and_a_reference_that_staff_can_find(trader):
    deposit = trader.post_transaction("deposit", 500, method="bank").json

    details = deposit["bankDetails"]
    (found,) = fetch_all(queues.select_by_transfer_reference(f" {details['reference'].lower()} "))
    assert (
        details["accountNumber"] == get_settings(Settings).broker_bank_accounts.USD.account_number
    )
    assert found.id == uuid.UUID(deposit["id"])


def test_staff_confirm_the_amount_that_arrived_once(trader):
    deposit_id = trader.start_deposit(500, "bank")

    apply_decision(review.confirm_bank_deposit, deposit_id, Decimal("485.50"))
    run_sweeps()

    deposit = trader.get_transaction(deposit_id)
    assert (deposit["amount"], deposit["requestedAmount"]) == ("485.50", "500.00")
    assert apply_decision(review.confirm_bank_deposit, deposit_id, Decimal(1)) == "invalid_state"
    assert trader.get_platform_balance() == Decimal("585.50")


@pytest.mark.parametrize("amount", ["0", "10.005", "NaN", "1e20"])
def test_confirmed_amount_must_be_money(trader, amount):
    deposit_id = trader.start_deposit(500, "bank")

    refusal = apply_decision(review.confirm_bank_deposit, deposit_id, Decimal(amount))

    assert refusal == "invalid_input"


def test_bank_deposit_expires_after_two_weeks_and_can_still_be_confirmed(trader):
    deposit_id = trader.start_deposit(500, "bank")

    run_sweep_after(days=14, minutes=1)
    expired_outcome = trader.get_outcome(deposit_id)
    apply_decision(review.confirm_bank_deposit, deposit_id, Decimal(500))
    run_sweeps()

    assert expired_outcome == ("failed", "expired")
    assert trader.get_platform_balance() == 600
