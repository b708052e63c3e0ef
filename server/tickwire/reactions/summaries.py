"""Medians and counts over past reactions. A missing figure is not part of the sample."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.surprise import Comparison
from tickwire.reactions.measurement import Measurement


@dataclass(frozen=True)
class Reaction:
    event: EconomicEvent
    measurement: Measurement
    simultaneous_events: Sequence[EconomicEvent]


@dataclass(frozen=True)
class DirectionCounts:
    sample_size: int
    higher_count: int
    lower_count: int


@dataclass(frozen=True)
class WindowSummary:
    sample_size: int
    median_move_pips: float | None
    median_range_pips: float | None
    above_forecast: DirectionCounts
    below_forecast: DirectionCounts


@dataclass(frozen=True)
class SpreadSummary:
    sample_size: int
    usual_pips: float | None
    median_peak_pips: float | None
    max_peak_pips: float | None


def compute_median(values: Sequence[float]) -> float | None:
    return round(median(values), 1) if values else None


def list_moves(reactions: Sequence[Reaction], minutes: int) -> list[float]:
    moves = (reaction.measurement.move_pips[minutes] for reaction in reactions)
    return [move for move in moves if move is not None]


def count_directions(
    reactions: Sequence[Reaction], minutes: int, comparison: Comparison
) -> DirectionCounts:
    matches = [
        reaction
        for reaction in reactions
        if (surprise := reaction.event.surprise) and surprise.comparison is comparison
    ]
    moves = list_moves(matches, minutes)
    return DirectionCounts(
        sample_size=len(moves),
        higher_count=sum(move > 0 for move in moves),
        lower_count=sum(move < 0 for move in moves),
    )


def summarize_window(reactions: Sequence[Reaction], minutes: int) -> WindowSummary:
    moves = list_moves(reactions, minutes)
    ranges = (reaction.measurement.range_pips[minutes] for reaction in reactions)
    return WindowSummary(
        sample_size=len(moves),
        median_move_pips=compute_median([abs(move) for move in moves]),
        median_range_pips=compute_median([pips for pips in ranges if pips is not None]),
        above_forecast=count_directions(reactions, minutes, Comparison.ABOVE),
        below_forecast=count_directions(reactions, minutes, Comparison.BELOW),
    )


def summarize_spreads(reactions: Sequence[Reaction], usual_pips: float | None) -> SpreadSummary:
    all_peaks = (reaction.measurement.peak_spread_pips for reaction in reactions)
    peaks = [peak for peak in all_peaks if peak is not None]
    return SpreadSummary(len(peaks), usual_pips, compute_median(peaks), max(peaks, default=None))
