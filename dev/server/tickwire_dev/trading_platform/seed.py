from tickwire.strategies.catalogue import store_listings
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.trading_platform.clients import create_funded_account
from tickwire_dev.trading_platform.strategies import generate_listings
from tickwire_dev.verification.seed import VERIFIED_EMAIL


def seed_data(environment: DevEnvironment) -> None:
    create_funded_account(environment, VERIFIED_EMAIL)
    store_listings(generate_listings())
