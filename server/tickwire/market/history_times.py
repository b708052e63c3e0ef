"""Converts the local times of a history file to candle starts on the trading clock."""

from datetime import UTC, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import Literal
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from tickwire.market.trading_clock import (
    HOUR,
    NEW_YORK,
    Frame,
    convert_from_server_time,
    convert_to_server_time,
    get_candle_start,
    round_down,
)

FileTimeZone = tzinfo | Literal["server", "histdata"]

DATED_FRAMES = (Frame.D1, Frame.W1)
MIN_YEAR = 1970
MAX_YEAR = 2199
# From this year, HistData's clock is London time less 5 hours; before, it is New York time.
HISTDATA_EUROPEAN_YEAR = 2019
HISTDATA_LONDON_OFFSET = timedelta(hours=5)
LONDON = ZoneInfo("Europe/London")
# In server time. Metals open an hour after currencies.
SESSION_OPEN_TIMES = (time(0), time(1))


def parse_file_time_zone(text: str) -> FileTimeZone:
    if text.lower() == "server":
        return "server"
    if text.lower() == "histdata":
        return "histdata"
    try:
        return ZoneInfo(text)
    except (ZoneInfoNotFoundError, ValueError, OSError):
        raise ValueError(
            f"{text!r} is not `server`, `histdata` or an IANA name such as Europe/London"
        ) from None


@lru_cache(maxsize=1)  # Zone conversion is the slowest step of a row, and 60 M1 rows share it.
def convert_hour_to_utc(local_hour: datetime, zone: FileTimeZone) -> datetime:
    if zone == "server":
        return convert_from_server_time(local_hour)
    if zone != "histdata":
        return local_hour.replace(tzinfo=zone).astimezone(UTC)
    if local_hour.year < HISTDATA_EUROPEAN_YEAR:
        return local_hour.replace(tzinfo=NEW_YORK).astimezone(UTC)
    return (local_hour + HISTDATA_LONDON_OFFSET).replace(tzinfo=LONDON).astimezone(UTC)


def convert_trading_date(date: datetime, frame: Frame) -> datetime:
    if frame is Frame.W1 and date.isoweekday() not in (7, 1):
        raise ValueError(f"{date:%Y-%m-%d} is not a Sunday or a Monday; check --frame")
    return get_candle_start(convert_from_server_time(date), frame)


def convert_to_candle_start(
    local_time: datetime, zone: FileTimeZone | None, frame: Frame
) -> datetime:
    """Return the UTC start of a row's candle, or raise ValueError if it starts none."""
    if not MIN_YEAR <= local_time.year <= MAX_YEAR:
        raise ValueError(f"year {local_time.year} is not between {MIN_YEAR} and {MAX_YEAR}")
    if frame in DATED_FRAMES and local_time.time() == time.min:
        return convert_trading_date(local_time, frame)
    if zone is None:
        raise ValueError(
            "the file states no time zone; pass --time-zone with `server` (most MetaTrader "
            "exports), `histdata` or an IANA name"
        )
    local_hour = round_down(local_time, HOUR)
    instant = convert_hour_to_utc(local_hour, zone) + (local_time - local_hour)
    if frame in DATED_FRAMES:
        server_time = convert_to_server_time(instant)
        if server_time.time() in SESSION_OPEN_TIMES:
            return convert_trading_date(server_time, frame)
    if get_candle_start(instant, frame) != instant:
        raise ValueError(describe_misalignment(local_time, frame))
    return instant


def describe_misalignment(local_time: datetime, frame: Frame) -> str:
    cause = f"{local_time} is not the start of a candle of frame {frame} on the trading clock"
    advice = "check --frame and --time-zone"
    if frame in (Frame.H4, *DATED_FRAMES):
        advice += f", or import H1 or a smaller frame, from which {frame} is built"
    return f"{cause}, whose day starts at 17:00 in New York; {advice}"
