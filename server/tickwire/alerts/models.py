import uuid
from datetime import datetime
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.database import CreatedAt, Model, UuidPrimaryKey


class AlertType(StrEnum):
    PRICE = "price"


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
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[uuid.UUID] = mapped_column(sa.ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    symbol: Mapped[str | None] = mapped_column(sa.ForeignKey("instruments.symbol"))
    condition: Mapped[Condition | None]
    price: Mapped[Decimal | None]
    active: Mapped[bool] = mapped_column(default=True)
    fired_at: Mapped[datetime | None]
    # Incremented by each edit, so that the feed cannot fire a level that has been replaced.
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]
