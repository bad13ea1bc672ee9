"""POST /sync/push and GET /sync/pull."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Response
from fastapi.exceptions import RequestValidationError
from pydantic import AfterValidator, AwareDatetime

from relay.dependencies import CallerDep, ResourcesDep
from relay.error_schemas import EpochMismatchResponse, ErrorResponse, ValidationErrorResponse
from relay.sync.batches import BatchContent
from relay.sync.records import Uuid
from relay.sync.schemas import MAX_PUSH_BYTES, PullResponse, PushRequest, PushResponse
from relay.sync.service import SyncService

router = APIRouter(
    prefix="/sync",
    responses={
        401: {"model": ErrorResponse, "description": "The token is missing or refused."},
        403: {"model": ErrorResponse, "description": "The cloud account denies access."},
        409: {"model": EpochMismatchResponse, "description": "The epoch is not current."},
        422: {"model": ValidationErrorResponse, "description": "A value is invalid."},
        429: {"model": ErrorResponse, "description": "Rate limited. See Retry-After."},
        502: {"model": ErrorResponse, "description": "The cloud provider failed."},
        503: {"model": ErrorResponse, "description": "Unavailable. See Retry-After."},
    },
)


def validate_cursor(cursor: datetime) -> datetime:
    if not 1969 <= cursor.year < 9999:
        raise ValueError("expected a year from 1969 to 9998")
    return cursor


Cursor = Annotated[AwareDatetime, AfterValidator(validate_cursor)]


@router.post(
    "/push",
    operation_id="pushRecords",
    max_body_size=MAX_PUSH_BYTES,
    responses={
        413: {"description": "The body exceeds x-maxBodyBytes. The response is plain text."},
        507: {"model": ErrorResponse, "description": "The user's cloud storage is full."},
    },
)
async def push_records(
    body: PushRequest, caller: CallerDep, resources: ResourcesDep, tasks: BackgroundTasks
) -> PushResponse:
    """Store the records as one batch in the caller's cloud."""
    service = SyncService(resources.pool, caller, resources.clock)
    response, account = await service.push_batch(body.epoch, _build_batch_content(body))
    tasks.add_task(resources.change_broker.publish_change, caller.account_key)
    tasks.add_task(resources.compaction_scheduler.enqueue_if_due, caller, account)
    return response


@router.get("/pull", operation_id="pullRecords", response_model=PullResponse)
async def pull_records(
    caller: CallerDep,
    resources: ResourcesDep,
    tasks: BackgroundTasks,
    since: Annotated[Cursor | None, Query(description="The last page's `since`.")] = None,
    epoch: Annotated[Uuid | None, Query(description="The last page's `epoch`.")] = None,
) -> Response:
    """Return one page of the records committed after `since`."""
    service = SyncService(resources.pool, caller, resources.clock)
    page, account = await service.pull_page(epoch, since)
    tasks.add_task(resources.compaction_scheduler.enqueue_if_due, caller, account)
    return Response(
        page.model_dump_json(), media_type="application/json", headers={"Cache-Control": "no-store"}
    )


def _build_batch_content(body: PushRequest) -> BatchContent:
    """Convert through JSON, which proves that unvalidated unknown fields can be read back."""
    try:
        return BatchContent.decode_json(body.model_dump_json(exclude={"epoch"}))
    except ValueError:
        issue = {"loc": ("body", "records"), "type": "json_invalid"}
        raise RequestValidationError([issue]) from None
