"""All time-frame arithmetic.

Server time is New York time plus 7 hours, so the trading day ends at 17:00 in New York.
H4 and D1 candles start at server midnight, W1 candles on server Sunday.
"""

from datetime import UTC, datetime, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

NEW_YORK = ZoneInfo("America/New_York")
SERVER_TIME_SHIFT = timedelta(hours=7)
FIRST_SUNDAY = datetime(1970, 1, 4)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
HOUR = timedelta(hours=1)
SATURDAY = 5


class Frame(StrEnum):
    M1 = "M1"
    M5 = "M5"
    M15 = "M15"
    H1 = "H1"
    H4 = "H4"
    D1 = "D1"
    W1 = "W1"


FRAME_DURATIONS = {
    Frame.M1: timedelta(minutes=1),
    Frame.M5: timedelta(minutes=5),
    Frame.M15: timedelta(minutes=15),
    Frame.H1: timedelta(hours=1),
    Frame.H4: timedelta(hours=4),
    Frame.D1: timedelta(days=1),
    Frame.W1: timedelta(weeks=1),
}


def convert_to_server_time(instant: datetime) -> datetime:
    """Return the naive server time of an aware `instant`."""
    return instant.astimezone(NEW_YORK).replace(tzinfo=None) + SERVER_TIME_SHIFT


def convert_from_server_time(server_time: datetime) -> datetime:
    """Return the UTC instant of a naive `server_time`."""
    return (server_time - SERVER_TIME_SHIFT).replace(tzinfo=NEW_YORK).astimezone(UTC)


def round_down(naive_time: datetime, duration: timedelta) -> datetime:
    return naive_time - (naive_time - FIRST_SUNDAY) % duration


def get_candle_start(instant: datetime, frame: Frame) -> datetime:
    """Return the UTC start of the candle of `frame` that contains `instant`."""
    duration = FRAME_DURATIONS[frame]
    if duration <= HOUR:
        # Server time is whole hours from UTC, and UTC repeats no hour when summer time ends.
        return instant.astimezone(UTC) - (instant - UNIX_EPOCH) % duration
    return convert_from_server_time(round_down(convert_to_server_time(instant), duration))


def is_trading_week(instant: datetime) -> bool:
    """Return whether it is between Monday 00:00 and Saturday 00:00, server time."""
    return convert_to_server_time(instant).weekday() < SATURDAY
