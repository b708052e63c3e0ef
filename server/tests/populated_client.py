"""A client who has used every feature, and the tables in which that leaves rows."""

import uuid
from datetime import timedelta

import sqlalchemy as sa

from tests.alerts.support import create_event, post_price_alert
from tests.funds.support import FundedClient, get_incidents, post_with_key, run_sweeps
from tests.seminars.support import add_seminar, post_registration
from tickwire.accounts.incidents import AccountIncidentKind, open_account_incident
from tickwire.accounts.models import TradingAccount
from tickwire.alerts.models import SentReminder
from tickwire.backoffice.audit import add_entry
from tickwire.backoffice.models import AuditAction
from tickwire.core.database import db, get_utc_now
from tickwire.funds.account_reconciliation import schedule_new_accounts
from tickwire.strategies.models import Strategy
from tickwire.strategies.tasks import import_strategies

DEMO_TERMS = {
    "type": "demo",
    "platform": "MT5",
    "currency": "USD",
    "leverage": 30,
    "startingBalance": "10000",
}
USER_COLUMN_NAMES = {"user_id", "client_id"}


def list_user_tables():
    """Return `users` and each table that refers to it by column name or through foreign keys."""
    tables = {db.metadata.tables["users"]}
    for table in db.metadata.sorted_tables:
        referred_tables = {key.column.table for key in table.foreign_keys}
        if referred_tables & tables or USER_COLUMN_NAMES & set(table.columns.keys()):
            tables.add(table)
    return tables


def read_user_rows():
    """Return the rows of every non-empty user table, by table name."""
    rows_by_name = {
        table.name: db.session.execute(sa.select(table).order_by(*table.primary_key)).all()
        for table in list_user_tables()
    }
    return {name: rows for name, rows in rows_by_name.items() if rows}


def get_created_id(response):
    assert response.status_code == 201, response.json
    return response.json["id"]


class PopulatedClient(FundedClient):
    """`ids` maps the name of a path parameter to the id of one of the client's own records."""

    def __init__(self, app, environment):
        super().__init__(app, environment, "owner@example.test", 500)
        import_strategies()
        self.strategy_id = db.session.scalar(
            sa.select(Strategy.id).filter_by(external_id="tokyo-range")
        )
        self.seminar = add_seminar()
        self.event = create_event(time=get_utc_now() + timedelta(days=1))
        self.ids = self.add_app_data() | self.add_money_records()
        self.add_background_records()

    def add_app_data(self):
        self.put("/feed-preferences", json={"categories": ["metals"], "symbols": ["USD/ZAR"]})
        self.post("/devices", json={"token": "owner-device", "platform": "android"})
        reminder = {"type": "event", "eventId": str(self.event.id), "leadMinutes": 15}
        get_created_id(self.post("/alerts", json=reminder))
        portfolio = {"name": "Owner's pairs", "symbols": ["EUR/USD"]}
        return {
            "portfolio_id": get_created_id(self.post("/portfolios", json=portfolio)),
            "alert_id": get_created_id(post_price_alert(self)),
            "registration_id": get_created_id(post_registration(self, self.seminar)),
            "document_id": self.get("/documents").json["items"][0]["id"],
        }

    def add_money_records(self):
        self.demo_account_id = get_created_id(post_with_key(self, "/accounts", DEMO_TERMS))
        self.card_deposit_id = self.complete_card_deposit(50)
        withdrawal_id = self.start_withdrawal(80)
        self.report_payment(self.start_deposit(20), "paid", currency="EUR")
        (self.incident,) = get_incidents()
        follow_id = get_created_id(self.post_follow(self.strategy_id, 50))
        run_sweeps()
        return {
            "account_id": str(self.account_id),
            "transaction_id": str(withdrawal_id),
            "follow_id": follow_id,
            "notification_id": self.get("/notifications").json["items"][0]["id"],
        }

    def add_background_records(self):
        db.session.add(
            SentReminder(
                user_id=self.user.id,
                event_id=uuid.uuid4(),
                event_time=get_utc_now(),
                lead_minutes=5,
            )
        )
        add_entry(None, AuditAction.DOCUMENT_APPROVED, "Proof", client=self.user, note="A name")
        account = db.session.get(TradingAccount, self.account_id)
        open_account_incident(account, AccountIncidentKind.CALL_REFUSED, "maintenance")
        schedule_new_accounts()
        db.session.commit()
