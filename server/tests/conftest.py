"""Every test runs on a migrated PostgreSQL database, on Redis and against the HTTP stand-ins."""

import os
import threading
import uuid
from datetime import timedelta
from pathlib import Path
from urllib.parse import urlsplit

import flask_migrate
import hypothesis
import pytest
import sqlalchemy as sa
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from werkzeug.serving import make_server

from tests.stack.servers import run_redis
from tests.support import ApiClient, find_free_port
from tickwire.auth.service import create_session, upsert_user
from tickwire.core.context import get_redis
from tickwire.core.database import db, get_utc_now
from tickwire.market.models import Instrument
from tickwire_dev.app import create_dev_app
from tickwire_dev.database import create_database_if_missing, drop_database
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.google import get_test_identity
from tickwire_dev.stand_ins import create_stand_in_app

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=50,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.load_profile("seeded")


def replace_path(url, path):
    return urlsplit(url)._replace(path=f"/{path}").geturl()


@pytest.fixture(scope="session")
def redis_url():
    with run_redis() as server:
        yield server.url


@pytest.fixture(scope="session")
def environment(tmp_path_factory, redis_url):
    """Uses a database of its own on the server at DATABASE_URL, and a private Redis."""
    database_url = os.environ.get("DATABASE_URL", "postgresql://localhost")
    environment = DevEnvironment(
        DATABASE_URL=replace_path(database_url, f"tickwire_test_{uuid.uuid4().hex[:8]}"),
        REDIS_URL=redis_url,
        state_directory=tmp_path_factory.mktemp("state"),
        api_port=find_free_port(),
        stand_in_port=find_free_port(),
        public_host="127.0.0.1",
    )
    create_database_if_missing(environment.database_url)
    yield environment
    drop_database(environment.database_url)


@pytest.fixture(scope="session")
def migrated_app(environment):
    stand_ins = make_server(
        "127.0.0.1", environment.stand_in_port, create_stand_in_app(environment), threaded=True
    )
    threading.Thread(target=stand_ins.serve_forever, daemon=True).start()
    app = create_dev_app(environment)
    with app.app_context():
        flask_migrate.upgrade()
    yield app
    stand_ins.shutdown()


@pytest.fixture(scope="session")
def default_catalogue(migrated_app):
    with migrated_app.app_context():
        return [dict(row) for row in db.session.execute(sa.select(Instrument.__table__)).mappings()]


@pytest.fixture
def app(migrated_app, default_catalogue):
    """The app with its context pushed, holding only the default catalogue."""
    with migrated_app.app_context():
        table_names = ", ".join(f'"{name}"' for name in db.metadata.tables)
        db.session.execute(sa.text(f"TRUNCATE {table_names} RESTART IDENTITY"))
        db.session.execute(sa.insert(Instrument), default_catalogue)
        db.session.commit()
        get_redis().flushdb()
        yield migrated_app


@pytest.fixture
def certificate_file(tmp_path):
    """A self-signed certificate for `localhost`, with its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now, day = get_utc_now(), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - day, now + day)
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_text = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path = tmp_path / "certificate.pem"
    path.write_bytes(certificate.public_bytes(pem) + key_text)
    return path


@pytest.fixture
def guest(app):
    return ApiClient(app)


@pytest.fixture
def create_client(app):
    """Returns a function that signs a user in and returns their API client."""

    def create(email):
        user = upsert_user(get_test_identity(email))
        return ApiClient(app, user=user, token=create_session(user))

    return create


@pytest.fixture
def client(create_client):
    return create_client("client@example.test")


@pytest.fixture
def other_client(create_client):
    return create_client("other@example.test")


@pytest.fixture(scope="session")
def sample_directory():
    if "SAMPLE_DATA_DIRECTORY" not in os.environ:
        pytest.skip("SAMPLE_DATA_DIRECTORY is not set")
    return Path(os.environ["SAMPLE_DATA_DIRECTORY"])
