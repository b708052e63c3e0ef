from tickwire.core.sweeps import SWEEP_INTERVAL_SECONDS
from tickwire.core.tasks import Task
from tickwire.deletion.account_closure import finish_closures
from tickwire.deletion.retention import purge_expired_records

TASKS = [
    Task(finish_closures, interval_seconds=SWEEP_INTERVAL_SECONDS),
    Task(purge_expired_records, interval_seconds=3600),
]
