import pytest

from tests.backoffice.support import get_text
from tickwire.backoffice.models import Role


@pytest.mark.parametrize("query", ["TRADER@", "client  test t 7946", "+44 20 7946 0000"])
def test_search_matches_email_name_and_phone(console, trader, other_client, query):
    text = get_text(console.get("/clients/", q=query))

    assert "trader@example.test" in text
    assert "other@example.test" not in text


def test_search_matches_an_account_login(console, trader):
    response = console.get("/clients/", q=trader.get_account()["login"])

    assert "trader@example.test" in get_text(response)


def test_search_treats_wildcards_as_text(console, client):
    assert "No matching clients" in get_text(console.get("/clients/", q="%"))


def test_page_of_a_new_client(console, client):
    assert "Profile Not completed" in get_text(console.get(f"/clients/{client.user.id}"))


def test_page_shows_accounts_and_transactions(console, trader):
    trader.start_withdrawal(60)

    text = get_text(console.get(f"/clients/{trader.user.id}"))

    assert "100.00 USD 40.00 USD available" in text
    assert "Bank withdrawal" in text


def test_transaction_page_offers_no_decision(console, trader):
    response = console.get(f"/clients/transactions/{trader.start_withdrawal(60)}")

    assert "Awaiting review" in get_text(response)
    assert "/approve" not in response.text


def test_only_reviewers_get_links_to_documents(create_console, trader):
    console = create_console("finance@example.test", [Role.FINANCE])

    response = console.get(f"/clients/{trader.user.id}")

    assert "Proof of identity" in get_text(response)
    assert "/backoffice/documents/" not in response.text
