from pathlib import Path

import pytest

from tests.economic_calendar.support import list_stored_events
from tests.reactions.support import get_reactions
from tickwire.core.database import db

CALENDAR_PATH = Path(__file__).with_name("two_releases.csv")


@pytest.fixture
def events(app, sample_directory):
    history_path = sample_directory / "history/histdata_EURUSD_M1_201703.csv"
    options = ["--symbol", "EUR/USD", "--frame", "M1", "--time-zone", "America/New_York"]
    app.test_cli_runner().invoke(args=["candles", "import", str(history_path), *options])
    app.test_cli_runner().invoke(args=["calendar", "import", str(CALENDAR_PATH)])
    return list_stored_events()


def test_first_move_continued_once_at_15_minutes_and_twice_at_60(guest, events):
    events[0].series_key = events[1].series_key
    db.session.commit()

    [pair] = guest.get(f"/events/{events[1].id}/pairs").json["items"]

    assert {minutes: window["continuation"] for minutes, window in pair["windows"].items()} == {
        "5": None,
        "15": {"sampleSize": 2, "count": 1},
        "60": {"sampleSize": 2, "count": 2},
    }


def test_real_releases_give_the_reference_figures(guest, events):
    [payrolls], [decision] = (get_reactions(guest, event)["items"] for event in events)

    assert payrolls["movePips"] == {"5": 12.4, "15": 28.1, "60": 27.9}
    assert payrolls["rangePips"] == {"5": 36.6, "15": 38.4, "60": 54.0}
    assert decision["movePips"] == {"5": 48.2, "15": 41.0, "60": 79.7}
    assert decision["rangePips"] == {"5": 68.3, "15": 74.7, "60": 90.0}
