import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dev.source.server import Fault, ResponseBarrier
from rooflight.public_data.soda.datasets import (
    APPLICATIONS,
    FHV_DRIVERS,
    FHV_VEHICLES,
    MEDALLIONS,
    TICKETS,
)
from rooflight.public_data.sources import SourceError

PLATE = "T123456C"
BODIES = {
    FHV_DRIVERS: {"kind": "driver", "license_number": "5800001"},
    FHV_VEHICLES: {"kind": "vehicle", "plate": PLATE, "state": "NY"},
    TICKETS: {"kind": "tickets", "plate": PLATE, "state": "NY"},
    APPLICATIONS: {"kind": "application", "application_number": "6100001"},
}


@pytest.fixture
def clock(clock):
    """Noon in New York, so that each advance of 24 hours reaches the next list date."""
    clock.current_time = datetime(2027, 1, 12, 17, tzinfo=UTC)
    return clock


@pytest.mark.parametrize(
    "fault",
    [
        Fault(status=500),
        Fault(status=403),
        Fault(status=404, body=b'{"code":"dataset.missing"}'),
        Fault(status=200, body=b"<html>Maintenance</html>"),
        Fault(status=200, body=b'{"error":true}'),
        Fault(status=200, body=b"[1]"),
        Fault(status=200, body=b'[{"summons_number":"1"}]'),
        Fault(status=200, body=b'[{"plate":"T1'),
    ],
)
async def test_bad_response_is_an_error_for_every_kind(source, run_checks, fault):
    await run_checks(BODIES.values())
    source.fault = fault

    outcomes = await run_checks(BODIES.values())

    assert [type(outcome) for outcome in outcomes] == [SourceError] * len(BODIES)


@pytest.mark.parametrize("dataset", BODIES)
async def test_emptied_dataset_is_an_error_despite_cached_health(source, run_check, dataset):
    await run_check(BODIES[dataset])
    source.tables[dataset].set_rows([])

    assert "dataset is empty" in str(await run_check(BODIES[dataset]))


@pytest.mark.parametrize("dataset", [FHV_DRIVERS, FHV_VEHICLES, APPLICATIONS])
@pytest.mark.parametrize(("age_days", "is_error"), [(5, False), (6, True)])
async def test_list_older_than_five_days_is_an_error(
    source, run_check, dataset, age_days, is_error
):
    source.tables[dataset].age_days = age_days

    assert isinstance(await run_check(BODIES[dataset]), SourceError) is is_error


async def test_old_list_that_is_published_again_is_still_stale(source, factory, run_check):
    source.tables[FHV_VEHICLES].add_rows(factory.build_fhv_vehicle(PLATE))
    source.tables[FHV_VEHICLES].update_rows({"last_date_updated": factory.format_timestamp(-6)})

    assert "more than 5 days old" in str(await run_check(BODIES[FHV_VEHICLES]))


@pytest.mark.parametrize("dataset", [FHV_DRIVERS, FHV_VEHICLES])
@pytest.mark.parametrize("elapsed_days", [0, 1])
@pytest.mark.parametrize(("row_count", "is_error"), [(970, False), (969, True)])
async def test_list_that_shrank_over_three_percent_is_an_error(
    source, run_check, clock, dataset, elapsed_days, row_count, is_error
):
    source.tables[dataset].set_rows([{}] * 1000)
    await run_check(BODIES[dataset])
    clock.advance_time(timedelta(days=elapsed_days))
    source.tables[dataset].set_rows([{}] * row_count)

    assert isinstance(await run_check(BODIES[dataset]), SourceError) is is_error


@pytest.mark.parametrize(("row_count", "is_error"), [(940, False), (939, True)])
async def test_second_smaller_list_is_compared_with_the_complete_one(
    source, run_check, clock, row_count, is_error
):
    for daily_row_count in (1000, row_count, row_count):
        clock.advance_time(timedelta(days=1))
        source.tables[FHV_DRIVERS].set_rows([{}] * daily_row_count)
        outcome = await run_check(BODIES[FHV_DRIVERS])

    assert isinstance(outcome, SourceError) is is_error


async def test_truncated_medallion_list_is_an_error(source, run_check):
    body = {"kind": "vehicle", "vehicle_license": "7A21", "was_listed": True}
    for row_count in (1000, 899):
        source.tables[MEDALLIONS].set_rows([{}] * row_count)
        outcome = await run_check(body)

    assert "row count fell from 1000 to 899" in str(outcome)


async def test_gradual_decline_is_not_a_truncated_list(source, run_check, clock):
    for row_count in (1000, 980, 960, 940):
        clock.advance_time(timedelta(days=1))
        source.tables[FHV_DRIVERS].set_rows([{}] * row_count)

        assert (await run_check(BODIES[FHV_DRIVERS])).status == "notFound"


async def test_restored_list_is_healthy_at_once(source, run_check):
    for row_count in (1000, 500, 1000):
        source.tables[FHV_DRIVERS].set_rows([{}] * row_count)
        outcome = await run_check(BODIES[FHV_DRIVERS])

    assert outcome.status == "notFound"


async def test_rows_read_during_an_upload_are_read_again(source, factory, run_check):
    await run_check(BODIES[TICKETS])
    source.tables[TICKETS].set_rows([])
    source.barrier = ResponseBarrier()
    check = asyncio.create_task(run_check(BODIES[TICKETS]))
    await source.barrier.reached.wait()

    source.tables[TICKETS].set_rows([factory.build_ticket(PLATE)])
    source.barrier.released.set()

    assert (await check).total_due_cents == 11_500


@pytest.mark.parametrize("column", ["plate", "amount_due", "judgment_entry_date"])
async def test_renamed_column_is_an_error_and_not_a_null(source, run_check, column):
    source.tables[TICKETS].columns.remove(column)

    assert isinstance(await run_check(BODIES[TICKETS]), SourceError)


async def test_failed_second_page_gives_no_partial_total(
    source, factory, run_check, small_page_size
):
    source.tables[TICKETS].set_rows([factory.build_ticket(PLATE)] * (small_page_size + 1))
    source.fault = Fault(min_offset=1)

    assert isinstance(await run_check(BODIES[TICKETS]), SourceError)


async def test_upload_between_pages_gives_no_partial_total(
    source, factory, run_check, small_page_size
):
    await run_check(BODIES[TICKETS])
    source.tables[TICKETS].set_rows([factory.build_ticket(PLATE)] * (small_page_size + 1))
    source.barrier = ResponseBarrier()
    check = asyncio.create_task(run_check(BODIES[TICKETS]))
    await source.barrier.reached.wait()

    source.tables[TICKETS].add_rows(factory.build_ticket(PLATE))
    source.barrier.released.set()

    assert "changed between pages" in str(await check)


@pytest.mark.parametrize("status", [202, 429])
async def test_deferred_request_is_repeated(source, run_check, status):
    source.fault = Fault(status=status, remaining_count=2)

    assert (await run_check(BODIES[TICKETS])).status == "ok"


async def test_retry_after_beyond_the_deadline_is_not_awaited(source, run_check):
    source.fault = Fault(status=429, headers={"Retry-After": "3600"})

    assert "HTTP 429" in str(await run_check(BODIES[TICKETS]))
