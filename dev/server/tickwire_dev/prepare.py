"""Checks PostgreSQL and Redis, then creates, migrates and seeds the dev database."""

import argparse
import shutil

import flask_migrate
import psycopg
from redis import Redis, RedisError

from tickwire_dev.app import create_dev_app
from tickwire_dev.backoffice import seed as backoffice
from tickwire_dev.database import (
    connect_to_maintenance_database,
    create_database_if_missing,
    drop_database,
)
from tickwire_dev.economic_calendar import seed as economic_calendar
from tickwire_dev.environment import DevEnvironment
from tickwire_dev.market import seed as market
from tickwire_dev.news import seed as news
from tickwire_dev.seminars import seed as seminars
from tickwire_dev.trading_platform import seed as trading_platform
from tickwire_dev.verification import seed as verification

SEEDS = [economic_calendar, market, news, verification, trading_platform, seminars, backoffice]


def check_services(environment: DevEnvironment) -> None:
    try:
        connect_to_maintenance_database(environment.database_url).close()
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL.\n{error}"
        ) from None
    try:
        Redis.from_url(environment.redis_url, socket_connect_timeout=5).ping()
    except RedisError as error:
        raise SystemExit(f"Cannot connect to Redis. Start it, or set REDIS_URL.\n{error}") from None


def delete_data(environment: DevEnvironment) -> None:
    drop_database(environment.database_url)
    Redis.from_url(environment.redis_url).flushdb()
    shutil.rmtree(environment.state_directory, ignore_errors=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete this stack's data first")
    arguments = parser.parse_args()

    environment = DevEnvironment()
    check_services(environment)
    if arguments.reset:
        delete_data(environment)
    environment.state_directory.mkdir(parents=True, exist_ok=True)
    create_database_if_missing(environment.database_url)
    with create_dev_app(environment).app_context():
        flask_migrate.upgrade()
        for seed in SEEDS:
            seed.seed_data(environment)


if __name__ == "__main__":
    main()
