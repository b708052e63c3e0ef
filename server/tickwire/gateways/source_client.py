"""Conditional HTTP GET with a total deadline and a limit on the decompressed size."""

import time
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated, Any, NamedTuple

import requests
import urllib3
from pydantic import Field
from werkzeug.http import parse_date

TIMEOUT_SECONDS = 15.0
MAX_BYTES = 10 * 1024 * 1024
CHUNK_BYTES = 64 * 1024
USER_AGENT = "Tickwire/1.0"
MAX_RETRY_AFTER = timedelta(days=1)

HeaderName = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$")]
HeaderValue = Annotated[str, Field(pattern=r"^[!-~][ -~]*$")]
RequestHeaders = Annotated[dict[HeaderName, HeaderValue], Field(repr=False)]
"""A source's setting for extra request headers, which may hold an API key."""


class FetchError(Exception):
    """The source gave no usable reply. The message omits the URL, which may hold an API key."""

    def __init__(self, cause: str, retry_after: timedelta = timedelta(0)) -> None:
        super().__init__(cause)
        self.retry_after = retry_after


class Validators(NamedTuple):
    etag: str | None = None
    last_modified: str | None = None


class Reply(NamedTuple):
    content: bytes
    validators: Validators


class SourceSession(requests.Session):
    """Omits `private_headers` after a redirect to another origin."""

    def __init__(self, private_headers: Mapping[str, str]) -> None:
        super().__init__()
        self.private_headers = private_headers
        self.headers.update({"User-Agent": USER_AGENT, **private_headers})

    def rebuild_auth(
        self, prepared_request: requests.PreparedRequest, response: requests.Response
    ) -> None:
        if self.should_strip_auth(response.url, prepared_request.url or ""):
            for name in self.private_headers:
                prepared_request.headers.pop(name, None)


def parse_retry_after(text: str) -> timedelta:
    """Read seconds or an HTTP date, up to MAX_RETRY_AFTER. Any other text gives no delay."""
    if text.isascii() and text.isdigit():
        return timedelta(seconds=min(float(text), MAX_RETRY_AFTER.total_seconds()))
    retry_time = parse_date(text)
    return min(retry_time - datetime.now(UTC), MAX_RETRY_AFTER) if retry_time else timedelta(0)


def close_redirect(response: requests.Response, **kwargs: Any) -> None:
    """Discard the body of a redirect, which requests would read without a limit."""
    if response.is_redirect:
        response.close()


def read_body(response: requests.Response, deadline: float, max_bytes: int) -> bytes:
    content = bytearray()
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        content += chunk
        if len(content) > max_bytes:
            raise FetchError(f"the reply is larger than the limit of {max_bytes} bytes")
        if time.monotonic() > deadline:
            raise TimeoutError
    return bytes(content)


def download_reply(
    url: str,
    validators: Validators,
    headers: Mapping[str, str],
    timeout_seconds: float,
    max_bytes: int,
) -> Reply | None:
    deadline = time.monotonic() + timeout_seconds
    conditions = {
        "If-None-Match": validators.etag,
        "If-Modified-Since": validators.last_modified,
    }
    with (
        SourceSession(headers) as session,
        session.get(
            url,
            headers={name: value for name, value in conditions.items() if value},
            timeout=timeout_seconds,
            stream=True,
            hooks={"response": close_redirect},
        ) as response,
    ):
        if response.status_code == HTTPStatus.NOT_MODIFIED:
            return None
        if response.status_code != HTTPStatus.OK:
            raise FetchError(
                f"the server answered with HTTP status {response.status_code}",
                parse_retry_after(response.headers.get("Retry-After", "").strip()),
            )
        return Reply(
            read_body(response, deadline, max_bytes),
            Validators(response.headers.get("ETag"), response.headers.get("Last-Modified")),
        )


def fetch_reply(
    url: str,
    validators: Validators,
    *,
    headers: Mapping[str, str] | None = None,
    timeout_seconds: float = TIMEOUT_SECONDS,
    max_bytes: int = MAX_BYTES,
) -> Reply | None:
    """Return the reply, or None if the content has not changed since `validators` were issued."""
    # The timeout of requests applies to each read. Waiting on a thread also bounds name
    # resolution, redirects and headers that arrive one byte at a time.
    executor = ThreadPoolExecutor(max_workers=1)
    download = executor.submit(
        download_reply, url, validators, headers or {}, timeout_seconds, max_bytes
    )
    executor.shutdown(wait=False)
    try:
        return download.result(timeout_seconds)
    except (TimeoutError, requests.Timeout, urllib3.exceptions.ReadTimeoutError) as error:
        raise FetchError(f"no complete reply within {timeout_seconds:g} s") from error
    except requests.RequestException as error:
        raise FetchError(f"the request failed ({type(error).__name__})") from error
    except urllib3.exceptions.HTTPError as error:
        raise FetchError("the reply is truncated or its compression is invalid") from error
