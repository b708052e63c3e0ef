from marshmallow import fields

from tickwire.accounts.models import AccountStatus, AccountType, Currency, Platform
from tickwire.core.api.schemas import ApiSchema, MoneyField, TimeField


class AccountTermsSchema(ApiSchema):
    type = fields.Enum(AccountType, by_value=True, required=True)
    platform = fields.Enum(Platform, by_value=True, required=True)
    currency = fields.Enum(Currency, by_value=True, required=True)
    leverage = fields.Integer(required=True, strict=True)


class AccountRequestSchema(AccountTermsSchema):
    starting_balance = MoneyField(
        load_default=None, metadata={"description": "Required for a demo account; else omitted."}
    )


class AccountSchema(AccountTermsSchema):
    id = fields.UUID(required=True)
    status = fields.Enum(AccountStatus, by_value=True, required=True)
    login = fields.String(required=True, allow_none=True)
    server = fields.String(required=True, allow_none=True)
    balance = MoneyField(required=True)
    free_margin = MoneyField(required=True)
    equity = MoneyField(
        required=True,
        allow_none=True,
        metadata={"description": "Null until the bridge reports it."},
    )
    margin = MoneyField(required=True, allow_none=True)
    position_count = fields.Integer(required=True)
    read_at = TimeField(required=True, allow_none=True)
    reserved_amount = MoneyField(required=True)
    available_balance = MoneyField(required=True)
    closing_withdrawal_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "The withdrawal after whose payout the account is closed."},
    )
    created_at = TimeField(required=True)


class TradingPasswordSchema(ApiSchema):
    password = fields.String(required=True)


class AmountLimitsSchema(ApiSchema):
    minimum = MoneyField(required=True)
    maximum = MoneyField(required=True, allow_none=True)


class AccountOptionsSchema(ApiSchema):
    platforms = fields.List(fields.Enum(Platform, by_value=True), required=True)
    currencies = fields.List(fields.Enum(Currency, by_value=True), required=True)
    leverages = fields.List(fields.Integer(), required=True)
    demo_balance_limits = fields.Nested(AmountLimitsSchema, required=True)
    deposit_limits = fields.Nested(AmountLimitsSchema, required=True)
    withdrawal_limits = fields.Nested(AmountLimitsSchema, required=True)
    risk_warnings = fields.Dict(
        keys=fields.String(),
        values=fields.String(),
        required=True,
        metadata={"description": "The broker's text by language code, for every language."},
    )
