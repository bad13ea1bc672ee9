"""Compacts one account's batches."""

from datetime import timedelta

from relay.auth import Caller
from relay.clock import Clock
from relay.cloud.provider import BatchNotFoundError
from relay.compaction.plan import CompactionStep, LoadedBatch, plan_compaction
from relay.database import ConnectionPool
from relay.index.batch_index import BatchIndex, IndexSnapshot, StaleIndexError
from relay.index.compaction_lock import try_compaction_lock
from relay.index.maintenance_log import MaintenanceLog
from relay.sync.batches import download_batch, upload_batch

# A younger unindexed batch may belong to a push that is still in progress.
MIN_ORPHAN_AGE = timedelta(hours=1)


class CompactionService:
    def __init__(self, pool: ConnectionPool, caller: Caller, clock: Clock) -> None:
        self._pool = pool
        self._account_key = caller.account_key
        self._cloud = caller.cloud
        self._clock = clock
        self._index = BatchIndex(pool, caller.account_key, clock)
        self._maintenance_log = MaintenanceLog(pool, caller.account_key, clock)

    async def compact_account(self) -> None:
        """Compact unless another job is running. An unfinished run leaves the account due."""
        async with try_compaction_lock(self._pool, self._account_key) as is_acquired:
            if not is_acquired:
                return
            try:
                await self._index_orphans()
                await self._compact_batches()
            except BatchNotFoundError as error:
                await self._index.rebuild_if_indexed(error.object_id, self._cloud)
            except StaleIndexError:
                return
            else:
                await self._maintenance_log.record_compaction()

    async def _index_orphans(self) -> None:
        """Index the batches that an interrupted push or compaction left in the cloud."""
        cloud_objects = await self._cloud.list_batches()
        snapshot = await self._read_snapshot()
        indexed_ids = {batch.object_id for batch in snapshot.batches}
        created_before = self._clock() - MIN_ORPHAN_AGE
        orphans = [
            item
            for item in cloud_objects
            if item.object_id not in indexed_ids and item.created_at < created_before
        ]
        await self._index.append_batches(snapshot.account.epoch, orphans)

    async def _compact_batches(self) -> None:
        snapshot = await self._read_snapshot()
        batches = [
            LoadedBatch(batch, await download_batch(self._cloud, batch.object_id))
            for batch in snapshot.batches
        ]
        for step in plan_compaction(batches, self._clock()):
            await self._apply_step(snapshot.account.epoch, step)

    async def _apply_step(self, epoch: str, step: CompactionStep) -> None:
        """Write, swap, then delete: after any failure the cloud still holds every record."""
        output = None
        if step.output is not None:
            output = await upload_batch(self._cloud, step.output, self._clock())
        await self._index.replace_batches(epoch, step.inputs, output)
        for batch in step.inputs:
            await self._cloud.delete_batch(batch.object_id)

    async def _read_snapshot(self) -> IndexSnapshot:
        snapshot = await self._index.read_snapshot()
        if snapshot is None:
            raise StaleIndexError("The account has no index")
        return snapshot
