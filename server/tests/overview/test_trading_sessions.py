from datetime import UTC, datetime

import pytest


@pytest.mark.parametrize(
    ("day", "expected_openings"),
    [
        (3, [("london", "2026-03-03T08:00"), ("newYork", "2026-03-03T13:00")]),
        (10, [("london", "2026-03-10T08:00"), ("newYork", "2026-03-10T12:00")]),
        (31, [("london", "2026-03-31T07:00"), ("newYork", "2026-03-31T12:00")]),
        (1, [("sydney", "2026-03-01T22:00"), ("tokyo", "2026-03-02T00:00")]),
    ],
    ids=["winter", "US summer time", "UK summer time", "Sunday"],
)
def test_the_first_sessions_at_12_30_utc(guest, clock, day, expected_openings):
    clock.move_to(datetime(2026, 3, day, 12, 30, tzinfo=UTC))

    sessions = guest.get("/trading-sessions").json["items"]

    assert [(item["centre"], item["opensAt"][:16]) for item in sessions[:2]] == expected_openings
