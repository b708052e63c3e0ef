import uuid
from datetime import datetime
from enum import StrEnum
from typing import TypedDict

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, query_expression, relationship

from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import ClientRecord
from tickwire.core.database import Model, Money, UuidPrimaryKey


class FollowStatus(StrEnum):
    ACTIVE = "active"
    STOPPED = "stopped"


class CopyState(StrEnum):
    """The state of the copy on the bridge. The amount is reserved until `stopped`."""

    STARTING = "starting"
    COPYING = "copying"
    STOPPING = "stopping"
    STOPPED = "stopped"


class StopReason(StrEnum):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    STRATEGY_CLOSED = "strategy_closed"
    PLATFORM_REFUSED = "platform_refused"


class CurvePoint(TypedDict):
    date: str
    return_pct: float


class Strategy(Model):
    """A copy of the investment service's listing. A withdrawn one has `is_listed` false."""

    __tablename__ = "strategies"
    __table_args__ = (sa.CheckConstraint("risk BETWEEN 1 AND 10", name="risk_range"),)

    id: Mapped[UuidPrimaryKey]
    external_id: Mapped[str] = mapped_column(unique=True)
    manager_alias: Mapped[str]
    description: Mapped[str]
    risk: Mapped[int]
    min_invest: Mapped[Money]
    external_follower_count: Mapped[int]
    return_pct: Mapped[float]
    max_drawdown_pct: Mapped[float]
    curve: Mapped[list[CurvePoint]] = mapped_column(JSONB(), deferred=True)
    sparkline: Mapped[list[float]] = mapped_column(ARRAY(sa.Double()))
    is_listed: Mapped[bool]
    first_date: Mapped[str | None] = column_property(
        sa.func.jsonb_extract_path_text(curve, "0", "date", type_=sa.Text())
    )

    # Computed by the query, for the requesting user.
    followers: Mapped[int] = query_expression()
    is_followed: Mapped[bool] = query_expression()
    is_stopping: Mapped[bool] = query_expression()
    has_reservation: Mapped[bool] = query_expression()
    sort_value: Mapped[float] = query_expression()


class Follow(ClientRecord):
    __tablename__ = "follows"
    __table_args__ = (
        sa.Index(None, "user_id"),
        sa.CheckConstraint("amount > 0", name="amount_positive"),
        sa.CheckConstraint(
            "(status = 'active') = (copy_state IN ('starting', 'copying'))",
            name="status_matches_copy_state",
        ),
        sa.Index(
            None,
            "strategy_id",
            "user_id",
            unique=True,
            postgresql_where=sa.text("status = 'active'"),
        ),
    )

    strategy_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("strategies.id"))
    account_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("trading_accounts.id"), index=True)
    amount: Mapped[Money]
    status: Mapped[FollowStatus] = mapped_column(default=FollowStatus.ACTIVE)
    copy_state: Mapped[CopyState] = mapped_column(default=CopyState.STARTING)
    reason: Mapped[StopReason | None]
    stopped_at: Mapped[datetime | None]

    strategy: Mapped[Strategy] = relationship(lazy="joined", innerjoin=True)
    account: Mapped[TradingAccount] = relationship(lazy="joined", innerjoin=True)
