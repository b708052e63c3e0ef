"""Replays the past releases of an event's series against the positions that are open now."""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from statistics import median
from typing import NamedTuple

import orjson

from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.service import get_event
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument
from tickwire.market.quote_cache import Quote, get_quotes
from tickwire.positions.rates import find_rate
from tickwire.positions.service import OpenPosition, list_positions
from tickwire.reactions.measurement import convert_to_pips, measure_windows
from tickwire.reactions.service import REACTION_COUNT, find_past_releases
from tickwire.reactions.shared_bodies import get_event_version, statistics_cache

WINDOW_MINUTES = 15


class Move(NamedTuple):
    """The bid after one release, in pips from its price before."""

    close: float
    high: float
    low: float
    peak_spread: float | None


MovesByTime = dict[str, Move]


@dataclass(frozen=True)
class Stop:
    position: OpenPosition
    distance_pips: float
    reached_count: int


@dataclass(frozen=True)
class Result:
    amount: Decimal
    equity_pct: Decimal | None


@dataclass(frozen=True)
class Exposure:
    currency: str
    sample_size: int
    typical: Result | None
    worst: Result | None
    positions: list[OpenPosition]
    omitted_positions: list[OpenPosition]
    stops: list[Stop]
    window_minutes: int = WINDOW_MINUTES


def load_moves(event: EconomicEvent, instrument: Instrument) -> MovesByTime:
    """Return the moves by their release's Unix time. They are measured once for all users."""

    def encode_moves() -> bytes:
        measurements = measure_windows(instrument, list(find_past_releases(event)))
        return orjson.dumps(
            {
                str(start.timestamp()): [
                    measurement.move_pips[WINDOW_MINUTES],
                    measurement.high_pips[WINDOW_MINUTES],
                    measurement.low_pips[WINDOW_MINUTES],
                    measurement.peak_spread_pips,
                ]
                for start, measurement in measurements.items()
                if measurement.move_pips[WINDOW_MINUTES] is not None
            }
        )

    body = statistics_cache.get_body(
        (Move, get_event_version(event), instrument.symbol), encode_moves
    )
    return {time: Move(*values) for time, values in orjson.loads(body).items()}


def select_sample(moves_by_symbol: Mapping[str, MovesByTime]) -> dict[str, list[Move]]:
    """Return each symbol's moves at the newest releases that all returned symbols share.

    A symbol is omitted if it would cut the sample to less than half of the longest history's.
    """
    histories = sorted(moves_by_symbol.items(), key=lambda item: -len(item[1]))
    if not histories or not histories[0][1]:
        return {}
    shared_times = set(histories[0][1])
    min_count = min(len(shared_times), REACTION_COUNT) / 2
    symbols = []
    for symbol, moves in histories:
        if len(shared_times & moves.keys()) >= min_count:
            shared_times &= moves.keys()
            symbols.append(symbol)
    times = sorted(shared_times, key=float)[-REACTION_COUNT:]
    return {symbol: [moves_by_symbol[symbol][time] for time in times] for symbol in symbols}


def replay_stop(
    position: OpenPosition, instrument: Instrument, quote: Quote, moves: Sequence[Move]
) -> Stop | None:
    """A buy's stop triggers on the bid; a sell's on the ask, which a wider spread raises."""
    if position.stop_loss is None:
        return None
    if position.side == "buy":
        distance = convert_to_pips(quote["bid"] - position.stop_loss, instrument)
        excursions = [-move.low for move in moves]
    else:
        distance = convert_to_pips(position.stop_loss - quote["ask"], instrument)
        spread = convert_to_pips(quote["ask"] - quote["bid"], instrument)
        excursions = [move.high + max((move.peak_spread or 0) - spread, 0) for move in moves]
    reached_count = sum(round(excursion, 1) >= distance for excursion in excursions)
    return Stop(position, max(distance, 0), reached_count)


def replay_position(
    position: OpenPosition, lot_pip_value: Decimal, moves: Sequence[Move]
) -> list[Decimal]:
    signed_lots = position.lots if position.side == "buy" else -position.lots
    return [Decimal(str(move.close)) * signed_lots * lot_pip_value for move in moves]


def round_half_up(value: Decimal) -> Decimal:
    # Adding 0 turns -0.00 into 0.00.
    return value.quantize(Decimal("0.01"), ROUND_HALF_UP) + 0


def create_result(amount: Decimal, account: TradingAccount) -> Result:
    equity = account.balance if account.equity is None else account.equity
    return Result(
        round_half_up(amount), round_half_up(amount / equity * 100) if equity > 0 else None
    )


def get_exposure(user_id: uuid.UUID, account_id: uuid.UUID, event_id: uuid.UUID) -> Exposure:
    account = get_own_record(TradingAccount, user_id, account_id)
    event = get_event(event_id)
    instruments = {instrument.symbol: instrument for instrument in list_instruments()}
    quotes = {quote["symbol"]: quote for quote in get_quotes(list(instruments))}
    all_positions = list_positions(account)
    held_symbols = {position.symbol for position in all_positions if position.is_in_catalogue}
    lot_pip_values = {
        symbol: instruments[symbol].pip_size * instruments[symbol].contract_size * rate
        for symbol in sorted(held_symbols & quotes.keys())
        if (rate := find_rate(symbol.split("/")[1], account.currency, quotes))
    }
    moves = select_sample(
        {symbol: load_moves(event, instruments[symbol]) for symbol in lot_pip_values}
    )
    positions = [
        position
        for position in all_positions
        if position.is_in_catalogue and position.symbol in moves
    ]
    results = [
        replay_position(position, lot_pip_values[position.symbol], moves[position.symbol])
        for position in positions
    ]
    totals = [sum(amounts, Decimal(0)) for amounts in zip(*results, strict=True)]
    stops = [
        replay_stop(
            position, instruments[position.symbol], quotes[position.symbol], moves[position.symbol]
        )
        for position in positions
    ]
    replayed_ids = {position.id for position in positions}
    return Exposure(
        currency=account.currency,
        sample_size=len(totals),
        typical=create_result(median(map(abs, totals)), account) if totals else None,
        worst=create_result(min(totals), account) if totals else None,
        positions=positions,
        omitted_positions=[
            position for position in all_positions if position.id not in replayed_ids
        ],
        stops=sorted(filter(None, stops), key=lambda stop: -stop.reached_count),
    )
