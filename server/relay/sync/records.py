"""The synced record types. The app generates its own from their OpenAPI schemas.

Every rule is expressible in JSON Schema, so that the app and the relay accept the same records.
"""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints
from pydantic.config import JsonDict
from typing_extensions import TypeAliasType

from relay.api_model import ApiModel

MAX_SAFE_INTEGER = 2**53 - 1
DATE_PATTERN = "[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])"
TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"

Uuid = Annotated[str, StringConstraints(pattern="^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Date = Annotated[str, StringConstraints(pattern=f"^{DATE_PATTERN}$")]
Time = Annotated[str, StringConstraints(pattern=f"^{TIME_PATTERN}$")]
# The fixed width makes string order equal to time order.
Timestamp = Annotated[
    str, StringConstraints(pattern=rf"^{DATE_PATTERN}T{TIME_PATTERN}:[0-5][0-9]\.[0-9]{{3}}Z$")
]
Title = Annotated[str, StringConstraints(min_length=1, max_length=200)]
SortOrder = Annotated[int, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Weekday = Annotated[int, Field(ge=1, le=7)]


def omit_additional_properties(schema: JsonDict) -> None:
    """Keep index signatures, which would hide misspelled fields, out of the generated types."""
    del schema["additionalProperties"]


class RecordModel(ApiModel):
    # Fields that a newer app version adds are stored as they arrive.
    model_config = ConfigDict(
        extra="allow",
        strict=True,
        validate_by_name=False,
        json_schema_extra=omit_additional_properties,
    )


class VersionedRecord(RecordModel):
    id: Uuid
    updated_at: Timestamp
    revision_id: Uuid


class CategoryRecord(VersionedRecord):
    type: Literal["category"]
    deleted: bool
    name: Annotated[str, StringConstraints(min_length=1, max_length=30)]
    color_hex: Annotated[str, StringConstraints(pattern="^#[0-9A-Fa-f]{6}$")]
    sort_order: SortOrder
    created_at: Timestamp


class PreviousSchedule(RecordModel):
    recurrence: Literal["daily", "weekly"]
    weekdays: list[Weekday]
    start_date: Date
    end_date: Date


class TaskRecord(VersionedRecord):
    type: Literal["task"]
    deleted: bool
    title: Title
    notes: Annotated[str, StringConstraints(max_length=2000)] | None
    category_id: Uuid | None
    due_date: Date | None
    due_time: Time | None
    recurrence: Literal["none", "daily", "weekly"]
    weekdays: list[Weekday]
    previous_schedules: Annotated[list[PreviousSchedule], Field(max_length=2000)]
    repeat_end_date: Date | None
    completed_at: Timestamp | None
    created_at: Timestamp
    edited_at: Timestamp
    completion_updated_at: Timestamp


class SubtaskRecord(VersionedRecord):
    type: Literal["subtask"]
    deleted: bool
    task_id: Uuid
    title: Title
    done: bool
    sort_order: SortOrder
    edited_at: Timestamp
    completion_updated_at: Timestamp


class OccurrenceRecord(VersionedRecord):
    type: Literal["occurrence"]
    deleted: bool
    task_id: Uuid
    date: Date
    status: Literal["done", "skipped"]
    at: Timestamp


class SubtaskOccurrenceRecord(VersionedRecord):
    type: Literal["subtaskOccurrence"]
    deleted: bool
    subtask_id: Uuid
    date: Date
    at: Timestamp


class DeletionMarker(VersionedRecord):
    """The version of a purged tombstone, without its content."""

    type: Literal["deletionMarker"]
    record_type: Literal["category", "task", "subtask", "occurrence", "subtaskOccurrence"]


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        CategoryRecord
        | TaskRecord
        | SubtaskRecord
        | OccurrenceRecord
        | SubtaskOccurrenceRecord
        | DeletionMarker,
        Field(discriminator="type"),
    ],
)
