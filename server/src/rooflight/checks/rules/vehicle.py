from datetime import date, datetime

from rooflight.checks.identifiers import is_medallion_number
from rooflight.checks.rules.common import CheckContext, build_base_fields, is_expired, select_flags
from rooflight.checks.schemas import (
    CheckFlag,
    DmvSignal,
    DmvStatus,
    VehicleCheckRequest,
    VehicleCheckResult,
    VehicleLastSeen,
)
from rooflight.clock import get_new_york_date
from rooflight.public_data.codes import VehicleLicenseStatus
from rooflight.public_data.records import RegistrationRecord, VehicleRecord
from rooflight.public_data.sources import Lookup, Outcome, SourceError

_DMV_FLAGS = (
    CheckFlag.DMV_REVOKED,
    CheckFlag.DMV_SUSPENDED,
    CheckFlag.DMV_EXPIRED,
    CheckFlag.DMV_SCOFFLAW,
)


def select_vin(request: VehicleCheckRequest, vehicle: VehicleRecord | None) -> str | None:
    return vehicle.vin if vehicle and vehicle.vin else request.last_vin


def build_dmv_signal(
    request: VehicleCheckRequest, vin: str, outcome: Outcome[RegistrationRecord]
) -> DmvSignal:
    registration = None
    source_updated_at = None
    if isinstance(outcome, SourceError):
        last_flags = request.last_dmv_flags if vin == request.last_vin else None
        status = DmvStatus.ERROR
        flags = [flag for flag in _DMV_FLAGS if flag in (last_flags or [])]
    else:
        registration, source_updated_at = outcome.match, outcome.source_updated_at
        if registration is None:
            status, flags = DmvStatus.NOT_FOUND, []
        else:
            flags = _get_registration_flags(registration, source_updated_at)
            status = DmvStatus.ISSUE if flags else DmvStatus.OK
    return DmvSignal(
        status=status,
        flags=flags,
        vin=vin,
        make=registration.make if registration else None,
        registration_expiration_date=registration.expiration_date if registration else None,
        source_updated_at=source_updated_at,
    )


def build_vehicle_result(
    request: VehicleCheckRequest,
    lookup: Lookup[VehicleRecord],
    dmv_signal: DmvSignal | None,
    context: CheckContext,
) -> VehicleCheckResult:
    vehicle = lookup.match
    was_listed = bool(request.was_listed)
    dmv_flags = dmv_signal.flags if dmv_signal else []
    conditions = (
        _evaluate_conditions(request, vehicle, context.today)
        if vehicle
        else {CheckFlag.NO_LONGER_LISTED: was_listed}
    )
    return VehicleCheckResult(
        **build_base_fields(
            request,
            context,
            flags=select_flags(conditions | dict.fromkeys(dmv_flags, True)),
            is_found=vehicle is not None,
            source_updated_at=lookup.source_updated_at,
        ),
        kind="vehicle",
        vehicle=vehicle,
        dmv_signal=dmv_signal,
        last_seen=VehicleLastSeen(
            was_listed=was_listed or vehicle is not None,
            last_vin=select_vin(request, vehicle),
            last_dmv_flags=dmv_flags,
        ),
    )


def _get_registration_flags(
    registration: RegistrationRecord, source_updated_at: datetime | None
) -> list[CheckFlag]:
    # The data is monthly, so a renewal after the data date is not visible yet.
    was_expired_on_data_date = source_updated_at is not None and is_expired(
        registration.expiration_date, get_new_york_date(source_updated_at)
    )
    return select_flags(
        {
            CheckFlag.DMV_REVOKED: registration.is_revoked,
            CheckFlag.DMV_SUSPENDED: registration.is_suspended,
            CheckFlag.DMV_EXPIRED: was_expired_on_data_date,
            CheckFlag.DMV_SCOFFLAW: registration.is_scofflaw,
        }
    )


def _evaluate_conditions(
    request: VehicleCheckRequest, vehicle: VehicleRecord, today: date
) -> dict[CheckFlag, bool]:
    permit = vehicle.permit
    return {
        CheckFlag.NOT_ACTIVE: vehicle.license_status is not VehicleLicenseStatus.ACTIVE,
        CheckFlag.EXPIRED: is_expired(vehicle.expiration_date, today),
        CheckFlag.PERMIT_NOT_ACTIVE: permit is not None and not permit.is_active,
        CheckFlag.PERMIT_EXPIRED: permit is not None and is_expired(permit.expiration_date, today),
        CheckFlag.IDENTIFIER_MISMATCH: _has_identifier_mismatch(request, vehicle),
    }


def _has_identifier_mismatch(request: VehicleCheckRequest, vehicle: VehicleRecord) -> bool:
    """Return whether `request` has two identifiers and `vehicle` contradicts one of them."""
    if not (request.plate and request.state and request.vehicle_license):
        return False
    permit_number = vehicle.permit.permit_number if vehicle.permit else None
    listed_plate = (
        vehicle.license_number
        if is_medallion_number(request.plate, request.state)
        else vehicle.plate
    )
    is_plate_different = listed_plate not in (None, request.plate)
    is_license_different = request.vehicle_license not in (vehicle.license_number, permit_number)
    return is_plate_different or is_license_different
