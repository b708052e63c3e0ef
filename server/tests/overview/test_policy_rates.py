from datetime import UTC, datetime

import pytest

from tests.economic_calendar.support import import_items
from tests.statements import count_returned_rows

pytestmark = pytest.mark.usefixtures("clock")


def build_decision(date, title="Federal Funds Rate", **values):
    return {
        "date": f"{date}T19:00:00Z",
        "country": "USD",
        "title": title,
        "impact": "High",
    } | values


def get_policy_rates(guest):
    return {item["currency"]: item for item in guest.get("/policy-rates").json["items"]}


def test_the_2022_sample(app, guest, clock, sample_directory):
    path = sample_directory / "calendar" / "releases_2022.csv"
    app.test_cli_runner().invoke(args=["calendar", "import", str(path)])
    clock.move_to(datetime(2022, 11, 1, tzinfo=UTC))

    policy_rates = get_policy_rates(guest)

    assert {currency: item["rate"] for currency, item in policy_rates.items()} == {
        **{"USD": 3.25, "EUR": 2, "GBP": 2.25, "JPY": -0.1},
        **{"CHF": 0.5, "AUD": 2.6, "CAD": 3.75, "NZD": 3.5},
    }
    assert policy_rates["USD"]["lastChange"]["points"] == 0.75
    assert policy_rates["USD"]["lastChange"]["time"].startswith("2022-09-21")
    assert policy_rates["JPY"]["lastChange"] is None


def test_a_hold_keeps_the_last_change(guest):
    import_items(
        build_decision("2025-12-10", actual="3.75%", previous="4.00%"),
        build_decision("2026-01-28", actual="3.75%", previous="3.75%"),
    )

    last_change = get_policy_rates(guest)["USD"]["lastChange"]

    assert (last_change["points"], last_change["time"][:10]) == (-0.25, "2025-12-10")


@pytest.mark.parametrize(
    "actual", ["3.50%-3.75%", "3.5-3.75%", "3.50% \N{EN DASH} 3.75%", "3.5 to 3.75%"]
)
def test_a_target_range_gives_its_upper_bound(guest, actual):
    import_items(build_decision("2025-12-10", actual=actual, previous="3.75%-4.00%"))

    policy_rate = get_policy_rates(guest)["USD"]

    assert (policy_rate["rate"], policy_rate["lastChange"]["points"]) == (3.75, -0.25)


def test_the_next_meeting_is_the_earliest_coming_decision(guest):
    import_items(build_decision("2026-03-18"), build_decision("2026-04-29"))

    policy_rate = get_policy_rates(guest)["USD"]

    assert (policy_rate["rate"], policy_rate["nextMeeting"][:10]) == (None, "2026-03-18")


def test_a_calendar_without_actuals_gives_the_rate_as_the_next_previous(guest):
    import_items(
        build_decision("2026-01-28", previous="0.25%"),
        build_decision("2026-03-18", previous="0.00%"),
    )

    policy_rate = get_policy_rates(guest)["USD"]

    assert (policy_rate["rate"], policy_rate["lastChange"]["points"]) == (0, -0.25)


def test_a_rate_from_before_an_unknown_outcome_is_omitted(guest):
    import_items(build_decision("2025-12-10", actual="3.75%"), build_decision("2026-01-28"))

    assert get_policy_rates(guest) == {}


def test_a_projection_is_not_a_decision(guest):
    import_items(
        build_decision("2026-01-28", actual="3.75%"),
        build_decision("2026-01-28", "Interest Rate Projection - 1st Yr", actual="3.4%"),
    )

    assert get_policy_rates(guest)["USD"]["rate"] == 3.75


def test_events_of_other_rates_are_not_loaded(guest):
    dates = [f"2025-{month:02}-05" for month in range(1, 13)]
    import_items(*(build_decision(date, "Unemployment Rate") for date in dates))

    assert count_returned_rows(lambda: guest.get("/policy-rates")) == 1
