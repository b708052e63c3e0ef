"""One table for the idempotency keys of all resources."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"

RESOURCES_BY_TABLE = {
    "trading_accounts": "accounts",
    "transactions": "transactions",
    "follows": "follows",
}


def upgrade() -> None:
    op.create_table(
        "submissions",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("resource", sa.String(32), primary_key=True),
        sa.Column("idempotency_key", sa.Text(), primary_key=True),
        sa.Column("request_hash", sa.Text()),
        sa.Column("record_id", sa.Uuid()),
    )
    for table, resource in RESOURCES_BY_TABLE.items():
        op.execute(
            "INSERT INTO submissions "
            f"SELECT user_id, '{resource}', idempotency_key, request_hash, id FROM {table}"
        )
        op.drop_column(table, "idempotency_key")
        op.drop_column(table, "request_hash")
    # The dropped unique constraints also served the lookups by user.
    op.create_index(None, "trading_accounts", ["user_id"])
    op.create_index(None, "follows", ["user_id"])
