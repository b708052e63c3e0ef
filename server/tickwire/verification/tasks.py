from tickwire.core.tasks import Task
from tickwire.verification.documents import delete_due_files

TASKS = [Task(delete_due_files, interval_seconds=60)]
