"""Changes of a card payment whose callback was lost."""

from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest
import time_machine

from tests.funds.support import (
    PROVIDER,
    apply_decision,
    approve_and_settle,
    get_incidents,
    get_refusal,
    run_reconciliation,
    run_sweeps,
)
from tickwire.core.database import get_utc_now
from tickwire.funds import review, tasks
from tickwire.gateways.container import get_gateways


def list_incident_kinds():
    return [incident.kind for incident in get_incidents()]


def reconcile_after(**duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        tasks.reconcile_payments()


@pytest.fixture
def read_payment(app, monkeypatch):
    provider = get_gateways().payment_provider
    monkeypatch.setattr(provider, "read_payment", Mock(wraps=provider.read_payment))
    return provider.read_payment


def test_unchanged_payments_open_no_incident(trader):
    trader.complete_card_deposit(50)
    trader.report_payment(trader.start_deposit(50), "declined")

    run_reconciliation()

    assert list_incident_kinds() == []


def test_chargeback_is_found_and_reported_once(trader):
    trader.change_payment_silently(trader.complete_card_deposit(500), "charged_back")

    reconcile_after(minutes=16)
    reconcile_after(hours=1)

    assert list_incident_kinds() == ["chargeback"]


def test_charge_after_a_decline_is_found(trader):
    deposit_id = trader.start_deposit(50)
    trader.report_payment(deposit_id, "declined")
    trader.change_payment_silently(deposit_id, "paid")

    reconcile_after(minutes=16)

    assert list_incident_kinds() == ["late_payment"]


@pytest.mark.parametrize(("status", "amount"), [("cancelled", 50), ("paid", 5)])
def test_credited_payment_that_differs_blocks_withdrawals(trader, status, amount):
    trader.change_payment_silently(trader.complete_card_deposit(50), status, amount=Decimal(amount))

    run_reconciliation()

    assert list_incident_kinds() == ["payment_differs"]
    assert get_refusal(trader.post_withdrawal(10)) == (422, "withdrawals_blocked")


def test_run_makes_a_bounded_number_of_calls(trader, read_payment, monkeypatch):
    monkeypatch.setattr(tasks, "MAX_RECONCILIATION_CALL_COUNT", 2)
    for _ in range(3):
        trader.complete_card_deposit(50)

    run_reconciliation()

    assert read_payment.call_count == 2


def test_interval_grows_with_the_age_of_the_payment(trader, read_payment):
    trader.complete_card_deposit(50)

    for hours in range(1, 9):
        reconcile_after(hours=hours, minutes=hours)

    assert read_payment.call_count in (3, 4)


def test_payment_older_than_180_days_is_not_read(trader, read_payment):
    trader.complete_card_deposit(50)

    reconcile_after(days=181)

    assert read_payment.call_count == 0


def test_chargeback_is_found_before_any_refund_is_sent(trader):
    first_id, second_id = trader.complete_card_deposit(50), trader.complete_card_deposit(50)
    trader.change_payment_silently(second_id, "charged_back")

    approve_and_settle(trader.start_withdrawal(50))

    assert list_incident_kinds() == ["chargeback"]
    assert trader.provider.read_checkout(first_id).refunded_amount == 0


def test_refund_that_fails_by_a_chargeback_is_not_paid_to_the_bank(trader, monkeypatch):
    deposit_id = trader.complete_card_deposit(500)
    provider = get_gateways().payment_provider
    create_refund = provider.create_refund

    def charge_back_then_refund(*arguments):
        trader.change_payment_silently(deposit_id, "charged_back")
        return create_refund(*arguments)

    monkeypatch.setattr(provider, "create_refund", charge_back_then_refund)

    approve_and_settle(trader.start_withdrawal(500))

    assert get_refusal(trader.post_withdrawal(500)) == (422, "withdrawals_blocked")


def test_refund_waits_while_its_payment_cannot_be_read(trader, set_fault):
    deposit_id = trader.complete_card_deposit(50)
    apply_decision(review.approve_withdrawal, trader.start_withdrawal(50))
    set_fault(PROVIDER, path=f"/v1/payments/{deposit_id}")

    run_sweeps()

    assert trader.provider.read_checkout(deposit_id).refunded_amount == 0
