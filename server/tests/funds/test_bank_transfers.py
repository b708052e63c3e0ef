import pytest
import sqlalchemy as sa

from tests.funds.support import (
    IBAN,
    PLATFORM,
    apply_decision,
    approve_and_settle,
    fetch_all,
    get_incidents,
    run_sweeps,
    send_bank_transfer,
)
from tests.support import run_concurrently
from tickwire.accounts.models import TradingAccount
from tickwire.core.database import db
from tickwire.funds import bank_transfers, queues, review
from tickwire.funds.tasks import settle_transactions
from tickwire.gateways.payment_provider import RefundStatus


@pytest.fixture
def sent_id(trader):
    """A completed bank withdrawal of 60."""
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    send_bank_transfer(withdrawal_id)
    return withdrawal_id


def record_return(withdrawal_id):
    return apply_decision(bank_transfers.return_bank_transfer, withdrawal_id, "Unknown payee.")


def test_nothing_is_payable_before_the_debit_is_confirmed(trader, set_fault):
    withdrawal_id = trader.start_withdrawal(60)
    set_fault(PLATFORM, kind="timeout_after", path="/operations/")

    approve_and_settle(withdrawal_id)

    assert fetch_all(queues.select_bank_transfers()) == []
    assert apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id) == "invalid_state"


def test_queued_transfer_names_the_verified_holder(trader):
    approve_and_settle(trader.start_withdrawal(60))

    (queued,) = fetch_all(queues.select_bank_transfers())

    assert (queued.bank_payout.iban, queued.bank_payout.account_holder) == (IBAN, "Test Client")


def test_recorded_transfer_completes_the_withdrawal(trader, sent_id):
    withdrawal = trader.get_transaction(sent_id)

    assert (withdrawal["status"], withdrawal["payouts"][0]["reference"]) == ("completed", "BANK-1")
    assert trader.get_account()["availableBalance"] == "40.00"


def test_failed_bank_transfer_is_credited_back(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)

    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)
    apply_decision(bank_transfers.fail_bank_transfer, withdrawal_id, "The account is closed.")
    run_sweeps()

    assert trader.get_outcome(withdrawal_id) == ("failed", "payout_failed")
    assert trader.get_transaction(withdrawal_id)["note"] == "The account is closed."
    assert trader.get_platform_balance() == 100


@pytest.fixture
def refused_credit_id(trader, sent_id):
    """The incident of a credit-back that the platform refused."""
    record_return(sent_id)
    trader.set_closed_on_platform(True)
    settle_transactions()
    return get_incidents()[0].id


def test_refused_credit_back_cannot_be_closed_on_an_active_account(refused_credit_id):
    assert apply_decision(review.close_incident, refused_credit_id, "Dropped.") == "invalid_state"


def test_refused_credit_back_is_credited_on_a_retry(trader, refused_credit_id):
    trader.set_closed_on_platform(False)

    apply_decision(review.credit_incident, refused_credit_id)
    run_sweeps()

    assert trader.get_platform_balance() == 100


def test_credit_back_to_a_closed_account_is_paid_by_staff(trader, sent_id, refused_credit_id):
    db.session.execute(sa.update(TradingAccount).values(status="closed"))

    apply_decision(review.close_incident, refused_credit_id, "Sent again to another bank.")

    assert trader.get_outcome(sent_id) == ("completed", None)


def test_return_recorded_twice_at_once_is_credited_once(app, trader, sent_id):
    refusals = run_concurrently(app, [lambda: record_return(sent_id)] * 2)
    run_sweeps()

    assert set(refusals) == {None, "invalid_state"}
    assert trader.get_platform_balance() == 100


def test_credited_return_cannot_be_recorded_again(sent_id):
    record_return(sent_id)
    run_sweeps()

    assert record_return(sent_id) == "invalid_state"


def test_unsent_transfer_cannot_be_returned(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)

    assert record_return(withdrawal_id) == "invalid_state"


def test_return_does_not_credit_a_failed_refund_again(trader):
    trader.complete_card_deposit(30)
    trader.provider.override_payment(trader.complete_card_deposit(20), RefundStatus.FAILED)
    withdrawal_id = trader.start_withdrawal(90)
    approve_and_settle(withdrawal_id)
    send_bank_transfer(withdrawal_id)
    run_sweeps()

    record_return(withdrawal_id)
    run_sweeps()

    assert trader.get_transaction(withdrawal_id)["amount"] == "30.00"
    assert trader.get_platform_balance() == 120
