"""Decides which batches to rewrite. No I/O.

A step keeps every winning version of its inputs and never moves one to an earlier cursor, so any
subset of the steps can be applied without a device missing a record.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from relay.clock import format_timestamp
from relay.index.models import Batch
from relay.sync.batches import BatchContent, StoredRecord
from relay.sync.schemas import MAX_PUSH_BYTES
from relay.sync.versions import get_version_key

TOMBSTONE_RETENTION = timedelta(days=30)


@dataclass(frozen=True)
class LoadedBatch:
    batch: Batch
    content: BatchContent
    is_modified: bool = False


@dataclass(frozen=True)
class CompactionStep:
    inputs: list[Batch]
    output: BatchContent | None


def plan_compaction(batches: list[LoadedBatch], now: datetime) -> list[CompactionStep]:
    """Return the steps that compact `batches`, which are all of an account's, in commit order."""
    winners = _find_winners(batches)
    purge_before = format_timestamp(now - TOMBSTONE_RETENTION)
    pruned_batches = [_prune_batch(loaded, winners, purge_before) for loaded in batches]

    deletions = [
        CompactionStep([loaded.batch], output=None)
        for loaded in pruned_batches
        if not loaded.content.records
    ]
    groups = _group_adjacent([loaded for loaded in pruned_batches if loaded.content.records])
    rewrites = [_merge_group(group) for group in groups if len(group) > 1 or group[0].is_modified]
    return deletions + rewrites


def _find_winners(batches: list[LoadedBatch]) -> dict[str, StoredRecord]:
    """Return the winning version by record id. Of equal copies, the earliest wins."""
    winners: dict[str, StoredRecord] = {}
    for loaded in batches:
        for record in loaded.content.records:
            current = winners.get(record["id"], record)
            winners[record["id"]] = max(current, record, key=get_version_key)
    return winners


def _prune_batch(
    loaded: LoadedBatch, winners: dict[str, StoredRecord], purge_before: str
) -> LoadedBatch:
    records = [
        _purge_if_expired(record, purge_before)
        for record in loaded.content.records
        if record is winners[record["id"]]
    ]
    content = loaded.content.model_copy(update={"records": records})
    return LoadedBatch(loaded.batch, content, is_modified=records != loaded.content.records)


def _purge_if_expired(record: StoredRecord, purge_before: str) -> StoredRecord:
    if not record.get("deleted") or record["updatedAt"] >= purge_before:
        return record
    return {
        "type": "deletionMarker",
        "recordType": record["type"],
        "id": record["id"],
        "updatedAt": record["updatedAt"],
        "revisionId": record["revisionId"],
    }


def _group_adjacent(batches: list[LoadedBatch]) -> list[list[LoadedBatch]]:
    groups: list[list[LoadedBatch]] = []
    free_bytes = 0
    for loaded in batches:
        byte_size = len(loaded.content.encode_json())
        if byte_size > free_bytes:
            groups.append([])
            free_bytes = MAX_PUSH_BYTES
        groups[-1].append(loaded)
        free_bytes -= byte_size
    return groups


def _merge_group(group: list[LoadedBatch]) -> CompactionStep:
    contents = [loaded.content for loaded in group]
    unknown_fields = {
        name: value for content in contents for name, value in (content.model_extra or {}).items()
    }
    output = BatchContent(
        format_version=max(content.format_version for content in contents),
        records=[record for content in contents for record in content.records],
        **unknown_fields,
    )
    return CompactionStep([loaded.batch for loaded in group], output)
