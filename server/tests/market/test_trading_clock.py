from datetime import date, datetime

import pytest

from tickwire.market.trading_clock import (
    Frame,
    convert_to_server_time,
    get_candle_start,
    is_trading_week,
)

parse_time = datetime.fromisoformat


@pytest.mark.parametrize(
    ("tick_time", "frame", "expected_start"),
    [
        ("2026-03-06T21:59:59Z", Frame.H4, "2026-03-06T18:00Z"),
        ("2026-03-06T21:59:59Z", Frame.D1, "2026-03-05T22:00Z"),
        ("2026-03-06T21:59:59Z", Frame.W1, "2026-02-28T22:00Z"),
        ("2026-03-09T12:30Z", Frame.H4, "2026-03-09T09:00Z"),
        ("2026-03-09T12:30Z", Frame.D1, "2026-03-08T21:00Z"),
        ("2026-03-09T12:30Z", Frame.W1, "2026-03-07T22:00Z"),
        ("2026-11-01T06:40Z", Frame.M15, "2026-11-01T06:30Z"),
    ],
)
def test_candle_starts_on_the_trading_clock(tick_time, frame, expected_start):
    assert get_candle_start(parse_time(tick_time), frame) == parse_time(expected_start)


def test_new_york_close_opens_the_next_trading_date():
    start = get_candle_start(parse_time("2026-03-09T21:00Z"), Frame.D1)

    assert convert_to_server_time(start).date() == date(2026, 3, 10)


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2026-03-06T21:59Z", True),
        ("2026-03-06T22:00Z", False),
        ("2026-03-08T20:59Z", False),
        ("2026-03-08T21:00Z", True),
    ],
)
def test_trading_week_runs_from_sunday_to_friday_at_the_new_york_close(instant, expected):
    assert is_trading_week(parse_time(instant)) is expected
