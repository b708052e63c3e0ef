"""Serves docs/contracts/payment-provider.yaml under /v1, a checkout page, and controls in /dev."""

from typing import Any
from uuid import UUID

from flask import Blueprint, abort, redirect, render_template, request
from werkzeug import Response

from tickwire.gateways.json_client import Amount, Payload
from tickwire.gateways.payment_provider import (
    PaymentRequest,
    PaymentStatus,
    RefundRequest,
    RefundStatus,
)
from tickwire_dev.contract_blueprint import create_contract_blueprint, read_body, render_payload
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.payments.provider import TEST_CARD, Provider, send_callback

CARDHOLDER_CHOICES = (PaymentStatus.PAID, PaymentStatus.DECLINED, PaymentStatus.CANCELLED)


class PaymentChanges(Payload):
    status: PaymentStatus | None = None
    amount: Amount | None = None
    currency: str | None = None
    refund_status: RefundStatus | None = None
    is_callback_lost: bool = False


def add_contract_routes(contract: Blueprint, provider: Provider) -> None:
    @contract.put("/payments/<uuid:payment_id>")
    def create_payment(payment_id: UUID) -> dict[str, Any]:
        return render_payload(provider.create_payment(payment_id, read_body(PaymentRequest)))

    @contract.get("/payments/<uuid:payment_id>")
    def read_payment(payment_id: UUID) -> dict[str, Any]:
        return render_payload(provider.read_checkout(payment_id).payment)

    @contract.put("/refunds/<uuid:refund_id>")
    def create_refund(refund_id: UUID) -> dict[str, Any]:
        return render_payload(provider.create_refund(refund_id, read_body(RefundRequest)))


def add_checkout_routes(blueprint: Blueprint, provider: Provider) -> None:
    @blueprint.get("/checkout/<uuid:payment_id>")
    def show_checkout(payment_id: UUID) -> str:
        checkout = provider.read_checkout(payment_id)
        return render_template("checkout.html", checkout=checkout, card=TEST_CARD)

    @blueprint.post("/checkout/<uuid:payment_id>")
    def finish_checkout(payment_id: UUID) -> Response:
        if request.form["status"] not in CARDHOLDER_CHOICES:
            abort(400, "status must be paid, declined or cancelled.")
        checkout = provider.finish_checkout(payment_id, PaymentStatus(request.form["status"]))
        send_callback(checkout)
        return redirect(checkout.request.return_url, 303)

    @blueprint.patch("/dev/payments/<uuid:payment_id>")
    def override_payment(payment_id: UUID) -> dict[str, Any]:
        changes = read_body(PaymentChanges).model_dump(by_alias=False, exclude_none=True)
        is_callback_lost = changes.pop("is_callback_lost")
        checkout = provider.override_payment(payment_id, **changes)
        if not is_callback_lost:
            send_callback(checkout)
        return render_payload(checkout.payment)


def create_blueprint(environment: DevEnvironment) -> Blueprint:
    blueprint = Blueprint("payments", __name__, url_prefix="/payments", template_folder="templates")
    provider = Provider(environment)
    add_contract_routes(create_contract_blueprint(blueprint), provider)
    add_checkout_routes(blueprint, provider)
    return blueprint
