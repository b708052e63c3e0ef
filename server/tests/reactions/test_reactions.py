import uuid
from datetime import timedelta

import pytest
import time_machine

from tests.reactions.support import (
    MINUTE,
    RELEASE_TIME,
    WEEK,
    add_candles,
    add_event,
    add_release,
    add_spreads,
    get_reactions,
)
from tests.statements import list_queries


def list_event_ids(history):
    return [uuid.UUID(item["eventId"]) for item in history["items"]]


def test_past_event_is_its_own_newest_reaction(guest):
    event = add_release(move_pips=-12.5, actual="256K", forecast="170K")

    assert get_reactions(guest, event)["items"] == [
        {
            "eventId": str(event.id),
            "time": "2024-03-08T13:30:00Z",
            "actual": "256K",
            "forecast": "170K",
            "surprise": {"comparison": "above", "outcome": "better"},
            "movePips": {"5": -12.5, "15": -12.5, "60": -12.5},
            "rangePips": {"5": 2, "15": 2, "60": 2},
            "peakSpreadPips": None,
            "simultaneousEvents": [],
        }
    ]


def test_history_is_the_last_twelve_releases_up_to_the_event(guest):
    events = [add_release(RELEASE_TIME - index * WEEK) for index in range(15)]

    assert list_event_ids(get_reactions(guest, events[1])) == [event.id for event in events[1:13]]


def test_upcoming_event_lists_only_past_releases(guest):
    past_event, upcoming_event = add_release(RELEASE_TIME - WEEK), add_release()

    with time_machine.travel(RELEASE_TIME - MINUTE):
        assert list_event_ids(get_reactions(guest, upcoming_event)) == [past_event.id]


@pytest.mark.parametrize("minute_offsets", [[], range(-5, 0), range(60), [-45, *range(60)]])
def test_release_without_candles_on_both_sides_is_excluded(guest, minute_offsets):
    add_event(RELEASE_TIME - WEEK)
    add_candles(RELEASE_TIME - WEEK, 50, minute_offsets)
    event = add_release(move_pips=10)

    history = get_reactions(guest, event)

    assert list_event_ids(history) == [event.id]
    assert history["windows"]["5"]["medianMovePips"] == 10


@pytest.mark.parametrize("values", [{"cancelled": True}, {"all_day": True}, {"title": "ADP"}])
def test_only_timed_releases_of_the_series_count(guest, values):
    add_release(RELEASE_TIME - WEEK, **values)
    event = add_release()

    assert list_event_ids(get_reactions(guest, event)) == [event.id]


def test_release_that_two_sources_list_counts_once(guest):
    add_event(source="other", actual="256K")
    event = add_release()

    assert list_event_ids(get_reactions(guest, event)) == [event.id]


def test_open_window_has_no_figure(guest):
    event = add_release()

    with time_machine.travel(RELEASE_TIME + 14 * MINUTE):
        history = get_reactions(guest, event)

    assert history["items"][0]["movePips"] == {"5": 10, "15": None, "60": None}
    assert [window["sampleSize"] for window in history["windows"].values()] == [1, 0, 0]


def test_window_whose_candles_stop_early_has_no_figure(guest):
    add_candles(RELEASE_TIME, 10, range(-1, 15))

    assert get_reactions(guest, add_event())["items"][0]["movePips"]["60"] is None


def test_first_candle_alone_gives_no_reaction(guest):
    add_candles(RELEASE_TIME, 11.1, [-1, 0])

    assert get_reactions(guest, add_event())["items"] == []


@pytest.mark.parametrize(("missing_offsets", "expected_pips"), [({7}, 10), ({7, 8}, None)])
def test_two_missing_minutes_in_a_row_are_a_gap(guest, missing_offsets, expected_pips):
    add_candles(RELEASE_TIME, 10, set(range(-1, 60)) - missing_offsets)

    [reaction] = get_reactions(guest, add_event())["items"]

    assert reaction["movePips"] == {"5": 10, "15": expected_pips, "60": expected_pips}


