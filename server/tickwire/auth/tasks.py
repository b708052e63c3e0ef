from tickwire.auth.service import delete_expired_sessions
from tickwire.core.tasks import Task

TASKS = [Task(delete_expired_sessions, interval_seconds=3600)]
