import uuid
from datetime import UTC, datetime

import pytest

from tests.economic_calendar.support import (
    build_item,
    import_event,
    import_items,
    list_stored_events,
)
from tests.support import capture_room_events
from tickwire.core.errors import NotFoundError, RefusalError
from tickwire.economic_calendar.corrections import correct_event, revert_corrections

pytestmark = pytest.mark.usefixtures("clock")

NEXT_MONTH = datetime(2030, 4, 10, 15, tzinfo=UTC)


def test_import_does_not_overwrite_an_entered_actual():
    event = import_event()
    correct_event(event.id, actual=" 256K ")

    import_items(build_item(actual="265K"))

    assert event.actual == "256K"


def test_import_still_updates_the_fields_that_were_not_changed():
    event = import_event(forecast="170K")
    correct_event(event.id, actual="256K", forecast="170K")

    import_items(build_item(forecast="180K"))

    assert event.forecast == "180K"


def test_event_with_a_corrected_time_and_title_still_matches_its_source():
    correct_event(import_event().id, time=NEXT_MONTH, title="Jobs report")

    import_items(build_item(actual="256K"))

    [event] = list_stored_events()
    assert (event.time, event.title, event.actual) == (NEXT_MONTH, "Jobs report", "256K")


def test_import_does_not_restore_an_event_that_an_editor_cancelled():
    event = correct_event(import_event().id, cancelled=True)

    import_items(build_item())

    assert event.cancelled


def test_corrected_country_sets_the_currency():
    assert correct_event(import_event().id, country="ca").currency == "CAD"


def test_revert_restores_the_latest_values_of_the_source():
    event = correct_event(import_event().id, actual="256K", time=NEXT_MONTH)
    import_items(build_item(7, actual="265K"))

    revert_corrections(event.id)

    assert (event.actual, event.time.day, event.source_values) == ("265K", 7, {})


def test_correction_is_sent_to_the_calendar_room():
    event = import_event()

    with capture_room_events() as room_events:
        correct_event(event.id, actual="256K")

    assert room_events[0].payload["items"][0]["actual"] == "256K"


@pytest.mark.parametrize(
    "changes",
    [{"impact": 4}, {"title": " "}, {"country": "QQ"}, {"actual": "1" * 41}, {"source": "other"}],
)
def test_invalid_correction_names_its_field(changes):
    with pytest.raises(RefusalError) as refusal:
        correct_event(import_event().id, **changes)

    assert [refusal.value.details["field"]] == list(changes)


def test_unknown_event_is_not_found():
    with pytest.raises(NotFoundError):
        correct_event(uuid.uuid4(), actual="1")
