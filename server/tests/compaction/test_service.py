import json

import pytest

from relay.errors import ProviderFailureError
from tests.support.records import LATER_TIMESTAMP, build_large_batch, build_marker, build_task


@pytest.fixture
async def pushed_tasks(device):
    tasks = [build_task() for _ in range(3)]
    await device.push_separately(tasks)
    return tasks


async def test_merges_small_batches(pushed_tasks, compact_account, create_device, stored_batches):
    await compact_account()

    assert len(stored_batches) == 1
    assert await create_device().pull_records() == pushed_tasks


async def test_an_up_to_date_device_downloads_nothing_again(pushed_tasks, compact_account, device):
    await device.pull_records()

    await compact_account()

    assert await device.pull_records() == []


async def test_a_device_between_two_merged_batches_misses_nothing(
    pushed_tasks, compact_account, device
):
    await device.pull_records()
    unseen_task = build_task()
    await device.push_records([unseen_task])

    await compact_account()

    assert unseen_task in await device.pull_records()


async def test_keeps_the_winning_version_whatever_the_push_order(device, compact_account):
    winner = build_task(updatedAt=LATER_TIMESTAMP)
    await device.push_separately([winner, build_task(id=winner["id"])])

    await compact_account()

    assert await device.pull_records() == [winner]


async def test_keeps_one_copy_of_a_repeated_push(device, compact_account):
    task = build_task()
    await device.push_separately([task, task])

    await compact_account()

    assert await device.pull_records() == [task]


async def test_a_push_follows_the_cursor_of_a_dropped_batch(device, compact_account):
    repeated_task, new_task = build_task(), build_task()
    await device.push_separately([repeated_task, repeated_task])
    await device.pull_records()
    await compact_account()

    await device.push_records([new_task])

    assert await device.pull_records() == [new_task]


async def test_replaces_a_tombstone_with_a_marker_after_30_days(device, compact_account, clock):
    tombstone = build_task(deleted=True)
    await device.push_records([tombstone])
    clock.advance_time(days=30)

    await compact_account()

    assert await device.pull_records() == [build_marker(tombstone)]


async def test_keeps_a_tombstone_for_30_days(device, compact_account, clock):
    tombstone = build_task(deleted=True)
    await device.push_records([tombstone])
    clock.advance_time(days=29)

    await compact_account()

    assert await device.pull_records() == [tombstone]


async def test_a_marker_outlives_a_stale_copy(device, compact_account):
    marker = build_marker(build_task(updatedAt=LATER_TIMESTAMP))
    await device.push_separately([marker, build_task(id=marker["id"])])

    await compact_account()

    assert await device.pull_records() == [marker]


async def test_does_not_rewrite_batches_too_large_to_merge(device, compact_account, stored_batches):
    await device.push_records(build_large_batch())
    await device.push_records(build_large_batch())
    object_ids = set(stored_batches)

    await compact_account()

    assert set(stored_batches) == object_ids


async def test_keeps_what_a_newer_relay_wrote(device, compact_account, stored_batches, clock):
    unknown_record, task = build_task(type="reminder", sound="bell"), build_task()
    newer_batch = {"formatVersion": 2, "origin": "tablet", "records": [unknown_record]}
    stored_batches["batch-newer"] = (json.dumps(newer_batch).encode(), clock())
    await device.push_records([task])

    await compact_account()

    [(content, _created_at)] = stored_batches.values()
    assert json.loads(content) == newer_batch | {"records": [unknown_record, task]}


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 0), (61, 1)])
async def test_indexes_an_unindexed_batch_after_an_hour(
    device, compact_account, cloud, clock, age_minutes, expected_count
):
    cloud.fail_once_at("after write_batch")
    await device.send_push([build_task()])
    clock.advance_time(minutes=age_minutes)

    await compact_account()

    assert len(await device.pull_records()) == expected_count


@pytest.mark.parametrize("timing", ["before", "after"])
@pytest.mark.parametrize("method_name", ["read_batch", "write_batch", "delete_batch"])
async def test_an_abort_loses_nothing(
    pushed_tasks, compact_account, device, cloud, timing, method_name
):
    cloud.fail_once_at(f"{timing} {method_name}")

    with pytest.raises(ProviderFailureError):
        await compact_account()

    assert await device.pull_records() == pushed_tasks


async def test_a_push_during_compaction_is_kept(pushed_tasks, compact_account, device, cloud):
    task = build_task()
    cloud.run_once_at("after write_batch", lambda: device.push_records([task]))

    await compact_account()

    assert await device.pull_records() == [*pushed_tasks, task]


async def test_a_pull_overtaken_by_compaction_keeps_its_epoch(
    pushed_tasks, compact_account, device, cloud
):
    cloud.run_once_at("before read_batch", compact_account)

    assert await device.pull_records() == pushed_tasks


async def test_deletes_nothing_after_the_epoch_changes(
    pushed_tasks, compact_account, create_device, cloud, empty_database
):
    async def rebuild_index():
        empty_database()
        await create_device().pull_page()

    cloud.run_once_at("before write_batch", rebuild_index)

    await compact_account()

    assert "delete_batch" not in cloud.calls


async def test_a_missing_batch_starts_a_new_epoch(
    pushed_tasks, compact_account, device, stored_batches
):
    await device.pull_records()
    stored_batches.popitem()

    await compact_account()

    assert (await device.send_pull()).status_code == 409


async def test_one_job_runs_per_account(pushed_tasks, compact_account, cloud):
    cloud.calls.clear()
    cloud.run_once_at("before read_batch", compact_account)

    await compact_account()

    assert cloud.calls.count("list_batches") == 1
