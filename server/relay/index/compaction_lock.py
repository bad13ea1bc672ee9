"""Allows one compaction per account at a time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlmodel import func, select

from relay.database import ConnectionPool


@asynccontextmanager
async def try_compaction_lock(pool: ConnectionPool, account_key: str) -> AsyncIterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if the worker dies."""
    lock_id = func.hashtextextended(account_key, 0)
    async with pool.begin_transaction() as session:
        yield bool(await session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))))
