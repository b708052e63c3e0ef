from decimal import Decimal
from unittest.mock import Mock

import pytest
import sqlalchemy as sa

from tests.funds.support import (
    IBAN,
    STAFF_EMAIL,
    apply_decision,
    approve_and_settle,
    fetch_all,
    get_notifications,
    get_refusal,
    run_sweeps,
)
from tests.support import run_concurrently
from tickwire.core.database import db
from tickwire.funds import bank_transfers, queues, review, service
from tickwire.funds.bank_accounts import BankAccount
from tickwire.funds.models import Payout, Transaction, Transition
from tickwire.gateways.container import get_gateways


def test_more_than_the_balance_is_refused(trader):
    response = trader.post_withdrawal(150)

    assert get_refusal(response) == (422, "exceeds_balance")
    assert "exceeds balance" in response.json["message"]


def test_less_than_the_minimum_is_refused(trader):
    assert get_refusal(trader.post_withdrawal("9.99")) == (422, "below_minimum")


def test_free_margin_limits_the_amount(create_trader):
    trader = create_trader(balance=10_000)
    trader.bridge.set_free_margin(trader.account_id, Decimal(1000))
    run_sweeps()

    details = trader.post_withdrawal(5000).json["details"]

    assert details == {"available": "1000.00", "currency": "USD"}


def test_two_withdrawals_at_once_cannot_spend_the_same_money(app, trader):
    responses = run_concurrently(app, [lambda: trader.post_withdrawal(60)] * 2)

    assert {response.json["reason"] for response in responses} == {None, "exceeds_balance"}
    assert trader.get_account()["availableBalance"] == "40.00"


def test_same_request_twice_at_once_gives_one_transaction(app, trader):
    responses = run_concurrently(app, [lambda: trader.post_withdrawal(60, "same-key")] * 2)

    assert len({response.json["id"] for response in responses}) == 1
    assert trader.get_account()["reservedAmount"] == "60.00"


def test_cancelling_releases_the_amount(trader):
    withdrawal_id = trader.start_withdrawal(60)

    statuses = [trader.cancel_transaction(withdrawal_id).json["status"] for _ in range(2)]

    assert statuses == ["cancelled", "cancelled"]
    assert trader.get_account()["availableBalance"] == "100.00"


def test_approved_withdrawal_cannot_be_cancelled(trader):
    withdrawal_id = trader.start_withdrawal(60)
    apply_decision(review.approve_withdrawal, withdrawal_id)

    assert get_refusal(trader.cancel_transaction(withdrawal_id)) == (409, "invalid_state")


def test_cancel_and_approve_at_once_have_one_winner(app, trader):
    withdrawal_id = trader.start_withdrawal(60)

    response, refusal = run_concurrently(
        app,
        [
            lambda: trader.cancel_transaction(withdrawal_id),
            lambda: apply_decision(review.approve_withdrawal, withdrawal_id),
        ],
    )
    run_sweeps()

    result = (response.status_code, refusal, trader.get_platform_balance())
    assert result in [(200, "invalid_state", 100), (409, None, 40)]


def test_rejection_note_reaches_the_client(trader):
    withdrawal_id = trader.start_withdrawal(60)

    apply_decision(review.reject_transaction, withdrawal_id, "The account is not yours.")

    assert trader.get_transaction(withdrawal_id)["note"] == "The account is not yours."
    assert get_notifications("mail")[-1].body.endswith("The account is not yours.")


def test_queue_is_oldest_first(trader):
    withdrawal_ids = [trader.start_withdrawal(10) for _ in range(3)]

    assert [row.id for row in fetch_all(queues.select_withdrawals())] == withdrawal_ids


def test_transaction_of_another_user_is_not_found(trader, client):
    path = f"/transactions/{trader.start_withdrawal(60)}"

    assert (client.get(path).status_code, client.post(f"{path}/cancel").status_code) == (404, 404)
    assert client.get("/transactions").json["items"] == []


def test_trading_losses_fail_the_withdrawal_and_nothing_is_paid(create_trader):
    trader = create_trader(balance=0)
    deposit_id = trader.complete_card_deposit(100)
    withdrawal_id = trader.start_withdrawal(80)
    trader.bridge.post_trading_result(trader.account_id, Decimal(-50))

    approve_and_settle(withdrawal_id)

    assert trader.get_outcome(withdrawal_id) == ("failed", "insufficient_funds")
    assert trader.provider.read_checkout(deposit_id).refunded_amount == 0
    assert trader.get_account()["availableBalance"] == "50.00"


def test_transition_log_names_the_staff_member(trader):
    apply_decision(review.approve_withdrawal, trader.start_withdrawal(60))

    log = fetch_all(sa.select(Transition.staff_email).order_by(Transition.id))

    assert log == [None, STAFF_EMAIL]


@pytest.mark.parametrize(
    "statement", [sa.update(Transition).values(note="x"), sa.delete(Transition)]
)
def test_transition_log_is_append_only(trader, statement):
    trader.start_withdrawal(60)

    with pytest.raises(sa.exc.IntegrityError, match="append-only"):
        db.session.execute(statement)


def test_deleting_transactions_deletes_their_log_and_payouts(trader):
    trader.complete_card_deposit(50)
    trader.start_withdrawal(60)

    db.session.execute(sa.delete(Transaction))

    assert fetch_all(sa.select(Transition)) == fetch_all(sa.select(Payout)) == []


def test_remainder_below_the_minimum_goes_to_review(create_trader):
    trader = create_trader(balance="3.20")

    withdrawal = service.withdraw_remainder(trader.user.id, trader.account_id, BankAccount(IBAN))

    assert fetch_all(queues.select_withdrawals()) == [withdrawal]
    assert withdrawal.amount == Decimal("3.20")


def test_debit_and_its_reversal_have_distinct_deal_comments(trader, monkeypatch):
    platform = get_gateways().trading_platform
    monkeypatch.setattr(platform, "post_operation", Mock(wraps=platform.post_operation))
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)

    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)
    apply_decision(bank_transfers.fail_bank_transfer, withdrawal_id, "The account is closed.")
    run_sweeps()

    (_, debit_id, debit), (_, reversal_id, reversal) = (
        call.args for call in platform.post_operation.call_args_list
    )
    assert debit.comment == f"Withdrawal {debit_id.hex[:20]}"
    assert reversal.comment == f"Reversal {reversal_id.hex[:22]}"
