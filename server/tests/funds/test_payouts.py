import pytest

from tests.funds.support import (
    PROVIDER,
    approve_and_settle,
    get_refusal,
    run_sweeps,
)
from tickwire.gateways.payment_provider import RefundStatus


def get_split(payouts):
    return [(payout["method"], payout["amount"]) for payout in payouts]


def test_cards_are_paid_first_up_to_what_each_paid_in(trader):
    trader.complete_card_deposit(30)
    trader.complete_card_deposit(20)

    preview = trader.preview_withdrawal(70).json
    withdrawal = trader.post_withdrawal(70).json

    expected = [("card", "30.00"), ("card", "20.00"), ("bank", "20.00")]
    assert get_split(preview["payouts"]) == get_split(withdrawal["payouts"]) == expected


def test_open_withdrawal_uses_the_card_allowance_until_cancelled(trader):
    trader.complete_card_deposit(30)
    withdrawal_id = trader.start_withdrawal(20)

    split_while_open = get_split(trader.preview_withdrawal(30).json["payouts"])
    trader.cancel_transaction(withdrawal_id)

    assert split_while_open == [("card", "10.00"), ("bank", "20.00")]
    assert get_split(trader.preview_withdrawal(30).json["payouts"]) == [("card", "30.00")]


def test_bank_account_is_required_only_beyond_the_cards(trader):
    trader.complete_card_deposit(30)

    beyond_cards = trader.post_transaction("withdrawal", 40)
    within_cards = trader.post_transaction("withdrawal", 30)

    assert get_refusal(beyond_cards) == (422, "bank_account_required")
    assert within_cards.json["method"] == "card"


@pytest.mark.parametrize("kind", ["timeout_after", "timeout_before", "garbage"])
def test_payout_with_an_unknown_outcome_completes_once(trader, set_fault, kind):
    deposit_id = trader.complete_card_deposit(100)
    withdrawal_id = trader.start_withdrawal(40)
    set_fault(PROVIDER, kind=kind, path="/refunds/")

    approve_and_settle(withdrawal_id)
    outcome_before_retry = trader.get_outcome(withdrawal_id)
    run_sweeps()

    assert outcome_before_retry == ("processing", None)
    assert trader.get_outcome(withdrawal_id) == ("completed", None)
    assert trader.provider.read_checkout(deposit_id).refunded_amount == 40
    assert trader.get_platform_balance() == 160


def test_pending_refund_is_polled_until_it_is_paid(trader):
    deposit_id = trader.complete_card_deposit(100)
    trader.provider.override_payment(deposit_id, refund_status=RefundStatus.PENDING)
    withdrawal_id = trader.start_withdrawal(40)
    approve_and_settle(withdrawal_id)
    pending_outcome = trader.get_outcome(withdrawal_id)

    trader.provider.override_payment(deposit_id, refund_status=RefundStatus.PAID)
    run_sweeps()

    assert pending_outcome == ("processing", None)
    assert trader.get_outcome(withdrawal_id) == ("completed", None)


def test_only_the_failed_part_is_credited_back(trader):
    trader.complete_card_deposit(30)
    trader.provider.override_payment(
        trader.complete_card_deposit(20), refund_status=RefundStatus.FAILED
    )
    withdrawal_id = trader.start_withdrawal(50)

    approve_and_settle(withdrawal_id)

    withdrawal = trader.get_transaction(withdrawal_id)
    assert (withdrawal["reason"], withdrawal["amount"]) == ("partly_paid", "30.00")
    assert trader.get_platform_balance() == 120


def test_card_that_refused_a_refund_is_not_tried_again(trader):
    trader.provider.override_payment(
        trader.complete_card_deposit(50), refund_status=RefundStatus.FAILED
    )
    approve_and_settle(trader.start_withdrawal(20))

    assert get_split(trader.preview_withdrawal(20).json["payouts"]) == [("bank", "20.00")]
