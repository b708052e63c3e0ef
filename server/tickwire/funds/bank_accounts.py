"""A client's bank account: an IBAN, or an account number and a BIC."""

import re
import unicodedata
from dataclasses import dataclass

from schwifty import BIC, IBAN

SEPARATORS = re.compile(r"[\s.\-/]")


@dataclass(frozen=True)
class BankAccount:
    iban: str | None = None
    account_number: str | None = None
    bic: str | None = None


def remove_formatting(text: str) -> str:
    return SEPARATORS.sub("", unicodedata.normalize("NFKC", text)).upper()


def normalize_iban(text: str) -> str:
    """Raise ValueError unless the country, length and check digits are valid."""
    return str(IBAN(remove_formatting(text).removeprefix("IBAN").removeprefix(":")))


def normalize_bic(text: str) -> str:
    return str(BIC(remove_formatting(text)))


def normalize_account_number(text: str) -> str:
    account_number = remove_formatting(text)
    if not re.fullmatch(r"[A-Z0-9]{4,34}", account_number):
        raise ValueError("Must be 4 to 34 Latin letters or digits.")
    return account_number
