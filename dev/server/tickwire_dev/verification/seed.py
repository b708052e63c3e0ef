from tickwire_dev.environment import DevEnvironment
from tickwire_dev.verification.clients import create_verified_user

VERIFIED_EMAIL = "verified@example.test"


def seed_data(environment: DevEnvironment) -> None:
    create_verified_user(VERIFIED_EMAIL)
