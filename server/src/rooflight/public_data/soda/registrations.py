from collections.abc import Collection, Mapping
from datetime import date

from rooflight.public_data.records import RegistrationRecord
from rooflight.public_data.soda.client import build_in_condition
from rooflight.public_data.soda.datasets import REGISTRATIONS
from rooflight.public_data.soda.fields import VIN_LENGTH, Row, get_code, get_text, parse_date
from rooflight.public_data.soda.outcomes import convert_matches
from rooflight.public_data.soda.reader import DatasetReader, Query
from rooflight.public_data.sources import LookupBudget, Outcome, SourceError

# Half of `KEYS_PER_REQUEST`, since a VIN can take two literals.
VINS_PER_REQUEST = 125

_INDICATOR_COLUMNS = ("suspension_indicator", "revocation_indicator", "scofflaw_indicator")
_MAKE_NAMES = (
    "Acura", "Audi", "BMW", "Buick", "Cadillac", "Chevrolet", "Chrysler", "Dodge", "Fisker", "Ford",
    "Genesis", "GMC", "Honda", "Hyundai", "Infiniti", "Jaguar", "Jeep", "Kia", "Lexus", "Lincoln",
    "Lucid", "Mazda", "Mercury", "Mitsubishi", "Nissan", "Polestar", "Porsche", "Ram", "Rivian",
    "Subaru", "Tesla", "Toyota", "Volkswagen", "Volvo",
)  # fmt: skip
# DMV abbreviates a make to five characters. An unknown abbreviation is not shown.
_MAKES = {name[:5].upper(): name for name in _MAKE_NAMES} | {
    "MEBE": "Mercedes-Benz",
    "LARO": "Land Rover",
}


class SodaRegistrationSource:
    def __init__(self, reader: DatasetReader) -> None:
        self._reader = reader
        self._query = Query[str, Row](
            dataset=REGISTRATIONS,
            build_condition=_build_vin_condition,
            get_key=lambda row: get_text(row, "vin"),
            parse_row=lambda row: row,
            keys_per_request=VINS_PER_REQUEST,
        )

    async def find_registrations(
        self, vins: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[RegistrationRecord]]:
        return convert_matches(
            await self._reader.find_records(self._query, vins, budget),
            lambda rows: parse_registration(max(rows, key=_get_valid_date)),
        )


def parse_registration(row: Row) -> RegistrationRecord:
    """Raise `SourceError` when the indicators show neither a signal nor its absence."""
    indicators = [get_code(row, column) for column in _INDICATOR_COLUMNS]
    if "Y" not in indicators and set(indicators) != {"N"}:
        raise SourceError(f"{REGISTRATIONS.id}: an indicator is neither Y nor N")
    is_suspended, is_revoked, is_scofflaw = (indicator == "Y" for indicator in indicators)
    return RegistrationRecord(
        is_suspended=is_suspended,
        is_revoked=is_revoked,
        is_scofflaw=is_scofflaw,
        expiration_date=parse_date(get_text(row, "reg_expiration_date")),
        make=_MAKES.get(get_code(row, "make")),
    )


def _build_vin_condition(vins: Collection[str]) -> str:
    """DMV's exports pad a short VIN with spaces, so both spellings are queried."""
    return build_in_condition("vin", [*vins, *(vin.ljust(VIN_LENGTH) for vin in vins)])


def _get_valid_date(row: Row) -> date:
    return parse_date(get_text(row, "reg_valid_date")) or date.min
