from decimal import Decimal
from functools import partial

import pytest

from tests.backoffice.support import get_text, list_staff_actions, list_staff_entries
from tests.funds.support import IBAN, get_incidents, run_sweeps
from tests.support import run_concurrently
from tickwire.backoffice.models import Role


def confirm_decision(console, path, **fields):
    """Post a decision's confirmation step, then let the workers carry it out."""
    response = console.post(path, step="confirm", **fields)
    run_sweeps()
    return response


@pytest.fixture
def withdrawal_id(trader):
    return trader.start_withdrawal(60)


@pytest.fixture
def transfer_id(console, withdrawal_id):
    confirm_decision(console, f"/withdrawals/{withdrawal_id}/approve")
    return withdrawal_id


@pytest.fixture
def claimed_id(console, transfer_id):
    confirm_decision(console, f"/transfers/{transfer_id}/claim")
    return transfer_id


@pytest.fixture
def colleague(create_console):
    return create_console("colleague@example.test")


@pytest.fixture
def deposit_id(trader):
    return trader.start_deposit(50, "bank")


def test_withdrawal_queue_is_oldest_first(console, trader, withdrawal_id):
    trader.start_withdrawal(15)

    text = get_text(console.get("/withdrawals/"))

    assert text.index("60.00 USD") < text.index("15.00 USD")


def test_first_post_only_asks_for_confirmation(console, trader, withdrawal_id):
    response = console.post(f"/withdrawals/{withdrawal_id}/approve")

    assert "Nothing has changed yet. Bank withdrawal 60.00 USD" in get_text(response)
    assert trader.get_outcome(withdrawal_id) == ("created", None)


def test_going_back_from_the_confirmation_keeps_the_reason(console, withdrawal_id):
    response = console.post(f"/withdrawals/{withdrawal_id}/reject", step="edit", note="Typed")

    assert "Typed</textarea>" in response.text
    assert list_staff_actions() == []


def test_repeated_approval_debits_and_audits_once(console, trader, transfer_id):
    response = confirm_decision(console, f"/withdrawals/{transfer_id}/approve")

    assert "Nothing was changed" in get_text(response)
    assert trader.get_platform_balance() == 40
    assert [entry.summary for entry in list_staff_entries()] == ["Bank withdrawal, 60.00 USD"]


def test_rejection_releases_the_amount(console, trader, withdrawal_id):
    confirm_decision(console, f"/withdrawals/{withdrawal_id}/reject", note="Wrong account.")

    assert trader.get_account()["availableBalance"] == "100.00"


def test_withdrawal_cancelled_before_confirmation_is_not_approved(console, trader, withdrawal_id):
    trader.cancel_transaction(withdrawal_id)

    response = confirm_decision(console, f"/withdrawals/{withdrawal_id}/approve")

    assert response.status_code == 422
    assert list_staff_actions() == []


def test_staff_cannot_approve_their_own_withdrawal(create_console, trader, withdrawal_id):
    console = create_console(trader.user.email)

    response = confirm_decision(console, f"/withdrawals/{withdrawal_id}/approve")

    assert "This is your own case" in get_text(response)
    assert trader.get_platform_balance() == 100


def test_reviewer_cannot_reject_a_deposit_as_a_withdrawal(create_console, deposit_id):
    console = create_console("reviewer@example.test", [Role.REVIEWER])

    response = confirm_decision(console, f"/withdrawals/{deposit_id}/reject", note="No.")

    assert response.status_code == 404


def test_claim_opens_the_page_with_the_bank_account(console, transfer_id):
    response = confirm_decision(console, f"/transfers/{transfer_id}/claim")

    text = get_text(console.get(response.location.removeprefix("/backoffice")))

    assert f"Account holder Test Client IBAN {IBAN}" in text


def test_unclaimed_transfer_hides_the_bank_account(console, transfer_id):
    assert IBAN not in console.get(f"/transfers/{transfer_id}").text


def test_no_page_shows_a_colleague_the_claimed_bank_account(colleague, claimed_id):
    for prefix in ("transfers", "withdrawals", "clients/transactions"):
        text = get_text(colleague.get(f"/{prefix}/{claimed_id}"))

        assert "Claimed by staff@example.test" in text
        assert IBAN not in text


def test_queue_names_the_claimant(colleague, claimed_id):
    assert "Claimed by staff@example.test" in get_text(colleague.get("/transfers/"))


