from decimal import Decimal

import pytest

from tests.funds.support import (
    apply_decision,
    get_incidents,
    get_refusal,
    run_sweep_after,
    run_sweeps,
)
from tests.support import run_concurrently
from tickwire.core.database import get_utc_now
from tickwire.funds import review
from tickwire.funds.tasks import settle_transactions
from tickwire.gateways.payment_provider import PaymentStatus


@pytest.mark.parametrize("changes", [{"amount": Decimal(5)}, {"currency": "EUR"}])
def test_mismatched_payment_credits_nothing_and_goes_to_staff(trader, changes):
    deposit_id = trader.start_deposit(50)

    trader.report_payment(deposit_id, "paid", **changes)
    run_sweeps()

    assert trader.get_platform_balance() == 100
    assert [incident.kind for incident in get_incidents()] == ["mismatch"]


def test_staff_credit_the_amount_that_was_charged(trader):
    trader.report_payment(trader.start_deposit(50), "paid", amount=Decimal(45))

    apply_decision(review.credit_incident, get_incidents()[0].id)
    run_sweeps()

    assert trader.get_platform_balance() == 145


def test_payment_in_another_currency_cannot_be_credited(trader):
    trader.report_payment(trader.start_deposit(50), "paid", currency="EUR")

    assert apply_decision(review.credit_incident, get_incidents()[0].id) == "not_creditable"


def test_returned_payment_stays_failed_after_a_repeated_callback(trader):
    deposit_id = trader.start_deposit(50)
    trader.report_payment(deposit_id, "paid", currency="EUR")

    apply_decision(review.close_incident, get_incidents()[0].id, "Refunded at the provider.")
    trader.report_payment(deposit_id, "paid")

    assert trader.get_outcome(deposit_id) == ("failed", "returned_to_sender")
    assert get_incidents() == []


def test_bad_signature_credits_nothing_and_goes_to_staff_once(trader, guest):
    payment = trader.provider.read_checkout(trader.start_deposit(50)).payment
    body = payment.model_copy(update={"status": PaymentStatus.PAID}).model_dump_json()
    headers = {
        "webhook-id": "msg_1",
        "webhook-timestamp": str(int(get_utc_now().timestamp())),
        "webhook-signature": "v1,AAAA",
    }

    responses = [guest.post("/payments/callback", data=body, headers=headers) for _ in range(2)]
    run_sweeps()

    (incident,) = get_incidents()
    assert get_refusal(responses[0]) == (401, "invalid_signature")
    assert apply_decision(review.credit_incident, incident.id) == "not_creditable"
    assert trader.get_platform_balance() == 100


def test_staff_can_credit_a_payment_that_came_after_expiry(app, trader):
    deposit_id = trader.start_deposit(50)
    run_sweep_after(minutes=61)
    trader.report_payment(deposit_id, "paid")
    (incident,) = get_incidents()
    incident_id = incident.id

    refusals = run_concurrently(
        app, [lambda: apply_decision(review.credit_incident, incident_id)] * 2
    )
    run_sweeps()

    assert (incident.kind, set(refusals)) == ("late_payment", {None, "invalid_state"})
    assert trader.get_outcome(deposit_id) == ("completed", None)
    assert trader.get_platform_balance() == 150


def test_paid_report_after_a_chargeback_credits_nothing(trader):
    deposit_id = trader.start_deposit(50)

    trader.report_payment(deposit_id, "charged_back")
    trader.report_payment(deposit_id, "paid")
    run_sweeps()

    assert [incident.kind for incident in get_incidents()] == ["chargeback"]
    assert trader.get_platform_balance() == 100


def test_credit_that_the_platform_refuses_is_held_until_staff_retry_it(trader):
    deposit_id = trader.start_deposit(50)
    trader.report_payment(deposit_id, "paid")
    trader.set_closed_on_platform(True)
    # The account sweep would follow the platform and close the account here too.
    settle_transactions()
    held_outcome = trader.get_outcome(deposit_id)
    trader.set_closed_on_platform(False)

    apply_decision(review.credit_incident, get_incidents()[0].id)
    run_sweeps()

    assert held_outcome == ("processing", "platform_refused")
    assert trader.get_platform_balance() == 150
