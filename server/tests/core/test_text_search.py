import pytest

from tickwire.core.text_search import tokenize_document, tokenize_query


def is_match(document, query):
    tokens = tokenize_document(document)
    return all(any(token.startswith(word) for token in tokens) for word in tokenize_query(query))


@pytest.mark.parametrize("document", ["Non-Farm Payrolls", "Non Farm", "Nonfarm jobs", "NFP day"])
@pytest.mark.parametrize("query", ["nonfarm", "NFP", "non-farm", "non farm"])
def test_each_spelling_of_nonfarm_matches_the_others(document, query):
    assert is_match(document, query)


def test_hyphenated_word_matches_without_its_hyphen():
    assert is_match("Gold sell-off deepens", "selloff")


@pytest.mark.parametrize("document", ["CPI m/m", "CPI (MoM)", "Inflation Rate MoM"])
def test_period_matches_its_spellings(document):
    assert is_match(document, "m/m")


def test_period_does_not_match_a_word_with_its_initial():
    assert not is_match("Manufacturing PMI", "m/m")
