"""Production API entry: `uvicorn rooflight.main:app`."""

from rooflight.app import create_app
from rooflight.production import open_production_services
from rooflight.settings import Settings

app = create_app(open_production_services, Settings())
