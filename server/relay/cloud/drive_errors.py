"""Translates Google API errors. Most of Drive's 403 responses are not about credentials."""

import httpx

from relay.cloud.drive_schemas import ErrorBody
from relay.cloud.http import parse_response
from relay.errors import (
    ForbiddenError,
    ProviderFailureError,
    RateLimitedError,
    RelayError,
    ServiceUnavailableError,
    StorageFullError,
    UnauthorizedError,
)


class NotFoundError(ProviderFailureError):
    """The file does not exist."""


def translate_error(response: httpx.Response) -> RelayError:
    message = f"Google returned status={response.status_code}"
    match response.status_code:
        case 401:
            return UnauthorizedError(message)
        case 403:
            return _translate_forbidden_reason(parse_response(response, ErrorBody).reason)
        case 404:
            return NotFoundError(message)
        case 429:
            return RateLimitedError(message)
        case 503:
            return ServiceUnavailableError(message)
        case _:
            return ProviderFailureError(message)


def _translate_forbidden_reason(reason: str | None) -> RelayError:
    message = f"Google returned status=403 with reason={reason}"
    match reason:
        case "insufficientPermissions" | "domainPolicy":
            return ForbiddenError(message)
        case "storageQuotaExceeded":
            return StorageFullError(message)
        case "userRateLimitExceeded" | "rateLimitExceeded":
            return RateLimitedError(message)
        case "quotaExceeded" | "downloadQuotaExceeded" | "dailyLimitExceeded":
            return ServiceUnavailableError(message)
        case _:
            return ProviderFailureError(message)
