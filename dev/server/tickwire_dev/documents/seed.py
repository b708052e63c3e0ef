from tickwire_dev.documents.clients import create_verified_user
from tickwire_dev.environment import DevEnvironment

VERIFIED_EMAIL = "verified@example.test"


def seed_data(environment: DevEnvironment) -> None:
    create_verified_user(VERIFIED_EMAIL)
