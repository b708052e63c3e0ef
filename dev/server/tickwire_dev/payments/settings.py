from base64 import b64encode
from typing import Any

from tickwire_dev.contract_blueprint import TOKEN
from tickwire_dev.environment import DevEnvironment

CALLBACK_SECRET = "whsec_" + b64encode(b"dev-secret-that-protects-nothing").decode()

BROKER_BANK_ACCOUNTS = {
    currency: {
        "beneficiary": "Example Broker Ltd, client money",
        "bank_name": "Example Bank",
        "account_number": account_number,
        "bic": "EXMPGB20",
    }
    for currency, account_number in {
        "USD": "GB00 EXMP 0000 0000 0008 40",
        "EUR": "GB00 EXMP 0000 0000 0009 78",
        "GBP": "GB00 EXMP 0000 0000 0008 26",
    }.items()
}


def build_settings(environment: DevEnvironment) -> dict[str, Any]:
    return {
        "payment_provider_url": f"{environment.stand_in_url}/payments/v1",
        "payment_provider_token": TOKEN,
        "payment_callback_secret": CALLBACK_SECRET,
        "broker_bank_accounts": BROKER_BANK_ACCOUNTS,
    }
