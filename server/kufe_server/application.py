"""Assembly of the FastAPI application."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI, Request, status
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse

from kufe_server.config import Settings
from kufe_server.database import DATABASE_ERRORS, Database
from kufe_server.repositories.catalog import NoRegionError
from kufe_server.resources import Resources
from kufe_server.routes import catalog, health, images, style, tiles

RETRY_AFTER_S = 5

logger = logging.getLogger(__name__)


def create_application(settings: Settings) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_application: FastAPI) -> AsyncIterator[dict[str, Resources]]:
        async with Database(settings.sqlalchemy_url) as database:
            yield {"resources": Resources(settings, database)}

    application = FastAPI(
        title="Kufe",
        summary="Sledding runs, peaks and map tiles of one region.",
        version=version("kufe-server"),
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        # The documentation page would load its scripts from a third party.
        docs=None,
        # The path of a tile request shows where a rider is, so no request is recorded.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for module in (tiles, catalog, images, style, health):
        application.include_router(module.router)

    application.add_exception_handler(NoRegionError, _handle_missing_region)
    for error_type in DATABASE_ERRORS:
        application.add_exception_handler(error_type, _handle_database_error)

    if settings.cors_origins:
        application.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_headers=["Cache-Control", "If-None-Match"],
            expose_headers=["ETag"],
        )
    return application


async def _handle_missing_region(_request: Request, error: Exception) -> JSONResponse:
    return _create_unavailable_response(str(error))


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("Database error for %r: %s", request.url.path, str(error).partition("\n")[0])
    return _create_unavailable_response("The database is unavailable.")


def _create_unavailable_response(detail: str) -> JSONResponse:
    return JSONResponse(
        {"detail": detail},
        status.HTTP_503_SERVICE_UNAVAILABLE,
        {"Cache-Control": "no-store", "Retry-After": str(RETRY_AFTER_S)},
    )
