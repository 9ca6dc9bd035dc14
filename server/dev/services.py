from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.mailer import FileMailer
from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import RecordingPushSender
from rooflight.clock import SystemClock
from rooflight.public_data.soda.adapter import open_public_data
from rooflight.services import Services
from rooflight.settings import Settings

MAIL_DIRECTORY = Path("var/mail")


@asynccontextmanager
async def open_dev_services(
    settings: Settings, redis: Redis, engine: AsyncEngine
) -> AsyncIterator[Services]:
    clock = SystemClock()
    async with open_public_data(settings, engine, clock) as public_data:
        yield Services(
            clock=clock,
            public_data=public_data,
            purchase_verifier=FakePurchaseVerifier(),
            push_sender=RecordingPushSender(redis),
            mailer=FileMailer(MAIL_DIRECTORY),
        )
