import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.verification.support import PDF, download_file, upload_file
from tickwire.core.context import get_settings
from tickwire.core.errors import GatewayUnavailableError
from tickwire.verification import storage
from tickwire.verification.settings import DocumentSettings

OLD_KEY, NEW_KEY = (SecretStr(Fernet.generate_key().decode()) for _ in range(2))


@pytest.fixture
def set_keys(app, monkeypatch):
    settings = get_settings(DocumentSettings)
    return lambda *keys: monkeypatch.setattr(settings, "document_encryption_keys", list(keys))


@pytest.fixture
def document_id(client, set_keys):
    """A document under OLD_KEY, after NEW_KEY has become the first key."""
    set_keys(OLD_KEY)
    document_id = upload_file(client).json["id"]
    set_keys(NEW_KEY, OLD_KEY)
    return document_id


def run_reencryption(app):
    return app.test_cli_runner().invoke(args=["documents", "reencrypt"], catch_exceptions=False)


def test_file_under_an_old_key_stays_readable(client, document_id):
    assert download_file(client, document_id).data == PDF


def test_old_key_can_be_removed_after_reencryption(app, client, document_id, set_keys):
    run_reencryption(app)

    set_keys(NEW_KEY)

    assert download_file(client, document_id).data == PDF


def test_second_run_rewrites_nothing(app, document_id):
    assert "1 encrypted again" in run_reencryption(app).stdout
    assert "0 encrypted again" in run_reencryption(app).stdout


def test_undecryptable_file_is_named_and_fails_the_command(app, document_id, set_keys):
    set_keys(NEW_KEY)

    result = run_reencryption(app)

    assert (result.exit_code, document_id in result.stderr) == (1, True)


def test_file_deleted_during_reencryption_is_not_restored(app, client, document_id, monkeypatch):
    decrypt_file = storage.decrypt_file

    def replace_document_then_decrypt(*arguments):
        upload_file(client)
        storage.delete_due_files()
        return decrypt_file(*arguments)

    monkeypatch.setattr(storage, "decrypt_file", replace_document_then_decrypt)

    run_reencryption(app)

    with pytest.raises(GatewayUnavailableError, match="No such file"):
        storage.read_file(document_id)
