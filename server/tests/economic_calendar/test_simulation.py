from datetime import timedelta

import pytest

from tests.economic_calendar.support import NOW, list_stored_events
from tickwire.economic_calendar.importing import import_calendar
from tickwire_dev.economic_calendar.replies import render_reply
from tickwire_dev.economic_calendar.schedule import list_frequent_releases, list_regular_releases

SATURDAY = NOW + timedelta(days=5)


@pytest.mark.parametrize("list_releases", [list_regular_releases, list_frequent_releases])
def test_releases_do_not_depend_on_the_requested_period(list_releases):
    middle, end = NOW + timedelta(hours=31), NOW + timedelta(days=3)

    assert list_releases(NOW, middle) + list_releases(middle, end) == list_releases(NOW, end)


def test_previous_is_the_actual_of_the_release_before():
    releases = list_regular_releases(NOW, NOW + timedelta(days=120))
    rates = [release for release in releases if release.title.startswith("Unemployment Rate")]

    assert [release.previous for release in rates[1:]] == [release.actual for release in rates[:-1]]


def test_frequent_releases_do_not_accumulate(clock):
    for minutes in range(0, 120, 20):
        now = SATURDAY + timedelta(minutes=minutes)
        clock.move_to(now)
        import_calendar(render_reply(now, timedelta(0)))

    events = [event for event in list_stored_events() if event.time.date() == SATURDAY.date()]
    assert sum(not event.cancelled for event in events) == 7
