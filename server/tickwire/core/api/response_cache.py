"""Shares a response body among the requests that one api process gets within its lifetime."""

import time
from collections.abc import Callable, Hashable
from concurrent.futures import Future


class ResponseCache:
    """Caches bodies by key. All expire together, so none is older than `lifetime_seconds`."""

    def __init__(self, lifetime_seconds: float, max_entry_count: int) -> None:
        self._lifetime_seconds = lifetime_seconds
        self._max_entry_count = max_entry_count
        self.clear()

    def clear(self) -> None:
        self._entries: dict[Hashable, Future[bytes]] = {}
        self._expires_at = time.monotonic() + self._lifetime_seconds

    def find_body(self, key: Hashable) -> bytes | None:
        """Return the body of `key` if it is built and has not expired."""
        entry = self._entries.get(key)
        if entry and entry.done() and time.monotonic() < self._expires_at:
            return entry.result()
        return None

    def get_body(self, key: Hashable, build_body: Callable[[], bytes]) -> bytes:
        """Return the cached body of `key`, or build it. Concurrent callers share one build.

        Its error reaches those callers, and is not cached.
        """
        if time.monotonic() >= self._expires_at or len(self._entries) >= self._max_entry_count:
            self.clear()
        new_entry: Future[bytes] = Future()
        entries = self._entries
        entry = entries.setdefault(key, new_entry)
        if entry is new_entry:
            try:
                entry.set_result(build_body())
            except BaseException as error:
                del entries[key]
                entry.set_exception(error)
        return entry.result()
