from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from ssl import SSLContext

import httpx2
import structlog
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from rooflight.clock import SystemClock
from rooflight.entitlements.stores import create_purchase_verifier
from rooflight.public_data.soda.adapter import open_public_data
from rooflight.push.providers import create_push_sender
from rooflight.services import Services
from rooflight.settings import Settings
from rooflight.support.mailer import SmtpMailer

logger = structlog.get_logger(__name__)

HTTP_TIMEOUT_SECONDS = 5
FEATURES_BY_SETTINGS_GROUP = {
    "app_store": "App Store purchases",
    "google_play": "Google Play purchases",
    "apns": "iOS pushes",
    "fcm": "Android pushes",
    "smtp": "support reports",
}


def log_unconfigured_features(settings: Settings) -> None:
    for group, feature in FEATURES_BY_SETTINGS_GROUP.items():
        if getattr(settings, group) is None:
            logger.warning("feature.unconfigured", feature=feature, settings=f"{group.upper()}__*")


@cache
def get_ssl_context() -> SSLContext:
    """Load the CA certificates once per process rather than once per task."""
    return httpx2.create_ssl_context()


@asynccontextmanager
async def open_production_services(
    settings: Settings, redis: Redis, engine: AsyncEngine
) -> AsyncIterator[Services]:
    clock = SystemClock()
    async with (
        httpx2.AsyncClient(
            http2=True, verify=get_ssl_context(), timeout=HTTP_TIMEOUT_SECONDS
        ) as http_client,
        open_public_data(settings, engine, clock) as public_data,
    ):
        yield Services(
            clock=clock,
            public_data=public_data,
            purchase_verifier=create_purchase_verifier(
                app_store=settings.app_store,
                google_play=settings.google_play,
                http_client=http_client,
            ),
            push_sender=create_push_sender(
                apns=settings.apns,
                apns_sandbox=settings.apns_sandbox,
                fcm=settings.fcm,
                http_client=http_client,
                redis=redis,
                clock=clock,
            ),
            mailer=SmtpMailer(settings.smtp) if settings.smtp else None,
        )
