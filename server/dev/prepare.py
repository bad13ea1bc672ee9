"""Checks PostgreSQL and Redis, then creates and migrates the dev database.

A failure prints one line that names the fix. Driver messages are left out of it, because they span
several lines and can quote a part of the URL.
"""

import sys

import psycopg
from alembic.util import CommandError
from pydantic import PostgresDsn, RedisDsn, ValidationError
from redis import Redis, RedisError
from sqlalchemy.exc import SQLAlchemyError

from dev.database import create_database_if_absent, migrate_database
from dev.settings import DevSettings
from relay.database import build_engine_url

DATABASE_URL_FORMAT = "DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/dayhue_dev"
REDIS_URL_FORMAT = "REDIS_URL=redis://:PASSWORD@HOST:PORT/0"


def load_settings() -> DevSettings:
    try:
        return DevSettings()
    except ValidationError as error:
        issue = error.errors()[0]
        sys.exit(f"{str(issue['loc'][0]).upper()} is invalid ({issue['msg']}): correct or unset it")


def prepare_database(database_url: PostgresDsn) -> None:
    url = build_engine_url(database_url)
    if not url.database:
        sys.exit(f"DATABASE_URL names no database: set {DATABASE_URL_FORMAT}")
    try:
        create_database_if_absent(database_url)
        migrate_database(database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(f"The PostgreSQL user may not create {url.database}: create it or grant CREATEDB")
    except psycopg.Error:
        sys.exit(
            f"PostgreSQL at {url.host}:{url.port or 5432} is unreachable or refused the login: "
            f"start it, or set {DATABASE_URL_FORMAT}"
        )
    except (SQLAlchemyError, CommandError):
        sys.exit(f"Migrating {url.database} failed: drop it, or make the PostgreSQL user its owner")


def check_redis(redis_url: RedisDsn) -> None:
    try:
        with Redis.from_url(str(redis_url)) as redis:
            redis.ping()
    except RedisError:
        sys.exit(
            f"Redis at {redis_url.host}:{redis_url.port} is unreachable or refused the login: "
            f"start it, or set {REDIS_URL_FORMAT}"
        )


def main() -> None:
    settings = load_settings()
    prepare_database(settings.database_url)
    check_redis(settings.redis_url)


if __name__ == "__main__":
    main()
