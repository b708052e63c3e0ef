from tickwire.background import periodic_task
from tickwire.documents import service


@periodic_task(seconds=60)
def delete_due_files() -> None:
    service.delete_due_files()
