from decimal import Decimal

from tickwire.accounts.models import AccountStatus
from tickwire.accounts.synchronization import request_synchronization
from tickwire.core.database import atomic
from tickwire.strategies.catalogue import store_listings
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.trading_platform.bridge import Bridge
from tickwire_dev.trading_platform.clients import create_funded_account
from tickwire_dev.trading_platform.positions import Order, create_holding, get_market_price
from tickwire_dev.trading_platform.strategies import generate_listings
from tickwire_dev.verification.seed import VERIFIED_EMAIL

TRADER_EMAIL = "positions@example.test"
TRADER_BALANCE = Decimal("5250.00")


def list_orders() -> list[Order]:
    price = get_market_price("EUR/USD", "buy")
    return [
        Order(
            symbol="EUR/USD",
            side="buy",
            lots="0.50",
            open_price=price - 0.0012,
            stop_loss=round(price - 0.003, 5),
            take_profit=round(price + 0.005, 5),
        ),
        Order(symbol="XAU/USD", side="sell", lots="0.02"),
        Order(symbol="USD/JPY", side="buy", lots="0.10"),
    ]


def seed_trader(environment: DevEnvironment) -> None:
    account = create_funded_account(environment, TRADER_EMAIL, TRADER_BALANCE)
    bridge = Bridge(environment)
    if (
        account.status != AccountStatus.ACTIVE
        or account.read_at
        or bridge.read_account(account.id).positions
    ):
        return
    with atomic():
        for order in list_orders():
            bridge.open_position(account.id, create_holding(order))
        request_synchronization(account)


def seed_data(environment: DevEnvironment) -> None:
    create_funded_account(environment, VERIFIED_EMAIL)
    seed_trader(environment)
    store_listings(generate_listings())
