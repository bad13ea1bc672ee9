import asyncio
import json
from contextlib import asynccontextmanager

import httpx
import pytest
from websockets.asyncio.client import connect

from relay.events import endpoints
from tests.support.records import build_task
from tests.support.relay import serve_on_loopback

CHANGED = {"type": "changed"}


@pytest.fixture
async def client(build_app):
    async with serve_on_loopback(build_app()) as client:
        yield client


def connect_socket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/sync/events")), proxy=None)


def build_authentication(token):
    return json.dumps({"type": "authenticate", "token": token})


async def receive_message(socket, timeout_seconds=10):
    return json.loads(await asyncio.wait_for(socket.recv(), timeout_seconds))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), 10)
    return socket.close_code


@asynccontextmanager
async def subscribe_to_account(client, account_name):
    async with connect_socket(client) as socket:
        await socket.send(build_authentication(f"memory.{account_name}"))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def test_each_push_notifies_a_subscriber(client, device):
    async with subscribe_to_account(client, "alice") as socket:
        for _ in range(2):
            await device.push_records([build_task()])

            assert await receive_message(socket) == CHANGED


async def test_a_push_notifies_a_subscriber_of_another_relay(device, build_app):
    async with (
        serve_on_loopback(build_app()) as other_client,
        subscribe_to_account(other_client, "alice") as socket,
    ):
        await device.push_records([build_task()])

        assert await receive_message(socket) == CHANGED


async def test_a_subscriber_outlives_another_of_the_same_account(client, device):
    async with subscribe_to_account(client, "alice") as socket:
        async with subscribe_to_account(client, "alice"):
            pass

        await device.push_records([build_task()])

        assert await receive_message(socket) == CHANGED


async def test_another_account_is_not_notified(client, device):
    async with (
        subscribe_to_account(client, "alice") as alice_socket,
        subscribe_to_account(client, "bob") as bob_socket,
    ):
        await device.push_records([build_task()])
        await receive_message(alice_socket)

        with pytest.raises(TimeoutError):
            await receive_message(bob_socket, timeout_seconds=0.2)


async def test_a_subscriber_is_notified_after_the_relay_reconnects_to_redis(
    build_app, settings, redis
):
    client_name = settings.redis_key_prefix
    redis_url = httpx.URL(str(settings.redis_url)).copy_add_param("client_name", client_name)
    async with (
        serve_on_loopback(build_app(redis_url=str(redis_url))) as client,
        subscribe_to_account(client, "alice") as socket,
    ):
        [connection] = [item for item in redis.client_list("pubsub") if item["name"] == client_name]

        redis.client_kill_filter(connection["id"])

        assert await receive_message(socket) == CHANGED


@pytest.mark.parametrize(
    "first_message", [build_authentication("drive.expired"), "{}", "not JSON", b"binary"]
)
async def test_an_invalid_first_message_closes_with_4401(client, first_message):
    async with connect_socket(client) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 4401


async def test_a_silent_socket_closes_with_4401(client, monkeypatch):
    monkeypatch.setattr(endpoints, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    async with connect_socket(client) as socket:
        assert await receive_close_code(socket) == 4401


async def test_a_socket_above_the_rate_limit_closes_with_4429(build_app):
    async with (
        serve_on_loopback(build_app(rate_limit="1/minute")) as client,
        subscribe_to_account(client, "alice"),
        connect_socket(client) as socket,
    ):
        await socket.send(build_authentication("memory.alice"))

        assert await receive_close_code(socket) == 4429