def test_one_of_two_concurrent_claims_succeeds(app, console, colleague, transfer_id):
    path = f"/transfers/{transfer_id}/claim"
    claims = [partial(member.post, path, step="confirm") for member in (console, colleague)]

    responses = run_concurrently(app, claims)

    assert sorted(response.status_code for response in responses) == [303, 422]


@pytest.mark.parametrize("decision", ["record", "fail"])
def test_only_the_claimant_records_the_outcome(colleague, trader, claimed_id, decision):
    confirm_decision(colleague, f"/transfers/{claimed_id}/{decision}", reference="B1", note="No.")

    assert trader.get_outcome(claimed_id) == ("processing", None)


def test_released_transfer_is_claimed_again_and_audited(console, colleague, claimed_id):
    confirm_decision(colleague, f"/transfers/{claimed_id}/release", note="Not sent; on leave.")
    confirm_decision(colleague, f"/transfers/{claimed_id}/claim")

    assert IBAN not in console.get(f"/transfers/{claimed_id}").text
    assert list_staff_actions()[1:] == ["transfer_claimed", "transfer_released", "transfer_claimed"]


def test_transfer_queue_shows_only_the_bank_part(console, trader):
    trader.complete_card_deposit(50)
    confirm_decision(console, f"/withdrawals/{trader.start_withdrawal(80)}/approve")

    assert "30.00 USD" in get_text(console.get("/transfers/"))


def test_recorded_transfer_completes_the_withdrawal(console, trader, claimed_id):
    confirm_decision(console, f"/transfers/{claimed_id}/record", reference="SEPA-1")

    assert trader.get_outcome(claimed_id) == ("completed", None)


def test_failed_transfer_is_credited_back(console, trader, claimed_id):
    confirm_decision(console, f"/transfers/{claimed_id}/fail", note="The account is closed.")

    assert trader.get_platform_balance() == 100


@pytest.mark.parametrize("text", ["1250.5", "1250,50", "1,250.50", "1.250,50", " 1\xa0250,5 "])
def test_deposit_is_credited_with_the_amount_that_arrived(console, trader, deposit_id, text):
    confirm_decision(console, f"/deposits/{deposit_id}/confirm", amount=text)

    assert trader.get_platform_balance() == Decimal("1350.50")


@pytest.mark.parametrize("text", ["1,250", "1.250", "1.250.50", "-5", "1e3", "0", "", "9" * 99])
def test_invalid_amount_is_refused_and_kept(console, deposit_id, text):
    response = console.post(f"/deposits/{deposit_id}/confirm", step="confirm", amount=text)

    assert response.status_code == 422
    assert f'value="{text}"' in response.text


def test_confirmation_warns_of_a_different_amount(console, deposit_id):
    response = console.post(f"/deposits/{deposit_id}/confirm", amount="500")

    assert "This differs from the amount" in get_text(response)


def test_reference_finds_a_cancelled_deposit(console, trader, deposit_id):
    reference = trader.get_transaction(deposit_id)["bankDetails"]["reference"]
    trader.cancel_transaction(deposit_id)

    assert str(deposit_id) in console.get("/deposits/", q=reference.lower()).text


def test_mismatch_is_credited_with_the_amount_paid(console, trader):
    trader.report_payment(trader.start_deposit(50), "paid", amount=Decimal(45))

    confirm_decision(console, f"/payments/{get_incidents()[0].id}/credit")

    assert trader.get_platform_balance() == 145
    assert [entry.summary for entry in list_staff_entries()] == ["Card deposit, 45.00 USD"]


def test_payment_in_another_currency_offers_no_credit(console, trader):
    trader.report_payment(trader.start_deposit(50), "paid", currency="EUR")

    response = console.get(f"/payments/{get_incidents()[0].id}")

    assert "50.00 EUR" in get_text(response)
    assert "/credit" not in response.text


def test_chargeback_blocks_approval_until_it_is_closed(console, trader, withdrawal_id):
    trader.report_payment(trader.complete_card_deposit(50), "charged_back")
    approval_path = f"/withdrawals/{withdrawal_id}/approve"
    assert "Close it under Needs attention" in get_text(confirm_decision(console, approval_path))

    confirm_decision(console, f"/payments/{get_incidents()[0].id}/close", note="Repaid.")

    assert confirm_decision(console, approval_path).status_code == 303
