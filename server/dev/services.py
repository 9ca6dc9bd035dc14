from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from redis.asyncio import Redis

from dev.mailer import FileMailer
from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import RecordingPushSender
from rooflight.clock import SystemClock
from rooflight.services import Services
from rooflight.settings import Settings

MAIL_DIRECTORY = Path("var/mail")


@asynccontextmanager
async def open_dev_services(settings: Settings, redis: Redis) -> AsyncIterator[Services]:
    yield Services(
        clock=SystemClock(),
        purchase_verifier=FakePurchaseVerifier(),
        push_sender=RecordingPushSender(redis),
        mailer=FileMailer(MAIL_DIRECTORY),
    )
