"""Payouts wait while a card payment is reversed or the client's identity is not approved."""

import pytest
import sqlalchemy as sa

from tests.funds.support import (
    apply_decision,
    approve_and_settle,
    fetch_all,
    get_incidents,
    get_refusal,
    run_sweeps,
)
from tickwire.core.database import atomic, db
from tickwire.funds import bank_transfers, queues, review
from tickwire.verification.models import Document, Profile


@atomic()
def set_identity_status(status):
    db.session.execute(sa.update(Document).filter_by(kind="identity").values(status=status))


def test_chargeback_blocks_a_new_withdrawal(trader):
    trader.report_payment(trader.complete_card_deposit(50), "charged_back")

    assert get_refusal(trader.post_withdrawal(10)) == (422, "withdrawals_blocked")


def test_chargeback_blocks_an_approval(trader):
    deposit_id = trader.complete_card_deposit(50)
    withdrawal_id = trader.start_withdrawal(10)

    trader.report_payment(deposit_id, "charged_back")

    assert apply_decision(review.approve_withdrawal, withdrawal_id) == "withdrawals_blocked"


def test_cleared_chargeback_neither_blocks_nor_takes_a_refund(trader):
    deposit_id = trader.complete_card_deposit(50)
    trader.report_payment(deposit_id, "charged_back")

    apply_decision(review.close_incident, get_incidents()[0].id, "Recovered.")
    trader.report_payment(deposit_id, "charged_back")

    assert [payout["method"] for payout in trader.post_withdrawal(10).json["payouts"]] == ["bank"]


def test_chargeback_withholds_the_payouts_of_an_approved_withdrawal(trader):
    first_id, second_id = trader.complete_card_deposit(20), trader.complete_card_deposit(20)
    apply_decision(review.approve_withdrawal, trader.start_withdrawal(60))

    trader.report_payment(second_id, "charged_back")
    run_sweeps()

    assert trader.provider.read_checkout(first_id).refunded_amount == 0
    assert fetch_all(queues.select_bank_transfers()) == []


def test_claimed_transfer_stays_queued_after_a_chargeback(trader):
    deposit_id = trader.complete_card_deposit(20)
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)

    trader.report_payment(deposit_id, "charged_back")

    assert [row.id for row in fetch_all(queues.select_bank_transfers())] == [withdrawal_id]


def test_unapproved_identity_blocks_an_approval(trader):
    withdrawal_id = trader.start_withdrawal(60)

    set_identity_status("under_review")

    assert apply_decision(review.approve_withdrawal, withdrawal_id) == "identity_not_approved"


def test_unapproved_identity_blocks_a_claim(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)

    set_identity_status("under_review")

    refusal = apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)
    assert refusal == "identity_not_approved"


@pytest.fixture
def held_id(trader):
    """A debited card withdrawal of a client whose identity is under review again."""
    trader.complete_card_deposit(50)
    withdrawal_id = trader.start_withdrawal(50)
    apply_decision(review.approve_withdrawal, withdrawal_id)
    set_identity_status("under_review")
    run_sweeps()
    return withdrawal_id


def test_refund_waits_for_the_identity(trader, held_id):
    withdrawal = trader.get_transaction(held_id)

    assert (withdrawal["stage"], withdrawal["payoutHold"]) == ("paying_out", "identity")


def test_refund_is_sent_once_the_identity_is_approved(trader, held_id):
    set_identity_status("approved")

    run_sweeps()

    assert trader.get_outcome(held_id) == ("completed", None)


def test_transfer_goes_to_the_corrected_name(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    db.session.execute(sa.update(Profile).values(last_name="Corrected"))

    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)

    assert trader.get_transaction(withdrawal_id)["payouts"][0]["accountHolder"] == "Test Corrected"
