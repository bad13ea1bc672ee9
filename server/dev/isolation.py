"""Temporary PostgreSQL databases and Redis key prefixes, so that concurrent runs share nothing."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from pydantic import PostgresDsn, RedisDsn
from redis import Redis
from sqlalchemy import make_url

from dev.database import create_database_if_absent, drop_database, migrate_database


def generate_database_url(server_url: PostgresDsn) -> PostgresDsn:
    url = make_url(str(server_url)).set(database=f"dayhue_temporary_{uuid4().hex}")
    return PostgresDsn(url.render_as_string(hide_password=False))


@contextmanager
def create_temporary_database(server_url: PostgresDsn) -> Iterator[PostgresDsn]:
    database_url = generate_database_url(server_url)
    create_database_if_absent(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def create_temporary_key_prefix(redis_url: RedisDsn) -> Iterator[str]:
    key_prefix = f"dayhue-temporary-{uuid4().hex}"
    try:
        yield key_prefix
    finally:
        with Redis.from_url(str(redis_url)) as redis:
            for key in redis.scan_iter(f"{key_prefix}:*"):
                redis.delete(key)
