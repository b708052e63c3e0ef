"""Derives the country, series and category of stored events again, and marks unlisted ones."""

import re
from types import SimpleNamespace
from typing import Any

import sqlalchemy as sa
from alembic import op

from tickwire.economic_calendar.countries import EURO_AREA, find_euro_member
from tickwire.economic_calendar.series import assign_series_keys, build_series_key
from tickwire.economic_calendar.titles import derive_category

revision = "0017"
down_revision = "0016"

# A stored category that these do not explain came from the source's own column, and is kept.
PREVIOUS_CATEGORY_PATTERNS = {
    "holiday": r"holiday",
    "speech": r"speaks|speech|testif|testimony",
    "housing": (
        r"hous(e|ing)\b|\bhome\b|\bn?hpi\b|mortgage|building (permit|approval|consent)"
        r"|construction (spending|output|work)"
    ),
    "employment": (r"employ|payroll|\bjobs?\b|jobless|claimant|earnings|wage|labou?r|productivity"),
    "inflation": r"inflation|\b(cpi|hicp|[si]?ppi|rpi|wpi|rmpi|fpi|pce)\b|price",
    "central_bank": (
        r"(interest|cash|funds|bank|policy|overnight|refinancing|prime|deposit|repo) rate"
        r"|rate (decision|statement)|monetary policy|central.bank|beige book|asset purchase"
        r"|\b(fomc|mpc|fpc|ecb|boe|boj|boc|rba|rbnz|snb|buba|pboc)\b"
    ),
    "energy": r"\b(oil|gas|gasoline|opec|energy|eia)\b|api weekly",
    "government": (
        r"auction|budget|borrowing|treasury|election|government|\bgovt\b|summit|\b(imf|g7|g20)\b"
    ),
    "growth": r"\bgdp\b|growth|leading ind|economic (forecasts|barometer)",
    "trade": (r"\btrade\b|current account|export|import|reserves|foreign|\btic\b|visitor"),
    "credit": (r"money (supply|stock)|monetary base|loan|lending|(sector|consumer) credit"),
    "consumer": r"consumer|retail|household|personal|card spending",
    "business": (
        r"\bpmi\b|manufactur|industr|business|services|orders|production|sentiment|confidence"
        r"|expectations|optimism|inventories|capacity|investment|capital|profits|sales|construction"
    ),
}


def derive_previous_category(title: str) -> str:
    for category, pattern in PREVIOUS_CATEGORY_PATTERNS.items():
        if re.search(pattern, title, re.IGNORECASE):
            return category
    return "other"


def get_source_value(event: SimpleNamespace, name: str) -> Any:
    return event.source_values.get(name, getattr(event, name))


def set_source_value(event: SimpleNamespace, name: str, value: str) -> None:
    """Set the field, or only its source value if an editor corrected it."""
    if name in event.source_values:
        event.source_values = event.source_values | {name: value}
    else:
        setattr(event, name, value)


def derive_fields(event: SimpleNamespace) -> None:
    title, country = get_source_value(event, "title"), get_source_value(event, "country")
    if country == EURO_AREA:
        country = find_euro_member(title) or EURO_AREA
        set_source_value(event, "country", country)
    if get_source_value(event, "category") == derive_previous_category(title):
        set_source_value(event, "category", derive_category("", title).value)
    event.series_key = build_series_key(country, title)
    event.is_unlisted = get_source_value(event, "cancelled")


def upgrade() -> None:
    op.add_column(
        "economic_events",
        sa.Column("is_unlisted", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    connection = op.get_bind()
    table = sa.Table("economic_events", sa.MetaData(), autoload_with=connection)
    rows = connection.execute(sa.select(table).order_by(table.c.id)).mappings().all()
    events: list[Any] = [SimpleNamespace(**row) for row in rows]
    for event in events:
        derive_fields(event)
    assign_series_keys(events)
    names = ["country", "category", "series_key", "source_values", "is_unlisted"]
    changes = [
        {"event_id": event.id} | {name: getattr(event, name) for name in names}
        for row, event in zip(rows, events, strict=True)
        if vars(event) != dict(row)
    ]
    if changes:
        connection.execute(sa.update(table).where(table.c.id == sa.bindparam("event_id")), changes)
