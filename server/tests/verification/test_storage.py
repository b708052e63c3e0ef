import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import botocore.session
import pytest
import requests
import time_machine
from cryptography.fernet import Fernet
from moto.server import ThreadedMotoServer
from pydantic import ValidationError

from tests.support import find_free_port, wait_until
from tests.verification.support import PDF, get_statuses, submit_file, upload_file
from tickwire.core.context import get_settings
from tickwire.core.database import get_utc_now
from tickwire.gateways.container import get_gateways
from tickwire.gateways.document_store import DocumentStoreSettings, create_document_store
from tickwire.verification.settings import DocumentSettings
from tickwire.verification.storage import delete_due_files

BUCKET = "documents"
GUNICORN_OPTIONS = ["--worker-class=gevent", "--no-control-socket"]
S3_APP_MODULE = """
from tickwire_dev.entry import app
from tickwire.gateways.document_store import create_document_store
app.extensions["gateways"].document_store = create_document_store("s3://documents/clients")
"""


@pytest.fixture
def storage_directory(app, monkeypatch, tmp_path):
    monkeypatch.setattr(
        get_gateways(), "document_store", create_document_store(str(tmp_path / "documents"))
    )
    return tmp_path / "documents"


@pytest.fixture
def s3(monkeypatch):
    """A client of an S3 server on loopback, which the AWS variables of this process name."""
    server = ThreadedMotoServer("127.0.0.1", find_free_port(), verbose=False)
    server.start()
    monkeypatch.setenv("AWS_ENDPOINT_URL", "http://{}:{}".format(*server.get_host_and_port()))
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    s3_client = botocore.session.Session().create_client("s3")
    s3_client.create_bucket(Bucket=BUCKET)
    yield s3_client
    server.stop()


@pytest.fixture
def gevent_api_url(app, environment, s3, tmp_path):
    """The api on gunicorn's gevent worker, storing documents in S3."""
    (tmp_path / "s3_app.py").write_text(S3_APP_MODULE)
    address = f"127.0.0.1:{find_free_port()}"
    variables = {
        "DATABASE_URL": environment.database_url,
        "REDIS_URL": environment.redis_url,
        "DEV_STATE_DIRECTORY": str(environment.state_directory),
        "DEV_API_PORT": str(environment.api_port),
        "DEV_STAND_IN_PORT": str(environment.stand_in_port),
        "PYTHONPATH": os.pathsep.join([str(tmp_path), *sys.path]),
    }
    command = [sys.executable, "-m", "gunicorn", *GUNICORN_OPTIONS, "-b", address, "s3_app:app"]
    with subprocess.Popen(command, env=os.environ | variables, cwd=tmp_path) as process:
        try:
            wait_until(lambda: is_serving(f"http://{address}"), timeout_seconds=90)
            yield f"http://{address}/api"
        finally:
            process.terminate()


def is_serving(url):
    try:
        return bool(requests.get(url, timeout=5).status_code)
    except requests.RequestException:
        return False


def list_file_names(directory):
    return [path.name for path in directory.iterdir()]


def test_file_is_encrypted_at_rest(client, storage_directory):
    key = get_settings(DocumentSettings).document_encryption_keys[0].get_secret_value()

    ciphertext = (storage_directory / upload_file(client).json["id"]).read_bytes()

    assert Fernet(key).decrypt(ciphertext) == PDF


def test_short_key_is_refused():
    with pytest.raises(ValidationError):
        DocumentSettings(document_encryption_keys="short")


def test_unknown_storage_scheme_is_refused():
    with pytest.raises(ValidationError):
        DocumentStoreSettings(document_storage_url="memory://documents")


def test_sweep_deletes_only_the_replaced_file(client, storage_directory):
    upload_file(client)
    current_id = upload_file(client).json["id"]

    delete_due_files()

    assert list_file_names(storage_directory) == [current_id]


def test_sweep_deletes_a_file_whose_upload_was_never_committed(client, storage_directory):
    current_id = submit_file(client)
    upload_file(client)

    with time_machine.travel(get_utc_now() + timedelta(hours=2)):
        delete_due_files()

    assert list_file_names(storage_directory) == [str(current_id)]


def test_failed_deletion_is_retried(client, storage_directory):
    replaced_path = storage_directory / upload_file(client).json["id"]
    upload_file(client)
    replaced_path.unlink()
    replaced_path.mkdir()
    delete_due_files()
    replaced_path.rmdir()
    replaced_path.touch()

    with time_machine.travel(get_utc_now() + timedelta(minutes=1)):
        delete_due_files()

    assert not replaced_path.exists()


def test_storage_outage_is_reported_and_stores_no_document(client, storage_directory):
    storage_directory.write_text("A file where the directory should be.")

    assert upload_file(client).json["reason"] == "unavailable"
    assert get_statuses(client) == {}


def test_gevent_worker_stores_concurrent_uploads_in_s3(
    client, other_client, gevent_api_url, s3, monkeypatch
):
    def upload_and_download(api_client):
        options = {"headers": {"Authorization": f"Bearer {api_client.token}"}, "timeout": 60}
        url = f"{gevent_api_url}/documents"
        document = requests.post(url, {"kind": "address"}, files={"file": PDF}, **options).json()
        assert requests.get(f"{url}/{document['id']}/file", **options).content == PDF
        return f"clients/{document['id']}"

    upload_and_download(client)
    with ThreadPoolExecutor() as executor:
        expected_keys = set(executor.map(upload_and_download, [client, other_client]))
    monkeypatch.setattr(
        get_gateways(), "document_store", create_document_store(f"s3://{BUCKET}/clients")
    )
    delete_due_files()

    assert {item["Key"] for item in s3.list_objects_v2(Bucket=BUCKET)["Contents"]} == expected_keys
