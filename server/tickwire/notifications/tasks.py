from tickwire.core.tasks import Task
from tickwire.notifications.delivery import deliver_notifications
from tickwire.notifications.models import Channel


def deliver_pushes() -> None:
    deliver_notifications(Channel.PUSH)


def deliver_mails() -> None:
    deliver_notifications(Channel.MAIL)


TASKS = [Task(deliver_pushes, interval_seconds=2), Task(deliver_mails, interval_seconds=5)]
