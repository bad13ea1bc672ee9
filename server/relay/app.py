"""The FastAPI application factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from relay.clock import Clock, get_current_time
from relay.cloud.provider import CloudProviders
from relay.error_handlers import register_error_handlers
from relay.events.endpoints import router as events_router
from relay.health import router as health_router
from relay.resources import Resources, open_resources
from relay.settings import Settings
from relay.sync.endpoints import router as sync_router


def create_app(
    settings: Settings, cloud_providers: CloudProviders, clock: Clock = get_current_time
) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with open_resources(settings, cloud_providers, clock) as resources:
            yield {"resources": resources}

    app = FastAPI(
        title="Dayhue sync relay",
        version="1.0.0",
        lifespan=lifespan,
        separate_input_output_schemas=False,
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    app.include_router(sync_router)
    app.include_router(events_router)
    app.include_router(health_router)
    return app
