from datetime import timedelta
from functools import partial
from zoneinfo import ZoneInfo

import orjson
import pytest

from tests.economic_calendar.support import (
    NOW,
    build_item,
    import_event,
    import_items,
    list_stored_events,
)
from tests.support import capture_room_events, run_concurrently
from tickwire.economic_calendar.importing import import_calendar

pytestmark = pytest.mark.usefixtures("clock")

WEEK_BOUNDS = [build_item(4, title="Monday PMI"), build_item(8, title="Friday GDP")]


def list_days(title="Payrolls"):
    return [event.time.day for event in list_stored_events() if event.title == title]


def test_repeated_import_changes_nothing():
    import_items(*WEEK_BOUNDS)

    result = import_items(*WEEK_BOUNDS)

    assert result.created == result.updated == result.cancelled == []


def test_repeated_import_of_a_time_in_the_repeated_hour_changes_nothing():
    content = orjson.dumps([build_item(date="2030-11-03 01:30")])
    import_calendar(content, time_zone=ZoneInfo("America/New_York"))

    result = import_calendar(content, time_zone=ZoneInfo("America/New_York"))

    assert result.created == result.updated == []


def test_concurrent_imports_create_no_duplicates(app):
    run_concurrently(app, [partial(import_items, *WEEK_BOUNDS)] * 4)

    assert len(list_stored_events()) == 2


def test_event_keeps_its_id_when_the_actual_arrives():
    event_id = import_event().id

    import_items(build_item(actual="256K"))

    assert [(event.id, event.actual) for event in list_stored_events()] == [(event_id, "256K")]


def test_stale_reply_does_not_erase_the_actual():
    import_event(actual="256K")

    import_items(build_item(actual=""))

    assert list_stored_events()[0].actual == "256K"


def test_event_keeps_its_id_when_it_moves_by_a_day():
    event_id = import_event(day=6).id

    import_items(build_item(7))

    assert [(event.id, event.time.day) for event in list_stored_events()] == [(event_id, 7)]


def test_event_with_a_source_id_moves_to_another_week():
    event_id = import_event(day=6, id="a").id

    import_items(build_item(27, id="a", title="Delayed Payrolls"))

    assert [(event.id, event.time.day) for event in list_stored_events()] == [(event_id, 27)]


def test_released_event_is_not_moved_to_the_next_release():
    import_event(day=4, actual="256K")

    import_items(*WEEK_BOUNDS, build_item(5))

    assert list_days() == [4, 5]


def test_rolling_source_does_not_move_the_previous_day_of_a_daily_event(clock):
    import_event(day=4, title="Summit")
    clock.shift(timedelta(days=1))

    import_items(build_item(5, title="Summit"))

    assert list_days("Summit") == [4, 5]


def test_title_that_repeats_in_a_week_moves_the_nearest_event():
    first, second = import_items(build_item(4), build_item(7)).created

    import_items(build_item(5), build_item(8))

    assert (first.time.day, second.time.day) == (5, 8)


def test_dropped_future_event_is_cancelled():
    event = import_event()

    assert import_items(*WEEK_BOUNDS).cancelled == [event]
    assert event.cancelled


def test_cancelled_event_returns_with_its_id():
    event = import_event()
    import_items(*WEEK_BOUNDS)

    import_items(*WEEK_BOUNDS, build_item())

    assert not event.cancelled


def test_dropped_past_event_stays(clock):
    import_event()
    clock.move_to(NOW + timedelta(days=3))

    assert import_items(*WEEK_BOUNDS).cancelled == []


def test_event_outside_the_dates_of_the_reply_stays():
    import_event(day=9)

    assert import_items(*WEEK_BOUNDS).cancelled == []


def test_event_of_another_source_is_not_cancelled():
    import_event()

    assert import_items(*WEEK_BOUNDS, source="other").cancelled == []


def test_weekly_rollover_leaves_last_week_as_it_is():
    import_items(*WEEK_BOUNDS, build_item(6, previous="212K"))

    result = import_items(build_item(11, title="Monday PMI"), build_item(13, previous="212K"))

    assert (len(result.created), result.updated, result.cancelled) == (2, [], [])


def test_second_source_only_adds_missing_figures():
    import_event(forecast="170K")

    import_items(build_item(actual="256K", forecast="180K", impact="Low"), source="other")

    [event] = list_stored_events()
    assert (event.actual, event.forecast, event.impact) == ("256K", "170K", 3)


def test_changed_event_is_sent_to_the_calendar_room(guest):
    event = import_event(forecast="170K")

    with capture_room_events() as room_events:
        import_items(build_item(actual="256K"))

    payload = {"items": [guest.get(f"/events/{event.id}").json], "truncated": False}
    assert room_events == [("calendar", "calendar", payload)]


def test_large_change_is_sent_without_its_events():
    with capture_room_events() as room_events:
        import_items(*[build_item(title=f"Index {number}") for number in range(101)])

    assert room_events[0].payload == {"items": [], "truncated": True}


def test_command_prints_its_counts(run_import, tmp_path):
    path = tmp_path / "week.csv"
    path.write_text("date,country,title,impact\n2030-03-06 13:30,US,Payrolls,3\n")

    result = run_import(path, "--time-zone", "Europe/London")

    assert result.output == "1 events: 1 new, 0 updated, 0 cancelled.\n"


def test_command_stores_nothing_of_a_file_with_an_invalid_row(run_import, tmp_path):
    path = tmp_path / "week.csv"
    path.write_text("date,country,title,impact\n2030-03-06,US,Payrolls,3\n2030-03-07,US,CPI,9\n")

    result = run_import(path)

    assert result.exit_code == 1
    assert f"{path}: line 3: impact '9'" in result.output
    assert list_stored_events() == []
