from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials

from rooflight.checks.cooldown import start_cooldown
from rooflight.checks.schemas import CheckRequest, CheckResult
from rooflight.devices.dependencies import CurrentDevice, device_secret_scheme
from rooflight.monitoring.service import run_manual_check
from rooflight.resources import AppResources

router = APIRouter(tags=["checks"])


@router.post("/checks")
async def create_check(
    request: CheckRequest,
    device: CurrentDevice,
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(device_secret_scheme)],
    resources: AppResources,
) -> CheckResult:
    """Look up one driver, vehicle, plate or application in the public data.

    Errors: 429 `cooldown` with `Retry-After`, 503 `sourceUnavailable`, 422 `tooManyTickets`.
    """
    await start_cooldown(resources.redis, device.id, authorization.credentials, request)
    return await run_manual_check(resources, device, request)
