from typing import Annotated
from uuid import UUID

from fastapi import Depends

from rooflight.devices.dependencies import CurrentDevice
from rooflight.entitlements.service import recheck_subscriptions
from rooflight.errors import ErrorCode, ForbiddenError
from rooflight.resources import AppResources


class ProRequiredError(ForbiddenError):
    code = ErrorCode.PRO_REQUIRED


async def get_pro_device_id(device: CurrentDevice, resources: AppResources) -> UUID:
    if device.id not in await recheck_subscriptions(resources, [device.id]):
        raise ProRequiredError("device has no monitorPro entitlement")
    return device.id


ProDeviceId = Annotated[UUID, Depends(get_pro_device_id)]
