from tickwire.alerts import reminders
from tickwire.core.tasks import Task

TASKS = [
    Task(reminders.send_due_reminders, interval_seconds=2),
    Task(reminders.deactivate_past_reminders, interval_seconds=10),
    Task(reminders.delete_old_sent_reminders, interval_seconds=3600),
]
