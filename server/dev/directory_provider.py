"""A cloud provider backed by a local directory. Its token is the account name."""

import hashlib
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path

import aiofiles
import aiofiles.os

from relay.cloud.provider import (
    BATCH_NAME_PREFIX,
    BatchNotFoundError,
    CloudObject,
    CloudProviders,
    generate_batch_name,
)


def create_dev_providers(cloud_directory: Path) -> CloudProviders:
    return {"dev": lambda _http_client, token: DirectoryProvider(cloud_directory, token)}


class DirectoryProvider:
    def __init__(self, cloud_directory: Path, token: str) -> None:
        self.token = token
        # Hashing makes any account name a safe path segment.
        self._directory = cloud_directory / hashlib.sha256(token.encode()).hexdigest()

    async def identify_account(self) -> str:
        return self.token

    async def write_batch(self, content: bytes) -> str:
        object_id = f"{generate_batch_name()}.json"
        # The rename keeps a killed process from leaving a truncated batch.
        temporary_path = self._directory / f"partial-{object_id}"
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.rename(temporary_path, self._directory / object_id)
        return object_id

    async def read_batch(self, object_id: str) -> bytes:
        try:
            async with aiofiles.open(self._directory / object_id, "rb") as file:
                return await file.read()
        except FileNotFoundError:
            raise BatchNotFoundError(object_id) from None

    async def has_batch(self, object_id: str) -> bool:
        return await aiofiles.os.path.exists(self._directory / object_id)

    async def list_batches(self) -> list[CloudObject]:
        batches = []
        for path in self._directory.glob(f"{BATCH_NAME_PREFIX}*"):
            with suppress(FileNotFoundError):
                stat = await aiofiles.os.stat(path)
                created_at = datetime.fromtimestamp(stat.st_mtime, UTC)
                batches.append(CloudObject(path.name, stat.st_size, created_at))
        return batches

    async def delete_batch(self, object_id: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / object_id)
