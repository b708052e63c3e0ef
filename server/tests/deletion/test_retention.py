from datetime import timedelta

import pytest
import sqlalchemy as sa

from tests.backoffice.support import ConsoleClient, get_text
from tests.funds.support import apply_decision, get_incidents, get_notifications, run_sweeps
from tests.populated_client import PopulatedClient, list_user_tables, read_user_rows
from tests.support import hold_user_lock, run_task
from tickwire.auth.models import User
from tickwire.backoffice.models import Role
from tickwire.backoffice.staff import grant_roles
from tickwire.core.database import db
from tickwire.deletion.tasks import purge_expired_records
from tickwire.funds import review

RETAINED_TABLE_NAMES = {
    "users",
    "profiles",
    "documents",
    "trading_accounts",
    "transactions",
    "transaction_transitions",
    "payouts",
    "payment_incidents",
    "account_incidents",
    "account_reconciliations",
    "follows",
    "audit_entries",
}
FIVE_YEARS_IN_DAYS = 5 * 365


@pytest.fixture
def owner(app, environment):
    return PopulatedClient(app, environment)


def clear_blockers(client):
    client.cancel_transaction(client.ids["transaction_id"])
    client.delete(f"/follows/{client.ids['follow_id']}")
    apply_decision(review.close_incident, client.incident.id, "Refunded.")
    client.bridge.post_trading_result(client.account_id, -client.get_platform_balance())
    run_sweeps()


@pytest.fixture
def deleted_client(owner):
    clear_blockers(owner)
    assert owner.delete("/me").status_code == 204
    return owner


def backdate_deletion(days):
    db.session.execute(sa.update(User).values(deleted_at=User.deleted_at - timedelta(days=days)))
    db.session.commit()


def purge_after(days):
    backdate_deletion(days)
    run_task(purge_expired_records)


def test_populated_client_has_a_row_in_every_table_that_refers_to_a_user(owner):
    """A new table fails here until PopulatedClient fills it; the tests below then cover it."""
    assert read_user_rows().keys() == {table.name for table in list_user_tables()}


def test_deletion_leaves_only_identity_and_transaction_records(deleted_client):
    rows = read_user_rows()

    assert rows.keys() == RETAINED_TABLE_NAMES
    assert [account.type for account in rows["trading_accounts"]] == ["live"]


def test_records_stay_until_the_period_ends(deleted_client):
    purge_after(days=FIVE_YEARS_IN_DAYS - 1)

    assert read_user_rows().keys() == RETAINED_TABLE_NAMES


def test_purge_leaves_only_anonymous_audit_entries(deleted_client):
    purge_after(days=FIVE_YEARS_IN_DAYS + 3)

    rows = read_user_rows()
    assert rows.keys() == {"audit_entries"}
    assert {(entry.client_id, entry.note) for entry in rows["audit_entries"]} == {(None, None)}


def test_purge_skips_a_locked_user(deleted_client):
    backdate_deletion(days=FIVE_YEARS_IN_DAYS + 3)

    with hold_user_lock(deleted_client.user.id):
        run_task(purge_expired_records)

    assert read_user_rows().keys() == RETAINED_TABLE_NAMES


def test_chargeback_reaches_staff_but_not_the_deleted_client(deleted_client):
    deleted_client.report_payment(deleted_client.card_deposit_id, "charged_back")

    assert [incident.kind for incident in get_incidents()] == ["chargeback"]
    assert get_notifications("push") == get_notifications("mail") == []


def test_open_chargeback_postpones_the_purge(deleted_client):
    deleted_client.report_payment(deleted_client.card_deposit_id, "charged_back")

    purge_after(days=FIVE_YEARS_IN_DAYS + 3)

    assert read_user_rows().keys() == RETAINED_TABLE_NAMES


def test_back_office_marks_the_retained_client(app, deleted_client):
    grant_roles("staff@example.test", [Role.FINANCE])
    console = ConsoleClient(app)
    console.sign_in("staff@example.test")

    assert "Deleted, records retained" in get_text(console.get("/clients/"))
    assert "retained until" in get_text(console.get(f"/clients/{deleted_client.user.id}"))
