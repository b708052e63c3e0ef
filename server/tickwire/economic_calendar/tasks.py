from tickwire.core.context import get_settings
from tickwire.core.tasks import Task, enqueue_task
from tickwire.economic_calendar import polling
from tickwire.economic_calendar.settings import CalendarSettings

POLL_EXPIRY_SECONDS = 10


def poll_calendar_source(name: str) -> None:
    for source in get_settings(CalendarSettings).calendar_sources:
        if source.name == name:
            polling.wait_until_due(source)
            polling.poll_calendar_source(source)


def enqueue_calendar_polls() -> None:
    """Enqueue one task for each due source, so that a slow one delays no other."""
    for source in polling.list_due_sources():
        enqueue_task("poll_calendar_source", source.name, expires=POLL_EXPIRY_SECONDS)


TASKS = [
    Task(poll_calendar_source),
    Task(enqueue_calendar_polls, interval_seconds=polling.CHECK_INTERVAL.total_seconds()),
]
