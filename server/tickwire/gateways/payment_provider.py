"""The card payment provider. docs/contracts/payment-provider.yaml is the contract."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, Field, HttpUrl, SecretStr, field_validator
from standardwebhooks import Webhook, WebhookVerificationError

from tickwire.gateways.json_client import Amount, JsonClient, Label, Payload


class PaymentProviderSettings(BaseModel):
    payment_provider_url: HttpUrl = Field(description="Base URL of the card payment provider.")
    payment_provider_token: SecretStr = Field(description="Bearer token sent to the provider.")
    payment_callback_secret: SecretStr = Field(
        min_length=32,
        description="Standard Webhooks secret (whsec_…) that signs the provider's callbacks.",
    )

    @field_validator("payment_callback_secret")
    @classmethod
    def require_base64(cls, secret: SecretStr) -> SecretStr:
        Webhook(secret.get_secret_value())
        return secret


class PaymentStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    CHARGED_BACK = "charged_back"


class RefundStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class PaymentRequest(Payload):
    amount: Amount
    currency: str
    language: str
    expires_at: datetime
    return_url: str
    callback_url: str


class Card(Payload):
    brand: Label
    last_digits: str = Field(pattern=r"^[0-9]{4}$")


class Payment(Payload):
    """Once paid, `amount` and `currency` are what the card was charged."""

    id: UUID
    reference: Label
    status: PaymentStatus
    amount: Amount = Field(gt=0)
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    checkout_url: HttpUrl
    card: Card | None = None


class RefundRequest(Payload):
    payment_id: UUID
    amount: Amount


class Refund(Payload):
    reference: Label
    status: RefundStatus


class PaymentProvider(Protocol):
    """The caller chooses each id. Repeating a call with the same id returns the current state."""

    def create_payment(self, payment_id: UUID, request: PaymentRequest) -> Payment: ...

    def read_payment(self, payment_id: UUID) -> Payment: ...

    def create_refund(self, refund_id: UUID, request: RefundRequest) -> Refund: ...

    def verify_callback(self, body: bytes, headers: Mapping[str, str]) -> bool: ...


class HttpPaymentProvider:
    def __init__(self, settings: PaymentProviderSettings) -> None:
        self._client = JsonClient(settings.payment_provider_url, settings.payment_provider_token)
        self._webhook = Webhook(settings.payment_callback_secret.get_secret_value())

    def create_payment(self, payment_id: UUID, request: PaymentRequest) -> Payment:
        return self._client.send_request("PUT", f"/payments/{payment_id}", Payment, request)

    def read_payment(self, payment_id: UUID) -> Payment:
        return self._client.send_request("GET", f"/payments/{payment_id}", Payment)

    def create_refund(self, refund_id: UUID, request: RefundRequest) -> Refund:
        return self._client.send_request("PUT", f"/refunds/{refund_id}", Refund, request)

    def verify_callback(self, body: bytes, headers: Mapping[str, str]) -> bool:
        try:
            self._webhook.verify(body, dict(headers), json_parse=False)
        except WebhookVerificationError:
            return False
        return True
