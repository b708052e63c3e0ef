from tickwire.background import periodic_task
from tickwire.notifications.delivery import deliver_notifications
from tickwire.notifications.models import Channel


@periodic_task(seconds=2)
def deliver_pushes() -> None:
    deliver_notifications(Channel.PUSH)


@periodic_task(seconds=5)
def deliver_mails() -> None:
    deliver_notifications(Channel.MAIL)
