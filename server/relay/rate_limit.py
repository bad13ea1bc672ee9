"""The per-account request limit, counted in Redis across relay processes."""

import math
import time
from contextlib import suppress

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis
from redis.exceptions import RedisError

from relay.errors import RateLimitedError
from relay.settings import Settings


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            str(settings.redis_url),
            implementation="redispy",
            key_prefix=f"{settings.redis_key_prefix}:rate-limit",
            # A documented option that the library's annotation omits.
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._strategy = FixedWindowRateLimiter(storage)
        self._limit = limits.parse(settings.rate_limit)

    async def count_request(self, account_key: str) -> None:
        """Raise RateLimitedError above the limit. While Redis is down, every request passes."""
        with suppress(RedisError):
            if await self._strategy.hit(self._limit, account_key):
                return
            window = await self._strategy.get_window_stats(self._limit, account_key)
            raise RateLimitedError(
                f"The account exceeded rate_limit={self._limit}",
                retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
            )
