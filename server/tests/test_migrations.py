from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tickwire.core.database import db


def test_migrations_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
