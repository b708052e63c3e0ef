"""Drives accounts, transactions and follows through the API, the stand-ins and the sweeps."""

import uuid
from datetime import timedelta
from decimal import Decimal

import requests
import sqlalchemy as sa
import time_machine

from tests.support import ApiClient
from tickwire.accounts.models import TradingAccount
from tickwire.accounts.tasks import refresh_balances, synchronize_accounts
from tickwire.auth.models import User
from tickwire.auth.service import create_session
from tickwire.core.database import db, get_utc_now
from tickwire.core.errors import RefusalError
from tickwire.funds import bank_transfers, queues, review
from tickwire.funds.account_reconciliation import AccountReconciliation
from tickwire.funds.models import Transaction
from tickwire.funds.tasks import reconcile_accounts, reconcile_payments, settle_transactions
from tickwire.gateways.payment_provider import PaymentStatus
from tickwire.notifications.models import Notification
from tickwire.strategies.models import Follow
from tickwire.strategies.tasks import synchronize_follows
from tickwire_dev.payments.provider import Provider, sign_callback
from tickwire_dev.trading_platform.bridge import Bridge
from tickwire_dev.trading_platform.clients import create_funded_account

STAFF_EMAIL = "staff@example.test"
IBAN = "DE89370400440532013000"
PLATFORM = "trading-platform"
PROVIDER = "payments"
LIVE_TERMS = {"type": "live", "platform": "MT5", "currency": "USD", "leverage": 30}


def post_with_key(client, path, body, key=None):
    return client.post(path, json=body, headers={"Idempotency-Key": key or str(uuid.uuid4())})


def get_refusal(response):
    return response.status_code, response.json["reason"]


def inject_fault(environment, service, **fault):
    url = f"{environment.stand_in_url}/{service}/dev/fault"
    requests.put(url, json=fault, timeout=10).raise_for_status()


def clear_faults(environment):
    for service in (PLATFORM, PROVIDER):
        inject_fault(environment, service, count=0)


def make_rows_due():
    """Skip every retry delay and refresh interval."""
    for model in (TradingAccount, Transaction, Follow, AccountReconciliation):
        statement = sa.update(model).where(model.next_attempt_at.is_not(None))
        db.session.execute(statement.values(next_attempt_at=get_utc_now()))
    db.session.commit()


def run_sweeps():
    make_rows_due()
    settle_transactions()
    synchronize_follows()
    synchronize_accounts()
    refresh_balances()


def run_reconciliation():
    make_rows_due()
    reconcile_payments()
    reconcile_accounts()


def apply_decision(decision, record_id, *arguments):
    """Make a decision as staff. Return the reason if it is refused."""
    try:
        decision(record_id, STAFF_EMAIL, *arguments)
    except RefusalError as error:
        db.session.rollback()
        return error.reason
    return None


def approve_and_settle(withdrawal_id):
    apply_decision(review.approve_withdrawal, withdrawal_id)
    run_sweeps()


def send_bank_transfer(withdrawal_id, reference="BANK-1"):
    apply_decision(bank_transfers.claim_bank_transfer, withdrawal_id)
    apply_decision(bank_transfers.record_bank_transfer, withdrawal_id, reference)


def run_sweep_after(**duration):
    with time_machine.travel(get_utc_now() + timedelta(**duration)):
        settle_transactions()


def fetch_all(statement):
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def get_incidents():
    return fetch_all(queues.select_incidents())


def get_notifications(channel="push"):
    statement = sa.select(Notification).filter_by(channel=channel)
    return fetch_all(statement.order_by(Notification.created_at))


class FundedClient(ApiClient):
    """A verified client with one active live USD account."""

    def __init__(self, app, environment, email, balance):
        account = create_funded_account(environment, email, Decimal(balance))
        user = db.session.get(User, account.user_id)
        super().__init__(app, user=user, token=create_session(user))
        self.account_id = account.id
        self.bridge = Bridge(environment)
        self.provider = Provider(environment)

    def get_account(self):
        return self.get(f"/accounts/{self.account_id}").json

    def get_platform_balance(self):
        return self.bridge.read_account(self.account_id).balance

    def get_transaction(self, transaction_id):
        return self.get(f"/transactions/{transaction_id}").json

    def get_outcome(self, transaction_id):
        transaction = self.get_transaction(transaction_id)
        return transaction["status"], transaction["reason"]

    def post_transaction(self, kind, amount, key=None, **fields):
        body = {"accountId": str(self.account_id), "kind": kind, "amount": str(amount), **fields}
        return post_with_key(self, "/transactions", body, key)

    def start_deposit(self, amount, method="card"):
        return uuid.UUID(self.post_transaction("deposit", amount, method=method).json["id"])

    def post_withdrawal(self, amount, key=None):
        return self.post_transaction("withdrawal", amount, key, bankAccount={"iban": IBAN})

    def start_withdrawal(self, amount):
        return uuid.UUID(self.post_withdrawal(amount).json["id"])

    def preview_withdrawal(self, amount):
        query = {"accountId": str(self.account_id), "amount": str(amount)}
        return self.get("/transactions/withdrawal-preview", query_string=query)

    def cancel_transaction(self, transaction_id):
        return self.post(f"/transactions/{transaction_id}/cancel")

    def deliver_callback(self, payment):
        body = payment.model_dump_json()
        return ApiClient(self.app).post(
            "/payments/callback", data=body, headers=sign_callback(body)
        )

    def report_payment(self, deposit_id, status, **changes):
        """Change the payment at the provider, and deliver its callback."""
        checkout = self.provider.override_payment(
            deposit_id, status=PaymentStatus(status), **changes
        )
        return self.deliver_callback(checkout.payment)

    def change_payment_silently(self, deposit_id, status, **changes):
        """Change the payment at the provider; its callback is lost."""
        self.provider.override_payment(deposit_id, status=PaymentStatus(status), **changes)

    def set_closed_on_platform(self, is_closed):
        with self.bridge.edit_account(self.account_id) as account:
            account.is_closed = is_closed

    def complete_card_deposit(self, amount):
        deposit_id = self.start_deposit(amount)
        self.report_payment(deposit_id, "paid")
        run_sweeps()
        return deposit_id

    def post_follow(self, strategy_id, amount, key=None, account_id=None):
        body = {
            "strategyId": str(strategy_id),
            "accountId": str(account_id or self.account_id),
            "amount": str(amount),
        }
        return post_with_key(self, "/follows", body, key)
