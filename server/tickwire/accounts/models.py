import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.accounts.records import ClientRecord
from tickwire.core.database import Model, Money

ZERO = Decimal("0.00")


class AccountType(StrEnum):
    DEMO = "demo"
    LIVE = "live"


class Platform(StrEnum):
    MT4 = "MT4"
    MT5 = "MT5"


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"


class AccountStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    CLOSED = "closed"


class Reservation(Model):
    """The amount reserved for the withdrawal or follow that has the same `id`."""

    __tablename__ = "reservations"
    __table_args__ = (sa.CheckConstraint("amount > 0", name="amount_positive"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    account_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("trading_accounts.id"), index=True)
    amount: Mapped[Money]


class TradingAccount(ClientRecord):
    """An account on the platform. `balance_version` is the version of its last reading.

    A closed account whose `next_attempt_at` is set is not yet closed on the platform.
    `closing_withdrawal_id` names the withdrawal of the remainder, after which it is closed.
    `equity`, `margin` and `positions` date from `read_at`, and are None if the bridge omits them.
    """

    __tablename__ = "trading_accounts"
    __table_args__ = (
        sa.Index(None, "user_id"),
        sa.CheckConstraint("status <> 'active' OR login IS NOT NULL", name="active_has_login"),
        sa.CheckConstraint("type = 'demo' OR starting_balance = 0", name="live_starts_empty"),
    )

    type: Mapped[AccountType]
    platform: Mapped[Platform]
    currency: Mapped[Currency]
    leverage: Mapped[int]
    starting_balance: Mapped[Money] = mapped_column(default=ZERO)
    status: Mapped[AccountStatus] = mapped_column(default=AccountStatus.PENDING)
    login: Mapped[str | None]
    server: Mapped[str | None]
    balance: Mapped[Money] = mapped_column(default=ZERO)
    free_margin: Mapped[Money] = mapped_column(default=ZERO)
    balance_version: Mapped[int] = mapped_column(sa.BigInteger(), default=0)
    equity: Mapped[Money | None]
    margin: Mapped[Money | None]
    positions: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    read_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]
    closing_withdrawal_id: Mapped[uuid.UUID | None] = mapped_column(index=True)

    reservations: Mapped[list[Reservation]] = relationship(
        lazy="selectin", cascade="all, delete-orphan"
    )

    @property
    def position_count(self) -> int:
        return len(self.positions or [])

    @property
    def reserved_amount(self) -> Decimal:
        return sum((reservation.amount for reservation in self.reservations), ZERO)

    @property
    def available_balance(self) -> Decimal:
        return max(min(self.balance, self.free_margin) - self.reserved_amount, ZERO)


# A live account that the platform did create, whatever its status is now.
WAS_LIVE = (TradingAccount.type == AccountType.LIVE) & TradingAccount.login.is_not(None)
