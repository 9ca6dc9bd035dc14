"""Builds the sources that read the city's and the state's open-data portals."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import aiohttp
from sqlalchemy.ext.asyncio import AsyncEngine

from rooflight.clock import Clock
from rooflight.public_data.list_sizes import ListSizeHistory
from rooflight.public_data.settings import PublicDataSettings
from rooflight.public_data.soda.applications import SodaApplicationSource
from rooflight.public_data.soda.client import SodaClient
from rooflight.public_data.soda.datasets import Portal
from rooflight.public_data.soda.drivers import SodaDriverSource
from rooflight.public_data.soda.health import StatisticsCache
from rooflight.public_data.soda.reader import DatasetReader
from rooflight.public_data.soda.registrations import SodaRegistrationSource
from rooflight.public_data.soda.tickets import SodaTicketSource
from rooflight.public_data.soda.vehicles import SodaVehicleSource
from rooflight.public_data.sources import PublicData

# Per portal, so that a hanging portal cannot occupy the other's connections.
MAX_CONNECTIONS_PER_PORTAL = 200


@asynccontextmanager
async def open_soda_client(settings: PublicDataSettings) -> AsyncIterator[SodaClient]:
    headers = {"Accept": "application/json"}
    if settings.open_data_app_token:
        headers["X-App-Token"] = settings.open_data_app_token.get_secret_value()
    portal_urls = {
        Portal.CITY: str(settings.nyc_open_data_url),
        Portal.STATE: str(settings.nys_open_data_url),
    }
    async with aiohttp.ClientSession(
        connector=aiohttp.TCPConnector(limit=0, limit_per_host=MAX_CONNECTIONS_PER_PORTAL),
        cookie_jar=aiohttp.DummyCookieJar(),
        headers=headers,
        # The deadline of each `LookupBudget` is the only timeout.
        timeout=aiohttp.ClientTimeout(total=None),
    ) as session:
        yield SodaClient(session, portal_urls)


@asynccontextmanager
async def open_public_data(
    settings: PublicDataSettings, engine: AsyncEngine, clock: Clock
) -> AsyncIterator[PublicData]:
    async with open_soda_client(settings) as client:
        statistics = StatisticsCache(client, ListSizeHistory(engine), clock)
        reader = DatasetReader(client, statistics, clock)
        yield PublicData(
            drivers=SodaDriverSource(reader),
            vehicles=SodaVehicleSource(reader, clock),
            registrations=SodaRegistrationSource(reader),
            tickets=SodaTicketSource(reader),
            applications=SodaApplicationSource(reader),
        )
