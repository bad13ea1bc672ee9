import asyncio
import socket
from contextlib import asynccontextmanager

import httpx
import uvicorn
from asgi_lifespan import LifespanManager

from tests.support.clock import wait_until


@asynccontextmanager
async def serve_in_process(app):
    async with LifespanManager(app) as manager:
        transport = httpx.ASGITransport(manager.app)
        async with httpx.AsyncClient(transport=transport, base_url="http://relay") as client:
            yield client


@asynccontextmanager
async def serve_on_loopback(app):
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    server_task = asyncio.create_task(server.serve([listener]))
    try:
        async with httpx.AsyncClient(base_url=base_url, trust_env=False) as client:
            await wait_for_redis_state(client, "up")
            yield client
    finally:
        server.should_exit = True
        await server_task


async def wait_for_redis_state(client, expected_state):
    async def check_state():
        return (await client.get("/health")).json()["redis"] == expected_state

    await wait_until(check_state)
