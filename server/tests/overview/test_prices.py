from datetime import UTC, datetime, timedelta

import pytest

from tickwire.core.database import atomic, db
from tickwire.market.candles import CandleRow, merge_candles
from tickwire.market.models import LastQuote
from tickwire.market.trading_clock import Frame, get_candle_start
from tickwire.overview.strength import DOLLAR_SYMBOLS

pytestmark = pytest.mark.usefixtures("clock")

NOW = datetime(2026, 3, 4, 12, tzinfo=UTC)
FRIDAY = datetime(2026, 3, 6, 21, 59, tzinfo=UTC)
SUNDAY = datetime(2026, 3, 8, 12, tzinfo=UTC)
DAY = timedelta(days=1)


@atomic()
def store_price(symbol, time, price):
    merge_candles(
        [CandleRow(symbol, frame, get_candle_start(time, frame), *[price] * 4) for frame in Frame]
    )


def get_strengths(guest, period="today"):
    items = guest.get(f"/currency-strength?period={period}").json["items"]
    return {item["currency"]: round(item["changePct"], 2) for item in items}


def test_only_the_euro_rises(guest):
    for symbol in DOLLAR_SYMBOLS:
        store_price(symbol, NOW - DAY, 1)
        store_price(symbol, NOW, 1.008 if symbol == "EUR/USD" else 1)

    assert list(get_strengths(guest).items()) == [
        ("EUR", 0.8),
        *[(currency, -0.11) for currency in ["AUD", "CAD", "CHF", "GBP", "JPY", "NZD", "USD"]],
    ]


@pytest.mark.parametrize(("period", "expected"), [("hour", 0.98), ("today", 1.96), ("week", 2.96)])
def test_each_period_has_its_own_base_price(guest, period, expected):
    store_price("USD/JPY", NOW - 5 * DAY, 100)
    store_price("USD/JPY", NOW - DAY, 101)
    store_price("USD/JPY", NOW - timedelta(minutes=61), 102)
    store_price("USD/JPY", NOW, 103)

    assert get_strengths(guest, period) == {"USD": expected, "JPY": -expected}


def test_a_currency_without_a_price_today_is_omitted(guest):
    store_price("GBP/USD", NOW - DAY, 1.3)
    store_price("EUR/USD", NOW, 1.1)

    assert get_strengths(guest).keys() == {"EUR", "USD"}


def test_the_hour_is_empty_without_a_price_an_hour_ago(guest):
    store_price("EUR/USD", NOW - timedelta(hours=3), 1)
    store_price("EUR/USD", NOW, 1.1)

    assert get_strengths(guest, "hour") == {}


def test_a_close_before_a_long_gap_is_not_the_base_price(guest):
    store_price("EUR/USD", NOW - 30 * DAY, 1)
    store_price("EUR/USD", NOW, 1.1)

    assert get_strengths(guest) == {"EUR": 0, "USD": 0}


def test_an_unknown_period_is_refused(guest):
    assert guest.get("/currency-strength?period=year").json["reason"] == "invalid_input"


@pytest.mark.parametrize(
    "path", ["currency-strength", "currency-strength?period=hour", "day-ranges"]
)
def test_a_weekend_shows_friday(guest, clock, path):
    store_price("EUR/USD", FRIDAY - DAY, 1)
    store_price("EUR/USD", FRIDAY - timedelta(minutes=61), 1)
    store_price("EUR/USD", FRIDAY, 1.001)
    store_price("EUR/USD", FRIDAY + timedelta(minutes=2), 1.5)
    clock.move_to(SUNDAY)

    page = guest.get(f"/{path}").json

    assert (page["tradingDate"], page["isWeekend"]) == ("2026-03-06", True)
    assert page["items"][0]["changePct"] == pytest.approx(0.1, abs=0.001)


def test_a_weekend_with_arriving_quotes_is_live(guest, clock):
    with atomic():
        db.session.add(LastQuote(symbol="EUR/USD", bid=1, ask=1.0001, ts=SUNDAY))
    clock.move_to(SUNDAY)

    assert guest.get("/day-ranges").json["isWeekend"] is False


def test_clients_share_one_computation(guest, client):
    store_price("EUR/USD", NOW, 1.1)
    first_page = guest.get("/day-ranges").json
    store_price("EUR/USD", NOW, 1.2)

    assert client.get("/day-ranges").json == first_page


def test_the_usual_range_needs_14_days(guest):
    store_price("EUR/USD", NOW - DAY, 1)
    store_price("EUR/USD", NOW, 1.1)

    assert guest.get("/day-ranges").json["items"][0]["usualPips"] is None


def test_the_last_day_of_the_mt4_sample(app, guest, clock, sample_directory):
    path = sample_directory / "history" / "mt4_EURUSD_D1.csv"
    options = ["--symbol", "EUR/USD", "--frame", "D1", "--time-zone", "server"]
    app.test_cli_runner().invoke(args=["candles", "import", str(path), *options])
    clock.move_to(datetime(2021, 1, 26, 12, tzinfo=UTC))

    [day_range] = guest.get("/day-ranges").json["items"]

    assert (day_range["rangePips"], day_range["usualPips"]) == (38.5, 74.1)
