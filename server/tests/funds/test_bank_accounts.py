import pytest

from tests.funds.support import (
    IBAN,
)


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ({"iban": " de89 3704 0044 0532 0130 00"}, {"iban": IBAN}),
        ({"iban": "IBAN: ＤＥ89-3704-0044-0532-0130-00"}, {"iban": IBAN}),
        ({"iban": f"\u200e{IBAN}"}, {"iban": IBAN}),
        ({"iban": "DE89\u200b3704\u200b0044\u20110532013000"}, {"iban": IBAN}),
        ({"iban": f"\u202a{IBAN}\u202c"}, {"iban": IBAN}),
        ({"iban": "DE٨٩٣٧٠٤٠٠٤٤٠٥٣٢٠١٣٠٠٠"}, {"iban": IBAN}),
        ({"iban": "DE۸۹۳۷۰۴۰۰۴۴۰۵۳۲۰۱۳۰۰۰"}, {"iban": IBAN}),
        ({"accountNumber": IBAN, "bic": "COBADEFF"}, {"accountNumber": IBAN, "bic": "COBADEFF"}),
        (
            {"accountNumber": "CI008 01111 011157243241 68", "bic": "SGCICIAB"},
            {"accountNumber": "CI0080111101115724324168", "bic": "SGCICIAB"},
        ),
        (
            {"accountNumber": "123-4-56789-0", "bic": "bkkb th bk"},
            {"accountNumber": "1234567890", "bic": "BKKBTHBK"},
        ),
    ],
)
def test_bank_account_is_normalized_and_offered_again(trader, typed, expected):
    trader.post_transaction("withdrawal", 10, bankAccount=typed)

    offered = trader.preview_withdrawal(10).json["previousBankAccount"]

    assert {name: value for name, value in offered.items() if value} == expected


@pytest.mark.parametrize(
    ("bank_account", "field_name"),
    [
        ({"iban": IBAN[:-1] + "1"}, "iban"),
        ({"iban": ""}, "iban"),
        ({}, "iban"),
        ({"accountNumber": "1234567890"}, "bic"),
        ({"accountNumber": "1234567890", "bic": "12"}, "bic"),
        ({"accountNumber": "DE89370400440532013001", "bic": "COBADEFF"}, "accountNumber"),
        ({"accountNumber": "IBAN de89 3704 0044 0532 0130 0", "bic": "COBADEFF"}, "accountNumber"),
        ({"accountNumber": "=1+1", "bic": "BKKBTHBK"}, "accountNumber"),
    ],
)
def test_invalid_bank_account_is_refused_at_its_field(trader, bank_account, field_name):
    response = trader.post_transaction("withdrawal", 10, bankAccount=bank_account)

    assert list(response.json["details"]["fields"]["bankAccount"]) == [field_name]
