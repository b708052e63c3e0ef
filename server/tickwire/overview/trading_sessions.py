"""The opening hours of the four trading centres."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from tickwire.market.trading_clock import (
    HOUR,
    NEW_YORK,
    SATURDAY,
    is_trading_week,
)

# centre: (time zone, opening time, closing time)
LOCAL_HOURS = {
    "sydney": (ZoneInfo("Australia/Sydney"), time(8), time(17)),
    "tokyo": (ZoneInfo("Asia/Tokyo"), time(9), time(18)),
    "london": (ZoneInfo("Europe/London"), time(8), time(17)),
    "newYork": (NEW_YORK, time(8), time(17)),
}
DAY_COUNT = 7


@dataclass(frozen=True)
class TradingSession:
    centre: str
    opens_at: datetime
    closes_at: datetime


def build_session(centre: str, local_date: date) -> TradingSession:
    time_zone, opening_time, closing_time = LOCAL_HOURS[centre]
    opens_at = datetime.combine(local_date, opening_time, time_zone).astimezone(UTC)
    # In its summer, Sydney's Monday starts before the trading week.
    while not is_trading_week(opens_at):
        opens_at += HOUR
    closes_at = datetime.combine(local_date, closing_time, time_zone).astimezone(UTC)
    return TradingSession(centre, opens_at, closes_at)


def list_sessions(now: datetime) -> list[TradingSession]:
    """Return the open sessions and those of the next `DAY_COUNT` days, by opening time."""
    dates = [now.date() + timedelta(days=offset) for offset in range(-1, DAY_COUNT + 1)]
    sessions = [
        build_session(centre, local_date)
        for local_date in dates
        if local_date.weekday() < SATURDAY
        for centre in LOCAL_HOURS
    ]
    remaining_sessions = [session for session in sessions if session.closes_at > now]
    return sorted(remaining_sessions, key=lambda session: session.opens_at)
