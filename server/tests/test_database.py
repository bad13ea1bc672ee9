import asyncio
from contextlib import AsyncExitStack

import pytest
from sqlalchemy.exc import SQLAlchemyError

from relay.database import POOL_SIZE, open_connection_pool


@pytest.fixture
async def pool(database_url):
    """A pool with one free connection, which is already established."""
    async with open_connection_pool(database_url) as pool, AsyncExitStack() as sessions:
        for _ in range(POOL_SIZE - 1):
            session = await sessions.enter_async_context(pool.open_session())
            await session.connection()
        async with pool.open_session() as session:
            await session.connection()
        yield pool


async def test_connections_are_granted_in_request_order(pool):
    granted_indexes = []

    async def use_connection(index):
        async with pool.begin_transaction() as session:
            await session.connection()
            granted_indexes.append(index)

    # One request in each iteration of the event loop, so that some arrive during a release.
    async with asyncio.TaskGroup() as task_group:
        for index in range(200):
            task_group.create_task(use_connection(index))
            await asyncio.sleep(0)

    assert granted_indexes == list(range(200))


async def test_an_exhausted_pool_raises_a_database_error(pool, monkeypatch):
    monkeypatch.setattr("relay.database.CONNECT_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(SQLAlchemyError, match="POOL_SIZE"):
        async with pool.open_session(), pool.open_session():
            pass
