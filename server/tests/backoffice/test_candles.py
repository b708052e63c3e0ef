import pytest

from tests.backoffice.html_forms import HtmlForm
from tests.backoffice.support import get_text, list_staff_entries
from tests.price_feed.support import create_tick, flush_ticks, list_candles, start_feed

MINUTE_PATH = "/candles/EURUSD-M1-20260309T1231Z"


@pytest.fixture(autouse=True)
def store_wrong_high(app):
    bids = {"12:30:00": 1.01, "12:31:00": 1.0, "12:31:01": 1.04, "12:31:02": 1.0}
    flush_ticks(start_feed(), *(create_tick(time, bid) for time, bid in bids.items()))


def test_correction_is_stored(console):
    console.post(MINUTE_PATH, h="1.002", reason="Bad tick")

    assert list_candles("M1")[1][1:] == (1.0, 1.002, 1.0, 1.0)


def test_correction_is_audited_with_the_previous_price(console):
    console.post(MINUTE_PATH, h="1.002", reason="Bad tick")

    assert [(entry.summary, entry.note) for entry in list_staff_entries()] == [
        ("EUR/USD M1, 9 Mar 2026, 12:31 UTC", "High: 1.04 → 1.002; Bad tick")
    ]


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"h": "nan"}, "Enter a price such as"),
        ({"h": "1,002"}, "Enter a price such as"),
        ({"h": "0.9"}, "between the low and the high"),
        ({"h": "1.002", "reason": " "}, "This field is required"),
    ],
)
def test_invalid_correction_is_refused(console, fields, expected_text):
    response = console.post(MINUTE_PATH, **{"reason": "Bad tick"} | fields)

    assert (response.status_code, list_staff_entries()) == (422, [])
    assert expected_text in get_text(response)


def test_list_links_to_each_candle(console):
    assert MINUTE_PATH in console.get("/candles/", symbol="EUR/USD", frame="M1").text


def test_page_marks_the_part_that_holds_the_high(console):
    assert "12:31 UTC High" in get_text(console.get("/candles/EURUSD-M5-20260309T1230Z"))


def test_outdated_form_does_not_replace_a_later_correction(console):
    form = console.open_form(MINUTE_PATH)
    console.post(MINUTE_PATH, h="1.002", reason="Bad tick")

    response = form.submit(h="1.003", reason="Spike")

    assert "Saving again replaces: 1.00200" in get_text(response)
    assert (response.status_code, list_candles("M1")[1][2]) == (422, 1.002)


def test_second_save_of_an_outdated_form_is_stored(console):
    form = console.open_form(MINUTE_PATH)
    console.post(MINUTE_PATH, h="1.002", reason="Bad tick")

    HtmlForm(console, form.submit(h="1.003", reason="Spike")).submit()

    assert list_candles("M1")[1][2] == 1.003


def test_change_of_another_price_is_no_conflict(console):
    form = console.open_form(MINUTE_PATH)
    console.post(MINUTE_PATH, h="1.002", reason="Bad tick")

    form.submit(l="0.999", reason="Missed tick")

    assert list_candles("M1")[1][1:] == (1.0, 1.002, 0.999, 1.0)


def test_repeated_save_is_audited_once(console):
    form = console.open_form(MINUTE_PATH)

    for _ in range(2):
        form.submit(h="1.002", reason="Bad tick")

    assert "already saved" in get_text(console.get(MINUTE_PATH))
    assert len(list_staff_entries()) == 1
