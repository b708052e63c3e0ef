"""Delivery by token, one reminder for each user and event, and the state that follows an event."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0022"
down_revision = "0021"

# The latest active duplicate remains. It sends the figure if any active duplicate did.
MERGE_DUPLICATE_REMINDERS = """
    UPDATE alerts SET sends_figure = true
    WHERE active AND (user_id, event_id) IN (
        SELECT user_id, event_id FROM alerts WHERE active AND sends_figure
    );
    DELETE FROM alerts WHERE id IN (
        SELECT id FROM (
            SELECT id, row_number() OVER (
                PARTITION BY user_id, event_id
                ORDER BY active DESC, lead_minutes IS NULL, activated_at DESC, id
            ) AS rank
            FROM alerts WHERE event_id IS NOT NULL
        ) AS ranked WHERE rank > 1
    )
"""
SET_EVENT_TIMES = """
    UPDATE alerts SET event_time = economic_events.time FROM economic_events
    WHERE economic_events.id = event_id
        AND (active OR fired_at IS NOT NULL AND NOT sends_figure AND NOT cancelled)
"""


def upgrade() -> None:
    op.add_column(
        "notifications",
        sa.Column("completed_tokens", ARRAY(sa.Text()), nullable=False, server_default="{}"),
    )
    op.alter_column("notifications", "next_attempt_at", nullable=True)

    op.execute(MERGE_DUPLICATE_REMINDERS)
    op.create_unique_constraint(None, "alerts", ["user_id", "event_id"])
    op.add_column("alerts", sa.Column("event_time", sa.DateTime(timezone=True)))
    op.add_column(
        "alerts", sa.Column("suspended", sa.Boolean(), nullable=False, server_default=sa.false())
    )
    op.add_column("alerts", sa.Column("notice_due_at", sa.DateTime(timezone=True)))
    op.create_index(None, "alerts", ["event_time"])
    op.execute(SET_EVENT_TIMES)
