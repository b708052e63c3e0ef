"""Trading accounts, reservations, transactions and what records their course."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

MONEY = sa.Numeric(18, 2)
ENUM = sa.String(32)
TIME = sa.DateTime(timezone=True)


def upgrade() -> None:
    create_accounts()
    create_transactions()
    create_transitions()
    create_payouts()
    create_incidents()


def build_client_record_items() -> list[sa.schema.SchemaItem]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", TIME, index=True),
        sa.Column("created_at", TIME, nullable=False),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    ]


def build_account_column() -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("trading_accounts.id")
    return sa.Column("account_id", sa.Uuid(), foreign_key, nullable=False, index=True)


def build_transaction_column(name: str, **options: Any) -> sa.Column[Any]:
    foreign_key = sa.ForeignKey("transactions.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, **options)


def create_accounts() -> None:
    op.create_table(
        "trading_accounts",
        *build_client_record_items(),
        sa.Column("type", ENUM, nullable=False),
        sa.Column("platform", ENUM, nullable=False),
        sa.Column("currency", ENUM, nullable=False),
        sa.Column("leverage", sa.Integer(), nullable=False),
        sa.Column("starting_balance", MONEY, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("login", sa.Text()),
        sa.Column("server", sa.Text()),
        sa.Column("balance", MONEY, nullable=False),
        sa.Column("free_margin", MONEY, nullable=False),
        sa.Column("balance_version", sa.BigInteger(), nullable=False),
        sa.Column("viewed_at", TIME),
        sa.CheckConstraint("status <> 'active' OR login IS NOT NULL", name="active_has_login"),
        sa.CheckConstraint("type = 'demo' OR starting_balance = 0", name="live_starts_empty"),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_account_column(),
        sa.Column("amount", MONEY, nullable=False),
        sa.CheckConstraint("amount > 0", name="amount_positive"),
    )


def create_transactions() -> None:
    op.create_table(
        "transactions",
        *build_client_record_items(),
        build_account_column(),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("method", ENUM, nullable=False),
        sa.Column("amount", MONEY, nullable=False),
        sa.Column("requested_amount", MONEY, nullable=False),
        sa.Column("currency", ENUM, nullable=False),
        sa.Column("stage", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("reason", ENUM),
        sa.Column("note", sa.Text()),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("provider_ref", sa.Text()),
        sa.Column("checkout_url", sa.Text()),
        sa.Column("card_brand", sa.Text()),
        sa.Column("last_digits", sa.Text()),
        sa.Column("transfer_reference", sa.Text(), unique=True),
        sa.Column("expires_at", TIME),
        sa.Column("received_at", TIME),
        sa.CheckConstraint("amount > 0 AND requested_amount > 0", name="amounts_positive"),
        sa.Index(None, "user_id", "created_at", "id"),
        sa.Index(None, "stage", "created_at"),
    )


def create_transitions() -> None:
    op.create_table(
        "transaction_transitions",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        build_transaction_column("transaction_id", nullable=False, index=True),
        sa.Column("stage", ENUM, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("amount", MONEY, nullable=False),
        sa.Column("reason", ENUM),
        sa.Column("note", sa.Text()),
        sa.Column("staff_email", sa.Text()),
        sa.Column("created_at", TIME, nullable=False),
    )
    # The depth is above 0 in a cascade, so a row can still be deleted with its transaction.
    op.execute("""
        CREATE FUNCTION refuse_transition_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE restrict_violation USING MESSAGE = 'transaction_transitions is append-only';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON transaction_transitions
        FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_transition_change()
    """)


def create_payouts() -> None:
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_transaction_column("transaction_id", nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("method", ENUM, nullable=False),
        sa.Column("amount", MONEY, nullable=False),
        sa.Column("status", ENUM, nullable=False),
        sa.Column("reference", sa.Text()),
        build_transaction_column("deposit_id", index=True),
        sa.Column("card_brand", sa.Text()),
        sa.Column("last_digits", sa.Text()),
        sa.Column("account_holder", sa.Text()),
        sa.Column("iban", sa.Text()),
        sa.Column("account_number", sa.Text()),
        sa.Column("bic", sa.Text()),
        sa.Column("claimed_by", sa.Text()),
        sa.Column("staff_email", sa.Text()),
        sa.UniqueConstraint("transaction_id", "position"),
        sa.CheckConstraint("amount > 0", name="amount_positive"),
        sa.CheckConstraint("(method = 'card') = (deposit_id IS NOT NULL)", name="card_has_deposit"),
    )


def create_incidents() -> None:
    op.create_table(
        "payment_incidents",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_transaction_column("transaction_id", nullable=False, index=True),
        sa.Column("kind", ENUM, nullable=False),
        sa.Column("amount", MONEY),
        sa.Column("currency", sa.Text()),
        sa.Column("resolved_at", TIME, index=True),
        sa.Column("staff_email", sa.Text()),
        sa.Column("note", sa.Text()),
        sa.Column("created_at", TIME, nullable=False),
        sa.Index(
            None,
            "transaction_id",
            "kind",
            unique=True,
            postgresql_where=sa.text("resolved_at IS NULL OR kind <> 'credit_refused'"),
        ),
    )
