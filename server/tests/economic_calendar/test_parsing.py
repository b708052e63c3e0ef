from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import orjson
import pytest

from tests.economic_calendar.support import build_item
from tickwire.core.errors import ImportFileError
from tickwire.economic_calendar.records import parse_calendar
from tickwire.economic_calendar.times import DateOrder
from tickwire.gateways.source_client import MAX_BYTES

HEADER = "date,country,title,impact,forecast\n"
ROW = "2030-03-06T13:30:00Z,US,Payrolls,3,170K\n"


def parse_item(time_zone=None, date_order=None, **values):
    return parse_calendar(orjson.dumps([build_item(**values)]), time_zone, date_order)[0]


@pytest.mark.parametrize(
    "content",
    [
        b"Calendar export\r\n\r\nDATE;Country;Event;Importance;Forecast\r\n"
        b"2030-03-06 13:30 UTC; us ;Payrolls;HIGH;170K\r\n;;;;\r\n",
        (HEADER + ROW).encode("utf-8-sig"),
        (HEADER + ROW).replace(",", "\t").encode("utf-16"),
        (HEADER + ROW + ROW).encode(),
        b'{"items": [{"time": "2030-03-06T08:30:00-05:00", "country": "United States",'
        b' "title": "Payrolls", "impact": 3, "actual": null, "forecast": "170K"}]}',
    ],
)
def test_other_layouts_give_the_same_record(content):
    assert parse_calendar(content) == parse_calendar((HEADER + ROW).encode())


@pytest.mark.parametrize(
    ("country", "title", "expected"),
    [
        ("USD", "Payrolls", ("US", "USD")),
        ("EUR", "German Factory Orders", ("DE", "EUR")),
        ("EUR", "Consumer Confidence", ("EU", "EUR")),
        ("All", "IMF Meetings", ("WW", None)),
        ("South Korea", "Exports", ("KR", "KRW")),
        ("uk", "GDP", ("GB", "GBP")),
        ("EUR", "HCOB Italy Services PMI", ("IT", "EUR")),
        ("Ivory Coast", "GDP", ("CI", "XOF")),
        ("Cote d'Ivoire", "GDP", ("CI", "XOF")),
        ("Trinidad and Tobago", "GDP", ("TT", "TTD")),
        ("Saint Lucia", "GDP", ("LC", "XCD")),
        ("U.S.", "GDP", ("US", "USD")),
        ("DEU", "GDP", ("DE", "EUR")),
        ("CNH", "GDP", ("CN", "CNY")),
    ],
)
def test_derives_country_and_currency(country, title, expected):
    record = parse_item(country=country, title=title)

    assert (record.country, record.currency) == expected


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"title": "Fed Chair Speaks"}, "speech"),
        ({"title": "Official Cash Rate"}, "central_bank"),
        ({"title": "Unemployment Rate"}, "employment"),
        ({"title": "House Price Index"}, "housing"),
        ({"title": "Core CPI m/m"}, "inflation"),
        ({"title": "Unheard-of Figure"}, "other"),
        ({"title": "Tankan", "category": "Business Confidence"}, "business"),
        ({"title": "Core CPI m/m", "category": "Growth"}, "growth"),
    ],
)
def test_derives_category(values, expected):
    assert parse_item(**values).category == expected


@pytest.mark.parametrize(
    ("title", "impact", "expected"),
    [
        ("Labor Day", "NONE", "holiday"),
        ("Japan - Emperor's Birthday", None, "holiday"),
        ("OPEC Meeting", "NONE", "energy"),
        ("Investor Day", "Low", "other"),
    ],
)
def test_holiday_name_without_an_impact_is_a_holiday(title, impact, expected):
    assert parse_item(title=title, impact=impact).category == expected


@pytest.mark.parametrize(
    "impact", ["bull3", "High Volatility Expected", "High Impact Expected", 3.0]
)
def test_reads_impact(impact):
    assert parse_item(impact=impact).impact == 3


@pytest.mark.parametrize(
    "values",
    [
        {"date": "03-21-2030", "time": "9:30am"},
        {"date": "21/03/2030 09:30"},
        {"date": 1900330200},
        {"date": "21 Mar 2030", "time": "09:30"},
        {"date": "2030.03.21 16:30 GMT+3"},
    ],
)
def test_reads_time(values):
    record = parse_item(ZoneInfo("America/New_York"), **values)

    assert record.time == datetime(2030, 3, 21, 13, 30, tzinfo=UTC)


def test_one_unambiguous_date_sets_the_order_of_the_file():
    content = HEADER + "04-03-2030,US,Payrolls,3,\n14-03-2030,US,CPI,3,\n"

    assert [record.time.month for record in parse_calendar(content.encode())] == [3, 3]


def test_date_order_option_resolves_an_ambiguous_date():
    assert parse_item(date_order=DateOrder.DAY_FIRST, date="04-03-2030").time.month == 3


@pytest.mark.parametrize(
    "values",
    [
        {"date": "2030-03-05T15:00:00-05:00", "country": "NZD", "impact": "Holiday"},
        {"date": "2030-03-06T00:00:00Z", "title": "Bank Holiday"},
        {"date": "2030-03-06", "time": "All Day"},
        {"date": "2030-03-06", "time": "Tentative"},
        {"allDay": True},
    ],
)
def test_all_day_event_has_the_date_of_its_country(values):
    record = parse_item(**values)

    assert (record.all_day, record.time) == (True, datetime(2030, 3, 6, 12, tzinfo=UTC))


@pytest.mark.parametrize(
    ("values", "cause"),
    [
        ({"date": "2030-03-06 13:30"}, "--time-zone"),
        ({"date": "04-03-2030 13:30Z"}, "--date-order"),
        ({"date": "2030-03-06 13:30 CST"}, "is not a date"),
        ({"date": "2030-03-06T13:30+99:00"}, "is not a date"),
        ({"date": "March 6"}, "needs a day, a month and a year"),
        ({"date": "9999-12-31"}, "needs a day, a month and a year"),
        ({"country": "Atlantis"}, "country 'Atlantis'"),
        ({"impact": "4"}, "impact '4'"),
        ({"title": " "}, "title is empty"),
        ({"title": "x" * 201}, "longer than 200"),
        ({"actual": "1\x00"}, "NUL"),
        ({"actual": {"value": 1}}, "must be text or a number"),
    ],
)
def test_invalid_value_names_its_event_and_cause(values, cause):
    with pytest.raises(ImportFileError, match=f"event 1: .*{cause}"):
        parse_item(**values)


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "empty"),
        (b"[]", "no events"),
        (HEADER.encode(), "no events"),
        (b'[{"title": "Pay', "truncated"),
        ((HEADER + ROW + ROW[:-10]).encode(), "line 3: the file is truncated"),
        (b"<!DOCTYPE html><title>Rate limited</title>", "HTML"),
        (b'{"error": "quota exceeded"}', "expected a list of events"),
        (b"Service unavailable", "expected a header"),
        (b"\x89PNG\r\n", "not UTF-8"),
        pytest.param(b" " * (MAX_BYTES + 1), "larger than the limit", id="oversized"),
    ],
)
def test_invalid_file_names_its_cause(content, cause):
    with pytest.raises(ImportFileError, match=cause):
        parse_calendar(content)
