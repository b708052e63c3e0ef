"""Instruments, with the default catalogue, candles, spreads and last quotes."""

from decimal import Decimal

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

SYMBOLS_BY_GROUP = {
    "major": "EUR/USD GBP/USD USD/JPY USD/CHF AUD/USD USD/CAD NZD/USD",
    "minor": """
        EUR/GBP EUR/JPY EUR/CHF EUR/AUD EUR/CAD EUR/NZD GBP/JPY GBP/CHF GBP/AUD GBP/CAD GBP/NZD
        AUD/JPY AUD/CHF AUD/CAD AUD/NZD NZD/JPY NZD/CHF NZD/CAD CAD/JPY CAD/CHF CHF/JPY
    """,
    "exotic": """
        USD/CNH USD/HKD USD/SGD USD/THB USD/MXN USD/ZAR USD/TRY USD/PLN USD/CZK USD/HUF USD/SEK
        USD/NOK USD/DKK USD/ILS EUR/PLN EUR/CZK EUR/HUF EUR/SEK EUR/NOK EUR/TRY EUR/ZAR EUR/SGD
        GBP/SGD GBP/ZAR SGD/JPY ZAR/JPY
    """,
    "metal": "XAU/USD XAG/USD XPT/USD XPD/USD XAU/EUR XAG/EUR",
}
METAL_CONTRACT_SIZES = {"XAU": 100, "XAG": 5000, "XPT": 100, "XPD": 100}


def get_digits(base: str, quote: str) -> int:
    if base in METAL_CONTRACT_SIZES:
        return 3 if base == "XAG" else 2
    return {"JPY": 3, "HUF": 4}.get(quote, 5)


def build_default_catalogue() -> list[dict[str, object]]:
    rows: list[dict[str, object]] = []
    for group, symbols in SYMBOLS_BY_GROUP.items():
        for symbol in symbols.split():
            base, quote = symbol.split("/")
            rows.append(
                {
                    "symbol": symbol,
                    "provider_symbol": symbol,
                    "group": group,
                    "pip_size": Decimal("0.01" if group == "metal" or quote == "JPY" else "0.0001"),
                    "contract_size": METAL_CONTRACT_SIZES.get(base, 100_000),
                    "digits": get_digits(base, quote),
                    "position": len(rows),
                    "active": True,
                }
            )
    return rows


def upgrade() -> None:
    instruments = op.create_table(
        "instruments",
        sa.Column("symbol", sa.Text(), primary_key=True),
        sa.Column("provider_symbol", sa.Text(), nullable=False),
        sa.Column("group", sa.String(32), nullable=False),
        sa.Column("pip_size", sa.Numeric(), nullable=False),
        sa.Column("contract_size", sa.Integer(), nullable=False),
        sa.Column("digits", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
    )
    op.bulk_insert(instruments, build_default_catalogue())
    op.create_table(
        "candles",
        sa.Column("symbol", sa.Text(collation="C"), primary_key=True),
        sa.Column("frame", sa.String(32), primary_key=True),
        sa.Column("t", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("o", sa.Double(), nullable=False),
        sa.Column("h", sa.Double(), nullable=False),
        sa.Column("l", sa.Double(), nullable=False),
        sa.Column("c", sa.Double(), nullable=False),
    )
    op.create_table(
        "minute_spreads",
        sa.Column("symbol", sa.Text(collation="C"), primary_key=True),
        sa.Column("t", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("mean", sa.Double(), nullable=False),
        sa.Column("peak", sa.Double(), nullable=False),
    )
    op.create_table(
        "last_quotes",
        sa.Column("symbol", sa.Text(), sa.ForeignKey("instruments.symbol"), primary_key=True),
        sa.Column("bid", sa.Double(), nullable=False),
        sa.Column("ask", sa.Double(), nullable=False),
        sa.Column("ts", sa.DateTime(timezone=True), nullable=False),
    )
