from contextlib import closing
from datetime import timedelta

import pytest

from tickwire.alerts.monitor import PriceAlertMonitor
from tickwire.alerts.reminders import deactivate_past_reminders, send_due_reminders


@pytest.fixture
def monitor(app):
    with closing(PriceAlertMonitor()) as monitor:
        monitor.synchronize_alerts()
        yield monitor


@pytest.fixture
def sweep_at(time_machine):
    """Return a function that runs the reminder sweeps at an offset from `time`."""

    def sweep(time, **offset):
        time_machine.move_to(time + timedelta(**offset))
        deactivate_past_reminders()
        send_due_reminders()

    return sweep
