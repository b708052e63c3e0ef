import pytest

from tests.price_feed.support import (
    create_tick,
    flush_ticks,
    list_candles,
    save_open_minute,
    start_feed,
)
from tests.support import capture_room_events
from tickwire.core.database import atomic
from tickwire.core.errors import RefusalError
from tickwire.market.candles import CandleRow, merge_candles
from tickwire.market.corrections import correct_candle
from tickwire.market.trading_clock import Frame

LARGER_FRAMES = list(Frame)[1:]


def correct_at(time, frame=Frame.M1, **changes):
    correct_candle("EUR/USD", frame, create_tick(time, 1).time, changes)


def list_larger_prices():
    return {list_candles(frame)[0][1:] for frame in LARGER_FRAMES}


@pytest.fixture
def feed(app):
    """A running feed whose minute 12:31 has a wrong high of 10, which two ticks confirmed."""
    feed = start_feed()
    save_open_minute(feed, create_tick("12:30:00", 1.0), create_tick("12:30:01", 1.02))
    save_open_minute(feed, *(create_tick("12:31:00", bid) for bid in (1.0, 10, 10, 1.0, 1.0)))
    save_open_minute(feed, create_tick("12:32:00", 1.01))
    return feed


def test_larger_frames_take_the_highest_remaining_part(feed):
    correct_at("12:31:00", h=1.0)

    assert list_larger_prices() == {(1.0, 1.02, 1.0, 1.01)}


def test_larger_frames_take_the_corrected_open_and_low(feed):
    correct_at("12:30:00", o=0.99, l=0.98)

    assert list_larger_prices() == {(0.99, 10, 0.98, 1.01)}


@pytest.mark.parametrize(("time", "expected_close"), [("12:30:00", 1.02), ("12:31:00", 1.03)])
def test_larger_frames_take_only_the_close_of_the_last_part(app, time, expected_close):
    flush_ticks(start_feed(), create_tick("12:30:00", 1.02), create_tick("12:31:00", 1.02))

    correct_at(time, h=1.03, c=1.03)

    assert list_larger_prices() == {(1.02, 1.03, 1.02, expected_close)}


def test_running_feed_does_not_write_the_wrong_price_back(feed):
    correct_at("12:31:00", h=1.0)

    flush_ticks(feed, create_tick("12:32:01", 0.99), create_tick("12:33:00", 1.0))

    assert list_larger_prices() == {(1.0, 1.02, 0.99, 1.0)}


def test_running_feed_publishes_the_corrected_candles_after_its_reload(feed):
    feed.publish_changes()
    correct_at("12:31:00", h=1.0)

    feed.load_state()

    with capture_room_events() as events:
        feed.publish_changes()
    assert {event.payload["frame"]: event.payload["h"] for event in events} == dict.fromkeys(
        LARGER_FRAMES, 1.02
    )


def test_candle_that_covers_unstored_parts_keeps_its_own_extremes(feed):
    with atomic():
        merge_candles([CandleRow("EUR/USD", Frame.D1, list_candles("D1")[0][0], 1, 1, 0.9, 1.01)])

    correct_at("12:31:00", h=1.0)

    assert list_candles("D1")[0][2:4] == (1.02, 0.9)


@pytest.mark.parametrize(
    ("time", "frame", "changes", "expected_reason"),
    [
        ("12:31:00", Frame.M1, {"l": 0}, "invalid_prices"),
        ("12:31:00", Frame.M1, {"c": 11}, "invalid_prices"),
        ("12:30:00", Frame.M5, {"h": 1.02}, "part_out_of_range"),
        ("12:32:00", Frame.M1, {"h": 1.02}, "candle_open"),
        ("12:40:00", Frame.M1, {"h": 1.02}, "not_found"),
    ],
)
def test_invalid_correction_is_refused(feed, time, frame, changes, expected_reason):
    with pytest.raises(RefusalError) as refusal:
        correct_at(time, frame, **changes)

    assert refusal.value.reason == expected_reason
