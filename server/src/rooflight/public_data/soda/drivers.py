from collections.abc import Collection, Mapping
from datetime import date, datetime

from rooflight.clock import get_new_york_date
from rooflight.public_data.records import DriverRecord
from rooflight.public_data.soda.client import build_in_condition
from rooflight.public_data.soda.datasets import FHV_DRIVERS, MEDALLION_DRIVERS, Dataset
from rooflight.public_data.soda.fields import Row, get_code, get_text, parse_date, parse_label
from rooflight.public_data.soda.outcomes import (
    convert_matches,
    get_unmatched_keys,
    select_outcome,
)
from rooflight.public_data.soda.reader import DatasetReader, Query
from rooflight.public_data.sources import Lookup, LookupBudget, Outcome, SourceError


class SodaDriverSource:
    """One TLC license covers both lists, so the second confirms an absence from the first."""

    def __init__(self, reader: DatasetReader) -> None:
        self._reader = reader

    async def find_drivers(
        self, license_numbers: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[DriverRecord]]:
        keys = {number: _pad_license_number(number) for number in license_numbers}
        drivers = await self._find_in_list(FHV_DRIVERS, keys.values(), budget)
        unmatched_keys = get_unmatched_keys(drivers)
        medallion_drivers = await self._find_in_list(MEDALLION_DRIVERS, unmatched_keys, budget)
        for key, outcome in medallion_drivers.items():
            drivers[key] = (
                SourceError("a driver is absent from a list newer than the one that has the driver")
                if _is_superseded(outcome, drivers[key])
                else select_outcome([drivers[key], outcome])
            )
        return {number: drivers[key] for number, key in keys.items()}

    async def _find_in_list(
        self, dataset: Dataset, keys: Collection[str], budget: LookupBudget
    ) -> dict[str, Outcome[DriverRecord]]:
        query = Query[str, DriverRecord](
            dataset=dataset,
            build_condition=lambda numbers: build_in_condition("license_number", numbers),
            get_key=lambda row: _pad_license_number(get_text(row, "license_number")),
            parse_row=parse_driver,
        )
        drivers = await self._reader.find_records(query, keys, budget)
        return convert_matches(drivers, _select_latest_driver)


def parse_driver(row: Row) -> DriverRecord:
    return DriverRecord(
        license_number=_pad_license_number(get_text(row, "license_number")),
        display_name=_parse_display_name(get_text(row, "name")),
        expiration_date=parse_date(get_text(row, "expiration_date")),
        is_wav_trained=get_code(row, "wheelchair_accessible_trained") == "WAV",
    )


def _select_latest_driver(drivers: list[DriverRecord]) -> DriverRecord:
    return max(drivers, key=lambda driver: driver.expiration_date or date.min)


def _pad_license_number(license_number: str) -> str:
    """The text columns pad to six digits, and the number column drops leading zeros."""
    return license_number.lstrip("0").zfill(6)


def _parse_display_name(name: str) -> str | None:
    """Convert `LAST,FIRST,M` to `First L.`"""
    parts = [label for part in name.split(",") if (label := parse_label(part))]
    if len(parts) < 2:
        return None
    last_name, first_name = parts[:2]
    return f"{first_name.title()} {last_name[0].upper()}."


def _is_superseded(listed: Outcome[DriverRecord], other: Outcome[DriverRecord]) -> bool:
    """Return whether `other` lacks the driver of `listed` on a later list date."""
    match listed, other:
        case Lookup(DriverRecord(), datetime() as listed_at), Lookup(None, datetime() as absent_at):
            return get_new_york_date(absent_at) > get_new_york_date(listed_at)
        case _:
            return False
