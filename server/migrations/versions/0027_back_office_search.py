"""Each client's folded name, and the indexes of the back office's lists."""

import sqlalchemy as sa
from alembic import op

revision = "0027"
down_revision = "0025"

# Accents, Arabic vowel signs, spaces, apostrophes, hyphens and name separators.
IGNORED_CHARACTERS = (
    r"[\u0300-\u036f\u064b-\u065f\u0640 ''`\u02bb\u02bc\u05f3\u2018\u2019"
    r"\u2010-\u2015\u00b7\u2022-]"
)
# `translate` handles the letters that Unicode does not decompose.
CREATE_FOLD_NAME = f"""
    CREATE FUNCTION fold_name(name text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN replace(
        translate(
            lower(regexp_replace(normalize(name, NFKD), '{IGNORED_CHARACTERS}', '', 'g')),
            'łđøıةى',
            'ldoiهي'
        ),
        'ß',
        'ss'
    )
"""


def upgrade() -> None:
    op.execute(CREATE_FOLD_NAME)
    folded_name = sa.Computed(
        "fold_name(first_name) || ' ' || fold_name(last_name)", persisted=True
    )
    op.add_column("profiles", sa.Column("folded_name", sa.Text(), folded_name, nullable=False))
    op.create_index("ix_users_created_at_id", "users", ["created_at", "id"])
    op.create_index("ix_payouts_reference", "payouts", [sa.text("lower(reference)")])
    op.create_index(
        "ix_payouts_pending",
        "payouts",
        ["transaction_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_articles_retracted",
        "articles",
        ["published_at", "id"],
        postgresql_where=sa.text("status = 'retracted'"),
    )
