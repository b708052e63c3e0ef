"""The broker's MT4/MT5 bridge. docs/contracts/trading-platform.yaml is the contract."""

import datetime
from decimal import Decimal
from typing import Annotated, Literal, Protocol
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field, HttpUrl, SecretStr

from tickwire.gateways.json_client import TEXT_PATTERN, Amount, JsonClient, Label, Payload

ACCOUNT_CLOSED = "account_closed"
INSUFFICIENT_FUNDS = "insufficient_funds"
# MetaTrader stores a deal's comment in 32 characters, including the terminator.
MAX_COMMENT_LENGTH = 31

Price = Annotated[float, Field(ge=-1e12, le=1e12)]


class TradingPlatformSettings(BaseModel):
    trading_platform_url: HttpUrl = Field(description="Base URL of the broker's MT4/MT5 bridge.")
    trading_platform_token: SecretStr = Field(description="Bearer token sent to the bridge.")


class AccountHolder(Payload):
    id: UUID
    email: str
    name: str | None
    country: str | None


class AccountRequest(Payload):
    type: str
    platform: str
    currency: str
    leverage: int
    starting_balance: Amount
    holder: AccountHolder


class AccountReading(Payload):
    """An account's state. `version` increases whenever `balance` or `free_margin` changes."""

    login: Label
    server: Label
    balance: Amount
    free_margin: Amount
    version: int = Field(ge=1, lt=2**63)


class Position(Payload):
    """An open position. `symbol` is the platform's; a stop or target that is not set is 0."""

    id: Label
    symbol: Label
    side: Literal["buy", "sell"]
    lots: Decimal = Field(gt=0, max_digits=16, decimal_places=8)
    open_price: Price
    opened_at: AwareDatetime
    stop_loss: Price | None = None
    take_profit: Price | None = None
    swap: Amount
    profit: Amount


class AccountState(AccountReading):
    """The reply to `read_account`. A bridge of contract 1.0 omits these fields."""

    equity: Amount | None = None
    margin: Amount | None = None
    positions: list[Position] | None = Field(default=None, max_length=1000)


class BalanceOperation(Payload):
    """A credit if `amount` is positive, a debit if it is negative."""

    amount: Amount
    comment: str = Field(max_length=MAX_COMMENT_LENGTH)


class TradingPassword(Payload):
    password: Label = Field(repr=False)


class DailyReturn(Payload):
    date: datetime.date
    return_pct: float = Field(ge=-100, le=100)


class StrategyListing(Payload):
    id: Label
    manager_alias: Label
    description: Annotated[str, Field(max_length=2000, pattern=TEXT_PATTERN)]
    risk: int = Field(ge=1, le=10)
    min_invest: Amount = Field(gt=0)
    external_follower_count: int = Field(ge=0, le=10**9)
    daily_returns: list[DailyReturn] = Field(max_length=1000)


class StrategyCatalogue(Payload):
    items: list[StrategyListing] = Field(max_length=1000)


class CopyRequest(Payload):
    account_id: UUID
    strategy_id: str
    amount: Amount


class Started(Payload):
    status: Literal["started"]


class Closed(Payload):
    status: Literal["closed"]


class TradingPlatform(Protocol):
    """The bridge's calls. The caller chooses each id, and a repeated call has no further effect."""

    def create_account(self, account_id: UUID, request: AccountRequest) -> AccountReading: ...

    def read_account(self, account_id: UUID) -> AccountState: ...

    def close_account(self, account_id: UUID) -> None: ...

    def post_operation(
        self, account_id: UUID, operation_id: UUID, operation: BalanceOperation
    ) -> AccountReading: ...

    def reset_password(self, account_id: UUID) -> str: ...

    def list_strategies(self) -> list[StrategyListing]: ...

    def start_copy(self, copy_id: UUID, request: CopyRequest) -> None: ...

    def stop_copy(self, copy_id: UUID) -> None: ...


class HttpTradingPlatform:
    def __init__(self, settings: TradingPlatformSettings) -> None:
        self._client = JsonClient(settings.trading_platform_url, settings.trading_platform_token)

    def create_account(self, account_id: UUID, request: AccountRequest) -> AccountReading:
        return self._client.send_request("PUT", f"/accounts/{account_id}", AccountReading, request)

    def read_account(self, account_id: UUID) -> AccountState:
        return self._client.send_request("GET", f"/accounts/{account_id}", AccountState)

    def close_account(self, account_id: UUID) -> None:
        self._client.send_request("DELETE", f"/accounts/{account_id}", Closed)

    def post_operation(
        self, account_id: UUID, operation_id: UUID, operation: BalanceOperation
    ) -> AccountReading:
        path = f"/accounts/{account_id}/operations/{operation_id}"
        return self._client.send_request("PUT", path, AccountReading, operation)

    def reset_password(self, account_id: UUID) -> str:
        path = f"/accounts/{account_id}/password"
        return self._client.send_request("POST", path, TradingPassword).password

    def list_strategies(self) -> list[StrategyListing]:
        return self._client.send_request("GET", "/strategies", StrategyCatalogue).items

    def start_copy(self, copy_id: UUID, request: CopyRequest) -> None:
        self._client.send_request("PUT", f"/copies/{copy_id}", Started, request)

    def stop_copy(self, copy_id: UUID) -> None:
        self._client.send_request("DELETE", f"/copies/{copy_id}", Closed)
