"""Encrypted files under DOCUMENT_STORAGE_URL, each named by its document's id."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import fsspec
from botocore.exceptions import BotoCoreError
from cryptography.fernet import Fernet, MultiFernet

from tickwire.context import get_settings
from tickwire.gateways.errors import GatewayUnavailableError

LOCAL_OPTIONS = {"auto_mkdir": True}
S3_OPTIONS = {"use_listings_cache": False}


def create_cipher() -> MultiFernet:
    keys = get_settings().document_encryption_keys
    return MultiFernet([Fernet(key.get_secret_value()) for key in keys])


@contextmanager
def locate_file(document_id: uuid.UUID) -> Iterator[tuple[fsspec.AbstractFileSystem, str]]:
    url = f"{get_settings().document_storage_url.rstrip('/')}/{document_id}"
    try:
        yield fsspec.url_to_fs(url, **(S3_OPTIONS if url.startswith("s3:") else LOCAL_OPTIONS))
    except (OSError, BotoCoreError) as error:
        raise GatewayUnavailableError(f"Storage failed for document {document_id}.") from error


def write_file(document_id: uuid.UUID, content: bytes) -> None:
    with locate_file(document_id) as (file_system, path):
        file_system.pipe_file(path, create_cipher().encrypt(content))


def read_file(document_id: uuid.UUID) -> bytes:
    with locate_file(document_id) as (file_system, path):
        return create_cipher().decrypt(file_system.cat_file(path))


def delete_file(document_id: uuid.UUID) -> None:
    with locate_file(document_id) as (file_system, path), suppress(FileNotFoundError):
        file_system.rm_file(path)
