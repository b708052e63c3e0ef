from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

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
    broker_bank_accounts: BrokerBankAccounts = Field(
        description="JSON object of the accounts that receive bank deposits: USD, EUR and GBP, "
        "each with beneficiary, bank_name, account_number (or IBAN) and bic."
    )
