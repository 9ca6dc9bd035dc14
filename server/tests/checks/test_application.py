from datetime import date

import pytest

from dev.source.server import Fault
from rooflight.public_data.soda.datasets import APPLICATIONS, HISTORICAL_APPLICATIONS
from rooflight.public_data.sources import SourceError

NUMBER = "6100001"
BODY = {"kind": "application", "application_number": NUMBER}
APPROVED = "Approved - License Issued"


@pytest.fixture
def add_application(source, factory):
    return lambda dataset=APPLICATIONS, **columns: source.tables[dataset].add_rows(
        factory.build_application(NUMBER, **columns)
    )


@pytest.mark.parametrize(
    ("status", "expected_status", "expected_flags"),
    [
        ("Incomplete", "incomplete", []),
        ("Under Review", "underReview", []),
        ("Pending Fitness Interview", "pendingInterview", []),
        (APPROVED, "approved", []),
        ("Denied", "denied", ["applicationDenied"]),
        ("Withdrawn", "unknown", ["applicationStatusUnknown"]),
    ],
)
async def test_status_decides_the_flags(
    add_application, run_check, status, expected_status, expected_flags
):
    add_application(status=status)

    result = await run_check(BODY)

    assert (result.application.status, result.flags) == (expected_status, expected_flags)


@pytest.mark.parametrize(
    ("columns", "expected_date"),
    [
        ({"app_date": "2027-01-01T00:00:00.000"}, date(2027, 4, 1)),
        ({"app_date": "1997-04-28T00:00:00.000"}, date(1997, 7, 27)),
        ({"app_date": None}, None),
        ({"status": APPROVED}, None),
        ({"status": "Denied"}, None),
    ],
)
async def test_undecided_application_has_its_day_90(
    add_application, run_check, columns, expected_date
):
    add_application(**columns)

    assert (await run_check(BODY)).deadline_date == expected_date


@pytest.mark.parametrize("typed_number", ["#610-0001", "610 0001", "06100001"])
async def test_number_is_found_as_typed(add_application, run_check, typed_number):
    add_application()

    assert (await run_check(BODY, application_number=typed_number)).status == "ok"


@pytest.mark.parametrize("typed_number", ["APP123", "1' OR '1'='1", "\u0661\u0662\u0663", "---"])
async def test_non_numeric_number_is_not_found_without_a_request(source, run_check, typed_number):
    result = await run_check(BODY, application_number=typed_number)

    assert (result.status, result.is_numeric, source.request_count) == ("notFound", False, 0)


async def test_number_in_neither_dataset_is_not_found(run_check):
    result = await run_check(BODY)

    assert (result.status, result.is_numeric) == ("notFound", True)


async def test_newest_historical_row_answers_for_a_past_application(add_application, run_check):
    add_application(HISTORICAL_APPLICATIONS, last_updated="2026-01-02T05:00:01.000")
    add_application(
        HISTORICAL_APPLICATIONS, last_updated="2026-03-02T05:00:01.000", status=APPROVED
    )

    assert (await run_check(BODY)).application.status == "approved"


@pytest.mark.parametrize("dataset", [APPLICATIONS, HISTORICAL_APPLICATIONS])
async def test_absence_needs_an_answer_from_both_datasets(source, run_check, dataset):
    source.fault = Fault(dataset=dataset)

    assert isinstance(await run_check(BODY), SourceError)


@pytest.mark.parametrize(
    "statuses", [("Under Review", "Incomplete"), ("Incomplete", "Under Review")]
)
async def test_least_favorable_of_conflicting_rows_counts(add_application, run_check, statuses):
    for status in statuses:
        add_application(status=status)

    assert (await run_check(BODY)).application.status == "incomplete"
