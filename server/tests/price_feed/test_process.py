import select

import pytest
import sqlalchemy as sa

from tests.price_feed.support import (
    QueueQuoteSource,
    add_alert,
    create_tick,
    get_cached_quote,
    get_saved_time,
    list_candles,
    run_feed_command,
    run_feed_thread,
)
from tests.support import wait_until
from tickwire.alerts import monitor
from tickwire.alerts.models import Alert
from tickwire.core.database import db
from tickwire.market.models import Instrument
from tickwire.price_feed import active_feed
from tickwire.price_feed.lock import LOCK_KEY

SELECT_LOCK_HOLDER = f"""
    SELECT pid FROM pg_locks WHERE locktype = 'advisory' AND objid = {LOCK_KEY} AND granted
    AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
"""


def get_lock_holder():
    return db.session.scalar(sa.text(SELECT_LOCK_HOLDER))


def test_feed_that_lost_its_lock_writes_nothing(app, monkeypatch):
    monkeypatch.setattr(active_feed, "FLUSH_SECONDS", 3600)
    with db.engine.connect() as other_connection:
        with run_feed_thread(app, QueueQuoteSource()) as source:
            source.send_ticks(create_tick("12:30:00", 1.1))
            other_connection.execute(sa.select(sa.func.pg_terminate_backend(get_lock_holder())))
            other_connection.execute(sa.select(sa.func.pg_advisory_xact_lock(LOCK_KEY)))

        assert (list_candles("M1"), get_cached_quote()) == ([], {})


def test_feed_stands_by_when_another_took_its_lock(app, caplog):
    with (
        run_feed_thread(app, QueueQuoteSource()) as source,
        db.engine.connect() as other_connection,
    ):
        source.send_ticks()
        terminate = sa.func.pg_terminate_backend(get_lock_holder())
        other_connection.execute(sa.select(terminate, sa.func.pg_advisory_xact_lock(LOCK_KEY)))
        wait_until(lambda: "Another feed took the lock" in caplog.text)
        other_connection.rollback()

        assert wait_until(lambda: len(source.subscriptions) == 2)


def test_stopping_saves_the_open_candles(app, monkeypatch):
    monkeypatch.setattr(active_feed, "SAVE_SECONDS", 3600)

    with run_feed_thread(app, QueueQuoteSource()) as source:
        source.send_ticks(create_tick("12:30:00", 1.1))

    assert len(list_candles("M1")) == 1


@pytest.mark.parametrize("is_lock_lost", [False, True])
def test_stopping_commits_every_batch_of_fired_alerts(app, client, monkeypatch, is_lock_lost):
    monkeypatch.setattr(active_feed, "FLUSH_SECONDS", 3600)
    monkeypatch.setattr(monitor, "MAX_FIRINGS_PER_COMMIT", 2)
    for _ in range(5):
        add_alert(client.user, "EUR/USD", "above", "1.2")

    with (
        db.engine.connect() as other_connection,
        run_feed_thread(app, QueueQuoteSource()) as source,
    ):
        source.send_ticks(create_tick("12:30:00", 1.21))
        if is_lock_lost:
            other_connection.execute(sa.select(sa.func.pg_terminate_backend(get_lock_holder())))
            other_connection.execute(sa.select(sa.func.pg_advisory_xact_lock(LOCK_KEY)))

    assert db.session.scalars(sa.select(Alert.active)).all() == [False] * 5


def test_changed_catalogue_is_subscribed_without_a_restart(app, monkeypatch):
    monkeypatch.setattr(active_feed, "RELOAD_SECONDS", 0.1)
    with run_feed_thread(app, QueueQuoteSource()) as source:
        source.send_ticks()
        values = {
            "active": Instrument.symbol == "EUR/USD",
            "provider_symbol": Instrument.symbol + "_1",
        }
        db.session.execute(sa.update(Instrument).values(values))
        db.session.commit()

        wait_until(lambda: len(source.subscriptions) == 2)

    assert source.subscriptions[1] == {"EUR/USD": "EUR/USD_1"}


def test_alert_fires_when_the_bid_returns_between_two_flushes(app, client):
    alert = add_alert(client.user, "EUR/USD", "above", "1.2")

    with run_feed_thread(app, QueueQuoteSource()) as source:
        source.send_ticks(create_tick("12:30:00.000", 1.21), create_tick("12:30:00.050", 1.19))

    db.session.refresh(alert)
    assert alert.fired_at == create_tick("12:30:00", 1).time


def test_quotes_flow_while_a_fired_alert_waits_to_commit(app, client):
    alert = add_alert(client.user, "EUR/USD", "above", "1.2")

    with run_feed_thread(app, QueueQuoteSource()) as source:
        db.session.refresh(alert, with_for_update=True)
        for bid in (1.21, 1.22):
            source.send_ticks(create_tick("12:30:00", bid))
            wait_until(lambda bid=bid: get_cached_quote().get("bid") == bid)
        db.session.rollback()

    assert not alert.active


def test_standby_process_continues_the_candles_after_sigkill(app, environment):
    with run_feed_command(environment) as first, run_feed_command(environment) as second:
        for child in (first, second):
            assert b"stands by" in child.stderr.readline()
        first_candle = wait_until(lambda: list_candles("W1"))[0]
        (active_log,), _, _ = select.select([first.stderr, second.stderr], [], [], 0)
        active, standby = (first, second) if active_log is first.stderr else (second, first)

        active.kill()

        assert b"is active" in standby.stderr.readline()
        saved_time = get_saved_time()
        wait_until(lambda: get_saved_time() > saved_time)
    assert list_candles("W1")[0][:2] == first_candle[:2]


def test_process_exits_with_status_0_on_sigterm(app, environment):
    with run_feed_command(environment) as child:
        wait_until(get_saved_time)

        child.terminate()

        assert child.wait() == 0
