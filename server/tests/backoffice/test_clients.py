import pytest
import sqlalchemy as sa

from tests.backoffice.support import get_text
from tests.seminars.support import add_seminar, post_registration
from tickwire.backoffice.models import Role
from tickwire.core.database import atomic, db
from tickwire.strategies.models import Strategy
from tickwire.strategies.tasks import import_strategies
from tickwire.verification.models import Profile
from tickwire_dev.verification.clients import create_verified_user


@pytest.mark.parametrize("query", ["TRADER@", "client  test t 7946", "+44 20 7946 0000"])
def test_search_matches_email_name_and_phone(console, trader, other_client, query):
    text = get_text(console.get("/clients/", q=query))

    assert "trader@example.test" in text
    assert "other@example.test" not in text


def is_found(console, profile_values, query):
    create_verified_user("found@example.test")
    with atomic():
        db.session.execute(sa.update(Profile).values(profile_values))
    return "found@example.test" in get_text(console.get("/clients/", q=query))


@pytest.mark.parametrize(
    ("last_name", "query"),
    [
        ("Novák", "Novak"),
        ("Novak", "NOVÁK"),
        ("O\u2019Brien", "O'Brien"),
        ("O'Brien", "o\u00b4brien"),
        ("O'Brien", "OBrien"),
        ("Saint\u2011Exupéry", "saint-exupery"),
        ("Łukasiewicz", "lukasiewicz"),
        ("Weiß", "weiss"),
        ("أَحمد", "احمد"),
        ("김민준", "민준"),
    ],
)
def test_search_ignores_the_accents_and_punctuation_of_names(console, last_name, query):
    assert is_found(console, {"last_name": last_name}, query)


@pytest.mark.parametrize(
    ("phone", "query"),
    [
        ("+447400123456", "07400 123456"),
        ("+447400123456", "+44 (0)7400 123-456"),
        ("+447400123456", "0044 7400123456"),
        ("+447400123456", "\u202a+44 7400 123456\u202c"),
        ("+447400123456", "Client 07400 123456"),
        ("+79123456789", "8 (912) 345-67-89"),
        ("+966512345678", "٠٥١٢٣٤٥٦٧٨"),
    ],
)
def test_search_matches_a_phone_number_in_any_format(console, phone, query):
    assert is_found(console, {"phone": phone}, query)


@pytest.mark.parametrize("query", ["07500 123456", "000", "'", "x7400", "Novotny"])
def test_search_does_not_match_other_values(console, query):
    assert not is_found(console, {"phone": "+447400123456", "last_name": "Novák"}, query)


def test_search_matches_an_account_login(console, trader):
    response = console.get("/clients/", q=trader.get_account()["login"])

    assert "trader@example.test" in get_text(response)


def test_search_treats_wildcards_as_text(console, client):
    assert "No matching clients" in get_text(console.get("/clients/", q="%"))


def test_page_reports_a_missing_profile(console, client):
    assert "Profile Not completed" in get_text(console.get(f"/clients/{client.user.id}"))


def test_page_shows_accounts_and_transactions(console, trader):
    trader.start_withdrawal(60)

    text = get_text(console.get(f"/clients/{trader.user.id}"))

    assert "100.00 USD 40.00 USD available" in text
    assert "Bank withdrawal" in text


def test_page_shows_a_follow_that_is_still_stopping(console, trader):
    import_strategies()
    strategy_id = db.session.scalar(sa.select(Strategy.id).filter_by(external_id="tokyo-range"))
    trader.delete(f"/follows/{trader.post_follow(strategy_id, 50).json['id']}")

    assert "Stopping 50.00 USD reserved" in get_text(console.get(f"/clients/{trader.user.id}"))


def test_page_shows_only_the_clients_own_registrations(console, client, other_client):
    post_registration(client, add_seminar(title="Own seminar"))
    post_registration(other_client, add_seminar(title="Other seminar"))

    text = get_text(console.get(f"/clients/{client.user.id}"))

    assert ("Own seminar" in text, "Other seminar" in text) == (True, False)


def test_transaction_page_offers_no_decision(console, trader):
    response = console.get(f"/clients/transactions/{trader.start_withdrawal(60)}")

    assert "Awaiting review" in get_text(response)
    assert "/approve" not in response.text


def test_only_reviewers_get_links_to_documents(create_console, trader):
    console = create_console("finance@example.test", [Role.FINANCE])

    response = console.get(f"/clients/{trader.user.id}")

    assert "Proof of identity" in get_text(response)
    assert "/backoffice/documents/" not in response.text
