import uuid

import flask_migrate
import pytest
import sqlalchemy as sa

from tests.stack.servers import create_isolated_app
from tickwire.core.database import atomic, db
from tickwire.core.errors import GatewayUnavailableError
from tickwire.verification import storage
from tickwire_dev.database import create_database_if_missing, drop_database

RELEASED_REVISION = "0012"
INSERT_DELETION = sa.text("INSERT INTO document_file_deletions VALUES (:id, '2020-01-01')")


@pytest.fixture
def released_database(environment):
    url = f"{environment.database_url}_documents"
    create_database_if_missing(url)
    with create_isolated_app(environment.model_copy(update={"database_url": url})).app_context():
        flask_migrate.upgrade(revision=RELEASED_REVISION)
        yield
    drop_database(url)


def test_file_deletion_scheduled_before_the_upgrade_is_carried_out(released_database):
    document_id = uuid.uuid4()
    storage.write_file(document_id, b"Replaced")
    with atomic():
        db.session.execute(INSERT_DELETION, {"id": document_id})

    flask_migrate.upgrade()
    storage.delete_due_files()

    with pytest.raises(GatewayUnavailableError):
        storage.read_file(document_id)
