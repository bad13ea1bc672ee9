"""Stores batches as files in the hidden `appDataFolder` of the user's Google Drive."""

import hashlib
import json
import secrets
from collections.abc import Collection
from contextlib import suppress

import httpx
from cachetools import TTLCache

from relay.cloud.drive_errors import NotFoundError, translate_error
from relay.cloud.drive_schemas import About, CreatedFile, FileList, TokenInfo
from relay.cloud.http import parse_response, send_request
from relay.cloud.provider import (
    BATCH_NAME_PREFIX,
    BatchNotFoundError,
    CloudObject,
    generate_batch_name,
)
from relay.errors import ForbiddenError, ProviderFailureError, UnauthorizedError

TOKEN_INFO_URL = "https://oauth2.googleapis.com/tokeninfo"
ABOUT_URL = "https://www.googleapis.com/drive/v3/about"
FILES_URL = "https://www.googleapis.com/drive/v3/files"
UPLOAD_URL = "https://www.googleapis.com/upload/drive/v3/files"
APP_DATA_SCOPE = "https://www.googleapis.com/auth/drive.appdata"
ACCOUNT_CACHE_SIZE = 10_000
ACCOUNT_CACHE_TTL_SECONDS = 300


class DriveApp:
    """The app's OAuth clients, and the account ids of their recently validated tokens."""

    def __init__(self, client_ids: Collection[str]) -> None:
        self.client_ids = client_ids
        self.account_ids_by_token_hash: TTLCache[bytes, str] = TTLCache(
            ACCOUNT_CACHE_SIZE, ACCOUNT_CACHE_TTL_SECONDS
        )


class DriveProvider:
    def __init__(self, app: DriveApp, http_client: httpx.AsyncClient, token: str) -> None:
        self.token = token
        self._app = app
        self._http_client = http_client
        self._headers = {"Authorization": f"Bearer {token}"}

    async def identify_account(self) -> str:
        token_hash = hashlib.sha256(self.token.encode()).digest()
        account_id = self._app.account_ids_by_token_hash.get(token_hash)
        if account_id is None:
            await self._validate_token()
            response = await self._call_api("GET", ABOUT_URL, {"fields": "user(permissionId)"})
            account_id = parse_response(response, About).permission_id
            self._app.account_ids_by_token_hash[token_hash] = account_id
        return account_id

    async def write_batch(self, content: bytes) -> str:
        metadata = {"name": f"{generate_batch_name()}.json", "parents": ["appDataFolder"]}
        boundary = secrets.token_hex(16)
        response = await self._call_api(
            "POST",
            UPLOAD_URL,
            {"uploadType": "multipart", "fields": "id"},
            headers={"Content-Type": f"multipart/related; boundary={boundary}"},
            content=_encode_multipart(boundary, [json.dumps(metadata).encode(), content]),
        )
        return parse_response(response, CreatedFile).id

    async def read_batch(self, object_id: str) -> bytes:
        try:
            response = await self._call_api("GET", f"{FILES_URL}/{object_id}", {"alt": "media"})
        except NotFoundError:
            raise BatchNotFoundError(object_id) from None
        return response.content

    async def has_batch(self, object_id: str) -> bool:
        try:
            await self._call_api("GET", f"{FILES_URL}/{object_id}", {"fields": "id"})
        except NotFoundError:
            return False
        return True

    async def list_batches(self) -> list[CloudObject]:
        batches: list[CloudObject] = []
        params = {
            "spaces": "appDataFolder",
            "pageSize": "1000",
            "fields": "nextPageToken,incompleteSearch,files(id,name,size,createdTime)",
        }
        while True:
            page = parse_response(await self._call_api("GET", FILES_URL, params), FileList)
            if page.incomplete_search:
                raise ProviderFailureError("Google returned incompleteSearch=true")
            batches += [
                CloudObject(file.id, file.size, file.created_time)
                for file in page.files
                if file.name.startswith(BATCH_NAME_PREFIX)
            ]
            if not page.next_page_token:
                return batches
            params["pageToken"] = page.next_page_token

    async def delete_batch(self, object_id: str) -> None:
        with suppress(NotFoundError):
            await self._call_api("DELETE", f"{FILES_URL}/{object_id}")

    async def _validate_token(self) -> None:
        request = self._http_client.build_request("POST", TOKEN_INFO_URL, headers=self._headers)
        response = await send_request(self._http_client, request)
        if response.status_code == 400:
            raise UnauthorizedError("Google rejected the access token")
        if not response.is_success:
            raise translate_error(response)

        token_info = parse_response(response, TokenInfo)
        # Another app's token has the same account id but a different appDataFolder.
        if token_info.aud not in self._app.client_ids:
            raise UnauthorizedError("The access token's audience is not in GOOGLE_CLIENT_IDS")
        if APP_DATA_SCOPE not in token_info.scope.split():
            raise ForbiddenError(f"The access token lacks scope={APP_DATA_SCOPE}")

    async def _call_api(
        self,
        method: str,
        url: str,
        params: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
        content: bytes | None = None,
    ) -> httpx.Response:
        request = self._http_client.build_request(
            method, url, params=params, headers=self._headers | (headers or {}), content=content
        )
        response = await send_request(self._http_client, request)
        if not response.is_success:
            raise translate_error(response)
        return response


def _encode_multipart(boundary: str, json_parts: list[bytes]) -> bytes:
    """Encode a `multipart/related` body. httpx encodes only `multipart/form-data`."""
    part_header = f"--{boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n".encode()
    parts = b"".join(part_header + part + b"\r\n" for part in json_parts)
    return parts + f"--{boundary}--".encode()
