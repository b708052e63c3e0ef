from datetime import UTC, datetime, timedelta
from itertools import groupby, pairwise

import pytest
import sqlalchemy as sa
import time_machine

from tests.market.support import list_candles
from tickwire.core.database import db
from tickwire.market.models import Instrument
from tickwire.market.trading_clock import Frame, get_candle_start, is_trading_week
from tickwire_dev.market.seed import seed_data

MONDAY = datetime(2026, 3, 9, 12, 30, 20, tzinfo=UTC)
SUNDAY = datetime(2026, 3, 8, 12, 30, 20, tzinfo=UTC)
SYMBOLS = ["EUR/USD", "USD/JPY", "EUR/JPY"]


@pytest.fixture
def seed_at(app, environment):
    db.session.execute(sa.update(Instrument).values(active=Instrument.symbol.in_(SYMBOLS)))

    def seed(now):
        with time_machine.travel(now, tick=False):
            seed_data(environment)

    return seed


@pytest.mark.parametrize("now", [MONDAY, SUNDAY])
def test_history_covers_months_and_ends_at_the_current_minute(seed_at, now):
    seed_at(now)

    assert list_candles(Frame.M1)[-1].t == get_candle_start(now, Frame.M1)
    assert list_candles(Frame.H1)[0].t < now - timedelta(days=80)


def test_past_weekends_have_no_candles(seed_at):
    seed_at(MONDAY)

    assert all(is_trading_week(candle.t) for candle in list_candles(Frame.H1))


def test_frames_agree_after_a_gap_is_filled(seed_at):
    seed_at(MONDAY)
    seed_at(MONDAY + timedelta(hours=7))

    for smaller_frame, frame in pairwise(Frame):
        prices_by_time = {candle.t: candle[3:] for candle in list_candles(frame)}
        parts = list_candles(smaller_frame)
        for t, group in groupby(parts, lambda part: get_candle_start(part.t, frame)):  # noqa: B023
            *_, opens, highs, lows, closes = zip(*group, strict=True)
            assert prices_by_time[t] == (opens[0], max(highs), min(lows), closes[-1])


def test_cross_rates_agree(seed_at):
    seed_at(MONDAY)

    eur_usd, usd_jpy, eur_jpy = (list_candles(Frame.D1, symbol)[100].c for symbol in SYMBOLS)
    assert eur_usd * usd_jpy == pytest.approx(eur_jpy, rel=1e-4)


def test_later_start_continues_from_the_last_close(seed_at):
    seed_at(MONDAY)
    earlier_minutes = list_candles(Frame.M1)

    seed_at(MONDAY + timedelta(minutes=5))

    minutes = list_candles(Frame.M1)
    assert minutes[:-5] == earlier_minutes
    assert minutes[-5].o == earlier_minutes[-1].c
