"""GET /health."""

from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy.exc import SQLAlchemyError
from sqlmodel import select

from relay.api_model import ApiModel
from relay.database import ConnectionPool
from relay.dependencies import ResourcesDep
from relay.index.models import CloudAccount

router = APIRouter()


class HealthResponse(ApiModel):
    database: Literal["up", "down"]
    redis: Literal["up", "down"]


@router.get(
    "/health",
    operation_id="getHealth",
    responses={503: {"model": HealthResponse, "description": "PostgreSQL is unavailable."}},
)
async def get_health(resources: ResourcesDep, response: Response) -> HealthResponse:
    """Report both services. The status is 200 without Redis, because push and pull still work."""
    is_database_up = await _check_database(resources.pool)
    response.status_code = 200 if is_database_up else 503
    return HealthResponse(
        database="up" if is_database_up else "down",
        redis="up" if resources.change_broker.is_connected else "down",
    )


async def _check_database(pool: ConnectionPool) -> bool:
    """Return whether PostgreSQL is reachable and migrated."""
    try:
        async with pool.open_session() as session:
            await session.exec(select(CloudAccount).limit(0))
    except SQLAlchemyError:
        return False
    return True
