import gzip
import time
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from werkzeug import Response
from werkzeug.utils import redirect

from tests.sources.feed_server import serve_replies
from tests.support import find_free_port
from tickwire.gateways.source_client import FetchError, Validators, fetch_reply


def fetch_response(response, **limits):
    with serve_replies(lambda request: response) as url:
        return fetch_reply(url, Validators(), **limits)


def create_gzip_response(content):
    return Response(gzip.compress(content), headers={"Content-Encoding": "gzip"})


def test_compressed_reply_is_decompressed():
    content = b"rates " * 100_000

    assert fetch_response(create_gzip_response(content)).content == content


def test_redirect_is_followed():
    def create_response(request):
        return redirect("/moved") if request.path == "/feed" else Response(b"moved")

    with serve_replies(create_response) as url:
        assert fetch_reply(url, Validators()).content == b"moved"


def generate_slow_chunks():
    for _ in range(100):
        time.sleep(0.05)
        yield b"x"


def test_body_of_a_redirect_is_not_read():
    def create_response(request):
        if request.path == "/moved":
            return Response(b"moved")
        return Response(generate_slow_chunks(), status=302, headers={"Location": "/moved"})

    with serve_replies(create_response) as url:
        assert fetch_reply(url, Validators(), timeout_seconds=4).content == b"moved"


def test_oversized_reply_is_refused():
    with pytest.raises(FetchError, match="larger than the limit of 1000 bytes"):
        fetch_response(Response(b"x" * 1001), max_bytes=1000)


def test_size_limit_applies_after_decompression():
    with pytest.raises(FetchError, match="larger than the limit"):
        fetch_response(create_gzip_response(b"x" * 500_000), max_bytes=10_000)


def test_slow_reply_ends_at_the_deadline():
    with pytest.raises(FetchError, match=r"no complete reply within 0\.2 s"):
        fetch_response(Response(generate_slow_chunks()), timeout_seconds=0.2)


def test_reply_shorter_than_its_content_length_is_refused():
    with pytest.raises(FetchError, match="truncated"):
        fetch_response(Response(iter([b"abc"]), headers={"Content-Length": "10"}))


def test_error_status_is_named():
    with pytest.raises(FetchError, match="HTTP status 503"):
        fetch_response(Response("<html>Down</html>", status=503))


def test_connection_error_omits_the_url():
    with pytest.raises(FetchError, match=r"^the request failed \(ConnectionError\)$"):
        fetch_reply(f"http://127.0.0.1:{find_free_port()}/?key=secret", Validators())


@pytest.mark.parametrize(
    ("header", "expected_seconds"),
    [("300", 300), ("Mon, 04 Mar 2030 09:10:00 GMT", 600), ("9" * 400, 86_400), ("soon", 0)],
    ids=["seconds", "date", "excessive", "invalid"],
)
@time_machine.travel(datetime(2030, 3, 4, 9, tzinfo=UTC), tick=False)
def test_retry_after_is_read(header, expected_seconds):
    with pytest.raises(FetchError) as error:
        fetch_response(Response(status=429, headers={"Retry-After": header}))

    assert error.value.retry_after == timedelta(seconds=expected_seconds)


def echo_api_key(request):
    return Response(request.headers.get("X-Api-Key", "absent"))


def test_request_headers_are_sent():
    with serve_replies(echo_api_key) as url:
        assert fetch_reply(url, Validators(), headers={"X-Api-Key": "key"}).content == b"key"


def test_request_headers_are_not_sent_to_another_origin():
    with (
        serve_replies(echo_api_key) as other_url,
        serve_replies(lambda request: redirect(other_url)) as url,
    ):
        assert fetch_reply(url, Validators(), headers={"X-Api-Key": "key"}).content == b"absent"
