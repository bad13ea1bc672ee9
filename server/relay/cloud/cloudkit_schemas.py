"""The parts of CloudKit Web Services responses that the relay reads."""

from datetime import datetime
from typing import Literal

from pydantic import AliasChoices, AliasPath, Base64Bytes, Field

from relay.api_model import ApiModel


class Result(ApiModel):
    server_error_code: str | None = None
    retry_after: float = 0


class Envelope(Result):
    """Any response. An error is at the top level, or inside a 200 in `records` or `zones`."""

    records: list[Result] = Field(default_factory=list)
    zones: list[Result] = Field(default_factory=list)


class CallerResponse(ApiModel):
    # The live service is reported to send a flat object; Apple documents an array.
    user_record_name: str = Field(
        min_length=1,
        validation_alias=AliasChoices("userRecordName", AliasPath("users", 0, "userRecordName")),
    )


class RecordResponse(ApiModel):
    record_name: str = Field(validation_alias=AliasPath("records", 0, "recordName"))


class PayloadResponse(ApiModel):
    payload: Base64Bytes = Field(
        validation_alias=AliasPath("records", 0, "fields", "payload", "value")
    )


class ExistingRecord(ApiModel):
    record_name: str
    byte_size: int = Field(validation_alias=AliasPath("fields", "byteSize", "value"))
    created_at: datetime = Field(validation_alias=AliasPath("created", "timestamp"))


class DeletedRecord(ApiModel):
    record_name: str
    deleted: Literal[True]


class ZoneChanges(ApiModel):
    records: list[DeletedRecord | ExistingRecord] = Field(default_factory=list)
    sync_token: str
    more_coming: bool = False


class ZoneChangesResponse(ApiModel):
    zone: ZoneChanges = Field(validation_alias=AliasPath("zones", 0))
