"""Limits on accounts and on the money moved to and from them, in the account's currency."""

from dataclasses import dataclass
from decimal import Decimal

from tickwire.core.errors import RefusalError

MAX_OPEN_ACCOUNT_COUNT = 20


@dataclass(frozen=True)
class AmountLimits:
    minimum: Decimal
    maximum: Decimal | None = None

    def check_amount(self, amount: Decimal, currency: str) -> None:
        if amount < self.minimum:
            raise RefusalError(
                "below_minimum",
                f"The amount {amount} is below the minimum of {self.minimum} {currency}.",
                details={"minimum": self.minimum, "currency": currency},
            )
        if self.maximum is not None and amount > self.maximum:
            raise RefusalError(
                "above_maximum",
                f"The amount {amount} is above the maximum of {self.maximum} {currency}.",
                details={"maximum": self.maximum, "currency": currency},
            )


DEMO_BALANCE_LIMITS = AmountLimits(Decimal("1000.00"), Decimal("100000.00"))
DEPOSIT_LIMITS = AmountLimits(Decimal("10.00"), Decimal("50000.00"))
WITHDRAWAL_LIMITS = AmountLimits(Decimal("10.00"))
