"""The datasets that checks read, with the columns they select and their health rules."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto

TLC_LIST_MAX_AGE = timedelta(days=5)
DMV_DATA_MAX_AGE = timedelta(days=60)


class Portal(Enum):
    CITY = auto()
    STATE = auto()


@dataclass(frozen=True, kw_only=True)
class Dataset:
    id: str
    title: str
    # The first column is a lookup key.
    columns: tuple[str, ...]
    portal: Portal = Portal.CITY
    # The column that dates a TLC list. Without one, the `Last-Modified` header dates the data.
    date_column: str | None = None
    max_age: timedelta | None = TLC_LIST_MAX_AGE
    # A larger drop in the row count from one list date to the next indicates a truncated upload.
    max_shrink_percent: int | None = None


FHV_DRIVERS = Dataset(
    id="xjfq-wh2d",
    title="FHV drivers",
    columns=("license_number", "name", "expiration_date", "wheelchair_accessible_trained"),
    date_column="last_date_updated",
    max_shrink_percent=3,
)
MEDALLION_DRIVERS = Dataset(
    id="jb3k-j3gp",
    title="Medallion drivers",
    columns=("license_number", "name", "expiration_date"),
    date_column="last_updated_date",
    max_shrink_percent=3,
)
FHV_VEHICLES = Dataset(
    id="8wbx-tsch",
    title="FHV vehicles",
    columns=(
        "vehicle_license_number",
        "dmv_license_plate_number",
        "permit_license_number",
        "active",
        "expiration_date",
        "vehicle_vin_number",
        "vehicle_year",
        "wheelchair_accessible",
        "base_name",
        "base_type",
    ),
    date_column="last_date_updated",
    max_shrink_percent=3,
)
_MEDALLION_COLUMNS = (
    "license_number",
    "dmv_license_plate_number",
    "current_status",
    "type",
    "vehicle_vin_number",
    "vehicle_type",
    "model_year",
)
MEDALLIONS = Dataset(
    id="rhe8-mgbb",
    title="Authorized medallions",
    columns=(*_MEDALLION_COLUMNS, "agent_name"),
    date_column="last_updated_date",
    # Many medallions expire on the same day, so this list varies more than the others.
    max_shrink_percent=10,
)
# Its content is partly historical, so each row's own date decides whether the row counts.
INACTIVE_MEDALLIONS = Dataset(
    id="jgtb-hmpg",
    title="Inactive medallions",
    columns=(*_MEDALLION_COLUMNS, "suspension_date"),
    date_column="last_updated_date",
    max_age=None,
)
GREEN_CAB_PERMITS = Dataset(
    id="yhuu-4pt3",
    title="Green-cab permits",
    columns=(
        "license_number",
        "dmv_license_plate_number",
        "license_status",
        "license_type",
        "active",
        "suspension_reason",
        "vehicle_vin_number",
        "vehicle_type",
        "vehicle_year",
        "base_name",
    ),
    date_column="date_updated",
)
TICKET_AMOUNT_COLUMNS = (
    "fine_amount",
    "penalty_amount",
    "interest_amount",
    "reduction_amount",
    "payment_amount",
    "amount_due",
)
TICKETS = Dataset(
    id="nc67-uf89",
    title="Parking and camera tickets",
    columns=(
        "plate",
        "state",
        "summons_number",
        "issue_date",
        "violation_time",
        "violation",
        "judgment_entry_date",
        *TICKET_AMOUNT_COLUMNS,
        "county",
        "issuing_agency",
        "violation_status",
    ),
    max_age=None,
)
_APPLICATION_COLUMNS = (
    "app_no",
    "app_date",
    "status",
    "fru_interview_scheduled",
    "drug_test",
    "wav_course",
    "defensive_driving",
    "driver_exam",
    "medical_clearance_form",
    "other_requirements",
)
APPLICATIONS = Dataset(
    id="dpec-ucu7",
    title="Driver applications",
    columns=_APPLICATION_COLUMNS,
    date_column="lastupdate",
)
HISTORICAL_APPLICATIONS = Dataset(
    id="p32s-yqxq",
    title="Historical driver applications",
    columns=(*_APPLICATION_COLUMNS, "last_updated"),
)
REGISTRATIONS = Dataset(
    id="w4pv-hbkt",
    title="DMV registrations",
    portal=Portal.STATE,
    columns=(
        "vin",
        "make",
        "reg_valid_date",
        "reg_expiration_date",
        "scofflaw_indicator",
        "suspension_indicator",
        "revocation_indicator",
    ),
    max_age=DMV_DATA_MAX_AGE,
)

# The green-cab driver list, 5tub-eh45, is omitted: it has hundreds of rows more than these two,
# so a match in it alone does not show that the driver may do yellow-cab or for-hire work.
DRIVER_LISTS = (FHV_DRIVERS, MEDALLION_DRIVERS)
DATASETS = (
    *DRIVER_LISTS,
    FHV_VEHICLES,
    MEDALLIONS,
    INACTIVE_MEDALLIONS,
    GREEN_CAB_PERMITS,
    TICKETS,
    APPLICATIONS,
    HISTORICAL_APPLICATIONS,
    REGISTRATIONS,
)
