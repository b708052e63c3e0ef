"""Move, news and spread alerts, notes, repeating reminders and the inbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0024"
down_revision = "0023"

CHECKS = {
    "symbol": "(type IN ('price', 'move', 'spread')) = (symbol IS NOT NULL)",
    "price_fields": "num_nonnulls(condition, price) = CASE type WHEN 'price' THEN 2 ELSE 0 END",
    "move_fields": "num_nonnulls(pips, window_minutes) = CASE type WHEN 'move' THEN 2 ELSE 0 END",
    "positive_pips": "pips > 0",
    "window_minutes": "window_minutes IN (1, 5, 15, 60)",
    "news_fields": "(type = 'news') = (keyword IS NOT NULL OR cardinality(symbols) > 0)",
    "spread_fields": "(type = 'spread') = (wide_pips IS NOT NULL)",
    "event_id": "(type IN ('event', 'spread')) = (event_id IS NOT NULL)",
    "reminder_fields": (
        "(type IN ('event', 'portfolio')) = (lead_minutes IS NOT NULL OR sends_figure)"
    ),
}
REPLACE_TRIGGER_FUNCTION = """
    CREATE OR REPLACE FUNCTION notify_price_alert_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF coalesce(NEW.symbol, OLD.symbol) IS NOT NULL THEN
            PERFORM pg_notify('price_alert_changes', coalesce(NEW.id, OLD.id)::text);
        END IF;
        RETURN NULL;
    END $$
"""


def upgrade_alerts() -> None:
    op.add_column("alerts", sa.Column("pips", sa.Numeric()))
    op.add_column("alerts", sa.Column("window_minutes", sa.Integer()))
    op.add_column("alerts", sa.Column("note", sa.Text()))
    op.add_column(
        "alerts", sa.Column("symbols", ARRAY(sa.Text()), nullable=False, server_default="{}")
    )
    op.add_column("alerts", sa.Column("keyword", sa.Text()))
    op.add_column("alerts", sa.Column("keyword_tokens", ARRAY(sa.Text())))
    op.add_column("alerts", sa.Column("held_article_ids", ARRAY(sa.Uuid())))
    op.add_column("alerts", sa.Column("wide_pips", sa.Double()))
    op.add_column(
        "alerts", sa.Column("repeats", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    for name in ("price_fields", "event_id", "reminder_fields"):
        op.drop_constraint(op.f(f"ck_alerts_{name}"), "alerts")
    for name, condition in CHECKS.items():
        op.create_check_constraint(op.f(f"ck_alerts_{name}"), "alerts", condition)
    op.drop_constraint(op.f("uq_alerts_user_id_event_id"), "alerts")
    for columns, condition in [
        (["user_id", "event_id"], "type = 'event'"),
        (["user_id", "event_id", "symbol"], "type = 'spread'"),
    ]:
        op.create_index(None, "alerts", columns, unique=True, postgresql_where=sa.text(condition))
    op.create_index(None, "alerts", ["type"], postgresql_where=sa.text("active"))
    op.execute(REPLACE_TRIGGER_FUNCTION)


def upgrade() -> None:
    upgrade_alerts()
    op.add_column("articles", sa.Column("breaking_at", sa.DateTime(timezone=True)))
    op.create_index(
        None, "articles", ["breaking_at"], postgresql_where=sa.text("breaking_at IS NOT NULL")
    )
    op.create_table(
        "inbox_entries",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False, server_default=sa.false()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Index(None, "user_id", "created_at", "id"),
    )
