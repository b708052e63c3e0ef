"""A database that release 1.0.0 filled opens whole."""

from pathlib import Path

import flask_migrate
import psycopg
import pytest
import sqlalchemy as sa

from tests.stack.servers import create_isolated_app
from tests.support import ApiClient
from tickwire.auth.models import User
from tickwire.auth.service import create_session
from tickwire.core.database import db
from tickwire.funds.tasks import PAYMENT_RECONCILIATION_SWEEP
from tickwire_dev.database import create_database_if_missing, drop_database

pytestmark = pytest.mark.xdist_group("upgrade")

RELEASED_REVISION = "0012"
DUMP_PATH = Path(__file__).with_name("version_1.sql")
# The migration schedules only payments of the last 180 days.
RENEW_TRANSACTIONS = """
    UPDATE transactions
    SET created_at = created_at + (SELECT now() - max(created_at) FROM transactions)
"""


@pytest.fixture(scope="module")
def upgraded_app(environment):
    url = f"{environment.database_url}_released"
    create_database_if_missing(url)
    app = create_isolated_app(environment.model_copy(update={"database_url": url}))
    with app.app_context():
        flask_migrate.upgrade(revision=RELEASED_REVISION)
        with psycopg.connect(url) as connection:
            connection.execute(DUMP_PATH.read_bytes())
            connection.execute(RENEW_TRANSACTIONS)
        flask_migrate.upgrade()
        db.engine.dispose()
    yield app
    drop_database(url)


@pytest.fixture
def owner(upgraded_app):
    with upgraded_app.app_context():
        user = db.session.scalars(sa.select(User).filter_by(email="owner@example.test")).one()
        yield ApiClient(upgraded_app, user, create_session(user))


@pytest.mark.parametrize(
    ("path", "field", "expected_values"),
    [
        ("/accounts", "balance", {"550.00", "10000.00"}),
        ("/transactions", "amount", {"20.00", "50.00", "75.00", "80.00"}),
        ("/follows", "amount", {"50.00"}),
        ("/documents", "status", {"approved"}),
        ("/alerts", "type", {"price", "event"}),
        ("/portfolios", "name", {"Owner's pairs"}),
        ("/registrations", "status", {"registered"}),
        ("/news?feedSymbol=GBP/JPY", "category", {"forex"}),
        ("/news?q=gold", "headline", {"Gold steadies"}),
        ("/events?from=2030-03-01T00:00:00Z&to=2030-03-09T00:00:00Z", "actual", {"8.1%"}),
    ],
)
def test_records_are_readable(owner, path, field, expected_values):
    assert {item[field] for item in owner.get(path).json["items"]} == expected_values


def test_profile_is_readable(owner):
    assert owner.get("/profile").json["addressLine"] == "1 Test Street"


def test_idempotency_key_still_returns_its_transaction(owner):
    deposit = owner.get("/transactions").json["items"][0]
    body = {"kind": "deposit", "method": "bank", "amount": "75", "accountId": deposit["accountId"]}

    response = owner.post("/transactions", headers={"Idempotency-Key": "released-key"}, json=body)

    assert response.json["id"] == deposit["id"]


def test_completed_and_held_card_payments_are_due_for_reconciliation(upgraded_app):
    with upgraded_app.app_context():
        rows = PAYMENT_RECONCILIATION_SWEEP.lease_rows(10)

    assert {(row.method, row.stage) for row in rows} == {("card", "completed"), ("card", "on_hold")}
