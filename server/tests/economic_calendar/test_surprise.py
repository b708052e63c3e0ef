from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tickwire.economic_calendar.surprise import Surprise, compute_surprise, parse_value


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("256K", "256000"),
        ("-0.4%", "-0.4"),
        ("1.2B", "1200000000"),
        ("<0.25%", "0.25"),
        ("-1.5T", "-1500000000000"),
        ("¥-12B", "-12000000000"),
        ("-A$3.1m", "-3100000"),
        ("CHF 2.5B", "2500000000"),
        ("\N{MINUS SIGN}0,4 %", "-0.4"),
        ("1,234.5K", "1234500"),
        ("+.5", "0.5"),
    ],
)
def test_parses_value(text, expected):
    assert parse_value(text).amount == Decimal(expected)


@pytest.mark.parametrize("text", ["1-2-6", "2.10|1.9", "1,234", "4.25-4.50%", "Pass", "", None])
def test_leaves_other_values_as_text(text):
    assert parse_value(text) is None


@pytest.mark.parametrize(
    ("title", "actual", "forecast", "expected"),
    [
        ("Non-Farm Employment Change", "256K", "160K", Surprise("above", "better")),
        ("Non-Farm Employment Change", "950K", "1.1M", Surprise("below", "worse")),
        ("Unemployment Rate", "4.3%", "4.2%", Surprise("above", "worse")),
        ("Unemployment Claims", "201K", "210K", Surprise("below", "better")),
        ("Trade Balance", "-17B", "-19B", Surprise("above", "better")),
        ("Retail Sales m/m", "0.50%", "0.5%", Surprise("in_line", None)),
        ("CPI y/y", "3.1%", "2.9%", Surprise("above", None)),
        ("GDP Price Index q/q", "3.1%", "2.9%", Surprise("above", None)),
        ("Employment Cost Index q/q", "1.0%", "1.1%", Surprise("below", None)),
        ("Federal Funds Rate", "<0.25%", "<0.25%", Surprise("in_line", None)),
        ("Federal Funds Rate", "<0.25%", "0.25%", Surprise("below", None)),
        ("Federal Funds Rate", "<0.50%", "0.25%", None),
        ("Continuing Claims", "1,020K", "980K", Surprise("above", "worse")),
        ("Job Openings", "7,437M", "7,5M", None),
        ("Payrolls", "256", "160K", None),
        ("Payrolls", "256K", None, None),
        ("Bank Rate Votes", "1-0-8", "0-0-9", None),
    ],
)
def test_computes_surprise(title, actual, forecast, expected):
    assert compute_surprise(title, actual, forecast) == expected


@given(st.integers(-(10**6), 10**6), st.integers(-(10**6), 10**6))
def test_comparison_is_independent_of_the_suffix(actual, forecast):
    in_thousands = compute_surprise("GDP", f"{actual}K", f"{forecast}K")
    in_millions = compute_surprise("GDP", f"{actual}K", f"{Decimal(forecast) / 1000:f}M")

    assert in_thousands == in_millions
