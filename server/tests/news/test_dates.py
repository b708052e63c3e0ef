from datetime import UTC, datetime
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tickwire.news.dates import parse_date
from tickwire.news.parsing import parse_feed

EXPECTED_TIME = datetime(2026, 7, 14, 12, 15, tzinfo=UTC)


def test_each_named_zone_gives_the_same_time():
    items = parse_feed((Path(__file__).parent / "data/news_named_time_zones.xml").read_bytes())

    assert [item.published_at for item in items] == [EXPECTED_TIME] * 12


@pytest.mark.parametrize(
    "text",
    [
        "2026-07-14T12:15:00Z",
        "2026-07-14T14:15:00.000+02:00",
        "14 Jul 26 07:15 EST",
        "Tue, 14 Jul 2026 12:15:00 UT",
        "Tue Jul 14 2026 14:15:00 GMT+0200 (Central European Summer Time)",
        "Tue, 14 Jul 2026 09:15:00 UTC-3",
        "Tue, 14 Jul 2026 19:15:00 WIB",
        "Tuesday, July 14, 2026 - 12:15",
        "July 14, 2026 8:15 AM EDT",
        "mar, 14 jul 2026 14:15:00 +0200",
        "wt., 14 lip 2026 14:15:00 +0200",
        "14 juillet 2026 14:15 CEST",
        "2026年7月14日 20:15 +0800",
        "14.07.2026 12:15",
        "07/14/2026 12:15",
    ],
)
def test_date_is_converted_to_utc(text):
    assert parse_date(text) == EXPECTED_TIME


@pytest.mark.parametrize(
    ("text", "zone_name"),
    [
        ("14 Jul 2026 15:15 IST", "Asia/Jerusalem"),
        ("14 Jul 2026 13:15 IST", "Europe/Dublin"),
        ("14 Jul 2026 18:15 BST", "Asia/Dhaka"),
        ("14 Jul 2026 20:15 CST", "Asia/Shanghai"),
        ("14 Jul 2026 18:00 NPT", "Asia/Kathmandu"),
        ("14 Jul 2026 14:15", "Europe/Prague"),
    ],
)
def test_source_zone_resolves_a_missing_or_ambiguous_zone(text, zone_name):
    assert parse_date(text, ZoneInfo(zone_name)) == EXPECTED_TIME


@pytest.mark.parametrize("text", ["14 Jul 2026 12:15 GMT", "14 Jul 2026 13:15 BST"])
def test_source_zone_does_not_override_another_zone(text):
    assert parse_date(text, ZoneInfo("Asia/Tokyo")) == EXPECTED_TIME


def test_dotted_date_has_the_day_first():
    assert parse_date("03.04.2026") == datetime(2026, 4, 3, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "yesterday",
        "12:15",
        "July 2026",
        "03/04/2026 12:15",
        "14 Jul 2026 12:15 XYZ",
        "Thu, 01 Jan 1970 00:00:00 GMT",
    ],
)
def test_incomplete_ambiguous_or_placeholder_date_is_none(text):
    assert parse_date(text) is None


@given(st.lists(st.sampled_from([*"0123456789+-:/.,TZ ", "Jul", "GMT", "9999", "nan", "²"])))
def test_any_text_gives_a_utc_time_or_none(parts):
    time = parse_date("".join(parts))

    assert time is None or time.tzinfo == UTC
