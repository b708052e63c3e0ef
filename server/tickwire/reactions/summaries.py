"""Medians and counts over past reactions. A missing figure is not part of the sample."""

from collections.abc import Sequence
from dataclasses import dataclass
from statistics import median, median_high

from tickwire.economic_calendar.models import EconomicEvent
from tickwire.economic_calendar.surprise import Comparison
from tickwire.reactions.measurement import WINDOW_MINUTES, Measurement
from tickwire.reactions.spreads import UsualSpread


@dataclass(frozen=True)
class Reaction:
    event: EconomicEvent
    measurement: Measurement
    simultaneous_events: Sequence[EconomicEvent] = ()


@dataclass(frozen=True)
class DirectionCounts:
    sample_size: int
    higher_count: int
    lower_count: int


@dataclass(frozen=True)
class Continuation:
    sample_size: int
    count: int


@dataclass(frozen=True)
class WindowSummary:
    sample_size: int
    median_move_pips: float | None
    median_range_pips: float | None
    above_forecast: DirectionCounts
    below_forecast: DirectionCounts
    continuation: Continuation | None


@dataclass(frozen=True)
class SpreadSummary:
    sample_size: int
    usual_pips: float | None
    median_peak_pips: float | None
    max_peak_pips: float | None
    recovery_minutes: int | None
    recovery_sample_size: int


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


def count_continuations(reactions: Sequence[Reaction], minutes: int) -> Continuation | None:
    """Count the moves that have the sign of the first window's move and exceed it."""
    first_minutes = min(WINDOW_MINUTES)
    if minutes == first_minutes:
        return None
    all_moves = [reaction.measurement.move_pips for reaction in reactions]
    outcomes = [
        first * later > 0 and abs(later) > abs(first)
        for moves in all_moves
        if (first := moves[first_minutes]) is not None and (later := moves[minutes]) is not None
    ]
    return Continuation(len(outcomes), sum(outcomes))


def summarize_window(reactions: Sequence[Reaction], minutes: int) -> WindowSummary:
    moves = list_moves(reactions, minutes)
    ranges = (reaction.measurement.range_pips[minutes] for reaction in reactions)
    return WindowSummary(
        sample_size=len(moves),
        median_move_pips=compute_median([abs(move) for move in moves]),
        median_range_pips=compute_median([pips for pips in ranges if pips is not None]),
        above_forecast=count_directions(reactions, minutes, Comparison.ABOVE),
        below_forecast=count_directions(reactions, minutes, Comparison.BELOW),
        continuation=count_continuations(reactions, minutes),
    )


def find_recovery_minutes(measurement: Measurement, usual_spread: UsualSpread) -> int | None:
    """Return the minutes until a mean spread is not wide; a wide hour counts as an hour."""
    means = measurement.mean_spread_pips
    normal_minutes = (index for index, pips in enumerate(means) if pips < usual_spread.wide_pips)
    return next(normal_minutes, len(means) if len(means) == max(WINDOW_MINUTES) else None)


def summarize_spreads(
    reactions: Sequence[Reaction], usual_spread: UsualSpread | None
) -> SpreadSummary:
    measurements = [reaction.measurement for reaction in reactions]
    peaks = [
        measurement.peak_spread_pips
        for measurement in measurements
        if measurement.peak_spread_pips is not None
    ]
    recoveries = [
        minutes
        for measurement in measurements
        if usual_spread
        and (minutes := find_recovery_minutes(measurement, usual_spread)) is not None
    ]
    return SpreadSummary(
        sample_size=len(peaks),
        usual_pips=usual_spread.usual_pips if usual_spread else None,
        median_peak_pips=compute_median(peaks),
        max_peak_pips=max(peaks, default=None),
        recovery_minutes=median_high(recoveries) if recoveries else None,
        recovery_sample_size=len(recoveries),
    )
