from contextlib import closing
from datetime import timedelta

import pytest
import requests

from tests.price_feed.support import create_fix_settings, create_tick, flush_ticks
from tests.support import wait_until
from tickwire.core.context import get_redis
from tickwire.core.database import get_utc_now
from tickwire_dev.price_feed.market_moves import MarketMove, request_move
from tickwire_dev.price_feed.random_walk import advance_random_walk, load_random_walk
from tickwire_dev.price_feed.replay import ReplayQuoteSource, read_tick_file

TICK_FILE = "time,bid,ask\n2020-05-04T10:00:00Z,1.05,1.0502\n2020-05-04T10:00:00.1Z,1.051,1.0511\n"


def get_next_ticks(walk):
    return {tick.symbol: tick for tick in advance_random_walk(walk)}


def replay_tick_file(path, *, exact_prices):
    path.write_text(TICK_FILE)
    source = ReplayQuoteSource(create_fix_settings(), path, "EUR/USD", exact_prices)
    ticks = []

    def read_batch():
        ticks.extend(tick for tick in next(batches).ticks if tick.symbol == "EUR/USD")
        return len(ticks) == 2

    with closing(source.stream_ticks({"EUR/USD": "EUR/USD"})) as batches:
        wait_until(read_batch)
    return ticks


def test_random_walk_continues_from_the_stored_closes_with_consistent_cross_rates(feed):
    flush_ticks(feed, create_tick("12:30:00", 1.25), create_tick("12:30:00", 100, symbol="USD/JPY"))

    walk = load_random_walk()

    assert [walk.get_bid(symbol) for symbol in ("EUR/USD", "USD/JPY", "EUR/JPY")] == [
        1.25,
        100,
        125,
    ]


@pytest.mark.parametrize(("symbol", "expected_change"), [("EUR/USD", -0.05), ("USD/JPY", -5)])
def test_move_route_makes_the_price_jump(app, environment, symbol, expected_change):
    walk = load_random_walk()
    previous_bid = walk.get_bid(symbol)

    url = f"{environment.stand_in_url}/market/move"
    requests.post(url, json={"symbol": symbol, "pips": -500}).raise_for_status()

    assert get_next_ticks(walk)[symbol].bid - previous_bid == pytest.approx(expected_change, 0.02)


def test_move_route_refuses_a_body_without_pips(app, environment):
    response = requests.post(f"{environment.stand_in_url}/market/move", json={"symbol": "EUR/USD"})

    assert response.status_code == 422


def test_move_of_a_currency_widens_the_spreads_of_its_pairs(app):
    walk = load_random_walk()

    request_move(
        get_redis(), MarketMove("EUR/USD", 10, "USD", spread_factor=20, spread_seconds=600)
    )

    tick = get_next_ticks(walk)["GBP/USD"]
    assert tick.ask - tick.bid > 0.001


def test_replay_continues_from_the_stored_close_at_the_current_time(feed, tmp_path):
    flush_ticks(feed, create_tick("12:30:00", 1.25))
    started_at = get_utc_now()

    first, second = replay_tick_file(tmp_path / "ticks.csv", exact_prices=False)

    assert [first[2:], second[2:]] == [(1.25, 1.2502), (1.251, 1.2511)]
    assert first.time >= started_at.replace(microsecond=0)
    assert second.time - first.time == timedelta(milliseconds=100)


def test_replay_can_keep_the_prices_of_the_file(app, tmp_path):
    ticks = replay_tick_file(tmp_path / "ticks.csv", exact_prices=True)

    assert [tick.bid for tick in ticks] == [1.05, 1.051]


def test_bad_tick_file_names_the_line(tmp_path):
    path = tmp_path / "ticks.csv"
    path.write_text(TICK_FILE + "2020-05-04T10:00:01Z,abc,1\n")

    with pytest.raises(SystemExit, match=r"line 4.*abc"):
        read_tick_file(path, "EUR/USD")
