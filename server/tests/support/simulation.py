"""Devices that follow the sync protocol against the real services, for the property test."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import uuid4

from relay.auth import Caller
from relay.clock import format_timestamp
from relay.compaction.service import CompactionService
from relay.errors import EpochMismatchError, ProviderFailureError
from relay.sync.batches import BatchContent
from relay.sync.service import SyncService
from tests.support.clock import FakeClock
from tests.support.memory_cloud import MemoryCloud, raise_provider_failure
from tests.support.records import build_id, build_task

CLOCK_SKEWS = [timedelta(0), timedelta(hours=-3), timedelta(minutes=5)]


def get_version(record):
    return record["updatedAt"], record["revisionId"]


def merge_records(records_by_id, records):
    for record in records:
        current = records_by_id.get(record["id"], record)
        records_by_id[record["id"]] = max(current, record, key=get_version)


def get_visible_records(records_by_id):
    return {
        record_id: record
        for record_id, record in records_by_id.items()
        if record["type"] == "task" and not record["deleted"]
    }


class SimulatedDevice:
    def __init__(self, service):
        self.service = service
        self.records = {}
        self.outbox = []
        self.epoch = None
        self.since = None

    async def pull_records(self):
        while True:
            try:
                page, _account = await self.service.pull_page(self.epoch, self.since)
            except EpochMismatchError:
                self.epoch = self.since = None
                self.outbox = list(self.records.values())
                continue
            merge_records(self.records, page.records)
            self.epoch = page.epoch
            self.since = page.since and datetime.fromisoformat(page.since)
            if not page.has_more:
                return

    async def push_outbox(self):
        """Return the acknowledged records."""
        records = list(self.outbox)
        if records:
            content = BatchContent(format_version=1, records=records)
            await self.service.push_batch(self.epoch, content)
            self.outbox = [record for record in self.outbox if record not in records]
        return records


class Simulation:
    def __init__(self, pool, empty_database):
        self.clock = FakeClock()
        self.cloud = MemoryCloud(self.clock)
        caller = Caller(uuid4().hex, "memory", self.cloud.create_provider(None, "alice"))
        self.service = SyncService(pool, caller, self.clock)
        self.compaction = CompactionService(pool, caller, self.clock)
        self.empty_database = empty_database
        self.devices = [SimulatedDevice(self.service) for _ in CLOCK_SKEWS]
        self.syncing_devices = set()
        self.written_records = []
        self.acknowledged_records = []

    async def run_action(self, action):
        method_name, *arguments = action
        await getattr(self, method_name)(*arguments)

    async def run_interrupted(self, action, checkpoint, interruption):
        """Run `interruption` when `action` reaches `checkpoint`, if it does."""
        self.cloud.run_once_at(checkpoint, lambda: self.run_action(interruption))
        await self.run_action(action)
        self.cloud.interceptor = None

    async def abort_action(self):
        await raise_provider_failure()

    async def edit_offline(self, device_index, record_number, is_deleted):
        device = self.devices[device_index]
        updated_at = self.clock() + CLOCK_SKEWS[device_index]
        if previous := device.records.get(build_id(record_number)):
            previous_time = datetime.fromisoformat(previous["updatedAt"])
            updated_at = max(updated_at, previous_time + timedelta(milliseconds=1))
        record = build_task(
            id=build_id(record_number),
            updatedAt=format_timestamp(updated_at),
            revisionId=build_id(len(self.written_records)),
            deleted=is_deleted,
        )
        device.records[record["id"]] = record
        device.outbox.append(record)
        self.written_records.append(record)

    async def edit_and_sync(self, device_index, record_number, is_deleted):
        await self.edit_offline(device_index, record_number, is_deleted)
        await self.sync_device(device_index)

    async def sync_device(self, device_index):
        device = self.devices[device_index]
        if device in self.syncing_devices:
            return
        self.syncing_devices.add(device)
        with suppress(ProviderFailureError, EpochMismatchError):
            await device.pull_records()
            self.acknowledged_records.extend(await device.push_outbox())
        self.syncing_devices.remove(device)

    async def compact_account(self):
        with suppress(ProviderFailureError):
            await self.compaction.compact_account()

    async def advance_time(self, hours):
        self.clock.advance_time(hours=hours)

    async def empty_index(self):
        self.empty_database()

    async def empty_cloud(self):
        self.cloud.accounts["alice"].clear()
        self.acknowledged_records.clear()

    async def download_account(self):
        device = SimulatedDevice(self.service)
        await device.pull_records()
        return device.records
