from datetime import UTC, datetime, timedelta

import pytest

from dev.directory_provider import DirectoryProvider
from relay.clock import get_current_time
from relay.cloud.provider import BatchNotFoundError
from relay.sync.schemas import MAX_PUSH_BYTES
from tests.support.memory_cloud import MemoryCloud

CONTENT = '{"formatVersion":1,"records":["Grüße 🌱"]}'.encode()


@pytest.fixture(params=["cloudkit", "drive", "directory", "memory"])
def open_account(request, cloudkit, drive, tmp_path):
    memory_cloud = MemoryCloud(get_current_time)
    return {
        "cloudkit": lambda name: cloudkit.create_provider(None, cloudkit.issue_token(name)),
        "drive": lambda name: drive.create_provider(None, drive.issue_token(name)),
        "directory": lambda name: DirectoryProvider(tmp_path, name),
        "memory": lambda name: memory_cloud.create_provider(None, name),
    }[request.param]


@pytest.fixture
def provider(open_account):
    return open_account("alice")


async def test_two_tokens_of_one_user_have_the_same_account_id(provider, open_account):
    assert await provider.identify_account() == await open_account("alice").identify_account()


async def test_two_users_have_different_account_ids(provider, open_account):
    assert await provider.identify_account() != await open_account("bob").identify_account()


async def test_another_device_reads_a_written_batch(provider, open_account):
    object_id = await provider.write_batch(CONTENT)

    assert await open_account("alice").read_batch(object_id) == CONTENT


async def test_stores_a_batch_of_the_maximum_size(provider):
    content = b"x" * MAX_PUSH_BYTES

    assert await provider.read_batch(await provider.write_batch(content)) == content


async def test_another_user_cannot_read_a_batch(provider, open_account):
    object_id = await provider.write_batch(CONTENT)

    with pytest.raises(BatchNotFoundError):
        await open_account("bob").read_batch(object_id)


async def test_a_new_account_lists_no_batch(provider):
    assert await provider.list_batches() == []


async def test_a_new_account_has_no_batch(provider):
    assert not await provider.has_batch("batch-missing")


async def test_has_a_written_batch(provider):
    assert await provider.has_batch(await provider.write_batch(CONTENT))


async def test_lists_batches_across_pages(provider):
    object_ids = [await provider.write_batch(CONTENT) for _ in range(5)]

    assert sorted(item.object_id for item in await provider.list_batches()) == sorted(object_ids)


async def test_lists_the_size_and_creation_time(provider):
    await provider.write_batch(CONTENT)

    [cloud_object] = await provider.list_batches()

    assert cloud_object.byte_size == len(CONTENT)
    assert abs(datetime.now(UTC) - cloud_object.created_at) < timedelta(minutes=1)


async def test_a_deleted_batch_is_not_listed(provider):
    deleted_id, remaining_id = [await provider.write_batch(CONTENT) for _ in range(2)]

    await provider.delete_batch(deleted_id)

    assert [item.object_id for item in await provider.list_batches()] == [remaining_id]


async def test_a_deleted_batch_cannot_be_read(provider):
    object_id = await provider.write_batch(CONTENT)

    await provider.delete_batch(object_id)

    with pytest.raises(BatchNotFoundError):
        await provider.read_batch(object_id)


async def test_deleting_twice_succeeds(provider):
    object_id = await provider.write_batch(CONTENT)

    await provider.delete_batch(object_id)
    await provider.delete_batch(object_id)

    assert not await provider.has_batch(object_id)
