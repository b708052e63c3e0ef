from datetime import UTC, datetime, timedelta

import pytest

from tests.reactions.support import BASE_PRICE, MINUTE, RELEASE_TIME, add_candles, add_spreads
from tickwire.reactions.shared_bodies import spread_page_cache


def list_spreads(client):
    spread_page_cache.clear()
    return client.get("/spreads").json["items"]


def list_base_prices(client, instant):
    query = {"symbol": ["EUR/USD", "USD/JPY"], "at": instant.isoformat()}
    return client.get("/base-prices", query_string=query).json["items"]


def test_usual_spread_is_the_median_of_the_last_stored_day(guest):
    add_spreads(RELEASE_TIME - timedelta(days=2), [9] * 60)
    add_spreads(RELEASE_TIME, [1.5] * 28 + [40] * 2)

    assert list_spreads(guest) == [
        {"symbol": "EUR/USD", "usualPips": 1.5, "widePips": 3, "minuteCount": 30}
    ]


def test_raw_spread_is_wide_only_a_pip_above_the_usual(guest):
    add_spreads(RELEASE_TIME, [0.1] * 30)

    assert list_spreads(guest)[0]["widePips"] == 1.1


def test_a_few_minutes_give_no_usual_spread(guest):
    add_spreads(RELEASE_TIME, [1] * 29)

    assert list_spreads(guest) == []


@pytest.mark.parametrize("seconds", [0, 59])
def test_base_price_is_the_last_close_before_the_minute(guest, seconds):
    add_candles(RELEASE_TIME, 10)

    prices = list_base_prices(guest, RELEASE_TIME + timedelta(seconds=seconds))

    assert prices == [{"symbol": "EUR/USD", "price": BASE_PRICE}]


def test_gap_in_the_history_gives_no_base_price(guest):
    add_candles(RELEASE_TIME, 0, [-1])

    assert list_base_prices(guest, RELEASE_TIME + 60 * MINUTE) == []


def test_base_price_on_a_weekend_is_the_close_of_friday(guest):
    week_end = datetime(2024, 3, 1, 22, tzinfo=UTC)
    add_candles(week_end, 0, [-1])

    assert list_base_prices(guest, week_end + timedelta(hours=40))[0]["price"] == BASE_PRICE
