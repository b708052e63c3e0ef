import pytest
import time_machine

from tests.economic_calendar.support import NOW


@pytest.fixture
def clock(app):
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def run_import(app):
    def run(path, *options):
        return app.test_cli_runner().invoke(args=["calendar", "import", str(path), *options])

    return run
