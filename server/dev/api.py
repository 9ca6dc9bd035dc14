"""Development API entry: `uvicorn dev.api:app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.cooldown_routes import router as cooldown_router
from dev.logs import configure_dev_logging
from dev.monitoring_routes import router as monitoring_router
from dev.services import open_dev_services
from dev.settings import DevSettings
from dev.source.routes import router as source_router
from rooflight.app import create_app
from rooflight.garbage_collection import configure_garbage_collection

configure_dev_logging()
app = create_app(open_dev_services, DevSettings())
app.include_router(source_router)
app.include_router(monitoring_router)
app.include_router(cooldown_router)

# The browser preview has another origin. A phone needs no CORS, so production has none.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
configure_garbage_collection()
