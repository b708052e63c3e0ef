"""What the money queues verify and warn of, and their cases beyond the usual flow."""

import pytest

from tests.backoffice.support import get_text, list_staff_actions
from tests.funds.support import (
    PROVIDER,
    FundedClient,
    approve_and_settle,
    clear_faults,
    fetch_all,
    get_incidents,
    inject_fault,
    run_reconciliation,
    run_sweeps,
    send_bank_transfer,
)
from tickwire.accounts.incidents import select_account_incidents
from tickwire.gateways.payment_provider import RefundStatus

DUPLICATE_WARNING = "another open withdrawal of the same amount"


def test_approval_finds_a_chargeback_whose_callback_was_lost(console, trader):
    trader.change_payment_silently(trader.complete_card_deposit(500), "charged_back")

    response = console.post(f"/withdrawals/{trader.start_withdrawal(500)}/approve", step="confirm")

    assert (response.status_code, list_staff_actions()) == (422, [])
    assert [incident.kind for incident in get_incidents()] == ["chargeback"]


def test_claim_finds_a_chargeback_of_a_payment_that_took_no_refund(console, trader):
    deposit_id = trader.complete_card_deposit(500)
    trader.provider.override_payment(deposit_id, RefundStatus.FAILED)
    approve_and_settle(trader.start_withdrawal(500))
    withdrawal_id = trader.start_withdrawal(500)
    approve_and_settle(withdrawal_id)
    trader.change_payment_silently(deposit_id, "charged_back")

    response = console.post(f"/transfers/{withdrawal_id}/claim", step="confirm")

    assert "Close it under Needs attention" in get_text(response)


def test_approval_is_refused_while_the_provider_is_unavailable(console, trader, environment):
    trader.complete_card_deposit(50)
    withdrawal_id = trader.start_withdrawal(50)
    inject_fault(environment, PROVIDER)

    response = console.post(f"/withdrawals/{withdrawal_id}/approve", step="confirm")
    clear_faults(environment)

    assert "did not confirm the client's card payments" in get_text(response)
    assert trader.get_outcome(withdrawal_id) == ("created", None)


def test_queue_marks_open_withdrawals_of_the_same_amount(console, trader):
    for amount in (20, 20, 30):
        trader.start_withdrawal(amount)

    assert get_text(console.get("/withdrawals/")).count("Possible duplicate") == 2


def test_case_and_confirmation_warn_of_an_approved_duplicate(console, trader):
    approve_and_settle(trader.start_withdrawal(20))
    path = f"/withdrawals/{trader.start_withdrawal(20)}"

    assert DUPLICATE_WARNING in get_text(console.get(path))
    assert DUPLICATE_WARNING in get_text(console.post(f"{path}/approve"))


def test_cancelled_withdrawal_is_no_duplicate(console, trader):
    trader.cancel_transaction(trader.start_withdrawal(20))
    trader.start_withdrawal(20)

    assert "Possible duplicate" not in get_text(console.get("/withdrawals/"))


def test_withdrawal_of_another_client_is_no_duplicate(app, environment, console, trader):
    trader.start_withdrawal(20)
    FundedClient(app, environment, "other@example.test", 100).start_withdrawal(20)

    assert "Possible duplicate" not in get_text(console.get("/withdrawals/"))


@pytest.fixture
def sent_id(trader):
    withdrawal_id = trader.start_withdrawal(60)
    approve_and_settle(withdrawal_id)
    send_bank_transfer(withdrawal_id, "SEPA-1")
    return withdrawal_id


@pytest.mark.parametrize("text", ["sepa-1", "Trader@example.test"])
def test_search_finds_a_sent_transfer(console, sent_id, text):
    assert str(sent_id) in console.get("/transfers/", q=text).text


def test_returned_transfer_is_credited_and_audited_once(console, trader, sent_id):
    for _ in range(2):
        console.post(f"/transfers/{sent_id}/return", step="confirm", note="Unknown payee.")
        run_sweeps()

    assert (trader.get_platform_balance(), list_staff_actions()) == (100, ["transfer_returned"])


@pytest.fixture
def incident_path(trader):
    trader.set_closed_on_platform(True)
    run_reconciliation()
    return f"/account-incidents/{fetch_all(select_account_incidents())[0].id}"


def test_account_incident_is_listed(console, incident_path):
    assert incident_path in console.get("/account-incidents/").text


def test_account_incident_shows_the_last_balance(console, incident_path):
    assert "Last balance: 100.00 USD" in get_text(console.get(incident_path))


def test_account_incident_is_resolved_and_audited_once(console, incident_path):
    responses = [console.post(f"{incident_path}/resolve", note="Paid.") for _ in range(2)]

    assert [response.status_code for response in responses] == [303, 422]
    assert list_staff_actions() == ["incident_resolved"]
