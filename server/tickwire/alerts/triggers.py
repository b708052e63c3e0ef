"""Loads the active alerts that ticks decide, and the bids that precede the feed's first tick."""

import uuid
from collections import defaultdict
from collections.abc import Collection
from typing import Any, NamedTuple

import sqlalchemy as sa

from tickwire.alerts.level_index import Level
from tickwire.alerts.models import WINDOW_MINUTES, Alert, AlertType
from tickwire.alerts.move_index import BidHistory, MoveTrigger
from tickwire.alerts.spread_index import SpreadTrigger
from tickwire.core.bulk import match_ids
from tickwire.core.database import atomic, db, get_utc_now
from tickwire.market.candles import list_latest_candles
from tickwire.market.instruments import list_symbols
from tickwire.market.models import Instrument, LastQuote, MinuteSpread
from tickwire.market.trading_clock import Frame

PIP_SIZE = Instrument.pip_size.cast(sa.Double)
# Half of the 0.1 pips to which a spread is rounded.
WIDE_SPREAD = (Alert.wide_pips - 0.05) * PIP_SIZE
HAS_WIDENED = sa.or_(
    sa.exists().where(
        MinuteSpread.symbol == Alert.symbol,
        MinuteSpread.t >= Alert.event_time,
        MinuteSpread.peak >= WIDE_SPREAD,
    ),
    sa.exists().where(
        LastQuote.symbol == Alert.symbol,
        LastQuote.ts >= Alert.event_time,
        LastQuote.peak_spread >= WIDE_SPREAD,
    ),
)
COLUMNS_BY_TYPE: dict[AlertType, list[Any]] = {
    AlertType.PRICE: [Alert.condition, Alert.price.cast(sa.Double)],
    AlertType.MOVE: [Alert.window_minutes, (Alert.pips * Instrument.pip_size).cast(sa.Double)],
    AlertType.SPREAD: [Alert.event_time, Alert.wide_pips, PIP_SIZE, HAS_WIDENED],
}


class Triggers(NamedTuple):
    levels: list[Level]
    moves: list[MoveTrigger]
    spreads: list[SpreadTrigger]


def load_triggers(alert_ids: Collection[uuid.UUID] | None = None) -> Triggers:
    """Return the triggers of the active alerts among `alert_ids`, or of all."""
    statement = (
        sa.select(Alert.id, Alert.revision, Alert.symbol)
        .join(Instrument, Instrument.symbol == Alert.symbol)
        .where(Alert.active)
    )
    if alert_ids is not None:
        statement = statement.where(match_ids(Alert.id, alert_ids))
    with db.engine.connect() as connection:
        rows = {
            alert_type: connection.execute(
                statement.add_columns(*columns).where(Alert.type == alert_type)
            )
            for alert_type, columns in COLUMNS_BY_TYPE.items()
        }
        return Triggers(
            [Level._make(row) for row in rows[AlertType.PRICE]],
            [MoveTrigger._make(row) for row in rows[AlertType.MOVE]],
            [SpreadTrigger._make(row) for row in rows[AlertType.SPREAD]],
        )


@atomic()
def load_bid_histories() -> dict[str, BidHistory]:
    """Date each M1 candle's extremes at its start, so that none stays in a window for too long."""
    histories: defaultdict[str, BidHistory] = defaultdict(BidHistory)
    now = get_utc_now()
    for candle in list_latest_candles(list_symbols(), [Frame.M1], max(WINDOW_MINUTES)):
        if candle.t <= now:
            histories[candle.symbol].add_range(candle.t, candle.h, candle.l)
    return histories
