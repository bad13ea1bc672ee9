"""Request and response bodies of push and pull."""

from typing import Annotated

from pydantic import ConfigDict, Field

from relay.api_model import ApiModel
from relay.sync.batches import StoredRecord
from relay.sync.records import SyncRecord, Timestamp, Uuid

FORMAT_VERSION = 1
MAX_PUSH_RECORDS = 1000
MAX_PUSH_BYTES = 512 * 1024

FormatVersion = Annotated[int, Field(ge=1, le=1000)]


class PushRequest(ApiModel):
    model_config = ConfigDict(strict=True, json_schema_extra={"x-maxBodyBytes": MAX_PUSH_BYTES})

    format_version: FormatVersion
    """The record format that the app writes."""
    epoch: Uuid
    """The epoch of the device's last pull."""
    records: Annotated[list[SyncRecord], Field(min_length=1, max_length=MAX_PUSH_RECORDS)]


class PushResponse(ApiModel):
    committed_at: Timestamp
    """The relay time of the stored batch. Not a pull cursor: other batches may precede it."""


class PageMetadata(ApiModel):
    format_version: FormatVersion
    """The greatest format version among the batches of this page."""
    since: Timestamp | None
    """The cursor for the next pull. Null until a batch has been returned."""
    has_more: bool
    epoch: Uuid
    account_key: str
    """An opaque, stable identifier of the cloud account."""


class PullResponse(PageMetadata):
    records: list[SyncRecord]
    """In no particular order. One id can occur in several versions."""


class StoredPage(PageMetadata):
    """A PullResponse whose records are passed through as stored, without a second validation."""

    records: list[StoredRecord]
