"""The PostgreSQL connection pool."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import PostgresDsn
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def build_engine_url(database_url: PostgresDsn) -> URL:
    url = make_url(str(database_url)).set(drivername="postgresql+psycopg")
    return url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})


@asynccontextmanager
async def open_engine(database_url: PostgresDsn) -> AsyncIterator[AsyncEngine]:
    engine = create_async_engine(
        build_engine_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        pool_pre_ping=True,
    )
    try:
        yield engine
    finally:
        await engine.dispose()
