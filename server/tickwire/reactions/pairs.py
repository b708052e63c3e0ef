"""Compares the instruments of an event's currency by what its series did to them."""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument
from tickwire.reactions.measurement import WINDOW_MINUTES
from tickwire.reactions.service import find_past_releases, list_reactions
from tickwire.reactions.spreads import list_usual_spreads
from tickwire.reactions.summaries import (
    SpreadSummary,
    WindowSummary,
    summarize_spreads,
    summarize_window,
)

TYPICAL_MOVE_MINUTES = 15


@dataclass(frozen=True)
class PairSummary:
    symbol: str
    windows: Mapping[int, WindowSummary]
    spread: SpreadSummary


@dataclass(frozen=True)
class TypicalMove:
    event_id: uuid.UUID
    symbol: str
    pips: float
    sample_size: int


def list_event_instruments(event: EconomicEvent) -> Sequence[Instrument]:
    return [
        instrument
        for instrument in list_instruments()
        if event.currency in instrument.event_currencies
    ]


def list_pair_summaries(event: EconomicEvent) -> list[PairSummary]:
    """Summarise each instrument that has a measured reaction, in the catalogue's order."""
    instruments = list_event_instruments(event)
    releases = find_past_releases(event)
    usual_spreads = {spread.symbol: spread for spread in list_usual_spreads(instruments)}
    summaries = []
    for instrument in instruments:
        reactions = list_reactions(releases, instrument)
        windows = {minutes: summarize_window(reactions, minutes) for minutes in WINDOW_MINUTES}
        if any(window.sample_size for window in windows.values()):
            spread = summarize_spreads(reactions, usual_spreads.get(instrument.symbol))
            summaries.append(PairSummary(instrument.symbol, windows, spread))
    return summaries


def find_typical_move(event: EconomicEvent, symbol: str | None) -> TypicalMove | None:
    """Measure `symbol`, or else the catalogue's first instrument of the event's currency."""
    instruments = [
        instrument
        for instrument in list_event_instruments(event)
        if symbol in (None, instrument.symbol)
    ]
    if not instruments:
        return None
    reactions = list_reactions(find_past_releases(event), instruments[0], TYPICAL_MOVE_MINUTES)
    window = summarize_window(reactions, TYPICAL_MOVE_MINUTES)
    if window.median_move_pips is None:
        return None
    return TypicalMove(event.id, instruments[0].symbol, window.median_move_pips, window.sample_size)
