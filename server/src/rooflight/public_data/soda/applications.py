from collections.abc import Collection, Mapping
from datetime import date

from rooflight.public_data.codes import ApplicationStatus, RequirementCode, RequirementStatus
from rooflight.public_data.records import ApplicationRecord, Requirement
from rooflight.public_data.soda.datasets import APPLICATIONS, HISTORICAL_APPLICATIONS, Dataset
from rooflight.public_data.soda.fields import Row, get_code, get_text, parse_date
from rooflight.public_data.soda.outcomes import convert_matches, select_outcome
from rooflight.public_data.soda.reader import DatasetReader, build_column_query
from rooflight.public_data.sources import LookupBudget, Outcome, is_absent

_NOT_APPLICABLE = "NOTAPPLICABLE"
_STATUSES = {
    "DENIED": ApplicationStatus.DENIED,
    "INCOMPLETE": ApplicationStatus.INCOMPLETE,
    "PENDINGFITNESSINTERVIEW": ApplicationStatus.PENDING_INTERVIEW,
    "UNDERREVIEW": ApplicationStatus.UNDER_REVIEW,
    "APPROVEDLICENSEISSUED": ApplicationStatus.APPROVED,
}
# Of conflicting rows with one date, the least favorable counts, so no needed item is hidden.
_STATUS_PRECEDENCE = (*_STATUSES.values(), ApplicationStatus.UNKNOWN)
_REQUIREMENT_COLUMNS = {
    "drug_test": RequirementCode.DRUG_TEST,
    "wav_course": RequirementCode.WAV_COURSE,
    "defensive_driving": RequirementCode.DEFENSIVE_DRIVING,
    "driver_exam": RequirementCode.DRIVER_EXAM,
    "medical_clearance_form": RequirementCode.MEDICAL_FORM,
}
_REQUIREMENT_STATUSES = {"NEEDED": RequirementStatus.NEEDED, "COMPLETE": RequirementStatus.COMPLETE}
_OTHER_REQUIREMENT_KEYWORDS = {
    "FINGERPRINT": RequirementCode.FINGERPRINTS,
    "DMVLIC": RequirementCode.DMV_LICENSE_COPY,
    "OTHER": RequirementCode.OTHER_ITEMS,
}


class SodaApplicationSource:
    def __init__(self, reader: DatasetReader) -> None:
        self._reader = reader

    async def find_applications(
        self, application_numbers: Collection[str], budget: LookupBudget
    ) -> Mapping[str, Outcome[ApplicationRecord]]:
        # `app_no` is a number column, so its values have no leading zeros.
        keys = {number: str(int(number)) for number in application_numbers}
        applications = await self._find_in_list(APPLICATIONS, keys.values(), budget)
        absent_keys = [key for key, outcome in applications.items() if is_absent(outcome)]
        historical = await self._find_in_list(HISTORICAL_APPLICATIONS, absent_keys, budget)
        for key, outcome in historical.items():
            applications[key] = select_outcome([applications[key], outcome])
        return {number: applications[key] for number, key in keys.items()}

    async def _find_in_list(
        self, dataset: Dataset, keys: Collection[str], budget: LookupBudget
    ) -> dict[str, Outcome[ApplicationRecord]]:
        return convert_matches(
            await self._reader.find_records(build_column_query(dataset, "app_no"), keys, budget),
            lambda rows: parse_application(max(rows, key=_get_row_priority)),
        )


def parse_application(row: Row) -> ApplicationRecord:
    requirements = [
        Requirement(code=code, status=_REQUIREMENT_STATUSES.get(value, RequirementStatus.UNKNOWN))
        for column, code in _REQUIREMENT_COLUMNS.items()
        if (value := get_code(row, column)) != _NOT_APPLICABLE
    ]
    other_requirements = [
        Requirement(code=code, status=RequirementStatus.NEEDED)
        for code in _parse_other_requirements(get_code(row, "other_requirements"))
    ]
    return ApplicationRecord(
        status=_parse_status(row),
        application_date=parse_date(get_text(row, "app_date")),
        interview_date=parse_date(get_text(row, "fru_interview_scheduled")),
        requirements=requirements + other_requirements,
    )


def _parse_status(row: Row) -> ApplicationStatus:
    return _STATUSES.get(get_code(row, "status"), ApplicationStatus.UNKNOWN)


def _parse_other_requirements(phrase: str) -> list[RequirementCode]:
    if phrase in ("", _NOT_APPLICABLE):
        return []
    codes = [code for keyword, code in _OTHER_REQUIREMENT_KEYWORDS.items() if keyword in phrase]
    return codes or [RequirementCode.OTHER_ITEMS]


def _get_row_priority(row: Row) -> tuple[date, int]:
    row_date = parse_date(get_text(row, "last_updated")) or date.min
    return row_date, -_STATUS_PRECEDENCE.index(_parse_status(row))
