from tickwire.background import periodic_task
from tickwire.deletion import retention


@periodic_task(seconds=3600)
def purge_expired_records() -> None:
    retention.purge_expired_records()
