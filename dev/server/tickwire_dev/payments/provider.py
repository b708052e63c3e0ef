"""The rules of the stand-in payment provider."""

import logging
import uuid
from decimal import Decimal
from typing import Any

import requests
from standardwebhooks import Webhook
from werkzeug.exceptions import NotFound

from tickwire.core.database import get_utc_now
from tickwire.gateways.json_client import Payload
from tickwire.gateways.payment_provider import (
    Card,
    Payment,
    PaymentRequest,
    PaymentStatus,
    Refund,
    RefundRequest,
    RefundStatus,
)
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.payments.settings import CALLBACK_SECRET
from tickwire_dev.record_store import Records, open_records

logger = logging.getLogger(__name__)

TEST_CARD = Card(brand="Visa", last_digits="4242")


class Checkout(Payload):
    request: PaymentRequest
    payment: Payment
    refunded_amount: Decimal = Decimal("0.00")
    refund_status: RefundStatus = RefundStatus.PAID
    """The outcome of this payment's refunds."""


def sign_callback(body: str) -> dict[str, str]:
    message_id, now = f"msg_{uuid.uuid4().hex}", get_utc_now()
    return {
        "content-type": "application/json",
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(CALLBACK_SECRET).sign(message_id, now, body),
    }


def load_checkout(records: Records, payment_id: uuid.UUID) -> Checkout:
    checkout = records.find_record(Checkout, payment_id)
    if checkout is None:
        raise NotFound
    if checkout.payment.status == PaymentStatus.OPEN and (
        checkout.request.expires_at <= get_utc_now()
    ):
        checkout.payment.status = PaymentStatus.EXPIRED
    return checkout


class Provider:
    def __init__(self, environment: DevEnvironment) -> None:
        self._path = environment.state_directory / "payments.sqlite"
        self._checkout_url = f"{environment.public_stand_in_url}/payments/checkout"

    def create_payment(self, payment_id: uuid.UUID, request: PaymentRequest) -> Payment:
        with open_records(self._path) as records:
            if records.find_record(Checkout, payment_id) is None:
                payment = Payment(
                    id=payment_id,
                    reference=f"PAY-{payment_id.hex[:10].upper()}",
                    status=PaymentStatus.OPEN,
                    amount=request.amount,
                    currency=request.currency,
                    checkout_url=f"{self._checkout_url}/{payment_id}",
                )
                records.save_record(payment_id, Checkout(request=request, payment=payment))
            return load_checkout(records, payment_id).payment

    def read_checkout(self, payment_id: uuid.UUID) -> Checkout:
        with open_records(self._path) as records:
            return load_checkout(records, payment_id)

    def finish_checkout(self, payment_id: uuid.UUID, status: PaymentStatus) -> Checkout:
        """Apply the cardholder's choice, unless the checkout has already ended."""
        with open_records(self._path) as records:
            checkout = load_checkout(records, payment_id)
            if checkout.payment.status == PaymentStatus.OPEN:
                checkout.payment.status = status
                checkout.payment.card = TEST_CARD if status == PaymentStatus.PAID else None
                records.save_record(payment_id, checkout)
            return checkout

    def override_payment(
        self, payment_id: uuid.UUID, refund_status: RefundStatus | None = None, **changes: Any
    ) -> Checkout:
        """Set fields of the payment regardless of its state, as in a late or wrong charge."""
        with open_records(self._path) as records:
            checkout = load_checkout(records, payment_id)
            checkout.payment = checkout.payment.model_copy(update={"card": TEST_CARD, **changes})
            checkout.refund_status = refund_status or checkout.refund_status
            records.save_record(payment_id, checkout)
            return checkout

    def create_refund(self, refund_id: uuid.UUID, request: RefundRequest) -> Refund:
        with open_records(self._path) as records:
            refund = records.find_record(Refund, refund_id)
            if refund and refund.status != RefundStatus.PENDING:
                return refund
            checkout = load_checkout(records, request.payment_id)
            is_covered = checkout.payment.status == PaymentStatus.PAID and (
                checkout.refunded_amount + request.amount <= checkout.payment.amount
            )
            refund = Refund(
                reference=f"REF-{refund_id.hex[:10].upper()}",
                status=checkout.refund_status if is_covered else RefundStatus.FAILED,
            )
            if refund.status == RefundStatus.PAID:
                checkout.refunded_amount += request.amount
            records.save_record(request.payment_id, checkout)
            records.save_record(refund_id, refund)
            return refund


def send_callback(checkout: Checkout) -> None:
    """Post the callback once, without retries, so that a failure exercises the server's poll."""
    body = checkout.payment.model_dump_json()
    try:
        requests.post(
            checkout.request.callback_url, data=body, headers=sign_callback(body), timeout=5
        ).raise_for_status()
    except requests.RequestException as error:
        logger.warning("The callback of payment %s failed: %s", checkout.payment.id, error)
