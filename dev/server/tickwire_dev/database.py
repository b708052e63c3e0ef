"""Creates and drops the databases of dev and test stacks."""

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
