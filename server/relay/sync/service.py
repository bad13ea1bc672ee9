"""Push and pull for one account."""

from datetime import datetime, timedelta
from itertools import accumulate

from relay.auth import Caller
from relay.clock import Clock, format_timestamp
from relay.cloud.provider import BatchNotFoundError
from relay.database import ConnectionPool
from relay.errors import EpochMismatchError, ServiceUnavailableError
from relay.index.batch_index import BatchIndex, IndexSnapshot, StaleIndexError
from relay.index.maintenance_log import MaintenanceLog
from relay.index.models import Batch, CloudAccount
from relay.sync.batches import BatchContent, download_batch, upload_batch
from relay.sync.schemas import FORMAT_VERSION, MAX_PUSH_BYTES, PushResponse, StoredPage

# Batches download sequentially, and a page must arrive within the app's 15 s timeout.
MAX_PAGE_BATCHES = 10
MAX_PAGE_BYTES = MAX_PUSH_BYTES
MAX_PULL_ATTEMPTS = 3
VERIFICATION_INTERVAL = timedelta(hours=1)


class SyncService:
    """Each operation also returns the account row that it read, for the compaction scheduler."""

    def __init__(self, pool: ConnectionPool, caller: Caller, clock: Clock) -> None:
        self._cloud = caller.cloud
        self._clock = clock
        self._index = BatchIndex(pool, caller.account_key, clock)
        self._maintenance_log = MaintenanceLog(pool, caller.account_key, clock)

    async def push_batch(
        self, epoch: str, content: BatchContent
    ) -> tuple[PushResponse, CloudAccount]:
        # Checked before the upload, so that nothing reaches another account or an emptied cloud.
        account = await self._verify_oldest_batch()
        _check_epoch(account, epoch)

        cloud_object = await upload_batch(self._cloud, content, self._clock())
        try:
            committed_at = await self._index.append_batches(epoch, [cloud_object])
        except StaleIndexError:
            account = (await self._load_snapshot(since=None, limit=1)).account
            raise EpochMismatchError(account.epoch, account.key) from None
        return PushResponse(committed_at=format_timestamp(committed_at)), account

    async def pull_page(
        self, epoch: str | None, since: datetime | None
    ) -> tuple[StoredPage, CloudAccount]:
        for _ in range(MAX_PULL_ATTEMPTS):
            snapshot = await self._load_verified_snapshot(since, limit=MAX_PAGE_BATCHES + 1)
            if epoch is not None:
                _check_epoch(snapshot.account, epoch)
            try:
                return await self._download_page(snapshot, since), snapshot.account
            except BatchNotFoundError as error:
                await self._index.rebuild_if_indexed(error.object_id, self._cloud)
        raise ServiceUnavailableError(
            f"An indexed batch was missing in each of MAX_PULL_ATTEMPTS={MAX_PULL_ATTEMPTS}"
        )

    async def _download_page(self, snapshot: IndexSnapshot, since: datetime | None) -> StoredPage:
        batches = _select_page(snapshot.batches)
        contents = [await download_batch(self._cloud, batch.object_id) for batch in batches]
        cursor = batches[-1].committed_at if batches else since
        return StoredPage(
            format_version=max((item.format_version for item in contents), default=FORMAT_VERSION),
            records=[record for content in contents for record in content.records],
            since=format_timestamp(cursor) if cursor else None,
            has_more=len(batches) < len(snapshot.batches),
            epoch=snapshot.account.epoch,
            account_key=snapshot.account.key,
        )

    async def _load_snapshot(self, since: datetime | None, limit: int) -> IndexSnapshot:
        while (snapshot := await self._index.read_snapshot(since, limit)) is None:
            await self._index.create_if_absent(self._cloud)
        return snapshot

    async def _load_verified_snapshot(self, since: datetime | None, limit: int) -> IndexSnapshot:
        snapshot = await self._load_snapshot(since, limit)
        if self._clock() - snapshot.account.verified_at < VERIFICATION_INTERVAL:
            return snapshot
        await self._verify_oldest_batch()
        await self._maintenance_log.record_verification()
        return await self._load_snapshot(since, limit)

    async def _verify_oldest_batch(self) -> CloudAccount:
        """Rebuild the index if the user emptied their cloud storage, and return the account."""
        snapshot = await self._load_snapshot(since=None, limit=1)
        if not snapshot.batches or await self._cloud.has_batch(snapshot.batches[0].object_id):
            return snapshot.account
        await self._index.rebuild_if_indexed(snapshot.batches[0].object_id, self._cloud)
        return (await self._load_snapshot(since=None, limit=1)).account


def _check_epoch(account: CloudAccount, epoch: str) -> None:
    if epoch != account.epoch:
        raise EpochMismatchError(account.epoch, account.key)


def _select_page(batches: list[Batch]) -> list[Batch]:
    """Return the leading batches that fit a page. The first one is always included."""
    total_sizes = accumulate(batch.byte_size for batch in batches[:MAX_PAGE_BATCHES])
    batch_count = sum(total_size <= MAX_PAGE_BYTES for total_size in total_sizes)
    return batches[: max(1, batch_count)]
