from datetime import datetime
from decimal import Decimal
from enum import StrEnum

import sqlalchemy as sa
from sqlalchemy.orm import Mapped, mapped_column

from tickwire.core.database import Model
from tickwire.market.trading_clock import Frame

# Calendars list China's events under the onshore code, and brokers quote the offshore yuan.
EVENT_CURRENCIES = {"CNH": "CNY"}


class InstrumentGroup(StrEnum):
    MAJOR = "major"
    MINOR = "minor"
    EXOTIC = "exotic"
    METAL = "metal"


class Instrument(Model):
    """A symbol of the catalogue. One that is removed becomes inactive and keeps its history."""

    __tablename__ = "instruments"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    provider_symbol: Mapped[str]
    platform_symbol: Mapped[str]
    group: Mapped[InstrumentGroup]
    pip_size: Mapped[Decimal]
    contract_size: Mapped[int]
    digits: Mapped[int]
    position: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)

    @property
    def event_currencies(self) -> list[str]:
        """The currencies under which a calendar lists this instrument's events."""
        return [EVENT_CURRENCIES.get(code, code) for code in self.symbol.split("/")]


class Candle(Model):
    """Bid prices of one frame. `t` is the instant at which the candle starts."""

    __tablename__ = "candles"

    # No foreign key: it would be checked for each row of a bulk import,
    # and instruments are never deleted.
    symbol: Mapped[str] = mapped_column(sa.Text(collation="C"), primary_key=True)
    frame: Mapped[Frame] = mapped_column(primary_key=True)
    t: Mapped[datetime] = mapped_column(primary_key=True)
    o: Mapped[float]
    h: Mapped[float]
    l: Mapped[float]  # noqa: E741
    c: Mapped[float]


class MinuteSpread(Model):
    """The mean and the peak of ask less bid, in price units, in the minute that starts at `t`."""

    __tablename__ = "minute_spreads"

    symbol: Mapped[str] = mapped_column(sa.Text(collation="C"), primary_key=True)
    t: Mapped[datetime] = mapped_column(primary_key=True)
    mean: Mapped[float]
    peak: Mapped[float]


class LastQuote(Model):
    """The last tick of a symbol, from which the feed refills an emptied Redis.

    The optional columns describe the tick's minute while it is open. Until it ends, the stored
    candles that contain `ts` lack `high`, `low` and `bid`, which `list_latest_candles` adds.
    """

    __tablename__ = "last_quotes"

    symbol: Mapped[str] = mapped_column(sa.ForeignKey(Instrument.symbol), primary_key=True)
    bid: Mapped[float]
    ask: Mapped[float]
    ts: Mapped[datetime]
    mean_spread: Mapped[float | None]
    peak_spread: Mapped[float | None]
    high: Mapped[float | None]
    low: Mapped[float | None]
