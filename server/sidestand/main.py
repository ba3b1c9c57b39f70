"""The application factory: `uvicorn sidestand.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from sidestand import jobs
from sidestand.clock import Clock, get_system_time
from sidestand.config import Settings
from sidestand.context import open_context
from sidestand.logs import configure_logging
from sidestand.routes import (
    account,
    account_deletion,
    alarms,
    auth,
    avatars,
    devices,
    email,
    events,
    passwords,
    platform,
    push,
    system,
    tracks,
)
from sidestand.routes.error_handlers import add_error_handlers
from sidestand.schemas.base import ErrorResponse

# Ingest and avatar upload state their own, larger limits.
DEFAULT_MAX_BODY_BYTES = 64 * 1024
GZIP_LEVEL = 5

ROUTERS = (
    platform.router,
    devices.router,
    tracks.router,
    push.router,
    alarms.router,
    auth.router,
    passwords.router,
    account.router,
    account_deletion.router,
    email.router,
    avatars.router,
    system.router,
    events.router,
)


def create_app(
    settings: Settings | None = None,
    clock: Clock = get_system_time,
    schedule: jobs.Schedule = jobs.SCHEDULE,
) -> FastAPI:
    server_settings = settings or Settings()
    configure_logging()

    @asynccontextmanager
    async def run_worker(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(server_settings, clock) as context:
            app.state.context = context
            scheduler = jobs.create_scheduler(schedule, context)
            scheduler.start()
            yield
            scheduler.shutdown()

    app = build_api(run_worker)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=server_settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Date"],
    )
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the API without settings or a database."""
    return build_api().openapi()


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Sidestand",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be repeated"},
        },
        # The interactive pages load their scripts from a third party.
        docs=None,
    )
    # The limit is on a router, not the app, so that its refusal passes through the middleware.
    limited_router = APIRouter(max_body_size=DEFAULT_MAX_BODY_BYTES)
    for router in ROUTERS:
        limited_router.include_router(router)
    app.include_router(limited_router)
    return app
