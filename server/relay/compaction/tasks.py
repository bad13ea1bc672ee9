"""The Celery application and its one task."""

import asyncio
import logging

from celery import Celery
from cryptography.fernet import InvalidToken

from relay.auth import Authenticator
from relay.clock import get_current_time
from relay.cloud.http import create_http_client
from relay.cloud.provider import CloudProviders
from relay.compaction.service import CompactionService
from relay.crypto import create_token_cipher
from relay.database import open_connection_pool
from relay.errors import RelayError
from relay.settings import Settings

COMPACTION_TASK_NAME = "compact_account"
TOKEN_TTL_SECONDS = 300

logger = logging.getLogger(__name__)


def create_celery(settings: Settings, cloud_providers: CloudProviders) -> Celery:
    celery = Celery("dayhue", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": 5,
            "socket_timeout": 5,
            # The relay does not wait for Redis: a later request enqueues the job again.
            "max_retries": 0,
        },
        # The worker reconnects for as long as Redis is down.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        worker_enable_remote_control=False,
    )
    cipher = create_token_cipher(settings.secret_key)

    @celery.task(name=COMPACTION_TASK_NAME, shared=False)
    def compact_account(encrypted_token: str) -> None:
        try:
            bearer_token = cipher.decrypt(encrypted_token, TOKEN_TTL_SECONDS).decode()
            asyncio.run(_run_compaction(settings, cloud_providers, bearer_token))
        except (InvalidToken, RelayError) as error:
            logger.warning("Compaction stopped with %r", error)

    return celery


async def _run_compaction(
    settings: Settings, cloud_providers: CloudProviders, bearer_token: str
) -> None:
    async with (
        open_connection_pool(settings.database_url) as pool,
        create_http_client() as http_client,
    ):
        authenticator = Authenticator(settings.secret_key, cloud_providers, http_client)
        caller = await authenticator.authenticate_token(bearer_token)
        await CompactionService(pool, caller, get_current_time).compact_account()
