from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from rooflight.alerts.router import router as alerts_router
from rooflight.checks.router import router as checks_router
from rooflight.devices.router import router as devices_router
from rooflight.entitlements.router import router as entitlements_router
from rooflight.error_handlers import add_error_handlers
from rooflight.errors import ErrorResponse
from rooflight.health import router as health_router
from rooflight.middleware import (
    AddressRateLimitMiddleware,
    BodyLimitMiddleware,
    RequestLogMiddleware,
    RequestTimeoutMiddleware,
)
from rooflight.monitoring.router import router as monitoring_router
from rooflight.resources import open_resources
from rooflight.services import ServicesFactory
from rooflight.settings import Settings
from rooflight.support.router import router as support_router
from rooflight.task_queue import CeleryTaskQueue, TaskQueue, create_celery

ROUTERS = [
    devices_router,
    checks_router,
    monitoring_router,
    alerts_router,
    support_router,
    entitlements_router,
    health_router,
]
MIN_COMPRESSED_BYTES = 16 * 1024


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and middleware. Without `lifespan` it can only describe itself."""
    app = FastAPI(
        title="Rooflight",
        version=version("rooflight"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={
            "4XX": {"model": ErrorResponse, "description": "Client error"},
            "5XX": {"model": ErrorResponse, "description": "Server or upstream error"},
        },
    )
    add_error_handlers(app)
    # The middleware added last is the outermost.
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AddressRateLimitMiddleware)
    app.add_middleware(RequestTimeoutMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(
    open_services: ServicesFactory, settings: Settings, task_queue: TaskQueue | None = None
) -> FastAPI:
    queue = task_queue or CeleryTaskQueue(create_celery(settings))

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, open_services, queue) as resources:
            app.state.resources = resources
            yield

    return build_api(lifespan)
