"""What each simulated high-volatility release does to its currency, in history and live."""

import math
import random
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from tickwire.economic_calendar.models import HIGH_IMPACT
from tickwire.economic_calendar.titles import is_higher_better
from tickwire_dev.economic_calendar.schedule import (
    Release,
    list_frequent_releases,
    list_regular_releases,
)
from tickwire_dev.economic_calendar.series import FREQUENT_SERIES

MONTHLY_SCALE = 0.0012
# The weekly series are also the frequent ones, so larger moves would dominate the random walk.
WEEKLY_SCALE = 0.0006
WEEKLY_TITLES = {series.title for series in FREQUENT_SERIES}
SPREAD_DECAY_SECONDS = 150


class Shock(NamedTuple):
    time: datetime
    currency: str
    is_weekly: bool
    score: float
    """The jump of the currency, in units of `scale`."""
    spread_factor: float
    """The spread is this many times the usual, and returns to it in SPREAD_DECAY_SECONDS."""

    @property
    def scale(self) -> float:
        return WEEKLY_SCALE if self.is_weekly else MONTHLY_SCALE

    @property
    def log_return(self) -> float:
        return self.scale * self.score


def create_shock(release: Release) -> Shock:
    """Return the deterministic shock of `release`, correlated with its surprise."""
    generator = random.Random(release.id)
    is_weekly = release.title in WEEKLY_TITLES
    direction = -1 if is_higher_better(release.title) is False else 1
    score = direction * release.surprise_score + generator.gauss(0, 0.6)
    spread_factor = generator.uniform(3.5, 6) + 2 * math.sqrt(abs(score))
    return Shock(release.time, release.currency, is_weekly, score, spread_factor)


def list_shocks(releases: Iterable[Release]) -> list[Shock]:
    shocks = (create_shock(release) for release in releases if release.impact == HIGH_IMPACT)
    return sorted(shocks)


def list_due_shocks(start: datetime, end: datetime) -> list[Shock]:
    """Return the shocks with `start` <= time < `end`."""
    # Releases fall on whole minutes, so most steps of the random walk need no look-up.
    if end.replace(second=0, microsecond=0) < start:
        return []
    return list_shocks(list_regular_releases(start, end) + list_frequent_releases(start, end))
