"""Runs a coroutine for the duration of a `with` block."""

from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager

import anyio


@asynccontextmanager
async def run_in_background(coroutine: Coroutine[object, object, None]) -> AsyncIterator[None]:
    # AnyIO repeats a cancellation until the task ends. A single asyncio cancellation can be lost
    # inside the Redis client, which would block shutdown.
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(lambda: coroutine)
        yield
        task_group.cancel_scope.cancel()
