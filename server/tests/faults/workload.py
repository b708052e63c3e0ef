"""For each gateway, an operation that needs that gateway and no other."""

import uuid
from contextlib import suppress

from tests.stack.deployment import wait_for
from tests.stack.trader import Trader, start_in_background
from tickwire.core.database import db
from tickwire.notifications.models import Channel
from tickwire.notifications.outbox import Message, queue_messages

GATEWAYS = ("quotes", "news", "calendar", "push", "mail", "payments", "platform")
ONE_EFFECT_EACH = dict.fromkeys(GATEWAYS, 1)


class Workload:
    def __init__(self, deployment):
        self._deployment = deployment
        self._stand_ins = deployment.stand_ins
        self._marker = f"marker{uuid.uuid4().hex}"
        self._traders = {name: Trader(deployment) for name in ("push", "payments", "platform")}
        self._traders["mail"] = self._traders["push"]

    def start_operations(self):
        self._stand_ins.raise_bid()
        self._stand_ins.post("/news/news/items", json={"headline": self._marker})
        release = {"secondsAhead": 3600, "title": self._marker}
        self._stand_ins.post("/calendar/releases", json=release)
        message = Message(self._traders["push"].user.id, self._marker, "Body", f"/{self._marker}")
        queue_messages([message], list(Channel))
        db.session.commit()
        start_in_background(self._traders["payments"].request_deposit)
        trader = self._traders["platform"]
        trader.confirm_bank_deposit(trader.start_deposit(50, method="bank"))

    def finish_operations(self, gateways=GATEWAYS):
        """Wait for the operations of `gateways`, and return how often each took effect."""
        pending = list(gateways)

        def poll_operations():
            pending[:] = [gateway for gateway in pending if not self._count_effects(gateway)]
            for gateway in self._traders.keys() & pending:
                self._traders[gateway].skip_retry_delays()
            return not pending

        # After a timeout, the counts show which operation did not finish.
        with suppress(AssertionError):
            wait_for(poll_operations)
        return {gateway: self._count_effects(gateway) for gateway in gateways}

    def _count_effects(self, gateway):
        """Count the effects. A push or mail that is repeated under the same id counts once."""
        trader = self._traders.get(gateway)
        match gateway:
            case "quotes":
                return int(self._deployment.get_bid() == self._stand_ins.bid)
            case "news":
                return len(self._deployment.list_items("/news", q=self._marker))
            case "calendar":
                return len(self._deployment.list_items("/events", q=self._marker))
            case "push":
                return len(set(trader.list_push_ids(f"/{self._marker}")))
            case "mail":
                return len(set(trader.list_mail_ids(self._marker)))
            case "payments":
                transactions = trader.get("/transactions").json["items"]
                return sum(item["stage"] == "awaiting_payment" for item in transactions)
            case "platform":
                balance, _, statuses = trader.get_ledger()
                return (balance - 100) / 50 if statuses == ["completed"] else 0
