from tickwire_dev.environment import DevEnvironment


def seed_data(environment: DevEnvironment) -> None:
    pass
