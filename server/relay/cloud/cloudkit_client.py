"""CloudKit Web Services transport: the token chain and error translation."""

import logging
import math
from dataclasses import dataclass

import httpx
from pydantic import SecretStr

from relay.cloud.cloudkit_schemas import Envelope, Result
from relay.cloud.http import parse_response, send_request
from relay.errors import (
    ForbiddenError,
    ProviderFailureError,
    RateLimitedError,
    RelayError,
    ServiceUnavailableError,
    StorageFullError,
    UnauthorizedError,
)

BASE_URL = "https://api.apple-cloudkit.com/database/1"
NEXT_TOKEN_HEADER = "X-Apple-CloudKit-Web-Auth-Token"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class CloudKitConfig:
    container: str
    environment: str
    api_token: SecretStr


class NotFoundError(ProviderFailureError):
    """The record or its zone does not exist."""


class ZoneNotFoundError(NotFoundError):
    """The account has never synced, or the user deleted the app's iCloud data."""


class AlreadyExistsError(ProviderFailureError):
    """The record or zone name is taken."""


class CloudKitClient:
    def __init__(self, config: CloudKitConfig, http_client: httpx.AsyncClient, token: str) -> None:
        self.token = token
        self._config = config
        self._http_client = http_client

    async def call_api(self, method: str, path: str, body: object = None) -> httpx.Response:
        """Send one operation and return its response, or raise the error that it contains."""
        config = self._config
        request = self._http_client.build_request(
            method,
            f"{BASE_URL}/{config.container}/{config.environment}/{path}",
            params={
                "ckAPIToken": config.api_token.get_secret_value(),
                "ckWebAuthToken": self.token,
            },
            json=body,
        )
        response = await send_request(self._http_client, request)
        # An error response consumes the token too.
        self.token = response.headers.get(NEXT_TOKEN_HEADER, self.token)

        envelope = parse_response(response, Envelope)
        for result in (envelope, *envelope.records, *envelope.zones):
            if result.server_error_code is not None:
                raise _translate_error(result)
        if not response.is_success:
            raise ProviderFailureError(f"CloudKit returned status={response.status_code}")
        return response


def _translate_error(result: Result) -> RelayError:
    message = f"CloudKit returned serverErrorCode={result.server_error_code}"
    match result.server_error_code:
        case "AUTHENTICATION_REQUIRED":
            return UnauthorizedError(message)
        case "AUTHENTICATION_FAILED":
            logger.error("%s; check CLOUDKIT_API_TOKEN", message)
            return UnauthorizedError(message)
        case "ACCESS_DENIED":
            return ForbiddenError(message)
        case "QUOTA_EXCEEDED":
            return StorageFullError(message)
        case "THROTTLED":
            return RateLimitedError(message, math.ceil(result.retry_after))
        case "TRY_AGAIN_LATER":
            return ServiceUnavailableError(message, math.ceil(result.retry_after))
        case "ZONE_NOT_FOUND":
            return ZoneNotFoundError(message)
        case "NOT_FOUND":
            return NotFoundError(message)
        case "EXISTS" | "CONFLICT":
            return AlreadyExistsError(message)
        case _:
            return ProviderFailureError(message)
