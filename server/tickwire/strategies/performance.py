"""Return and drawdown, compounded from daily returns."""

from collections.abc import Sequence
from dataclasses import dataclass

from tickwire.gateways.trading_platform import DailyReturn
from tickwire.strategies.models import CurvePoint

SPARKLINE_POINT_COUNT = 40


@dataclass(frozen=True)
class Performance:
    return_pct: float
    max_drawdown_pct: float
    curve: list[CurvePoint]
    sparkline: list[float]


def sample_evenly(values: list[float], count: int) -> list[float]:
    """Return at most `count` values, including the first and the last."""
    if len(values) <= count:
        return values
    return [values[round(index * (len(values) - 1) / (count - 1))] for index in range(count)]


def compute_performance(daily_returns: Sequence[DailyReturn]) -> Performance:
    """Compound `daily_returns` in date order. Of a repeated date, the last entry counts."""
    returns_by_date = {day.date: day.return_pct for day in daily_returns}
    equity = peak_equity = 1.0
    max_drawdown = 0.0
    curve: list[CurvePoint] = []
    for date, return_pct in sorted(returns_by_date.items()):
        equity *= 1 + return_pct / 100
        peak_equity = max(peak_equity, equity)
        max_drawdown = max(max_drawdown, 1 - equity / peak_equity)
        # Adding 0.0 turns -0.0 into 0.0.
        curve.append({"date": date.isoformat(), "return_pct": round((equity - 1) * 100, 2) + 0.0})
    values = [0.0, *(point["return_pct"] for point in curve)]
    return Performance(
        return_pct=values[-1],
        max_drawdown_pct=round(max_drawdown * 100, 2),
        curve=curve,
        sparkline=sample_evenly(values, SPARKLINE_POINT_COUNT),
    )
