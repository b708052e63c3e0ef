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
        sa.Column(
            "event_id",
            sa.Uuid(),
            sa.ForeignKey("economic_events.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("lead_minutes", sa.Integer()),
        sa.Column("sends_figure", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fired_at", sa.DateTime(timezone=True)),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.CheckConstraint("price > 0", name="positive_price"),
        sa.CheckConstraint(
            "num_nonnulls(symbol, condition, price) = CASE type WHEN 'price' THEN 3 ELSE 0 END",
            name="price_fields",
        ),
        sa.CheckConstraint("(type = 'event') = (event_id IS NOT NULL)", name="event_id"),
        sa.CheckConstraint("lead_minutes IN (5, 15, 60)", name="lead_minutes"),
        sa.CheckConstraint(
            "(type <> 'price') = (lead_minutes IS NOT NULL OR sends_figure)", name="reminder_fields"
        ),
        sa.Index(None, "user_id", unique=True, postgresql_where=sa.text("type = 'portfolio'")),
    )
    op.execute(CHANGE_TRIGGER)
    op.create_table(
        "sent_reminders",
        create_user_column(),
        sa.Column("event_id", sa.Uuid()),
        sa.Column("event_time", sa.DateTime(timezone=True), index=True),
        sa.Column("lead_minutes", sa.Integer()),
        sa.PrimaryKeyConstraint("user_id", "event_id", "event_time", "lead_minutes"),
    )
