"""Moves the feed's state to and from PostgreSQL, in a fixed number of statements."""

from collections import defaultdict
from collections.abc import Collection

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert

from tickwire.core.database import db, get_utc_now
from tickwire.gateways.quote_source import Tick
from tickwire.market.candles import CandleRow, list_latest_candles, merge_candles
from tickwire.market.models import LastQuote, MinuteSpread
from tickwire.price_feed.live_instrument import LiveInstrument, LiveSpread

SPREAD_DIGITS = 10


def restore_instruments(instruments: Collection[LiveInstrument]) -> None:
    """Rows dated in the future are ignored: they would make every tick out of order."""
    now = get_utc_now()
    candles_by_symbol: defaultdict[str, list[CandleRow]] = defaultdict(list)
    for row in list_latest_candles([instrument.symbol for instrument in instruments], count=2):
        if row.t <= now:
            candles_by_symbol[row.symbol].append(row)
    statement = sa.select(LastQuote.symbol, LastQuote.ts, LastQuote.bid, LastQuote.ask)
    last_ticks = {
        symbol: Tick(symbol, min(ts, now), bid, ask)
        for symbol, ts, bid, ask in db.session.execute(statement)
    }
    for instrument in instruments:
        symbol = instrument.symbol
        instrument.restore_state(candles_by_symbol[symbol], last_ticks.get(symbol))


def save_instruments(instruments: Collection[LiveInstrument]) -> None:
    """Commit what changed since the last save. After a failure it all remains unsaved."""
    changed = [instrument for instrument in instruments if instrument.unsaved_candles]
    if not changed:
        return
    merge_candles([candle.get_row() for each in changed for candle in each.unsaved_candles])
    upsert_spreads([spread for each in changed for spread in each.unsaved_spreads])
    upsert_last_quotes([each.last_tick for each in changed if each.last_tick])
    db.session.commit()
    for instrument in changed:
        instrument.mark_saved()


def upsert_spreads(spreads: list[LiveSpread]) -> None:
    statement = insert(MinuteSpread)
    statement = statement.on_conflict_do_update(
        index_elements=[MinuteSpread.symbol, MinuteSpread.t],
        set_={
            "mean": statement.excluded.mean,
            "peak": sa.func.greatest(MinuteSpread.peak, statement.excluded.peak),
        },
    )
    rows = [
        {
            "symbol": spread.symbol,
            "t": spread.t,
            "mean": round(spread.total / spread.tick_count, SPREAD_DIGITS),
            "peak": round(spread.peak, SPREAD_DIGITS),
        }
        for spread in spreads
    ]
    db.session.execute(statement, rows)


def upsert_last_quotes(ticks: list[Tick]) -> None:
    statement = insert(LastQuote)
    statement = statement.on_conflict_do_update(
        index_elements=[LastQuote.symbol],
        set_={name: statement.excluded[name] for name in ("bid", "ask", "ts")},
    )
    rows = [
        {"symbol": symbol, "ts": time, "bid": bid, "ask": ask} for symbol, time, bid, ask in ticks
    ]
    db.session.execute(statement, rows)
