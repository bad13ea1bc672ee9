"""Creates, migrates and drops the databases of dev runs, tests and benchmarks."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic import PostgresDsn

from dev.settings import SERVER_DIRECTORY
from relay.database import build_engine_url


def get_database_name(database_url: PostgresDsn) -> str:
    return build_engine_url(database_url).database or ""


def connect_to_database(database_url: PostgresDsn, name: str | None = None) -> psycopg.Connection:
    """Connect to the database of `database_url`, or to database `name` on the same server."""
    url = build_engine_url(database_url).set(drivername="postgresql", database=name)
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def create_database_if_absent(database_url: PostgresDsn) -> None:
    name = get_database_name(database_url)
    with connect_to_database(database_url, "postgres") as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: PostgresDsn) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_database(database_url, "postgres") as connection:
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: PostgresDsn) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: PostgresDsn) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
