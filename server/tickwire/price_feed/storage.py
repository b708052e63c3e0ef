"""Moves the feed's state to and from PostgreSQL, in a fixed number of statements.

To limit WAL, a save rewrites only `last_quotes`, which holds each symbol's open minute. A candle is
written when it opens and at the end of each minute.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

import sqlalchemy as sa

from tickwire.core.database import atomic, db, get_utc_now
from tickwire.gateways.quote_source import Tick
from tickwire.market.candles import (
    CandleRow,
    execute_by_column,
    insert_missing_candles,
    list_latest_candles,
    merge_candles,
)
from tickwire.market.instruments import list_instruments
from tickwire.market.models import LastQuote
from tickwire.market.trading_clock import Frame, get_candle_start
from tickwire.price_feed.open_minute import MinuteUpdate

# Frees the row locks of a frozen feed before a standby gets the advisory lock.
LIMIT_IDLE_TIME = sa.text("SET LOCAL idle_in_transaction_session_timeout = '10s'")

QUOTE_COLUMNS = ("symbol", "ts", "bid", "ask", "high", "low", "mean_spread", "peak_spread")

# ON CONFLICT DO UPDATE would write a second WAL record for each row, to lock it.
UPSERT_LAST_QUOTES = sa.text("""
    WITH quotes (symbol, ts, bid, ask, high, low, mean_spread, peak_spread) AS (
        SELECT * FROM unnest(
            CAST(:symbol AS text[]), CAST(:ts AS timestamptz[]), CAST(:bid AS float8[]),
            CAST(:ask AS float8[]), CAST(:high AS float8[]), CAST(:low AS float8[]),
            CAST(:mean_spread AS float8[]), CAST(:peak_spread AS float8[])
        )
    ), updated AS (
        UPDATE last_quotes
        SET ts = quotes.ts, bid = quotes.bid, ask = quotes.ask, high = quotes.high,
            low = quotes.low, mean_spread = quotes.mean_spread, peak_spread = quotes.peak_spread
        FROM quotes WHERE last_quotes.symbol = quotes.symbol
        RETURNING quotes.symbol
    )
    INSERT INTO last_quotes (symbol, ts, bid, ask, high, low, mean_spread, peak_spread)
    SELECT * FROM quotes WHERE symbol NOT IN (SELECT symbol FROM updated)
""")

UPSERT_SPREADS = sa.text("""
    INSERT INTO minute_spreads AS stored (symbol, t, mean, peak)
    SELECT * FROM unnest(
        CAST(:symbol AS text[]), CAST(:t AS timestamptz[]),
        CAST(:mean AS float8[]), CAST(:peak AS float8[])
    )
    ON CONFLICT (symbol, t) DO UPDATE
    SET mean = excluded.mean, peak = greatest(stored.peak, excluded.peak)
""")


class StoredInstrument(NamedTuple):
    provider_symbol: str
    candles: list[CandleRow]
    """The newest two of each frame, oldest first."""
    last_tick: Tick | None
    pending_update: MinuteUpdate | None
    """The final update of the last tick's minute, if that is not saved yet."""


def build_pending_update(quote: LastQuote, candles: list[CandleRow]) -> MinuteUpdate | None:
    """Return None if the minute is saved, or if an import has added later candles."""
    minute = quote.high, quote.low, quote.mean_spread, quote.peak_spread
    if None in minute or any(candle.t > quote.ts for candle in candles):
        return None
    tick = Tick(quote.symbol, quote.ts, quote.bid, quote.ask)
    # The minute's candles are stored, so they keep their opens.
    return MinuteUpdate._make((tick, tick.bid, *minute, True))


@atomic()
def load_instruments() -> dict[str, StoredInstrument]:
    """Return the catalogue by symbol, ignoring future rows, which would block every tick."""
    now = get_utc_now()
    provider_symbols = {row.symbol: row.provider_symbol for row in list_instruments()}
    candles_by_symbol: defaultdict[str, list[CandleRow]] = defaultdict(list)
    for row in list_latest_candles(list(provider_symbols), count=2):
        if row.t <= now:
            candles_by_symbol[row.symbol].append(row)
    quotes = {quote.symbol: quote for quote in db.session.scalars(sa.select(LastQuote))}
    instruments = {}
    for symbol, provider_symbol in provider_symbols.items():
        candles, last_tick, update = candles_by_symbol[symbol], None, None
        if quote := quotes.get(symbol):
            last_tick = Tick(symbol, min(quote.ts, now), quote.bid, quote.ask)
            update = build_pending_update(quote, candles)
        instruments[symbol] = StoredInstrument(provider_symbol, candles, last_tick, update)
    return instruments


def build_candles(updates: Sequence[MinuteUpdate]) -> tuple[list[CandleRow], list[CandleRow]]:
    """Return the candles that contain a final update, and the others."""
    candles: dict[tuple[str, Frame, datetime], CandleRow] = {}
    final_keys = set()
    for tick, first_bid, high, low, _, _, is_final in updates:
        for frame in Frame:
            key = (tick.symbol, frame, get_candle_start(tick.time, frame))
            row = candles.get(key) or CandleRow(*key, first_bid, high, low, tick.bid)
            candles[key] = CandleRow(*key, row.o, max(row.h, high), min(row.l, low), tick.bid)
            if is_final:
                final_keys.add(key)
    final_candles = [candles.pop(key) for key in final_keys]
    return final_candles, list(candles.values())


def save_updates(updates: Sequence[MinuteUpdate]) -> None:
    """Commit `updates`, which are oldest first for each symbol. A repeat changes nothing."""
    if not updates:
        return
    final_candles, open_candles = build_candles(updates)
    quotes = {}
    spreads: dict[tuple[str, datetime], tuple[str, datetime, float, float]] = {}
    for tick, _, high, low, mean, peak, is_final in updates:
        minute = (None,) * 4 if is_final else (high, low, mean, peak)
        quotes[tick.symbol] = (*tick, *minute)
        if is_final:
            key = (tick.symbol, get_candle_start(tick.time, Frame.M1))
            spreads[key] = (*key, mean, max(peak, spreads[key][-1]) if key in spreads else peak)
    with atomic():
        db.session.execute(LIMIT_IDLE_TIME)
        # First, because a candle correction locks this row to exclude a concurrent save.
        execute_by_column(UPSERT_LAST_QUOTES, QUOTE_COLUMNS, list(quotes.values()))
        execute_by_column(UPSERT_SPREADS, ("symbol", "t", "mean", "peak"), list(spreads.values()))
        merge_candles(final_candles)
        insert_missing_candles(open_candles)
