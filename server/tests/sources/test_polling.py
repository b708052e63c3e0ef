from datetime import timedelta

import pytest
import time_machine
from werkzeug import Response

from tests.sources.feed_server import serve_replies
from tests.support import run_concurrently
from tickwire.core.database import get_utc_now
from tickwire.core.errors import ImportFileError
from tickwire.sources import service
from tickwire.sources.models import SourceKind

NO_INTERVAL = timedelta(0)


@pytest.fixture
def url(app):
    def create_response(request):
        return Response(b"content", headers={"ETag": '"1"'}).make_conditional(request)

    with serve_replies(create_response) as url:
        yield url


def poll_wire(url, import_content, min_interval=NO_INTERVAL):
    service.poll_source(
        SourceKind.NEWS, "Wire", url, min_interval=min_interval, import_content=import_content
    )
    (status,) = service.list_source_statuses()
    return status


def claim_wire():
    return service.claim_source(SourceKind.NEWS, "Wire", NO_INTERVAL) is not None


def reject_content(content):
    raise ImportFileError("not a feed", 3)


def test_unchanged_reply_is_imported_once(url):
    contents = []
    poll_wire(url, contents.append)

    status = poll_wire(url, contents.append)

    assert contents == [b"content"]
    assert status.last_success_at >= status.last_attempt_at


def test_validators_are_not_sent_to_a_changed_url(url):
    contents = []
    poll_wire(url, contents.append)
    poll_wire(f"{url}&language=fr", contents.append)

    assert len(contents) == 2


def test_failed_import_is_recorded(url):
    status = poll_wire(url, reject_content)

    assert (status.last_error, status.is_failing) == ("line 3: not a feed", True)


def test_reply_is_fetched_again_after_a_failed_import(url):
    contents = []
    poll_wire(url, reject_content)

    status = poll_wire(url, contents.append)

    assert (contents, status.is_failing) == ([b"content"], False)


def test_unexpected_error_is_recorded_and_releases_the_claim(url):
    with pytest.raises(KeyError):
        poll_wire(url, {}.pop)

    assert "KeyError" in service.list_source_statuses()[0].last_error
    assert claim_wire()


def test_source_is_not_polled_within_its_minimum_interval(url):
    contents = []
    poll_wire(url, contents.append)

    poll_wire(f"{url}&language=fr", contents.append, timedelta(minutes=1))

    assert len(contents) == 1


def list_request_seconds(create_response, duration_seconds):
    """Poll every 10 s with an interval of 10 s, and return when each request was made."""
    start, request_seconds = get_utc_now(), []

    def record_request(request):
        request_seconds.append((get_utc_now() - start).seconds)
        return create_response(request_seconds[-1])

    with serve_replies(record_request) as url, time_machine.travel(start, tick=False) as clock:
        for _ in range(duration_seconds // 10):
            poll_wire(url, len, timedelta(seconds=10))
            clock.shift(10)
    return request_seconds


def test_delay_doubles_with_each_failure(app):
    assert list_request_seconds(lambda _: Response(status=500), 160) == [0, 10, 30, 70, 150]


def test_success_ends_the_backoff(app):
    def create_response(seconds):
        return Response(status=200 if seconds == 70 else 500)

    assert list_request_seconds(create_response, 100) == [0, 10, 30, 70, 80, 90]


def test_backoff_is_bounded():
    assert service.compute_backoff(10_000, timedelta(seconds=30)) == timedelta(minutes=30)


def test_no_request_is_made_before_retry_after(app):
    response = Response(status=429, headers={"Retry-After": "120"})

    assert list_request_seconds(lambda _: response, 130) == [0, 120]


def test_claimed_source_is_not_due(app):
    claim_wire()

    assert not service.is_source_due(SourceKind.NEWS, "Wire", NO_INTERVAL)


def test_new_source_is_due(app):
    assert service.is_source_due(SourceKind.NEWS, "Wire", timedelta(minutes=1))


def test_one_of_concurrent_claims_succeeds(app):
    assert run_concurrently(app, [claim_wire] * 8).count(True) == 1


def test_claim_of_a_killed_worker_expires(app):
    claim_wire()

    with time_machine.travel(get_utc_now() + service.CLAIM_DURATION):
        assert claim_wire()
