from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis.asyncio import Redis

from rooflight.clock import SystemClock
from rooflight.services import Services
from rooflight.settings import Settings
from rooflight.support.mailer import SmtpMailer


@asynccontextmanager
async def open_production_services(settings: Settings, redis: Redis) -> AsyncIterator[Services]:
    yield Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings.smtp) if settings.smtp else None,
    )
