"""The stored form of a batch: one immutable JSON object in the user's cloud."""

from datetime import datetime
from typing import Any

from pydantic import ConfigDict, ValidationError

from relay.api_model import ApiModel
from relay.cloud.provider import CloudObject, CloudProvider
from relay.errors import ProviderFailureError

StoredRecord = dict[str, Any]
"""A record that was validated when it was pushed, possibly by a newer relay."""


class BatchContent(ApiModel):
    model_config = ConfigDict(extra="allow")

    format_version: int
    records: list[StoredRecord]

    def encode_json(self) -> bytes:
        return self.model_dump_json().encode()


async def upload_batch(cloud: CloudProvider, content: BatchContent, now: datetime) -> CloudObject:
    encoded_content = content.encode_json()
    return CloudObject(await cloud.write_batch(encoded_content), len(encoded_content), now)


async def download_batch(cloud: CloudProvider, object_id: str) -> BatchContent:
    try:
        return BatchContent.model_validate_json(await cloud.read_batch(object_id))
    except ValidationError:
        raise ProviderFailureError(f"object_id={object_id} is not a valid batch") from None
