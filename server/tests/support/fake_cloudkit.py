"""CloudKit Web Services as Apple documents it. No behaviour here was captured from the service."""

import json
import re
import time
from uuid import uuid4

import httpx
from pydantic import SecretStr

from dev.settings import SERVER_DIRECTORY
from relay.cloud.cloudkit import CloudKitProvider
from relay.cloud.cloudkit_client import CloudKitConfig

API_TOKEN = uuid4().hex
CONFIG = CloudKitConfig("iCloud.test.dayhue", "production", SecretStr(API_TOKEN))
BASE_URL = "https://api.apple-cloudkit.com/database/1/iCloud.test.dayhue/production/"
PAGE_SIZE = 2
MAX_RECORD_BYTES = 1_000_000
ERROR_STATUSES = {
    "BAD_REQUEST": 400,
    "AUTHENTICATION_FAILED": 401,
    "ACCESS_DENIED": 403,
    "QUOTA_EXCEEDED": 413,
    "AUTHENTICATION_REQUIRED": 421,
    "THROTTLED": 429,
    "INTERNAL_ERROR": 500,
    "TRY_AGAIN_LATER": 503,
}
SCHEMA_TEXT = (SERVER_DIRECTORY / "cloudkit/schema.ckdb").read_text()
FIELD_TYPES_BY_RECORD_TYPE = {
    record_type: dict(re.findall(r"^ +(\w+) +(\w+),", body, re.MULTILINE))
    for record_type, body in re.findall(r"RECORD TYPE (\w+) \((.*?)\);", SCHEMA_TEXT, re.DOTALL)
}


def build_error(code, **details):
    return {"uuid": str(uuid4()), "serverErrorCode": code, "reason": code.lower(), **details}


def select_fields(record, desired_keys):
    if desired_keys is None or "fields" not in record:
        return record
    return record | {"fields": {key: record["fields"][key] for key in desired_keys}}


def matches_schema(record):
    field_types = FIELD_TYPES_BY_RECORD_TYPE.get(record["recordType"], {})
    return all(field_types.get(name) == field["type"] for name, field in record["fields"].items())


class FakeZone:
    def __init__(self):
        self.records = {}
        self.changes = []

    def apply_operation(self, operation):
        handlers = {"create": self.create_record, "forceDelete": self.delete_record}
        return handlers[operation["operationType"]](operation["record"])

    def create_record(self, record):
        name = record["recordName"]
        if name in self.records:
            return build_error("EXISTS", recordName=name)
        if not matches_schema(record) or len(json.dumps(record)) > MAX_RECORD_BYTES:
            return build_error("BAD_REQUEST", recordName=name)
        created = {"timestamp": int(time.time() * 1000)}
        self.records[name] = record | {"deleted": False, "created": created}
        self.changes.append(self.records[name])
        return self.records[name]

    def delete_record(self, record):
        name = record["recordName"]
        if self.records.pop(name, None) is None:
            return build_error("NOT_FOUND", recordName=name)
        self.changes.append({"recordName": name, "deleted": True})
        return self.changes[-1]

    def find_record(self, record):
        name = record["recordName"]
        return self.records.get(name) or build_error("NOT_FOUND", recordName=name)


class FakeCloudKit:
    provider_name = "cloudkit"

    def __init__(self):
        self.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        self.accounts_by_token = {}
        self.issued_tokens = [API_TOKEN]
        self.zones = {}
        self.request_error = None
        self.write_error = None

    def create_provider(self, _http_client, token):
        return CloudKitProvider(CONFIG, self.http_client, token)

    def issue_token(self, account_name):
        token = f"{uuid4().hex}+/=="
        self.accounts_by_token[token] = account_name
        self.issued_tokens.append(token)
        return token

    def fill_storage(self):
        self.write_error = build_error("QUOTA_EXCEEDED")

    def throttle_requests(self):
        self.request_error = build_error("THROTTLED", retryAfter=7)

    def deny_access(self):
        self.request_error = build_error("ACCESS_DENIED")

    def fail_requests(self, status):
        self.request_error = build_error({500: "INTERNAL_ERROR", 503: "TRY_AGAIN_LATER"}[status])

    def handle_request(self, request):
        if request.url.params["ckAPIToken"] != API_TOKEN:
            return httpx.Response(401, json=build_error("AUTHENTICATION_FAILED"))
        account_name = self.accounts_by_token.pop(request.url.params["ckWebAuthToken"], None)
        if account_name is None:
            return httpx.Response(421, json=build_error("AUTHENTICATION_REQUIRED"))

        body = self.request_error or self.route_request(account_name, request)
        return httpx.Response(
            ERROR_STATUSES.get(body.get("serverErrorCode"), 200),
            json=body,
            headers={"X-Apple-CloudKit-Web-Auth-Token": self.issue_token(account_name)},
        )

    def route_request(self, account_name, request):
        handlers = {
            "GET public/users/caller": self.get_caller,
            "POST private/zones/modify": self.modify_zones,
            "POST private/records/modify": self.modify_records,
            "POST private/records/lookup": self.look_up_records,
            "POST private/changes/zone": self.get_zone_changes,
        }
        path = str(request.url.copy_with(query=None)).removeprefix(BASE_URL)
        body = json.loads(request.content or "null")
        return handlers[f"{request.method} {path}"](account_name, body)

    def get_caller(self, account_name, _body):
        return {"userRecordName": f"_{account_name}"}

    def modify_zones(self, account_name, body):
        [operation] = body["operations"]
        assert operation["operationType"] == "create"
        zone_id = operation["zone"]["zoneID"]
        if (account_name, zone_id["zoneName"]) in self.zones:
            return {"zones": [build_error("EXISTS", zoneID=zone_id)]}
        self.zones[account_name, zone_id["zoneName"]] = FakeZone()
        return {"zones": [{"zoneID": zone_id}]}

    def modify_records(self, account_name, body):
        zone = self.zones.get((account_name, body["zoneID"]["zoneName"]))
        if zone is None:
            return {"records": [build_error("ZONE_NOT_FOUND")]}
        results = [self.write_error or zone.apply_operation(item) for item in body["operations"]]
        return {"records": [select_fields(item, body.get("desiredKeys")) for item in results]}

    def look_up_records(self, account_name, body):
        zone = self.zones.get((account_name, body["zoneID"]["zoneName"]))
        if zone is None:
            return {"records": [build_error("ZONE_NOT_FOUND")]}
        results = [zone.find_record(record) for record in body["records"]]
        return {"records": [select_fields(item, body.get("desiredKeys")) for item in results]}

    def get_zone_changes(self, account_name, body):
        [query] = body["zones"]
        zone = self.zones.get((account_name, query["zoneID"]["zoneName"]))
        if zone is None:
            return {"zones": [build_error("ZONE_NOT_FOUND", zoneID=query["zoneID"])]}
        start_index = int(query.get("syncToken", 0))
        end_index = start_index + PAGE_SIZE
        changes = zone.changes[start_index:end_index]
        page = {
            "zoneID": query["zoneID"],
            "records": [select_fields(item, query.get("desiredKeys")) for item in changes],
            "syncToken": str(end_index),
            "moreComing": end_index < len(zone.changes),
        }
        return {"zones": [page]}
