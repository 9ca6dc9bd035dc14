"""Production API entry: `uvicorn rooflight.main:app`."""

from rooflight.app import create_app
from rooflight.garbage_collection import configure_garbage_collection
from rooflight.logs import configure_logging
from rooflight.production import log_unconfigured_features, open_production_services
from rooflight.settings import Settings

configure_logging()
settings = Settings()
log_unconfigured_features(settings)
app = create_app(open_production_services, settings)
configure_garbage_collection()
