"""The connections and services that one relay process shares between requests."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis

from relay.auth import Authenticator
from relay.background import run_in_background
from relay.clock import Clock
from relay.cloud.http import create_http_client
from relay.cloud.provider import CloudProviders
from relay.compaction.scheduler import CompactionScheduler
from relay.compaction.tasks import create_celery
from relay.crypto import create_token_cipher
from relay.database import ConnectionPool, open_connection_pool
from relay.events.broker import HEALTH_CHECK_INTERVAL_SECONDS, ChangeBroker
from relay.rate_limit import RateLimiter
from relay.settings import Settings

# Short, because a request waits this long for an unresponsive Redis and then proceeds.
REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class Resources:
    clock: Clock
    pool: ConnectionPool
    authenticator: Authenticator
    rate_limiter: RateLimiter
    change_broker: ChangeBroker
    compaction_scheduler: CompactionScheduler


@asynccontextmanager
async def open_resources(
    settings: Settings, cloud_providers: CloudProviders, clock: Clock
) -> AsyncIterator[Resources]:
    celery = create_celery(settings, cloud_providers)
    token_cipher = create_token_cipher(settings.secret_key)
    async with (
        open_connection_pool(settings.database_url) as pool,
        create_http_client() as http_client,
        _create_redis(settings) as redis,
    ):
        change_broker = ChangeBroker(redis, settings.redis_key_prefix)
        async with run_in_background(change_broker.receive_changes()):
            yield Resources(
                clock=clock,
                pool=pool,
                authenticator=Authenticator(settings.secret_key, cloud_providers, http_client),
                rate_limiter=RateLimiter(settings, redis),
                change_broker=change_broker,
                compaction_scheduler=CompactionScheduler(pool, celery, token_cipher, clock),
            )


def _create_redis(settings: Settings) -> Redis:
    pool = BlockingConnectionPool.from_url(
        str(settings.redis_url),
        timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
    )
    return Redis.from_pool(pool)
