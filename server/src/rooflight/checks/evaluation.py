"""Batch evaluation of checks. A manual check is a batch of one."""

import asyncio
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, TypeAlias

from rooflight.checks.identifiers import is_medallion_number, parse_application_digits
from rooflight.checks.rules.application import build_application_result
from rooflight.checks.rules.common import CheckContext
from rooflight.checks.rules.driver import build_driver_result
from rooflight.checks.rules.tickets import build_tickets_result
from rooflight.checks.rules.vehicle import build_dmv_signal, build_vehicle_result, select_vin
from rooflight.checks.schemas import (
    ApplicationCheckRequest,
    CheckRequest,
    CheckResult,
    CheckSource,
    DriverCheckRequest,
    TicketsCheckRequest,
    VehicleCheckRequest,
)
from rooflight.public_data.records import VehicleRecord
from rooflight.public_data.sources import (
    NOT_LOOKED_UP,
    Lookup,
    LookupBudget,
    LookupLimits,
    Outcome,
    PlateKey,
    PublicData,
    SourceError,
    is_absent,
)

# Leaves a burst 2 s of queueing within `request_timeout_seconds`, whose error names no source.
INTERACTIVE_LIMITS = LookupLimits(timeout_seconds=7, max_concurrent_requests=8)
BACKGROUND_LIMITS = LookupLimits(timeout_seconds=120, max_concurrent_requests=5)
# The DMV signal is optional, so a hanging state portal must not use up a daily batch's timeout.
DMV_TIMEOUT_SECONDS = 15

CheckOutcome: TypeAlias = CheckResult | SourceError


async def evaluate_checks(
    public_data: PublicData,
    requests: Sequence[CheckRequest],
    *,
    checked_at: datetime,
    source: CheckSource,
    limits: LookupLimits,
) -> list[CheckOutcome]:
    """Return a result or a `SourceError` for each of `requests`, in the same order."""
    batch = _Batch(public_data, requests, CheckContext(checked_at, source), LookupBudget(limits))
    evaluators = {
        "driver": batch.check_drivers,
        "vehicle": batch.check_vehicles,
        "tickets": batch.check_tickets,
        "application": batch.check_applications,
    }
    kinds = list({request.kind for request in requests})
    outcome_lists = await asyncio.gather(*(evaluators[kind]() for kind in kinds))
    outcomes_by_kind = {
        kind: iter(outcomes) for kind, outcomes in zip(kinds, outcome_lists, strict=True)
    }
    return [next(outcomes_by_kind[request.kind]) for request in requests]


class _ResolvedPlate(NamedTuple):
    plate: str | None
    is_last_known: bool = False