@pytest.mark.parametrize(
    ("means", "expected_minutes"), [([4.0, 2.6, 2.1, 1.2], 3), ([4.0, 2.6], None), ([4.0] * 60, 60)]
)
def test_spread_is_normal_from_the_first_minute_that_is_not_wide(guest, means, expected_minutes):
    event = add_release()
    add_spreads(RELEASE_TIME, means)
    add_spreads(RELEASE_TIME + WEEK, [0.9] * 30)

    assert get_reactions(guest, event)["spread"]["recoveryMinutes"] == expected_minutes


def test_release_within_a_minute_is_measured_from_the_start_of_that_minute(guest):
    add_candles(RELEASE_TIME, 10)
    event = add_event(RELEASE_TIME + timedelta(seconds=20))

    assert get_reactions(guest, event)["items"][0]["movePips"]["5"] == 10


def test_summary_has_medians_and_directions_with_their_sample_sizes(guest):
    releases = [("9K", -30), ("9K", -10), ("9K", 0), ("1K", 20), ("5K", 40)]
    events = [
        add_release(RELEASE_TIME - index * WEEK, move_pips, actual=actual, forecast="5K")
        for index, (actual, move_pips) in enumerate(releases)
    ]

    assert get_reactions(guest, events[0])["windows"]["15"] == {
        "sampleSize": 5,
        "medianMovePips": 20,
        "medianRangePips": 2,
        "aboveForecast": {"sampleSize": 3, "higherCount": 0, "lowerCount": 2},
        "belowForecast": {"sampleSize": 1, "higherCount": 1, "lowerCount": 0},
        "continuation": {"sampleSize": 5, "count": 0},
    }


def test_releases_at_the_same_minute_are_named(guest):
    event = add_release()
    add_event(title="Unemployment Rate")
    add_event(RELEASE_TIME + MINUTE, title="Speech")

    history = get_reactions(guest, event)

    assert [other["title"] for other in history["simultaneousEvents"]] == ["Unemployment Rate"]
    assert history["items"][0]["simultaneousEvents"] == history["simultaneousEvents"]


def test_simultaneous_release_that_two_sources_list_is_named_once(guest):
    event = add_release()
    add_event(title="Unemployment Rate")
    add_event(title="Unemployment Rate", source="other")

    assert len(get_reactions(guest, event)["simultaneousEvents"]) == 1


def test_spread_summary_covers_the_releases_that_have_spreads(guest):
    events = [add_release(RELEASE_TIME - index * WEEK) for index in range(3)]
    add_spreads(RELEASE_TIME - WEEK - MINUTE, [4, 2])
    add_spreads(RELEASE_TIME, [9, 3, 1, 1, 1, 30] + [1] * 30)

    assert get_reactions(guest, events[0])["spread"] == {
        "sampleSize": 2,
        "usualPips": 1,
        "medianPeakPips": 6.5,
        "maxPeakPips": 9,
        "recoveryMinutes": 2,
        "recoverySampleSize": 1,
    }


@pytest.mark.parametrize("release_count", [1, 20])
def test_request_makes_six_queries(guest, release_count):
    events = [add_release(RELEASE_TIME - index * WEEK) for index in range(release_count)]

    queries = list_queries(lambda: guest.get(f"/events/{events[0].id}/reactions?symbol=EUR/USD"))

    assert len(queries) == 6


def test_older_releases_replace_those_without_candles(guest):
    event = add_event()
    releases = [add_release(RELEASE_TIME - index * WEEK) for index in range(1, 15)]

    assert list_event_ids(get_reactions(guest, event)) == [release.id for release in releases[:12]]


def test_unknown_event_is_not_found(guest):
    assert guest.get(f"/events/{uuid.uuid4()}/reactions?symbol=EUR/USD").status_code == 404


def test_unknown_symbol_is_refused(guest):
    response = guest.get(f"/events/{add_event().id}/reactions?symbol=ABC/DEF")

    assert response.json["reason"] == "unknown_symbol"
