"""Allows one compaction per account at a time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel import func, select


@asynccontextmanager
async def try_compaction_lock(engine: AsyncEngine, account_key: str) -> AsyncIterator[bool]:
    """Yield whether the lock was acquired. PostgreSQL releases it if the worker dies."""
    lock_id = func.hashtextextended(account_key, 0)
    async with engine.begin() as connection:
        yield bool(await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_id))))
