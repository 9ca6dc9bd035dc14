from fastapi import APIRouter

from rooflight.devices.dependencies import CurrentDevice
from rooflight.entitlements.schemas import Entitlements, EntitlementsRefresh
from rooflight.entitlements.service import apply_evidence
from rooflight.resources import AppResources

router = APIRouter(tags=["entitlements"])


@router.put("/entitlements/refresh")
async def refresh_entitlements(
    refresh: EntitlementsRefresh, device: CurrentDevice, resources: AppResources
) -> Entitlements:
    """Verify `evidence` with the stores. Invalid evidence grants nothing and is no error.

    Answers 503 `storeUnavailable` when a store outage leaves a new entitlement unverified.
    """
    await resources.rate_limiter.enforce_limit("refreshes_per_device", str(device.id))
    return await apply_evidence(resources, device.id, refresh.evidence)
