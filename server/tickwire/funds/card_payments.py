"""A card deposit's checkout, and the provider's reports about it, by callback or by poll."""

import uuid
from collections.abc import Mapping
from http import HTTPStatus

from pydantic import ValidationError

from tickwire.accounts.records import lock_record
from tickwire.core.context import get_settings
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.core.errors import GatewayRefusedError, NotFoundError, RefusalError
from tickwire.core.settings import CoreSettings
from tickwire.funds.incidents import open_incident
from tickwire.funds.messages import notify_chargeback
from tickwire.funds.models import IncidentKind, Method, Reason, Stage, Transaction, TransactionKind
from tickwire.funds.transitions import apply_transition
from tickwire.gateways.container import get_gateways
from tickwire.gateways.payment_provider import Payment, PaymentRequest, PaymentStatus

CALLBACK_PATH = "/payments/callback"
RETURN_PATH = "/payments/return"

TERMINAL_STAGES_BY_STATUS = {
    PaymentStatus.DECLINED: (Stage.FAILED, Reason.CARD_DECLINED),
    PaymentStatus.EXPIRED: (Stage.FAILED, Reason.EXPIRED),
    PaymentStatus.CHARGED_BACK: (Stage.FAILED, Reason.CHARGEBACK),
    PaymentStatus.CANCELLED: (Stage.CANCELLED, None),
}


def build_public_url(path: str) -> str:
    return f"{str(get_settings(CoreSettings).public_url).rstrip('/')}/api{path}"


def record_charge(deposit: Transaction, payment: Payment) -> None:
    deposit.received_at = get_utc_now()
    if payment.card:
        deposit.card_brand = payment.card.brand
        deposit.last_digits = payment.card.last_digits
    if deposit.stage != Stage.AWAITING_PAYMENT:
        open_incident(deposit, IncidentKind.LATE_PAYMENT, payment.amount, payment.currency)
    elif (payment.amount, payment.currency) != (deposit.amount, deposit.currency):
        open_incident(deposit, IncidentKind.MISMATCH, payment.amount, payment.currency)
        apply_transition(deposit, Stage.ON_HOLD, reason=Reason.PAYMENT_MISMATCH)
    else:
        apply_transition(deposit, Stage.CREDITING)


def record_chargeback(deposit: Transaction, payment: Payment) -> None:
    # A paid report that is delivered after this one must not credit the deposit.
    deposit.received_at = deposit.received_at or get_utc_now()
    if open_incident(deposit, IncidentKind.CHARGEBACK, payment.amount, payment.currency):
        notify_chargeback(deposit)


@atomic()
def apply_payment(deposit: Transaction, payment: Payment) -> None:
    """Apply a verified report. Reports may repeat, and may come in any order."""
    lock_record(deposit)
    deposit.provider_ref = payment.reference
    if deposit.stage == Stage.CREATING_CHECKOUT:
        deposit.checkout_url = str(payment.checkout_url)
        apply_transition(deposit, Stage.AWAITING_PAYMENT)
    if payment.status == PaymentStatus.PAID and deposit.received_at is None:
        record_charge(deposit, payment)
    if payment.status == PaymentStatus.CHARGED_BACK:
        record_chargeback(deposit, payment)
    if deposit.stage == Stage.AWAITING_PAYMENT:
        status = PaymentStatus.EXPIRED if is_abandoned(deposit, payment) else payment.status
        if status in TERMINAL_STAGES_BY_STATUS:
            stage, reason = TERMINAL_STAGES_BY_STATUS[status]
            apply_transition(deposit, stage, reason=reason)


def is_abandoned(deposit: Transaction, payment: Payment) -> bool:
    return payment.status == PaymentStatus.OPEN and deposit.is_overdue


def create_checkout(deposit: Transaction) -> None:
    request = PaymentRequest(
        amount=deposit.amount,
        currency=deposit.currency,
        language=deposit.user.language,
        expires_at=deposit.expires_at,
        return_url=build_public_url(RETURN_PATH),
        callback_url=build_public_url(CALLBACK_PATH),
    )
    try:
        payment = get_gateways().payment_provider.create_payment(deposit.id, request)
    except GatewayRefusedError:
        with atomic():
            if lock_record(deposit).stage == Stage.CREATING_CHECKOUT:
                apply_transition(deposit, Stage.FAILED, reason=Reason.PROVIDER_REFUSED)
    else:
        apply_payment(deposit, payment)


def poll_payment(deposit: Transaction) -> None:
    apply_payment(deposit, get_gateways().payment_provider.read_payment(deposit.id))


def find_card_deposit(payment_id: uuid.UUID) -> Transaction | None:
    deposit = db.session.get(Transaction, payment_id)
    if deposit and (deposit.kind, deposit.method) == (TransactionKind.DEPOSIT, Method.CARD):
        return deposit
    return None


def parse_callback(body: bytes) -> Payment:
    try:
        return Payment.model_validate_json(body)
    except ValidationError as error:
        raise RefusalError("invalid_input", "The body is not a Payment.") from error


def handle_callback(body: bytes, headers: Mapping[str, str]) -> None:
    """Apply a signed report. A bad signature opens an incident on the deposit that it names."""
    payment = parse_callback(body)
    deposit = find_card_deposit(payment.id)
    if not get_gateways().payment_provider.verify_callback(body, headers):
        if deposit:
            with atomic():
                open_incident(deposit, IncidentKind.BAD_SIGNATURE)
        raise RefusalError(
            "invalid_signature",
            "webhook-signature is missing, wrong or older than five minutes.",
            status=HTTPStatus.UNAUTHORIZED,
        )
    if deposit is None:
        raise NotFoundError("Payment", payment.id)
    apply_payment(deposit, payment)
