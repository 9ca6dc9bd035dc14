"""Parsed rows of the public datasets. A null field is absent or unreadable in the source."""

from dataclasses import dataclass
from datetime import date

from pydantic import Field

from rooflight.public_data.codes import (
    Agency,
    ApplicationStatus,
    Borough,
    DisputeStatus,
    RequirementCode,
    RequirementStatus,
    VehicleClass,
    VehicleLicenseStatus,
    ViolationCode,
)
from rooflight.schemas import Schema


class DriverRecord(Schema):
    license_number: str
    display_name: str | None = Field(description="First name and last initial, as `Maria R.`")
    expiration_date: date | None
    is_wav_trained: bool = Field(description="True when the list notes the WAV training.")


class GreenCabPermit(Schema):
    permit_number: str
    is_active: bool
    expiration_date: date | None


class VehicleRecord(Schema):
    vehicle_class: VehicleClass
    license_number: str | None = Field(description="Vehicle license number or medallion number.")
    license_status: VehicleLicenseStatus
    expiration_date: date | None
    plate: str | None
    vin: str | None
    model_year: int | None
    is_wheelchair_accessible: bool
    base_name: str | None = Field(description="The base, or the agent of a medallion.")
    permit: GreenCabPermit | None


class Requirement(Schema):
    code: RequirementCode
    status: RequirementStatus


class ApplicationRecord(Schema):
    status: ApplicationStatus
    application_date: date | None
    interview_date: date | None
    requirements: list[Requirement] = Field(description="Only the requirements that apply.")


@dataclass(frozen=True, slots=True)
class RegistrationRecord:
    is_suspended: bool
    is_revoked: bool
    is_scofflaw: bool
    expiration_date: date | None
    make: str | None


# Not frozen: a frozen dataclass initializes several times slower, and a daily run builds millions.
@dataclass(slots=True)
class TicketRecord:
    summons_number: str
    issue_date: date | None
    issue_time: str | None
    violation: ViolationCode
    violation_text: str | None
    is_camera: bool
    has_judgment: bool
    judgment_date: date | None
    has_amounts: bool
    fine_cents: int | None
    penalty_cents: int | None
    interest_cents: int | None
    reduction_cents: int | None
    payment_cents: int | None
    amount_due_cents: int | None
    agency: Agency | None
    borough: Borough | None
    dispute_status: DisputeStatus | None
