"""The PostgreSQL connection pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import PostgresDsn
from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


class ConnectionPool:
    """Grants connections in request order.

    In SQLAlchemy's queue a new request can overtake a waiting one, so under sustained load
    some requests time out while most are fast.
    """

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        await self._wait_for_connection()
        try:
            async with AsyncSession(self._engine) as session:
                yield session
        finally:
            self._semaphore.release()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        async with self.open_session() as session, session.begin():
            yield session

    async def _wait_for_connection(self) -> None:
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise exc.TimeoutError(f"All POOL_SIZE={POOL_SIZE} connections stayed busy") from None


def build_engine_url(database_url: PostgresDsn) -> URL:
    url = make_url(str(database_url)).set(drivername="postgresql+psycopg")
    return url.update_query_dict({"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)})


@asynccontextmanager
async def open_connection_pool(database_url: PostgresDsn) -> AsyncIterator[ConnectionPool]:
    engine = create_async_engine(
        build_engine_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
    )
    try:
        yield ConnectionPool(engine)
    finally:
        await engine.dispose()
