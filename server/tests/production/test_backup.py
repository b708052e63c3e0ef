"""The backup and restore of docs/deployment.md."""

import shutil
import subprocess

import pytest
from cryptography.fernet import Fernet

from tests.conftest import replace_path
from tickwire_dev.database import create_database_if_missing

pytestmark = pytest.mark.xdist_group("production")


def read_client_data(trader):
    document_id = trader.get("/documents").json["items"][0]["id"]
    file_response = trader.get(f"/documents/{document_id}/file")
    assert file_response.status_code == 200
    return file_response.data, trader.get("/profile").json, trader.get_ledger()


def test_restored_backup_serves_the_same_money_and_documents(deployment, trader, tmp_path):
    trader.complete_deposit()
    expected_data = read_client_data(trader)
    variables, dump_path = deployment.variables, tmp_path / "tickwire.dump"
    restored_url = replace_path(variables["DATABASE_URL"], "restored")

    dump = ["pg_dump", "--format=custom", f"--file={dump_path}", variables["DATABASE_URL"]]
    subprocess.run(dump, check=True)
    shutil.copytree(variables["DOCUMENT_STORAGE_URL"], tmp_path / "documents")
    create_database_if_missing(restored_url)
    restore = ["pg_restore", "--no-owner", "--single-transaction", f"--dbname={restored_url}"]
    subprocess.run([*restore, dump_path], check=True)

    with deployment.run_second_api(
        DATABASE_URL=restored_url,
        REDIS_URL=replace_path(variables["REDIS_URL"], 1),
        DOCUMENT_STORAGE_URL=str(tmp_path / "documents"),
        DOCUMENT_ENCRYPTION_KEYS=(
            f"{Fernet.generate_key().decode()},{variables['DOCUMENT_ENCRYPTION_KEYS']}"
        ),
    ) as api:
        trader.url = api.url
        assert read_client_data(trader) == expected_data
