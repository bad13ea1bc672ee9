import pytest

from tests.support.device import Device
from tests.support.records import build_task
from tests.support.relay import serve_in_process, wait_for_redis_state


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(
    "authorization",
    [b"", b"Basic abc", b"Bearer alice", b"Bearer drive.", b"Bearer other.a", b"Bearer drive.\xe9"],
)
async def test_a_missing_or_malformed_token_gives_401(client, authorization):
    response = await client.get("/sync/pull", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


async def test_a_push_without_a_token_gives_401(client):
    assert get_error(await client.post("/sync/push", json={})) == (401, "unauthorized")


async def test_a_token_that_the_provider_refuses_gives_401(client, platform):
    device = Device(client, lambda: f"{platform.provider_name}.expired")

    assert get_error(await device.send_pull()) == (401, "unauthorized")


async def test_denied_access_gives_403(platform, create_platform_device):
    platform.deny_access()

    assert get_error(await create_platform_device().send_pull()) == (403, "forbidden")


async def test_a_provider_rate_limit_gives_429_with_retry_after(platform, create_platform_device):
    platform.throttle_requests()

    response = await create_platform_device().send_pull()

    assert get_error(response) == (429, "rateLimited")
    assert int(response.headers["Retry-After"]) > 0


async def test_a_provider_failure_gives_502(platform, create_platform_device):
    platform.fail_requests(500)

    assert get_error(await create_platform_device().send_pull()) == (502, "providerFailure")


async def test_a_provider_outage_gives_503_with_retry_after(platform, create_platform_device):
    platform.fail_requests(503)

    response = await create_platform_device().send_pull()

    assert get_error(response) == (503, "serviceUnavailable")
    assert int(response.headers["Retry-After"]) > 0


async def test_full_storage_gives_507(platform, create_platform_device):
    platform.fill_storage()

    response = await create_platform_device().send_push([build_task()])

    assert get_error(response) == (507, "storageFull")


async def test_health_reports_both_services(client):
    await wait_for_redis_state(client, "up")

    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"database": "up", "redis": "up"})


class TestRedisDown:
    @pytest.fixture
    async def client(self, build_app, closed_port):
        app = build_app(redis_url=f"redis://127.0.0.1:{closed_port}")
        async with serve_in_process(app) as client:
            yield client

    async def test_push_and_pull_work(self, device):
        task = build_task()

        await device.push_records([task])

        assert await device.pull_records() == [task]

    async def test_a_pull_works_when_compaction_is_due(self, device, clock, caplog):
        await device.pull_page()
        clock.advance_time(days=1)

        assert (await device.send_pull()).status_code == 200
        assert "Compaction was not enqueued" in caplog.text

    async def test_health_is_200(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["redis"]) == (200, "down")


class TestPostgresqlDown:
    @pytest.fixture
    async def client(self, build_app, closed_port):
        app = build_app(database_url=f"postgresql://127.0.0.1:{closed_port}/dayhue")
        async with serve_in_process(app) as client:
            yield client

    async def test_a_pull_gives_503(self, device):
        assert get_error(await device.send_pull()) == (503, "serviceUnavailable")

    async def test_health_is_503(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["database"]) == (503, "down")
