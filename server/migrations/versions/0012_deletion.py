"""Users whose records are retained after they deleted their data."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("users", sa.Column("deleted_at", sa.DateTime(timezone=True), index=True))
    op.alter_column("users", "google_sub", nullable=True)
    op.create_check_constraint(
        "deleted_at", "users", "(google_sub IS NULL) = (deleted_at IS NOT NULL)"
    )
