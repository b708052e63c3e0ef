"""The rules of the stand-in bridge."""

from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from typing import cast
from uuid import UUID

import orjson
from pydantic import Field
from redis import Redis
from werkzeug.exceptions import NotFound

from tickwire.core.errors import GatewayRefusedError
from tickwire.gateways.json_client import Payload
from tickwire.gateways.trading_platform import (
    ACCOUNT_CLOSED,
    INSUFFICIENT_FUNDS,
    AccountReading,
    AccountRequest,
    AccountState,
    CopyRequest,
)
from tickwire.market.quote_cache import QUOTES_KEY
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.record_store import Records, open_records
from tickwire_dev.trading_platform.positions import Holding
from tickwire_dev.trading_platform.strategies import STRATEGY_IDS

FIRST_LOGINS = {"live": 51_040_001, "demo": 90_010_001}


class Account(Payload):
    login: str = ""
    server: str = ""
    is_live: bool = False
    is_closed: bool = False
    balance: Decimal = Decimal("0.00")
    used_margin: Decimal = Decimal("0.00")
    version: int = 1
    currency: str = "USD"
    leverage: int = 30
    holdings: list[Holding] = Field(default_factory=list)

    @property
    def equity(self) -> Decimal:
        return self.balance + sum(holding.position.profit for holding in self.holdings)

    @property
    def margin(self) -> Decimal:
        return self.used_margin + sum(holding.margin for holding in self.holdings)

    def get_state(self) -> AccountState:
        return AccountState(
            **self.get_reading().model_dump(),
            equity=self.equity,
            margin=self.margin,
            positions=[holding.position for holding in self.holdings],
        )

    def get_reading(self) -> AccountReading:
        return AccountReading(
            login=self.login,
            server=self.server,
            balance=self.balance,
            free_margin=self.equity - self.margin,
            version=self.version,
        )

    def find_refusal(self, amount: Decimal) -> str | None:
        """Return the reason to refuse taking `amount`, which is negative for a credit."""
        if self.is_closed:
            return ACCOUNT_CLOSED
        available = min(self.balance, self.equity - self.margin)
        return INSUFFICIENT_FUNDS if amount > 0 and amount > available else None


class Operation(Payload):
    refusal: str | None


class Copy(Payload):
    refusal: str | None


def load_account(records: Records, account_id: UUID) -> Account:
    account = records.find_record(Account, account_id)
    if account is None:
        raise NotFound
    return account


class Bridge:
    def __init__(self, environment: DevEnvironment) -> None:
        self._path = environment.state_directory / "trading-platform.sqlite"
        self._redis_url = environment.redis_url

    def _revalue(self, account: Account) -> None:
        with Redis.from_url(self._redis_url) as redis:
            encoded_quotes = cast(list[bytes], redis.hvals(QUOTES_KEY))
        quotes = {quote["symbol"]: quote for quote in map(orjson.loads, encoded_quotes)}
        for holding in account.holdings:
            holding.revalue(account.currency, account.leverage, quotes)

    def create_account(self, account_id: UUID, request: AccountRequest) -> AccountReading:
        with open_records(self._path) as records:
            account = records.find_record(Account, account_id) or Account(
                login=str(FIRST_LOGINS[request.type] + records.count_records(Account)),
                server=f"Tickwire-{request.platform}-{request.type.title()}",
                is_live=request.type == "live",
                balance=request.starting_balance,
                currency=request.currency,
                leverage=request.leverage,
            )
            records.save_record(account_id, account)
        if account.is_closed:
            raise GatewayRefusedError(ACCOUNT_CLOSED)
        return account.get_reading()

    def read_account(self, account_id: UUID) -> AccountState:
        with open_records(self._path) as records:
            account = load_account(records, account_id)
            if account.holdings:
                self._revalue(account)
                account.version += 1
                records.save_record(account_id, account)
        if account.is_closed:
            raise GatewayRefusedError(ACCOUNT_CLOSED)
        return account.get_state()

    def close_account(self, account_id: UUID) -> None:
        with open_records(self._path) as records:
            account = records.find_record(Account, account_id) or Account()
            if account.is_live and (account.balance or account.margin or account.holdings):
                raise GatewayRefusedError("account_not_empty")
            account.is_closed = True
            records.save_record(account_id, account)

    def post_operation(
        self, account_id: UUID, operation_id: UUID, amount: Decimal
    ) -> AccountReading:
        with open_records(self._path) as records:
            account = load_account(records, account_id)
            operation = records.find_record(Operation, operation_id)
            if operation is None:
                operation = Operation(refusal=account.find_refusal(-amount))
                records.save_record(operation_id, operation)
                if not operation.refusal:
                    account.balance += amount
                    account.version += 1
                    records.save_record(account_id, account)
        if operation.refusal:
            raise GatewayRefusedError(operation.refusal)
        return account.get_reading()

    def start_copy(self, copy_id: UUID, request: CopyRequest) -> None:
        with open_records(self._path) as records:
            copy = records.find_record(Copy, copy_id)
            account = load_account(records, request.account_id)
            if copy is None or account.is_closed:
                refusal = account.find_refusal(request.amount)
                copy = Copy(
                    refusal=refusal if request.strategy_id in STRATEGY_IDS else "strategy_closed"
                )
                records.save_record(copy_id, copy)
        if copy.refusal:
            raise GatewayRefusedError(copy.refusal)

    def stop_copy(self, copy_id: UUID, reason: str = "copy_stopped") -> None:
        with open_records(self._path) as records:
            records.save_record(copy_id, Copy(refusal=reason))

    def is_copying(self, copy_id: UUID) -> bool:
        with open_records(self._path) as records:
            return records.find_record(Copy, copy_id) == Copy(refusal=None)

    @contextmanager
    def edit_account(self, account_id: UUID) -> Iterator[Account]:
        """Change an account as trading or the broker's dealers would, outside the contract."""
        with open_records(self._path) as records:
            account = load_account(records, account_id)
            yield account
            account.version += 1
            records.save_record(account_id, account)

    def post_trading_result(self, account_id: UUID, amount: Decimal) -> AccountReading:
        with self.edit_account(account_id) as account:
            account.balance += amount
        return account.get_reading()

    def open_position(self, account_id: UUID, holding: Holding) -> None:
        with self.edit_account(account_id) as account:
            account.holdings.append(holding)
            self._revalue(account)

    def close_position(self, account_id: UUID, position_id: str) -> AccountReading:
        with self.edit_account(account_id) as account:
            self._revalue(account)
            holdings_by_id = {holding.position.id: holding for holding in account.holdings}
            if position_id not in holdings_by_id:
                raise NotFound
            account.balance += holdings_by_id.pop(position_id).position.profit
            account.holdings = list(holdings_by_id.values())
        return account.get_reading()

    def force_closure(self, account_id: UUID) -> None:
        with self.edit_account(account_id) as account:
            account.is_closed = True

    def set_free_margin(self, account_id: UUID, free_margin: Decimal) -> AccountReading:
        with self.edit_account(account_id) as account:
            account.used_margin += account.equity - account.margin - free_margin
        return account.get_reading()
