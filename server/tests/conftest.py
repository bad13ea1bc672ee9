import socket

import pytest
from redis import Redis

from dev.database import connect_to_database
from dev.isolation import create_temporary_database, create_temporary_key_prefix
from dev.settings import DevSettings
from relay.app import create_app
from relay.auth import Authenticator
from relay.compaction.service import CompactionService
from relay.database import open_connection_pool
from tests.support.clock import FakeClock
from tests.support.device import Device
from tests.support.fake_cloudkit import FakeCloudKit
from tests.support.fake_drive import FakeDrive
from tests.support.memory_cloud import MemoryCloud
from tests.support.relay import serve_in_process


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def database(database_url):
    with connect_to_database(database_url) as connection:
        yield connection


@pytest.fixture(scope="session")
def empty_database(database):
    return lambda: database.execute("DELETE FROM cloud_account")


@pytest.fixture
def settings(database_url, empty_database):
    empty_database()
    with create_temporary_key_prefix(DevSettings().redis_url) as key_prefix:
        yield DevSettings(database_url=database_url, redis_key_prefix=key_prefix)


@pytest.fixture
def redis(settings):
    with Redis.from_url(str(settings.redis_url)) as redis:
        yield redis


@pytest.fixture
def closed_port():
    """A loopback port that this process holds and that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def cloud(clock):
    return MemoryCloud(clock)


@pytest.fixture
def stored_batches(cloud):
    """The cloud objects of the default account, by object id."""
    return cloud.accounts["alice"]


@pytest.fixture
def cloudkit():
    return FakeCloudKit()


@pytest.fixture
def drive():
    return FakeDrive()


@pytest.fixture(params=["cloudkit", "drive"])
def platform(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def cloud_providers(cloud, cloudkit, drive):
    return {
        "memory": cloud.create_provider,
        "cloudkit": cloudkit.create_provider,
        "drive": drive.create_provider,
    }


@pytest.fixture
def build_app(settings, cloud_providers, clock):
    return lambda **overrides: create_app(
        DevSettings(**dict(settings) | overrides), cloud_providers, clock
    )


@pytest.fixture
async def client(build_app):
    async with serve_in_process(build_app()) as client:
        yield client


@pytest.fixture
def create_device(client):
    return lambda account_name="alice": Device(client, lambda: f"memory.{account_name}")


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
def create_platform_device(client, platform):
    return lambda account_name="alice": Device(
        client, lambda: f"{platform.provider_name}.{platform.issue_token(account_name)}"
    )


@pytest.fixture
async def compact_account(settings, cloud_providers, clock):
    authenticator = Authenticator(settings.secret_key, cloud_providers, http_client=None)
    caller = await authenticator.authenticate_token("memory.alice")
    async with open_connection_pool(settings.database_url) as pool:
        yield CompactionService(pool, caller, clock).compact_account
