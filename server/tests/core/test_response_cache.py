import threading
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from tickwire.core.api.response_cache import ResponseCache


def test_caller_during_a_build_shares_its_body():
    cache = ResponseCache(lifetime_seconds=60, max_entry_count=10)
    build_started, build_released = threading.Event(), threading.Event()

    def build_slowly():
        build_started.set()
        build_released.wait()
        return b"first"

    with ThreadPoolExecutor() as executor:
        executor.submit(cache.get_body, "key", build_slowly)
        build_started.wait()
        second_result = executor.submit(cache.get_body, "key", lambda: b"second")
        build_released.set()

    assert second_result.result() == b"first"


@pytest.mark.parametrize(("lifetime_seconds", "max_entry_count"), [(0, 10), (60, 2)])
def test_expired_or_full_cache_builds_again(lifetime_seconds, max_entry_count):
    cache = ResponseCache(lifetime_seconds, max_entry_count)
    cache.get_body("key", lambda: b"first")
    cache.get_body("other key", lambda: b"other")

    assert cache.get_body("key", lambda: b"second") == b"second"


def test_failure_is_not_cached():
    cache = ResponseCache(lifetime_seconds=60, max_entry_count=10)
    with pytest.raises(ConnectionError):
        cache.get_body("key", Mock(side_effect=ConnectionError))

    assert cache.get_body("key", lambda: b"second") == b"second"
