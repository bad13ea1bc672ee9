"""Records when one account's batches were last verified and compacted."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import Update
from sqlmodel import col, update

from relay.clock import Clock
from relay.database import ConnectionPool
from relay.index.models import CloudAccount


@dataclass(frozen=True)
class MaintenanceLog:
    pool: ConnectionPool
    account_key: str
    clock: Clock

    async def record_verification(self) -> None:
        await self._update_account(update(CloudAccount).values(verified_at=self.clock()))

    async def record_compaction(self) -> None:
        await self._update_account(
            update(CloudAccount).values(compacted_at=self.clock(), small_batch_count=0)
        )

    async def claim_compaction_request(self, previous_request_time: datetime | None) -> bool:
        """Return True for only one of the callers that read the same `previous_request_time`."""
        return await self._update_account(
            update(CloudAccount)
            .where(col(CloudAccount.compaction_requested_at) == previous_request_time)
            .values(compaction_requested_at=self.clock())
        )

    async def _update_account(self, statement: Update) -> bool:
        async with self.pool.begin_transaction() as session:
            result = await session.exec(statement.where(col(CloudAccount.key) == self.account_key))
            return result.rowcount == 1
