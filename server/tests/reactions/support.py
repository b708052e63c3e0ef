from datetime import UTC, datetime, timedelta

from tickwire.core.database import db
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.candles import CandleRow, insert_candles
from tickwire.market.models import MinuteSpread
from tickwire.market.trading_clock import Frame

RELEASE_TIME = datetime(2024, 3, 8, 13, 30, tzinfo=UTC)
"""A Friday."""
MINUTE = timedelta(minutes=1)
WEEK = timedelta(weeks=1)
BASE_PRICE = 1.1


def add_event(time=RELEASE_TIME, title="Payrolls", **values):
    defaults = {"country": "US", "currency": "USD", "impact": 3, "series_key": title}
    event = EconomicEvent(time=time, title=title, **defaults | values)
    db.session.add(event)
    db.session.commit()
    return event


def add_candles(time, move_pips, minute_offsets=range(-1, 60)):
    """Store candles that close at BASE_PRICE before `time`, and `move_pips` from it afterwards."""
    closes = {
        offset: BASE_PRICE + (move_pips / 10_000 if offset >= 0 else 0) for offset in minute_offsets
    }
    insert_candles(
        CandleRow("EUR/USD", Frame.M1, time + offset * MINUTE, c, c + 0.0001, c - 0.0001, c)
        for offset, c in closes.items()
    )
    db.session.commit()


def add_release(time=RELEASE_TIME, move_pips=10, **values):
    add_candles(time, move_pips)
    return add_event(time, **values)


def add_spreads(start, spreads_in_pips):
    db.session.add_all(
        MinuteSpread(symbol="EUR/USD", t=start + index * MINUTE, mean=pips / 1e4, peak=pips / 1e4)
        for index, pips in enumerate(spreads_in_pips)
    )
    db.session.commit()


def get_reactions(client, event):
    return client.get(f"/events/{event.id}/reactions?symbol=EUR/USD").json
