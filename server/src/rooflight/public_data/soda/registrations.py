from collections.abc import Collection, Mapping
from datetime import date

from rooflight.public_data.records import RegistrationRecord
from rooflight.public_data.soda.datasets import REGISTRATIONS
from rooflight.public_data.soda.fields import Row, get_code, get_text, parse_date
from rooflight.public_data.soda.outcomes import convert_matches
from rooflight.public_data.soda.reader import DatasetReader, build_column_query
from rooflight.public_data.sources import LookupBudget, Outcome, SourceError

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

    async def find_registrations(
        self, vins: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[RegistrationRecord]]:
        return convert_matches(
            await self._reader.find_records(build_column_query(REGISTRATIONS, "vin"), vins, budget),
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


def _get_valid_date(row: Row) -> date:
    return parse_date(get_text(row, "reg_valid_date")) or date.min
