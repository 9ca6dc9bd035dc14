"""Parsers of the FHV, medallion and green-cab permit rows."""

from rooflight.public_data.codes import VehicleClass, VehicleLicenseStatus
from rooflight.public_data.records import GreenCabPermit, VehicleRecord
from rooflight.public_data.soda.fields import (
    Row,
    get_code,
    get_text,
    parse_date,
    parse_label,
    parse_plate,
    parse_vin,
    parse_year,
)

PLATE_COLUMN = "dmv_license_plate_number"

_CLASSES_BY_BASE_TYPE = {
    "BLACKCAR": VehicleClass.BLACK_CAR,
    "LIVERY": VehicleClass.LIVERY,
    "LUXURY": VehicleClass.LUXURY,
}
_MEDALLION_STATUSES = {
    "SUS": VehicleLicenseStatus.SUSPENDED,
    "REV": VehicleLicenseStatus.REVOKED,
    "STO": VehicleLicenseStatus.IN_STORAGE,
    "PEN": VehicleLicenseStatus.PENDING,
    "OOB": VehicleLicenseStatus.OUT_OF_BUSINESS,
}


def parse_fhv_vehicle(row: Row, permit: GreenCabPermit | None = None) -> VehicleRecord:
    base_class = _CLASSES_BY_BASE_TYPE.get(get_code(row, "base_type"), VehicleClass.OTHER_FOR_HIRE)
    is_active = get_code(row, "active") in ("YES", "")
    return VehicleRecord(
        vehicle_class=VehicleClass.GREEN_CAB if permit else base_class,
        license_number=parse_label(get_text(row, "vehicle_license_number")),
        license_status=VehicleLicenseStatus.ACTIVE if is_active else VehicleLicenseStatus.INACTIVE,
        expiration_date=parse_date(get_text(row, "expiration_date")),
        plate=parse_plate(get_text(row, PLATE_COLUMN)),
        vin=parse_vin(get_text(row, "vehicle_vin_number")),
        model_year=parse_year(get_text(row, "vehicle_year")),
        is_wheelchair_accessible=get_code(row, "wheelchair_accessible") == "WAV",
        base_name=parse_label(get_text(row, "base_name")),
        permit=permit,
    )


def parse_authorized_medallion(row: Row) -> VehicleRecord:
    is_current = get_code(row, "current_status") in ("CUR", "")
    return _parse_medallion(
        row, VehicleLicenseStatus.ACTIVE if is_current else VehicleLicenseStatus.INACTIVE
    )


def parse_inactive_medallion(row: Row) -> VehicleRecord:
    """A suspended medallion can keep the status `CUR`, so no row of this list is active."""
    is_suspended = bool(get_text(row, "suspension_date"))
    return _parse_medallion(
        row, VehicleLicenseStatus.SUSPENDED if is_suspended else VehicleLicenseStatus.INACTIVE
    )


def parse_permit(row: Row) -> GreenCabPermit:
    is_in_good_standing = get_code(row, "suspension_reason") in ("G", "")
    return GreenCabPermit(
        permit_number=get_code(row, "license_number"),
        is_active=get_code(row, "active") == "YES" and is_in_good_standing,
        # Despite its name, `license_type` holds the expiration date.
        expiration_date=parse_date(get_text(row, "license_type")),
    )


def get_permit_vehicle_license(row: Row) -> str | None:
    """Despite its name, `license_status` holds the vehicle license number."""
    return parse_label(get_text(row, "license_status"))


def parse_unlisted_green_cab(row: Row) -> VehicleRecord:
    """Parse a permit row whose vehicle is absent from the FHV list. A green cab needs both."""
    return VehicleRecord(
        vehicle_class=VehicleClass.GREEN_CAB,
        license_number=get_permit_vehicle_license(row),
        license_status=VehicleLicenseStatus.NOT_LISTED,
        expiration_date=None,
        plate=parse_plate(get_text(row, PLATE_COLUMN)),
        vin=parse_vin(get_text(row, "vehicle_vin_number")),
        model_year=parse_year(get_text(row, "vehicle_year")),
        is_wheelchair_accessible=get_code(row, "vehicle_type") == "WAV",
        base_name=parse_label(get_text(row, "base_name")),
        permit=parse_permit(row),
    )


def _parse_medallion(row: Row, default_status: VehicleLicenseStatus) -> VehicleRecord:
    return VehicleRecord(
        vehicle_class=VehicleClass.YELLOW_CAB,
        license_number=parse_label(get_text(row, "license_number")),
        license_status=_MEDALLION_STATUSES.get(get_code(row, "current_status"), default_status),
        # Despite its name, `type` holds the expiration date.
        expiration_date=parse_date(get_text(row, "type")),
        plate=parse_plate(get_text(row, PLATE_COLUMN)),
        vin=parse_vin(get_text(row, "vehicle_vin_number")),
        model_year=parse_year(get_text(row, "model_year")),
        is_wheelchair_accessible=get_code(row, "vehicle_type") == "WAV",
        base_name=parse_label(get_text(row, "agent_name")),
        permit=None,
    )
