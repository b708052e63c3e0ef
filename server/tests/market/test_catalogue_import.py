import pytest

from tickwire.core.errors import ImportFileError
from tickwire.market.catalogue_import import parse_catalogue
from tickwire.market.instruments import get_instrument, list_symbols

HEADER = "symbol,group,pipSize,contractSize,digits,providerSymbol\n"
EUR_USD_ROW = "EUR/USD,major,0.0001,100000,5,EURUSD_1\n"


@pytest.fixture
def import_catalogue(run_command, tmp_path):
    def run_import(text):
        path = tmp_path / "catalogue.csv"
        path.write_text(text, encoding="utf-8")
        return run_command("instruments", "import", path)

    return run_import


def test_import_replaces_the_catalogue_in_file_order(import_catalogue):
    result = import_catalogue(f"{HEADER}USD/KRW,exotic,0.01,100000,3,\n{EUR_USD_ROW}")

    assert list_symbols() == ["USD/KRW", "EUR/USD"]
    assert result.stdout == "2 instruments: 1 added, 59 removed.\n"


def test_provider_symbol_defaults_to_the_symbol(import_catalogue):
    import_catalogue(f"{HEADER}usdkrw,exotic,0.01,100000,3,\n{EUR_USD_ROW}")

    assert get_instrument("EUR/USD").provider_symbol == "EURUSD_1"
    assert get_instrument("USD/KRW").provider_symbol == "USD/KRW"


def test_repeated_import_adds_and_removes_nothing(import_catalogue):
    import_catalogue(HEADER + EUR_USD_ROW)

    assert "0 added, 0 removed" in import_catalogue(HEADER + EUR_USD_ROW).stdout


@pytest.mark.parametrize(
    "text",
    [
        "Symbol;Group;Pip size;Contract size;Digits\neurusd;Majors;0,0001;100.000;5\n",
        'Catalogue\n\ndigits,SYMBOL,group,pip_size,contract_size\n5.0,EUR-USD,MAJOR,1E-04,"100,000"',
    ],
)
def test_spreadsheet_spellings_give_the_same_instrument(import_catalogue, guest, text):
    default_instrument = guest.get("/instruments").json["items"][0]

    import_catalogue(text)

    assert guest.get("/instruments").json["items"] == [default_instrument]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        ("US500,major,0.01,1,2,", "two three-letter codes"),
        ("USD/JPY,index,0.01,100000,3,", "group 'index' is not one of"),
        ("USD/JPY,major,0,100000,3,", "pip size '0'"),
        ("USD/JPY,major,NaN,100000,3,", "pip size 'NaN'"),
        ("USD/JPY,major,0.0001,100000,3,", "from 0.001 to"),
        ("USD/JPY,major,0.01,,3,", "contract size ''"),
        ("USD/JPY,major,0.01,100000,2.5,", "not a whole number"),
        ("USD/JPY,major,0.01,100000,3,A\x01B", "provider symbol"),
        ("USD/JPY,major,0.01,100000,3,EURUSD_1", "'EURUSD_1' is in an earlier row"),
        ("EURUSD,major,0.0001,100000,5,", "'EUR/USD' is in an earlier row"),
    ],
)
def test_invalid_row_is_named_with_its_cause(row, expected_cause):
    with pytest.raises(ImportFileError, match=f"line 3: .*{expected_cause}"):
        parse_catalogue([HEADER, EUR_USD_ROW, row])


def test_failed_import_names_the_file_and_changes_nothing(import_catalogue):
    result = import_catalogue(f"{HEADER}{EUR_USD_ROW}US500,major,0.01,1,2,")

    assert result.exit_code == 1
    assert "catalogue.csv: line 3: " in result.stderr
    assert len(list_symbols()) == 60


def test_file_without_rows_does_not_empty_the_catalogue(import_catalogue):
    assert "has no instruments" in import_catalogue(HEADER).stderr
    assert len(list_symbols()) == 60
