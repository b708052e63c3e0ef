import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey
from tickwire.economic_calendar.models import EconomicEvent

LEAD_MINUTES = (5, 15, 60)
# The `lead_minutes` of a SentReminder that carried the figure.
FIGURE_LEAD_MINUTES = 0


class AlertType(StrEnum):
    PRICE = "price"
    EVENT = "event"
    # The standing reminder, for every high-volatility event of the portfolios' currencies.
    PORTFOLIO = "portfolio"


class Condition(StrEnum):
    ABOVE = "above"
    BELOW = "below"


class Alert(Model):
    __tablename__ = "alerts"
    __table_args__ = (
        sa.Index(None, "user_id", "created_at", "id"),
        sa.CheckConstraint("price > 0", name="positive_price"),
        sa.CheckConstraint(
            "num_nonnulls(symbol, condition, price) = CASE type WHEN 'price' THEN 3 ELSE 0 END",
            name="price_fields",
        ),
        sa.CheckConstraint("(type = 'event') = (event_id IS NOT NULL)", name="event_id"),
        sa.CheckConstraint(f"lead_minutes IN {LEAD_MINUTES}", name="lead_minutes"),
        sa.CheckConstraint(
            "(type <> 'price') = (lead_minutes IS NOT NULL OR sends_figure)", name="reminder_fields"
        ),
        sa.UniqueConstraint("user_id", "event_id"),
        sa.Index(None, "user_id", unique=True, postgresql_where=sa.text("type = 'portfolio'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    symbol: Mapped[str | None] = mapped_column(sa.ForeignKey("instruments.symbol"))
    condition: Mapped[Condition | None]
    price: Mapped[Decimal | None]
    event_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("economic_events.id", ondelete="CASCADE"), index=True
    )
    # The event's time when last seen. None once the user switches the reminder off.
    event_time: Mapped[datetime | None] = mapped_column(index=True)
    # True while the event is cancelled or has no time; the user is told at `notice_due_at`.
    suspended: Mapped[bool] = mapped_column(server_default=sa.false())
    notice_due_at: Mapped[datetime | None]
    # None for a reminder that only sends the figure.
    lead_minutes: Mapped[int | None]
    sends_figure: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    activated_at: Mapped[CreatedAt]
    fired_at: Mapped[datetime | None]
    # Incremented by each edit, so that the feed cannot fire a level that has been replaced.
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]

    event: Mapped[EconomicEvent | None] = relationship(lazy="selectin")


class SentReminder(Model):
    """Prevents a repeat of a reminder, also when two alerts of one user cover its event."""

    __tablename__ = "sent_reminders"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    event_time: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    lead_minutes: Mapped[int] = mapped_column(primary_key=True)
