from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from rooflight.devices.router import router as devices_router
from rooflight.error_handlers import add_error_handlers
from rooflight.errors import ErrorResponse
from rooflight.health import router as health_router
from rooflight.resources import open_resources
from rooflight.services import ServicesFactory
from rooflight.settings import Settings
from rooflight.task_queue import CeleryTaskQueue, TaskQueue, create_celery

ROUTERS = [
    devices_router,
    health_router,
]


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
