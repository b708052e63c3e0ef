import uuid
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tickwire.core.database import CreatedAt, Model, UuidPrimaryKey, db, get_utc_now
from tickwire.economic_calendar.models import EconomicEvent

LEAD_MINUTES = (5, 15, 60)
# The `lead_minutes` of a SentReminder that carried the figure.
FIGURE_LEAD_MINUTES = 0
WINDOW_MINUTES = (1, 5, 15, 60)
# Counted from the release.
SPREAD_ALERT_LIFETIME = timedelta(hours=1)
MAX_UPCOMING_EVENT_COUNT = 12


class AlertType(StrEnum):
    PRICE = "price"
    MOVE = "move"
    NEWS = "news"
    SPREAD = "spread"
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
            "(type IN ('price', 'move', 'spread')) = (symbol IS NOT NULL)", name="symbol"
        ),
        sa.CheckConstraint(
            "num_nonnulls(condition, price) = CASE type WHEN 'price' THEN 2 ELSE 0 END",
            name="price_fields",
        ),
        sa.CheckConstraint(
            "num_nonnulls(pips, window_minutes) = CASE type WHEN 'move' THEN 2 ELSE 0 END",
            name="move_fields",
        ),
        sa.CheckConstraint("pips > 0", name="positive_pips"),
        sa.CheckConstraint(f"window_minutes IN {WINDOW_MINUTES}", name="window_minutes"),
        sa.CheckConstraint(
            "(type = 'news') = (keyword IS NOT NULL OR cardinality(symbols) > 0)",
            name="news_fields",
        ),
        sa.CheckConstraint("(type = 'spread') = (wide_pips IS NOT NULL)", name="spread_fields"),
        sa.CheckConstraint(
            "(type IN ('event', 'spread')) = (event_id IS NOT NULL)", name="event_id"
        ),
        sa.CheckConstraint(
            "(type IN ('event', 'portfolio')) = (lead_minutes IS NOT NULL OR sends_figure)",
            name="reminder_fields",
        ),
        sa.CheckConstraint(f"lead_minutes IN {LEAD_MINUTES}", name="lead_minutes"),
        sa.Index(
            None, "user_id", "event_id", unique=True, postgresql_where=sa.text("type = 'event'")
        ),
        sa.Index(
            None,
            "user_id",
            "event_id",
            "symbol",
            unique=True,
            postgresql_where=sa.text("type = 'spread'"),
        ),
        sa.Index(None, "type", postgresql_where=sa.text("active")),
        sa.Index(None, "user_id", unique=True, postgresql_where=sa.text("type = 'portfolio'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    symbol: Mapped[str | None] = mapped_column(sa.ForeignKey("instruments.symbol"))
    condition: Mapped[Condition | None]
    price: Mapped[Decimal | None]
    pips: Mapped[Decimal | None]
    window_minutes: Mapped[int | None]
    note: Mapped[str | None]
    symbols: Mapped[list[str]] = mapped_column(ARRAY(sa.Text), server_default="{}")
    keyword: Mapped[str | None]
    keyword_tokens: Mapped[list[str] | None] = mapped_column(ARRAY(sa.Text))
    # The matching articles that await a news alert's next push.
    held_article_ids: Mapped[list[uuid.UUID] | None] = mapped_column(ARRAY(sa.Uuid))
    # The spread from which a spread alert's symbol counted as wide at its activation.
    wide_pips: Mapped[float | None]
    event_id: Mapped[uuid.UUID | None] = mapped_column(
        sa.ForeignKey("economic_events.id", ondelete="CASCADE"), index=True
    )
    # Whether a reminder covers every later event of its event's series too.
    repeats: Mapped[bool] = mapped_column(server_default=sa.false())
    # The event's time when last seen. None if the reminder repeats or the user switched it off.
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

    @property
    def upcoming_events(self) -> Sequence[EconomicEvent]:
        """The next events of a repeating reminder's series, earliest first."""
        if not self.repeats or self.event is None:
            return []
        statement = sa.select(EconomicEvent).where(
            EconomicEvent.series_key == self.event.series_key,
            EconomicEvent.time > get_utc_now(),
            ~EconomicEvent.cancelled,
            ~EconomicEvent.all_day,
        )
        ordered = statement.order_by(EconomicEvent.time).limit(MAX_UPCOMING_EVENT_COUNT)
        return db.session.scalars(ordered).all()


class SentReminder(Model):
    """Prevents a repeat of a reminder, also when two alerts of one user cover its event."""

    __tablename__ = "sent_reminders"

    user_id: Mapped[uuid.UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    event_time: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    lead_minutes: Mapped[int] = mapped_column(primary_key=True)
