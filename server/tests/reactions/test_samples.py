from pathlib import Path

from tests.economic_calendar.support import list_stored_events
from tests.reactions.support import get_reactions

CALENDAR_PATH = Path(__file__).with_name("two_releases.csv")


def test_real_releases_give_the_reference_figures(app, guest, sample_directory):
    history_path = sample_directory / "history/histdata_EURUSD_M1_201703.csv"
    options = ["--symbol", "EUR/USD", "--frame", "M1", "--time-zone", "America/New_York"]
    app.test_cli_runner().invoke(args=["candles", "import", str(history_path), *options])
    app.test_cli_runner().invoke(args=["calendar", "import", str(CALENDAR_PATH)])

    [payrolls], [decision] = (
        get_reactions(guest, event)["items"] for event in list_stored_events()
    )

    assert payrolls["movePips"] == {"5": 12.4, "15": 28.1, "60": 27.9}
    assert payrolls["rangePips"] == {"5": 36.6, "15": 38.4, "60": 54.0}
    assert decision["movePips"] == {"5": 48.2, "15": 41.0, "60": 79.7}
    assert decision["rangePips"] == {"5": 68.3, "15": 74.7, "60": 90.0}
