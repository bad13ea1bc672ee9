"""Errors that reach the client. A message never contains a token or record content."""

from typing import ClassVar

from relay.error_schemas import ErrorCode

DEFAULT_RETRY_AFTER_SECONDS = 30


class RelayError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def get_headers(self) -> dict[str, str]:
        return {}


class RetryableError(RelayError):
    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds or DEFAULT_RETRY_AFTER_SECONDS

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class UnauthorizedError(RelayError):
    status_code = 401
    code = "unauthorized"

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(RelayError):
    status_code = 403
    code = "forbidden"


class RateLimitedError(RetryableError):
    status_code = 429
    code = "rateLimited"


class ProviderFailureError(RelayError):
    status_code = 502
    code = "providerFailure"


class ServiceUnavailableError(RetryableError):
    status_code = 503
    code = "serviceUnavailable"


class StorageFullError(RelayError):
    status_code = 507
    code = "storageFull"


class EpochMismatchError(Exception):
    def __init__(self, epoch: str, account_key: str) -> None:
        super().__init__("The request's epoch is not the account's current epoch")
        self.epoch = epoch
        self.account_key = account_key
