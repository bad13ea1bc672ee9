import asyncio
import time

import pytest

from relay.compaction.scheduler import SMALL_BATCH_THRESHOLD
from relay.compaction.tasks import COMPACTION_TASK_NAME, TOKEN_TTL_SECONDS, create_celery
from relay.crypto import create_token_cipher
from tests.support.records import build_task
from tests.support.worker import read_queue, run_queued_job


@pytest.fixture
def failing_compaction_claim(database, settings):
    database.execute(
        "ALTER TABLE cloud_account ADD CONSTRAINT fault CHECK (compaction_requested_at IS NULL)"
    )
    yield
    database.execute("ALTER TABLE cloud_account DROP CONSTRAINT fault")


async def test_a_few_small_batches_enqueue_nothing(device, redis, settings):
    await device.push_separately([build_task() for _ in range(SMALL_BATCH_THRESHOLD - 1)])
    await device.pull_records()

    assert read_queue(redis, settings) == []


async def test_the_worker_compacts_many_small_batches(
    create_platform_device, settings, cloud_providers, database
):
    tasks = [build_task() for _ in range(SMALL_BATCH_THRESHOLD + 1)]
    await create_platform_device().push_separately(tasks)

    await run_queued_job(settings, cloud_providers)

    assert database.execute("SELECT FROM batch").rowcount == 1
    assert await create_platform_device().pull_records() == tasks


async def test_concurrent_requests_after_a_day_enqueue_one_job(device, clock, redis, settings):
    await device.pull_page()
    clock.advance_time(days=1)

    await asyncio.gather(*(device.pull_page() for _ in range(5)))

    assert len(read_queue(redis, settings)) == 1


async def test_an_unfinished_job_is_enqueued_again(device, clock, redis, settings):
    await device.pull_page()
    clock.advance_time(days=1)
    await device.pull_page()

    clock.advance_time(seconds=TOKEN_TTL_SECONDS)
    await device.pull_page()

    assert len(read_queue(redis, settings)) == 2


@pytest.mark.usefixtures("failing_compaction_claim")
async def test_a_database_failure_after_the_response_is_logged(device, clock, caplog):
    await device.pull_page()
    clock.advance_time(days=1)

    await device.pull_page()

    assert "Compaction was not enqueued" in caplog.text


async def test_a_compacted_account_is_not_due(device, compact_account, clock, redis, settings):
    await device.push_separately([build_task() for _ in range(SMALL_BATCH_THRESHOLD)])
    clock.advance_time(days=1)
    await compact_account()

    await device.pull_page()

    assert read_queue(redis, settings) == []


def test_the_job_refuses_an_expired_token(settings, cloud_providers, cloud, caplog):
    issued_at = int(time.time()) - TOKEN_TTL_SECONDS - 1
    token = create_token_cipher(settings.secret_key).encrypt_at_time(b"memory.alice", issued_at)

    create_celery(settings, cloud_providers).tasks[COMPACTION_TASK_NAME](token.decode())

    assert cloud.calls == []
    assert "InvalidToken" in caplog.text
