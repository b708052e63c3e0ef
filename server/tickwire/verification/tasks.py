from tickwire.core.tasks import Task
from tickwire.verification.storage import delete_due_files

TASKS = [Task(delete_due_files, interval_seconds=60)]
