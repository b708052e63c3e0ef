from tickwire.core.tasks import Task
from tickwire.notifications.delivery import deliver_mails, deliver_pushes
from tickwire.notifications.inbox import delete_old_inbox_entries

TASKS = [
    Task(deliver_pushes, interval_seconds=2),
    Task(deliver_mails, interval_seconds=5),
    Task(delete_old_inbox_entries, interval_seconds=3600),
]
