import pytest
import time_machine

from tests.price_feed.support import create_tick, flush_ticks
from tickwire.gateways.quote_source import TickBatch
from tickwire.price_feed import service
from tickwire.realtime.status import get_status

MONDAY = "2026-03-09T12:30:00Z"
SATURDAY = "2026-03-07T12:30:00Z"
TICK = create_tick("12:30:00", 1.1)


@pytest.mark.parametrize(
    ("now", "batch", "expected"),
    [
        (MONDAY, TickBatch([TICK]), True),
        (MONDAY, TickBatch([TICK], connected=False), False),
        (MONDAY, TickBatch(), False),
        (MONDAY, TickBatch([create_tick("12:31:30", 1.1)]), False),
        (SATURDAY, TickBatch(), True),
        (SATURDAY, TickBatch(connected=False), False),
    ],
    ids=["tick", "disconnected", "no tick", "clock 90 s behind", "weekend", "weekend disconnected"],
)
def test_feed_is_alive_only_with_usable_ticks_in_the_trading_week(feed, now, batch, expected):
    with time_machine.travel(now):
        feed.process_batch(batch)
        feed.publish_changes()

    assert get_status()["feedAlive"] is expected


def test_feed_is_not_alive_after_a_long_silence(feed, monkeypatch):
    monkeypatch.setattr(service, "MAX_SILENCE_SECONDS", 0)

    with time_machine.travel(MONDAY):
        flush_ticks(feed, TICK)

    assert not get_status()["feedAlive"]


def test_status_names_the_symbols_that_the_venue_rejects(feed, guest):
    feed.process_batch(TickBatch([TICK], unavailable_symbols=frozenset({"USD/JPY"})))

    feed.publish_changes()

    assert guest.get("/status").json["unavailableSymbols"] == ["USD/JPY"]
