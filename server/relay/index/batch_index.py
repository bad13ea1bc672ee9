"""The ordered list of one account's batches.

Every write holds the account's row lock until it commits. Batches therefore become visible in
`committed_at` order, and a pull cursor never passes a batch that is still to appear.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from relay.clock import Clock
from relay.cloud.provider import CloudObject, CloudProvider
from relay.database import ConnectionPool
from relay.index.models import Batch, CloudAccount

SMALL_BATCH_BYTES = 64 * 1024
MIN_CURSOR = datetime.fromtimestamp(0, UTC)
CURSOR_STEP = timedelta(milliseconds=1)

# One statement reads both tables, so the batches always belong to the returned epoch.
SELECT_SNAPSHOT = (
    select(CloudAccount, Batch)
    .outerjoin(
        Batch,
        and_(Batch.account_key == CloudAccount.key, col(Batch.committed_at) > bindparam("since")),
    )
    .where(CloudAccount.key == bindparam("account_key"))
    .order_by(col(Batch.committed_at))
    .limit(bindparam("limit"))
)


class StaleIndexError(Exception):
    """The index changed after the caller read it."""


@dataclass(frozen=True)
class IndexSnapshot:
    account: CloudAccount
    batches: list[Batch]


@dataclass(frozen=True)
class BatchIndex:
    pool: ConnectionPool
    account_key: str
    clock: Clock

    async def read_snapshot(
        self, since: datetime | None = None, limit: int | None = None
    ) -> IndexSnapshot | None:
        """Return the account and its batches after `since`, or None if it has no index."""
        params = {"account_key": self.account_key, "since": since or MIN_CURSOR, "limit": limit}
        async with self.pool.open_session() as session:
            rows = (await session.exec(SELECT_SNAPSHOT, params=params)).all()
        if not rows:
            return None
        return IndexSnapshot(rows[0][0], [batch for _, batch in rows if batch is not None])

    async def create_if_absent(self, cloud: CloudProvider) -> None:
        now = self.clock()
        statement = (
            insert(CloudAccount)
            .values(
                key=self.account_key,
                epoch=str(uuid4()),
                last_committed_at=MIN_CURSOR,
                verified_at=now,
                compacted_at=now,
            )
            .on_conflict_do_nothing()
            .returning(CloudAccount)
        )
        async with self.pool.begin_transaction() as session:
            account = await session.scalar(statement)
            if account is not None:
                self._add_batches(session, account, await cloud.list_batches())

    async def rebuild_if_indexed(self, missing_object_id: str, cloud: CloudProvider) -> None:
        """Start a new epoch, unless compaction or another rebuild already removed the batch."""
        is_own_batch = col(Batch.account_key) == self.account_key
        find_batch = select(Batch).where(is_own_batch, Batch.object_id == missing_object_id)
        async with self.pool.begin_transaction() as session:
            account = await self._lock_account(session)
            if account is None or await session.scalar(find_batch) is None:
                return
            account.epoch = str(uuid4())
            account.small_batch_count = 0
            await session.exec(delete(Batch).where(is_own_batch))
            # Listing under the lock guarantees that every acknowledged push is in the list.
            self._add_batches(session, account, await cloud.list_batches())

    async def append_batches(self, epoch: str, objects: Sequence[CloudObject]) -> datetime:
        """Index `objects` after every existing batch and return the last `committed_at`."""
        async with self.pool.begin_transaction() as session:
            account = await self._lock_epoch(session, epoch)
            self._add_batches(session, account, objects)
            return account.last_committed_at

    async def replace_batches(
        self, epoch: str, inputs: Sequence[Batch], output: CloudObject | None
    ) -> None:
        """Replace `inputs` with `output`, which takes the `committed_at` of the newest input."""
        delete_inputs = delete(Batch).where(
            col(Batch.account_key) == self.account_key,
            col(Batch.object_id).in_([batch.object_id for batch in inputs]),
        )
        async with self.pool.begin_transaction() as session:
            await self._lock_epoch(session, epoch)
            if (await session.exec(delete_inputs)).rowcount != len(inputs):
                raise StaleIndexError("An input batch is no longer indexed")
            if output is not None:
                session.add(self._build_batch(output, max(batch.committed_at for batch in inputs)))

    async def _lock_account(self, session: AsyncSession) -> CloudAccount | None:
        return await session.get(CloudAccount, self.account_key, with_for_update=True)

    async def _lock_epoch(self, session: AsyncSession, epoch: str) -> CloudAccount:
        account = await self._lock_account(session)
        if account is None or account.epoch != epoch:
            raise StaleIndexError(f"epoch={epoch} is no longer current")
        return account

    def _add_batches(
        self, session: AsyncSession, account: CloudAccount, objects: Sequence[CloudObject]
    ) -> None:
        now = self.clock()
        for cloud_object in sorted(objects, key=lambda item: item.created_at):
            account.last_committed_at = max(now, account.last_committed_at + CURSOR_STEP)
            if cloud_object.byte_size < SMALL_BATCH_BYTES:
                account.small_batch_count += 1
            session.add(self._build_batch(cloud_object, account.last_committed_at))

    def _build_batch(self, cloud_object: CloudObject, committed_at: datetime) -> Batch:
        return Batch(
            account_key=self.account_key,
            committed_at=committed_at,
            object_id=cloud_object.object_id,
            byte_size=cloud_object.byte_size,
        )
