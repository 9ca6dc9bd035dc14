from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials

from rooflight.checks.cooldown import enforce_cooldown
from rooflight.checks.schemas import CheckRequest, CheckResult
from rooflight.devices.dependencies import authenticate_request, device_secret_scheme
from rooflight.devices.service import AuthenticatedDevice
from rooflight.monitoring.service import run_manual_check
from rooflight.resources import AppResources

router = APIRouter(tags=["checks"])


@router.post("/checks")
async def create_check(
    request: CheckRequest,
    device: Annotated[AuthenticatedDevice, Depends(authenticate_request)],
    authorization: Annotated[HTTPAuthorizationCredentials, Depends(device_secret_scheme)],
    resources: AppResources,
) -> CheckResult:
    """Look up one driver, vehicle, plate or application in the public data.

    Errors: 429 `cooldown` with `Retry-After`, 503 `sourceUnavailable`, 422 `tooManyTickets`.
    """
    # Replaces `requests_per_device`. The cooldown alone does not limit changing identifiers.
    await resources.rate_limiter.enforce_limit("checks_per_device", str(device.id))
    await enforce_cooldown(resources.rate_limiter, device.id, authorization.credentials, request)
    return await run_manual_check(resources, device, request)
