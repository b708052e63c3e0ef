from typing import Protocol

from tickwire.funds.settings import FundsSettings


class PaymentProvider(Protocol):
    pass


class HttpPaymentProvider:
    def __init__(self, settings: FundsSettings) -> None:
        self._settings = settings
