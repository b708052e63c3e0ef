import re
from collections import Counter
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from tests.economic_calendar.support import list_stored_events
from tickwire.economic_calendar.records import parse_calendar
from tickwire.economic_calendar.surprise import parse_value


@pytest.fixture(scope="module")
def releases(sample_directory):
    return parse_calendar((sample_directory / "calendar/releases_2022.csv").read_bytes())


@pytest.mark.parametrize(
    ("file_name", "event_count"),
    [
        ("weekly_2026-10-11_first.json", 109),
        ("weekly_2026-10-11_updated.json", 111),
        ("weekly_2026-12-27.json", 39),
        ("weekly_2026-12.csv", 49),
        ("releases_2022.csv", 3655),
        ("tradingeconomics.csv", 36),
    ],
)
def test_sample_imports_twice_without_duplicates(
    run_import, sample_directory, file_name, event_count
):
    path = sample_directory / "calendar" / file_name
    run_import(path, "--time-zone", "UTC")

    result = run_import(path, "--time-zone", "UTC")

    assert result.output == f"{event_count} events: 0 new, 0 updated, 0 cancelled.\n"
    assert len(list_stored_events()) == event_count


@pytest.mark.parametrize(("day", "listed_count"), [(12, 111), (30, 112)])
def test_updated_week_moves_events(run_import, sample_directory, guest, clock, day, listed_count):
    """The update drops one speech, which is cancelled only while it lies ahead."""
    clock.move_to(datetime(2026, 10, day, tzinfo=UTC))
    run_import(sample_directory / "calendar/weekly_2026-10-11_first.json")
    [before] = guest.get("/events?country=CN&q=M2").json["items"]

    run_import(sample_directory / "calendar/weekly_2026-10-11_updated.json")

    [after] = guest.get("/events?country=CN&q=M2").json["items"]
    assert (after["id"], after["time"][:10]) == (before["id"], "2026-10-14")
    assert len(guest.get("/events?limit=1000").json["items"]) == listed_count


def test_holidays_have_their_own_dates_across_the_new_year(sample_directory):
    records = parse_calendar((sample_directory / "calendar/weekly_2026-12-27.json").read_bytes())

    days = Counter(record.time.day for record in records if record.all_day)

    assert days == {28: 4, 31: 2, 1: 11}


def test_canadian_jobs_report_is_in_summer_time(releases):
    times = [record.time for record in releases if record.series_key == "CA:employment-change"]

    assert datetime(2022, 4, 8, 12, 30, tzinfo=UTC) in times


def test_each_country_and_title_is_one_series(releases):
    titles = {(record.currency, record.title) for record in releases}
    sizes = Counter(record.series_key for record in releases)

    assert len(sizes) == len(titles)
    assert {"US:non-farm-employment-change", "US:adp-non-farm-employment-change"} <= sizes.keys()


def test_no_value_is_misread(releases):
    exponents = {"K": "e3", "M": "e6", "B": "e9", "T": "e12", "%": "", "<": ""}
    texts = {text for item in releases for text in (item.actual, item.forecast, item.previous)}

    for text in texts - {None}:
        if re.search(r"\||\d-", text):
            assert parse_value(text) is None
        else:
            assert parse_value(text).amount == Decimal(text.translate(str.maketrans(exponents)))


def test_every_high_volatility_figure_has_a_category(releases):
    figures = [record for record in releases if record.impact == 3 and record.actual]

    assert {record.title for record in figures if record.category == "other"} == set()


def test_stored_series_are_not_split(run_import, sample_directory, releases):
    run_import(sample_directory / "calendar/releases_2022.csv")

    stored_keys = {event.series_key for event in list_stored_events()}

    assert stored_keys == {record.series_key for record in releases}
