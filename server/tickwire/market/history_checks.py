"""Checks a whole history file, once it is in the table `staged_candles`."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import pairwise

import sqlalchemy as sa

from tickwire.core.database import db
from tickwire.core.errors import ImportFileError
from tickwire.market.aggregation import MAX_PRICE_RATIO, list_frames_from
from tickwire.market.models import Instrument, InstrumentGroup
from tickwire.market.trading_clock import (
    FIRST_SUNDAY,
    FRAME_DURATIONS,
    HOUR,
    Frame,
    convert_to_server_time,
    is_trading_week,
)

WEEK = FRAME_DURATIONS[Frame.W1]
# In server time.
FIRST_WEEK_OPEN = FIRST_SUNDAY + timedelta(days=1)
FIRST_WEEK_CLOSE = FIRST_SUNDAY - timedelta(days=1)
MAX_ZONE_ERROR_HOURS = 18

# Both queries omit flat rows without volume, with which some exports fill weekends.
SELECT_TRADED_TIMES = sa.text(
    "SELECT t FROM staged_candles WHERE (volume = 0 AND h = l) IS NOT TRUE"
)
SELECT_WEEKEND_GAPS = sa.text("""
    SELECT previous_time, t, line_number FROM (
        SELECT lag(t) OVER (ORDER BY t) AS previous_time, t, line_number FROM staged_candles
        WHERE (volume = 0 AND h = l) IS NOT TRUE
    ) AS traded
    WHERE t - previous_time > interval '36 hours' ORDER BY t
""")
COMPARE_WITH_STORED_CANDLES = sa.text("""
    SELECT count(*) AS common_count, count(*) FILTER (WHERE is_distant) AS distant_count,
        min(line_number) FILTER (WHERE is_distant) AS line_number
    FROM candles AS stored, LATERAL (
        SELECT min(line_number) AS line_number,
            min(l) > stored.h * :ratio OR stored.l > max(h) * :ratio AS is_distant
        FROM staged_candles WHERE t >= stored.t AND t < stored.t + :duration
    ) AS staged
    WHERE symbol = :symbol AND frame = :frame AND line_number IS NOT NULL
        AND t > (SELECT min(t) - :duration FROM staged_candles)
        AND t <= (SELECT max(t) FROM staged_candles)
""")


def get_shift_hours(instant: datetime, weekly_time: datetime) -> int:
    """Return the hours by which `instant` follows the nearest repetition of `weekly_time`."""
    shift = (convert_to_server_time(instant) - weekly_time + WEEK / 2) % WEEK - WEEK / 2
    return round(shift / HOUR)


def iterate_boundary_shifts(instrument: Instrument, frame: Frame) -> Iterator[tuple[int, int]]:
    """Yield the shift in hours and the line number of each week's close and the next open."""
    opens_late = instrument.group is InstrumentGroup.METAL and frame is not Frame.H4
    week_open = FIRST_WEEK_OPEN + HOUR if opens_late else FIRST_WEEK_OPEN
    for last_time, first_time, line_number in db.session.execute(SELECT_WEEKEND_GAPS):
        yield get_shift_hours(last_time + FRAME_DURATIONS[frame], FIRST_WEEK_CLOSE), line_number
        yield get_shift_hours(first_time, week_open), line_number


def check_week_boundaries(instrument: Instrument, frame: Frame) -> None:
    """Refuse a file in which a consecutive close and open are shifted by the same hours.

    A holiday or missing rows only shorten a week, so they never shift both the same way.
    """
    for (shift, line_number), (next_shift, _) in pairwise(
        iterate_boundary_shifts(instrument, frame)
    ):
        if shift == next_shift and 0 < abs(shift) <= MAX_ZONE_ERROR_HOURS:
            raise ImportFileError(
                f"the week opens and closes {abs(shift)} h {'early' if shift < 0 else 'late'}; "
                "check --time-zone (`histdata` for HistData, or an IANA name such as "
                "Europe/Athens for a MetaTrader server on European summer time)",
                line_number,
            )


def check_weekend_candles(frame: Frame) -> None:
    """Refuse a file that has a candle in most of the weekends that it spans."""
    times = db.session.scalars(SELECT_TRADED_TIMES).all()
    # Each index covers a weekend and the five trading days after it.
    indexes = {t: (convert_to_server_time(t) - FIRST_WEEK_CLOSE) // WEEK for t in times}
    traded_weekends = {index for t, index in indexes.items() if not is_trading_week(t)}
    if not traded_weekends:
        return
    first_weekend = indexes[min(times)] + (1 if is_trading_week(min(times)) else 0)
    weekend_count = indexes[max(times)] - first_weekend + 1
    if len(traded_weekends) > weekend_count / 2:
        raise ImportFileError(
            f"{len(traded_weekends)} of {weekend_count} weekends have a candle, so the file's days "
            "are not trading days, which end at 17:00 in New York; "
            f"import H1 or a smaller frame, from which {frame} is built"
        )


def check_stored_prices(symbol: str, frame: Frame) -> None:
    """Refuse a file that is distant from most stored candles of the smallest common frame."""
    for stored_frame in list_frames_from(frame):
        parameters = {
            "symbol": symbol,
            "frame": stored_frame,
            "duration": FRAME_DURATIONS[stored_frame],
            "ratio": MAX_PRICE_RATIO,
        }
        comparison = db.session.execute(COMPARE_WITH_STORED_CANDLES, parameters).one()
        if comparison.distant_count > comparison.common_count / 2:
            raise ImportFileError(
                f"the prices are more than {MAX_PRICE_RATIO - 1:.0%} from "
                f"{comparison.distant_count} of the {comparison.common_count} stored {symbol} "
                f"{stored_frame} candles of the same times; check --symbol, or pass --replace",
                comparison.line_number,
            )
        if comparison.common_count:
            return
