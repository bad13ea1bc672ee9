"""The stored form of a batch: one immutable JSON object in the user's cloud."""

from datetime import datetime
from typing import Any, Self

from pydantic import ConfigDict, SkipValidation
from pydantic_core import from_json

from relay.api_model import ApiModel
from relay.cloud.provider import CloudObject, CloudProvider
from relay.errors import ProviderFailureError

StoredRecord = SkipValidation[dict[str, Any]]
"""A record that was validated when it was pushed, possibly by a newer relay."""


class BatchContent(ApiModel):
    model_config = ConfigDict(extra="allow")

    format_version: int
    records: list[StoredRecord]

    @classmethod
    def decode_json(cls, content: str | bytes) -> Self:
        # Faster than model_validate_json, which builds an intermediate tree of every record.
        return cls.model_validate(from_json(content))

    def encode_json(self) -> bytes:
        return self.model_dump_json().encode()


async def upload_batch(cloud: CloudProvider, content: BatchContent, now: datetime) -> CloudObject:
    encoded_content = content.encode_json()
    return CloudObject(await cloud.write_batch(encoded_content), len(encoded_content), now)


async def download_batch(cloud: CloudProvider, object_id: str) -> BatchContent:
    try:
        return BatchContent.decode_json(await cloud.read_batch(object_id))
    except ValueError:
        raise ProviderFailureError(f"object_id={object_id} is not a valid batch") from None
