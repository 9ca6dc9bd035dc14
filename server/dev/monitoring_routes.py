"""Development routes that start the daily run and show what it did."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from dev.daily_run import run_daily_job
from dev.push_sender import list_recorded_pushes
from rooflight.monitoring.models import Target
from rooflight.monitoring.summary import RunSummary
from rooflight.resources import AppResources
from rooflight.schemas import Schema

router = APIRouter(prefix="/dev", include_in_schema=False)


class RecordedPush(Schema):
    title: str
    body: str
    data: dict[str, str]
    collapse_id: str


class TargetStatus(Schema):
    has_target: bool


@router.post("/daily-run")
async def create_daily_run(
    resources: AppResources, device_id: Annotated[UUID | None, Query(alias="deviceId")] = None
) -> RunSummary:
    return await run_daily_job(resources, device_id)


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
