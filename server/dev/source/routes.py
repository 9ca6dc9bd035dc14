"""Serves the stand-in source from the dev API, with routes that change its state.

The worker reads the source through the same URL, so both processes see one state.
"""

from typing import Annotated, Literal

from fastapi import APIRouter, Body, Request, Response

from dev.source.samples import DRIVER_NAMES, load_samples
from dev.source.server import FakeSource, Fault
from rooflight.checks.evaluation import INTERACTIVE_LIMITS
from rooflight.checks.identifiers import LicenseNumber, Plate, State
from rooflight.clock import SystemClock
from rooflight.public_data.soda import datasets
from rooflight.schemas import Schema

FAULTS_BY_MODE = {
    "healthy": None,
    "error": Fault(status=500),
    "timeout": Fault(status=504, delay_seconds=INTERACTIVE_LIMITS.timeout_seconds + 1),
}

source = FakeSource(SystemClock())
load_samples(source)

router = APIRouter(prefix="/dev/source", include_in_schema=False)


class NewSummons(Schema):
    plate: Plate
    state: State = "NY"


class CreatedSummons(Schema):
    summons_number: str


class DriverReference(Schema):
    license_number: LicenseNumber


@router.get("/resource/{dataset_id}.json")
async def query_dataset(dataset_id: str, request: Request) -> Response:
    status, body, headers = await source.handle_request(dataset_id, dict(request.query_params))
    return Response(body, status, headers, media_type="application/json")


@router.post("/mode", status_code=204)
async def set_mode(
    mode: Annotated[Literal["healthy", "error", "timeout"], Body(embed=True)],
) -> None:
    source.fault = FAULTS_BY_MODE[mode]


@router.post("/summons", status_code=201)
async def add_summons(summons: NewSummons) -> CreatedSummons:
    """Add an open $115 fire hydrant ticket. A medallion number stands for its cab's plate."""
    cabs = source.tables[datasets.MEDALLIONS].find_rows(license_number=summons.plate)
    plate = cabs[0]["dmv_license_plate_number"] if cabs else summons.plate
    ticket = source.row_factory.build_ticket(plate, age_days=5, state=summons.state)
    source.tables[datasets.TICKETS].add_rows(ticket)
    return CreatedSummons(summons_number=ticket["summons_number"])


@router.post("/delist", status_code=204)
async def delist_driver(driver: DriverReference) -> None:
    source.delist_driver(driver.license_number)


@router.post("/relist", status_code=204)
async def relist_driver(driver: DriverReference) -> None:
    name = DRIVER_NAMES.get(driver.license_number, "SAMPLE,ALEX")
    source.list_driver(driver.license_number, name=name)


@router.post("/reset", status_code=204)
async def reset_source() -> None:
    load_samples(source)
