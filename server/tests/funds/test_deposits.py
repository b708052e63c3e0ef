import pytest

from tests.funds.support import (
    PLATFORM,
    PROVIDER,
    get_notifications,
    get_refusal,
    post_with_key,
    run_sweep_after,
    run_sweeps,
)
from tests.support import run_concurrently
from tickwire.core.context import get_settings
from tickwire.funds import service
from tickwire.funds.tasks import settle_transactions
from tickwire.gateways.payment_provider import PaymentStatus
from tickwire.settings import Settings


def test_paid_callback_twice_at_once_credits_once(app, create_trader):
    trader = create_trader(balance=160)
    deposit_id = trader.start_deposit(50)
    payment = trader.provider.finish_checkout(deposit_id, PaymentStatus.PAID).payment

    responses = run_concurrently(app, [lambda: trader.deliver_callback(payment)] * 2)
    run_concurrently(app, [settle_transactions] * 2)

    assert [response.status_code for response in responses] == [204, 204]
    assert (trader.get_account()["balance"], trader.get_platform_balance()) == ("210.00", 210)


def test_history_shows_each_state(trader):
    history = trader.get_transaction(trader.complete_card_deposit(50))["history"]

    assert [(entry["status"], entry["stage"]) for entry in history] == [
        ("created", "creating_checkout"),
        ("processing", "awaiting_payment"),
        ("processing", "crediting"),
        ("completed", "completed"),
    ]


def test_return_url_credits_nothing(trader, guest):
    deposit = trader.get_transaction(trader.start_deposit(50))

    response = guest.get(deposit["returnUrl"].partition("/api")[2])
    run_sweeps()

    assert response.status_code == 200
    assert trader.get_outcome(deposit["id"]) == ("processing", None)
    assert trader.get_platform_balance() == 100


def test_poll_credits_when_no_callback_comes(trader):
    deposit_id = trader.start_deposit(50)
    trader.provider.finish_checkout(deposit_id, PaymentStatus.PAID)

    run_sweep_after(seconds=20)

    assert trader.get_account()["balance"] == "150.00"


def test_completed_deposit_sends_a_push_and_a_mail_in_the_local_format(trader):
    trader.patch("/me", json={"language": "it"})

    deposit_id = trader.complete_card_deposit("12345.50")

    (push,), (mail,) = get_notifications("push"), get_notifications("mail")
    assert "12.345,50 USD" in push.body
    assert mail.link == f"/transaction/{deposit_id}"


@pytest.mark.parametrize(
    ("status", "outcome"),
    [("declined", ("failed", "card_declined")), ("cancelled", ("cancelled", None))],
)
def test_unpaid_checkout_ends_the_deposit(trader, status, outcome):
    deposit_id = trader.start_deposit(50)

    trader.report_payment(deposit_id, status)

    assert trader.get_outcome(deposit_id) == outcome
    assert trader.get_transaction(deposit_id)["checkoutUrl"] is None


@pytest.mark.parametrize(
    ("amount", "reason"),
    [
        ("9.99", "below_minimum"),
        ("-50", "below_minimum"),
        ("50000.01", "above_maximum"),
        ("10.005", "invalid_input"),
    ],
)
def test_amount_outside_the_limits_is_refused(trader, amount, reason):
    assert get_refusal(trader.post_transaction("deposit", amount, method="card")) == (422, reason)


def test_demo_account_takes_no_deposit(trader):
    terms = {"type": "demo", "platform": "MT4", "currency": "USD", "leverage": 30}
    demo = post_with_key(trader, "/accounts", terms | {"startingBalance": "1000"}).json

    response = trader.post_transaction("deposit", 50, method="card", accountId=demo["id"])

    assert get_refusal(response) == (422, "account_not_live")


def test_open_transactions_are_limited(trader, monkeypatch):
    monkeypatch.setattr(service, "MAX_OPEN_TRANSACTION_COUNT", 1)
    trader.start_deposit(50, "bank")

    response = trader.post_transaction("deposit", 50, method="bank")

    assert get_refusal(response) == (422, "too_many_open_transactions")


@pytest.mark.parametrize("kind", ["timeout_before", "timeout_after", "garbage"])
def test_retry_after_a_timeout_gives_one_transaction(trader, set_fault, kind):
    set_fault(PROVIDER, kind=kind)

    first, second = (
        trader.post_transaction("deposit", 50, "same-key", method="card") for _ in range(2)
    )

    assert first.status_code == 503
    assert second.json["checkoutUrl"].endswith(second.json["id"])
    assert len(trader.get("/transactions").json["items"]) == 1


@pytest.mark.parametrize("kind", ["timeout_before", "timeout_after", "garbage"])
def test_credit_with_an_unknown_outcome_is_retried_and_posted_once(trader, set_fault, kind):
    set_fault(PLATFORM, kind=kind, path="/operations/")

    deposit_id = trader.complete_card_deposit(50)
    outcome_before_retry = trader.get_outcome(deposit_id)
    run_sweeps()

    assert outcome_before_retry == ("processing", None)
    assert trader.get_outcome(deposit_id) == ("completed", None)
    assert trader.get_platform_balance() == 150


@pytest.mark.parametrize("body", [b"", b"\xff", b"[]", b'{"id": 1}'])
def test_malformed_callback_is_refused(guest, body):
    assert get_refusal(guest.post("/payments/callback", data=body)) == (422, "invalid_input")


def test_callback_cannot_credit_a_bank_deposit(trader):
    payment = trader.provider.read_checkout(trader.start_deposit(50)).payment
    changes = {"id": trader.start_deposit(50, "bank"), "status": PaymentStatus.PAID}

    assert trader.deliver_callback(payment.model_copy(update=changes)).status_code == 404


def test_callbacks_are_exempt_from_the_write_rate_limit(guest, monkeypatch):
    monkeypatch.setattr(get_settings(Settings), "write_rate_limit", "1/minute")

    assert {guest.post("/payments/callback").status_code for _ in range(3)} == {422}


def test_abandoned_checkout_expires_after_an_hour(trader):
    deposit_id = trader.start_deposit(50)

    run_sweep_after(minutes=50)
    outcome_before_expiry = trader.get_outcome(deposit_id)
    run_sweep_after(minutes=61)

    assert outcome_before_expiry == ("processing", None)
    assert trader.get_outcome(deposit_id) == ("failed", "expired")
