import math

import pytest

from tickwire.auth import read_limits
from tickwire.auth.settings import AuthSettings
from tickwire.core.context import get_settings


@pytest.fixture(autouse=True)
def allow_ten_reads(app, monkeypatch):
    """Start a window that allows ten reads and lasts for the whole test."""
    monkeypatch.setattr(get_settings(AuthSettings), "reads_per_second", 1)
    monkeypatch.setattr(read_limits, "window", read_limits.ReadWindow())
    read_limits.window.ends_at = read_limits.time.monotonic() + 3600


def count_accepted_reads(api_client, path="/legal-links"):
    return sum(api_client.get(path).status_code == 200 for _ in range(12))


def test_read_past_the_limit_is_refused_with_a_retry_time(guest):
    assert count_accepted_reads(guest) == 10

    refusal = guest.get("/instruments")

    assert (refusal.status_code, refusal.json["reason"]) == (429, "rate_limited")
    assert int(refusal.headers["Retry-After"]) > 0


def test_each_user_and_the_guests_of_one_address_have_their_own_limit(guest, client, other_client):
    assert list(map(count_accepted_reads, [guest, client, other_client])) == [10, 10, 10]


def test_large_reply_counts_as_several_reads(guest, client, monkeypatch):
    byte_count = len(client.get("/instruments").data)
    monkeypatch.setattr(read_limits, "BYTES_PER_READ", byte_count // 4)

    assert count_accepted_reads(guest, "/instruments") == 2


def test_next_window_allows_reads_again(guest):
    count_accepted_reads(guest)

    read_limits.window.ends_at = -math.inf

    assert guest.get("/instruments").status_code == 200


def test_client_past_the_limit_can_still_write(client):
    count_accepted_reads(client)

    assert client.post("/portfolios", json={"name": "Majors"}).status_code == 201


def test_health_check_is_not_limited(app, guest):
    count_accepted_reads(guest)

    assert app.test_client().get("/health").status_code == 200
