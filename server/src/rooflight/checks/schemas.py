"""The request and the result of each kind of check."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator, with_config

from rooflight.checks.identifiers import (
    ApplicationNumber,
    LicenseNumber,
    Plate,
    State,
    VehicleLicense,
    Vin,
)
from rooflight.public_data.codes import Agency, Borough, DisputeStatus, ViolationCode
from rooflight.public_data.records import ApplicationRecord, DriverRecord, VehicleRecord
from rooflight.schemas import Schema

CheckKind = Literal["driver", "vehicle", "tickets", "application"]


class CheckStatus(StrEnum):
    """A source error is an error response, never a result."""

    OK = "ok"
    ISSUE = "issue"
    NOT_FOUND = "notFound"


class CheckSource(StrEnum):
    MANUAL = "manual"
    AUTO = "auto"


class CheckFlag(StrEnum):
    """A possible issue, in descending order of severity."""

    NO_LONGER_LISTED = "noLongerListed"
    NOT_ACTIVE = "notActive"
    EXPIRED = "expired"
    DMV_REVOKED = "dmvRevoked"
    DMV_SUSPENDED = "dmvSuspended"
    DMV_EXPIRED = "dmvExpired"
    DMV_SCOFFLAW = "dmvScofflaw"
    PERMIT_NOT_ACTIVE = "permitNotActive"
    PERMIT_EXPIRED = "permitExpired"
    BOOT_RISK = "bootRisk"
    REGISTRATION_RISK = "registrationRisk"
    APPLICATION_DENIED = "applicationDenied"
    BALANCE_DUE = "balanceDue"
    TOTAL_INCOMPLETE = "totalIncomplete"
    IDENTIFIER_MISMATCH = "identifierMismatch"
    APPLICATION_STATUS_UNKNOWN = "applicationStatusUnknown"


class DriverCheckRequest(Schema):
    kind: Literal["driver"]
    license_number: LicenseNumber
    was_listed: bool | None = None

    @property
    def query_key(self) -> str:
        return f"driver:{self.license_number}"


class VehicleCheckRequest(Schema):
    """Needs `plate`, `vehicleLicense` or both. Either may be a medallion number."""

    kind: Literal["vehicle"]
    plate: Plate | None = None
    state: State | None = Field(default=None, description="Required with `plate`.")
    vehicle_license: VehicleLicense | None = None
    was_listed: bool | None = None
    last_vin: Vin | None = None
    last_dmv_flags: list[CheckFlag] | None = Field(default=None, max_length=4)

    @model_validator(mode="after")
    def validate_identifiers(self) -> Self:
        if self.plate is None and self.vehicle_license is None:
            raise ValueError("expected plate or vehicleLicense")
        if self.plate is not None and self.state is None:
            raise ValueError("expected state with plate")
        return self

    @property
    def query_key(self) -> str:
        state = self.state if self.plate else ""
        return f"vehicle:{self.plate or ''}:{state}:{self.vehicle_license or ''}"


class TicketsCheckRequest(Schema):
    kind: Literal["tickets"]
    plate: Plate = Field(description="A plate or a medallion number.")
    state: State
    last_plate: Plate | None = None

    @property
    def query_key(self) -> str:
        return f"tickets:{self.plate}:{self.state}"


class ApplicationCheckRequest(Schema):
    kind: Literal["application"]
    application_number: ApplicationNumber

    @property
    def query_key(self) -> str:
        return f"application:{self.application_number}"


CheckRequest = Annotated[
    DriverCheckRequest | VehicleCheckRequest | TicketsCheckRequest | ApplicationCheckRequest,
    Field(discriminator="kind"),
]


class BaseCheckResult(Schema):
    id: UUID
    query_key: str = Field(
        description=(
            "The kind and the normalized identifiers, joined by colons: `driver:<licenseNumber>`, "
            "`vehicle:<plate>:<state>:<vehicleLicense>`, `tickets:<plate>:<state>` or "
            "`application:<applicationNumber>`. An absent identifier is empty, and so is the "
            "state of an absent plate."
        )
    )
    status: CheckStatus
    flags: list[CheckFlag] = Field(
        description="Most severe first. Not empty exactly when `status` is `issue`."
    )
    checked_at: datetime
    source: CheckSource
    source_updated_at: datetime | None


class DriverLastSeen(Schema):
    """Fields to add to the next request with the same query key."""

    was_listed: bool


class DriverCheckResult(BaseCheckResult):
    kind: Literal["driver"]
    license_number: str
    driver: DriverRecord | None
    last_seen: DriverLastSeen


class DmvStatus(StrEnum):
    OK = "ok"
    ISSUE = "issue"
    NOT_FOUND = "notFound"
    ERROR = "error"


class DmvSignal(Schema):
    """The state's registration record for a VIN."""

    status: DmvStatus
    flags: list[CheckFlag] = Field(description="With status `error`, the flags seen earlier.")
    vin: str
    make: str | None
    registration_expiration_date: date | None
    source_updated_at: datetime | None


