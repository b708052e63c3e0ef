"""Events without ids that move to another week. In March 2030, the 8th is a Friday."""

import cProfile
import pstats
from datetime import timedelta

import pytest

from tests.economic_calendar.support import NOW, build_item, import_items, list_stored_events

pytestmark = pytest.mark.usefixtures("clock")

THIS_WEEK = [build_item(4, title="Monday PMI"), build_item(8, title="Friday GDP")]
NEXT_WEEK = [build_item(11, title="Monday PMI"), build_item(15, title="Friday GDP")]
SUNDAY = NOW + timedelta(days=6)


def import_payrolls(day, other_items, **values):
    return import_items(build_item(day, **values), *other_items).created[0]


def list_payrolls():
    events = [event for event in list_stored_events() if event.title == "Payrolls"]
    return [(event.time.day, event.cancelled) for event in events]


@pytest.mark.parametrize("other_items", [[], THIS_WEEK + NEXT_WEEK])
@pytest.mark.parametrize(("old_day", "new_day"), [(8, 11), (11, 8), (8, 13)])
def test_event_keeps_its_id_across_the_weekend(other_items, old_day, new_day):
    event = import_payrolls(old_day, other_items)

    import_items(build_item(new_day), *other_items)

    assert (event.time.day, list_payrolls()) == (new_day, [(new_day, False)])


@pytest.mark.parametrize("other_items", [THIS_WEEK, THIS_WEEK[:1]], ids=["inside", "last"])
def test_omitted_event_returns_after_the_weekly_rollover(clock, other_items):
    event = import_payrolls(8, other_items)
    import_items(*other_items)
    clock.move_to(SUNDAY)

    import_items(build_item(11), *NEXT_WEEK)

    assert (event.time.day, list_payrolls()) == (11, [(11, False)])


def test_event_that_took_place_is_not_moved_by_the_rollover(clock):
    import_payrolls(8, THIS_WEEK)
    clock.move_to(SUNDAY)

    import_items(build_item(11), *NEXT_WEEK)

    assert list_payrolls() == [(8, False), (11, False)]


def test_file_of_the_next_week_does_not_move_a_future_event():
    import_payrolls(8, [build_item(7, title="Thursday CPI")])

    import_items(build_item(11), *NEXT_WEEK)

    assert list_payrolls() == [(8, False), (11, False)]


@pytest.mark.parametrize("next_day", [13, 14])
def test_cancelled_weekly_release_is_not_the_next_one(next_day):
    import_payrolls(7, THIS_WEEK)

    import_items(build_item(next_day), *THIS_WEEK, *NEXT_WEEK)

    assert list_payrolls() == [(7, True), (next_day, False)]


def test_weekly_release_that_a_holiday_delayed_is_not_the_next_one():
    import_payrolls(8, [build_item(date="2030-02-27T13:30:00Z"), *THIS_WEEK])

    import_items(build_item(13), *THIS_WEEK, *NEXT_WEEK)

    assert list_payrolls() == [(27, False), (8, True), (13, False)]


def test_release_with_another_previous_is_the_next_one():
    import_payrolls(8, THIS_WEEK, previous="212K")

    import_items(build_item(11, previous="256K"), *THIS_WEEK)

    assert list_payrolls() == [(8, True), (11, False)]


def test_event_that_is_listed_again_is_not_moved_by_the_rollover(clock):
    import_payrolls(8, THIS_WEEK)
    import_items(*THIS_WEEK)
    import_items(build_item(8), *THIS_WEEK)
    clock.move_to(SUNDAY)

    import_items(build_item(11), *NEXT_WEEK)

    assert list_payrolls() == [(8, False), (11, False)]


def count_calls_to_move_series(week_count):
    def build_weeks(delay):
        times = [NOW + timedelta(weeks=week) + delay for week in range(1, week_count + 1)]
        return [build_item(title=f"Series {week_count}", date=time.isoformat()) for time in times]

    import_items(*build_weeks(timedelta()))
    with cProfile.Profile() as profile:
        import_items(*build_weeks(timedelta(hours=1)))
    return pstats.Stats(profile).total_calls


def test_moving_a_long_history_takes_linear_work():
    short_call_count = count_calls_to_move_series(110)

    assert count_calls_to_move_series(440) < 5 * short_call_count
