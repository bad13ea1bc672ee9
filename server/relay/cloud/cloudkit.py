"""Stores batches as records in a custom zone of the user's private CloudKit database."""

import base64
from contextlib import suppress

import httpx

from relay.cloud.cloudkit_client import (
    AlreadyExistsError,
    CloudKitClient,
    CloudKitConfig,
    NotFoundError,
    ZoneNotFoundError,
)
from relay.cloud.cloudkit_schemas import (
    CallerResponse,
    DeletedRecord,
    ExistingRecord,
    PayloadResponse,
    RecordResponse,
    ZoneChangesResponse,
)
from relay.cloud.http import parse_response
from relay.cloud.provider import BatchNotFoundError, CloudObject, generate_batch_name

ZONE_ID = {"zoneName": "Sync"}
RECORD_TYPE = "Batch"  # Declared in cloudkit/schema.ckdb.


class CloudKitProvider:
    def __init__(self, config: CloudKitConfig, http_client: httpx.AsyncClient, token: str) -> None:
        self._client = CloudKitClient(config, http_client, token)

    @property
    def token(self) -> str:
        return self._client.token

    async def identify_account(self) -> str:
        response = await self._client.call_api("GET", "public/users/caller")
        return parse_response(response, CallerResponse).user_record_name

    async def write_batch(self, content: bytes) -> str:
        record = {
            "recordType": RECORD_TYPE,
            "recordName": generate_batch_name(),
            "fields": {
                "payload": {"type": "BYTES", "value": base64.b64encode(content).decode()},
                "byteSize": {"type": "INT64", "value": len(content)},
            },
        }
        try:
            response = await self._modify_record("create", record)
        except ZoneNotFoundError:
            await self._create_zone()
            response = await self._modify_record("create", record)
        return parse_response(response, RecordResponse).record_name

    async def read_batch(self, object_id: str) -> bytes:
        try:
            response = await self._look_up_record(object_id, field_name="payload")
        except NotFoundError:
            raise BatchNotFoundError(object_id) from None
        return parse_response(response, PayloadResponse).payload

    async def has_batch(self, object_id: str) -> bool:
        try:
            await self._look_up_record(object_id, field_name="byteSize")
        except NotFoundError:
            return False
        return True

    async def list_batches(self) -> list[CloudObject]:
        try:
            changes = await self._fetch_zone_changes()
        except ZoneNotFoundError:
            return []
        latest_changes = {change.record_name: change for change in changes}
        return [
            CloudObject(change.record_name, change.byte_size, change.created_at)
            for change in latest_changes.values()
            if isinstance(change, ExistingRecord)
        ]

    async def delete_batch(self, object_id: str) -> None:
        with suppress(NotFoundError):
            await self._modify_record("forceDelete", {"recordName": object_id})

    async def _create_zone(self) -> None:
        body = {"operations": [{"operationType": "create", "zone": {"zoneID": ZONE_ID}}]}
        with suppress(AlreadyExistsError):
            await self._client.call_api("POST", "private/zones/modify", body)

    async def _modify_record(self, operation_type: str, record: object) -> httpx.Response:
        body = {
            "zoneID": ZONE_ID,
            "atomic": False,
            "desiredKeys": ["byteSize"],
            "operations": [{"operationType": operation_type, "record": record}],
        }
        return await self._client.call_api("POST", "private/records/modify", body)

    async def _look_up_record(self, record_name: str, field_name: str) -> httpx.Response:
        body = {
            "zoneID": ZONE_ID,
            "desiredKeys": [field_name],
            "records": [{"recordName": record_name}],
        }
        return await self._client.call_api("POST", "private/records/lookup", body)

    async def _fetch_zone_changes(self) -> list[DeletedRecord | ExistingRecord]:
        """Enumerate the zone. `records/query` is eventually consistent and would miss batches."""
        changes: list[DeletedRecord | ExistingRecord] = []
        zone_request: dict[str, object] = {"zoneID": ZONE_ID, "desiredKeys": ["byteSize"]}
        while True:
            body = {"zones": [zone_request]}
            response = await self._client.call_api("POST", "private/changes/zone", body)
            page = parse_response(response, ZoneChangesResponse).zone
            changes += page.records
            if not page.more_coming:
                return changes
            zone_request["syncToken"] = page.sync_token
