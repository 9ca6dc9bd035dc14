"""Finds a vehicle in the FHV, medallion and green-cab lists."""

import asyncio
import re
from collections.abc import Callable, Collection, Mapping
from datetime import date
from typing import NamedTuple, TypeAlias

from rooflight.clock import Clock, get_new_york_date
from rooflight.public_data.records import GreenCabPermit, VehicleRecord
from rooflight.public_data.soda.datasets import (
    FHV_VEHICLES,
    GREEN_CAB_PERMITS,
    INACTIVE_MEDALLIONS,
    MEDALLIONS,
    TLC_LIST_MAX_AGE,
    Dataset,
)
from rooflight.public_data.soda.fields import Row, get_text, parse_date
from rooflight.public_data.soda.outcomes import (
    convert_matches,
    get_match,
    get_unmatched_keys,
    select_outcome,
)
from rooflight.public_data.soda.reader import DatasetReader, build_column_query
from rooflight.public_data.soda.vehicle_rows import (
    PLATE_COLUMN,
    get_permit_vehicle_license,
    parse_authorized_medallion,
    parse_fhv_vehicle,
    parse_inactive_medallion,
    parse_permit,
    parse_unlisted_green_cab,
)
from rooflight.public_data.sources import (
    MEDALLION_NUMBER_PATTERN,
    NOT_LOOKED_UP,
    LookupBudget,
    Outcome,
    SourceError,
    is_absent,
)

VehicleOutcomes: TypeAlias = dict[str, Outcome[VehicleRecord]]

_PERMIT_NUMBER_PATTERN = re.compile(r"[A-Z]{2}[0-9]{3}")
_MEDALLION_KEY_PATTERN = re.compile(rf"{MEDALLION_NUMBER_PATTERN.pattern}[A-Z]?|Y[0-9]{{6}}C")
# The plate and the license numbers that only for-hire vehicles have.
_FOR_HIRE_KEY_PATTERN = re.compile(r"T[0-9]{6}C|[0-9]{7}|[CFV][0-9]{5}")


class _KeyColumns(NamedTuple):
    """The column that holds one kind of identifier in each list."""

    fhv: str
    permit: str
    medallion: str


_PLATE_COLUMNS = _KeyColumns(PLATE_COLUMN, PLATE_COLUMN, PLATE_COLUMN)
_LICENSE_COLUMNS = _KeyColumns("vehicle_license_number", "license_status", "license_number")
_PERMIT_COLUMNS = _KeyColumns("permit_license_number", "license_number", "license_number")


