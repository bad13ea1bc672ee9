import pytest

from tests.support.device import Device
from tests.support.relay import serve_in_process

RATE_LIMIT = "1/minute"


@pytest.fixture
async def client(build_app):
    async with serve_in_process(build_app(rate_limit=RATE_LIMIT)) as client:
        yield client


async def test_a_request_above_the_limit_gives_429_with_retry_after(device):
    await device.pull_page()

    response = await device.send_pull()

    assert response.status_code == 429
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_each_account_has_its_own_limit(create_device):
    await create_device("alice").pull_page()

    assert (await create_device("bob").send_pull()).status_code == 200


async def test_relays_share_the_count(device, build_app):
    await device.pull_page()

    async with serve_in_process(build_app(rate_limit=RATE_LIMIT)) as other_client:
        response = await Device(other_client, device.fetch_token).send_pull()

    assert response.status_code == 429
