"""Staff members, their roles and sessions, and the audit log."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

# ON DELETE SET NULL runs as a trigger, so only that update has a trigger depth above 1.
PROTECT_AUDIT_ENTRY = """
CREATE FUNCTION protect_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND pg_trigger_depth() > 1 AND NEW.client_id IS NULL THEN
        NEW := OLD;
        NEW.client_id := NULL;
        NEW.note := NULL;
        RETURN NEW;
    END IF;
    RAISE EXCEPTION 'audit_entries is append-only' USING ERRCODE = 'restrict_violation';
END
$$
"""


def create_staff_member_column() -> sa.Column[object]:
    foreign_key = sa.ForeignKey("staff_members.id", ondelete="CASCADE")
    return sa.Column("staff_member_id", sa.Uuid(), foreign_key, nullable=False)


def upgrade() -> None:
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, unique=True),
        sa.Column("google_sub", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "role_grants",
        create_staff_member_column(),
        sa.Column("role", sa.String(32), nullable=False),
        sa.PrimaryKeyConstraint("staff_member_id", "role"),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_staff_member_column(),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_staff_sessions_staff_member_id", "staff_member_id"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("staff_email", sa.Text(), index=True),
        sa.Column("action", sa.String(32), nullable=False, index=True),
        sa.Column("subject_id", sa.Text()),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "client_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("note", sa.Text()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.execute(PROTECT_AUDIT_ENTRY)
    op.execute(
        "CREATE TRIGGER protect_audit_entry BEFORE UPDATE OR DELETE ON audit_entries"
        " FOR EACH ROW EXECUTE FUNCTION protect_audit_entry()"
    )
