from typing import Protocol

from tickwire.notifications.settings import NotificationSettings


class PushService(Protocol):
    pass


class GorushPushService:
    def __init__(self, settings: NotificationSettings) -> None:
        self._settings = settings
