"""Stores named files in a directory or an S3 bucket. A failure is GatewayUnavailableError."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path
from typing import Any, Protocol
from urllib.parse import urlsplit

import botocore.session
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, Field

from tickwire.core.errors import GatewayUnavailableError

S3_CONFIG = Config(connect_timeout=3, read_timeout=5, retries={"total_max_attempts": 2})


class DocumentStoreSettings(BaseModel):
    document_storage_url: str = Field(
        pattern=r"^(/|file:///|s3://).",
        description="Where encrypted documents are stored: an absolute directory, or "
        "`s3://bucket/prefix` when the server runs on several machines.",
    )


class DocumentStore(Protocol):
    def write_file(self, name: str, content: bytes) -> None:
        """Create or replace the file atomically."""

    def read_file(self, name: str) -> bytes: ...

    def delete_file(self, name: str) -> None:
        """Delete the file if it exists."""


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        raise GatewayUnavailableError(f"The document store failed: {error}") from error


class DirectoryDocumentStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    @translate_errors()
    def write_file(self, name: str, content: bytes) -> None:
        self._directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        partial_path = self._directory / f"{name}.{uuid.uuid4().hex}.partial"
        try:
            with partial_path.open("wb") as file:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
            partial_path.replace(self._directory / name)
        finally:
            partial_path.unlink(missing_ok=True)

    @translate_errors()
    def read_file(self, name: str) -> bytes:
        return (self._directory / name).read_bytes()

    @translate_errors()
    def delete_file(self, name: str) -> None:
        (self._directory / name).unlink(missing_ok=True)


class S3DocumentStore:
    """Uses botocore's blocking client, because asyncio clients such as s3fs fail under gevent."""

    def __init__(self, bucket: str, prefix: str) -> None:
        self._bucket = bucket
        self._prefix = prefix

    @cached_property
    def _client(self) -> Any:
        return botocore.session.Session().create_client("s3", config=S3_CONFIG)

    def _get_location(self, name: str) -> dict[str, str]:
        return {"Bucket": self._bucket, "Key": f"{self._prefix}/{name}".lstrip("/")}

    @translate_errors()
    def write_file(self, name: str, content: bytes) -> None:
        self._client.put_object(**self._get_location(name), Body=content)

    @translate_errors()
    def read_file(self, name: str) -> bytes:
        return bytes(self._client.get_object(**self._get_location(name))["Body"].read())

    @translate_errors()
    def delete_file(self, name: str) -> None:
        self._client.delete_object(**self._get_location(name))


def create_document_store(storage_url: str) -> DocumentStore:
    url = urlsplit(storage_url)
    if url.scheme == "s3":
        return S3DocumentStore(url.netloc, url.path.strip("/"))
    return DirectoryDocumentStore(Path(storage_url.removeprefix("file://")))
