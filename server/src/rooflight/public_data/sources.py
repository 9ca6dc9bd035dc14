"""The interfaces through which checks read public data.

Each lookup takes many keys and returns an outcome for every one of them. A source fault is
returned as the outcome of the keys that it affects, and is never raised.
"""

import asyncio
import copy
import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, NamedTuple, Never, Protocol, Self, TypeAlias, TypeVar

from rooflight.public_data.records import (
    ApplicationRecord,
    DriverRecord,
    RegistrationRecord,
    TicketRecord,
    VehicleRecord,
)

T = TypeVar("T")
T_co = TypeVar("T_co", covariant=True)

MAX_TICKETS_PER_PLATE = 20_000
MEDALLION_NUMBER_PATTERN = re.compile(r"[0-9][A-Z][0-9]{2}")


class SourceError(Exception):
    """The source gave no trustworthy answer. The message never contains a lookup key."""


class RowLimitError(SourceError):
    """One key matches more rows than its limit. A retry fails in the same way."""


@dataclass(frozen=True, slots=True)
class Lookup(Generic[T_co]):
    """The answer of a healthy dataset. `match` is None when the key is absent."""

    match: T_co | None
    source_updated_at: datetime | None


Outcome: TypeAlias = Lookup[T] | SourceError

NOT_LOOKED_UP: Lookup[Never] = Lookup(match=None, source_updated_at=None)


def is_absent(outcome: Outcome[object]) -> bool:
    return isinstance(outcome, Lookup) and outcome.match is None


@dataclass(frozen=True)
class LookupLimits:
    timeout_seconds: float
    max_concurrent_requests: int


class LookupBudget:
    """The deadline and the request slots that all lookups of one batch share."""

    def __init__(self, limits: LookupLimits) -> None:
        self.deadline = asyncio.get_running_loop().time() + limits.timeout_seconds
        self.semaphore = asyncio.Semaphore(limits.max_concurrent_requests)

    def limit_duration(self, timeout_seconds: float) -> Self:
        """Return a budget with the same request slots that ends within `timeout_seconds`."""
        budget = copy.copy(self)
        budget.deadline = min(self.deadline, asyncio.get_running_loop().time() + timeout_seconds)
        return budget


class PlateKey(NamedTuple):
    plate: str
    state: str


class DriverSource(Protocol):
    async def find_drivers(
        self, license_numbers: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[DriverRecord]]: ...


class VehicleSource(Protocol):
    async def find_vehicles_by_plate(
        self, plates: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[VehicleRecord]]: ...

    async def find_vehicles_by_license(
        self, license_numbers: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[VehicleRecord]]:
        """`license_numbers` may hold FHV license, medallion and green-cab permit numbers."""


class RegistrationSource(Protocol):
    async def find_registrations(
        self, vins: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[RegistrationRecord]]: ...


class TicketSource(Protocol):
    async def find_tickets(
        self, plates: Collection[PlateKey], budget: LookupBudget
    ) -> Mapping[PlateKey, Outcome[list[TicketRecord]]]:
        """A plate with more than `MAX_TICKETS_PER_PLATE` tickets gets a `RowLimitError`."""


class ApplicationSource(Protocol):
    async def find_applications(
        self, application_numbers: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[ApplicationRecord]]:
        """`application_numbers` must contain ASCII digits only."""


@dataclass(frozen=True)
class PublicData:
    drivers: DriverSource
    vehicles: VehicleSource
    registrations: RegistrationSource
    tickets: TicketSource
    applications: ApplicationSource
