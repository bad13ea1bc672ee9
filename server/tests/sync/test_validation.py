import json

import pytest

from relay.sync.schemas import MAX_PUSH_BYTES, MAX_PUSH_RECORDS
from tests.support.records import build_category, build_occurrence, build_subtask, build_task


@pytest.mark.parametrize(
    ("build_record", "field", "value"),
    [
        (build_task, "title", ""),
        (build_task, "title", "t" * 201),
        (build_task, "title", "\ud83c"),
        (build_task, "notes", "n" * 2001),
        (build_task, "id", "7D0C5F0E-3C1A-4B58-9D53-0F6F1F6F8A11"),
        (build_task, "updatedAt", "2027-03-01T10:00:00Z"),
        (build_task, "dueDate", "2027-13-01"),
        (build_task, "dueTime", "24:00"),
        (build_task, "recurrence", "monthly"),
        (build_task, "weekdays", [0]),
        (build_task, "deleted", "false"),
        (build_category, "name", "n" * 31),
        (build_category, "colorHex", "green"),
        (build_subtask, "sortOrder", 2**53),
        (build_occurrence, "status", "open"),
    ],
    ids=lambda value: getattr(value, "__name__", ascii(value)[:20]),
)
async def test_an_invalid_value_gives_422_naming_the_field(device, build_record, field, value):
    record = build_record(**{field: value})

    response = await device.send_push([record])

    assert response.status_code == 422
    [issue] = response.json()["issues"]
    assert issue["field"].startswith(f"body.records.0.{record['type']}.{field}")


@pytest.mark.parametrize("field", ["title", "type", "dueDate"])
async def test_a_422_does_not_echo_the_value(device, field):
    response = await device.send_push([build_task(**{field: "confidential" * 20})])

    assert response.status_code == 422
    assert "confidential" not in response.text


async def test_one_invalid_record_rejects_the_whole_push(device, stored_batches):
    await device.send_push([build_task(), build_task(title="")])

    assert stored_batches == {}


async def test_accepts_the_largest_task(device):
    schedule = {
        "recurrence": "weekly",
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startDate": "2027-01-01",
        "endDate": "2027-01-31",
    }
    task = build_task(title="🌱" * 200, notes="🌱" * 2000, previousSchedules=[schedule] * 2000)

    await device.push_records([task])

    assert await device.pull_records() == [task]


async def test_keeps_control_characters_and_whitespace(device):
    task = build_task(title=' \x00"\\\u2028 ', notes="")

    await device.push_records([task])

    assert await device.pull_records() == [task]


@pytest.mark.parametrize(
    "value", ["\ud83c", json.loads("[" * 220 + "]" * 220)], ids=["text", "depth"]
)
async def test_rejects_an_unknown_field_that_could_not_be_read_back(device, value):
    assert (await device.send_push([build_task(extra=value)])).status_code == 422


@pytest.mark.parametrize(
    ("record_count", "expected_status"),
    [(0, 422), (MAX_PUSH_RECORDS, 200), (MAX_PUSH_RECORDS + 1, 422)],
)
async def test_limits_the_record_count(device, record_count, expected_status):
    response = await device.send_push([build_occurrence() for _ in range(record_count)])

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("byte_size", "expected_status"), [(MAX_PUSH_BYTES, 200), (MAX_PUSH_BYTES + 1, 413)]
)
async def test_limits_the_body_size(device, byte_size, expected_status):
    await device.pull_page()
    body = json.dumps({"formatVersion": 1, "epoch": device.epoch, "records": [build_task()]})

    response = await device.send_push_body(body.ljust(byte_size))

    assert response.status_code == expected_status


async def test_an_endless_body_is_refused_before_it_is_parsed(device):
    async def stream_chunks():
        while True:
            yield b"not JSON" * 1024

    assert (await device.send_push_body(stream_chunks())).status_code == 413


@pytest.mark.parametrize("body", ["", "{", "[]", "null"])
async def test_a_malformed_body_gives_422(device, body):
    response = await device.send_push_body(body)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


@pytest.mark.parametrize("since", ["yesterday", "2027-03-01T10:00:00", "0001-01-01T00:00:00+14:00"])
async def test_an_invalid_cursor_gives_422(device, since):
    device.since = since

    response = await device.send_pull()

    assert response.status_code == 422
    assert response.json()["issues"][0]["field"] == "query.since"
