from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer

from rooflight.devices.service import AuthenticatedDevice, authenticate_device
from rooflight.errors import UnauthorizedError
from rooflight.resources import AppResources

device_id_scheme = APIKeyHeader(name="X-Device-Id", scheme_name="deviceId", auto_error=False)
device_secret_scheme = HTTPBearer(scheme_name="deviceSecret", auto_error=False)


async def authenticate_request(
    resources: AppResources,
    device_id_header: Annotated[str | None, Depends(device_id_scheme)],
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(device_secret_scheme)],
) -> AuthenticatedDevice:
    if device_id_header is None or authorization is None:
        raise UnauthorizedError
    try:
        device_id = UUID(device_id_header)
    except ValueError:
        raise UnauthorizedError from None
    return await authenticate_device(resources, device_id, authorization.credentials)


async def get_current_device(
    resources: AppResources, device: Annotated[AuthenticatedDevice, Depends(authenticate_request)]
) -> AuthenticatedDevice:
    # Counted after authentication, so that knowing a device's id does not exhaust its limit.
    await resources.rate_limiter.enforce_limit("requests_per_device", str(device.id))
    return device


CurrentDevice = Annotated[AuthenticatedDevice, Depends(get_current_device)]
