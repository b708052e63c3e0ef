from collections.abc import Callable
from typing import Any

from marshmallow import ValidationError, fields, post_load, validates_schema

from tickwire.accounts.models import Currency, Platform
from tickwire.core.api.pagination import PageQuerySchema
from tickwire.core.api.schemas import ApiSchema, MoneyField, TimeField
from tickwire.core.context import get_settings
from tickwire.funds import bank_accounts
from tickwire.funds.card_payments import RETURN_PATH, build_public_url
from tickwire.funds.display_status import DisplayStatus, get_display_status
from tickwire.funds.holds import PayoutHold, find_payout_hold
from tickwire.funds.models import (
    Method,
    PayoutStatus,
    Reason,
    Stage,
    Transaction,
    TransactionKind,
    TransactionStatus,
)
from tickwire.funds.settings import FundsSettings


class BankCodeField(fields.String):
    """Accepts a code as people type it, and loads its canonical form."""

    MAX_LENGTH = 100

    def __init__(self, normalize: Callable[[str], str]) -> None:
        super().__init__(load_default=None)
        self._normalize = normalize

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if len(text) > self.MAX_LENGTH:
            raise ValidationError(f"Longer than maximum length {self.MAX_LENGTH}.")
        try:
            return self._normalize(text)
        except ValueError as error:
            raise ValidationError(str(error)) from error


class BankAccountSchema(ApiSchema):
    iban = BankCodeField(bank_accounts.normalize_iban)
    account_number = BankCodeField(bank_accounts.normalize_account_number)
    bic = BankCodeField(bank_accounts.normalize_bic)

    @validates_schema
    def require_one_identifier(self, data: dict[str, Any], **kwargs: Any) -> None:
        if bool(data["iban"]) == bool(data["account_number"]):
            raise ValidationError("Give either iban or accountNumber.", "iban")
        if data["account_number"] and not data["bic"]:
            raise ValidationError("Required with accountNumber.", "bic")

    @post_load
    def build_bank_account(self, data: dict[str, Any], **kwargs: Any) -> bank_accounts.BankAccount:
        return bank_accounts.BankAccount(**data)


class WithdrawalQuerySchema(ApiSchema):
    account_id = fields.UUID(required=True)
    amount = MoneyField(required=True)


class TransactionRequestSchema(WithdrawalQuerySchema):
    kind = fields.Enum(TransactionKind, by_value=True, required=True)
    method = fields.Enum(
        Method,
        by_value=True,
        metadata={"description": "Required for a deposit. A withdrawal's follows from its split."},
    )
    bank_account = fields.Nested(
        BankAccountSchema,
        metadata={"description": "Required for a withdrawal whose preview needs a bank account."},
    )

    @validates_schema
    def require_deposit_method(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["kind"] == TransactionKind.DEPOSIT and "method" not in data:
            raise ValidationError("Required for a deposit.", "method")


class TransactionQuerySchema(PageQuerySchema):
    account_id = fields.UUID(load_default=None)


class PlannedPayoutSchema(ApiSchema):
    method = fields.Enum(Method, by_value=True, required=True)
    amount = MoneyField(required=True)
    card_brand = fields.String(required=True, allow_none=True)
    last_digits = fields.String(required=True, allow_none=True)
    account_holder = fields.String(required=True, allow_none=True)


class PayoutSchema(PlannedPayoutSchema):
    status = fields.Enum(PayoutStatus, by_value=True, required=True)
    reference = fields.String(required=True, allow_none=True)


class WithdrawalPreviewSchema(ApiSchema):
    payouts = fields.List(fields.Nested(PlannedPayoutSchema), required=True)
    needs_bank_account = fields.Boolean(required=True)
    previous_bank_account = fields.Nested(BankAccountSchema, required=True, allow_none=True)


class BankDetailsSchema(ApiSchema):
    beneficiary = fields.String(required=True)
    bank_name = fields.String(required=True)
    account_number = fields.String(required=True)
    bic = fields.String(required=True)
    reference = fields.String(required=True)


class TransitionSchema(ApiSchema):
    status = fields.Enum(TransactionStatus, by_value=True, required=True)
    stage = fields.Enum(Stage, by_value=True, required=True)
    reason = fields.Enum(Reason, by_value=True, required=True, allow_none=True)
    note = fields.String(
        required=True, allow_none=True, metadata={"description": "The reviewer's own words."}
    )
    amount = MoneyField(required=True)
    created_at = TimeField(required=True)


class TransactionAccountSchema(ApiSchema):
    platform = fields.Enum(Platform, by_value=True, required=True)
    login = fields.String(required=True)


class TransactionSchema(TransitionSchema):
    id = fields.UUID(required=True)
    account_id = fields.UUID(required=True)
    account = fields.Nested(TransactionAccountSchema, required=True)
    display_status = fields.Enum(DisplayStatus, by_value=True, required=True)
    kind = fields.Enum(TransactionKind, by_value=True, required=True)
    method = fields.Enum(Method, by_value=True, required=True)
    requested_amount = MoneyField(required=True)
    currency = fields.Enum(Currency, by_value=True, required=True)
    provider_ref = fields.String(required=True, allow_none=True)
    card_brand = fields.String(required=True, allow_none=True)
    last_digits = fields.String(required=True, allow_none=True)
    expires_at = TimeField(required=True, allow_none=True)
    is_cancellable = fields.Boolean(required=True)
    payouts = fields.List(fields.Nested(PayoutSchema), required=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr == "display_status":
            return get_display_status(obj)
        return super().get_attribute(obj, attr, default)


class TransactionDetailSchema(TransactionSchema):
    """Adds the history and, while the client can pay, `checkoutUrl` or `bankDetails`."""

    checkout_url = fields.String(required=True, allow_none=True)
    return_url = fields.String(required=True, allow_none=True)
    bank_details = fields.Nested(BankDetailsSchema, required=True, allow_none=True)
    payout_hold = fields.Enum(
        PayoutHold,
        by_value=True,
        required=True,
        allow_none=True,
        metadata={"description": "Why a pending payout waits."},
    )
    history = fields.List(fields.Nested(TransitionSchema), required=True)

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        if attr in ("checkout_url", "return_url", "bank_details"):
            return get_payment_instructions(obj).get(attr)
        if attr == "payout_hold":
            is_pending = any(payout.status == PayoutStatus.PENDING for payout in obj.payouts)
            return find_payout_hold(obj.user_id) if is_pending else None
        return super().get_attribute(obj, attr, default)


def get_payment_instructions(deposit: Transaction) -> dict[str, Any]:
    if deposit.stage == Stage.AWAITING_PAYMENT:
        return {"checkout_url": deposit.checkout_url, "return_url": build_public_url(RETURN_PATH)}
    if deposit.stage == Stage.AWAITING_TRANSFER:
        bank_account = get_settings(FundsSettings).broker_bank_accounts.model_dump()[
            deposit.currency
        ]
        return {"bank_details": {**bank_account, "reference": deposit.transfer_reference}}
    return {}
