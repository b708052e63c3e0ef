from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field, HttpUrl, SecretStr, field_validator
from standardwebhooks import Webhook

from tickwire.funds.bank_accounts import normalize_bic


class BrokerBankAccount(BaseModel):
    beneficiary: str = Field(min_length=1)
    bank_name: str = Field(min_length=1)
    account_number: str = Field(min_length=1)
    bic: Annotated[str, AfterValidator(normalize_bic)]


class BrokerBankAccounts(BaseModel):
    USD: BrokerBankAccount
    EUR: BrokerBankAccount
    GBP: BrokerBankAccount


class FundsSettings(BaseModel):
    payment_provider_url: HttpUrl = Field(description="Base URL of the card payment provider.")
    payment_provider_token: SecretStr = Field(description="Bearer token sent to the provider.")
    payment_callback_secret: SecretStr = Field(
        min_length=32,
        description="Standard Webhooks secret (whsec_…) that signs the provider's callbacks.",
    )
    broker_bank_accounts: BrokerBankAccounts = Field(
        description="JSON object of the accounts that receive bank deposits: USD, EUR and GBP, "
        "each with beneficiary, bank_name, account_number (or IBAN) and bic."
    )

    @field_validator("payment_callback_secret")
    @classmethod
    def require_base64(cls, secret: SecretStr) -> SecretStr:
        Webhook(secret.get_secret_value())
        return secret
