from tickwire.core.tasks import Task
from tickwire.notifications.delivery import deliver_mails, deliver_pushes

TASKS = [Task(deliver_pushes, interval_seconds=2), Task(deliver_mails, interval_seconds=5)]
