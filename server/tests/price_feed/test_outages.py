import flask_migrate
import pytest

from tests.price_feed.support import (
    QueueQuoteSource,
    create_tick,
    get_cached_quote,
    list_candles,
    run_feed_thread,
)
from tests.stack.servers import create_isolated_app, run_postgresql, run_redis
from tests.support import wait_until
from tickwire.core.database import db


@pytest.fixture(scope="module")
def postgresql():
    with run_postgresql() as server:
        yield server


@pytest.fixture(scope="module")
def redis():
    with run_redis() as server:
        yield server


@pytest.fixture
def isolated_app(migrated_app, environment, postgresql, redis):
    urls = {"database_url": postgresql.url, "redis_url": redis.url}
    app = create_isolated_app(environment.model_copy(update=urls))
    with app.app_context():
        flask_migrate.upgrade()
        yield app
        db.engine.dispose()


def list_closes(symbol):
    return [candle[-1] for candle in list_candles("M1", symbol)]


def test_postgresql_restart_loses_no_candle_although_a_feed_stands_by(
    isolated_app, postgresql, caplog
):
    with run_feed_thread(isolated_app, QueueQuoteSource()) as source:
        source.send_ticks(create_tick("12:30:00", 1.01))
        with run_feed_thread(isolated_app, QueueQuoteSource()) as standby_source:
            postgresql.stop()
            wait_until(lambda: "PostgreSQL failed; retrying" in caplog.text)
            source.send_ticks(create_tick("12:31:00", 1.02), create_tick("12:32:00", 1.03))
            postgresql.start()

            wait_until(lambda: len(list_closes("EUR/USD")) == 3)

    assert list_closes("EUR/USD") == [1.01, 1.02, 1.03]
    assert standby_source.subscriptions == []


def test_candles_are_saved_while_redis_is_down(isolated_app, redis):
    with run_feed_thread(isolated_app, QueueQuoteSource()) as source:
        redis.stop()
        source.send_ticks(create_tick("12:30:00", 1.03, symbol="GBP/USD"))

        closes = wait_until(lambda: list_closes("GBP/USD"))
        redis.start()

    assert closes == [1.03]


def test_restarted_redis_is_refilled_without_a_tick(isolated_app, redis):
    with run_feed_thread(isolated_app, QueueQuoteSource()) as source:
        source.send_ticks(create_tick("12:30:00", 0.65, symbol="AUD/USD"))
        expected_quote = wait_until(lambda: get_cached_quote("AUD/USD"))

        redis.stop()
        redis.start()

        assert wait_until(lambda: get_cached_quote("AUD/USD")) == expected_quote
