"""Google Drive v3 as Google documents it. No behaviour here was captured from the service."""

import email
import json
import re
from collections import defaultdict
from datetime import UTC, datetime
from uuid import uuid4

import httpx

from relay.cloud.drive import DriveApp, DriveProvider

CLIENT_ID = "1234-dayhue.apps.googleusercontent.com"
SCOPE = "https://www.googleapis.com/auth/drive.appdata"
PAGE_SIZE = 2


def build_error(status, reason):
    error = {"code": status, "message": reason, "errors": [{"domain": "global", "reason": reason}]}
    return httpx.Response(status, json={"error": error})


def parse_multipart_related(request):
    header = f"Content-Type: {request.headers['Content-Type']}\r\n\r\n".encode()
    message = email.message_from_bytes(header + request.content)
    assert message.get_content_type() == "multipart/related"
    assert not message.defects
    return [part.get_payload(decode=True) for part in message.get_payload()]


class FakeDrive:
    provider_name = "drive"

    def __init__(self):
        self.http_client = httpx.AsyncClient(transport=httpx.MockTransport(self.handle_request))
        self.app = DriveApp([CLIENT_ID])
        self.issued_tokens = {}
        self.files_by_grant = defaultdict(dict)
        self.request_count = 0
        self.request_error = None
        self.is_storage_full = False
        self.is_search_incomplete = False

    def create_provider(self, _http_client, token):
        return DriveProvider(self.app, self.http_client, token)

    def issue_token(self, account_name, client_id=CLIENT_ID, scope=SCOPE):
        token = f"ya29.{uuid4().hex}"
        self.issued_tokens[token] = (account_name, client_id, scope)
        return token

    def fill_storage(self):
        self.is_storage_full = True

    def throttle_requests(self):
        self.request_error = (403, "userRateLimitExceeded")

    def deny_access(self):
        self.request_error = (403, "domainPolicy")

    def fail_requests(self, status):
        self.request_error = (status, "backendError")

    def handle_request(self, request):
        self.request_count += 1
        grant = self.issued_tokens.get(request.headers["Authorization"].removeprefix("Bearer "))
        if request.url == "https://oauth2.googleapis.com/tokeninfo":
            return self.describe_token(grant)
        assert request.url.host == "www.googleapis.com"
        if grant is None:
            return build_error(401, "authError")
        account_name, client_id, scope = grant
        if SCOPE not in scope.split():
            return build_error(403, "insufficientPermissions")
        if self.request_error:
            return build_error(*self.request_error)
        return self.route_request(
            request, account_name, self.files_by_grant[account_name, client_id]
        )

    def describe_token(self, grant):
        if grant is None:
            return httpx.Response(400, json={"error": "invalid_token"})
        _account_name, client_id, scope = grant
        body = {"aud": client_id, "azp": client_id, "scope": scope, "expires_in": "3599"}
        return httpx.Response(200, json=body)

    def route_request(self, request, account_name, files):
        match request.method, request.url.path.split("/")[1:]:
            case "GET", ["drive", "v3", "about"] if "fields" in request.url.params:
                return httpx.Response(200, json={"user": {"permissionId": account_name}})
            case "POST", ["upload", "drive", "v3", "files"]:
                return self.create_file(request, files)
            case "GET", ["drive", "v3", "files"]:
                return self.list_files(request.url.params, files)
            case "GET", ["drive", "v3", "files", file_id] if file_id in files:
                if request.url.params.get("alt") == "media":
                    return httpx.Response(200, content=files[file_id]["content"])
                return httpx.Response(200, json={"id": file_id})
            case "DELETE", ["drive", "v3", "files", file_id] if file_id in files:
                del files[file_id]
                return httpx.Response(204)
        return build_error(404, "notFound")

    def create_file(self, request, files):
        assert request.url.params["uploadType"] == "multipart"
        encoded_metadata, content = parse_multipart_related(request)
        metadata = json.loads(encoded_metadata)
        if metadata.get("parents") != ["appDataFolder"]:
            return build_error(403, "insufficientPermissions")
        if self.is_storage_full:
            return build_error(403, "storageQuotaExceeded")
        file_id = uuid4().hex
        files[file_id] = {
            "id": file_id,
            "name": metadata["name"],
            "size": str(len(content)),
            "createdTime": datetime.now(UTC).isoformat(),
            "content": content,
        }
        return httpx.Response(200, json={"id": file_id})

    def list_files(self, params, files):
        """Return short pages whatever `pageSize` is. The first page is empty."""
        matches = list(files.values()) if params.get("spaces") == "appDataFolder" else []
        field_names = re.search(r"files\((.*?)\)", params["fields"])[1].split(",")
        start_index = int(params.get("pageToken", 0))
        end_index = start_index + PAGE_SIZE if "pageToken" in params else 0
        page = matches[start_index:end_index]
        body = {
            "files": [{name: file[name] for name in field_names} for file in page],
            "incompleteSearch": self.is_search_incomplete,
        }
        if end_index < len(matches):
            body["nextPageToken"] = str(end_index)
        return httpx.Response(200, json={key: body[key] for key in body if key in params["fields"]})
