"""Converts exceptions to the error responses of the OpenAPI schema."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError

from relay.error_schemas import (
    EpochMismatchResponse,
    ErrorResponse,
    ValidationErrorResponse,
    ValidationIssue,
)
from relay.errors import EpochMismatchError, RelayError, ServiceUnavailableError

MAX_REPORTED_ISSUES = 20

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(RelayError)(handle_relay_error)
    app.exception_handler(EpochMismatchError)(handle_epoch_mismatch)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(SQLAlchemyError)(handle_database_error)


async def handle_relay_error(request: Request, error: RelayError) -> JSONResponse:
    if error.status_code >= 500:
        logger.warning("%s returned status=%d: %s", request.url.path, error.status_code, error)
    body = ErrorResponse(code=error.code, message=str(error))
    return JSONResponse(body.model_dump(), error.status_code, error.get_headers())


async def handle_epoch_mismatch(_request: Request, error: EpochMismatchError) -> JSONResponse:
    body = EpochMismatchResponse(
        code="epochMismatch", message=str(error), epoch=error.epoch, account_key=error.account_key
    )
    return JSONResponse(body.model_dump(), 409)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # Pydantic's `input` and `msg` can both contain the submitted value, so neither is returned.
    issues = [
        ValidationIssue(field=".".join(map(str, issue["loc"])), reason=issue["type"])
        for issue in error.errors()[:MAX_REPORTED_ISSUES]
    ]
    body = ValidationErrorResponse(
        code="invalidRequest", message=f"Invalid value for {issues[0].field}", issues=issues
    )
    return JSONResponse(body.model_dump(), 422)


async def handle_database_error(request: Request, error: SQLAlchemyError) -> JSONResponse:
    logger.error("PostgreSQL request failed: %s", error)
    return await handle_relay_error(request, ServiceUnavailableError("PostgreSQL is unavailable"))
