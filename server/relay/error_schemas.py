"""Bodies of error responses."""

from typing import Literal

from relay.api_model import ApiModel
from relay.sync.records import Uuid

ErrorCode = Literal[
    "unauthorized",
    "forbidden",
    "rateLimited",
    "providerFailure",
    "serviceUnavailable",
    "storageFull",
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class EpochMismatchResponse(ApiModel):
    code: Literal["epochMismatch"]
    message: str
    epoch: Uuid
    account_key: str


class ValidationIssue(ApiModel):
    field: str
    """The path of the invalid value, such as `body.records.0.task.title`."""
    reason: str
    """The violated rule, such as `string_too_long`."""


class ValidationErrorResponse(ApiModel):
    code: Literal["invalidRequest"]
    message: str
    issues: list[ValidationIssue]
