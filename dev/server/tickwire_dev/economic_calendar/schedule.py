"""The simulated releases. A time always gives the same release, in every process."""

import math
import random
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tickwire_dev.economic_calendar.series import (
    ECONOMIES,
    EVERY_WEEK,
    FREQUENT_SERIES,
    RATE,
    SERIES,
    THOUSANDS,
    Series,
)

FREQUENT_RELEASE_INTERVAL = timedelta(minutes=5)
EPOCH = datetime(2000, 1, 1, tzinfo=UTC)
CYCLE_DAYS = 700
RATE_STEP = 0.25
# Counts of jobs are often revised, by these multiples of their series' deviation.
REVISION_FACTORS = (-0.4, 0, 0.3)


@dataclass(frozen=True)
class Release:
    id: str
    time: datetime
    country: str
    currency: str
    title: str
    impact: int
    actual: str | None = None
    forecast: str | None = None
    previous: str | None = None
    surprise_score: float = 0
    """(actual - forecast) in units of the series' usual deviation."""


def is_release_date(series: Series, day: date) -> bool:
    week_of_month = (day.day + 6) // 7
    return day.weekday() == series.weekday and series.week in (EVERY_WEEK, week_of_month)


def get_release_time(series: Series, day: date) -> datetime:
    time_zone = ZoneInfo(ECONOMIES[series.country][1])
    return datetime.combine(day, time.fromisoformat(series.local_time), time_zone).astimezone(UTC)


def get_previous_release_time(series: Series, day: date) -> datetime:
    day -= timedelta(weeks=1)
    while not is_release_date(series, day):
        day -= timedelta(weeks=1)
    return get_release_time(series, day)


def round_value(series: Series, value: float) -> float:
    if series.value_format == RATE:
        value = round(value / RATE_STEP) * RATE_STEP
    # Adding 0.0 turns -0.0 into 0.0.
    return float(series.value_format.format(value).rstrip("%KMB")) + 0.0


def simulate_values(series: Series, release_time: datetime) -> tuple[float, float]:
    """Return (actual, forecast): a slow cycle around the series' level, and seeded noise."""
    name = f"{series.country} {series.name}"
    phase = (release_time - EPOCH).days / CYCLE_DAYS + random.Random(name).random()
    forecast = series.level + 2 * series.deviation * math.sin(math.tau * phase)
    noise = random.Random(f"{name} {release_time.isoformat()}").gauss(0, series.deviation)
    return round_value(series, forecast + noise), round_value(series, forecast)


def build_release(
    kind: str, series: Series, release_time: datetime, previous_time: datetime
) -> Release:
    release_id = f"{kind} {series.country} {series.name} {release_time:%Y%m%d%H%M}"
    currency = ECONOMIES[series.country][0]
    identity = (release_id, release_time, series.country, currency, series.title, series.impact)
    if not series.deviation:
        return Release(*identity)
    actual, forecast = simulate_values(series, release_time)
    previous, _ = simulate_values(series, previous_time)
    if series.value_format == THOUSANDS:
        previous += random.Random(release_id).choice(REVISION_FACTORS) * series.deviation
    return Release(
        *identity,
        actual=series.value_format.format(actual),
        forecast=series.value_format.format(forecast),
        previous=series.value_format.format(previous),
        surprise_score=(actual - forecast) / series.deviation,
    )


def list_regular_releases(start: datetime, end: datetime) -> list[Release]:
    """Return the weekly and monthly releases with start <= time < end, earliest first."""
    days = [start.date() + timedelta(days=offset) for offset in range(-1, (end - start).days + 3)]
    releases = [
        build_release("regular", series, release_time, get_previous_release_time(series, day))
        for day in days
        for series in SERIES
        if is_release_date(series, day)
        and start <= (release_time := get_release_time(series, day)) < end
    ]
    return sorted(releases, key=lambda release: release.time)


def list_frequent_releases(start: datetime, end: datetime) -> list[Release]:
    """Return the high-volatility releases, one every five minutes, with start <= time < end.

    They fall two minutes after the regular ones' marks, so that the two never coincide.
    """
    origin = EPOCH + timedelta(minutes=2)
    first_index, end_index = (
        math.ceil((release_time - origin) / FREQUENT_RELEASE_INTERVAL)
        for release_time in (start, end)
    )
    rotation = FREQUENT_RELEASE_INTERVAL * len(FREQUENT_SERIES)
    releases = []
    for index in range(first_index, end_index):
        series = FREQUENT_SERIES[index % len(FREQUENT_SERIES)]
        release_time = origin + index * FREQUENT_RELEASE_INTERVAL
        releases.append(build_release("frequent", series, release_time, release_time - rotation))
    return releases
