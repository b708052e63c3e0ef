import pytest

from tests.funds.support import (
    IBAN,
    PLATFORM,
    PROVIDER,
    apply_decision,
    approve_and_settle,
    fetch_all,
    get_incidents,
    get_refusal,
    run_sweeps,
)
from tickwire.funds import queues, review
from tickwire.gateways.payment_provider import RefundStatus


def get_split(payouts):
    return [(payout["method"], payout["amount"]) for payout in payouts]


def test_nothing_is_payable_before_the_debit_is_confirmed(trader, set_fault):
    withdrawal_id = trader.start_withdrawal(60)
    set_fault(PLATFORM, kind="timeout_after", path="/operations/")

    approve_and_settle(withdrawal_id)

    assert fetch_all(queues.select_bank_transfers()) == []
    assert apply_decision(review.record_bank_transfer, withdrawal_id, "B1") == "invalid_state"


def test_bank_transfer_completes_the_withdrawal(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    (queued,) = fetch_all(queues.select_bank_transfers())

    apply_decision(review.claim_bank_transfer, queued.id)
    apply_decision(review.record_bank_transfer, queued.id, "BANK-1")

    withdrawal = trader.get_transaction(withdrawal_id)
    assert (withdrawal["status"], withdrawal["payouts"][0]["reference"]) == ("completed", "BANK-1")
    assert (queued.bank_payout.iban, queued.bank_payout.account_holder) == (IBAN, "Test Client")
    assert trader.get_account()["availableBalance"] == "40.00"


def test_failed_bank_transfer_is_credited_back(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)

    apply_decision(review.claim_bank_transfer, withdrawal_id)
    apply_decision(review.fail_bank_transfer, withdrawal_id, "The account is closed.")
    run_sweeps()

    assert trader.get_outcome(withdrawal_id) == ("failed", "payout_failed")
    assert trader.get_transaction(withdrawal_id)["note"] == "The account is closed."
    assert trader.get_platform_balance() == 100


def test_refused_credit_back_stays_open_until_it_is_credited(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    with trader.bridge.edit_account(trader.account_id) as account:
        account.is_closed = True
    apply_decision(review.claim_bank_transfer, withdrawal_id)
    apply_decision(review.fail_bank_transfer, withdrawal_id, "The account is closed.")
    run_sweeps()
    with trader.bridge.edit_account(trader.account_id) as account:
        account.is_closed = False
    incident_id = get_incidents()[0].id

    assert apply_decision(review.close_incident, incident_id, "Dropped.") == "invalid_state"
    apply_decision(review.credit_incident, incident_id)
    run_sweeps()

    assert trader.get_platform_balance() == 100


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


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ({"iban": " de89 3704 0044 0532 0130 00"}, {"iban": IBAN}),
        ({"iban": "IBAN: ＤＥ89-3704-0044-0532-0130-00"}, {"iban": IBAN}),
        (
            {"accountNumber": "123-4-56789-0", "bic": "bkkb th bk"},
            {"accountNumber": "1234567890", "bic": "BKKBTHBK"},
        ),
    ],
)
def test_bank_account_is_normalized_and_offered_again(trader, typed, expected):
    trader.post_transaction("withdrawal", 10, bankAccount=typed)

    offered = trader.preview_withdrawal(10).json["previousBankAccount"]

    assert {name: value for name, value in offered.items() if value} == expected


@pytest.mark.parametrize(
    ("bank_account", "field_name"),
    [
        ({"iban": IBAN[:-1] + "1"}, "iban"),
        ({"iban": ""}, "iban"),
        ({}, "iban"),
        ({"accountNumber": "1234567890"}, "bic"),
        ({"accountNumber": "1234567890", "bic": "12"}, "bic"),
        ({"accountNumber": "=1+1", "bic": "BKKBTHBK"}, "accountNumber"),
    ],
)
def test_invalid_bank_account_is_refused_at_its_field(trader, bank_account, field_name):
    response = trader.post_transaction("withdrawal", 10, bankAccount=bank_account)

    assert list(response.json["details"]["fields"]["bankAccount"]) == [field_name]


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


def test_chargeback_blocks_withdrawals_until_staff_clear_it(trader):
    deposit_id = trader.complete_card_deposit(50)
    earlier_id = trader.start_withdrawal(10)
    trader.report_payment(deposit_id, "charged_back")

    assert get_refusal(trader.post_withdrawal(10)) == (422, "withdrawals_blocked")
    assert apply_decision(review.approve_withdrawal, earlier_id) == "withdrawals_blocked"
    apply_decision(review.close_incident, get_incidents()[0].id, "Recovered.")
    trader.report_payment(deposit_id, "charged_back")

    assert get_split(trader.post_withdrawal(10).json["payouts"]) == [("bank", "10.00")]


def test_chargeback_withholds_the_payouts_of_an_approved_withdrawal(trader):
    first_id, second_id = trader.complete_card_deposit(20), trader.complete_card_deposit(20)
    apply_decision(review.approve_withdrawal, trader.start_withdrawal(60))

    trader.report_payment(second_id, "charged_back")
    run_sweeps()

    assert trader.provider.read_checkout(first_id).refunded_amount == 0
    assert fetch_all(queues.select_bank_transfers()) == []
