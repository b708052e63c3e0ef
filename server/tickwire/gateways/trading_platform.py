from typing import Protocol

from tickwire.accounts.settings import AccountSettings


class TradingPlatform(Protocol):
    pass


class HttpTradingPlatform:
    def __init__(self, settings: AccountSettings) -> None:
        self._settings = settings