class SodaVehicleSource:
    def __init__(self, reader: DatasetReader, clock: Clock) -> None:
        self._reader = reader
        self._clock = clock

    async def find_vehicles_by_plate(
        self, plates: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        return await self._find_in_all_lists(_PLATE_COLUMNS, plates, budget)

    async def find_vehicles_by_license(
        self, license_numbers: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        if not license_numbers:
            return {}
        medallion_numbers = set(filter(MEDALLION_NUMBER_PATTERN.fullmatch, license_numbers))
        permit_numbers = set(filter(_PERMIT_NUMBER_PATTERN.fullmatch, license_numbers))
        other_numbers = set(license_numbers) - medallion_numbers - permit_numbers
        yellow_cabs, green_cabs, other_vehicles = await asyncio.gather(
            self._find_medallions(_LICENSE_COLUMNS.medallion, medallion_numbers, budget),
            self._find_in_all_lists(_PERMIT_COLUMNS, permit_numbers, budget),
            self._find_in_all_lists(_LICENSE_COLUMNS, other_numbers, budget),
        )
        return yellow_cabs | green_cabs | other_vehicles

    async def _find_in_all_lists(
        self, columns: _KeyColumns, keys: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        vehicles = await self._find_fhv_vehicles(columns.fhv, keys, budget)
        unmatched_keys = get_unmatched_keys(vehicles)
        absent_keys = [key for key in unmatched_keys if is_absent(vehicles[key])]
        # A fault of the medallion list must not hide the suspension of a for-hire vehicle.
        medallion_keys = [key for key in unmatched_keys if not _FOR_HIRE_KEY_PATTERN.fullmatch(key)]
        yellow_cabs, green_cabs = await asyncio.gather(
            self._find_medallions(columns.medallion, medallion_keys, budget),
            self._find_green_cabs(columns.permit, absent_keys, budget),
        )
        for fallback in (yellow_cabs, green_cabs):
            for key, outcome in fallback.items():
                vehicles[key] = select_outcome([vehicles[key], outcome])
        return vehicles

    async def _find_fhv_vehicles(
        self, column: str, keys: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        rows = await self._find_current_rows(FHV_VEHICLES, column, keys, budget)
        permit_numbers = {
            get_text(row, _PERMIT_COLUMNS.fhv) for row in map(get_match, rows.values()) if row
        }
        permit_rows = await self._find_current_rows(
            GREEN_CAB_PERMITS, _PERMIT_COLUMNS.permit, permit_numbers - {""}, budget
        )
        return convert_matches(
            rows, lambda row: parse_fhv_vehicle(row, _select_permit(row, permit_rows))
        )

    async def _find_green_cabs(
        self, column: str, keys: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        """Find permits, then the FHV row of the vehicle license that each permit names."""
        permit_rows = await self._find_current_rows(GREEN_CAB_PERMITS, column, keys, budget)
        license_numbers = {
            license_number
            for row in map(get_match, permit_rows.values())
            if row and (license_number := get_permit_vehicle_license(row))
        }
        fhv_rows = await self._find_current_rows(
            FHV_VEHICLES, _LICENSE_COLUMNS.fhv, license_numbers, budget
        )

        def parse_green_cab(permit_row: Row) -> VehicleRecord:
            fhv_row = _get_joined_row(fhv_rows, get_permit_vehicle_license(permit_row))
            if fhv_row is None:
                return parse_unlisted_green_cab(permit_row)
            return parse_fhv_vehicle(fhv_row, parse_permit(permit_row))

        return convert_matches(permit_rows, parse_green_cab)

    async def _find_medallions(
        self, column: str, keys: Collection[str], budget: LookupBudget
    ) -> VehicleOutcomes:
        cabs = await self._find_in_medallion_list(
            MEDALLIONS, column, keys, parse_authorized_medallion, budget
        )
        absent_keys = [
            key
            for key, outcome in cabs.items()
            if is_absent(outcome) and _MEDALLION_KEY_PATTERN.fullmatch(key)
        ]
        inactive_cabs = await self._find_in_medallion_list(
            INACTIVE_MEDALLIONS, column, absent_keys, parse_inactive_medallion, budget
        )
        for key, outcome in inactive_cabs.items():
            cabs[key] = select_outcome([cabs[key], outcome])
        return cabs

    async def _find_in_medallion_list(
        self,
        dataset: Dataset,
        column: str,
        keys: Collection[str],
        parse_row: Callable[[Row], VehicleRecord],
        budget: LookupBudget,
    ) -> VehicleOutcomes:
        """Both medallion lists have kept rows of past uploads, which say nothing about today."""
        oldest_date = get_new_york_date(self._clock.get_current_time()) - TLC_LIST_MAX_AGE
        return convert_matches(
            await self._find_current_rows(dataset, column, keys, budget),
            lambda row: parse_row(row) if _get_row_date(dataset, row) >= oldest_date else None,
        )

    async def _find_current_rows(
        self, dataset: Dataset, column: str, keys: Collection[str], budget: LookupBudget
    ) -> dict[str, Outcome[Row]]:
        """Return the row with the newest list date for each of `keys`."""
        return convert_matches(
            await self._reader.find_records(build_column_query(dataset, column), keys, budget),
            lambda rows: max(rows, key=lambda row: _get_row_date(dataset, row)),
        )


def _get_row_date(dataset: Dataset, row: Row) -> date:
    """A row without a readable date counts as current, so that it is never reported absent."""
    return parse_date(get_text(row, dataset.date_column or "")) or date.max


def _select_permit(fhv_row: Row, permit_rows: Mapping[str, Outcome[Row]]) -> GreenCabPermit | None:
    """An FHV row keeps its permit number after the permit ends or moves to another vehicle."""
    permit_row = _get_joined_row(permit_rows, get_text(fhv_row, _PERMIT_COLUMNS.fhv))
    if permit_row is None:
        return None
    permit_identifiers = {
        get_text(permit_row, _LICENSE_COLUMNS.permit),
        get_text(permit_row, PLATE_COLUMN),
    } - {""}
    fhv_identifiers = {get_text(fhv_row, _LICENSE_COLUMNS.fhv), get_text(fhv_row, PLATE_COLUMN)}
    has_moved = permit_identifiers and permit_identifiers.isdisjoint(fhv_identifiers)
    return None if has_moved else parse_permit(permit_row)


def _get_joined_row(rows: Mapping[str, Outcome[Row]], key: str | None) -> Row | None:
    """Return the row of `key` in a second list, or raise that list's `SourceError`."""
    outcome = rows[key] if key else NOT_LOOKED_UP
    if isinstance(outcome, SourceError):
        raise outcome
    return outcome.match
