from tickwire.auth import service
from tickwire.background import periodic_task


@periodic_task(seconds=3600)
def delete_expired_sessions() -> None:
    service.delete_expired_sessions()
