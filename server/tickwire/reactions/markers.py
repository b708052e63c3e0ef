"""Counts the events and headlines of an instrument in each candle of a chart."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.economic_calendar.models import HIGH_IMPACT, MEDIUM_IMPACT, EconomicEvent
from tickwire.market.instruments import get_instrument
from tickwire.market.trading_clock import FRAME_DURATIONS, Frame, get_candle_start
from tickwire.news.models import Article
from tickwire.news.search import IS_PUBLISHED, build_instrument_condition

MAX_CANDLE_COUNT = 500
MAX_ROW_COUNT = 20_000
# Nearly every D1 and W1 candle has headlines and medium-volatility events.
COARSE_FRAMES = {Frame.D1, Frame.W1}


@dataclass
class Marker:
    t: datetime
    event_count: int = 0
    headline_count: int = 0
    country: str | None = None
    impact: int | None = None


def list_chart_events(
    symbol: str, frame: Frame, start_time: datetime, end_time: datetime
) -> Sequence[sa.Row[datetime, str, int]]:
    """Return each event's time, country and impact, most volatile first."""
    currencies = get_instrument(symbol).event_currencies
    statement = sa.select(EconomicEvent.time, EconomicEvent.country, EconomicEvent.impact).where(
        ~EconomicEvent.cancelled,
        ~EconomicEvent.all_day,
        EconomicEvent.currency.in_(currencies),
        EconomicEvent.impact >= (HIGH_IMPACT if frame in COARSE_FRAMES else MEDIUM_IMPACT),
        EconomicEvent.time >= start_time,
        EconomicEvent.time < end_time,
    )
    ordering = (EconomicEvent.impact.desc(), EconomicEvent.time)
    return db.session.execute(statement.order_by(*ordering).limit(MAX_ROW_COUNT)).all()


def list_headline_times(symbol: str, start_time: datetime, end_time: datetime) -> list[datetime]:
    statement = sa.select(Article.published_at).where(
        IS_PUBLISHED,
        build_instrument_condition([symbol]),
        Article.published_at >= start_time,
        Article.published_at < end_time,
    )
    return [time for time in db.session.scalars(statement.limit(MAX_ROW_COUNT)) if time]


def list_markers(
    symbol: str, frame: Frame, start_time: datetime, end_time: datetime
) -> list[Marker]:
    """Return the markers of the candles with `start_time` <= t < `end_time`, oldest first."""
    period = (start_time, end_time + FRAME_DURATIONS[frame])
    markers: dict[datetime, Marker] = {}
    for time, country, impact in list_chart_events(symbol, frame, *period):
        t = get_candle_start(time, frame)
        markers.setdefault(t, Marker(t, country=country, impact=impact)).event_count += 1
    if frame not in COARSE_FRAMES:
        for time in list_headline_times(symbol, *period):
            t = get_candle_start(time, frame)
            markers.setdefault(t, Marker(t)).headline_count += 1
    return [markers[t] for t in sorted(markers) if start_time <= t < end_time]
