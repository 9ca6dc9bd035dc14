from fastapi import APIRouter

from rooflight.devices.schemas import DeviceCredential, DeviceRegistration
from rooflight.devices.service import create_device
from rooflight.rate_limits import ClientAddress
from rooflight.resources import AppResources

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201)
async def register_device(
    registration: DeviceRegistration, client_address: ClientAddress, resources: AppResources
) -> DeviceCredential:
    """Issue the secret for a new `deviceId`. A known id gets 409."""
    await resources.rate_limiter.enforce_limit("registrations_per_address", client_address)
    return DeviceCredential(device_secret=await create_device(resources, registration.device_id))
