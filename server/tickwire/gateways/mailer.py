from typing import Protocol

from tickwire.notifications.settings import NotificationSettings


class Mailer(Protocol):
    pass


class SmtpMailer:
    def __init__(self, settings: NotificationSettings) -> None:
        self._settings = settings
