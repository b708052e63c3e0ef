"""A client's bank account: an IBAN, or an account number and a BIC."""

import re
import unicodedata
from dataclasses import dataclass

from schwifty import BIC, IBAN
from schwifty.exceptions import InvalidCountryCode

SEPARATORS = re.compile(r"[\s./]")
# Unicode's format characters, such as direction marks, and its dashes.
IGNORED_CATEGORIES = {"Cf", "Pd"}
# West African domestic numbers also start with a country code, but are 4 characters shorter.
MAX_IBAN_LENGTH_ERROR = 3


@dataclass(frozen=True)
class BankAccount:
    iban: str | None = None
    account_number: str | None = None
    bic: str | None = None


def remove_formatting(text: str) -> str:
    """Drop separators and invisible characters, and convert digits of any script to ASCII."""
    characters = (
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    return SEPARATORS.sub("", "".join(characters)).upper()


def remove_iban_label(code: str) -> str:
    return code.removeprefix("IBAN").removeprefix(":")


def resembles_iban(code: str) -> bool:
    if not re.match(r"[A-Z]{2}\d{2}", code):
        return False
    try:
        expected_length = IBAN(code, allow_invalid=True).spec.iban_length
    except InvalidCountryCode:
        return False
    return abs(len(code) - expected_length) <= MAX_IBAN_LENGTH_ERROR


def normalize_iban(text: str) -> str:
    """Return the IBAN, or raise ValueError if its country, length or check digits are invalid."""
    return str(IBAN(remove_iban_label(remove_formatting(text))))


def normalize_bic(text: str) -> str:
    return str(BIC(remove_formatting(text)))


def normalize_account_number(text: str) -> str:
    """Return the account number. One that resembles an IBAN must be a valid IBAN."""
    account_number = remove_iban_label(remove_formatting(text))
    if resembles_iban(account_number):
        return normalize_iban(account_number)
    if not re.fullmatch(r"[A-Z0-9]{4,34}", account_number):
        raise ValueError("Must be 4 to 34 Latin letters or digits.")
    return account_number
