"""Subscriptions for tests and benchmarks, without a purchase flow."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert

from rooflight.entitlements.models import Purchase
from rooflight.entitlements.verifier import Entitlement, Store
from rooflight.resources import Resources


async def grant_pro(resources: Resources, device_ids: Iterable[UUID], expires_at: datetime) -> None:
    """Give each device a subscription whose purchase reference is `str(device_id)`."""
    statement = insert(Purchase).values(
        store=Store.APP_STORE,
        entitlement=Entitlement.MONITOR_PRO,
        expires_at=expires_at,
        is_trial=False,
        is_sandbox=False,
        verified_at=resources.services.clock.get_current_time(),
    )
    rows = [{"device_id": device_id, "reference": str(device_id)} for device_id in device_ids]
    async with resources.session_factory.begin() as session:
        await session.execute(statement, rows)
