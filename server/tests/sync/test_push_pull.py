import asyncio

from relay.sync.schemas import PullResponse
from relay.sync.service import MAX_PAGE_BATCHES
from tests.support.device import Device
from tests.support.records import (
    build_category,
    build_large_batch,
    build_marker,
    build_occurrence,
    build_subtask,
    build_subtask_occurrence,
    build_task,
)
from tests.support.relay import serve_in_process

ALL_RECORD_TYPES = [
    build_category(),
    build_task(),
    build_subtask(),
    build_occurrence(),
    build_subtask_occurrence(),
    build_marker(build_task()),
]


async def test_a_second_device_receives_every_record_type(create_platform_device):
    await create_platform_device().push_records(ALL_RECORD_TYPES)

    assert await create_platform_device().pull_records() == ALL_RECORD_TYPES


async def test_a_page_matches_the_published_schema(device):
    await device.push_records(ALL_RECORD_TYPES)

    page = await device.pull_page()

    assert PullResponse.model_validate(page).model_dump() == page


async def test_a_new_account_has_an_empty_page_without_a_cursor(device):
    page = await device.pull_page()

    assert (page["records"], page["since"], page["hasMore"]) == ([], None, False)


async def test_a_pull_returns_only_records_after_its_cursor(device):
    await device.push_records([build_task()])
    await device.pull_records()
    task = build_task()

    await device.push_records([task])

    assert await device.pull_records() == [task]


async def test_an_offline_edit_pushed_late_still_arrives(device, create_device):
    await device.push_records([build_task()])
    await device.pull_records()
    old_edit = build_task(updatedAt="2020-01-01T00:00:00.000Z")

    await create_device().push_records([old_edit])

    assert await device.pull_records() == [old_edit]


async def test_a_push_arrives_after_the_relay_clock_moves_back(device, clock):
    await device.push_records([build_task()])
    await device.pull_records()
    clock.advance_time(minutes=-10)
    task = build_task()

    await device.push_records([task])

    assert await device.pull_records() == [task]


async def test_a_pull_with_nothing_new_makes_no_storage_call(device, cloud):
    await device.push_records([build_task()])
    await device.pull_records()
    cloud.calls.clear()

    await device.pull_page()

    assert cloud.calls == []


async def test_a_pull_with_nothing_new_keeps_the_cursor(device):
    receipt = await device.push_records([build_task()])
    await device.pull_records()

    assert (await device.pull_page())["since"] == receipt["committedAt"]


async def test_a_cursor_may_have_any_utc_offset(device):
    task = build_task()
    await device.push_records([task])
    device.since = "2027-03-01T12:30:00+01:00"

    assert await device.pull_records() == [task]


async def test_pages_by_batch_count(device):
    tasks = [build_task() for _ in range(MAX_PAGE_BATCHES + 1)]
    await device.push_separately(tasks)

    first_page, last_page = await device.pull_page(), await device.pull_page()

    assert (first_page["records"], first_page["hasMore"]) == (tasks[:-1], True)
    assert (last_page["records"], last_page["hasMore"]) == (tasks[-1:], False)


async def test_pages_by_byte_size(device):
    first_batch = build_large_batch()
    await device.push_records(first_batch)
    await device.push_records(build_large_batch())

    page = await device.pull_page()

    assert (page["records"], page["hasMore"]) == (first_batch, True)


async def test_a_slow_push_is_not_skipped_by_a_later_one(device, create_device, cloud):
    slow_task = build_task()

    async def push_and_pull():
        await device.push_records([build_task()])
        await device.pull_records()

    cloud.run_once_at("after write_batch", push_and_pull)
    await create_device().push_records([slow_task])

    assert await device.pull_records() == [slow_task]


async def test_concurrent_pushes_to_two_relays_are_never_skipped(client, device, build_app):
    tasks = [build_task() for _ in range(40)]
    received = []
    async with serve_in_process(build_app()) as other_client:
        writers = [Device(relay, device.fetch_token) for relay in (client, other_client)]
        pushes = asyncio.gather(
            *(writers[index % 2].push_records([task]) for index, task in enumerate(tasks))
        )
        while not pushes.done():
            received += await device.pull_records()
        await pushes
    received += await device.pull_records()

    assert sorted(task["id"] for task in received) == sorted(task["id"] for task in tasks)


async def test_one_account_never_reads_another_account(create_platform_device):
    await create_platform_device("alice").push_records([build_task()])

    assert await create_platform_device("bob").pull_records() == []


async def test_equal_account_ids_of_two_providers_are_different_accounts(client, device, drive):
    drive_device = Device(client, lambda: f"drive.{drive.issue_token('alice')}")

    memory_page, drive_page = await device.pull_page(), await drive_device.pull_page()

    assert memory_page["accountKey"] != drive_page["accountKey"]


async def test_a_page_reports_the_greatest_format_version(device):
    await device.push_records([build_task()], format_version=2)
    await device.push_records([build_task()], format_version=1)

    assert (await device.pull_page())["formatVersion"] == 2


async def test_keeps_the_fields_of_a_newer_app(device):
    task = build_task(priority={"level": 3})

    await device.push_records([task], format_version=2)

    assert await device.pull_records() == [task]
