"""The interface to one user's cloud storage."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import uuid4

import httpx

BATCH_NAME_PREFIX = "batch-"


@dataclass(frozen=True)
class CloudObject:
    object_id: str
    byte_size: int
    created_at: datetime


class BatchNotFoundError(Exception):
    def __init__(self, object_id: str) -> None:
        super().__init__(f"The cloud has no batch with object_id={object_id}")
        self.object_id = object_id


class CloudProvider(Protocol):
    """Serves one request or job. Failures are raised as RelayError.

    Calls must be sequential, because each one may consume `token` and replace it.
    """

    @property
    def token(self) -> str:
        """The platform token for the next call."""

    async def identify_account(self) -> str:
        """Validate the token and return the provider's stable account id."""

    async def write_batch(self, content: bytes) -> str:
        """Store `content` as a new immutable object and return its id."""

    async def read_batch(self, object_id: str) -> bytes:
        """Return the object's content, or raise BatchNotFoundError."""

    async def has_batch(self, object_id: str) -> bool:
        """Return whether the object exists, without downloading it."""

    async def list_batches(self) -> list[CloudObject]:
        """Return every stored batch, in any order."""

    async def delete_batch(self, object_id: str) -> None:
        """Delete the object. A missing object is not an error."""


CloudProviderFactory = Callable[[httpx.AsyncClient, str], CloudProvider]
"""Creates a provider from the shared HTTP client and a platform token."""

CloudProviders = Mapping[str, CloudProviderFactory]
"""Factories by the provider name that prefixes a bearer token."""


def generate_batch_name() -> str:
    return f"{BATCH_NAME_PREFIX}{uuid4().hex}"
