"""Conditional HTTP GET with a total deadline and a limit on the decompressed size."""

import time
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from typing import Any, NamedTuple

import requests
import urllib3

TIMEOUT_SECONDS = 15.0
MAX_BYTES = 10 * 1024 * 1024
CHUNK_BYTES = 64 * 1024
USER_AGENT = "Tickwire/1.0"


class FetchError(Exception):
    """The source gave no usable reply. The message omits the URL, which may hold an API key."""


class Validators(NamedTuple):
    etag: str | None = None
    last_modified: str | None = None


class Reply(NamedTuple):
    content: bytes
    validators: Validators


def close_redirect(response: requests.Response, **kwargs: Any) -> None:
    """requests would read the body of a redirect without a limit."""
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
    url: str, validators: Validators, timeout_seconds: float, max_bytes: int
) -> Reply | None:
    deadline = time.monotonic() + timeout_seconds
    headers = {
        "User-Agent": USER_AGENT,
        "If-None-Match": validators.etag,
        "If-Modified-Since": validators.last_modified,
    }
    with requests.get(
        url,
        headers={name: value for name, value in headers.items() if value},
        timeout=timeout_seconds,
        stream=True,
        hooks={"response": close_redirect},
    ) as response:
        if response.status_code == HTTPStatus.NOT_MODIFIED:
            return None
        if response.status_code != HTTPStatus.OK:
            raise FetchError(f"the server answered with HTTP status {response.status_code}")
        return Reply(
            read_body(response, deadline, max_bytes),
            Validators(response.headers.get("ETag"), response.headers.get("Last-Modified")),
        )


def fetch_reply(
    url: str,
    validators: Validators,
    *,
    timeout_seconds: float = TIMEOUT_SECONDS,
    max_bytes: int = MAX_BYTES,
) -> Reply | None:
    """Return the reply, or None if the content has not changed since `validators` were issued."""
    # The timeout of requests applies to each read. Waiting on a thread also bounds name
    # resolution, redirects and headers that arrive one byte at a time.
    executor = ThreadPoolExecutor(max_workers=1)
    download = executor.submit(download_reply, url, validators, timeout_seconds, max_bytes)
    executor.shutdown(wait=False)
    try:
        return download.result(timeout_seconds)
    except (TimeoutError, requests.Timeout, urllib3.exceptions.ReadTimeoutError) as error:
        raise FetchError(f"no complete reply within {timeout_seconds:g} s") from error
    except requests.RequestException as error:
        raise FetchError(f"the request failed ({type(error).__name__})") from error
    except urllib3.exceptions.HTTPError as error:
        raise FetchError("the reply is truncated or its compression is invalid") from error
