"""Development routes that start the daily run and show what it did."""

import asyncio
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import exists, select, true, update

from dev.push_sender import list_recorded_pushes
from rooflight.alerts.models import Push
from rooflight.errors import ServiceUnavailableError
from rooflight.monitoring.daily_run import enqueue_due_batches
from rooflight.monitoring.models import Target
from rooflight.monitoring.schedule import RunWindow, get_next_run_start
from rooflight.monitoring.summary import RunSummary, summarize_run
from rooflight.resources import AppResources
from rooflight.schemas import Schema

RUN_TIMEOUT = timedelta(minutes=3)
POLL_INTERVAL_SECONDS = 0.1

router = APIRouter(prefix="/dev", include_in_schema=False)


class RecordedPush(Schema):
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str


class TargetStatus(Schema):
    has_target: bool


@router.post("/daily-run")
async def run_daily_job(
    resources: AppResources, device_id: Annotated[UUID | None, Query(alias="deviceId")] = None
) -> RunSummary:
    """Make one target, or all of them, due now. Answer when the worker has sent their pushes."""
    now = resources.services.clock.get_current_time()
    is_selected = (Target.created_at <= now) & (
        Target.device_id == device_id if device_id else true()
    )
    update_targets = update(Target).where(is_selected)
    is_running = select(
        exists().where(is_selected, Target.last_attempt_at.is_(None))
        | exists().where(Push.created_at >= now, Push.next_attempt_at.is_not(None))
    )
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(update_targets.values(next_attempt_at=now, last_attempt_at=None))
        await enqueue_due_batches(resources, RunWindow(now, now + RUN_TIMEOUT))
        try:
            async with asyncio.timeout(RUN_TIMEOUT.total_seconds()):
                while await connection.scalar(is_running):  # noqa: ASYNC110
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
        except TimeoutError:
            raise ServiceUnavailableError(f"No worker finished within {RUN_TIMEOUT}") from None
        # Cancel the retries of failed targets, which another device's run would otherwise claim.
        await connection.execute(update_targets.values(next_attempt_at=get_next_run_start(now)))
    return await summarize_run(resources, now)


@router.get("/devices/{device_id}/pushes")
async def list_device_pushes(device_id: UUID, resources: AppResources) -> list[RecordedPush]:
    """List the pushes sent to the device's current push token, oldest first."""
    async with resources.session_factory() as session:
        token = await session.scalar(select(Target.push_token).where(Target.device_id == device_id))
    messages = await list_recorded_pushes(resources.redis, token) if token else []
    return [RecordedPush.model_validate(message, from_attributes=True) for message in messages]


@router.get("/devices/{device_id}/target")
async def get_target_status(device_id: UUID, resources: AppResources) -> TargetStatus:
    async with resources.session_factory() as session:
        return TargetStatus(has_target=await session.get(Target, device_id) is not None)
