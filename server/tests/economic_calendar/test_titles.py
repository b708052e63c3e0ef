import pytest

from tickwire.economic_calendar.titles import derive_category, is_higher_better


@pytest.mark.parametrize(
    ("title", "expected_category", "expected_direction"),
    [
        ("GDP Growth Rate QoQ Adv", "growth", True),
        ("Gross Domestic Product Price Index", "inflation", None),
        ("Core Personal Consumption Expenditures (QoQ)", "inflation", None),
        ("Consumer Price Index ex Food & Energy (YoY)", "inflation", None),
        ("ISM Manufacturing Prices Paid", "inflation", None),
        ("Non Farm Payrolls", "employment", True),
        ("Net Change in Employment", "employment", True),
        ("Claimant Count Change", "employment", False),
        ("Continuing Claims", "employment", False),
        ("Participation Rate", "employment", True),
        ("Average Hourly Earnings (MoM)", "employment", None),
        ("Tankan Large Manufacturers Index", "business", True),
        ("IFO - Current Assessment", "business", True),
        ("Philadelphia Fed Manufacturing Survey", "business", True),
        ("Nondefense Capital Goods Orders ex Aircraft", "business", True),
        ("Retail Sales Control Group", "consumer", True),
        ("Michigan Consumer Expectations Index", "consumer", True),
        ("Export Growth (YoY)", "trade", True),
        ("Government Debt to GDP", "government", False),
        ("Deposit Facility Rate", "central_bank", None),
        ("Jackson Hole Symposium", "central_bank", None),
        ("House votes on Spending Bill", "government", None),
        ("Crude Oil Inventories", "energy", None),
    ],
)
def test_title_gives_category_and_direction(title, expected_category, expected_direction):
    assert (derive_category("", title), is_higher_better(title)) == (
        expected_category,
        expected_direction,
    )
