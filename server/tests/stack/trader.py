"""A client of a running deployment."""

import threading
import uuid
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from functools import partialmethod

import requests
import sqlalchemy as sa
from werkzeug import Response

from tests.funds.support import STAFF_EMAIL, FundedClient
from tests.stack.deployment import wait_for
from tests.stack.stand_ins import TIMEOUT_SECONDS
from tickwire.core.database import db, get_utc_now
from tickwire.core.tasks import enqueue_after_commit
from tickwire.funds import review
from tickwire.funds.models import Transaction
from tickwire.funds.transitions import SWEEP_TASK
from tickwire.notifications.models import Notification
from tickwire.notifications.outbox import DELIVERY_TASKS

FIRST_DELIVERY_TIMEOUT = timedelta(seconds=8)


def start_in_background(function):
    """Start a request whose reply the test does not wait for, and which may never get one."""

    def run_function():
        with suppress(requests.RequestException):
            function()

    threading.Thread(target=run_function, daemon=True).start()


class Trader(FundedClient):
    """Has a balance of 100 and a registered phone, and calls the api over HTTP."""

    def __init__(self, deployment):
        super().__init__(
            deployment.app, deployment.environment, f"{uuid.uuid4().hex}@example.test", 100
        )
        db.session.close()
        self.url = deployment.url
        self.operations_path = f"{self.account_id}/operations"
        self.stand_ins = deployment.stand_ins
        self.device_token = uuid.uuid4().hex
        self.post("/devices", json={"token": self.device_token, "platform": "android"})

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        url = f"{self.url}/api{path}"
        reply = requests.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)
        return Response(reply.content, reply.status_code, mimetype="application/json")

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")

    def request_deposit(self, amount=50):
        """Request a deposit. Every call has the same idempotency key, so a repeat is a retry."""
        return self.post_transaction("deposit", amount, "deposit-key", method="card")

    def request_withdrawal(self):
        return self.post_transaction("withdrawal", 30, "withdrawal-key")

    def pay_checkout(self, deposit_id):
        self.stand_ins.post(f"/payments/checkout/{deposit_id}", data={"status": "paid"})

    def complete_deposit(self):
        deposit_id = uuid.UUID(self.request_deposit().json["id"])
        self.pay_checkout(deposit_id)
        self.wait_for_stage(deposit_id, "completed")
        return deposit_id

    def get_refunded_amount(self, deposit_id):
        return self.provider.read_checkout(deposit_id).refunded_amount

    def approve_withdrawal(self, withdrawal_id):
        review.approve_withdrawal(withdrawal_id, STAFF_EMAIL)
        db.session.close()

    def confirm_bank_deposit(self, deposit_id):
        review.confirm_bank_deposit(deposit_id, STAFF_EMAIL, Decimal(50))
        db.session.close()

    def create_alert(self):
        """Create an alert that the next `raise_bid` fires."""
        price = round(self.stand_ins.bid + 0.005, 5)
        body = {"type": "price", "symbol": "EUR/USD", "condition": "above", "price": price}
        assert self.post("/alerts", json=body).status_code == 201

    def list_push_ids(self, link_prefix):
        pushes = [push["data"] for push in self.stand_ins.list_pushes(self.device_token)]
        return [push["id"] for push in pushes if push["link"].startswith(link_prefix)]

    def list_mail_ids(self, subject):
        return [
            message["Message-ID"]
            for message in self.stand_ins.inbox.messages
            if (message["To"], message["Subject"]) == (self.user.email, subject)
        ]

    def skip_retry_delays(self):
        """Make this client's delayed rows due, and send the tasks that beat would send next."""
        now = get_utc_now()
        # A newer notification may be in flight, and ending its lease would send it twice.
        is_overdue = Notification.created_at < now - FIRST_DELIVERY_TIMEOUT
        for model, condition, task_names in (
            (Transaction, sa.true(), [SWEEP_TASK]),
            (Notification, is_overdue, DELIVERY_TASKS.values()),
        ):
            delayed_ids = (
                sa.select(model.id)
                .where(model.user_id == self.user.id, model.next_attempt_at > now, condition)
                .with_for_update(skip_locked=True)
            )
            statement = sa.update(model).where(model.id.in_(delayed_ids))
            if db.session.execute(statement.values(next_attempt_at=now)).rowcount:
                for task_name in task_names:
                    enqueue_after_commit(task_name)
            db.session.commit()

    def wait_for_retries(self, get_value):
        return wait_for(lambda: get_value() or self.skip_retry_delays())

    def wait_for_stage(self, transaction_id, stage):
        self.wait_for_retries(lambda: self.get_transaction(transaction_id).get("stage") == stage)

    def wait_for_deliveries(self):
        has_rows = sa.select(sa.exists().where(Notification.user_id == self.user.id))
        self.wait_for_retries(lambda: not db.session.scalar(has_rows))
        db.session.close()

    def wait_for_alert(self):
        """Return the id of each push that the relay got for the fired alert."""
        wait_for(lambda: [item for item in self.get("/alerts").json["items"] if item["firedAt"]])
        self.wait_for_deliveries()
        return self.list_push_ids("/chart")

    def get_ledger(self):
        """Return the platform's balance, the balance shown, and each transaction's status."""
        statuses = [item["status"] for item in self.get("/transactions").json["items"]]
        available_balance = Decimal(self.get_account()["availableBalance"])
        return self.get_platform_balance(), available_balance, statuses