@dataclass(frozen=True)
class _Batch:
    public_data: PublicData
    requests: Sequence[CheckRequest]
    context: CheckContext
    budget: LookupBudget

    async def check_drivers(self) -> list[CheckOutcome]:
        requests = [request for request in self.requests if request.kind == "driver"]
        drivers = await self.public_data.drivers.find_drivers(
            {request.license_number for request in requests}, self.budget
        )

        def build_outcome(request: DriverCheckRequest) -> CheckOutcome:
            driver = drivers[request.license_number]
            if isinstance(driver, SourceError):
                return driver
            return build_driver_result(request, driver, self.context)

        return [build_outcome(request) for request in requests]

    async def check_vehicles(self) -> list[CheckOutcome]:
        requests = [request for request in self.requests if request.kind == "vehicle"]
        pairs = list(zip(requests, await self._find_vehicles(requests), strict=True))
        vins = {
            vin
            for request, vehicle in pairs
            if isinstance(vehicle, Lookup) and (vin := select_vin(request, vehicle.match))
        }
        registrations = await self.public_data.registrations.find_registrations(
            vins, self.budget.limit_duration(DMV_TIMEOUT_SECONDS)
        )

        def build_outcome(
            request: VehicleCheckRequest, vehicle: Outcome[VehicleRecord]
        ) -> CheckOutcome:
            if isinstance(vehicle, SourceError):
                return vehicle
            vin = select_vin(request, vehicle.match)
            dmv_signal = build_dmv_signal(request, vin, registrations[vin]) if vin else None
            return build_vehicle_result(request, vehicle, dmv_signal, self.context)

        return [build_outcome(request, vehicle) for request, vehicle in pairs]

    async def check_tickets(self) -> list[CheckOutcome]:
        requests = [request for request in self.requests if request.kind == "tickets"]
        medallions = await self.public_data.vehicles.find_vehicles_by_license(
            _get_medallion_numbers(requests), self.budget
        )
        pairs = [(request, _resolve_plate(request, medallions)) for request in requests]
        plate_keys = {
            PlateKey(resolved.plate, request.state)
            for request, resolved in pairs
            if isinstance(resolved, _ResolvedPlate) and resolved.plate
        }
        tickets = await self.public_data.tickets.find_tickets(plate_keys, self.budget)

        def build_outcome(
            request: TicketsCheckRequest, resolved: _ResolvedPlate | SourceError
        ) -> CheckOutcome:
            if isinstance(resolved, SourceError):
                return resolved
            plate, is_last_known = resolved
            lookup = tickets[PlateKey(plate, request.state)] if plate else NOT_LOOKED_UP
            if isinstance(lookup, SourceError):
                return lookup
            return build_tickets_result(
                request, lookup, self.context, plate=plate, is_last_known_plate=is_last_known
            )

        return [build_outcome(request, resolved) for request, resolved in pairs]

    async def check_applications(self) -> list[CheckOutcome]:
        requests = [request for request in self.requests if request.kind == "application"]
        numbers = [parse_application_digits(request.application_number) for request in requests]
        applications = await self.public_data.applications.find_applications(
            set(filter(None, numbers)), self.budget
        )

        def build_outcome(request: ApplicationCheckRequest, number: str | None) -> CheckOutcome:
            application = applications[number] if number else NOT_LOOKED_UP
            if isinstance(application, SourceError):
                return application
            return build_application_result(request, application, self.context)

        return list(map(build_outcome, requests, numbers))

    async def _find_vehicles(
        self, requests: Sequence[VehicleCheckRequest]
    ) -> list[Outcome[VehicleRecord]]:
        """Look up each request by `plate`, and by `vehicle_license` when the plate is absent."""
        source = self.public_data.vehicles
        # TLC's lists have no state column, so another state's plate would match a New York vehicle.
        plates = [request.plate if request.state == "NY" else None for request in requests]
        medallion_numbers = _get_medallion_numbers(requests)
        by_plate, by_medallion = await asyncio.gather(
            source.find_vehicles_by_plate(
                set(filter(None, plates)) - medallion_numbers, self.budget
            ),
            source.find_vehicles_by_license(medallion_numbers, self.budget),
        )
        by_plate_field = {**by_plate, **by_medallion}
        outcomes = [by_plate_field[plate] if plate else NOT_LOOKED_UP for plate in plates]
        licenses_by_index = {
            index: request.vehicle_license
            for index, request in enumerate(requests)
            if request.vehicle_license and is_absent(outcomes[index])
        }
        by_license = await source.find_vehicles_by_license(
            set(licenses_by_index.values()), self.budget
        )
        for index, license_number in licenses_by_index.items():
            outcomes[index] = by_license[license_number]
        return outcomes


def _get_medallion_numbers(
    requests: Sequence[VehicleCheckRequest | TicketsCheckRequest],
) -> set[str]:
    return {
        request.plate
        for request in requests
        if request.plate and request.state and is_medallion_number(request.plate, request.state)
    }


def _resolve_plate(
    request: TicketsCheckRequest, medallions: Mapping[str, Outcome[VehicleRecord]]
) -> _ResolvedPlate | SourceError:
    """Tickets are filed under the cab's plate, so a query for a medallion number finds none."""
    if not is_medallion_number(request.plate, request.state):
        return _ResolvedPlate(request.plate)
    medallion = medallions[request.plate]
    if isinstance(medallion, SourceError):
        return medallion
    if medallion.match and medallion.match.plate:
        return _ResolvedPlate(medallion.match.plate)
    if request.last_plate and not is_medallion_number(request.last_plate, request.state):
        return _ResolvedPlate(request.last_plate, is_last_known=True)
    return _ResolvedPlate(None)
