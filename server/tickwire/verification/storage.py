"""Encrypted files under DOCUMENT_STORAGE_URL, each named by its document's id."""

import logging
import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from functools import lru_cache
from pathlib import Path
from urllib.parse import urlsplit

import botocore.session
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from cryptography.fernet import Fernet, MultiFernet

from tickwire.core.context import get_settings
from tickwire.core.errors import GatewayUnavailableError
from tickwire.verification.settings import DocumentSettings

logger = logging.getLogger(__name__)

S3_CONFIG = Config(connect_timeout=3, read_timeout=5, retries={"total_max_attempts": 2})


class DirectoryStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write(self, name: str, content: bytes) -> None:
        self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        with (self.directory / name).open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())

    def read(self, name: str) -> bytes:
        return (self.directory / name).read_bytes()

    def delete(self, name: str) -> None:
        (self.directory / name).unlink(missing_ok=True)


class S3Store:
    """Uses botocore's blocking client: asyncio clients such as s3fs fail under gevent."""

    def __init__(self, bucket: str, prefix: str) -> None:
        self.client = botocore.session.Session().create_client("s3", config=S3_CONFIG)
        self.bucket = bucket
        self.prefix = prefix

    def get_location(self, name: str) -> dict[str, str]:
        return {"Bucket": self.bucket, "Key": f"{self.prefix}/{name}".lstrip("/")}

    def write(self, name: str, content: bytes) -> None:
        self.client.put_object(**self.get_location(name), Body=content)

    def read(self, name: str) -> bytes:
        return bytes(self.client.get_object(**self.get_location(name))["Body"].read())

    def delete(self, name: str) -> None:
        self.client.delete_object(**self.get_location(name))


@lru_cache(maxsize=1)
def create_store(storage_url: str) -> DirectoryStore | S3Store:
    url = urlsplit(storage_url)
    if url.scheme == "s3":
        return S3Store(url.netloc, url.path.strip("/"))
    return DirectoryStore(Path(storage_url.removeprefix("file://")))


@contextmanager
def open_store() -> Iterator[DirectoryStore | S3Store]:
    try:
        yield create_store(get_settings(DocumentSettings).document_storage_url)
    except (OSError, BotoCoreError, ClientError) as error:
        logger.exception("The document storage failed.")
        raise GatewayUnavailableError("The document storage failed.") from error


def create_cipher() -> MultiFernet:
    keys = get_settings(DocumentSettings).document_encryption_keys
    return MultiFernet([Fernet(key.get_secret_value()) for key in keys])


def write_file(document_id: uuid.UUID, content: bytes) -> None:
    with open_store() as store:
        store.write(str(document_id), create_cipher().encrypt(content))


def read_file(document_id: uuid.UUID) -> bytes:
    with open_store() as store:
        return create_cipher().decrypt(store.read(str(document_id)))


def delete_file(document_id: uuid.UUID) -> None:
    with open_store() as store:
        store.delete(str(document_id))
