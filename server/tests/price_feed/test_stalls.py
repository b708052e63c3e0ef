import os
import signal

import pytest
import sqlalchemy as sa

from tests.price_feed.support import (
    QueueQuoteSource,
    create_tick,
    get_cached_quote,
    get_saved_time,
    list_candles,
    run_feed_command,
    run_feed_thread,
)
from tests.support import wait_until
from tickwire.core.database import db
from tickwire.price_feed import active_feed

COUNT_WAITING_SESSIONS = sa.text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")
TAKEOVER_TIMEOUT_SECONDS = 60


def wait_for_blocked_save():
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        wait_until(lambda: connection.scalar(COUNT_WAITING_SESSIONS))


@pytest.mark.parametrize("table_name", ["candles", "last_quotes", "instruments"])
def test_table_lock_stops_no_quote_and_loses_no_tick(app, monkeypatch, table_name):
    monkeypatch.setattr(active_feed, "RELOAD_SECONDS", 0.1)
    with run_feed_thread(app, QueueQuoteSource()) as source, db.engine.connect() as connection:
        source.send_ticks()
        connection.execute(sa.text(f"LOCK TABLE {table_name}"))
        source.send_ticks(create_tick("12:30:00", 1.01))
        wait_for_blocked_save()

        for time, bid in [("12:31:00", 1.02), ("12:32:00", 1.03)]:
            source.send_ticks(create_tick(time, bid))
            wait_until(lambda bid=bid: get_cached_quote().get("bid") == bid, timeout_seconds=3)

    assert [candle[-1] for candle in list_candles("M1")] == [1.01, 1.02, 1.03]


def test_standby_publishes_and_saves_after_the_active_feed_freezes_inside_a_save(app, environment):
    with run_feed_command(environment) as active:
        wait_until(get_saved_time, TAKEOVER_TIMEOUT_SECONDS)
        with run_feed_command(environment):
            with db.engine.connect() as connection:
                connection.execute(sa.text("LOCK TABLE candles IN SHARE MODE"))
                wait_for_blocked_save()
                active.send_signal(signal.SIGSTOP)
                os.waitpid(active.pid, os.WUNTRACED)
            saved_time, quote = get_saved_time(), get_cached_quote()

            wait_until(lambda: get_cached_quote()["ts"] > quote["ts"], TAKEOVER_TIMEOUT_SECONDS)
            wait_until(lambda: get_saved_time() > saved_time, timeout_seconds=5)
