import pytest

from tests.economic_calendar.support import build_item, import_event, import_items
from tests.support import capture_room_events
from tickwire.economic_calendar.indicator_texts import TEXTS_BY_INDICATOR
from tickwire.economic_calendar.indicators import INDICATORS
from tickwire.economic_calendar.releases import group_releases

BETTER = {"actual": "2", "forecast": "1"}
WORSE = {"actual": "1", "forecast": "2"}
IN_LINE = {"actual": "1", "forecast": "1"}


def import_release(figures_by_title):
    items = [build_item(title=title, **values) for title, values in figures_by_title.items()]
    [release] = group_releases(import_items(*items).created)
    return release


def list_events(client, **query):
    return client.get("/events", query_string=query).json["items"]


@pytest.mark.parametrize(
    ("lead_title", "other_title"),
    [
        ("Non-Farm Employment Change", "Average Hourly Earnings m/m"),
        ("Nonfarm Payrolls", "ADP Non-Farm Employment Change"),
        ("Employment Change", "Unemployment Rate"),
        ("Retail Sales m/m", "Core Retail Sales m/m"),
        ("Inflation Rate YoY", "Core Inflation Rate YoY"),
        ("Official Bank Rate", "MPC Official Bank Rate Votes"),
        ("Prelim GDP q/q", "GDP Price Index q/q"),
    ],
)
def test_more_watched_indicator_leads(app, lead_title, other_title):
    assert import_release({other_title: IN_LINE, lead_title: IN_LINE}).lead.title == lead_title


def test_higher_impact_leads_over_a_more_watched_indicator(app):
    release = import_release({"CPI m/m": IN_LINE | {"impact": "Low"}, "Trade Balance": IN_LINE})

    assert release.lead.title == "Trade Balance"


@pytest.mark.parametrize(
    ("figures_by_title", "expected_verdict"),
    [
        ({"GDP": BETTER, "Retail Sales": IN_LINE}, "better"),
        ({"GDP": IN_LINE, "Retail Sales": WORSE}, "worse"),
        ({"GDP": BETTER, "Retail Sales": WORSE}, "mixed"),
        ({"GDP": IN_LINE, "Retail Sales": IN_LINE}, "in_line"),
        ({"GDP": BETTER, "Retail Sales": WORSE | {"impact": "Low"}}, "better"),
        ({"GDP": BETTER, "PPI": WORSE}, "better"),
        ({"CPI": BETTER, "Core CPI": IN_LINE}, "above"),
        ({"CPI": BETTER, "Core CPI": WORSE}, "mixed"),
        ({"GDP": {"forecast": "1"}, "Retail Sales": BETTER}, None),
    ],
)
def test_verdict(app, figures_by_title, expected_verdict):
    assert import_release(figures_by_title).verdict == expected_verdict


def test_filtered_event_has_the_verdict_of_its_whole_release(guest):
    import_release({"GDP": BETTER, "Retail Sales": WORSE})

    [event] = list_events(guest, q="retail")

    assert event["release"] | {"key": ""} == {
        "key": "",
        "index": 1,
        "size": 2,
        "impact": 3,
        "verdict": "mixed",
    }


def test_new_figure_publishes_the_new_verdict_on_every_event_of_its_release(app):
    import_release({"GDP": BETTER, "Retail Sales": {"forecast": "2"}})

    with capture_room_events() as events:
        import_items(build_item(title="GDP", **BETTER), build_item(title="Retail Sales", **WORSE))

    [(_, _, payload)] = events
    assert [item["release"]["verdict"] for item in payload["items"]] == ["mixed", "mixed"]


def test_release_impact_lists_every_figure_of_a_high_release(guest):
    import_items(
        build_item(title="GDP"),
        build_item(title="Trade Balance", impact="Low"),
        build_item(title="Permits", impact="Low", country="CAD"),
        build_item(day=7, title="Inventories", impact="Low"),
    )

    titles = {event["title"] for event in list_events(guest, releaseImpact=3)}

    assert titles == {"GDP", "Trade Balance"}


@pytest.mark.parametrize(
    ("previous", "day", "expected_figure"),
    [("0.5%", 15, "0.3%"), ("0.30%", 15, None), ("0.5%", 22, None)],
    ids=["revised", "same value", "a release in between is not stored"],
)
def test_previous_that_differs_from_the_stored_actual_is_a_revision(
    guest, previous, day, expected_figure
):
    import_items(build_item(1), build_item(8, actual="0.3%"), build_item(day, previous=previous))

    assert list_events(guest)[-1]["revisedFrom"] == expected_figure


def test_history_of_a_later_page_keeps_its_revisions(guest):
    result = import_items(build_item(1, actual="3K"), build_item(8, previous="5K"), build_item(15))
    path = f"/events/{result.created[1].id}/history?limit=1"

    cursor = guest.get(path).json["nextCursor"]
    [item] = guest.get(f"{path}&cursor={cursor}").json["items"]

    assert (item["actual"], item["revisedActual"]) == ("3K", "5K")


def test_every_indicator_has_a_description():
    assert list(TEXTS_BY_INDICATOR) == INDICATORS


def test_unknown_indicator_has_no_description(guest):
    event = import_event(title="Wholesale Stocks")

    assert guest.get(f"/events/{event.id}/description").json == {"text": None}


def test_real_jobs_reports_of_2022(guest, run_import, sample_directory):
    run_import(sample_directory / "calendar/releases_2022.csv")

    events = list_events(guest, **{"from": "2022-05-06T12:30:00Z", "to": "2022-05-06T12:31:00Z"})
    [october] = list_events(guest, q="nfp", **{"from": "2022-10-07T00:00:00Z"})
    history = guest.get(f"/events/{october['id']}/history").json["items"]

    assert {
        event["currency"]: (event["title"], event["release"]["size"], event["release"]["verdict"])
        for event in events
        if event["release"]["index"] == 0
    } == {
        "USD": ("Non-Farm Employment Change", 3, "mixed"),
        "CAD": ("Employment Change", 2, "worse"),
    }
    revisions = {item["actual"]: item["revisedActual"] for item in history}
    assert (len(history), revisions["678K"], revisions["315K"]) == (10, "750K", None)
