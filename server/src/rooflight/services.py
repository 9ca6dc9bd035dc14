"""The clients of outside systems. Each entry point hands in its own `ServicesFactory`."""

from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from rooflight.clock import Clock
from rooflight.entitlements.verifier import PurchaseVerifier
from rooflight.public_data.sources import PublicData
from rooflight.push.sender import PushSender
from rooflight.settings import Settings
from rooflight.support.mailer import Mailer


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    public_data: PublicData
    purchase_verifier: PurchaseVerifier
    push_sender: PushSender
    mailer: Mailer | None


# A factory, because HTTP clients belong to one event loop and a worker starts a loop per task.
ServicesFactory = Callable[[Settings, Redis, AsyncEngine], AbstractAsyncContextManager[Services]]
