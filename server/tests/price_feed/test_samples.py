"""Real tick files, through the FIX acceptor, the real client and the feed."""

import csv
from datetime import UTC, datetime

import pytest
import sqlalchemy as sa

from tests.alerts.support import list_alerts, post_move_alert
from tests.price_feed.support import add_alert, get_cached_quote, list_candles, open_fix_stream
from tickwire.core.context import get_redis
from tickwire.core.database import db
from tickwire.notifications.models import Notification
from tickwire_dev.price_feed.fix_acceptor import FixAcceptor
from tickwire_dev.price_feed.replay import read_tick_file


@pytest.fixture
def replay_sample(feed, sample_directory):
    """Returns a function that replays a file and returns the number of ticks accepted."""

    def replay_file(name, symbol):
        ticks = read_tick_file(sample_directory / "ticks" / name, symbol)
        received_count = 0
        feed.alert_monitor.synchronize_alerts()
        with (
            FixAcceptor({symbol: lambda: ticks}) as acceptor,
            open_fix_stream(acceptor, [symbol]) as batches,
        ):
            for batch in batches:
                feed.process_batch(batch)
                received_count += len(batch.ticks) + len(batch.rejections)
                if received_count >= len(ticks):
                    break
        feed.publish_changes()
        feed.alert_monitor.synchronize_alerts()
        feed.save_state()
        return received_count - sum(map(int, get_redis().hvals("feed:rejected_ticks")))

    return replay_file


def read_published_candles(path):
    with path.open() as file:
        _, *rows = csv.reader(file)
    return [
        (datetime.strptime(f"{time}Z", "%d.%m.%Y %H:%M:%S.%f%z"), *map(float, prices))
        for time, *prices, _ in rows
    ]


def test_eurusd_ticks_give_the_published_candles(replay_sample, sample_directory):
    path = sample_directory / "history" / "dukascopy_EURUSD_M1_BID_2019-02-04.csv"

    accepted_count = replay_sample("EURUSD_2019-02-04.csv", "EUR/USD")

    assert accepted_count == 37_338
    assert list_candles("M1") == read_published_candles(path)[-480:]
    closed_day, open_day = list_candles("D1")
    assert (closed_day[-1], open_day[0]) == (1.14353, datetime(2019, 2, 4, 22, tzinfo=UTC))
    assert get_cached_quote()["changePct"] == round((open_day[-1] / 1.14353 - 1) * 100, 4)


def test_brexit_night_loses_no_tick_and_fires_an_alert_once(replay_sample, client):
    alert = add_alert(client.user, "USD/JPY", "below", "99.000")

    accepted_count = replay_sample("USDJPY_2016-06-24.csv", "USD/JPY")

    db.session.refresh(alert)
    assert accepted_count == 15_941
    assert [candle[2:4] for candle in list_candles("D1", "USD/JPY")] == [(104.85, 98.955)]
    assert alert.fired_at == datetime(2016, 6, 24, 2, 43, 48, 375_000, tzinfo=UTC)
    assert db.session.scalar(sa.select(sa.func.count()).select_from(Notification)) == 1


def test_brexit_night_fires_the_move_alerts_at_their_ticks(replay_sample, client):
    for pips, minutes in [(100, 5), (100, 1), (600, 60)]:
        post_move_alert(client, symbol="USD/JPY", pips=pips, windowMinutes=minutes)

    replay_sample("USDJPY_2016-06-24.csv", "USD/JPY")

    assert {alert["windowMinutes"]: alert["firedAt"] for alert in list_alerts(client)} == {
        5: "2016-06-24T02:41:54.007000Z",
        1: "2016-06-24T02:42:53.419000Z",
        60: None,
    }
    assert db.session.scalar(sa.select(sa.func.count()).select_from(Notification)) == 2


def test_zero_spreads_and_repeated_times_are_accepted(replay_sample):
    assert replay_sample("AUDUSD_2020-01-31.csv", "AUD/USD") == 20_000
