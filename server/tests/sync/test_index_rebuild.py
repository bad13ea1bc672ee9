import asyncio

from tests.support.records import build_task


async def test_a_new_device_receives_everything_after_postgresql_is_emptied(
    create_platform_device, empty_database
):
    tasks = [build_task() for _ in range(5)]
    await create_platform_device().push_separately(tasks)

    empty_database()

    assert await create_platform_device().pull_records() == tasks


async def test_a_known_device_learns_the_new_epoch_after_postgresql_is_emptied(
    device, create_device, empty_database
):
    account_key = (await device.pull_page())["accountKey"]
    empty_database()

    response = await device.send_pull()

    assert response.status_code == 409
    assert response.json()["accountKey"] == account_key
    assert response.json()["epoch"] == (await create_device().pull_page())["epoch"]


async def test_concurrent_first_pulls_share_one_epoch(create_device):
    pages = await asyncio.gather(*(create_device().pull_page() for _ in range(8)))

    assert len({page["epoch"] for page in pages}) == 1


async def test_a_failed_listing_leaves_no_partial_index(
    device, create_device, cloud, empty_database
):
    task = build_task()
    await device.push_records([task])
    empty_database()
    cloud.fail_once_at("before list_batches")

    assert (await create_device().send_pull()).status_code == 502
    assert await create_device().pull_records() == [task]


async def test_a_push_after_an_account_switch_uploads_nothing(device, cloud):
    previous_account_key = (await device.pull_page())["accountKey"]
    device.fetch_token = lambda: "memory.bob"

    response = await device.send_push([build_task()])

    assert response.status_code == 409
    assert response.json()["accountKey"] != previous_account_key
    assert cloud.accounts["bob"] == {}


async def test_a_push_to_an_emptied_cloud_uploads_nothing(device, stored_batches):
    await device.push_records([build_task()])
    stored_batches.clear()

    response = await device.send_push([build_task()])

    assert response.status_code == 409
    assert stored_batches == {}


async def test_a_pull_detects_an_emptied_cloud_after_an_hour(device, stored_batches, clock):
    await device.push_records([build_task()])
    await device.pull_records()
    stored_batches.clear()

    clock.advance_time(hours=1)

    assert (await device.send_pull()).status_code == 409


async def test_pulls_verify_the_cloud_at_most_hourly(device, cloud, clock):
    await device.push_records([build_task()])
    await device.pull_records()
    cloud.calls.clear()

    for _ in range(3):
        clock.advance_time(minutes=35)
        await device.pull_page()

    assert cloud.calls == ["has_batch"]


async def test_a_missing_batch_starts_a_new_epoch(device, stored_batches):
    await device.push_separately([build_task(), build_task()])

    stored_batches.popitem()

    assert (await device.send_pull()).status_code == 409


async def test_a_new_device_receives_the_batches_that_remain(device, create_device, stored_batches):
    remaining_task = build_task()
    await device.push_separately([remaining_task, build_task()])

    stored_batches.popitem()

    assert await create_device().pull_records() == [remaining_task]


async def test_a_corrupt_batch_fails_the_pull_and_is_not_skipped(device, stored_batches, clock):
    await device.push_records([build_task()])
    [object_id] = stored_batches

    stored_batches[object_id] = (b'{"records":', clock())

    assert (await device.send_pull()).status_code == 502


async def test_a_push_that_overlaps_a_rebuild_is_not_acknowledged(
    device, create_device, cloud, empty_database
):
    async def rebuild_index():
        empty_database()
        await create_device().pull_page()

    cloud.run_once_at("before write_batch", rebuild_index)

    assert (await device.send_push([build_task()])).status_code == 409