class VehicleLastSeen(Schema):
    """Fields to add to the next request with the same query key."""

    was_listed: bool
    last_vin: str | None
    last_dmv_flags: list[CheckFlag]


class VehicleCheckResult(BaseCheckResult):
    """`flags` includes the flags of `dmvSignal`."""

    kind: Literal["vehicle"]
    vehicle: VehicleRecord | None
    dmv_signal: DmvSignal | None = Field(description="Null when no VIN is known.")
    last_seen: VehicleLastSeen


class TicketStatus(StrEnum):
    """`closed`: nothing due and nothing paid. `unknown`: the amount due is unreadable."""

    OPEN = "open"
    PAID = "paid"
    CLOSED = "closed"
    WRITTEN_OFF = "writtenOff"
    UNKNOWN = "unknown"


class NextStepKind(StrEnum):
    LATE_FEE = "lateFee"
    JUDGMENT = "judgment"


class NextStep(Schema):
    """An estimate of what happens next to an unpaid ticket."""

    kind: NextStepKind
    earliest_date: date = Field(description="May be past, since the city posts changes late.")
    amount_cents: int = Field(description="The late fee, or the balance that enters judgment.")


# A dataclass takes a tenth of a model's memory, and a daily batch holds many thousand tickets.
@with_config(Schema.model_config)
@dataclass(slots=True, kw_only=True)
class Ticket:
    """A null field is absent or unreadable in the source."""

    summons_number: str
    status: TicketStatus
    issue_date: date | None
    issue_time: Annotated[str | None, Field(description="24-hour `HH:MM`, New York time.")]
    violation: ViolationCode
    violation_text: Annotated[
        str | None, Field(description="English fallback for violation `other`.")
    ]
    is_camera: bool
    fine_cents: int | None
    penalty_cents: int | None
    interest_cents: int | None
    reduction_cents: int | None
    payment_cents: int | None
    amount_due_cents: int | None
    agency: Agency | None
    borough: Borough | None
    dispute_status: DisputeStatus | None
    is_in_judgment: Annotated[bool, Field(description="True for an open ticket with a judgment.")]
    judgment_date: date | None
    next_step: NextStep | None


class TicketsLastSeen(Schema):
    """Fields to add to the next request with the same query key."""

    last_plate: str | None


class TicketsCheckResult(BaseCheckResult):
    kind: Literal["tickets"]
    plate: str | None = Field(description="The queried plate. Null for an unresolved medallion.")
    state: str
    medallion_number: str | None = Field(description="Set when the request named a medallion.")
    is_last_known_plate: bool = Field(description="True when `plate` came from `lastPlate`.")
    tickets: list[Ticket] = Field(description="The whole history, newest first.")
    open_ticket_count: int
    total_due_cents: int
    judgment_due_cents: int
    is_total_incomplete: bool
    last_seen: TicketsLastSeen


class ApplicationCheckResult(BaseCheckResult):
    kind: Literal["application"]
    application_number: str
    is_numeric: bool = Field(description="When false, the status is `notFound` without a lookup.")
    application: ApplicationRecord | None
    deadline_date: date | None = Field(description="Day 90 of an undecided application.")


CheckResult = Annotated[
    DriverCheckResult | VehicleCheckResult | TicketsCheckResult | ApplicationCheckResult,
    Field(discriminator="kind"),
]
