"""The positions of an account's last reading. Nothing here calls the bridge."""

import uuid
from collections import defaultdict
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Any

import sqlalchemy as sa

from tickwire.accounts.models import TradingAccount
from tickwire.accounts.records import get_own_record
from tickwire.accounts.service import record_view
from tickwire.core.database import atomic, db
from tickwire.gateways.trading_platform import Position
from tickwire.market.instruments import list_instruments
from tickwire.market.models import Instrument


@dataclass(frozen=True)
class OpenPosition:
    """`symbol` is the catalogue's, or the platform's if `is_in_catalogue` is false."""

    id: str
    symbol: str
    platform_symbol: str
    is_in_catalogue: bool
    side: str
    lots: Decimal
    open_price: float
    opened_at: datetime
    stop_loss: float | None
    take_profit: float | None
    swap: Decimal
    profit: Decimal


@dataclass(frozen=True)
class PositionPage:
    items: list[OpenPosition]
    account: TradingAccount
    is_reported: bool
    next_cursor: None = None


def index_by_platform_symbol() -> dict[str, Instrument]:
    """Index the catalogue. The plain name matches too, as demo servers often have no suffix."""
    instruments = list_instruments()
    return {instrument.symbol.replace("/", ""): instrument for instrument in instruments} | {
        instrument.platform_symbol: instrument for instrument in instruments
    }


def parse_position(record: dict[str, Any], instruments: Mapping[str, Instrument]) -> OpenPosition:
    position = Position.model_validate(record)
    instrument = instruments.get(position.symbol)
    return OpenPosition(
        **position.model_dump(by_alias=False, exclude={"symbol", "stop_loss", "take_profit"}),
        symbol=instrument.symbol if instrument else position.symbol,
        platform_symbol=position.symbol,
        is_in_catalogue=instrument is not None,
        stop_loss=position.stop_loss or None,
        take_profit=position.take_profit or None,
    )


def list_positions(account: TradingAccount) -> list[OpenPosition]:
    instruments = index_by_platform_symbol()
    positions = [parse_position(record, instruments) for record in account.positions or []]
    return sorted(positions, key=lambda position: (position.opened_at, position.id))


@atomic()
def get_position_page(user_id: uuid.UUID, account_id: uuid.UUID) -> PositionPage:
    record_view(user_id)
    account = get_own_record(TradingAccount, user_id, account_id)
    return PositionPage(list_positions(account), account, is_reported=account.positions is not None)


def find_held_currencies(user_ids: Collection[uuid.UUID]) -> defaultdict[uuid.UUID, set[str]]:
    """Return the event currencies of each user's open positions, over all their accounts."""
    instruments = index_by_platform_symbol()
    statement = sa.select(TradingAccount.user_id, TradingAccount.positions).where(
        TradingAccount.user_id.in_(user_ids)
    )
    currencies: defaultdict[uuid.UUID, set[str]] = defaultdict(set)
    for user_id, records in db.session.execute(statement):
        for record in records or []:
            if instrument := instruments.get(record["symbol"]):
                currencies[user_id].update(instrument.event_currencies)
    return currencies
