"""Production Celery entry: `celery -A rooflight.worker worker`, and the same with `beat`."""

from rooflight.celery_app import create_worker
from rooflight.production import open_production_services
from rooflight.settings import Settings

app = create_worker(open_production_services, Settings())
