from tickwire.core.tasks import Task
from tickwire.deletion.retention import purge_expired_records

TASKS = [Task(purge_expired_records, interval_seconds=3600)]
