"""Portfolios, price alerts and event reminders."""

import uuid

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0006"
down_revision = "0005"

# Firing an alert leaves its revision unchanged, so the feed is not told of its own writes.
CHANGE_TRIGGER = """
    CREATE FUNCTION notify_price_alert_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF coalesce(NEW.type, OLD.type) = 'price' THEN
            PERFORM pg_notify('price_alert_changes', coalesce(NEW.id, OLD.id)::text);
        END IF;
        RETURN NULL;
    END $$;

    CREATE TRIGGER notify_price_alert_change
    AFTER INSERT OR DELETE OR UPDATE OF revision ON alerts
    FOR EACH ROW EXECUTE FUNCTION notify_price_alert_change()
"""


def create_user_column() -> sa.Column[uuid.UUID]:
    foreign_key = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), foreign_key, nullable=False)


def upgrade() -> None:
    op.create_table(
        "portfolios",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_column(),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("symbols", ARRAY(sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.UniqueConstraint("user_id", "name_key"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 30", name="name_length"),
        sa.CheckConstraint("cardinality(symbols) <= 30", name="symbol_count"),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_column(),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("symbol", sa.Text(), sa.ForeignKey("instruments.symbol")),
        sa.Column("condition", sa.String(32)),
        sa.Column("price", sa.Numeric()),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("fired_at", sa.DateTime(timezone=True)),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.CheckConstraint("price > 0", name="positive_price"),
        sa.CheckConstraint(
            "num_nonnulls(symbol, condition, price) = CASE type WHEN 'price' THEN 3 ELSE 0 END",
            name="price_fields",
        ),
    )
    op.execute(CHANGE_TRIGGER)
