"""Enqueues compaction from requests, because only a request has a token for the user's cloud."""

import asyncio
import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from celery import Celery
from cryptography.fernet import Fernet
from kombu.exceptions import OperationalError
from sqlalchemy.exc import SQLAlchemyError

from relay.auth import Caller
from relay.clock import Clock
from relay.compaction.tasks import COMPACTION_TASK_NAME, TOKEN_TTL_SECONDS
from relay.database import ConnectionPool
from relay.index.maintenance_log import MaintenanceLog
from relay.index.models import CloudAccount

SMALL_BATCH_THRESHOLD = 20
COMPACTION_INTERVAL = timedelta(days=1)
MIN_REQUEST_INTERVAL = timedelta(seconds=TOKEN_TTL_SECONDS)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CompactionScheduler:
    pool: ConnectionPool
    celery: Celery
    token_cipher: Fernet
    clock: Clock

    async def enqueue_if_due(self, caller: Caller, account: CloudAccount) -> None:
        """Call after the request's last provider call: the job takes over the caller's token."""
        if not _is_compaction_due(account, self.clock()):
            return
        maintenance_log = MaintenanceLog(self.pool, account.key, self.clock)
        try:
            if await maintenance_log.claim_compaction_request(account.compaction_requested_at):
                await asyncio.to_thread(self._send_task, caller.get_bearer_token())
        except (OperationalError, SQLAlchemyError) as error:
            # The response has been sent, and a later request enqueues the job.
            logger.warning("Compaction was not enqueued: %s", error)

    def _send_task(self, bearer_token: str) -> None:
        encrypted_token = self.token_cipher.encrypt(bearer_token.encode()).decode()
        self.celery.send_task(
            COMPACTION_TASK_NAME,
            args=[encrypted_token],
            argsrepr="(<encrypted token>)",
            expires=TOKEN_TTL_SECONDS,
        )


def _is_compaction_due(account: CloudAccount, now: datetime) -> bool:
    requested_at = account.compaction_requested_at
    if requested_at is not None and now - requested_at < MIN_REQUEST_INTERVAL:
        return False
    return (
        account.small_batch_count >= SMALL_BATCH_THRESHOLD
        or now - account.compacted_at >= COMPACTION_INTERVAL
    )
