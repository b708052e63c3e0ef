"""A stalled api process holds a user's lock while the sweeps run."""

from contextlib import ExitStack
from dataclasses import replace

import pytest
from sqlalchemy.exc import OperationalError

from tests.funds.support import apply_decision, make_rows_due, run_sweeps
from tests.populated_client import PopulatedClient
from tests.support import hold_user_lock, run_task
from tickwire.accounts.models import TradingAccount
from tickwire.core import connections
from tickwire.core.sweeps import Sweep
from tickwire.funds import review
from tickwire.funds.account_reconciliation import AccountReconciliation
from tickwire.funds.models import Transaction
from tickwire.funds.tasks import settle_transactions
from tickwire.gateways.payment_provider import HttpPaymentProvider
from tickwire.gateways.trading_platform import HttpTradingPlatform
from tickwire.strategies.models import Follow


@pytest.fixture
def settle_until_lock_timeout(trader, monkeypatch):
    """Returns a function that sweeps, and locks the trader during the named gateway call."""
    timeouts = replace(connections.TASK_TIMEOUTS, lock_seconds=0.1)
    monkeypatch.setattr(connections, "TASK_TIMEOUTS", timeouts)

    def run_sweep(gateway_class, method_name):
        call_gateway = getattr(gateway_class, method_name)
        with ExitStack() as locks, monkeypatch.context() as patches:

            def lock_and_call(*arguments):
                locks.enter_context(hold_user_lock(trader.user.id))
                return call_gateway(*arguments)

            patches.setattr(gateway_class, method_name, lock_and_call)
            with pytest.raises(OperationalError, match="lock timeout"):
                run_task(settle_transactions)

    return run_sweep


@pytest.mark.parametrize("model", [TradingAccount, Transaction, Follow, AccountReconciliation])
def test_rows_of_a_locked_user_stay_due(app, environment, model):
    owner = PopulatedClient(app, environment)
    make_rows_due()

    with hold_user_lock(owner.user.id):
        assert Sweep(model).lease_rows(1) == []

    assert len(Sweep(model).lease_rows(1)) == 1


def test_deposit_is_credited_before_the_older_one_of_a_locked_user(create_trader):
    traders = [create_trader(100, f"{name}@example.test") for name in ("locked", "other")]
    for trader in traders:
        trader.report_payment(trader.start_deposit(50), "paid")

    with hold_user_lock(traders[0].user.id):
        run_task(settle_transactions)

    assert [trader.get_platform_balance() for trader in traders] == [100, 150]


def test_credit_whose_record_meets_a_lock_is_posted_once(trader, settle_until_lock_timeout):
    deposit_id = trader.start_deposit(50)
    trader.report_payment(deposit_id, "paid")

    settle_until_lock_timeout(HttpTradingPlatform, "post_operation")
    run_sweeps()

    assert trader.get_outcome(deposit_id) == ("completed", None)
    assert (trader.get_platform_balance(), trader.get_account()["balance"]) == (150, "150.00")


@pytest.mark.parametrize(
    "call", [(HttpTradingPlatform, "post_operation"), (HttpPaymentProvider, "create_refund")]
)
def test_withdrawal_whose_record_meets_a_lock_is_paid_once(trader, settle_until_lock_timeout, call):
    deposit_id = trader.complete_card_deposit(50)
    withdrawal_id = trader.start_withdrawal(20)
    apply_decision(review.approve_withdrawal, withdrawal_id)

    settle_until_lock_timeout(*call)
    run_sweeps()

    assert trader.get_outcome(withdrawal_id) == ("completed", None)
    assert trader.get_platform_balance() == 130
    assert trader.provider.read_checkout(deposit_id).refunded_amount == 20
