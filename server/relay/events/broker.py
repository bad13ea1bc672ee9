"""Fans change notifications out to every relay process through one Redis channel."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from redis.asyncio import Redis
from redis.exceptions import RedisError

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 30

logger = logging.getLogger(__name__)


class ChangeBroker:
    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self.is_connected = False
        self._redis = redis
        # Unlike keys, channels are shared by all databases of a Redis server.
        database_index = redis.connection_pool.connection_kwargs.get("db", 0)
        self._channel = f"{key_prefix}:changes:{database_index}"
        self._subscribers: dict[str, set[asyncio.Event]] = {}

    async def publish_change(self, account_key: str) -> None:
        """Notify the account's subscribers. `receive_changes` reports and repairs an outage."""
        with suppress(RedisError):
            await self._redis.publish(self._channel, account_key)

    @contextmanager
    def subscribe_to_account(self, account_key: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account changes."""
        change_event = asyncio.Event()
        subscribers = self._subscribers.setdefault(account_key, set())
        subscribers.add(change_event)
        try:
            yield change_event
        finally:
            subscribers.remove(change_event)
            if not subscribers:
                del self._subscribers[account_key]

    async def receive_changes(self) -> None:
        """Deliver published changes until cancelled, reconnecting after a Redis failure."""
        is_first_attempt = True
        while True:
            try:
                await self._read_channel()
            except RedisError as error:
                if self.is_connected or is_first_attempt:
                    logger.warning("Redis is down; events and rate limits are off: %s", error)
            self.is_connected = is_first_attempt = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                match await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "subscribe"}:
                        self.is_connected = True
                        # Any account may have changed while the process was not subscribed.
                        for account_key in self._subscribers:
                            self._notify_subscribers(account_key)
                    case {"type": "message", "data": data}:
                        self._notify_subscribers(data.decode())

    def _notify_subscribers(self, account_key: str) -> None:
        for change_event in self._subscribers.get(account_key, ()):
            change_event.set()
