"""Production Celery entry: `celery -A rooflight.worker worker`, and the same with `beat`."""

from rooflight.celery_app import create_worker
from rooflight.logs import configure_logging
from rooflight.production import log_unconfigured_features, open_production_services
from rooflight.settings import Settings

configure_logging()
settings = Settings()
log_unconfigured_features(settings)
app = create_worker(open_production_services, settings)
