"""Development Celery entry: `celery -A dev.worker worker --beat`."""

from dev.logs import configure_dev_logging
from dev.services import open_dev_services
from dev.settings import DevSettings
from rooflight.celery_app import create_worker

configure_dev_logging()
app = create_worker(open_dev_services, DevSettings())
