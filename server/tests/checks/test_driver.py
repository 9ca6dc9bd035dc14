from datetime import UTC, datetime

import pytest

from dev.source.server import Fault
from rooflight.public_data.soda.datasets import DRIVER_LISTS, FHV_DRIVERS, MEDALLION_DRIVERS
from rooflight.public_data.sources import SourceError

NUMBER = "5800001"
BODY = {"kind": "driver", "license_number": NUMBER}


async def test_listed_driver_is_ok_with_first_name_and_last_initial(source, run_check):
    source.list_driver(NUMBER, name="RIVERA,MARIA,L")

    result = await run_check(BODY)

    assert (result.status, result.flags, result.driver.display_name) == ("ok", [], "Maria R.")


async def test_result_has_the_check_time(run_check, clock):
    assert (await run_check(BODY)).checked_at == clock.current_time


async def test_result_has_the_publication_time(source, run_check):
    result = await run_check(BODY)

    assert result.source_updated_at == source.tables[FHV_DRIVERS].get_modified_at()


async def test_driver_who_was_never_listed_is_not_found(run_check):
    result = await run_check(BODY)

    assert (result.status, result.flags, result.last_seen.was_listed) == ("notFound", [], False)


async def test_delisted_driver_stays_an_issue_until_the_record_returns(source, run_check):
    source.list_driver(NUMBER)
    listed = await run_check(BODY)
    source.delist_driver(NUMBER)
    first_absence = await run_check(BODY, **dict(listed.last_seen))
    second_absence = await run_check(BODY, **dict(first_absence.last_seen))
    source.list_driver(NUMBER)
    relisted = await run_check(BODY, **dict(second_absence.last_seen))

    assert first_absence.flags == second_absence.flags == ["noLongerListed"]
    assert (second_absence.status, relisted.status) == ("issue", "ok")


@pytest.mark.parametrize(
    ("current_time", "expected_flags"),
    [
        (datetime(2027, 3, 5, 4, 59, tzinfo=UTC), []),
        (datetime(2027, 3, 5, 5, 0, tzinfo=UTC), ["expired"]),
    ],
)
async def test_license_expires_after_its_last_day_in_new_york(
    source, run_check, clock, current_time, expected_flags
):
    clock.current_time = current_time
    source.list_driver(NUMBER, expiration_date="2027-03-04T00:00:00.000")

    assert (await run_check(BODY)).flags == expected_flags


@pytest.mark.parametrize("dataset", DRIVER_LISTS)
async def test_driver_on_any_one_list_is_ok(source, factory, run_check, dataset):
    source.tables[dataset].add_rows(factory.build_driver(NUMBER))

    assert (await run_check(BODY, was_listed=True)).status == "ok"


@pytest.mark.parametrize("dataset", DRIVER_LISTS)
async def test_absence_needs_an_answer_from_every_list(source, run_check, dataset):
    source.fault = Fault(dataset=dataset)

    assert isinstance(await run_check(BODY, was_listed=True), SourceError)


async def test_only_the_fhv_and_medallion_lists_decide_an_absence(source, run_check):
    await run_check(BODY, was_listed=True)

    assert {request.dataset for request in source.requests} == {FHV_DRIVERS, MEDALLION_DRIVERS}


async def test_another_list_answers_while_the_fhv_list_fails(source, run_check):
    source.list_driver(NUMBER)
    source.fault = Fault(dataset=FHV_DRIVERS)

    assert (await run_check(BODY)).status == "ok"


async def test_older_list_does_not_overrule_an_absence_from_a_newer_one(source, factory, run_check):
    source.tables[MEDALLION_DRIVERS].add_rows(factory.build_driver(NUMBER))
    source.tables[MEDALLION_DRIVERS].age_days = 3

    assert isinstance(await run_check(BODY, was_listed=True), SourceError)


@pytest.mark.parametrize("typed_number", ["54321", "054321", "0054321"])
@pytest.mark.parametrize(
    ("dataset", "listed_number"), [(FHV_DRIVERS, "54321"), (MEDALLION_DRIVERS, "054321")]
)
async def test_leading_zeros_do_not_matter(
    source, factory, run_check, typed_number, dataset, listed_number
):
    source.tables[dataset].add_rows(factory.build_driver(listed_number))

    assert (await run_check(BODY, license_number=typed_number)).status == "ok"
