from celery import shared_task

from tickwire.background import periodic_task
from tickwire.context import get_settings
from tickwire.economic_calendar import polling

POLL_EXPIRY_SECONDS = 10


@shared_task
def poll_calendar_source(name: str) -> None:
    for source in get_settings().calendar_sources:
        if source.name == name:
            polling.poll_calendar_source(source)


@periodic_task(seconds=1)
def enqueue_calendar_polls() -> None:
    """Each source gets its own task, so that a slow one delays no other."""
    for source in polling.list_due_sources():
        poll_calendar_source.apply_async([source.name], expires=POLL_EXPIRY_SECONDS)
