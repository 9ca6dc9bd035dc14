from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from rooflight.devices.dependencies import CurrentDevice
from rooflight.entitlements.dependencies import ProDeviceId
from rooflight.errors import ForbiddenError
from rooflight.monitoring.schemas import LatestChecks, TargetUpdate
from rooflight.monitoring.service import delete_device, load_latest_checks, replace_target
from rooflight.resources import AppResources

router = APIRouter(tags=["monitoring"])


@router.post("/targets")
async def save_target(
    target: TargetUpdate, device_id: ProDeviceId, resources: AppResources
) -> LatestChecks:
    """Save what to check daily. A source error does not fail the request."""
    await replace_target(resources, device_id, target)
    return await load_latest_checks(resources, device_id)


@router.delete("/targets/{deviceId}", status_code=204)
async def delete_target(
    device_id: Annotated[UUID, Path(alias="deviceId")],
    device: CurrentDevice,
    resources: AppResources,
) -> None:
    """Delete everything held for the device, free or Pro. Its credential stops working."""
    if device_id != device.id:
        raise ForbiddenError("deviceId differs from X-Device-Id")
    await delete_device(resources, device.id)


@router.get("/checks/latest")
async def get_latest_checks(device_id: ProDeviceId, resources: AppResources) -> LatestChecks:
    """Return the stored results of the device's target, or 404 if it has none."""
    return await load_latest_checks(resources, device_id)
