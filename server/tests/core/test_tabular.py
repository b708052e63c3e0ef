import pytest

from tickwire.core.errors import ImportFileError
from tickwire.core.tabular import MAX_LINE_LENGTH, read_lines, read_records

COLUMN_NAMES = {"symbol": ["symbol"], "pip_size": ["pipsize", "pip"]}


def read_text(text):
    return list(read_records(text.splitlines(keepends=True), COLUMN_NAMES, ["symbol"]))


@pytest.mark.parametrize(
    "text",
    [
        "symbol,pipSize\nEUR/USD,1\n",
        "SYMBOL;Pip size\r\nEUR/USD;1\r\n",
        "<SYMBOL>\t<PIP_SIZE>\nEUR/USD\t1",
        "pip|note|symbol\n1|a, b|EUR/USD\n",
        "Our instruments, 2026\n\nsymbol;pip\n;\nEUR/USD;1\n\n",
        'symbol, pip,\n "EUR/USD" , 1,,\n',
        "symbol,pip\nEUR/USD,1\nsymbol,pip\n",
    ],
)
def test_layouts_give_the_same_record(text):
    assert [record.values for record in read_text(text)] == [{"symbol": "EUR/USD", "pip_size": "1"}]


def test_line_numbers_count_titles_and_empty_rows():
    assert [record.line_number for record in read_text("Title\n\nsymbol,pip\n\nA,1\n")] == [5]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "expected a header with the columns symbol"),
        ("name,pip\nA,1\n", "expected a header with the columns symbol"),
        ("symbol,pip\nA,0,01\n", "line 2: 3 cells, but the header has 2 columns"),
        ("symbol,pip,Pip\nA,1,2\n", "line 1: column 'pip' repeats"),
    ],
)
def test_invalid_table_names_the_cause(text, expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        read_text(text)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_files_give_the_same_lines(tmp_path, encoding):
    path = tmp_path / "table.csv"
    path.write_text("zł\n€\n", encoding=encoding)

    assert list(read_lines(path)) == ["zł\n", "€\n"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"caf\xe9\n", "not UTF-8"), (b"a\n" + b"b" * MAX_LINE_LENGTH, "line 2: longer than")],
    ids=["encoding", "line length"],
)
def test_unreadable_file_names_the_cause(tmp_path, content, expected_message):
    path = tmp_path / "table.csv"
    path.write_bytes(content)

    with pytest.raises(ImportFileError, match=expected_message):
        list(read_lines(path))
