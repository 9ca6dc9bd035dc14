from typing import Annotated

from fastapi import APIRouter, Form

from rooflight.devices.dependencies import CurrentDevice
from rooflight.rate_limits import ClientAddress
from rooflight.resources import AppResources
from rooflight.support.schemas import SupportReportForm, SupportReportReceipt
from rooflight.support.service import create_report

router = APIRouter(tags=["support"])


@router.post("/support-reports", status_code=202)
async def create_support_report(
    form: Annotated[SupportReportForm, Form(media_type="multipart/form-data")],
    device: CurrentDevice,
    client_address: ClientAddress,
    resources: AppResources,
) -> SupportReportReceipt:
    """Store a report until a worker has mailed it to support."""
    await resources.rate_limiter.enforce_limit("reports_per_device", str(device.id))
    await resources.rate_limiter.enforce_limit("reports_per_address", client_address)
    return SupportReportReceipt(id=await create_report(resources, device.id, form))
